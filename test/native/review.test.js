import { fireEvent, screen } from '@testing-library/react-native';
import { createStorageEntries, createStoredCase, HIGH_GAP_GAS } from '../support/gases';
import {
  enterText,
  enterValues,
  flushUpdates,
  pressById,
  pressLabel,
  pressText,
  renderApp,
} from '../support/renderApp';
import { createTestServices, readStoredState } from '../support/testServices';

jest.useFakeTimers();

const readCases = (services) => readStoredState(services, 'cases').cases;

describe('a new gas', () => {
  let services;

  beforeEach(async () => {
    services = await renderApp();
    await pressById('add-type');
  });

  test('leads to its Analysis', async () => {
    await enterValues(HIGH_GAP_GAS);
    await pressById('analyse');
    expect(screen.getByTestId('step-delta')).toHaveTextContent(/\(31 − 12\) \/ \(24 − 14\) = 1\.9/);
  });

  test('stores only the entered rows, each in its own unit', async () => {
    await enterValues({ pCO2: ' 5,3 ', Na: '  ' });
    await pressById('unit-pCO2');
    await pressById('analyse');
    expect(readCases(services)[0].values).toEqual([
      { analyte: 'pCO2', value: 5.3, unit: 'kPa', origin: 'type', confirmed: true },
    ]);
  });

  test('can have a negative BE without a minus key', async () => {
    await enterValues({ BE: '8,5' });
    await pressLabel('Change the sign of BE');
    await pressById('analyse');
    expect(readCases(services)[0].values[0].value).toBe(-8.5);
  });

  test.each(['40', '0,4', '40 %'])('stores FiO2 %j as 0.4', async (text) => {
    await enterValues({ pO2: 80 });
    await enterText('fio2', text);
    await pressById('analyse');
    expect(readCases(services)[0].fio2).toBe(0.4);
  });

  test.each([
    [{ pH: '7.2.5' }, /not a plain number/],
    [{ pCO2: '1e2' }, /not a plain number/],
    [{ pCO2: '201' }, 'Allowed range: 5 to 200 mmHg.'],
    [{}, 'Enter at least one value.'],
  ])('with %j shows %s', async (values, expected) => {
    await enterValues(values);
    await pressById('analyse');
    expect(screen.getByRole('alert')).toHaveTextContent(expected);
  });

  test('warns when pCO2 would fit in the other unit', async () => {
    await enterValues({ pH: 7.4, pCO2: 5.3, HCO3: 24 });
    expect(screen.getByTestId('consistency-warning')).toHaveTextContent(/would agree if pCO₂ were in kPa/);
  });

  test('with a name as its label is saved under the suggested label in one tap', async () => {
    await enterValues({ pH: 7.3 });
    await enterText('case-label', 'Kari Hansen');
    await pressById('analyse');
    await pressText('Use “Case 1”');
    await pressById('analyse');
    expect(readCases(services).map((gasCase) => gasCase.label)).toEqual(['Case 1']);
  });

  test('is saved once by a double tap', async () => {
    await enterValues({ pH: 7.3 });
    const analyseButton = screen.getByTestId('analyse');
    fireEvent.press(analyseButton);
    fireEvent.press(analyseButton);
    await flushUpdates();
    expect(readCases(services)).toHaveLength(1);
  });

  test('keeps its values when leaving is cancelled', async () => {
    await enterValues({ pH: 7.3 });
    await pressLabel('Back');
    await pressText('Keep editing');
    expect(screen.getByTestId('value-pH')).toHaveDisplayValue('7.3');
  });

  test('is not returned to by Back from its Analysis', async () => {
    await enterValues({ pH: 7.3 });
    await pressById('analyse');
    await pressLabel('Back');
    expect(screen.getByTestId('add-type')).toBeOnTheScreen();
  });

  test('that failed to save is saved by "Try again"', async () => {
    services.storage.save.mockRejectedValueOnce(new Error('disk full'));
    await enterValues({ pH: 7.3 });
    await pressById('analyse');
    await pressText('Try again');
    expect(readCases(services)).toHaveLength(1);
  });
});

test('editing a stored gas updates it in place', async () => {
  const services = await renderApp(
    createTestServices(createStorageEntries({ cases: [createStoredCase(1, { pH: 7.2 })] })),
  );
  await pressText('Case 1');
  await pressById('edit-values');
  await enterValues({ pH: 7.5 });
  await pressById('analyse');
  expect(readCases(services)).toMatchObject([{ id: 'case-1', values: [{ value: 7.5 }] }]);
});
