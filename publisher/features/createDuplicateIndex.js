import CheapRuler from 'cheap-ruler';
import Flatbush from 'flatbush';

import { getCoordinatesBbox, padBbox } from '../../src/geo/bbox';

const SAMPLE_SPACING_M = 25;

/** Lists `[start, end]` pairs; a point is a segment of zero length. */
function listSegments({ kind, parts }) {
  if (kind === 'polygon') return [];
  if (kind === 'point') return parts.map((position) => [position, position]);
  return parts.flatMap((line) => line.slice(1).map((position, index) => [line[index], position]));
}

/** Lists `{ position, weight }` along `geometry`, weighted by the length that each stands for. */
function listSamples(geometry, ruler) {
  return listSegments(geometry).flatMap((segment) => {
    const lengthM = Math.max(ruler.lineDistance(segment), Number.EPSILON);
    const sampleCount = Math.ceil(lengthM / SAMPLE_SPACING_M);
    const weight = lengthM / sampleCount;
    return Array.from({ length: sampleCount }, (_, index) => ({
      position: ruler.along(segment, (index + 0.5) * weight),
      weight,
    }));
  });
}

/**
 * Indexes points and lines. `measureOverlap(geometry)` returns the share of a point or line, from
 * 0 to 1, that lies within `distanceM` of them.
 */
export function createDuplicateIndex(geometries, distanceM) {
  const segments = geometries.flatMap(listSegments);
  if (segments.length === 0) return { measureOverlap: () => 0 };
  const index = new Flatbush(segments.length);
  for (const segment of segments) index.add(...getCoordinatesBbox(segment));
  index.finish();

  function measureOverlap(geometry) {
    const ruler = new CheapRuler(getCoordinatesBbox(geometry.parts)[1], 'meters');
    const isNearIndexedSegment = ({ position }) =>
      index
        .search(...padBbox([...position, ...position], distanceM))
        .some((id) => ruler.pointToSegmentDistance(position, ...segments[id]) <= distanceM);
    const sumWeights = (samples) => samples.reduce((total, { weight }) => total + weight, 0);
    const samples = listSamples(geometry, ruler);
    if (samples.length === 0) return 0;
    return sumWeights(samples.filter(isNearIndexedSegment)) / sumWeights(samples);
  }

  return { measureOverlap };
}
