import { toByteArray } from 'base64-js';
import { zipSync } from 'fflate';

export const EXPORT_BASE_NAME = 'trinn-slides';
export const ZIP_MIME_TYPE = 'application/zip';

export function createSlideArchive(images) {
  const files = images.map((base64, index) => [`slide-${index + 1}.png`, toByteArray(base64)]);
  // PNG data is already compressed.
  return zipSync(Object.fromEntries(files), { level: 0 });
}
