import { measureDistanceM } from '../../geo/measure';
import { convertFromTilePosition, convertToTilePosition } from '../../geo/tiles';

const MAX_LEG_LENGTH_M = 1000;

/** Returns the position at `fraction` of the straight line that the map draws. */
function interpolateOnMap(from, to, fraction) {
  const [fromX, fromY] = convertToTilePosition(from, 0);
  const [toX, toY] = convertToTilePosition(to, 0);
  return convertFromTilePosition(
    [fromX + (toX - fromX) * fraction, fromY + (toY - fromY) * fraction],
    0,
  );
}

/**
 * Splits `line` into legs `{ lineIndex, from, to, lengthM }` that are short enough for planar
 * geometry. Repeated vertices produce no leg.
 */
export function listRouteLegs(line, lineIndex) {
  const legs = [];
  for (let index = 1; index < line.length; index += 1) {
    const lengthM = measureDistanceM(line[index - 1], line[index]);
    const legCount = Math.ceil(lengthM / MAX_LEG_LENGTH_M);
    let from = line[index - 1];
    for (let legNumber = 1; legNumber <= legCount; legNumber += 1) {
      const to =
        legNumber === legCount
          ? line[index]
          : interpolateOnMap(line[index - 1], line[index], legNumber / legCount);
      legs.push({ lineIndex, from, to, lengthM: lengthM / legCount });
      from = to;
    }
  }
  return legs;
}
