import { clamp } from './clamp';

const MAP_TILE_SIZE = 512;
const EQUATOR_LENGTH_M = 40075016.686;

/** Returns the fractional Web Mercator tile position `[x, y]` of `[lon, lat]` at `zoom`. */
export function convertToTilePosition(position, zoom) {
  const tileCount = 2 ** zoom;
  const mercatorY = Math.asinh(Math.tan((position[1] * Math.PI) / 180));
  return [((position[0] + 180) / 360) * tileCount, ((1 - mercatorY / Math.PI) / 2) * tileCount];
}

/** The inverse of `convertToTilePosition`. */
export function convertFromTilePosition([x, y], zoom) {
  const tileCount = 2 ** zoom;
  const latitude = (Math.atan(Math.sinh(Math.PI * (1 - (2 * y) / tileCount))) * 180) / Math.PI;
  return [(x / tileCount) * 360 - 180, latitude];
}

/** Returns the inclusive range of tiles that cover `bbox` at zoom `z`. */
export function getTileRange([minLon, minLat, maxLon, maxLat], z) {
  const clampIndex = (value) => clamp(Math.floor(value), 0, 2 ** z - 1);
  const [minX, minY] = convertToTilePosition([minLon, maxLat], z).map(clampIndex);
  const [maxX, maxY] = convertToTilePosition([maxLon, minLat], z).map(clampIndex);
  return { z, minX, minY, maxX, maxY };
}

export function fillTileTemplate(template, { z, x, y }) {
  return template.replace('{z}', z).replace('{x}', x).replace('{y}', y);
}

/** Returns the ground length of one screen point at `latitude` and map `zoom`. */
export function getMetresPerPoint(latitude, zoom) {
  return (EQUATOR_LENGTH_M * Math.cos((latitude * Math.PI) / 180)) / (MAP_TILE_SIZE * 2 ** zoom);
}

/** Returns the screen offset `[x, y]` of `coordinates` from the centre of a north-up viewport. */
export function projectToOffset(coordinates, { center, zoom }) {
  const position = convertToTilePosition(coordinates, zoom);
  const origin = convertToTilePosition(center, zoom);
  return [(position[0] - origin[0]) * MAP_TILE_SIZE, (position[1] - origin[1]) * MAP_TILE_SIZE];
}

/** The inverse of `projectToOffset`. */
export function unprojectOffset([offsetX, offsetY], { center, zoom }) {
  const [centerX, centerY] = convertToTilePosition(center, zoom);
  return convertFromTilePosition(
    [centerX + offsetX / MAP_TILE_SIZE, centerY + offsetY / MAP_TILE_SIZE],
    zoom,
  );
}
