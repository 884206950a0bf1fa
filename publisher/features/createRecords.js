import { getCoordinatesBbox } from '../../src/geo/bbox';
import { measureAreaM2, measureLengthM } from '../../src/geo/measure';

function listGeometries({ kind, parts }) {
  if (kind === 'point') return parts.map((coordinates) => ({ type: 'Point', coordinates }));
  if (kind === 'polygon') return parts.map((coordinates) => ({ type: 'Polygon', coordinates }));
  if (parts.length > 1) return [{ type: 'MultiLineString', coordinates: parts }];
  return parts.map((coordinates) => ({ type: 'LineString', coordinates }));
}

/** Returns the side of the square of equal area for a polygon, and the length for a line. */
function measureSizeM(kind, geometry) {
  if (kind === 'polygon') return Math.sqrt(measureAreaM2(geometry));
  return kind === 'line' ? measureLengthM(geometry) : 0;
}

/**
 * Serialises a feature as records: one per point or polygon part, and one for all parts of a line.
 * A record holds its GeoJSON as `text`, which takes far less memory than nested arrays.
 */
export function createRecords({ id, properties, kind, parts }) {
  return listGeometries({ kind, parts }).map((geometry) => {
    const text = JSON.stringify({ type: 'Feature', id, properties, geometry });
    const bbox = getCoordinatesBbox(geometry.coordinates);
    return {
      id,
      kind,
      title: properties.title,
      text,
      byteCount: Buffer.byteLength(text),
      bbox,
      extentDegrees: Math.max(bbox[2] - bbox[0], bbox[3] - bbox[1]),
      sizeM: measureSizeM(kind, geometry),
    };
  });
}

/** Returns the `{ id, properties, kind, parts }` that `record` serialises. */
export function parseRecord({ kind, text }) {
  const { id, properties, geometry } = JSON.parse(text);
  const parts = geometry.type.startsWith('Multi') ? geometry.coordinates : [geometry.coordinates];
  return { id, properties, kind, parts };
}

/** Returns the bbox that contains every record. */
export function getRecordsBbox(records) {
  return getCoordinatesBbox(records.map(({ bbox }) => [bbox.slice(0, 2), bbox.slice(2)]));
}

/** Orders records by id, so that output does not depend on the order of source rows. */
export function compareIds(first, second) {
  return Number(first.id > second.id) - Number(first.id < second.id);
}
