import { intersectsBbox } from '../../geo/bbox';

// Limits on the checks that run without the user opening a route.
const MIN_ZOOM = 10;
const MAX_ROUTE_COUNT = 5;
const MAX_LENGTH_M = 100000;
const MAX_POSITION_COUNT = 10000;

/** Returns the ids of the newest visible routes in `viewport` that are cheap enough to check. */
export function listNearbyRouteIds(routes, viewport) {
  if (viewport.zoom < MIN_ZOOM) return [];
  return routes
    .filter(({ visible, bbox }) => visible && intersectsBbox(bbox, viewport.bbox))
    .filter(
      ({ lengthM, vertexCount }) => lengthM <= MAX_LENGTH_M && vertexCount <= MAX_POSITION_COUNT,
    )
    .slice(0, MAX_ROUTE_COUNT)
    .map(({ id }) => id);
}
