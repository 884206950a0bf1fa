import Flatbush from 'flatbush';

function getOrientation(from, to, position) {
  return Math.sign(
    (to[0] - from[0]) * (position[1] - from[1]) - (to[1] - from[1]) * (position[0] - from[0]),
  );
}

/** Tests two segments whose bboxes overlap, so collinear segments intersect. */
function intersectsSegment([firstStart, firstEnd], [secondStart, secondEnd]) {
  const straddlesLine = (from, to, start, end) =>
    getOrientation(from, to, start) * getOrientation(from, to, end) <= 0;
  return (
    straddlesLine(firstStart, firstEnd, secondStart, secondEnd) &&
    straddlesLine(secondStart, secondEnd, firstStart, firstEnd)
  );
}

function getSegmentBbox([start, end]) {
  return [
    Math.min(start[0], end[0]),
    Math.min(start[1], end[1]),
    Math.max(start[0], end[0]),
    Math.max(start[1], end[1]),
  ];
}

/** Returns whether `ring` (last position equal to the first) crosses or touches itself. */
export function hasSelfIntersection(ring) {
  const segments = ring
    .slice(1)
    .map((end, index) => [ring[index], end])
    .filter(([start, end]) => start[0] !== end[0] || start[1] !== end[1]);
  if (segments.length < 4) return false;

  const spatialIndex = new Flatbush(segments.length);
  segments.forEach((segment) => spatialIndex.add(...getSegmentBbox(segment)));
  spatialIndex.finish();

  return segments.some((segment, index) =>
    spatialIndex.search(...getSegmentBbox(segment)).some((otherIndex) => {
      const indexGap = otherIndex - index;
      const isAdjacent = indexGap === 1 || indexGap === segments.length - 1;
      return indexGap > 0 && !isAdjacent && intersectsSegment(segment, segments[otherIndex]);
    }),
  );
}
