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

async function visitCaseScreens({ page, t, goBack, inspectScreen }) {
  await inspectScreen('case-list');
  await tapById(page, 'add-type');
  await fillValues(page, { pH: 9.1, pCO2: '4.2.1' });
  await tapById(page, 'analyse');
  await inspectScreen('review-errors');
  await goBack();
  await inspectScreen('discard-dialog');
  await tapById(page, 'dialog-action');

  await tapById(page, 'open-examples');
  await inspectScreen('examples');
  await findByText(page, t('examples.label', { number: 8 })).click();
  await fillValues(page, { albumin: '' });
  await tapById(page, 'try-it-first');
  for (const group of await page.getByRole('radiogroup').all())
    await group.getByRole('radio').first().click();
  await inspectScreen('self-check-question');
  await tapById(page, 'check-answer');
  await inspectScreen('self-check-answer');
  await goBack();
  await goBack();
}

async function visitAnalysisScreens({ page, goBack, inspectScreen, t }) {
  await findByText(page, 'Case 4').click();
  await findById(page, 'step-differentials').waitFor();
  await inspectScreen('analysis');
  await findById(page, 'step-anionGap').getByText('Medical Exam Prep').click();
  await inspectScreen('source-dialog');
  await tapButton(page, t('common.close'));
  await tapById(page, 'show-qr');
  await findById(page, 'qr-code').waitFor();
  await inspectScreen('qr-display');
  await goBack();
  await tapById(page, 'export-slides');
  await findById(page, 'share-images').click({ trial: true });
  await inspectScreen('slides');
  await goBack();
  await tapById(page, 'add-to-series');
  await inspectScreen('add-to-series');
  await goBack();
  await goBack();
  await findByText(page, 'Series 1').click();
  await findById(page, 'chart-pH').getByRole('button').first().waitFor();
  await inspectScreen('series');
  await tapById(page, 'add-gas');
  await inspectScreen('add-gas');
  await goBack();
  await goBack();
}

async function visitCaptureScreens({ page, t, goBack, inspectScreen }) {
  await pasteText(page, 'pH 7.21 pCO2 3.1 kPa\npH 7.33 pCO2 4.0 kPa');
  await findByText(page, t('capture.choice.title')).waitFor();
  await inspectScreen('gas-choice');
  await goBack();
  await pasteText(page, 'ctHb 13.2 g/dL\nsO2 97 %');
  await findById(page, 'paste-text').waitFor();
  await inspectScreen('paste');
  await tapButton(page, t('formatReport.title'));
  await inspectScreen('format-report');
  await goBack();
  await goBack();

  await tapById(page, 'add-scan');
  await findByText(page, t('capture.camera.denied')).waitFor();
  await inspectScreen('scan-denied');
  await chooseScreenshot(page, PRINTOUT_IMAGE);
  await tapById(page, 'confirm-pH');
  await inspectScreen('review-scanned');
  await goBack();
  await tapById(page, 'dialog-action');

  await page.context().grantPermissions(['camera']);
  await tapButton(page, t('common.destinations.qrScan'));
  await page.locator('video').waitFor();
  await inspectScreen('qr-scan');
  await goBack();
}

async function visitSettingsScreens({ page, t, goBack, inspectScreen }) {
  await tapButton(page, t('common.destinations.settings'));
  await inspectScreen('settings');
  await tapById(page, 'open-limits');
  await inspectScreen('limits');
  await goBack();
  await tapById(page, 'open-sent-events');
  await inspectScreen('sent-events');
  await goBack();
  await tapById(page, 'clear-data');
  await tapById(page, 'dialog-action');
}

/** Opens every screen with `settings`, and awaits `inspectScreen(screenName)` on each. */
export async function visitEveryScreen(page, settings, inspectScreen) {
  const { t } = getI18n(settings.language);
  const driver = { page, t, inspectScreen, goBack: () => tapButton(page, t('common.back')) };
  await openApp(page, {
    settings,
    series,
    cases: [...SERIES_CASES, createStoredCase(4, TRIPLE_DISORDER_GAS, { fio2: 0.4 })],
  });
  await visitCaseScreens(driver);
  await visitAnalysisScreens(driver);
  await visitCaptureScreens(driver);
  await visitSettingsScreens(driver);
  await findById(page, 'accept-disclaimer').waitFor();
  await findById(page, 'language').selectOption(settings.language);
  await inspectScreen('first-launch');
  await tapById(page, 'accept-disclaimer');
  await inspectScreen('empty-case-list');
}
