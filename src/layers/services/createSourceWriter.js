import { createStore } from 'zustand/vanilla';

import { serializeIds } from './cacheStatements';
import { queryCollectionText, queryRowIdsJson, WORLD_BBOX } from './featureQueries';
import { listReadableVersions } from './layerVersions';
import { accessStoredFiles } from './openLayerCache';
import { listLevelFiles, selectViewFiles } from './selectLayerFiles';
import { GEOMETRY_TYPES } from './validateGeometry';

const SOURCE_DIRECTORY = 'layer-sources';
const NO_ROW_IDS = '[]';

export const getSourceKey = (layerId, geometryType) => `${layerId}-${geometryType}`;

/** Points are drawn for the whole country, so that clusters do not change with the view. */
function createFilter(contents, layerId, geometryType, view) {
  const [newestVersion] = listReadableVersions(contents, layerId);
  if (!newestVersion) return { files: [], geometryType, bbox: WORLD_BBOX };
  if (geometryType === 'point') {
    return { files: [newestVersion.overview], geometryType, bbox: WORLD_BBOX };
  }
  const selection = selectViewFiles(contents, layerId, view);
  return { files: listLevelFiles(selection, view.paddedBbox), geometryType, bbox: view.paddedBbox };
}

/**
 * Writes the features of a view to GeoJSON files, which the map parses off the JavaScript thread.
 * `store` maps each source key to its current data, unless the source is empty.
 */
export function createSourceWriter({ cache, files }) {
  const store = createStore(() => ({}));
  const drawnKeys = new Map();
  const pathsBySourceKey = new Map();
  let fileCount = 0;

  /**
   * Returns the `{ filterKey, rowsKey }` of a source for `view`, with its `text` only when the rows
   * differ from those drawn. An unchanged filter costs no query.
   */
  function querySource(layerId, geometryType, view) {
    return cache.runTask(async (database, contents) => {
      const drawn = drawnKeys.get(getSourceKey(layerId, geometryType)) ?? { rowsKey: null };
      const filter = createFilter(contents, layerId, geometryType, view);
      filter.files = await accessStoredFiles(database, contents, filter.files);
      const filterKey = `${contents.generation}${serializeIds(filter.files)}${filter.bbox}`;
      if (filterKey === drawn.filterKey) return drawn;
      const rowIds = filter.files.length > 0 ? await queryRowIdsJson(database, filter) : NO_ROW_IDS;
      const rowsKey = rowIds === NO_ROW_IDS ? null : `${contents.generation}${rowIds}`;
      const hasNewRows = rowsKey !== null && rowsKey !== drawn.rowsKey;
      return {
        filterKey,
        rowsKey,
        text: hasNewRows && (await queryCollectionText(database, filter)),
      };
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
      const { text, ...keys } = await querySource(layerId, geometryType, view);
      if (text) store.setState({ [sourceKey]: await writeSourceFile(sourceKey, text) });
      else if (!keys.rowsKey && store.getState()[sourceKey]) store.setState({ [sourceKey]: null });
      drawnKeys.set(sourceKey, keys);
    }
  }

  return { store, writeLayerSources };
}
