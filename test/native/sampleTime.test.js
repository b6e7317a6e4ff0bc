import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { enterValues, flushUpdates, pressById, pressText, renderApp } from '../support/renderApp';
import { readStoredState } from '../support/testServices';

jest.useFakeTimers();

const DIALOG_RESULTS = {
  date: new Date('2026-03-05T00:00:00.000Z'),
  time: new Date('2026-03-05T13:45:00.000Z'),
};

async function chooseTimeOnAndroid() {
  DateTimePickerAndroid.open.mockImplementation(({ mode, onValueChange }) =>
    onValueChange({}, DIALOG_RESULTS[mode]),
  );
  await pressText('Set date and time');
}

async function chooseTimeOnIos() {
  await pressText('Set date and time');
  fireEvent(screen.getByTestId('sample-time'), 'valueChange', {}, DIALOG_RESULTS.time);
  await flushUpdates();
}

test('the chosen sample time is stored', async () => {
  const services = await renderApp();
  await pressById('add-type');
  await enterValues({ pH: 7.3 });
  await (Platform.OS === 'ios' ? chooseTimeOnIos() : chooseTimeOnAndroid());
  await pressById('analyse');
  expect(readStoredState(services, 'cases').cases[0].sampleTime).toBe('2026-03-05T13:45:00.000Z');
});
