import { createStore } from 'zustand/vanilla';

import { createFileStoreClient } from '../../fileStore/createFileStoreClient';
import { createFeatureReader } from './createFeatureReader';
import { createLayerSync } from './createLayerSync';
import { createPartitionQueue } from './createPartitionQueue';
import { createRegionData } from './createRegionData';
import { createSourceWriter } from './createSourceWriter';
import { createViewportUpdater } from './createViewportUpdater';
import { describeLayers } from './describeLayers';
import { openLayerCache } from './openLayerCache';
import { listMissingFiles } from './selectLayerFiles';

const DATA_FIELDS = ['versions', 'files', 'claims'];

function describeContents(contents) {
  return {
    layers: describeLayers(contents),
    catalogue: contents.manifest?.regions ?? [],
    searchIndex: contents.manifest?.searchIndex ?? null,
    lastManifestAt: contents.lastManifestAt,
  };
}

function serializeListedIds({ manifest }) {
  return manifest?.layers.map((entry) => entry.id).join();
}

/** Returns the store that other features read, derived from those of `cache` and `sync`. */
function createPublicStore(cache, sync) {
  const store = createStore(() => ({
    ...describeContents(cache.store.getState()),
    ...sync.store.getState(),
    dataRevision: 0,
  }));
  sync.store.subscribe((syncState) => store.setState(syncState));
  cache.store.subscribe((contents, previous) => {
    const hasChanged = (field) => contents[field] !== previous[field];
    const hasDataChanged =
      DATA_FIELDS.some(hasChanged) || serializeListedIds(contents) !== serializeListedIds(previous);
    store.setState({
      ...(['manifest', 'versions'].some(hasChanged) && describeContents(contents)),
      dataRevision: store.getState().dataRevision + Number(hasDataChanged),
    });
  });
  return store;
}

/** Assembles the layer data services. It has no React Native dependency, so Node can run it. */
export async function createLayerData({ services, connectivity, preferences, cacheOptions }) {
  const fileStore = createFileStoreClient(services);
  const cache = await openLayerCache(services.sqlite, cacheOptions);
  const sync = createLayerSync({ fileStore, cache, connectivity });
  const partitionQueue = createPartitionQueue({ sync, connectivity });
  const reader = createFeatureReader(cache);
  const sourceWriter = createSourceWriter({ cache, files: services.files });
  const updater = createViewportUpdater({ cache, sync, partitionQueue, sourceWriter, preferences });
  const store = createPublicStore(cache, sync);

  /** Synchronizes when online, and gives the partitions that failed another try. */
  async function synchronize() {
    if (!connectivity.store.getState().isOnline) return;
    partitionQueue.clearFailures();
    await sync.synchronize();
  }

  /** Fetches, when online, the newest version's full-detail partitions that `bbox` lacks. */
  async function requestDetail(layerId, bbox) {
    const partitions = listMissingFiles(cache.store.getState(), layerId, bbox, Infinity);
    await Promise.all(partitions.map((partition) => partitionQueue.requestPartition(partition)));
  }

  async function queryDetail(layerId, bbox, options) {
    const result = await reader.queryDetail(layerId, bbox, options);
    // A complete result can come from an older version; callers then have no reason to ask.
    if (result.isComplete) requestDetail(layerId, bbox);
    return result;
  }

  store.subscribe((state, previous) => {
    const hasChanged = (field) => state[field] !== previous[field];
    if (['dataRevision', 'isSynchronizing'].some(hasChanged)) updater.updateSources();
  });
  preferences.subscribe((state, previous) => {
    if (state.enabled !== previous.enabled) updater.updateSources();
  });
  connectivity.store.subscribe(updater.updateSources);
  cache.store.subscribe(async (contents, previous) => {
    if (contents.generation === previous.generation) return;
    // A run that was in progress has lost what it wrote before the rebuild.
    if (sync.store.getState().isSynchronizing) await sync.synchronize();
    await synchronize();
  });

  return {
    store,
    sourceStore: sourceWriter.store,
    viewStatusStore: updater.store,
    fileStore,
    synchronize,
    cancelRequests: sync.cancelRequests,
    setViewport: updater.setViewport,
    ...reader,
    queryDetail,
    requestDetail,
    ...createRegionData({ cache, sync }),
  };
}
