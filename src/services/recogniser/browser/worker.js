import { joinBoxesIntoRows } from '../../../parsing/boxRows';
import { decodeImage } from './decodeImage';
import { loadModels } from './loadModels';
import { readTextBoxes } from './readTextBoxes';

// A failed load raises the worker's error event, on which the page rejects its scans and discards the worker.
const modelsPromise = new Promise((resolve) =>
  loadModels().then(resolve, (error) => self.reportError(error)),
);

self.onmessage = async ({ data: { imageUri }, ports: [port] }) => {
  const abortController = new AbortController();
  port.onmessage = () => abortController.abort();

  const models = await modelsPromise;
  try {
    const textBoxes = await readTextBoxes(models, await decodeImage(imageUri), {
      onProgress: (fraction) => port.postMessage({ type: 'progress', fraction }),
      signal: abortController.signal,
    });
    port.postMessage({ type: 'result', rows: joinBoxesIntoRows(textBoxes) });
  } catch (error) {
    port.postMessage({ type: 'error', reason: String(error) });
  }
};
