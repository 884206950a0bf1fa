import { getCoordinatesBbox } from '../../geo/bbox';
import { hasSelfIntersection } from '../../geo/hasSelfIntersection';
import { measureAreaM2, measureLengthM } from '../../geo/measure';
import { isSamePosition } from '../../geo/positions';

// A route's geometry is `{ lines, closed }`. A drawn route has one line; an imported track has one
// for each segment. A closed route has one line, whose last position repeats the first.

export const MIN_VERTEX_COUNT = 2;
export const MIN_CLOSED_VERTEX_COUNT = 3;
export const MAX_VERTEX_COUNT = 500;

/** Returns the `{ lines, closed }` geometry of a drawing's `{ vertices, closed }`. */
export function convertToGeometry({ vertices, closed }) {
  if (vertices.length < MIN_VERTEX_COUNT) return { lines: [], closed: false };
  return { lines: [closed ? [...vertices, vertices[0]] : vertices], closed };
}

/** The inverse of `convertToGeometry`, for a geometry of one line. */
export function convertToShape({ lines: [line], closed }) {
  return { vertices: closed ? line.slice(0, -1) : line, closed };
}

export function convertToMultiLineString(lines) {
  return { type: 'MultiLineString', coordinates: lines };
}

/** Returns whether `lines` is one ring of at least 3 vertices. */
export function isRing(lines) {
  const [line] = lines;
  return (
    lines.length === 1 &&
    line.length > MIN_CLOSED_VERTEX_COUNT &&
    isSamePosition(line[0], line[line.length - 1])
  );
}

/** Measures a geometry. `areaM2` is `null` when it is open or intersects itself. */
export function measureGeometry({ lines, closed }) {
  const hasArea = closed && !hasSelfIntersection(lines[0]);
  return {
    lengthM: measureLengthM(convertToMultiLineString(lines)),
    areaM2: hasArea ? measureAreaM2({ type: 'Polygon', coordinates: lines }) : null,
    vertexCount: lines.reduce((count, line) => count + line.length, closed ? -1 : 0),
    lineCount: lines.length,
    bbox: getCoordinatesBbox(lines),
  };
}

/** Returns whether the measure tool can edit `route`; any other route is a view-only track. */
export function isEditableRoute({ lineCount, vertexCount }) {
  return lineCount === 1 && vertexCount <= MAX_VERTEX_COUNT;
}
