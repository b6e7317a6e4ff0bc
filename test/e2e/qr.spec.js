import { writeFile } from 'node:fs/promises';
import { chromium, expect, test as baseTest } from '@playwright/test';
import { createMeasurements, createStoredCase } from '../support/gases';
import { findById, findByText, openApp, tapButton, tapById } from './support/app';
import { APP_URL, LAUNCH_OPTIONS } from './support/environment';

const SENDER_VALUES = { pH: 7.21, pCO2: 3.1, HCO3: 9, albumin: 25, lactate: 8.1 };

// `receiver` is a second browser, on mmHg and mg/dL, whose camera sees the code shown by the first.
const test = baseTest.extend({
  receiver: async ({ page }, provideFixture, testInfo) => {
    const senderCase = createStoredCase(
      1,
      {},
      { label: 'Septic shock', values: createMeasurements(SENDER_VALUES, { pCO2: 'kPa' }) },
    );
    await page.setViewportSize({ width: 640, height: 640 });
    await openApp(page, { settings: { gasUnit: 'kPa' }, cases: [senderCase] });
    await findByText(page, 'Septic shock').click();
    await tapById(page, 'show-qr');
    await findById(page, 'qr-code').waitFor();
    const videoPath = testInfo.outputPath('camera.mjpeg');
    await writeFile(videoPath, await page.screenshot({ type: 'jpeg', quality: 90 }));

    const browser = await chromium.launch({
      ...LAUNCH_OPTIONS,
      args: [...LAUNCH_OPTIONS.args, `--use-file-for-fake-video-capture=${videoPath}`],
    });
    const receiver = await browser.newPage({ permissions: ['camera'] });
    await openApp(receiver, { settings: { gasUnit: 'mmHg', chemUnit: 'mg/dL' } });
    await provideFixture(receiver);
    await browser.close();
  },
});

test('a scanned code opens Review with the sender’s values and without the sender’s label', async ({
  receiver,
}) => {
  await tapButton(receiver, 'Scan a QR code');
  for (const [analyte, value] of Object.entries(SENDER_VALUES)) {
    await expect(findById(receiver, `value-${analyte}`)).toHaveValue(String(value));
  }
  await expect(findById(receiver, 'case-label')).toHaveValue('Case 1');
});

test('the receiver’s Analysis shows the values in the receiver’s units', async ({ receiver }) => {
  await tapButton(receiver, 'Scan a QR code');
  await tapById(receiver, 'analyse');
  await expect(findById(receiver, 'step-primary')).toContainText('23.3 mmHg = 3.1 kPa');
  await expect(findById(receiver, 'step-anionGap')).toContainText('2.5 g/dL');
  await expect(findById(receiver, 'other-values')).toContainText('73 mg/dL = 8.1 mmol/L');
});

test('decoding contacts no other host', async ({ receiver }) => {
  const origins = new Set();
  receiver.on('request', (request) => origins.add(new URL(request.url()).origin));
  await tapButton(receiver, 'Scan a QR code');
  await findById(receiver, 'analyse').waitFor();
  expect([...origins]).toEqual([APP_URL]);
});
