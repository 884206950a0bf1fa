import { projectToOffset, unprojectOffset } from '../../geo/tiles';

/** Returns the point `[x, y]` of `position` in a map view with the given `viewport` and `size`. */
export function projectToPoint(position, { viewport, size }) {
  const [offsetX, offsetY] = projectToOffset(position, viewport);
  return [size.width / 2 + offsetX, size.height / 2 + offsetY];
}

/** The inverse of `projectToPoint`. */
export function unprojectPoint([x, y], { viewport, size }) {
  return unprojectOffset([x - size.width / 2, y - size.height / 2], viewport);
}

/** Returns the index of the one of `points` nearest to `point` within `radius`, or -1. */
export function findNearestPointIndex(points, point, radius) {
  'worklet';
  let nearestIndex = -1;
  let nearestDistance = radius;
  for (let index = 0; index < points.length; index += 1) {
    const distance = Math.hypot(points[index][0] - point[0], points[index][1] - point[1]);
    if (distance < nearestDistance) {
      nearestIndex = index;
      nearestDistance = distance;
    }
  }
  return nearestIndex;
}
