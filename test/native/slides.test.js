import { fireEvent, screen } from '@testing-library/react-native';
import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { unzipSync } from 'fflate';
import { PixelRatio, Platform } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import { sharing } from '../../src/services/sharing/sharing';
import { createStorageEntries, createStoredCase } from '../support/gases';
import { flushUpdates, pressById, pressText, renderApp } from '../support/renderApp';
import { createTestServices } from '../support/testServices';

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn(async () => 'iVBORw==') }));
jest.useFakeTimers();

const SLIDE_COUNT = 7;

beforeEach(async () => {
  jest.clearAllMocks();
  await renderApp({ ...createTestServices(createStorageEntries({ cases: [createStoredCase(1)] })), sharing });
  await pressText('Case 1');
  await pressById('export-slides');
  for (let index = 0; index < SLIDE_COUNT; index += 1) {
    const canvas = screen.getByTestId('slide-canvas', { includeHiddenElements: true });
    fireEvent(canvas, 'layout', { nativeEvent: { layout: { height: 1080 / PixelRatio.get() } } });
    await flushUpdates();
  }
});

test('slides are captured at 1920 × 1080 pixels', () => {
  // The presets have two pixels per point, and only iOS takes points.
  const expected = Platform.OS === 'ios' ? { width: 960, height: 540 } : { width: 1920, height: 1080 };
  expect(captureRef.mock.calls[0][1]).toMatchObject(expected);
});

test('the share sheet opens with a zip of the images', async () => {
  await pressById('share-images');
  const [uri] = shareAsync.mock.calls[0];
  expect(Object.keys(unzipSync(await new File(uri).bytes()))).toHaveLength(SLIDE_COUNT);
});

test('the share sheet opens with a PDF of the same images', async () => {
  printToFileAsync.mockImplementation(async ({ html }) => {
    const file = new File(Paths.cache, 'printed.pdf');
    file.write(html);
    return { uri: file.uri };
  });
  await pressById('share-pdf');
  const [uri] = shareAsync.mock.calls[0];
  expect((await new File(uri).text()).match(/base64,iVBORw==/g)).toHaveLength(SLIDE_COUNT);
});

test('a failed share can be repeated without capturing again', async () => {
  shareAsync.mockRejectedValueOnce(new Error('no activity found'));
  await pressById('share-images');
  await pressById('share-images');
  expect([shareAsync.mock.calls.length, captureRef.mock.calls.length]).toEqual([2, SLIDE_COUNT]);
});
