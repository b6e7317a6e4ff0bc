const { execSync } = require('node:child_process');

const APP_PORT = Number(process.env.E2E_PORT ?? 4740);
const COLLECTOR_PORT = APP_PORT + 1;

const LAUNCH_OPTIONS = {
  executablePath: process.env.CHROMIUM_PATH ?? execSync('command -v chromium', { encoding: 'utf8' }).trim(),
  args: [
    '--disable-gpu',
    '--disable-quic',
    '--no-first-run',
    '--disable-background-networking',
    '--disable-component-update',
    '--disable-sync',
    '--use-fake-device-for-media-stream',
  ],
};

module.exports = {
  APP_PORT,
  APP_URL: `http://127.0.0.1:${APP_PORT}`,
  COLLECTOR_PORT,
  COLLECTOR_URL: `http://127.0.0.1:${COLLECTOR_PORT}`,
  BUILD_DIRECTORY: '.build/web',
  LAUNCH_OPTIONS,
};
