import { fillTileTemplate } from '../geo/tiles';

/**
 * The tilesets that a region can store. `zoomOffset` is the tile zoom minus the map zoom: imagery
 * tiles are 256 px, so the map draws them one level deeper than 512 px vector tiles.
 */
export const TILESETS = {
  vector: { id: 'vector', sourceType: 'vector', extension: 'pbf', zoomOffset: 0, maxZoom: 15 },
  imagery: { id: 'imagery', sourceType: 'raster', extension: 'webp', zoomOffset: 1, maxZoom: 22 },
};

export function getTilesetDirectory(tilesetId) {
  return `tiles/${tilesetId}`;
}

/** Returns the path of a tile inside its tileset's directory, with `{z}`, `{x}` and `{y}` fields. */
export function getTileNameTemplate(tilesetId) {
  return `{z}/{x}/{y}.${TILESETS[tilesetId].extension}`;
}

export function getTilePath(tilesetId, tile) {
  const tileName = fillTileTemplate(getTileNameTemplate(tilesetId), tile);
  return `${getTilesetDirectory(tilesetId)}/${tileName}`;
}
