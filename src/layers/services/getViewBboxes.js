import { containsBbox, getBboxIntersection, scaleBbox } from '../../geo/bbox';
import { WORLD_BBOX } from './featureQueries';

const PADDING_FACTOR = 1.5;
// The gap between East Cape and the Chatham Islands: a narrower view cannot show both.
const ANTIMERIDIAN_GAP_DEG = 4;

/** Converts map bounds, which may wrap or pass 180°, to a bbox that does not cross it. */
function normalizeBounds([west, south, wrappedEast, north]) {
  const east = wrappedEast < west ? wrappedEast + 360 : wrappedEast;
  const shift = 360 * Math.round((west + east) / 720);
  const bbox = [west - shift, south, east - shift, north];
  const isCrossing = bbox[0] < -180 || bbox[2] > 180;
  if (isCrossing && east - west > ANTIMERIDIAN_GAP_DEG) return [-180, south, 180, north];
  return getBboxIntersection(bbox, WORLD_BBOX);
}

/**
 * Returns `{ zoom, bbox, paddedBbox }` for a map `viewport`. The `previous` padded bbox is kept
 * while it holds the view at the same whole zoom, so that a short pan redraws nothing.
 */
export function getViewBboxes(viewport, previous) {
  const zoom = Math.floor(viewport.zoom);
  const bbox = normalizeBounds(viewport.bbox);
  const isReusable = previous?.zoom === zoom && containsBbox(previous.paddedBbox, bbox);
  const paddedBbox = isReusable ? previous.paddedBbox : scaleBbox(bbox, PADDING_FACTOR);
  return { zoom, bbox, paddedBbox };
}
