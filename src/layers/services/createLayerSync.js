import { createStore } from 'zustand/vanilla';

import { getFileStoreFault, isNotFoundError } from '../../fileStore/getFileStoreFault';
import { InvalidFileError } from '../../fileStore/InvalidFileError';
import { LAYER_IDS } from '../layerDefinitions';
import { createLayerVersion, listStoredVersions } from './layerVersions';
import { parseLayerFile } from './parseLayerFile';
import { parseManifest, parsePartitionIndex } from './parseManifest';

const MAX_LAYER_FILE_BYTE_COUNT = 60e6;

/** Returns the fault of a manifest request, or `null` when the file store is not the cause. */
function getManifestFault(error) {
  if (error instanceof InvalidFileError || error.reason === 'tooLarge') return 'invalid';
  return isNotFoundError(error) ? 'refused' : getFileStoreFault(error);
}

function isRedescribed(entry, stored) {
  return entry.version === stored.version && JSON.stringify(entry) !== JSON.stringify(stored.entry);
}

/**
 * Moves files from the file store into the layer `cache`: fetch, validate, write. `store` holds
 * `{ isSynchronizing, fileStoreFault, failedLayerIds }`.
 */
export function createLayerSync({ fileStore, cache, connectivity }) {
  const store = createStore(() => ({
    isSynchronizing: false,
    fileStoreFault: null,
    failedLayerIds: [],
  }));
  const partitionDownloads = new Map();
  let controller = new AbortController();
  let currentRun = null;

  function fetchJson(url, options) {
    return fileStore.fetchJson(url, { ...options, signal: controller.signal });
  }

  async function fetchBatches(file) {
    const content = await fetchJson(file.url, { maxByteCount: MAX_LAYER_FILE_BYTE_COUNT });
    return parseLayerFile(content, file);
  }

  async function downloadVersion(entry) {
    const partitions = entry.partitionIndexUrl
      ? parsePartitionIndex(await fetchJson(entry.partitionIndexUrl))
      : [];
    const layerVersion = createLayerVersion(entry, partitions);
    const batches = await fetchBatches(layerVersion.overview);
    if (batches.length === 0 && partitions.length === 0) {
      throw new InvalidFileError(`Version ${entry.version} of "${entry.id}" has no features.`);
    }
    await cache.saveVersion(layerVersion, batches);
  }

  async function updateLayer(entry) {
    const [stored] = listStoredVersions(cache.store.getState(), entry.id);
    if (!stored || entry.version > stored.version) {
      await downloadVersion(entry);
    } else if (isRedescribed(entry, stored)) {
      await cache.saveVersion({ ...stored, entry });
    }
  }

  /** Updates the layers one at a time, access land first, and returns the errors by layer id. */
  async function updateLayers(manifest) {
    const layerErrors = {};
    let storeError = null;
    const entries = LAYER_IDS.flatMap((id) => manifest.layers.filter((entry) => entry.id === id));
    for (const entry of entries) {
      try {
        await updateLayer(entry);
      } catch (error) {
        if (error.reason === 'cancelled') throw error;
        layerErrors[entry.id] = error;
        if (getFileStoreFault(error)) storeError = error;
      }
    }
    return { error: storeError, layerErrors, fault: getFileStoreFault(storeError) };
  }

  async function runSynchronization() {
    store.setState({ isSynchronizing: true });
    let result;
    try {
      const manifest = parseManifest(await fetchJson('manifest.json'));
      await cache.saveManifest(manifest);
      store.setState({ fileStoreFault: null });
      result = await updateLayers(manifest);
    } catch (error) {
      result = { error, layerErrors: {}, fault: getManifestFault(error) };
    }
    currentRun = null;
    store.setState({
      isSynchronizing: false,
      fileStoreFault: connectivity.store.getState().isOnline ? result.fault : null,
      failedLayerIds: Object.keys(result.layerErrors),
    });
    return result;
  }

  /**
   * Fetches the manifest, then each layer whose version has increased. Concurrent calls share one
   * run. It never rejects: `error` is why the store could not be read, and `layerErrors` has the
   * error of each layer that kept its older copy.
   */
  function synchronize() {
    currentRun ??= Promise.resolve().then(runSynchronization);
    return currentRun;
  }

  async function runPartitionDownload(partition) {
    try {
      await cache.savePartition(partition, await fetchBatches(partition));
    } catch (error) {
      const fileStoreFault = getFileStoreFault(error);
      if (fileStoreFault && connectivity.store.getState().isOnline) {
        store.setState({ fileStoreFault });
      }
      // The publisher has removed the file, so a newer version probably exists.
      if (isNotFoundError(error)) await synchronize();
      throw error;
    } finally {
      partitionDownloads.delete(partition.key);
    }
    store.setState({ fileStoreFault: null });
  }

  /** Stores `partition` unless it is stored. Concurrent calls share one request. */
  async function storePartition(partition) {
    if (cache.store.getState().files.has(partition.key)) return;
    if (!partitionDownloads.has(partition.key)) {
      partitionDownloads.set(partition.key, runPartitionDownload(partition));
    }
    await partitionDownloads.get(partition.key);
  }

  function cancelRequests() {
    controller.abort();
    controller = new AbortController();
  }

  return { store, synchronize, storePartition, cancelRequests };
}
