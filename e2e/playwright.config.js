import { defineConfig } from '@playwright/test';

import { findChromium } from './support/findChromium';

export default defineConfig({
  testMatch: '**/*.spec.js',
  outputDir: '../test-results',
  globalSetup: require.resolve('./support/servePreview'),
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  reporter: 'list',
  timeout: 120000,
  expect: { timeout: 20000 },
  use: {
    viewport: { width: 390, height: 844 },
    // Software WebGL costs time for every pixel, and most tests never look at one.
    deviceScaleFactor: 0.5,
    locale: 'en-NZ',
    timezoneId: 'Pacific/Auckland',
    actionTimeout: 20000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      args: [
        '--disable-background-networking',
        '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE localhost, EXCLUDE 127.0.0.1',
      ],
    },
  },
});
