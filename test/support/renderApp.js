import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { App } from '../../App';
import { createTestServices } from './testServices';

const TRANSITION_MS = 1000;

/** Lets pending promises, effects and screen transitions finish. */
export async function flushUpdates() {
  await act(async () => {});
  await act(() => jest.advanceTimersByTimeAsync(TRANSITION_MS));
}

export async function renderApp(services = createTestServices()) {
  render(<App services={services} />);
  await flushUpdates();
  return services;
}

async function pressElement(element) {
  fireEvent.press(element);
  await flushUpdates();
}

export const pressById = (testId) => pressElement(screen.getByTestId(testId));
export const pressText = (text) => pressElement(screen.getByText(text));
export const pressLabel = (label) => pressElement(screen.getByLabelText(label));

export async function enterText(testId, text) {
  fireEvent.changeText(screen.getByTestId(testId), String(text));
  await flushUpdates();
}

export async function enterValues(values) {
  for (const [analyte, value] of Object.entries(values)) await enterText(`value-${analyte}`, value);
}
