const CACHE_DIRECTORY = 'elevation';
const MAX_AGE_MS = 30 * 24 * 60 * 60 * 1000;

const getCachePath = (cacheKey) => `${CACHE_DIRECTORY}/${cacheKey.replace(/\W/g, '_')}.json`;
const isExpired = (timestamp) => Date.now() - timestamp > MAX_AGE_MS;

/** Keeps heights for 30 days, with the positions they belong to, so that a changed track misses. */
export function createProfileCache(files) {
  return {
    async readCachedHeights(cacheKey, positions) {
      try {
        const entry = JSON.parse(await files.readText(getCachePath(cacheKey)));
        const isSameTrack = String(entry.positions) === String(positions);
        return isSameTrack && !isExpired(Date.parse(entry.fetchedAt)) ? entry.heights : null;
      } catch {
        return null;
      }
    },

    async writeCachedHeights(cacheKey, positions, heights) {
      const entry = { positions, heights, fetchedAt: new Date().toISOString() };
      await files
        .writeText(getCachePath(cacheKey), JSON.stringify(entry))
        .catch((error) => console.warn(`Caching profile "${cacheKey}" failed: ${error.message}`));
    },

    async removeExpiredEntries() {
      for (const { name, modifiedAt } of await files.list(CACHE_DIRECTORY)) {
        if (isExpired(modifiedAt)) await files.remove(`${CACHE_DIRECTORY}/${name}`);
      }
    },
  };
}
