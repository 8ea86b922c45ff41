const {defineConfig} = require('@playwright/test');

const {launchOptions} = require('./scripts/chromium');

const port = process.env.PREVIEW_PORT ?? '5183';
const baseURL = `http://127.0.0.1:${port}`;

module.exports = defineConfig({
  testDir: '__tests__/browser',
  testMatch: '*.spec.js',
  outputDir: `build/browser-results-${port}`,
  fullyParallel: true,
  forbidOnly: true,
  reporter: 'list',
  timeout: 120_000,
  expect: {timeout: 15_000},
  use: {
    baseURL,
    viewport: {width: 390, height: 844},
    locale: 'en-GB',
    timezoneId: 'Europe/Rome',
    actionTimeout: 20_000,
    launchOptions: launchOptions(),
  },
  webServer: {
    command: `node scripts/preview.mjs --port ${port}`,
    env: {PREVIEW_BUILD: `web-${port}`},
    url: baseURL,
    timeout: 240_000,
  },
});
