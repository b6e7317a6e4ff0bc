import { joinBoxesIntoRows } from '../../../parsing/boxRows';
import { decodeImage } from './decodeImage';
import { loadModels } from './loadModels';
import { readTextBoxes } from './readTextBoxes';

const modelsPromise = loadModels();
// Raises the worker's error event, on which the page discards this worker.
modelsPromise.catch((error) => self.reportError(error));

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
