const REQUEST_TIMEOUT_MS = 15000;

/**
 * A failed request. `reason` is `timeout`, `unreachable`, `status` (see `status`), `tooLarge` or
 * `cancelled`. The message omits the query string, which can hold the provider key.
 */
export class RequestError extends Error {
  constructor(reason, url, { status = null, retryAfterS = null } = {}) {
    super(`GET ${url.split('?')[0]} failed: ${reason}${status ? ` ${status}` : ''}.`);
    this.name = 'RequestError';
    this.reason = reason;
    this.status = status;
    this.retryAfterS = retryAfterS;
  }
}

async function readBody(response, url, maxByteCount, { signal, onChunk }) {
  const reader = response.body?.getReader();
  // On iOS, a connection that drops before the first read leaves that read pending, even on abort.
  signal.addEventListener('abort', () => reader?.cancel().catch(() => {}));
  const chunks = [];
  let byteCount = 0;
  while (reader) {
    const { done, value } = await reader.read();
    if (done) break;
    byteCount += value.byteLength;
    if (byteCount > maxByteCount) throw new RequestError('tooLarge', url);
    chunks.push(value);
    onChunk();
  }
  if (chunks.length === 1) return chunks[0];
  const bytes = new Uint8Array(byteCount);
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.byteLength;
  }
  return bytes;
}

function assertResponseAccepted(response, url, maxByteCount) {
  if (!response.ok) {
    const retryAfterS = Number(response.headers.get('Retry-After')) || null;
    throw new RequestError('status', url, { status: response.status, retryAfterS });
  }
  if (Number(response.headers.get('Content-Length')) > maxByteCount) {
    throw new RequestError('tooLarge', url);
  }
}

/**
 * Fetches `url` and returns `{ bytes, status, contentType }`, or throws a `RequestError`.
 * `timeoutMs` bounds each wait for data, not the whole transfer, so a slow link still completes.
 */
export async function fetchResource(fetch, url, options = {}) {
  const { signal, headers, maxByteCount = Infinity, timeoutMs = REQUEST_TIMEOUT_MS } = options;
  const controller = new AbortController();
  let abortReason = null;
  let timer;
  const abortRequest = (reason) => {
    abortReason ??= reason;
    controller.abort();
  };
  const cancelRequest = () => abortRequest('cancelled');
  const restartTimer = () => {
    clearTimeout(timer);
    timer = setTimeout(() => abortRequest('timeout'), timeoutMs);
  };
  return runRequest();

  async function runRequest() {
    if (signal?.aborted) throw new RequestError('cancelled', url);
    signal?.addEventListener('abort', cancelRequest);
    restartTimer();
    try {
      const response = await fetch(url, {
        headers,
        credentials: 'omit',
        signal: controller.signal,
      });
      assertResponseAccepted(response, url, maxByteCount);
      const bytes = await readBody(response, url, maxByteCount, {
        signal: controller.signal,
        onChunk: restartTimer,
      });
      // A cancelled stream ends like a complete one.
      if (abortReason) throw new RequestError(abortReason, url);
      return { bytes, status: response.status, contentType: response.headers.get('Content-Type') };
    } catch (error) {
      controller.abort();
      if (error instanceof RequestError) throw error;
      throw new RequestError(abortReason ?? 'unreachable', url);
    } finally {
      clearTimeout(timer);
      signal?.removeEventListener('abort', cancelRequest);
    }
  }
}
