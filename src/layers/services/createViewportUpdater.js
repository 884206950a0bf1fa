import { createStore } from 'zustand/vanilla';

import { LAYER_IDS } from '../layerDefinitions';
import { getSourceKey } from './createSourceWriter';
import { getViewBboxes } from './getViewBboxes';
import { getViewStatus } from './getViewStatus';
import { listMissingFiles } from './selectLayerFiles';

/**
 * Keeps the map's layer sources in step with the viewport and the cache, and fetches the
 * partitions that the view lacks. `store` maps each layer id to its `getViewStatus`.
 */
export function createViewportUpdater({ cache, sync, partitionQueue, sourceWriter, preferences }) {
  const store = createStore(() => ({}));
  const queuedKeys = new Set();
  let neededKeys = new Set();
  let view = null;
  let isOutdated = false;
  let currentRun = null;

  const listEnabledIds = () => LAYER_IDS.filter((id) => preferences.getState().enabled[id]);

  function requestMissingPartitions() {
    const listMissing = (bbox) =>
      listEnabledIds().flatMap((id) =>
        listMissingFiles(cache.store.getState(), id, bbox, view.zoom),
      );
    // What is on screen comes before the padding around it.
    const partitions = [...listMissing(view.bbox), ...listMissing(view.paddedBbox)];
    neededKeys = new Set(partitions.map((partition) => partition.key));
    for (const partition of partitions) {
      if (queuedKeys.has(partition.key) || !partitionQueue.canRequest(partition)) continue;
      queuedKeys.add(partition.key);
      partitionQueue
        .requestPartition(partition, () => neededKeys.has(partition.key))
        .then(() => {
          queuedKeys.delete(partition.key);
          updateSources();
        });
    }
  }

  async function updateLayer(layerId) {
    // The status must describe what was drawn, not what has been stored since.
    const contents = cache.store.getState();
    const { isSynchronizing } = sync.store.getState();
    const missingFiles = listMissingFiles(contents, layerId, view.bbox, view.zoom);
    const drawnView = { ...view, isLoading: missingFiles.some(partitionQueue.canRequest) };
    try {
      await sourceWriter.writeLayerSources(layerId, drawnView);
      const status = getViewStatus(contents, layerId, drawnView, {
        isSynchronizing,
        hasShapes: Boolean(sourceWriter.store.getState()[getSourceKey(layerId, 'polygon')]),
      });
      store.setState({ [layerId]: status });
    } catch (error) {
      console.warn(`Drawing layer "${layerId}" failed: ${error.message}`);
      store.setState({ [layerId]: 'notStored' });
    }
  }

  async function runUpdates() {
    while (isOutdated && view) {
      isOutdated = false;
      requestMissingPartitions();
      for (const layerId of listEnabledIds()) {
        if (view) await updateLayer(layerId);
      }
    }
    currentRun = null;
  }

  /** Schedules an update. Calls during a run collapse into one further run. */
  function updateSources() {
    isOutdated = true;
    currentRun ??= Promise.resolve().then(runUpdates);
    return currentRun;
  }

  /** Follows `viewport`; `null` stops updates and drops the queued requests. */
  function setViewport(viewport) {
    view = viewport ? getViewBboxes(viewport, view) : null;
    if (!view) neededKeys = new Set();
    return updateSources();
  }

  return { store, setViewport, updateSources };
}
