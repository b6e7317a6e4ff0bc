import { expect, test } from '@playwright/test';
import { HIGH_GAP_GAS } from '../support/gases';
import {
  chooseScreenshot,
  findButton,
  findById,
  findByText,
  openApp,
  pasteText,
  PRINTOUT_IMAGE,
  readStorage,
  tapButton,
  tapById,
} from './support/app';

async function scanPrintout(page) {
  await tapById(page, 'add-scan');
  await chooseScreenshot(page, PRINTOUT_IMAGE);
  await findById(page, 'confirm-pH').waitFor();
}

test('with the camera denied, Scan explains why and offers Settings and Type', async ({ page }) => {
  await openApp(page);
  await tapById(page, 'add-scan');
  await expect(findByText(page, 'Trinn needs the camera')).toBeVisible();
  await expect(findButton(page, 'Open Settings')).toBeVisible();
  await tapButton(page, 'Type');
  await expect(findById(page, 'value-pH')).toBeVisible();
});

test('offline, a printout is recognised and Analysis waits until every value is confirmed', async ({
  page,
  context,
}) => {
  await openApp(page);
  // A browser downloads the recogniser on first use; on a phone it is part of the app.
  await scanPrintout(page);
  await tapButton(page, 'Back');
  await tapById(page, 'dialog-action');
  await context.setOffline(true);

  await scanPrintout(page);
  await expect(findByText(page, /^scanned$/)).toHaveCount(6);
  for (const [analyte, value] of Object.entries(HIGH_GAP_GAS)) {
    await tapById(page, 'analyse');
    await expect(findById(page, `value-${analyte}`)).toHaveValue(String(value));
    await tapById(page, `confirm-${analyte}`);
  }
  await tapById(page, 'analyse');
  await expect(findById(page, 'headline')).toHaveText('High anion gap metabolic acidosis');
});

test('a pasted gas is two touches from its answer', async ({ page }) => {
  await openApp(page);
  await pasteText(page, 'pH 7,24  pCO2 8,4 kPa  HCO3 26,4');
  await tapById(page, 'analyse');
  await expect(findById(page, 'headline')).toHaveText('Respiratory acidosis');
});

test('pasted text is not stored', async ({ page }) => {
  await openApp(page);
  await pasteText(page, 'Patient: Testesen\npH 7.24\nAkt.bikarbonat 26.4');
  await tapById(page, 'analyse');
  await findById(page, 'headline').waitFor();
  const storedText = JSON.stringify(await readStorage(page));
  expect(storedText).toContain('26.4');
  expect(storedText).not.toMatch(/Testesen|bikarbonat/);
});

test('a refused clipboard gives a text box', async ({ page }) => {
  await openApp(page);
  await tapById(page, 'add-paste');
  await findById(page, 'paste-text').fill('7.25/30/90/13');
  await tapById(page, 'read-text');
  await expect(findById(page, 'value-HCO3')).toHaveValue('13');
});
