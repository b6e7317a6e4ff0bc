import { getI18n } from '../../../src/i18n';
import { createStoredCase, createStoredSeries, TRIPLE_DISORDER_GAS } from '../../support/gases';
import {
  chooseScreenshot,
  fillValues,
  findById,
  findByText,
  openApp,
  pasteText,
  PRINTOUT_IMAGE,
  tapButton,
  tapById,
} from './app';

const { cases: SERIES_CASES, series } = createStoredSeries([
  { pH: 7.08, pCO2: 17, HCO3: 5, Na: 134, Cl: 98, lactate: 3.4 },
  { pH: 7.25, pCO2: 26, HCO3: 11, Na: 137, Cl: 107 },
  { pH: 7.34, pCO2: 34, HCO3: 18, Na: 139, Cl: 110, lactate: 1.2 },
]);

async function visitCaseScreens({ page, t, goBack, inspect }) {
  await inspect('case-list');
  await tapById(page, 'add-type');
  await fillValues(page, { pH: 9.1, pCO2: '4.2.1' });
  await tapById(page, 'analyse');
  await inspect('review-errors');
  await goBack();
  await inspect('discard-dialog');
  await tapById(page, 'dialog-action');

  await tapById(page, 'open-examples');
  await inspect('examples');
  await findByText(page, t('examples.label', { number: 8 })).click();
  await fillValues(page, { albumin: '' });
  await tapById(page, 'try-it-first');
  for (const group of await page.getByRole('radiogroup').all())
    await group.getByRole('radio').first().click();
  await inspect('self-check-question');
  await tapById(page, 'check-answer');
  await inspect('self-check-answer');
  await goBack();
  await goBack();
}

async function visitAnalysisScreens({ page, goBack, inspect, t }) {
  await findByText(page, 'Case 4').click();
  await findById(page, 'step-differentials').waitFor();
  await inspect('analysis');
  await findById(page, 'step-anionGap').getByText('Medical Exam Prep').click();
  await inspect('source-dialog');
  await tapButton(page, t('common.close'));
  await tapById(page, 'show-qr');
  await findById(page, 'qr-code').waitFor();
  await inspect('qr-display');
  await goBack();
  await tapById(page, 'export-slides');
  await findById(page, 'share-images').click({ trial: true });
  await inspect('slides');
  await goBack();
  await tapById(page, 'add-to-series');
  await inspect('add-to-series');
  await goBack();
  await goBack();
  await findByText(page, 'Series 1').click();
  await findById(page, 'chart-pH').getByRole('button').first().waitFor();
  await inspect('series');
  await tapById(page, 'add-gas');
  await inspect('add-gas');
  await goBack();
  await goBack();
}

async function visitCaptureScreens({ page, t, goBack, inspect }) {
  await pasteText(page, 'pH 7.21 pCO2 3.1 kPa\npH 7.33 pCO2 4.0 kPa');
  await findByText(page, t('capture.choice.title')).waitFor();
  await inspect('gas-choice');
  await goBack();
  await pasteText(page, 'ctHb 13.2 g/dL\nsO2 97 %');
  await findById(page, 'paste-text').waitFor();
  await inspect('paste');
  await tapButton(page, t('formatReport.title'));
  await inspect('format-report');
  await goBack();
  await goBack();

  await tapById(page, 'add-scan');
  await findByText(page, t('capture.camera.denied')).waitFor();
  await inspect('scan-denied');
  await chooseScreenshot(page, PRINTOUT_IMAGE);
  await tapById(page, 'confirm-pH');
  await inspect('review-scanned');
  await goBack();
  await tapById(page, 'dialog-action');

  await page.context().grantPermissions(['camera']);
  await tapButton(page, t('common.destinations.qrScan'));
  await page.locator('video').waitFor();
  await inspect('qr-scan');
  await goBack();
}

async function visitSettingsScreens({ page, t, goBack, inspect }) {
  await tapButton(page, t('common.destinations.settings'));
  await inspect('settings');
  await tapById(page, 'open-limits');
  await inspect('limits');
  await goBack();
  await tapById(page, 'open-sent-events');
  await inspect('sent-events');
  await goBack();
  await tapById(page, 'clear-data');
  await tapById(page, 'dialog-action');
}

/** Opens every screen with `settings`, and awaits `inspect(screenName)` on each. */
export async function visitEveryScreen(page, settings, inspect) {
  const { t } = getI18n(settings.language);
  const tour = { page, t, inspect, goBack: () => tapButton(page, t('common.back')) };
  await openApp(page, {
    settings,
    series,
    cases: [...SERIES_CASES, createStoredCase(4, TRIPLE_DISORDER_GAS, { fio2: 0.4 })],
  });
  await visitCaseScreens(tour);
  await visitAnalysisScreens(tour);
  await visitCaptureScreens(tour);
  await visitSettingsScreens(tour);
  await findById(page, 'accept-disclaimer').waitFor();
  await findById(page, 'language').selectOption(settings.language);
  await inspect('first-launch');
  await tapById(page, 'accept-disclaimer');
  await inspect('empty-case-list');
}
