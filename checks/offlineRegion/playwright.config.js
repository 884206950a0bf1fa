import { defineConfig } from '@playwright/test';

import baseConfig from '../../e2e/playwright.config';

export default defineConfig(baseConfig, {
  testMatch: '**/*.journey.js',
  outputDir: '../../test-results',
  timeout: 1100000,
  use: { deviceScaleFactor: 1 },
});
