import { fireEvent, screen } from '@testing-library/react-native';
import { PHOTO_URI, setCameraPermission } from '../support/cameraMock';
import { enterValues, flushUpdates, pressById, pressLabel, pressText, renderApp } from '../support/renderApp';

jest.useFakeTimers();

let services;

beforeEach(async () => {
  setCameraPermission(true);
  services = await renderApp();
});

describe('Scan', () => {
  async function takePhoto() {
    await pressById('add-scan');
    fireEvent(screen.getByTestId('camera'), 'cameraReady');
    await pressById('capture');
  }

  beforeEach(() => services.recogniser.recognise.mockResolvedValue(['pH 7.21', 'pCO2 9.3 kPa']));

  test('an unconfirmed value blocks "Try it first"', async () => {
    await takePhoto();
    await pressById('confirm-pH');
    await pressById('try-it-first');
    expect(screen.getByRole('alert')).toHaveTextContent('Confirm or correct this scanned value first.');
  });

  test('an edited value counts as confirmed', async () => {
    await takePhoto();
    await pressById('confirm-pH');
    await enterValues({ pCO2: 9.8 });
    await pressById('analyse');
    expect(screen.getByTestId('headline')).toHaveTextContent('Respiratory acidosis');
  });

  test.each([
    ['succeeds', async () => ['pH 7.21']],
    ['finds nothing', async () => []],
    ['throws', () => Promise.reject(new Error('decoder error'))],
  ])('the photo is deleted when recognition %s', async (_description, recognise) => {
    services.recogniser.recognise.mockImplementation(recognise);
    await takePhoto();
    expect(services.cache.deleteFile).toHaveBeenCalledWith(PHOTO_URI);
  });

  test('the photo is deleted when the scan is cancelled', async () => {
    services.recogniser.recognise.mockImplementation(
      (_uri, { signal }) => new Promise((_resolve, reject) => signal.addEventListener('abort', reject)),
    );
    await takePhoto();
    await pressText('Cancel');
    expect(services.cache.deleteFile).toHaveBeenCalledWith(PHOTO_URI);
  });

  test('with the camera denied, "Open Settings" opens the system settings', async () => {
    setCameraPermission(false);
    await pressById('add-scan');
    await pressText('Open Settings');
    expect(services.systemSettings.openSettings).toHaveBeenCalled();
  });

  test('without a native recogniser, Paste is offered instead', async () => {
    services.recogniser.isAvailable.mockReturnValue(false);
    await pressById('add-scan');
    await pressText('Paste');
    expect(screen.getByTestId('paste-text')).toBeOnTheScreen();
  });
});

describe('Paste', () => {
  async function pasteText(text) {
    services.clipboard.readText.mockResolvedValue(text);
    await pressById('add-paste');
  }

  test.each([
    ['a value without a unit', 'pH 7.25 pCO2 30', /No unit was stated; mmHg comes from Settings/],
    ['a bound', 'pH <6.80\npCO2 30 mmHg', /only “less than” or “more than”/],
    ['text without values', 'Ward round at nine', "Couldn't find values"],
    ['over-long text', 'x'.repeat(100_001), /longer than 100,000 characters/],
  ])('%s is explained', async (_description, text, expected) => {
    await pasteText(text);
    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  test('one of several gases can be chosen', async () => {
    await pasteText('pH 7.21 pCO2 24 mmHg\npH 7.33 pCO2 30 mmHg');
    await pressText('Gas 2');
    expect(screen.getByTestId('value-pH')).toHaveDisplayValue('7.33');
  });

  test('a venous sample is still marked on Analysis', async () => {
    await pasteText('Sample type: Venous\npH 7.31');
    await pressById('analyse');
    expect(screen.getByText(/the limits used here are arterial/)).toBeOnTheScreen();
  });

  test('with only standard bicarbonate, the calculated value can be entered', async () => {
    await pasteText('pH 7.40\npCO2 40 mmHg\nHCO3-std 23.1 mmol/L');
    await pressText('Enter the calculated 24.5 mmol/L');
    expect(screen.getByTestId('value-HCO3')).toHaveDisplayValue('24.5');
  });

  test('a report made offline is sent later from the case list', async () => {
    services.connectivity.isConnected.mockResolvedValueOnce(false);
    await pasteText('ctHb 13.2 g/dL');
    await pressText('Report format');
    await pressById('submit-report');
    await pressLabel('Back');
    await pressLabel('Back');
    await pressText('Review and send');
    await pressById('submit-report');
    expect(services.collector.recordedReports).toEqual([['ctHb', 'g/dL']]);
  });

  test('without a collector address, the report is copied instead', async () => {
    services.collector.isConfigured = false;
    await pasteText('ctHb 13.2 g/dL');
    await pressText('Report format');
    await pressText('Copy');
    expect(services.clipboard.writeText).toHaveBeenCalledWith('ctHb\ng/dL');
  });
});

describe('QR scan', () => {
  async function scanCode(data) {
    fireEvent(screen.getByTestId('camera'), 'barcodeScanned', { type: 'qr', data });
    await flushUpdates();
  }

  beforeEach(async () => {
    await pressLabel('Scan a QR code');
    await scanCode('not a gas');
  });

  test('another kind of code is refused', () => {
    expect(screen.getByText('Not a valid gas code')).toBeOnTheScreen();
  });

  test('scanning goes on after an invalid code', async () => {
    await scanCode('{"v":1,"u":{"gas":"kPa","chem":"mmol/L"},"m":{"pCO2":8}}');
    expect(screen.getByText('Equals 60.0 mmHg.')).toBeOnTheScreen();
  });
});
