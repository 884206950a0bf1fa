import { getTilePath, TILESETS } from '../../basemaps/tilesets';
import { getTileRange } from '../../geo/tiles';

/** Tiles older than this are fetched again by an update. */
export const MAX_TILE_AGE_MS = 30 * 24 * 60 * 60 * 1000;

const getParentPath = (path) => path.slice(0, path.lastIndexOf('/'));

function padTileRange({ z, minX, minY, maxX, maxY }, tileCount) {
  const maxIndex = 2 ** z - 1;
  return {
    z,
    minX: Math.max(0, minX - tileCount),
    minY: Math.max(0, minY - tileCount),
    maxX: Math.min(maxIndex, maxX + tileCount),
    maxY: Math.min(maxIndex, maxY + tileCount),
  };
}

/** Returns the deepest tile zoom of a region: what the map draws at `maxZoom`, if it exists. */
export function getMaxTileZoom({ maxZoom, tilesetId, sourceMaxZoom }) {
  return Math.min(maxZoom + TILESETS[tilesetId].zoomOffset, sourceMaxZoom);
}

/**
 * Returns the tile ranges of a region, indexed by tile zoom. They start at zoom 0, so that zooming
 * out is never blank, and extend 512 points beyond `bbox`, so that a viewport centred on the edge
 * is covered.
 */
export function listTileRanges(region) {
  const marginTileCount = 2 ** TILESETS[region.tilesetId].zoomOffset;
  return Array.from({ length: getMaxTileZoom(region) + 1 }, (_, z) =>
    padTileRange(getTileRange(region.bbox, z), marginTileCount),
  );
}

export function countTiles(region) {
  return listTileRanges(region).reduce(
    (tileCount, { minX, minY, maxX, maxY }) => tileCount + (maxX - minX + 1) * (maxY - minY + 1),
    0,
  );
}

/** Returns the tiles of `range` that have column index `x`, each with its `path` and `fileName`. */
export function listColumnTiles(tilesetId, range, x) {
  if (!range || x < range.minX || x > range.maxX) return [];
  return Array.from({ length: range.maxY - range.minY + 1 }, (_, index) => {
    const position = { z: range.z, x, y: range.minY + index };
    const path = getTilePath(tilesetId, position);
    return { ...position, path, fileName: path.slice(path.lastIndexOf('/') + 1) };
  });
}

export function getColumnDirectory(tilesetId, z, x) {
  return getParentPath(getTilePath(tilesetId, { z, x, y: 0 }));
}

export function getZoomDirectory(tilesetId, z) {
  return getParentPath(getColumnDirectory(tilesetId, z, 0));
}

/** Yields `{ directory, tiles }` for each column of a region, so memory holds one at a time. */
export function* iterateColumns(region) {
  for (const range of listTileRanges(region)) {
    for (let x = range.minX; x <= range.maxX; x += 1) {
      yield {
        directory: getColumnDirectory(region.tilesetId, range.z, x),
        tiles: listColumnTiles(region.tilesetId, range, x),
      };
    }
  }
}
