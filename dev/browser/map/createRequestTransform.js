import { addProtocol, AJAXError } from 'maplibre-gl';

// As on a phone, a stored file is never decompressed.
async function readDeviceUrl(storage, { url, type }) {
  const { host, pathname } = new URL(url);
  const path = decodeURIComponent(pathname.slice(1));
  const files = storage[host];
  if (!files.entries.has(path)) {
    // maplibre-gl draws missing glyphs with a system font; a phone leaves the whole tile blank.
    if (/\/\d+-\d+\.pbf$/.test(path)) reportError(new Error(`Glyph file "${path}" is missing.`));
    throw new AJAXError(404, 'Not Found', url, new Blob());
  }
  if (type === 'json') return { data: JSON.parse(await files.readText(path)) };
  return { data: (await files.readBytes(path)).buffer };
}

/**
 * Returns maplibre-gl's `transformRequest`, which reads `device://` URLs from `storage` and fails
 * all other requests while `network` is disconnected.
 */
export function createRequestTransform(network, storage) {
  addProtocol('device', (request) => readDeviceUrl(storage, request));
  addProtocol('offline', async ({ url }) => {
    throw new AJAXError(0, 'Network request failed', url, new Blob());
  });
  return (url) => {
    if (!url.startsWith('http')) return { url };
    return network.getIsConnected() ? { url, cache: 'no-store' } : { url: `offline://${url}` };
  };
}
