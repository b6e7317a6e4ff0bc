import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { useActivity, useReportReader, useServices } from '../../../hooks';

const IDLE = { phase: 'idle' };

/** `status.phase` is 'idle', 'reading' (with `fraction`), 'noValues' (with `text`) or 'failed'. */
export function useImageScan() {
  const navigation = useNavigation();
  const { recogniser, cache } = useServices();
  const readReport = useReportReader();
  const track = useActivity((activity) => activity.track);
  const [status, setStatus] = useState(IDLE);
  const controllerRef = useRef(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  async function recogniseText(imageUri, signal) {
    try {
      const lines = await recogniser.recognise(imageUri, {
        signal,
        onProgress: (fraction) => setStatus({ phase: 'reading', fraction }),
      });
      return lines.join('\n');
    } finally {
      cache.deleteFile(imageUri);
    }
  }

  async function readImage(imageUri, signal) {
    const startTime = Date.now();
    if (!signal.aborted) setStatus({ phase: 'reading', fraction: 0 });
    const text = await recogniseText(imageUri, signal).catch(() => null);
    if (signal.aborted) return;

    const { route } = readReport(text ?? '', 'scan');
    track('scan_result', { outcome: route ? 'success' : 'failure', recognitionMs: Date.now() - startTime });
    if (route) navigation.replace(route.name, route.params);
    else setStatus(text === null ? { phase: 'failed' } : { phase: 'noValues', text });
  }

  /** `acquireImage()` resolves to the URI of a cached image, or to null when the user cancels. */
  async function scanImage(acquireImage) {
    controllerRef.current?.abort();
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    const imageUri = await acquireImage().catch(() => setStatus({ phase: 'failed' }));
    if (imageUri) await readImage(imageUri, signal);
  }

  function resetScan() {
    controllerRef.current?.abort();
    setStatus(IDLE);
  }

  return { status, scanImage, resetScan };
}
