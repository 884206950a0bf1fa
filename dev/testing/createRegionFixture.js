import { setMaxListeners } from 'node:events';

import { createApp } from '../../src/app/createApp';
import { isPending } from '../../src/regions/services/regionStates';
import { iterateColumns } from '../../src/regions/services/regionTiles';
import { createFakeFileStore, createPoint } from './createFakeFileStore';
import { createTestServices, restartTestServices } from './createTestServices';
import { EAST_BBOX, publishPartitionedAccess, WEST_BBOX } from './publishPartitionedAccess';
import { waitUntil } from './waitUntil';

// Node warns at 11 listeners, and each request in flight listens to the download's signal.
setMaxListeners(64);

const FILE_STORE_URL = 'https://files.test';

const COMMON_SETTINGS = { minZoom: 8, maxZoom: 10, basemapId: 'default' };

/** Two regions that share their low-zoom tiles and one partition, and have others of their own. */
export const WEST_REGION = { ...COMMON_SETTINGS, name: 'West', bbox: WEST_BBOX };
export const EAST_REGION = { ...COMMON_SETTINGS, name: 'East', bbox: EAST_BBOX };

/** Returns the sorted paths of the tiles that any of `regions` needs. */
export function listExpectedTilePaths(...regions) {
  const columns = regions.flatMap((region) => [...iterateColumns(region)]);
  return [...new Set(columns.flatMap(({ tiles }) => tiles.map((tile) => tile.path)))].sort();
}

function createTestStore() {
  const fileStore = createFakeFileStore();
  publishPartitionedAccess(fileStore);
  fileStore.publishLayer({
    id: 'huts',
    features: [createPoint('hut', [175.05, -39.95], { title: 'West Hut', category: 'hut' })],
  });
  return fileStore;
}

/**
 * Runs the app's modules, without screens, against an in-process file store and the map provider
 * at `mapProviderUrl`. `fetchFromProvider` replaces HTTP, and `prepareServices(services)` may wrap
 * the services of each launch. `fixture.app` is the current launch.
 */
export async function createRegionFixture(options) {
  const { mapProviderUrl, mapProviderKey = 'test-key', prepareServices } = options;
  const { fetchFromProvider = createTestServices().sendRequest } = options;
  const fileStore = createTestStore();
  let stopFunctions = [];

  async function launchApp(services) {
    prepareServices?.(services);
    fixture.app = await createApp(services);
    stopFunctions = [fixture.app.connectivity.start(), fixture.app.regions.start()];
  }

  const fixture = {
    fileStore,
    listRegions: () => fixture.app.regions.store.getState().regions,
    getRegion: (id) => fixture.listRegions().find((region) => region.id === id),
    listTilePaths: () =>
      [...fixture.app.services.files.entries.keys()].filter((key) => /^tiles\//.test(key)).sort(),
    waitForQueue: () => waitUntil(() => !fixture.listRegions().some(isPending)),
    stopApp: () => stopFunctions.forEach((stopModule) => stopModule()),

    /** Adds a region and returns it once the queue has completed it or given up. */
    async downloadRegion(settings = WEST_REGION) {
      const { regionId } = await fixture.app.regions.addRegion(settings);
      await fixture.waitForQueue();
      return fixture.getRegion(regionId);
    },

    /** Kills the app, with no chance to clean up, and launches it on what it had stored. */
    async restartApp() {
      const services = restartTestServices(fixture.app.services);
      fixture.stopApp();
      await launchApp(services);
    },
  };

  await launchApp(
    createTestServices({
      config: { fileStoreUrl: FILE_STORE_URL, mapProviderUrl, mapProviderKey },
      fetch: (url, init) =>
        url.startsWith(FILE_STORE_URL) ? fileStore.fetch(url, init) : fetchFromProvider(url, init),
    }),
  );
  await fixture.app.layers.synchronize();
  return fixture;
}
