import { RequestError } from '../../network/fetchResource';
import { createRequestRunner, MAX_CONCURRENCY } from './createRequestRunner';

const createStatusError = (status, retryAfterS) =>
  new RequestError('status', 'https://maps.test/tile', { status, retryAfterS });

function createRunner(signal) {
  return createRequestRunner({ server: 'provider', signal, onRateLimitChange() {} });
}

beforeEach(() => jest.useFakeTimers({ now: 0 }));
afterEach(() => jest.useRealTimers());

test('retries after 1, 2 and 4 seconds', async () => {
  const attemptTimes = [];
  const result = createRunner()(async () => {
    attemptTimes.push(Date.now());
    throw createStatusError(500);
  }).catch((error) => error.reason);

  await jest.runAllTimersAsync();

  expect(await result).toBe('providerUnavailable');
  expect(attemptTimes).toEqual([0, 1000, 3000, 7000]);
});

test('holds back other requests until Retry-After has passed', async () => {
  const runRequest = createRunner();
  runRequest(jest.fn().mockRejectedValueOnce(createStatusError(429, 30)));
  await jest.advanceTimersByTimeAsync(0);

  const sendTime = runRequest(async () => Date.now());
  await jest.runAllTimersAsync();

  expect(await sendTime).toBe(30000);
});

test('halves the concurrency after status 429', async () => {
  const runRequest = createRunner();
  runRequest(jest.fn().mockRejectedValueOnce(createStatusError(429, 1)));
  await jest.runAllTimersAsync();
  const sendHangingRequest = jest.fn(() => new Promise(() => {}));

  for (let index = 0; index < MAX_CONCURRENCY; index += 1) runRequest(sendHangingRequest);
  await jest.runAllTimersAsync();

  expect(sendHangingRequest).toHaveBeenCalledTimes(MAX_CONCURRENCY / 2);
});

test('ends a backoff as soon as the signal aborts', async () => {
  const controller = new AbortController();
  const result = createRunner(controller.signal)(() => Promise.reject(createStatusError(500)));
  await jest.advanceTimersByTimeAsync(0);

  controller.abort();

  await expect(result).rejects.toThrow('aborted');
});
