export const POSITION_DECIMAL_COUNT = 7;
const ROUNDING_FACTOR = 10 ** POSITION_DECIMAL_COUNT;

/** Returns `[lon, lat]` rounded to about 1 cm, the precision that is stored and exported. */
export function roundPosition(position) {
  return [
    Math.round(position[0] * ROUNDING_FACTOR) / ROUNDING_FACTOR,
    Math.round(position[1] * ROUNDING_FACTOR) / ROUNDING_FACTOR,
  ];
}

export function isSamePosition(first, second) {
  return first[0] === second[0] && first[1] === second[1];
}

/** Returns the position at `fraction` (0 to 1) of the way along a segment. */
export function interpolatePosition({ from, to }, fraction) {
  if (fraction === 1) return to;
  return [from[0] + (to[0] - from[0]) * fraction, from[1] + (to[1] - from[1]) * fraction];
}

/** Returns the polygons of `geometry`, each a list of rings. Other geometry types have none. */
export function listPolygons(geometry) {
  if (geometry?.type === 'Polygon') return [geometry.coordinates];
  return geometry?.type === 'MultiPolygon' ? geometry.coordinates : [];
}
