import { formatOffset } from '../../format/formatOffset';
import { measureDistanceM } from '../../geo/measure';

// Closer than this, GPS error decides the direction.
const MIN_DIRECTION_DISTANCE_M = 20;

/** Says where `coordinates` lies from `origin`, which `originName` names: "2.4 km north of you". */
export function describeOffset(origin, coordinates, originName) {
  return measureDistanceM(origin, coordinates) < MIN_DIRECTION_DISTANCE_M
    ? `Within ${MIN_DIRECTION_DISTANCE_M} m of ${originName}`
    : `${formatOffset(origin, coordinates)} of ${originName}`;
}
