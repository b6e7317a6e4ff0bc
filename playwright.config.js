const { defineConfig } = require('@playwright/test');
const { APP_URL, BUILD_DIRECTORY, COLLECTOR_URL, LAUNCH_OPTIONS } = require('./test/e2e/support/environment');

module.exports = defineConfig({
  testDir: 'test/e2e',
  outputDir: '.build/playwright',
  fullyParallel: true,
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL: APP_URL,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/Oslo',
    launchOptions: LAUNCH_OPTIONS,
  },
  webServer: {
    command: `npm run build -- --output-dir ${BUILD_DIRECTORY} && node test/e2e/support/staticServer.js`,
    env: { EXPO_PUBLIC_COLLECTOR_URL: COLLECTOR_URL },
    url: APP_URL,
    timeout: 600_000,
  },
});
