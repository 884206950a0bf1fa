import SparkMD5 from 'spark-md5';

import { sumByteCounts } from '../../app/sumByteCounts';

const MAX_CACHE_BYTE_COUNT = 100e6;
const CACHE_DIRECTORY = 'photos';

// iOS appends ".png" to a file URL that has no extension. Decoders ignore the extension itself.
const getPhotoPath = (url) => `${CACHE_DIRECTORY}/${SparkMD5.hash(url)}.jpg`;

/** Stores photos by URL in at most `maxByteCount` bytes, evicting the oldest first. */
export function createPhotoCache(files, maxByteCount = MAX_CACHE_BYTE_COUNT) {
  async function evictFor(requiredByteCount) {
    const entries = await files.list(CACHE_DIRECTORY);
    entries.sort((first, second) => first.modifiedAt - second.modifiedAt);
    let excessByteCount = sumByteCounts(entries) + requiredByteCount - maxByteCount;
    for (const entry of entries) {
      if (excessByteCount <= 0) return;
      await files.remove(`${CACHE_DIRECTORY}/${entry.name}`);
      excessByteCount -= entry.byteCount;
    }
  }

  return {
    /** Returns the file URI of the photo at `url`, or `null` when it is not stored. */
    async findPhoto(url) {
      const path = getPhotoPath(url);
      return (await files.exists(path)) ? files.getUri(path) : null;
    },
    /** Stores `bytes` and returns their file URI. Callers must not overlap two calls. */
    async storePhoto(url, bytes) {
      const path = getPhotoPath(url);
      await evictFor(bytes.byteLength);
      await files.writeBytes(path, bytes);
      return files.getUri(path);
    },
    removePhoto: (url) => files.remove(getPhotoPath(url)),
    getByteCount: async () => sumByteCounts(await files.list(CACHE_DIRECTORY)),
    clear: () => files.remove(CACHE_DIRECTORY),
  };
}
