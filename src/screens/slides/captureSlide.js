import { PixelRatio, Platform } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import { SLIDE_PIXELS } from './slideSize';

/** Resolves to `view` as a base64 PNG of SLIDE_PIXELS. */
export function captureSlide(view) {
  // iOS takes the output size in points, and Android in pixels.
  const pixelsPerUnit = Platform.OS === 'ios' ? PixelRatio.get() : 1;
  return captureRef(view, {
    format: 'png',
    result: 'base64',
    width: SLIDE_PIXELS.width / pixelsPerUnit,
    height: SLIDE_PIXELS.height / pixelsPerUnit,
    // Draws the layer directly on iOS, which does not need the view to be on screen.
    useRenderInContext: true,
  });
}
