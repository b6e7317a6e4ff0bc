import html2canvas from 'html2canvas';
import { SLIDE_PIXELS } from './slideSize';

/** Resolves to `element` as a base64 PNG of SLIDE_PIXELS. */
export async function captureSlide(element) {
  const canvas = await html2canvas(element, {
    canvas: Object.assign(document.createElement('canvas'), SLIDE_PIXELS),
    logging: false,
    // The library clones the whole document by default, covered screens included, which doubles the time.
    ignoreElements: (other) =>
      document.body.contains(other) && !other.contains(element) && !element.contains(other),
  });
  return canvas.toDataURL('image/png').split(',')[1];
}
