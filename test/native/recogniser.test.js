import { requireNativeModule, requireOptionalNativeModule } from 'expo';
import { Platform } from 'react-native';
import { createRecogniser } from '../../src/services/recogniser/recogniser';
import { createMlKitResult, createVisionResult } from '../support/nativeRecognitionResults';
import { SLIP_LINES, SLIP_ROWS } from '../support/pageLayout';

jest.mock('expo', () => ({ requireNativeModule: jest.fn(), requireOptionalNativeModule: jest.fn() }));

const IMAGE_URI = 'file:///cache/photo.jpg';

const createResult = Platform.select({ android: createMlKitResult, ios: createVisionResult });
const nativeModule = { isSupported: jest.fn(), recognizeText: jest.fn() };
const recogniser = createRecogniser();

beforeEach(() => {
  jest.clearAllMocks();
  requireNativeModule.mockReturnValue(nativeModule);
  requireOptionalNativeModule.mockImplementation((name) => (name === 'ExpoMlkitOcr' ? nativeModule : null));
  nativeModule.isSupported.mockReturnValue(true);
  nativeModule.recognizeText.mockResolvedValue(createResult(SLIP_ROWS));
});

describe('isAvailable', () => {
  test('is true with the native module', () => {
    expect(recogniser.isAvailable()).toBe(true);
  });

  test('is false without the native module', () => {
    requireOptionalNativeModule.mockReturnValue(null);
    expect(recogniser.isAvailable()).toBe(false);
  });

  test('is false on an unsupported OS version', () => {
    nativeModule.isSupported.mockReturnValue(false);
    expect(recogniser.isAvailable()).toBe(false);
  });
});

describe('recognise', () => {
  test('passes the image URI to the native module', async () => {
    await recogniser.recognise(IMAGE_URI);
    expect(nativeModule.recognizeText).toHaveBeenCalledWith(IMAGE_URI);
  });

  test.each([0, -10, -5, 5, 10, 90, 180])(
    'returns the rows of a slip rotated by %d°',
    async (tiltDegrees) => {
      nativeModule.recognizeText.mockResolvedValue(createResult(SLIP_ROWS, { tiltDegrees }));
      await expect(recogniser.recognise(IMAGE_URI)).resolves.toEqual(SLIP_LINES);
    },
  );

  test("returns the rows when Vision's boxes are scaled by a portrait photo's unrotated size", async () => {
    nativeModule.recognizeText.mockResolvedValue(
      createVisionResult(SLIP_ROWS, { tiltDegrees: 8, stretch: 4032 / 3024 }),
    );
    await expect(recogniser.recognise(IMAGE_URI)).resolves.toEqual(SLIP_LINES);
  });

  test("returns the rows when Vision gives each word its line's box", async () => {
    const result = createVisionResult(SLIP_ROWS, { tiltDegrees: -6 });
    for (const line of result.blocks[0].lines) {
      line.elements = line.elements.map(({ text }) => ({ text, boundingBox: line.boundingBox }));
    }
    nativeModule.recognizeText.mockResolvedValue(result);
    await expect(recogniser.recognise(IMAGE_URI)).resolves.toEqual(SLIP_LINES);
  });

  test('skips a line for which ML Kit has no box', async () => {
    const result = createMlKitResult(SLIP_ROWS);
    const element = { text: '99', boundingBox: {} };
    result.blocks.push({ ...element, lines: [{ ...element, elements: [element] }] });
    nativeModule.recognizeText.mockResolvedValue(result);
    await expect(recogniser.recognise(IMAGE_URI)).resolves.toEqual(SLIP_LINES);
  });

  test('returns no rows for an image without text', async () => {
    nativeModule.recognizeText.mockResolvedValue(createResult([]));
    await expect(recogniser.recognise(IMAGE_URI)).resolves.toEqual([]);
  });

  test('reports progress from 0 to 1', async () => {
    const onProgress = jest.fn();
    await recogniser.recognise(IMAGE_URI, { onProgress });
    expect(onProgress.mock.calls).toEqual([[0], [1]]);
  });

  test("rejects with the native module's error", async () => {
    const error = Object.assign(new Error('Failed to load image'), { code: 'IMAGE_LOAD_FAILED' });
    nativeModule.recognizeText.mockRejectedValue(error);
    await expect(recogniser.recognise(IMAGE_URI)).rejects.toBe(error);
  });

  test('rejects without the native module', async () => {
    requireOptionalNativeModule.mockReturnValue(null);
    await expect(recogniser.recognise(IMAGE_URI)).rejects.toThrow('not available');
  });

  test('does not start when the signal is already aborted', async () => {
    const controller = new AbortController();
    controller.abort();
    await expect(recogniser.recognise(IMAGE_URI, { signal: controller.signal })).rejects.toThrow('aborted');
    expect(nativeModule.recognizeText).not.toHaveBeenCalled();
  });

  test('rejects on abort while the native call is pending', async () => {
    const controller = new AbortController();
    nativeModule.recognizeText.mockImplementation(() => {
      controller.abort();
      return new Promise(() => {});
    });
    const rowsPromise = recogniser.recognise(IMAGE_URI, { signal: controller.signal });
    await expect(rowsPromise).rejects.toMatchObject({ name: 'AbortError' });
  });
});
