// Finds the edge of a union of polygons without computing the union, which is slow and fails on
// invalid rings. Part of a ring is on that edge when a disc of diameter MIN_GAP_M can touch it
// without overlapping any polygon. The centres of the touching discs lie on a box around each
// segment, so the search keeps the parts of that box that are clear of every ring and outside every
// polygon. A line between adjoining polygons has no such part, nor has a gap narrower than the disc.

import {
  findClearIntervals,
  findNearestFraction,
  findNearestPoint,
  getPointAt,
  getSegmentLength,
  getSubsegment,
} from './planarSegments';

/** A gap between polygons that is narrower than this is treated as closed. */
export const MIN_GAP_M = 4;

const DISC_RADIUS_M = MIN_GAP_M / 2;
const TOUCH_TOLERANCE_M = 0.01;
const FIRST_SEARCH_RADIUS_M = 32;
const ORIGIN = { x: 0, y: 0, dx: 0, dy: 0 };

function createEdge({ x, y }, segment) {
  return { x, y, distanceM: Math.sqrt(x * x + y * y), segment };
}

function selectNearerEdge(first, second) {
  return !first || (second && second.distanceM < first.distanceM) ? second : first;
}

/** Returns the two long sides of the box around `segment`, and the side behind its start. */
function listBoxSides(segment) {
  const scale = DISC_RADIUS_M / getSegmentLength(segment);
  const alongX = segment.dx * scale;
  const alongY = segment.dy * scale;
  const left = { x: segment.x - alongX - alongY, y: segment.y - alongY + alongX };
  const right = { x: segment.x - alongX + alongY, y: segment.y - alongY - alongX };
  return [
    { x: left.x, y: left.y, dx: segment.dx + alongX, dy: segment.dy + alongY },
    { x: right.x, y: right.y, dx: segment.dx + alongX, dy: segment.dy + alongY },
    { x: left.x, y: left.y, dx: right.x - left.x, dy: right.y - left.y },
  ];
}

/** Limits a long `segment` to `distanceM` on each side of its nearest point to the origin. */
function trimSegment(segment, distanceM) {
  const fraction = findNearestFraction(segment, ORIGIN);
  const margin = distanceM / getSegmentLength(segment);
  return getSubsegment(segment, {
    start: Math.max(0, fraction - margin),
    end: Math.min(1, fraction + margin),
  });
}

/** Returns the nearest point of `segment` that is on the edge of the union, or `null`. */
function findExposedEdge(plane, segment, maxDistanceM) {
  const trimmedSegment = trimSegment(segment, maxDistanceM);
  const neighbours = plane.findSegmentsNear(trimmedSegment, DISC_RADIUS_M * (1 + Math.SQRT2));
  return listBoxSides(trimmedSegment)
    .flatMap((side) =>
      findClearIntervals(side, neighbours, DISC_RADIUS_M - TOUCH_TOLERANCE_M).map((interval) =>
        getSubsegment(side, interval),
      ),
    )
    .filter((discCenters) => plane.findFeaturesAt(getPointAt(discCenters, 0.5)).length === 0)
    .map((discCenters) => findNearestPoint(segment, findNearestPoint(discCenters, ORIGIN)))
    .map((point) => createEdge(point, segment))
    .reduce(selectNearerEdge, null);
}

/** Returns the nearest point of each segment from `minDistanceM` to `maxDistanceM`, nearest first. */
function listCandidates(plane, minDistanceM, maxDistanceM) {
  return plane
    .findSegmentsNear(ORIGIN, maxDistanceM)
    .map((segment) => createEdge(findNearestPoint(segment, ORIGIN), segment))
    .filter(({ distanceM }) => distanceM >= minDistanceM && distanceM <= maxDistanceM)
    .sort((first, second) => first.distanceM - second.distanceM);
}

/** Doubles the search radius until no unvisited segment can be nearer than the best edge. */
function searchOutwards(plane, maxDistanceM, getEdge) {
  let nearestEdge = null;
  let innerRadiusM = 0;
  while (innerRadiusM < (nearestEdge?.distanceM ?? maxDistanceM)) {
    const outerRadiusM = Math.max(innerRadiusM * 2, FIRST_SEARCH_RADIUS_M);
    for (const candidate of listCandidates(plane, innerRadiusM, outerRadiusM)) {
      if (candidate.distanceM > (nearestEdge?.distanceM ?? maxDistanceM)) break;
      const edge = getEdge(candidate);
      if (edge?.distanceM <= maxDistanceM) nearestEdge = selectNearerEdge(nearestEdge, edge);
    }
    innerRadiusM = outerRadiusM;
  }
  return nearestEdge;
}

/**
 * Returns `{ x, y, distanceM, segment }` for the point of any ring that is nearest to the origin of
 * `plane`, or `null` beyond `maxDistanceM`.
 */
export function findNearestRingEdge(plane, maxDistanceM) {
  return searchOutwards(plane, maxDistanceM, (candidate) => candidate);
}

/** Like `findNearestRingEdge`, but only for the edge of all polygons taken together. */
export function findNearestUnionEdge(plane, maxDistanceM) {
  return searchOutwards(plane, maxDistanceM, ({ segment }) =>
    findExposedEdge(plane, segment, maxDistanceM),
  );
}
