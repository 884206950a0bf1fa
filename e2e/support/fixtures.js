import { test as baseTest, expect } from '@playwright/test';

import { createPhoneDriver } from './createPhoneDriver';
import { createScreenCapturer } from './createScreenCapturer';
import { startServers } from './startServers';

export { expect };

// React logs, and does not rethrow, an error that an error boundary caught.
const LOGGED_ERROR_PATTERN = /^\w*Error: /;

function collectPageErrors(page) {
  const pageErrors = [];
  function failTest(reason) {
    pageErrors.push(reason);
    // Closing the page ends the test now instead of at its timeout.
    page.close({ reason });
  }
  page.on('pageerror', (error) => failTest(error.stack ?? error.message));
  page.on('console', (message) => {
    const text = message.text();
    if (process.env.PAGE_CONSOLE) console.log(text);
    if (message.type() === 'error' && LOGGED_ERROR_PATTERN.test(text)) failTest(text);
  });
  return pageErrors;
}

/** Playwright's `test` with `servers`, `phone` and `captureScreen`. A page error fails the test. */
export const test = baseTest.extend({
  async servers({}, provide) {
    const servers = await startServers();
    await provide(servers);
    await servers.stop();
  },
  async phone({ page, servers }, provide) {
    const pageErrors = collectPageErrors(page);
    await provide(createPhoneDriver(page, servers));
    expect(pageErrors, 'uncaught errors in the page').toEqual([]);
  },
  captureScreen: ({ page }, provide) => provide(createScreenCapturer(page)),
});
