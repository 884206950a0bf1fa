import { createStore } from 'zustand/vanilla';

import { fillTileTemplate } from '../geo/tiles';
import { fetchResource } from '../network/fetchResource';
import { createProfile } from './services/createProfile';
import { createProfileCache } from './services/createProfileCache';
import { readHeights } from './services/readHeights';
import { sampleTrack } from './services/sampleTrack';

const MAX_TILE_BYTE_COUNT = 2e6;

/** Loads elevation profiles, and holds the position of the chart's cursor on the map. */
export function createElevationModule({ services, basemaps }) {
  const cache = createProfileCache(services.temporaryFiles);
  const store = createStore(() => ({ cursorCoordinates: null }));

  async function loadProfile(cacheKey, geometry, { signal, onProgress } = {}) {
    const fetchTile = async (tile) => {
      const url = fillTileTemplate(basemaps.terrainUrlTemplate, tile);
      const options = { signal, maxByteCount: MAX_TILE_BYTE_COUNT };
      return (await fetchResource(services.fetch, url, options)).bytes;
    };
    const trackSamples = sampleTrack(geometry);
    const positions = trackSamples.map(({ coordinates }) => coordinates);
    let heights = await cache.readCachedHeights(cacheKey, positions);
    if (!heights) {
      heights = await readHeights(positions, { fetchTile, onProgress });
      await cache.writeCachedHeights(cacheKey, positions, heights);
    }
    return createProfile(trackSamples, heights);
  }

  return {
    store,
    loadProfile,
    setCursor: (cursorCoordinates) => store.setState({ cursorCoordinates }),
    start() {
      cache
        .removeExpiredEntries()
        .catch((error) => console.warn(`removeExpiredEntries failed: ${error.message}`));
    },
  };
}
