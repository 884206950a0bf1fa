// A selection is a `camera` and a `rectangle`: `{ left, top, right, bottom }`, in points from the
// centre of the map view. The rectangle stays on the screen while the map moves under it.
import { clamp } from '../../geo/clamp';
import { projectToOffset, unprojectOffset } from '../../geo/tiles';
import { getCameraForBounds } from '../../map/services/getCameraForTarget';

export const MIN_SIDE = 64;

// Keeps the handles inside the view.
const VIEW_MARGIN = 24;
const INITIAL_PADDING = { top: 48, right: 48, bottom: 48, left: 48 };
const DEFAULT_VIEW_FRACTION = 0.65;
const MIN_INITIAL_ZOOM = 7;
const MAX_INITIAL_ZOOM = 12;

function createCenteredRectangle(width, height) {
  return { left: -width / 2, top: -height / 2, right: width / 2, bottom: height / 2 };
}

/** Returns the selection that shows `bbox` in a view of `size`. */
export function fitSelection(bbox, size) {
  const camera = getCameraForBounds(bbox, size, INITIAL_PADDING);
  const [halfWidth, halfHeight] = projectToOffset([bbox[2], bbox[1]], camera);
  return {
    camera,
    rectangle: createCenteredRectangle(
      Math.max(MIN_SIDE, halfWidth * 2),
      Math.max(MIN_SIDE, halfHeight * 2),
    ),
  };
}

/** Returns a selection of a practical size around the centre of the main map's `viewport`. */
export function createDefaultSelection({ center, zoom }, size) {
  return {
    camera: { center, zoom: clamp(zoom - 1, MIN_INITIAL_ZOOM, MAX_INITIAL_ZOOM) },
    rectangle: createCenteredRectangle(
      size.width * DEFAULT_VIEW_FRACTION,
      size.height * DEFAULT_VIEW_FRACTION,
    ),
  };
}

/** Returns `rectangle` with every edge inside a view of `size`. */
export function clampToView({ left, top, right, bottom }, size) {
  const maxX = size.width / 2 - VIEW_MARGIN;
  const maxY = size.height / 2 - VIEW_MARGIN;
  return {
    left: clamp(left, -maxX, maxX - MIN_SIDE),
    top: clamp(top, -maxY, maxY - MIN_SIDE),
    right: clamp(right, MIN_SIDE - maxX, maxX),
    bottom: clamp(bottom, MIN_SIDE - maxY, maxY),
  };
}

/** Moves the corner between `xEdge` and `yEdge` by `[x, y]`, keeping each side above `MIN_SIDE`. */
export function moveCorner(rectangle, { xEdge, yEdge }, [x, y]) {
  const { left, top, right, bottom } = rectangle;
  const movedEdges = {
    left: Math.min(left + x, right - MIN_SIDE),
    top: Math.min(top + y, bottom - MIN_SIDE),
    right: Math.max(right + x, left + MIN_SIDE),
    bottom: Math.max(bottom + y, top + MIN_SIDE),
  };
  return { ...rectangle, [xEdge]: movedEdges[xEdge], [yEdge]: movedEdges[yEdge] };
}

/** Returns the bbox under the rectangle. One that crosses the antimeridian keeps its larger side. */
export function getSelectionBbox({ camera, rectangle }) {
  const [minLon, maxLat] = unprojectOffset([rectangle.left, rectangle.top], camera);
  const [maxLon, minLat] = unprojectOffset([rectangle.right, rectangle.bottom], camera);
  const worldOffset = Math.round((minLon + maxLon) / 720) * 360;
  return [
    clamp(minLon - worldOffset, -180, 180),
    clamp(minLat, -85, 85),
    clamp(maxLon - worldOffset, -180, 180),
    clamp(maxLat, -85, 85),
  ].map((value) => Number(value.toFixed(6)));
}
