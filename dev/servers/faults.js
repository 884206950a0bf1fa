import { setTimeout as delay } from 'node:timers/promises';
import { createResponse, sendResponse } from './responses';

const DEFAULT_DELAY_MS = 3000;
const CAPTIVE_PORTAL_PAGE = '<!doctype html><title>Wi-Fi</title><h1>Sign in to continue</h1>';

/** By fault type: answers `outgoingMessage` in place of the response from `getResponse`. */
const FAULT_HANDLERS = {
  async delay(outgoingMessage, getResponse, { delayMs = DEFAULT_DELAY_MS }) {
    await delay(delayMs, undefined, { ref: false });
    sendResponse(outgoingMessage, await getResponse());
  },
  hang() {},
  drop: (outgoingMessage) => outgoingMessage.destroy(),
  status: (outgoingMessage, getResponse, { status }) => sendResponse(outgoingMessage, { status }),
  captivePortal: (outgoingMessage) =>
    sendResponse(outgoingMessage, createResponse('text/html', CAPTIVE_PORTAL_PAGE)),
  // The transfer is valid HTTP, so only validation of the content can detect the fault.
  async truncate(outgoingMessage, getResponse) {
    const response = await getResponse({ canCompress: false });
    const bytes = Buffer.from(response.body ?? '');
    sendResponse(outgoingMessage, { ...response, body: bytes.subarray(0, bytes.length >> 1) });
  },
};

/**
 * Creates a fault that affects the requests whose path and query match `urlPattern`: it lets the
 * first `skipCount` of them through, then fails the next `count`.
 */
export function createFault(options) {
  const { type, status, urlPattern = '', skipCount = 0, count = Infinity } = options;
  if (!Object.hasOwn(FAULT_HANDLERS, type)) {
    throw new Error(`Fault type is "${type}"; expected one of ${Object.keys(FAULT_HANDLERS)}.`);
  }
  if (type === 'status' && !Number.isInteger(status)) {
    throw new Error(`Fault status is ${status}; expected an HTTP status code.`);
  }
  const urlExpression = new RegExp(urlPattern);
  let matchCount = 0;

  return {
    /** Counts a request for `url` and returns whether the fault affects it. */
    claimRequest(url) {
      if (!urlExpression.test(url)) return false;
      matchCount += 1;
      return matchCount > skipCount && matchCount <= skipCount + count;
    },
    respond: (outgoingMessage, getResponse) =>
      FAULT_HANDLERS[type](outgoingMessage, getResponse, options),
  };
}
