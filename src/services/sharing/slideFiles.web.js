import { createSlideArchive, EXPORT_BASE_NAME, ZIP_MIME_TYPE } from './slideArchive';

export async function shareImages(images) {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([createSlideArchive(images)], { type: ZIP_MIME_TYPE }));
  link.download = `${EXPORT_BASE_NAME}.zip`;
  link.click();
  URL.revokeObjectURL(link.href);
}
