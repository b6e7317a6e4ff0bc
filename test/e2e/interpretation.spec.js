import { expect, test } from '@playwright/test';
import { createStoredCase, HIGH_GAP_GAS } from '../support/gases';
import {
  analyseTypedGas,
  fillValues,
  findById,
  findByText,
  openApp,
  tapButton,
  tapById,
} from './support/app';

test('a fresh install shows the disclaimer and units, then the empty case list', async ({ page }) => {
  await page.goto('/');
  await expect(findByText(page, 'not a medical device')).toBeVisible();
  await findById(page, 'gas-unit').selectOption('mmHg');
  await findById(page, 'chem-unit').selectOption('mg/dL');
  await tapById(page, 'accept-disclaimer');
  await expect(findByText(page, 'No gases yet')).toBeVisible();
});

test('7.25 / 30 / 13 is a metabolic acidosis with a second-process note', async ({ page }) => {
  await openApp(page);
  await analyseTypedGas(page, { pH: 7.25, pCO2: 30, HCO3: 13 });
  await expect(findById(page, 'headline').getByRole('heading')).toHaveText('Metabolic acidosis');
  await expect(findById(page, 'step-compensation')).toContainText('1.5 × 13 + 8 = 27.5 ± 2 mmHg');
  await expect(findById(page, 'step-compensation')).toContainText('0.5 mmHg above the expected range');
});

test('albumin 20 g/L corrects a gap of 26 to 31, for a delta ratio of 1.9', async ({ page }) => {
  await openApp(page);
  await analyseTypedGas(page, { Na: 140, Cl: 100, HCO3: 14, albumin: 20 });
  await expect(findById(page, 'step-anionGap')).toContainText('140 − (100 + 14) = 26');
  await expect(findById(page, 'step-anionGap')).toContainText('26 + 0.25 × (40 − 20) = 31');
  await expect(findById(page, 'step-delta')).toContainText('(31 − 12) / (24 − 14) = 1.9');
  await expect(findById(page, 'step-delta')).toContainText('(26 − 12) / (24 − 14) = 1.4');
});

test('without albumin the corrected gap cannot be assessed and is not shown', async ({ page }) => {
  await openApp(page);
  await analyseTypedGas(page, { ...HIGH_GAP_GAS, albumin: '' });
  await expect(findById(page, 'cannot-assess')).toContainText('Cannot be assessed: corrected anion gap');
  await expect(findById(page, 'step-anionGap')).not.toContainText(/corrected/i);
  await expect(findById(page, 'step-delta')).not.toContainText(/corrected/i);
});

test('a missing value leads to its field', async ({ page }) => {
  await openApp(page);
  await analyseTypedGas(page, { ...HIGH_GAP_GAS, albumin: '' });
  await tapById(page, 'missing-albumin');
  await expect(findById(page, 'value-albumin')).toBeFocused();
});

test('8.0 kPa is shown with its value in mmHg', async ({ page }) => {
  await openApp(page, { settings: { gasUnit: 'kPa' } });
  await analyseTypedGas(page, { pCO2: '8.0' });
  await expect(findById(page, 'step-compensation')).toContainText('8.0 kPa = 60.0 mmHg');
});

test('pH 9.1 is refused with the allowed range', async ({ page }) => {
  await openApp(page);
  await analyseTypedGas(page, { pH: 9.1 });
  await expect(page.getByRole('alert')).toHaveText('Allowed range: 6.5 to 8.0.');
  await expect(findById(page, 'headline')).toHaveCount(0);
});

test('switching to Norwegian translates the steps and their formulas', async ({ page }) => {
  await openApp(page, { cases: [createStoredCase(1)] });
  await tapButton(page, 'Settings');
  await findById(page, 'language').selectOption('nb');
  await tapButton(page, 'Tilbake');
  await findByText(page, 'Case 1').click();
  await expect(findById(page, 'step-primary')).toContainText('En pH på 7,29 er acidemi');
  await expect(findById(page, 'step-compensation')).toContainText('pCO₂ = 1,5 × HCO₃⁻ + 8 ± 2');
  await expect(findById(page, 'step-anionGap')).toContainText('Justert aniongap 31 mmol/L');
  await expect(findById(page, 'step-delta')).toContainText('Delta-ratio 1,9');
  await expect(findById(page, 'step-differentials')).toContainText('Laktacidose');
});

test('a gas can be typed with only the Next key between values', async ({ page }) => {
  await openApp(page);
  await tapById(page, 'add-type');
  await expect(findById(page, 'value-pH')).toBeFocused();
  await page.keyboard.type('7,29\n30\n14\n140\n100\n20');
  await tapById(page, 'analyse');
  await expect(findById(page, 'step-delta')).toContainText('Delta ratio 1.9');
});

test('a saved gas survives a restart', async ({ page }) => {
  await openApp(page);
  await analyseTypedGas(page, HIGH_GAP_GAS);
  await findById(page, 'headline').waitFor();
  await page.reload();
  await expect(findByText(page, 'High anion gap metabolic acidosis')).toBeVisible();
});

test('two tabs keep each other’s cases', async ({ page, context }) => {
  await openApp(page);
  const secondPage = await context.newPage();
  await secondPage.goto('/');
  await tapById(secondPage, 'add-type');
  await analyseTypedGas(page, { pH: 7.11 });
  await findById(page, 'headline').waitFor();
  await fillValues(secondPage, { pH: 7.52 });
  await tapById(secondPage, 'analyse');
  await findById(secondPage, 'headline').waitFor();
  await page.reload();
  await expect(findByText(page, /^7\.(11|52)$/)).toHaveCount(2);
});

test('a step shortcut scrolls to its card', async ({ page }) => {
  await openApp(page);
  await analyseTypedGas(page, HIGH_GAP_GAS);
  await findById(page, 'step-delta').waitFor();
  await tapButton(page, 'Go to step 4');
  await expect(findByText(page, 'Step 4: Delta assessment')).toBeInViewport();
});
