import CheapRuler from 'cheap-ruler';
import simplify from 'simplify-js';

import { repairPolygon } from './repairPolygon';

/** Applies Douglas-Peucker, which moves no part of the line by more than `toleranceM`. */
function simplifyPositions(positions, toleranceM) {
  if (positions.length < 3) return positions;
  const ruler = new CheapRuler(positions[0][1], 'meters');
  const metresPerLongitude = ruler.distance([0, 0], [1, 0]);
  const metresPerLatitude = ruler.distance([0, 0], [0, 1]);
  const points = positions.map((position) => ({
    x: position[0] * metresPerLongitude,
    y: position[1] * metresPerLatitude,
    position,
  }));
  return simplify(points, toleranceM, true).map(({ position }) => position);
}

function roundToDecimals(position, decimalCount) {
  const scale = 10 ** decimalCount;
  return position.map((degrees) => Math.round(degrees * scale) / scale);
}

function simplifyLine(positions, { toleranceM, decimalCount }) {
  return simplifyPositions(positions, toleranceM).map((position) =>
    roundToDecimals(position, decimalCount),
  );
}

const hasLength = (line) => line.some(([x, y]) => x !== line[0][0] || y !== line[0][1]);

const PART_SIMPLIFIERS = {
  point: (position, { decimalCount }) => [roundToDecimals(position, decimalCount)],
  line: (line, precision) => [simplifyLine(line, precision)].filter(hasLength),
  polygon: (rings, precision) => repairPolygon(rings.map((ring) => simplifyLine(ring, precision))),
};

/** Simplifies, rounds and repairs `parts`, and drops those that have no length or area left. */
export function simplifyParts({ kind, parts }, precision) {
  return parts.flatMap((part) => PART_SIMPLIFIERS[kind](part, precision));
}
