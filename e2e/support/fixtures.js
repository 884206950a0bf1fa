import { test as baseTest, expect } from '@playwright/test';

import { createPhoneDriver } from './createPhoneDriver';
import { createScreenCapturer } from './createScreenCapturer';
import { startServers } from './startServers';

export { expect };

/** Playwright's `test` with `servers`, `phone` and `captureScreen`. A page error fails the test. */
export const test = baseTest.extend({
  async servers({}, provide) {
    const servers = await startServers();
    await provide(servers);
    await servers.stop();
  },
  async phone({ page, servers }, provide) {
    const pageErrors = [];
    page.on('pageerror', (error) => pageErrors.push(error.stack ?? error.message));
    if (process.env.PAGE_CONSOLE) page.on('console', (message) => console.log(message.text()));
    await provide(createPhoneDriver(page, servers));
    expect(pageErrors, 'uncaught errors in the page').toEqual([]);
  },
  captureScreen: ({ page }, provide) => provide(createScreenCapturer(page)),
});
