import { getBasemap } from '../../basemaps/basemapCatalogue';
import { TILESETS } from '../../basemaps/tilesets';
import { countTiles, MAX_TILE_AGE_MS } from './regionTiles';

export const TILE_BYTE_COUNT = 20e3;
export const MAX_TILE_COUNT = 60000;
const RESERVED_BYTE_COUNT = 200e6;

/** Returns the fields that decide which tiles a new region with these settings holds. */
export function getTileCoverage({ bbox, maxZoom, basemapId }) {
  const { tilesetId } = getBasemap(basemapId);
  return { bbox, maxZoom, tilesetId, sourceMaxZoom: TILESETS[tilesetId].maxZoom };
}

/** Returns `{ tileCount, byteCount }`: 20 KB for each tile, plus `layerByteCount` of layer data. */
export function estimateRegion(settings, layerByteCount) {
  const tileCount = countTiles(getTileCoverage(settings));
  return { tileCount, byteCount: tileCount * TILE_BYTE_COUNT + layerByteCount };
}

/**
 * Returns why a region with this estimate cannot be downloaded, or `null`:
 * `{ reason: 'tooManyTiles' }` or `{ reason: 'notEnoughSpace', missingByteCount }`.
 */
export function findRefusal({ tileCount, byteCount }, availableByteCount) {
  if (tileCount > MAX_TILE_COUNT) return { reason: 'tooManyTiles' };
  const missingByteCount = byteCount + RESERVED_BYTE_COUNT - availableByteCount;
  return missingByteCount > 0 ? { reason: 'notEnoughSpace', missingByteCount } : null;
}

/** Returns the most that an update fetches: changed layer files, and tiles once any is too old. */
export function estimateUpdateByteCount(layers, region) {
  const { missingByteCount } = layers.estimateRegionData(region.bbox);
  const hasOldTiles = Date.now() - Date.parse(region.oldestTileAt) > MAX_TILE_AGE_MS;
  const maxTileByteCount = Math.min(region.byteCount, countTiles(region) * TILE_BYTE_COUNT);
  return missingByteCount + (hasOldTiles ? maxTileByteCount : 0);
}
