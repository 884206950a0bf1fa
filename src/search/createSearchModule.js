import { createStore } from 'zustand/vanilla';

import { InvalidFileError } from '../fileStore/InvalidFileError';
import { measureDistanceM } from '../geo/measure';
import { createIndexStorage } from './services/createIndexStorage';
import { createRanker } from './services/createRanker';
import { querySearchIndex } from './services/querySearchIndex';

const MAX_INDEX_BYTE_COUNT = 30e6;
const MAX_NEAREST_NAME_DISTANCE_M = 20000;

/**
 * Syncs the search index and reads it on first use, so that start-up does no work for search.
 * `store` holds `{ index, isLoaded, isDownloading }`; a loaded `index` is `null` when none is stored.
 */
export async function createSearchModule({ services, layers }) {
  const storage = createIndexStorage(services.files);
  const store = createStore(() => ({ index: null, isLoaded: false, isDownloading: false }));
  let loading = null;

  /** Reads the stored index into `store`, once per stored version. */
  function loadIndex() {
    loading ??= storage
      .readIndex()
      .catch((error) => {
        console.warn(`Reading the search index failed: ${error.message}`);
        return null;
      })
      .then((index) => store.setState({ index, isLoaded: true }));
    return loading;
  }

  /**
   * Downloads the manifest's index when it is newer than the stored one. An invalid file leaves the
   * stored one in use. Rejects with a `RequestError` or a file error.
   */
  async function storeIndex({ signal } = {}) {
    const entry = layers.store.getState().searchIndex;
    if (!entry || entry.version <= (await storage.getVersion())) return;
    try {
      const options = { maxByteCount: MAX_INDEX_BYTE_COUNT, signal };
      await storage.writeIndex(entry.version, await layers.fileStore.fetchJson(entry.url, options));
    } catch (error) {
      if (!(error instanceof InvalidFileError)) throw error;
      console.warn(`Rejected search index version ${entry.version}: ${error.message}`);
      return;
    }
    if (!loading) return;
    loading = null;
    await loadIndex();
  }

  /** Runs `storeIndex` in the background. It never rejects: the next manifest sync retries it. */
  async function synchronize(signal) {
    if (store.getState().isDownloading) return;
    store.setState({ isDownloading: true });
    try {
      await storeIndex({ signal });
    } catch (error) {
      if (!signal?.aborted) console.warn(`Downloading the search index failed: ${error.message}`);
    } finally {
      store.setState({ isDownloading: false });
    }
  }

  /** Returns the nearest place name, hut or campsite, or `null` when none is within 20 km. */
  async function findNearestName(coordinates) {
    await loadIndex();
    const { index } = store.getState();
    if (!index) return null;
    const [nearest] = querySearchIndex(index, createRanker('', coordinates), {
      maxCount: 1,
      includesKind: ({ layerId }) => layerId === null || layerId === 'huts',
    });
    const distanceM = nearest ? measureDistanceM(coordinates, nearest.coordinates) : Infinity;
    return distanceM <= MAX_NEAREST_NAME_DISTANCE_M ? nearest.title : null;
  }

  /** Fetches the index after each layer sync, so that it never delays the first draw. */
  function start() {
    const controller = new AbortController();
    const unsubscribe = layers.store.subscribe((state, previous) => {
      if (previous.isSynchronizing && !state.isSynchronizing) synchronize(controller.signal);
    });
    return () => {
      unsubscribe();
      controller.abort();
    };
  }

  return { store, loadIndex, storeIndex, findNearestName, start };
}
