import {
  convertFromTilePosition,
  convertToTilePosition,
  projectToOffset,
  unprojectOffset,
} from '../../geo/tiles';

const MAX_FITTED_ZOOM = 15;
const MIN_FREE_LENGTH = 60;

function getFreeArea({ width, height }, { top, right, bottom, left }) {
  return {
    width: Math.max(MIN_FREE_LENGTH, width - left - right),
    height: Math.max(MIN_FREE_LENGTH, height - top - bottom),
    offset: [(left - right) / 2, (top - bottom) / 2],
  };
}

function centerInFreeArea(coordinates, zoom, { offset: [offsetX, offsetY] }) {
  return { center: unprojectOffset([-offsetX, -offsetY], { center: coordinates, zoom }), zoom };
}

function isInFreeArea(coordinates, viewport, { width, height, offset }) {
  const [x, y] = projectToOffset(coordinates, viewport);
  return Math.abs(x - offset[0]) <= width / 2 && Math.abs(y - offset[1]) <= height / 2;
}

/** Returns the camera that fits `bbox` in a map of `size`, inside `padding`. */
export function getCameraForBounds([minLon, minLat, maxLon, maxLat], size, padding) {
  const freeArea = getFreeArea(size, padding);
  const [northWest, southEast] = [
    [minLon, maxLat],
    [maxLon, minLat],
  ];
  const [width, height] = projectToOffset(southEast, { center: northWest, zoom: 0 });
  const scale = Math.min(freeArea.width / width, freeArea.height / height);
  const [left, top] = convertToTilePosition(northWest, 0);
  const [right, bottom] = convertToTilePosition(southEast, 0);
  const center = convertFromTilePosition([(left + right) / 2, (top + bottom) / 2], 0);
  return centerInFreeArea(center, Math.min(MAX_FITTED_ZOOM, Math.log2(scale)), freeArea);
}

/**
 * Returns the camera that shows `target` inside `padding`, or `null` when no move is needed.
 * `target` is `{ bbox }` or `{ coordinates, zoom?, isOnlyIfHidden? }`.
 */
export function getCameraForTarget(target, { viewport, size, padding }) {
  if (target.bbox) return getCameraForBounds(target.bbox, size, padding);
  const freeArea = getFreeArea(size, padding);
  if (target.isOnlyIfHidden && isInFreeArea(target.coordinates, viewport, freeArea)) return null;
  return centerInFreeArea(target.coordinates, target.zoom ?? viewport.zoom, freeArea);
}

/** Returns `camera` with the bbox that it shows in a map of `size`. */
export function createViewport(camera, { width, height }) {
  const southWest = unprojectOffset([-width / 2, height / 2], camera);
  const northEast = unprojectOffset([width / 2, -height / 2], camera);
  return { center: camera.center, zoom: camera.zoom, bbox: [...southWest, ...northEast] };
}
