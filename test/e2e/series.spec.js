import { expect, test } from '@playwright/test';
import { createStoredSeries } from '../support/gases';
import { fillValues, findById, findByText, openApp, tapButton, tapById } from './support/app';

const findPoints = (page, chartKey) => findById(page, `chart-${chartKey}`).getByRole('button');

async function typeTimedGas(page, pH, time) {
  await tapById(page, 'add-type');
  await fillValues(page, { pH });
  await findById(page, 'sample-time').fill(`2026-03-05T${time}`);
  await tapById(page, 'analyse');
  await findById(page, 'headline').waitFor();
}

async function openStoredSeries(page) {
  await openApp(page, createStoredSeries([{ pH: 7.1, lactate: 8 }, { pH: 7.2 }, { pH: 7.3, lactate: 2 }]));
  await findByText(page, 'Series 1').click();
}

test('three gases are charted in the order of their sample times', async ({ page }) => {
  await openApp(page);
  await typeTimedGas(page, 7.31, '12:00');
  await tapButton(page, 'Back');
  await typeTimedGas(page, 7.11, '08:00');
  await tapButton(page, 'Back');
  await typeTimedGas(page, 7.21, '10:00');
  await tapById(page, 'add-to-series');
  await findByText(page, 'Case 1').click();
  await tapById(page, 'add-gas');
  await findByText(page, 'Case 2').click();
  await expect(findPoints(page, 'pH')).toContainText(['7.11', '7.21', '7.31']);
});

test('removing one of three gases leaves two points', async ({ page }) => {
  await openStoredSeries(page);
  await tapButton(page, 'Remove Case 2 from the series');
  await tapById(page, 'dialog-action');
  await expect(findPoints(page, 'pH')).toHaveText([/7\.10/, /7\.30/]);
});

test('a missing value is not drawn', async ({ page }) => {
  await openStoredSeries(page);
  await expect(findById(page, 'chart-lactate').locator('circle')).toHaveCount(2);
});

test('tapping a drawn point opens that gas', async ({ page }) => {
  await openStoredSeries(page);
  // The point's touch target lies on top of the circle.
  await findById(page, 'chart-lactate').locator('circle').last().click({ force: true });
  await expect(page.getByRole('heading', { level: 1 })).toHaveText('Case 3');
});
