import { LRUCache } from 'lru-cache';

import { assertNotAborted } from '../../app/assertNotAborted';
import {
  queryFeatureParts,
  queryRowIdsJson,
  queryRows,
  querySpecies,
  WORLD_BBOX,
} from './featureQueries';
import { listReadableVersions, listStoredFiles } from './layerVersions';
import { accessStoredFiles } from './openLayerCache';
import { listLevelFiles, listUncoveredBboxes, selectDetailFiles } from './selectLayerFiles';

const MAX_PARSED_CHARACTER_COUNT = 16e6;
const PAGE_ROW_COUNT = 400;

function parseRow(row) {
  return {
    type: 'Feature',
    id: row.feature_id,
    bbox: [row.min_lon, row.min_lat, row.max_lon, row.max_lat],
    properties: JSON.parse(row.properties),
    geometry: JSON.parse(row.geometry),
  };
}

/** Joins the parts that share a feature id into one feature. */
function mergeParts(parts) {
  const [firstPart] = parts;
  const baseType = firstPart.geometry.type.replace('Multi', '');
  if (parts.length === 1 || baseType === 'Point') return firstPart;
  const coordinates = parts.flatMap(({ geometry }) =>
    geometry.type === baseType ? [geometry.coordinates] : geometry.coordinates,
  );
  const bbox = [Math.min, Math.min, Math.max, Math.max].map((findLimit, index) =>
    findLimit(...parts.map((part) => part.bbox[index])),
  );
  return { ...firstPart, bbox, geometry: { type: `Multi${baseType}`, coordinates } };
}

/** Returns every level of `versions`: the most detailed first, then the newest first. */
function listLevelsByDetail(versions) {
  return versions
    .flatMap((layerVersion) =>
      Array.from({ length: layerVersion.levels.length + 1 }, (_, levelIndex) => ({
        layerVersion,
        levelIndex,
      })),
    )
    .sort(
      (first, second) =>
        first.levelIndex - second.levelIndex ||
        second.layerVersion.version - first.layerVersion.version,
    );
}

/** Returns the rows of `parts` in the best level that has any, with that level's index. */
function findBestParts(contents, versions, parts) {
  const filterParts = (files) => {
    const fileIds = new Set(listStoredFiles(contents, files).map((file) => file.id));
    return parts.filter((part) => fileIds.has(part.fileId));
  };
  const isPoint = (part) => part.geometryType === 'point';
  const points = filterParts([versions[0].overview]).filter(isPoint);
  if (points.length > 0) return { rows: points, levelIndex: 0 };
  for (const level of listLevelsByDetail(versions)) {
    const levelRows = filterParts(listLevelFiles(level, WORLD_BBOX)).filter((row) => !isPoint(row));
    const rows = levelRows.filter((row) => row.geometryType === levelRows[0].geometryType);
    if (rows.length > 0) return { rows, levelIndex: level.levelIndex };
  }
  return null;
}

/** Reads parsed features from the layer `cache`. It makes no request. */
export function createFeatureReader(cache) {
  const parsedFeatures = new LRUCache({ maxSize: MAX_PARSED_CHARACTER_COUNT });
  cache.store.subscribe((contents, previous) => {
    if (contents.generation !== previous.generation) parsedFeatures.clear();
  });

  async function readFeatures(database, rowIds, signal) {
    const featuresByRowId = new Map(rowIds.map((rowId) => [rowId, parsedFeatures.get(rowId)]));
    const unreadRowIds = rowIds.filter((rowId) => !featuresByRowId.get(rowId));
    for (let offset = 0; offset < unreadRowIds.length; offset += PAGE_ROW_COUNT) {
      assertNotAborted(signal);
      const rows = await queryRows(database, unreadRowIds.slice(offset, offset + PAGE_ROW_COUNT));
      for (const row of rows) {
        const feature = parseRow(row);
        featuresByRowId.set(row.id, feature);
        parsedFeatures.set(row.id, feature, { size: row.geometry.length + row.properties.length });
      }
    }
    return [...featuresByRowId.values()];
  }

  async function queryFeatures(database, contents, { files, signal, ...filter }) {
    const storedFiles = await accessStoredFiles(database, contents, files);
    const rowIdsJson = await queryRowIdsJson(database, { ...filter, files: storedFiles });
    return readFeatures(database, JSON.parse(rowIdsJson), signal);
  }

  /**
   * Returns the stored full-detail `features` of one version that may touch `bbox`, and the
   * `missingBboxes` where more could exist: not stored, or outside the publisher's coverage.
   */
  function queryDetail(layerId, bbox, { geometryType, signal } = {}) {
    return cache.runTask(async (database, contents) => {
      const selection = selectDetailFiles(contents, layerId, bbox);
      if (!selection) return { features: [], missingBboxes: [bbox], isComplete: false };
      const { layerVersion, files } = selection;
      const isPartitioned = layerVersion.levels.length > 0;
      const filter = { bbox, geometryType, signal };
      const shapes = await queryFeatures(database, contents, { ...filter, files });
      // The points of a partitioned layer are in its overview, and are not generalised.
      const points =
        isPartitioned && (geometryType ?? 'point') === 'point'
          ? await queryFeatures(database, contents, {
              ...filter,
              geometryType: 'point',
              files: [layerVersion.overview],
            })
          : [];
      const missingBboxes = [
        ...selection.missingBboxes,
        ...listUncoveredBboxes(layerVersion, bbox),
      ];
      const features = [...shapes, ...points];
      return { features, missingBboxes, isComplete: missingBboxes.length === 0 };
    });
  }

  /** Returns the stored parts of a feature at its most detailed level, merged, or `null`. */
  function getFeature(layerId, featureId) {
    return cache.runTask(async (database, contents) => {
      const versions = listReadableVersions(contents, layerId);
      if (versions.length === 0) return null;
      const best = findBestParts(contents, versions, await queryFeatureParts(database, featureId));
      if (!best) return null;
      const rowIds = best.rows.map((row) => row.id);
      const feature = mergeParts(await readFeatures(database, rowIds));
      return { ...feature, isGeneralised: best.levelIndex > 0 };
    });
  }

  /** Returns every point of the layer's newest version. */
  function listPoints(layerId) {
    return cache.runTask((database, contents) => {
      const [layerVersion] = listReadableVersions(contents, layerId);
      const files = layerVersion ? [layerVersion.overview] : [];
      return queryFeatures(database, contents, { files, geometryType: 'point', bbox: WORLD_BBOX });
    });
  }

  /** Returns the species that the stored features of the layer's newest version name. */
  function listSpecies(layerId) {
    return cache.runTask((database, contents) => {
      const [layerVersion] = listReadableVersions(contents, layerId);
      const files = layerVersion ? [layerVersion.overview, ...layerVersion.partitions] : [];
      return querySpecies(database, { files: listStoredFiles(contents, files), bbox: WORLD_BBOX });
    });
  }

  return { queryDetail, getFeature, listPoints, listSpecies };
}
