import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

import { startProvider, STORE_DIRECTORY } from './checkEnvironment';

const CONFIG_PATH = path.join(__dirname, 'offlineRegion/playwright.config.js');
const TIMEOUT_MS = 1200000;

test(
  'a Ruahine region looks the same offline as online',
  async () => {
    const provider = await startProvider();
    const playwright = spawn(
      process.execPath,
      [require.resolve('@playwright/test/cli'), 'test', '--config', CONFIG_PATH],
      {
        stdio: 'inherit',
        env: {
          ...process.env,
          // Playwright refuses to start inside what it takes for a Jest worker.
          JEST_WORKER_ID: undefined,
          NODE_ENV: 'production',
          STORE_DIRECTORY,
          PROVIDER_URL: provider.mapProviderUrl,
          PROVIDER_KEY: provider.mapProviderKey,
        },
      },
    );

    const [exitCode] = await once(playwright, 'exit');
    await provider.stop();

    expect(exitCode).toBe(0);
  },
  TIMEOUT_MS,
);
