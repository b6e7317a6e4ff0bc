import { useState } from 'react';
import { captureSlide } from '../captureSlide';

/** Collects one image per slide, in order. `pendingIndex` is the slide to lay out next, or null. */
export function useSlideImages(slideCount) {
  const [startTime] = useState(Date.now);
  const [{ images, elapsedMs }, setProgress] = useState({ images: [], elapsedMs: 0 });
  const [hasFailed, setHasFailed] = useState(false);

  async function capturePendingSlide(view) {
    try {
      const image = await captureSlide(view);
      setProgress({ images: [...images, image], elapsedMs: Date.now() - startTime });
    } catch {
      setHasFailed(true);
    }
  }

  const isComplete = images.length === slideCount;
  return {
    images,
    elapsedMs,
    isComplete,
    hasFailed,
    pendingIndex: isComplete || hasFailed ? null : images.length,
    capturePendingSlide,
    retryCapture: () => setHasFailed(false),
  };
}
