import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { createSlideArchive, EXPORT_BASE_NAME, ZIP_MIME_TYPE } from './slideArchive';

const PDF_PAGE_SIZE = { width: 960, height: 540 };

// An image of exactly the page height can spill onto a blank page, hence 99.5 %.
const PDF_STYLE =
  '@page { margin: 0 } body { margin: 0 } img { display: block; width: 99.5%; break-inside: avoid }';

// The receiving app may read the file after shareAsync resolves, so it stays until the next export replaces it.
function writeExportFile(extension, bytes) {
  const file = new File(Paths.cache, `${EXPORT_BASE_NAME}.${extension}`);
  file.create({ overwrite: true });
  file.write(bytes);
  return file.uri;
}

export async function shareImages(images) {
  await shareAsync(writeExportFile('zip', createSlideArchive(images)), {
    mimeType: ZIP_MIME_TYPE,
    UTI: 'public.zip-archive',
  });
}

export async function sharePdf(images) {
  const pages = images.map((base64) => `<img src="data:image/png;base64,${base64}">`).join('');
  const { uri } = await printToFileAsync({
    html: `<!DOCTYPE html><style>${PDF_STYLE}</style>${pages}`,
    ...PDF_PAGE_SIZE,
  });
  const printedFile = new File(uri);
  const exportUri = writeExportFile('pdf', await printedFile.bytes());
  printedFile.delete();
  await shareAsync(exportUri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
}
