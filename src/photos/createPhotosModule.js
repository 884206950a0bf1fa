import pLimit from 'p-limit';

import { fetchResource } from '../network/fetchResource';
import { createPhotoCache } from './services/createPhotoCache';

const MAX_PHOTO_BYTE_COUNT = 10e6;
// The leading bytes of JPEG, PNG, GIF and WebP files.
const IMAGE_SIGNATURES = ['\xff\xd8\xff', '\x89PNG', 'GIF8', 'RIFF'];

function isImage(bytes) {
  const header = String.fromCharCode(...bytes.subarray(0, 4));
  return IMAGE_SIGNATURES.some((signature) => header.startsWith(signature));
}

/** Fetches each photo once and serves it from a bounded cache afterwards. */
export async function createPhotosModule({ services, connectivity }) {
  const cache = createPhotoCache(services.files);
  const queueWrite = pLimit(1);
  const pendingLoads = new Map();
  const isOnline = () => connectivity.store.getState().isOnline;

  async function readOrFetchPhoto(url) {
    const storedUri = await cache.findPhoto(url);
    if (storedUri) return { status: 'loaded', uri: storedUri };
    if (!isOnline()) return { status: 'offline' };

    const { bytes } = await fetchResource(services.fetch, url, {
      maxByteCount: MAX_PHOTO_BYTE_COUNT,
    });
    // A captive portal or an error page answers 200 with HTML.
    if (!isImage(bytes)) return { status: 'failed' };
    return { status: 'loaded', uri: await queueWrite(() => cache.storePhoto(url, bytes)) };
  }

  return {
    /** Resolves to `{ status: 'loaded', uri }`, `{ status: 'offline' }` or `{ status: 'failed' }`. */
    loadPhoto(url) {
      if (!pendingLoads.has(url)) {
        const load = readOrFetchPhoto(url)
          .catch(() => ({ status: isOnline() ? 'failed' : 'offline' }))
          .finally(() => pendingLoads.delete(url));
        pendingLoads.set(url, load);
      }
      return pendingLoads.get(url);
    },
    /** Removes a stored file that did not decode, so that the next load fetches it again. */
    discardPhoto: (url) => queueWrite(() => cache.removePhoto(url)),
    getCacheByteCount: cache.getByteCount,
    clearCache: () => queueWrite(cache.clear),
  };
}
