import { normalizeInputToRgb } from 'paddleocr';
import { fetchSameOrigin } from './fetchSameOrigin';

const MAX_SIDE_PIXELS = 2400;
// Both dark and light text on a transparent background stay legible on grey.
const BACKGROUND_COLOUR = '#999999';

/** Decodes an image to opaque RGB pixels, with its EXIF orientation applied. */
export async function decodeImage(imageUri) {
  const response = await fetchSameOrigin(imageUri);
  const bitmap = await createImageBitmap(await response.blob());
  const scale = Math.min(1, MAX_SIDE_PIXELS / Math.max(bitmap.width, bitmap.height));
  const width = Math.ceil(bitmap.width * scale);
  const height = Math.ceil(bitmap.height * scale);

  const context = new OffscreenCanvas(width, height).getContext('2d', { willReadFrequently: true });
  context.fillStyle = BACKGROUND_COLOUR;
  context.fillRect(0, 0, width, height);
  context.imageSmoothingQuality = 'high';
  context.drawImage(bitmap, 0, 0, width, height);
  bitmap.close();
  return normalizeInputToRgb(context.getImageData(0, 0, width, height));
}
