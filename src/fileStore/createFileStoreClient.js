import { yieldToEventLoop } from '../app/yieldToEventLoop';
import { fetchResource } from '../network/fetchResource';
import { InvalidFileError } from './InvalidFileError';

const DEFAULT_MAX_BYTE_COUNT = 5e6;
// The app keeps its own copies; the phone's HTTP cache could only supply an outdated one.
const REQUEST_HEADERS = { 'Cache-Control': 'no-cache' };

/** Resolves `url` against the store root. A URL that leaves the store is never requested. */
function resolveUrl(fileStoreUrl, url) {
  const rootUrl = `${fileStoreUrl}/`;
  const path = url.startsWith(rootUrl) ? url.slice(rootUrl.length) : url;
  if (/^([a-z][a-z\d+.-]*:|\/)/i.test(path) || path.split('/').includes('..')) {
    throw new InvalidFileError(`URL "${url}" is outside the file store at ${rootUrl}.`);
  }
  return rootUrl + path;
}

/** Returns the client of the publisher's static file store. */
export function createFileStoreClient({ fetch, config }) {
  /** Fetches and parses one file. Throws a `RequestError` or an `InvalidFileError`. */
  async function fetchJson(url, { maxByteCount = DEFAULT_MAX_BYTE_COUNT, signal } = {}) {
    const absoluteUrl = resolveUrl(config.fileStoreUrl, url);
    const { bytes } = await fetchResource(fetch, absoluteUrl, {
      headers: REQUEST_HEADERS,
      maxByteCount,
      signal,
    });
    const text = new TextDecoder().decode(bytes);
    // Decoding and parsing a megabyte each take tens of milliseconds on Hermes.
    await yieldToEventLoop();
    try {
      return JSON.parse(text);
    } catch (error) {
      throw new InvalidFileError(`${url} is not JSON: ${error.message}`);
    }
  }

  return { fetchJson };
}
