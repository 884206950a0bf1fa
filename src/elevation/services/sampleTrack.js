import { clamp } from '../../geo/clamp';
import { listLines, measureDistanceM } from '../../geo/measure';
import { interpolatePosition } from '../../geo/positions';
import { orderLineParts } from './orderLineParts';

const MIN_SPACING_M = 25;
const MAX_SAMPLE_COUNT = 200;

/** Lists every segment with its distance along the track and the number of gaps before it. */
function listSegments(geometry) {
  const segments = [];
  let startM = 0;
  let gapCount = 0;
  for (const { positions, isAfterGap } of orderLineParts(listLines(geometry))) {
    if (isAfterGap) gapCount += 1;
    for (let index = 1; index < positions.length; index += 1) {
      const [from, to] = [positions[index - 1], positions[index]];
      const endM = startM + measureDistanceM(from, to);
      segments.push({ from, to, startM, endM, gapCount });
      startM = endM;
    }
  }
  return segments;
}

function getPositionAtDistance({ from, to, startM, endM }, distM) {
  const fraction = endM > startM ? (distM - startM) / (endM - startM) : 0;
  return interpolatePosition({ from, to }, fraction);
}

/**
 * Returns `{ distM, coordinates, isAfterGap }` every 25 m along a LineString or MultiLineString and
 * at its end, or at 200 evenly spaced points when that would be more. Gaps add no distance.
 */
export function sampleTrack(geometry) {
  const segments = listSegments(geometry);
  const lengthM = segments[segments.length - 1].endM;
  const spacingM = Math.max(MIN_SPACING_M, lengthM / (MAX_SAMPLE_COUNT - 1));
  const sampleCount = clamp(Math.ceil(lengthM / spacingM) + 1, 2, MAX_SAMPLE_COUNT);
  let segmentIndex = 0;
  return Array.from({ length: sampleCount }, (_, index) => {
    const distM = index === sampleCount - 1 ? lengthM : index * spacingM;
    const previousGapCount = segments[segmentIndex].gapCount;
    while (segments[segmentIndex].endM < distM) segmentIndex += 1;
    const segment = segments[segmentIndex];
    return {
      distM,
      coordinates: getPositionAtDistance(segment, distM),
      isAfterGap: segment.gapCount > previousGapCount,
    };
  });
}
