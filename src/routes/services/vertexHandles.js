import { METRES_PER_DEGREE } from '../../geo/bbox';
import { getMetresPerPoint, projectToOffset, unprojectOffset } from '../../geo/tiles';

const MAX_SPARSE_VERTEX_COUNT = 40;
const DENSE_HANDLE_SPACING = 40;

/**
 * Returns the indexes of the vertices that have a handle at `zoom`. On a dense line, handles would
 * hide the access colours, so only the ends and well-spaced vertices have one until the user zooms.
 */
export function listHandleIndexes(vertices, zoom) {
  const indexes = vertices.map((_, index) => index);
  if (vertices.length <= MAX_SPARSE_VERTEX_COUNT) return indexes;

  const latitude = vertices[0][1];
  const spacingDeg = (DENSE_HANDLE_SPACING * getMetresPerPoint(latitude, zoom)) / METRES_PER_DEGREE;
  const longitudeScale = Math.cos((latitude * Math.PI) / 180);
  const isSpaced = (first, second) =>
    Math.hypot((first[0] - second[0]) * longitudeScale, first[1] - second[1]) >= spacingDeg;

  const handleIndexes = [0];
  for (let index = 1; index < vertices.length - 1; index += 1) {
    const previousVertex = vertices[handleIndexes[handleIndexes.length - 1]];
    if (isSpaced(previousVertex, vertices[index])) handleIndexes.push(index);
  }
  return [...handleIndexes, vertices.length - 1];
}

/** Returns `{ index, x, y }` for each handle in a map view with the given `viewport` and `size`. */
export function listHandles(vertices, { viewport, size }) {
  return listHandleIndexes(vertices, viewport.zoom).map((index) => {
    const offset = projectToOffset(vertices[index], viewport);
    return { index, x: size.width / 2 + offset[0], y: size.height / 2 + offset[1] };
  });
}

/** Returns the `[lon, lat]` at a point of a map view with the given `viewport` and `size`. */
export function unprojectPoint([x, y], { viewport, size }) {
  return unprojectOffset([x - size.width / 2, y - size.height / 2], viewport);
}

/** Returns the one of `handles` nearest to `point` within `radius`, or `null`. */
export function findNearestHandle(handles, point, radius) {
  'worklet';
  let nearestHandle = null;
  let nearestDistance = radius;
  for (let index = 0; index < handles.length; index += 1) {
    const distance = Math.hypot(handles[index].x - point[0], handles[index].y - point[1]);
    if (distance < nearestDistance) {
      nearestHandle = handles[index];
      nearestDistance = distance;
    }
  }
  return nearestHandle;
}
