import { getCoordinatesBbox, padBbox } from '../../geo/bbox';
import { createPolygonIndex } from '../../geo/createPolygonIndex';
import { MIN_GAP_M } from '../../geo/findNearestEdge';
import {
  clipToBox,
  findClearIntervals,
  findCrossingFraction,
  getPointAt,
  invertIntervals,
} from '../../geo/planarSegments';
import { interpolatePosition } from '../../geo/positions';
import { filterAccessFeatures, listAccessTypeIds } from '../accessTypes';
import { listRouteLegs } from './listRouteLegs';

/** A stretch outside access land but within this distance of it is `nearEdge`. */
const NEAR_EDGE_DISTANCE_M = 20;

const MIN_STRETCH_LENGTH_M = 0.001;

/** Returns the bbox whose features `classifyLegs` needs for `legs`. */
export function getLegsBbox(legs) {
  return padBbox(
    getCoordinatesBbox(legs.map(({ from, to }) => [from, to])),
    NEAR_EDGE_DISTANCE_M + 1,
  );
}

/** Cuts the range 0 to 1 at `fractions` and returns the intervals in order. */
function cutIntervals(fractions) {
  const cuts = [0, 1].concat(fractions).sort((first, second) => first - second);
  return cuts.slice(1).map((end, index) => ({ start: cuts[index], end }));
}

function listEndFractions(intervals) {
  return intervals.flatMap(({ start, end }) => [start, end]);
}

function includesFraction(intervals, fraction) {
  return intervals.some(({ start, end }) => fraction >= start && fraction <= end);
}

/** Returns the intervals of `leg` that are outside every one of `missingBboxes`. */
function findKnownIntervals({ from, to }, missingBboxes) {
  const segment = { x: from[0], y: from[1], dx: to[0] - from[0], dy: to[1] - from[1] };
  return invertIntervals(missingBboxes.map((bbox) => clipToBox(segment, bbox)).filter(Boolean));
}

/** Splits `leg` wherever its class can change and returns `{ start, end, status, accessType }`. */
function classifyLeg(leg, polygonIndex, missingBboxes) {
  const plane = polygonIndex.getPlane(leg.from);
  const segment = plane.projectSegment(leg.from, leg.to);
  const ringSegments = plane.findSegmentsNear(segment, NEAR_EDGE_DISTANCE_M);
  const knownIntervals = findKnownIntervals(leg, missingBboxes);
  const farIntervals = findClearIntervals(segment, ringSegments, NEAR_EDGE_DISTANCE_M);
  const crossings = ringSegments
    .map((ringSegment) => findCrossingFraction(segment, ringSegment))
    .filter((fraction) => fraction !== null);

  const classifyInterval = ({ start, end }) => {
    const middle = (start + end) / 2;
    if (!includesFraction(knownIntervals, middle)) {
      return { start, end, status: 'unknown', accessType: null };
    }
    const features = plane.findFeaturesAt(getPointAt(segment, middle));
    if (features.length > 0) {
      return { start, end, status: 'access', accessType: listAccessTypeIds(features)[0] };
    }
    const status = includesFraction(farIntervals, middle) ? 'none' : 'nearEdge';
    return { start, end, status, accessType: null };
  };

  return cutIntervals(crossings.concat(listEndFractions(knownIntervals.concat(farIntervals))))
    .filter(({ start, end }) => (end - start) * leg.lengthM > MIN_STRETCH_LENGTH_M)
    .map(classifyInterval);
}

/** Classifies `legs` and returns pieces `{ lineIndex, status, accessType, from, to, lengthM }`. */
export function classifyLegs({ legs, features, missingBboxes }) {
  if (legs.length === 0) return [];
  const polygonIndex = createPolygonIndex(filterAccessFeatures(features), getLegsBbox(legs));
  return legs.flatMap((leg) =>
    classifyLeg(leg, polygonIndex, missingBboxes).map(({ start, end, status, accessType }) => ({
      lineIndex: leg.lineIndex,
      status,
      accessType,
      from: interpolatePosition(leg, start),
      to: interpolatePosition(leg, end),
      lengthM: (end - start) * leg.lengthM,
    })),
  );
}

function isSameLine(first, second) {
  return first?.lineIndex === second.lineIndex;
}

/** Tests whether `gap` only crosses a sliver between `previous` and `next`, which both have access. */
function isClosedGap(previous, gap, next) {
  return (
    next.status === 'access' &&
    isSameLine(previous, next) &&
    previous.status === 'access' &&
    gap.status === 'nearEdge' &&
    gap.lengthM < MIN_GAP_M
  );
}

/** Appends `pieces` to `stretches` in place, joining consecutive ones of the same class. */
export function appendPieces(stretches, pieces) {
  pieces.forEach((piece) => {
    if (isClosedGap(stretches[stretches.length - 2], stretches[stretches.length - 1], piece)) {
      const gap = stretches.pop();
      const previous = stretches[stretches.length - 1];
      previous.coordinates.push(...gap.coordinates.slice(1));
      previous.lengthM += gap.lengthM;
    }
    const { lineIndex, status, accessType, from, to, lengthM } = piece;
    const last = stretches[stretches.length - 1];
    if (isSameLine(last, piece) && last.status === status && last.accessType === accessType) {
      last.coordinates.push(to);
      last.lengthM += lengthM;
    } else {
      stretches.push({ lineIndex, status, accessType, coordinates: [from, to], lengthM });
    }
  });
}

/** Returns `stretches` with their total length by status and by access type. */
export function summarizeStretches(stretches) {
  const lengthByStatus = { access: 0, nearEdge: 0, none: 0, unknown: 0 };
  const lengthByAccessType = {};
  stretches.forEach(({ status, accessType, lengthM }) => {
    lengthByStatus[status] += lengthM;
    if (accessType)
      lengthByAccessType[accessType] = (lengthByAccessType[accessType] ?? 0) + lengthM;
  });
  return { stretches, lengthByStatus, lengthByAccessType };
}

/**
 * Splits `lines` (arrays of `[lon, lat]`) into stretches with a `status` of `access`, `nearEdge`,
 * `none` or `unknown`. A stretch inside `missingBboxes` is `unknown` whatever `features` holds.
 * Returns `{ stretches, lengthByStatus, lengthByAccessType }`, with lengths in metres.
 */
export function classifyRouteAccess({ lines, features, missingBboxes = [] }) {
  const stretches = [];
  const legs = lines.flatMap(listRouteLegs);
  appendPieces(stretches, classifyLegs({ legs, features, missingBboxes }));
  return summarizeStretches(stretches);
}
