import pLimit from 'p-limit';

import { assertNotAborted } from '../../app/assertNotAborted';
import { DownloadError, getFailureReason, isPermanent, isRateLimited } from './downloadErrors';
import { waitForDuration } from './scheduling';

export const MAX_CONCURRENCY = 16;
const RETRY_DELAYS_MS = [1000, 2000, 4000];

const DEFAULT_RATE_LIMIT_DELAY_S = 5;
const MAX_RATE_LIMIT_DELAY_S = 120;
const SUCCESS_COUNT_PER_INCREASE = 20;

/**
 * Returns `runRequest(sendRequest)`, which applies the download policy of one `server`:
 *
 * - Three retries with backoff, then a `DownloadError`. A refusal or a full disk fails at once.
 * - Status 429 suspends every request for `Retry-After` and uses no retry.
 * - Status 429 and timeouts halve the concurrency, and successes restore it gradually.
 */
export function createRequestRunner({ server, signal, onRateLimitChange }) {
  const limit = pLimit(MAX_CONCURRENCY);
  let suspension = null;
  let successCount = 0;

  function halveConcurrency() {
    limit.concurrency = Math.ceil(limit.concurrency / 2);
    successCount = 0;
  }

  function recordSuccess() {
    successCount += 1;
    if (successCount % SUCCESS_COUNT_PER_INCREASE === 0) {
      limit.concurrency = Math.min(MAX_CONCURRENCY, limit.concurrency + 1);
    }
  }

  async function suspendRequests({ retryAfterS }) {
    const delayS = Math.min(retryAfterS ?? DEFAULT_RATE_LIMIT_DELAY_S, MAX_RATE_LIMIT_DELAY_S);
    halveConcurrency();
    onRateLimitChange(true);
    try {
      await waitForDuration(delayS * 1000, signal);
    } finally {
      suspension = null;
      onRateLimitChange(false);
    }
  }

  async function sendWithinRateLimit(sendRequest) {
    for (;;) {
      await suspension;
      assertNotAborted(signal);
      try {
        const result = await sendRequest();
        recordSuccess();
        return result;
      } catch (error) {
        if (error.reason === 'timeout') halveConcurrency();
        if (!isRateLimited(error)) throw error;
        suspension ??= suspendRequests(error);
      }
    }
  }

  return async function runRequest(sendRequest) {
    // A request keeps its slot during backoff, so a failing server sees no new requests.
    return limit(async () => {
      for (let retryCount = 0; ; retryCount += 1) {
        try {
          return await sendWithinRateLimit(sendRequest);
        } catch (error) {
          if (isPermanent(error) || retryCount === RETRY_DELAYS_MS.length) {
            throw new DownloadError(getFailureReason(error, server), error);
          }
          await waitForDuration(RETRY_DELAYS_MS[retryCount], signal);
        }
      }
    });
  };
}
