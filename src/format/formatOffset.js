import { measureBearingDeg, measureDistanceM } from '../geo/measure';
import { formatDirection, formatDistance } from './formatQuantity';

/** Formats where `to` lies as seen from `from`: "2.4 km north-east". */
export function formatOffset(from, to) {
  const direction = formatDirection(measureBearingDeg(from, to));
  return `${formatDistance(measureDistanceM(from, to))} ${direction}`;
}
