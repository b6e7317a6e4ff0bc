import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { createStorageEntries, createStoredCase, createStoredSeries } from '../support/gases';
import { flushUpdates, pressById, pressLabel, pressText, renderApp } from '../support/renderApp';
import { createTestServices } from '../support/testServices';

jest.useFakeTimers();

const renderWithStoredData = (storedData) => renderApp(createTestServices(createStorageEntries(storedData)));

test('a Norwegian device starts in Norwegian', async () => {
  const services = createTestServices({});
  services.device.getLanguageCode.mockReturnValue('nn');
  await renderApp(services);
  await pressById('accept-disclaimer');
  expect(screen.getByText('Ingen blodgasser ennå')).toBeOnTheScreen();
});

test('with sharing switched off at first launch, no event is sent', async () => {
  const services = await renderApp(createTestServices({}));
  fireEvent(screen.getByTestId('share-activity'), 'valueChange', false);
  await pressById('accept-disclaimer');
  await act(() => jest.advanceTimersByTimeAsync(30_000));
  expect(services.collector.recordedBatches).toEqual([]);
});

test('leaving the foreground sends the queued events', async () => {
  AppState.addEventListener.mockClear();
  const services = await renderApp();
  for (const [, listener] of AppState.addEventListener.mock.calls) listener('background');
  await flushUpdates();
  expect(services.collector.recordedBatches[0].events).toEqual([
    { name: 'screen_opened', props: { screen: 'CaseList', startupMs: expect.any(Number) } },
  ]);
});

test.each([
  ['Delete', 'No gases yet'],
  ['Cancel', 'Case 1'],
])('answering %s to the delete question shows "%s"', async (answer, expected) => {
  await renderWithStoredData({ cases: [createStoredCase(1)] });
  await pressLabel('Delete Case 1');
  await pressText(answer);
  expect(screen.getByText(expected)).toBeOnTheScreen();
});

test('tapping a citation shows the full reference', async () => {
  await renderWithStoredData({ cases: [createStoredCase(1)] });
  await pressText('Case 1');
  await pressText(/Figge 1998/);
  expect(screen.getByText(/Anion gap and hypoalbuminemia\. Crit Care Med 1998/)).toBeOnTheScreen();
});

test('with full citations, the page of limits prints the references', async () => {
  await renderWithStoredData({ settings: { sourceDisplay: 'full' } });
  await pressLabel('Settings');
  await pressById('open-limits');
  expect(screen.getByText(/Ann Intern Med 1967/)).toBeOnTheScreen();
});

test('a point in a series chart opens its Analysis', async () => {
  await renderWithStoredData(
    createStoredSeries([
      { pH: 7.2, pCO2: 70 },
      { pH: 7.5, pCO2: 28 },
    ]),
  );
  await pressText('Series 1');
  fireEvent(screen.getByTestId('charts'), 'layout', { nativeEvent: { layout: { width: 320 } } });
  await pressLabel('Gas 2: pH 7.50');
  expect(screen.getByTestId('headline')).toHaveTextContent('Respiratory alkalosis');
});

test('a render error offers a way back to the stored cases', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
  const services = await renderWithStoredData({ cases: [createStoredCase(1)] });
  services.device.getAppVersion = () => {
    throw new Error('injected render error');
  };
  await pressLabel('Settings');
  await pressText('Back to the case list');
  consoleError.mockRestore();
  expect(screen.getByText('Case 1')).toBeOnTheScreen();
});
