import { defineConfig } from '@playwright/test';

import baseConfig from '../playwright.config';

export default defineConfig(baseConfig, {
  testMatch: '**/*.capture.js',
  outputDir: '../../test-results',
  timeout: 600000,
  use: { deviceScaleFactor: Number(process.env.SCREENSHOT_SCALE ?? 1) },
});
