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
