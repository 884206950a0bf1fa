import { isSamePosition } from './positions';
import { buildRingTree, visitSegments } from './ringTree';

function getOrientation(from, to, position) {
  return Math.sign(
    (to[0] - from[0]) * (position[1] - from[1]) - (to[1] - from[1]) * (position[0] - from[0]),
  );
}

function straddlesLine(from, to, start, end) {
  return getOrientation(from, to, start) * getOrientation(from, to, end) <= 0;
}

/** Tests the segment from `start` to `end` against each non-adjacent segment of `ringTree`. */
function intersectsRing(ringTree, start, end) {
  const bbox = [
    Math.min(start[0], end[0]),
    Math.min(start[1], end[1]),
    Math.max(start[0], end[0]),
    Math.max(start[1], end[1]),
  ];
  let hasIntersection = false;
  // The bboxes of the two segments overlap, so collinear segments intersect.
  visitSegments(ringTree, bbox, (from, to) => {
    const isSameOrAdjacent = from === start || from === end || to === start;
    if (isSameOrAdjacent) return;
    hasIntersection ||= straddlesLine(start, end, from, to) && straddlesLine(from, to, start, end);
  });
  return hasIntersection;
}

/** Returns whether `ring` (last position equal to the first) crosses or touches itself. */
export function hasSelfIntersection(ring) {
  const vertices = ring.filter(
    (position, index) => index > 0 && !isSamePosition(position, ring[index - 1]),
  );
  if (vertices.length < 4) return false;

  const ringTree = buildRingTree(vertices);
  // There is no tree for collinear vertices, whose segments must overlap.
  if (!ringTree) return true;
  return vertices.some((start, index) =>
    intersectsRing(ringTree, start, vertices[(index + 1) % vertices.length]),
  );
}
