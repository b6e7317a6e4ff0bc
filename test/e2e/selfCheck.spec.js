import { expect, test } from '@playwright/test';
import { findById, findByText, openApp, tapById } from './support/app';

async function answerStage(page, ...optionNames) {
  for (const name of optionNames) await page.getByRole('radio', { name, exact: true }).click();
  await tapById(page, 'check-answer');
}

// Example 11 is 7.40 / 39 / 24 with a gap of 26, so compensation is not asked.
test.beforeEach(async ({ page }) => {
  await openApp(page);
  await tapById(page, 'open-examples');
  await findByText(page, 'Example 11').click();
  await tapById(page, 'try-it-first');
  await answerStage(page, 'In range', 'None can be named');
});

test('a step’s card does not name the findings of later steps', async ({ page }) => {
  await expect(findById(page, 'step-primary')).toBeVisible();
  await expect(findByText(page, /metabolic/i)).toHaveCount(0);
});

test('a wrong answer is shown beside the app’s, with the step’s card', async ({ page }) => {
  await tapById(page, 'continue');
  await answerStage(page, 'A low gap');
  await expect(page.getByRole('alert')).toContainText('Your answer: A low gap Trinn’s answer: A high gap');
  await expect(findById(page, 'step-anionGap')).toContainText('143 − (93 + 24) = 26');
});

test('the last step leads to the full analysis', async ({ page }) => {
  await tapById(page, 'continue');
  await answerStage(page, 'A high gap: acid has been added');
  await tapById(page, 'continue');
  await answerStage(page, 'A high-gap acidosis and a metabolic alkalosis');
  await tapById(page, 'continue');
  await expect(findById(page, 'headline')).toHaveText(
    'High anion gap metabolic acidosis and metabolic alkalosis',
  );
});
