// The worker outlives a scan and keeps the models in memory, so later scans need no network.
let sharedWorker = null;

function startWorker() {
  const worker = new Worker(new URL('./browser/worker', window.location.href));
  // ONNX Runtime cannot be initialised again after a failed load, so a retry needs a new worker.
  worker.addEventListener('error', (event) => {
    event.preventDefault();
    worker.terminate();
    sharedWorker = null;
  });
  return worker;
}

/** Runs PaddleOCR in a web worker. Each scan has its own message channel. */
export function recogniseRows(imageUri, { onProgress, signal }) {
  sharedWorker ??= startWorker();
  const { port1: port, port2: workerPort } = new MessageChannel();
  const listenerController = new AbortController();
  const listenerOptions = { signal: listenerController.signal };

  return new Promise((resolve, reject) => {
    port.onmessage = ({ data: message }) => {
      if (message.type === 'progress') onProgress(message.fraction);
      if (message.type === 'result') resolve(message.rows);
      if (message.type === 'error') reject(new Error(`Text recognition failed: ${message.reason}`));
    };
    const handleLoadError = (event) =>
      reject(new Error(`Text recogniser failed to load: ${event.message ?? 'worker script unavailable'}`));
    sharedWorker.addEventListener('error', handleLoadError, listenerOptions);
    signal?.addEventListener('abort', () => port.postMessage({ type: 'abort' }), listenerOptions);
    sharedWorker.postMessage({ imageUri }, [workerPort]);
  }).finally(() => {
    listenerController.abort();
    port.close();
  });
}
