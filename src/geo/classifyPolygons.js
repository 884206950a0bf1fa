import { padBbox } from './bbox';
import { createPolygonIndex } from './createPolygonIndex';
import { findNearestRingEdge, findNearestUnionEdge, MIN_GAP_M } from './findNearestEdge';

/** The distance around a position within which an edge is reported. */
export const SEARCH_RADIUS_M = 500;

/** The usual error of a mapped rural boundary. */
export const BOUNDARY_ERROR_M = 40;

/** Returns the bbox whose features `classifyPolygons` needs for a position. */
export function getSearchBbox(coordinates, radiusM = SEARCH_RADIUS_M) {
  const [longitude, latitude] = coordinates;
  return padBbox([longitude, latitude, longitude, latitude], radiusM + 2 * MIN_GAP_M);
}

/** Returns the features at the origin of `plane` and the nearest edge of their union. */
function locateOrigin(plane, radiusM) {
  const containingFeatures = [...new Set(plane.findFeaturesAt({ x: 0, y: 0 }))];
  if (containingFeatures.length > 0) {
    return { containingFeatures, edge: findNearestUnionEdge(plane, radiusM) };
  }
  const ringEdge = findNearestRingEdge(plane, radiusM);
  if (ringEdge?.distanceM < MIN_GAP_M / 2) {
    const unionEdge = findNearestUnionEdge(plane, radiusM);
    const isInClosedGap = !unionEdge || unionEdge.distanceM > MIN_GAP_M;
    if (isInClosedGap) return { containingFeatures: [ringEdge.segment.feature], edge: unionEdge };
  }
  return { containingFeatures, edge: ringEdge };
}

function measureEdge(edge) {
  if (!edge || edge.distanceM > SEARCH_RADIUS_M) {
    return { boundaryDistanceM: null, boundaryBearingDeg: null };
  }
  const bearingDeg = (Math.atan2(edge.x, edge.y) * 180) / Math.PI;
  return { boundaryDistanceM: edge.distanceM, boundaryBearingDeg: (bearingDeg + 360) % 360 };
}

/**
 * Relates `coordinates` to the union of the polygons in `features`.
 *
 * `status` is `nearBoundary` within `accuracyM + BOUNDARY_ERROR_M` of the union's edge, otherwise
 * `inside` or `outside`. `nearestFeature` contains the position or has the nearest edge.
 * `boundaryDistanceM` and `boundaryBearingDeg` (true) are `null` beyond `SEARCH_RADIUS_M`.
 */
export function classifyPolygons({ coordinates, accuracyM = 0, features }) {
  const uncertaintyM = accuracyM + BOUNDARY_ERROR_M;
  const radiusM = Math.max(SEARCH_RADIUS_M, uncertaintyM);
  const polygonIndex = createPolygonIndex(features, getSearchBbox(coordinates, radiusM));
  const { containingFeatures, edge } = locateOrigin(polygonIndex.getPlane(coordinates), radiusM);
  const side = containingFeatures.length > 0 ? 'inside' : 'outside';
  return {
    status: edge?.distanceM <= uncertaintyM ? 'nearBoundary' : side,
    containingFeatures,
    nearestFeature: containingFeatures[0] ?? edge?.segment.feature ?? null,
    ...measureEdge(edge),
  };
}
