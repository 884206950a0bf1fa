import { measureLineLengthM } from '../../geo/measure';
import { convertToGeometry } from './routeGeometry';

function createShapeCollection(lines, positions) {
  const geometries = [
    { type: 'MultiLineString', coordinates: lines.filter((line) => line.length > 1) },
    { type: 'MultiPoint', coordinates: positions },
  ];
  return {
    type: 'FeatureCollection',
    features: geometries
      .filter(({ coordinates }) => coordinates.length > 0)
      .map((geometry) => ({ type: 'Feature', properties: {}, geometry })),
  };
}

/** Returns the one or two segments that meet at vertex `index`, with it at `position`. */
function getAdjacentLine({ vertices, closed }, index, position) {
  const getVertex = (vertexIndex) =>
    vertices[closed ? (vertexIndex + vertices.length) % vertices.length : vertexIndex];
  return [getVertex(index - 1), position, getVertex(index + 1)].filter(Boolean);
}

function listStationaryLines(shape, dragIndex) {
  if (dragIndex === null) return convertToGeometry(shape).lines;
  const before = shape.vertices.slice(0, dragIndex);
  const after = shape.vertices.slice(dragIndex + 1);
  return shape.closed ? [after.concat(before)] : [before, after];
}

/**
 * Returns the GeoJSON of `shape` with a handle at each of `handleIndexes`. Unless `dragIndex` is
 * null, that vertex and its segments are left out.
 */
export function createShapeFeatures(shape, handleIndexes, dragIndex) {
  const handlePositions = handleIndexes
    .filter((index) => index !== dragIndex)
    .map((index) => shape.vertices[index]);
  return createShapeCollection(listStationaryLines(shape, dragIndex), handlePositions);
}

/** Returns the GeoJSON of the dragged vertex and its segments: all that one drag frame redraws. */
export function createDragFeatures(shape, drag) {
  if (!drag) return createShapeCollection([], []);
  return createShapeCollection(
    [getAdjacentLine(shape, drag.index, drag.position)],
    [drag.position],
  );
}

/** Returns how much longer `drag` makes `shape`. */
export function measureDragLengthChangeM(shape, drag) {
  if (!drag) return 0;
  const measureAt = (position) => measureLineLengthM(getAdjacentLine(shape, drag.index, position));
  return measureAt(drag.position) - measureAt(shape.vertices[drag.index]);
}
