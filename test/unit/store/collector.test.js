import { createCollectorClient } from '../../../src/services/collectorClient';
import { createHydratedStores, createTestServices } from '../../support/testServices';

const REPORT = { id: 'report-1', tokens: ['ctHb'] };

let services;
let stores;

beforeEach(async () => {
  jest.useFakeTimers();
  services = createTestServices();
  stores = await createHydratedStores(services);
});

afterEach(() => jest.useRealTimers());

async function listEventsSentWithin15Seconds() {
  await jest.advanceTimersByTimeAsync(15_000);
  return services.collector.recordedBatches.flatMap((batch) => batch.events);
}

describe('activity', () => {
  const trackEvent = (name = 'qr_shown', props = {}) => stores.activity.getState().track(name, props);

  test('an event is sent within 15 seconds', async () => {
    trackEvent();
    expect(await listEventsSentWithin15Seconds()).toEqual([{ name: 'qr_shown', props: {} }]);
  });

  test.each([
    ['case_saved', {}],
    ['qr_shown', { pH: 7.2 }],
    ['screen_opened', { screen: 'Septic shock' }],
    ['screen_opened', { screen: 'Analysis', caseId: 'case-1' }],
    ['screen_opened', { screen: 'Analysis', analysisMs: 7.21 }],
    ['scan_result', { outcome: 'Error: pH 7.2', recognitionMs: 5 }],
  ])('%s with %j is not sent', async (name, props) => {
    trackEvent(name, props);
    expect(await listEventsSentWithin15Seconds()).toEqual([]);
  });

  test('an event from before the disclaimer is not sent after it', async () => {
    stores.settings.getState().updateSettings({ disclaimerAcceptedAt: null });
    trackEvent();
    stores.settings.getState().acceptDisclaimer();
    expect(await listEventsSentWithin15Seconds()).toEqual([]);
  });

  test('switching sharing off drops the queued events', async () => {
    trackEvent();
    stores.settings.getState().updateSettings({ isActivityShared: false });
    expect(await listEventsSentWithin15Seconds()).toEqual([]);
  });

  test('clearing all data drops the queued events', async () => {
    trackEvent();
    await stores.clearAllData();
    stores.settings.getState().acceptDisclaimer();
    expect(await listEventsSentWithin15Seconds()).toEqual([]);
  });

  test('events from an offline period are dropped, not sent later', async () => {
    services.connectivity.isConnected.mockResolvedValueOnce(false);
    trackEvent();
    await listEventsSentWithin15Seconds();
    trackEvent();
    expect(await listEventsSentWithin15Seconds()).toHaveLength(1);
  });

  test('the queue holds 100 events', async () => {
    for (let count = 0; count < 150; count += 1) trackEvent();
    expect(await listEventsSentWithin15Seconds()).toHaveLength(100);
  });

  test('without a collector address nothing is listed as sent', async () => {
    services.collector.isConfigured = false;
    trackEvent();
    await listEventsSentWithin15Seconds();
    expect(stores.activity.getState().sentBatches).toEqual([]);
  });
});

describe('format reports', () => {
  test('a delivered report is not kept', async () => {
    await stores.reports.getState().sendReport(REPORT);
    expect(stores.reports.getState().reports).toEqual([]);
  });

  test('a refused report is still there after a restart', async () => {
    jest.spyOn(services.collector, 'reportFormat').mockRejectedValue(new Error('status 500'));
    await stores.reports.getState().sendReport(REPORT);
    await stores.synchroniseAll();
    expect((await createHydratedStores(services)).reports.getState().reports).toEqual([REPORT]);
  });
});

describe('flags', () => {
  test.each([
    [{ parserFormats: { radiometer: false } }, { radiometer: false }],
    [{ parserFormats: { radiometer: '.*' } }, {}],
    ['<html>', {}],
  ])('the response %j gives the switches %j', async (response, expected) => {
    jest.spyOn(services.collector, 'getFlags').mockResolvedValue(response);
    await stores.flags.getState().refreshFlags();
    expect(stores.flags.getState().formatSwitches).toEqual(expected);
  });

  test('no flags are requested offline', async () => {
    const getFlags = jest.spyOn(services.collector, 'getFlags');
    services.connectivity.isConnected.mockResolvedValue(false);
    await stores.flags.getState().refreshFlags();
    expect(getFlags).not.toHaveBeenCalled();
  });
});

// Creating a client sends no request.
test.each([
  ['https://collector.example/v1', true],
  ['http://127.0.0.1:4741', true],
  ['http://localhost/collect', true],
  ['http://collector.example', false],
  ['http://localhost.example', false],
  ['http://127.0.0.1@collector.example', false],
  ['', false],
  [undefined, false],
])('the collector URL %s is allowed: %s', (url, expected) => {
  expect(createCollectorClient(url).isConfigured).toBe(expected);
});
