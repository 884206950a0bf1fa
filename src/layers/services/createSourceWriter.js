import { createStore } from 'zustand/vanilla';

import { queryCollectionText, queryRowIdsJson, WORLD_BBOX } from './featureQueries';
import { listReadableVersions } from './layerVersions';
import { accessStoredFiles } from './openLayerCache';
import { listLevelFiles, selectViewFiles } from './selectLayerFiles';
import { GEOMETRY_TYPES } from './validateGeometry';

export const SOURCE_DIRECTORY = 'layer-sources';
export const EMPTY_COLLECTION = { type: 'FeatureCollection', features: [] };
const NO_ROW_IDS = '[]';

export const getSourceKey = (layerId, geometryType) => `${layerId}-${geometryType}`;

/** Points are drawn for the whole country, so that clusters do not change with the view. */
function createFilter(contents, layerId, geometryType, view) {
  const selection = selectViewFiles(contents, layerId, view.bbox, view.zoom);
  if (!selection) return { files: [], geometryType, bbox: WORLD_BBOX };
  if (geometryType === 'point') {
    const [{ overview }] = listReadableVersions(contents, layerId);
    return { files: [overview], geometryType, bbox: WORLD_BBOX };
  }
  return { files: listLevelFiles(selection, view.paddedBbox), geometryType, bbox: view.paddedBbox };
}

/**
 * Writes the features of a view to GeoJSON files, which the map parses off the JavaScript thread.
 * `store` maps each source key to its current data.
 */
export function createSourceWriter({ cache, files }) {
  const store = createStore(() => ({}));
  const signatures = new Map();
  const pathsBySourceKey = new Map();
  let fileCount = 0;

  /** Returns `{ signature, text }`, or `null` when the source already holds the same rows. */
  function queryChangedText(layerId, geometryType, view) {
    return cache.runTask(async (database, contents) => {
      const filter = createFilter(contents, layerId, geometryType, view);
      filter.files = await accessStoredFiles(database, contents, filter.files);
      const rowIds = filter.files.length > 0 ? await queryRowIdsJson(database, filter) : NO_ROW_IDS;
      const signature = rowIds === NO_ROW_IDS ? undefined : `${contents.generation}${rowIds}`;
      if (signature === signatures.get(getSourceKey(layerId, geometryType))) return null;
      return { signature, text: signature && (await queryCollectionText(database, filter)) };
    });
  }

  async function writeSourceFile(sourceKey, text) {
    // The map reloads a source only when its URL changes.
    fileCount += 1;
    const path = `${SOURCE_DIRECTORY}/${sourceKey}-${fileCount}.geojson`;
    try {
      await files.writeText(path, text);
    } catch (error) {
      // On a full disk, a slower map is better than an empty one.
      console.warn(`Writing ${path} failed: ${error.message}`);
      return JSON.parse(text);
    }
    // The map may still be reading the previous file, so only older ones are removed.
    const [previousPath, obsoletePath] = pathsBySourceKey.get(sourceKey) ?? [];
    pathsBySourceKey.set(sourceKey, [path, previousPath]);
    if (obsoletePath) await files.remove(obsoletePath);
    return files.getUri(path);
  }

  /** Brings the sources of `layerId` up to date with `view`. Calls must not overlap. */
  async function writeLayerSources(layerId, view) {
    if (fileCount === 0) await files.remove(SOURCE_DIRECTORY);
    for (const geometryType of GEOMETRY_TYPES) {
      const sourceKey = getSourceKey(layerId, geometryType);
      const change = await queryChangedText(layerId, geometryType, view);
      if (!change) continue;
      const data = change.text ? await writeSourceFile(sourceKey, change.text) : EMPTY_COLLECTION;
      signatures.set(sourceKey, change.signature);
      store.setState({ [sourceKey]: data });
    }
  }

  return { store, writeLayerSources };
}
