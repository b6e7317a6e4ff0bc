import { isEngineAvailable } from './availability';

function createAbortError() {
  return Object.assign(new Error('Text recognition was aborted.'), { name: 'AbortError' });
}

async function runEngine(imageUri, { onProgress, signal }) {
  if (!isEngineAvailable()) throw new Error('Text recognition is not available in this runtime.');

  const { recogniseRows } = await import('./engine');
  if (signal?.aborted) throw createAbortError();

  const reportProgress = (fraction) => {
    if (!signal?.aborted) onProgress?.(fraction);
  };
  reportProgress(0);
  const rows = await recogniseRows(imageUri, { onProgress: reportProgress, signal });
  reportProgress(1);
  return rows;
}

/**
 * Reads the text of a local image on the device.
 *
 * @param {string} imageUri
 * @param {object} [options]
 * @param {(fraction: number) => void} [options.onProgress] Called with a fraction from 0 to 1.
 * @param {AbortSignal} [options.signal] Aborting rejects immediately with an error named AbortError.
 * @returns {Promise<string[]>} The rows of text in reading order.
 */
function recognise(imageUri, { onProgress, signal } = {}) {
  return new Promise((resolve, reject) => {
    const handleAbort = () => reject(createAbortError());
    signal?.addEventListener('abort', handleAbort);
    runEngine(imageUri, { onProgress, signal })
      .then(resolve, reject)
      .finally(() => signal?.removeEventListener('abort', handleAbort));
  });
}

export function createRecogniser() {
  return { recognise, isAvailable: isEngineAvailable };
}
