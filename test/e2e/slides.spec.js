import { readFile } from 'node:fs/promises';
import { expect, test } from '@playwright/test';
import { unzipSync } from 'fflate';
import { createStoredCase, TRIPLE_DISORDER_GAS } from '../support/gases';
import { findByText, openApp, tapById } from './support/app';

const BOTTOM_MARGIN_PIXELS = 30;
const FOOTER_PIXELS = 90;

async function exportSlides(page, values) {
  await openApp(page, { settings: { language: 'nb', gasUnit: 'kPa' }, cases: [createStoredCase(1, values)] });
  await findByText(page, 'Case 1').click();
  await tapById(page, 'export-slides');
  const download = page.waitForEvent('download');
  await tapById(page, 'share-images');
  return Object.values(unzipSync(await readFile(await (await download).path())));
}

/** Decodes `png` and returns its size and the distance from its lowest non-white pixel to the bottom edge. */
function measureImage(page, png) {
  return page.evaluate(async (base64) => {
    const image = Object.assign(new Image(), { src: `data:image/png;base64,${base64}` });
    await image.decode();
    const { width, height } = image;
    const context = new OffscreenCanvas(width, height).getContext('2d');
    context.drawImage(image, 0, 0);
    const lastDarkChannelIndex = context
      .getImageData(0, 0, width, height)
      .data.findLastIndex((channel) => channel < 200);
    return { width, height, bottomMargin: height - Math.ceil(lastDarkChannelIndex / 4 / width) };
  }, Buffer.from(png).toString('base64'));
}

for (const deviceScaleFactor of [1, 3]) {
  test.describe(`at ${deviceScaleFactor} pixels per point`, () => {
    test.use({ deviceScaleFactor });

    test('the export is seven different 1920 × 1080 images', async ({ page }) => {
      const images = await exportSlides(page, TRIPLE_DISORDER_GAS);
      expect(new Set(images.map((png) => png.length)).size).toBe(7);
      for (const png of images)
        expect(await measureImage(page, png)).toMatchObject({ width: 1920, height: 1080 });
    });

    test('the text ends above the bottom margin, with both compensation tests shown', async ({ page }) => {
      for (const png of await exportSlides(page, {
        ...TRIPLE_DISORDER_GAS,
        pH: 7.39,
        pCO2: 18,
        HCO3: 10.6,
      })) {
        const { bottomMargin } = await measureImage(page, png);
        expect(bottomMargin).toBeGreaterThan(BOTTOM_MARGIN_PIXELS);
        expect(bottomMargin).toBeLessThan(FOOTER_PIXELS);
      }
    });
  });
}
