import { containsPoint } from '../../geo/bbox';
import { measureDistanceM } from '../../geo/measure';

/** Returns `points` by distance from `origin`, limited to `bbox` when one is given. */
export function listNearestPoints(points, origin, bbox = null) {
  return points
    .filter((point) => !bbox || containsPoint(bbox, point.geometry.coordinates))
    .map((point) => ({ point, distanceM: measureDistanceM(origin, point.geometry.coordinates) }))
    .sort((first, second) => first.distanceM - second.distanceM)
    .map(({ point }) => point);
}
