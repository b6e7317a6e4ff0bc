import { expect, test as baseTest } from '@playwright/test';
import {
  chooseScreenshot,
  fillValues,
  findById,
  findByText,
  openApp,
  pasteText,
  PRINTOUT_IMAGE,
  readStorage,
  tapButton,
  tapById,
} from './support/app';
import { startCollector } from './support/collector';
import { APP_URL, COLLECTOR_URL } from './support/environment';

const SHARING_ON = { settings: { isActivityShared: true } };

const test = baseTest.extend({
  collectorMode: ['ok', { option: true }],
  collector: async ({ userAgent, collectorMode }, provideFixture) => {
    const collector = await startCollector({ userAgent, mode: collectorMode });
    await provideFixture(collector);
    await collector.stopServer();
  },
});

// The collector's port is fixed by the build, so these tests run one at a time.
test.describe.configure({ mode: 'default' });
test.use({ userAgent: 'Mozilla/5.0 (Linux; Android 14; Pixel 8) Chrome/130.0.0.0 Mobile Safari/537.36' });

async function runWholeJourney(page) {
  await page.goto('/');
  await tapById(page, 'accept-disclaimer');
  await tapById(page, 'add-scan');
  await chooseScreenshot(page, PRINTOUT_IMAGE);
  await fillValues(page, { pH: 7.287, pCO2: 30.3, HCO3: 14.2, Na: 140.4, Cl: 100.5, albumin: 20.6 });
  await findById(page, 'case-label').fill('Septic shock');
  await tapById(page, 'analyse');
  await tapById(page, 'show-qr');
  await findById(page, 'qr-code').waitFor();
  await tapButton(page, 'Back');
  await tapById(page, 'export-slides');
  await tapById(page, 'share-images');
}

test('a whole journey sends only the listed fields, and only to the collector', async ({
  page,
  context,
  collector,
}) => {
  const origins = new Set();
  context.on(
    'request',
    (request) => request.url().startsWith('http') && origins.add(new URL(request.url()).origin),
  );
  await runWholeJourney(page);
  await expect.poll(() => collector.listEvents().at(-1)?.name).toBe('export_done');

  const duration = expect.any(Number);
  const createScreenEvent = (screen, durations) => ({
    name: 'screen_opened',
    props: { screen, ...durations },
  });
  expect([...origins]).toEqual([APP_URL, COLLECTOR_URL]);
  expect(collector.listEvents()).toEqual([
    createScreenEvent('CaseList'),
    createScreenEvent('Scan'),
    { name: 'scan_result', props: { outcome: 'success', recognitionMs: duration } },
    createScreenEvent('Review'),
    createScreenEvent('Analysis', { analysisMs: duration }),
    createScreenEvent('QrDisplay'),
    { name: 'qr_shown', props: {} },
    createScreenEvent('Analysis'),
    createScreenEvent('Slides'),
    { name: 'export_done', props: { format: 'images', exportMs: duration } },
  ]);
  const [flagsRequest, ...eventRequests] = collector.requests;
  const device = {
    installId: expect.stringMatching(/^[\da-f-]{36}$/),
    platform: 'web',
    osVersion: '14',
    model: 'Pixel 8',
    appVersion: expect.stringMatching(/^[\d.]+$/),
  };
  expect(flagsRequest).toEqual({ route: 'GET /flags', body: null });
  for (const request of eventRequests)
    expect(request).toEqual({ route: 'POST /events', body: { device, events: expect.any(Array) } });
});

test('nothing is sent before the disclaimer is accepted', async ({ page, collector }) => {
  await page.clock.install();
  await page.goto('/');
  await findById(page, 'accept-disclaimer').waitFor();
  await page.clock.runFor(30_000);
  await page.reload({ waitUntil: 'networkidle' });
  expect(collector.requests).toEqual([]);
});

test('Settings shows the last batch exactly as the collector received it', async ({ page, collector }) => {
  await openApp(page, SHARING_ON);
  await tapButton(page, 'Settings');
  await tapById(page, 'open-sent-events');
  const shownBatch = JSON.parse(await findById(page, 'sent-batch').last().textContent());
  await expect.poll(() => collector.requests[1]?.body).toEqual(shownBatch);
});

test('a format report sends only the tokens left in its preview', async ({ page, collector }) => {
  await openApp(page);
  await pasteText(page, 'Patient: Testesen, Kari 12.03.1954\nctHb 13.2 g/dL\nsO2 97 %');
  await tapButton(page, 'Report format');
  await tapButton(page, 'Remove sO2');
  await tapById(page, 'submit-report');
  await findByText(page, 'The report was sent').waitFor();
  expect(collector.requests).toEqual([
    { route: 'POST /format-reports', body: { tokens: ['ctHb', 'g/dL', '%'] } },
  ]);
});

test('"Clear all data" leaves storage empty', async ({ page }) => {
  await openApp(page);
  await tapButton(page, 'Settings');
  await tapById(page, 'clear-data');
  await tapById(page, 'dialog-action');
  await findById(page, 'accept-disclaimer').waitFor();
  expect(await readStorage(page)).toEqual({});
});

for (const collectorMode of ['noResponse', 'serverError', 'malformed']) {
  test.describe(`with a collector in mode ${collectorMode}`, () => {
    test.use({ collectorMode });

    test('a pasted gas is analysed without an error', async ({ page, collector }) => {
      const pageErrors = [];
      page.on('pageerror', (error) => pageErrors.push(error));
      await openApp(page, SHARING_ON);
      await expect.poll(() => collector.listEvents().length).toBeGreaterThan(0);
      await pasteText(page, 'pH 7.24 pCO2 63 mmHg HCO3 26');
      await tapById(page, 'analyse');
      await expect(findById(page, 'headline')).toHaveText('Respiratory acidosis');
      expect(pageErrors).toEqual([]);
    });
  });
}
