import { createStorageEntries } from '../../support/gases';

export const PRINTOUT_IMAGE = 'test/fixtures/images/printout.png';

// Covered screens stay in the document, so locators are limited to what is visible.
export const findById = (page, testId) => page.getByTestId(testId).filter({ visible: true });
export const findByText = (page, text) => page.getByText(text).filter({ visible: true });
export const findButton = (page, name) => page.getByRole('button', { name, exact: true });

export const tapById = (page, testId) => findById(page, testId).click();
export const tapButton = (page, name) => findButton(page, name).click();

/** Opens the app with `storedData` (settings, cases, series) already saved, and activity sharing off by default. */
export async function openApp(page, { settings, ...records } = {}) {
  await page.goto('/metadata.json');
  await page.evaluate(
    (entries) => Object.entries(entries).forEach(([key, text]) => localStorage.setItem(`trinn.${key}`, text)),
    createStorageEntries({ ...records, settings: { isActivityShared: false, ...settings } }),
  );
  await page.goto('/');
  await findById(page, 'add-type').waitFor();
}

export async function fillValues(page, values) {
  for (const [analyte, value] of Object.entries(values))
    await findById(page, `value-${analyte}`).fill(String(value));
}

export async function analyseTypedGas(page, values) {
  await tapById(page, 'add-type');
  await fillValues(page, values);
  await tapById(page, 'analyse');
}

export async function writeClipboard(page, text) {
  await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  await page.evaluate((clipboardText) => navigator.clipboard.writeText(clipboardText), text);
}

export async function pasteText(page, text) {
  await writeClipboard(page, text);
  await tapById(page, 'add-paste');
}

export async function chooseScreenshot(page, imagePath) {
  const fileChooser = page.waitForEvent('filechooser');
  await tapById(page, 'choose-screenshot');
  await (await fileChooser).setFiles(imagePath);
}

export const readStorage = (page) => page.evaluate(() => ({ ...localStorage }));
