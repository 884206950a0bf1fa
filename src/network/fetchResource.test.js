import { fetchResource } from './fetchResource';

const URL_WITH_KEY = 'https://maps.test/tile?api=secret';
const fetchNever = (url, { signal }) =>
  new Promise((resolve, reject) => signal.addEventListener('abort', () => reject(new Error())));

afterEach(() => jest.useRealTimers());

test('times out after 15 s without an answer', async () => {
  jest.useFakeTimers();
  const request = fetchResource(fetchNever, URL_WITH_KEY);

  jest.advanceTimersByTime(15000);

  await expect(request).rejects.toMatchObject({ reason: 'timeout' });
});

test('times out on a body stream that ignores the abort signal', async () => {
  const fetch = async () => new Response(new ReadableStream());

  const request = fetchResource(fetch, URL_WITH_KEY, { timeoutMs: 1 });

  await expect(request).rejects.toMatchObject({ reason: 'timeout' });
});

test('reports a cancelled request as cancelled', async () => {
  const controller = new AbortController();
  const request = fetchResource(fetchNever, URL_WITH_KEY, { signal: controller.signal });

  controller.abort();

  await expect(request).rejects.toMatchObject({ reason: 'cancelled' });
});

test('refuses a body over maxByteCount', async () => {
  const fetch = async () => new Response(new Uint8Array(11));

  await expect(fetchResource(fetch, URL_WITH_KEY, { maxByteCount: 10 })).rejects.toMatchObject({
    reason: 'tooLarge',
  });
});

test('leaves the key out of the error message', async () => {
  const fetch = async () => new Response('', { status: 403 });

  await expect(fetchResource(fetch, URL_WITH_KEY)).rejects.toThrow(
    'GET https://maps.test/tile failed: status 403.',
  );
});
