import simplify from 'simplify-js';

import { METRES_PER_DEGREE } from './bbox';

const MIN_TOLERANCE_M = 0.5;
// A long line starts at a larger tolerance, which skips slow passes that would remove little.
const POSITION_COUNT_PER_TOLERANCE_M = 8000;
const COARSE_GROWTH_FACTOR = 2;
const FINE_GROWTH_FACTOR = 1.1;

/**
 * Returns at most `maxVertexCount` (2 or more) of the positions of `line`, with both ends.
 * It applies Douglas-Peucker with a growing tolerance until the line fits.
 */
export function simplifyLine(line, maxVertexCount) {
  const longitudeScale = Math.cos((line[0][1] * Math.PI) / 180);
  let points = line.map((position) => ({
    x: position[0] * longitudeScale * METRES_PER_DEGREE,
    y: position[1] * METRES_PER_DEGREE,
    position,
  }));
  let toleranceM = Math.max(MIN_TOLERANCE_M, line.length / POSITION_COUNT_PER_TOLERANCE_M);
  while (points.length > maxVertexCount) {
    points = simplify(points, toleranceM);
    // Small steps near the limit keep as many vertices as possible.
    toleranceM *= points.length > 2 * maxVertexCount ? COARSE_GROWTH_FACTOR : FINE_GROWTH_FACTOR;
  }
  return points.map((point) => point.position);
}
