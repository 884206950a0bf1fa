import { clamp } from '../../geo/clamp';
import { listPolygons } from '../../geo/positions';

/** The side of a thumbnail's square coordinate system. */
export const THUMBNAIL_SIZE = 112;

const CLIP_MARGIN = 8;

/** Returns a function from `[lon, lat]` to whole pixels, clamped to just outside the thumbnail. */
export function createProjection([minLon, minLat, maxLon, maxLat]) {
  const convertToPixel = (fraction) =>
    clamp(Math.round(fraction * THUMBNAIL_SIZE), -CLIP_MARGIN, THUMBNAIL_SIZE + CLIP_MARGIN);
  return ([longitude, latitude]) => [
    convertToPixel((longitude - minLon) / (maxLon - minLon)),
    convertToPixel((maxLat - latitude) / (maxLat - minLat)),
  ];
}

/** Returns SVG path data for `positions`, without the vertices that share a pixel. */
export function createSubpath(positions, project) {
  const vertices = [];
  for (const position of positions) {
    const vertex = project(position).join(' ');
    if (vertex !== vertices[vertices.length - 1]) vertices.push(vertex);
  }
  return vertices.length > 1 ? `M${vertices.join('L')}` : '';
}

export function listRings(geometry) {
  return listPolygons(geometry).flat();
}
