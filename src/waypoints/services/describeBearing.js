import { formatDistance } from '../../format/formatQuantity';
import { measureBearingDeg, measureDistanceM } from '../../geo/measure';

const MIN_BEARING_DISTANCE_M = 5;

/** Returns the distance and bearing from `origin` to `target`: "2.4 km · 045° true". */
export function describeBearing(origin, target) {
  const distanceM = measureDistanceM(origin, target);
  if (distanceM < MIN_BEARING_DISTANCE_M) return 'Right here';
  const bearingDeg = Math.round(measureBearingDeg(origin, target)) % 360;
  return `${formatDistance(distanceM)} · ${String(bearingDeg).padStart(3, '0')}° true`;
}
