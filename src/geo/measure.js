import { area } from '@turf/area';
import { bearing } from '@turf/bearing';
import { distance } from '@turf/distance';

/** Returns the haversine distance between two `[lon, lat]` positions. */
export function measureDistanceM(from, to) {
  return distance(from, to, { units: 'meters' });
}

/** Returns the initial true bearing from `from` to `to`, from 0 up to 360. */
export function measureBearingDeg(from, to) {
  return (bearing(from, to) + 360) % 360;
}

export function measureLineLengthM(positions) {
  let lengthM = 0;
  for (let index = 1; index < positions.length; index += 1) {
    lengthM += measureDistanceM(positions[index - 1], positions[index]);
  }
  return lengthM;
}

/** Returns the lines of a LineString or MultiLineString. */
export function listLines({ type, coordinates }) {
  return type === 'LineString' ? [coordinates] : coordinates;
}

/** Returns the length of a LineString or MultiLineString; gaps between parts add nothing. */
export function measureLengthM(geometry) {
  return listLines(geometry).reduce((lengthM, line) => lengthM + measureLineLengthM(line), 0);
}

/** Returns the spherical area of a Polygon or MultiPolygon. */
export function measureAreaM2(geometry) {
  return area(geometry);
}
