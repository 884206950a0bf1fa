import { measureAreaM2, measureLengthM } from '../../src/geo/measure';
import { simplifyParts } from '../geometry/simplifyParts';
import { hashContent } from '../output/createHashedFile';
import { PublishError } from '../PublishError';
import { readGeometry } from '../sources/readGeometry';
import { listRuleFields, mapProperties, matchesCondition } from './mapProperties';
import { ACCESS_TYPE_IDS } from './propertySchemas';

// With rounding, no boundary moves by more than 1 m.
const FULL_DETAIL_PRECISION = { toleranceM: 0.9, decimalCount: 6 };

function findExclusion(row, source) {
  return source.exclude.find(
    ({ when, unless }) =>
      (!when || matchesCondition(row.properties, when)) &&
      !(unless && matchesCondition(row.properties, unless)),
  );
}

function validateProperties(properties, schema, source) {
  const result = schema.safeParse(properties);
  if (result.success) return result.data;
  const [{ path, message }] = result.error.issues;
  const [name] = path;
  const sourceFields = new Set(listRuleFields(source.fields?.[name] ?? []));
  const origin = sourceFields.size > 0 ? ` (from ${[...sourceFields].join(', ')})` : '';
  const value = JSON.stringify(properties[name]) ?? 'empty';
  throw new PublishError(`field ${name}${origin}: ${message}; the value is ${value}`);
}

function measureGeometry({ kind, parts: coordinates }) {
  if (kind === 'point') return {};
  return kind === 'line'
    ? { lengthM: Math.round(measureLengthM({ type: 'MultiLineString', coordinates })) }
    : { areaM2: Math.round(measureAreaM2({ type: 'MultiPolygon', coordinates })) };
}

/** Agencies renumber GeoJSON ids in each export, so only an unmapped source's ids are used. */
function readSourceId(row, source) {
  if (source.idField) return String(row.properties[source.idField] ?? '');
  return source.fields ? '' : String(row.id ?? '');
}

function convertIncludedRow(row, source, geometry, schema) {
  const mappedProperties = mapProperties(row.properties, source);
  if ('accessType' in schema.shape && !ACCESS_TYPE_IDS.includes(mappedProperties.accessType)) {
    return { skipReason: 'unmapped access class' };
  }
  const parts = simplifyParts(geometry, FULL_DETAIL_PRECISION);
  if (parts.length === 0) return { skipReason: 'degenerate geometry' };
  const properties = {
    ...validateProperties(mappedProperties, schema, source),
    ...measureGeometry(geometry),
  };
  const sourceId = readSourceId(row, source);
  const id = source.idPrefix + (sourceId || hashContent(JSON.stringify(parts)));
  return { feature: { id, isIdDerived: !sourceId, properties, kind: geometry.kind, parts } };
}

/**
 * Returns `{ feature }`, or `{ skipReason, suppressedGeometry? }` for a row that is not published.
 * Throws a `PublishError` for a malformed value.
 */
export function convertRow(row, source, schemaByKind) {
  const exclusion = findExclusion(row, source);
  if (exclusion && !exclusion.suppressDuplicates) return { skipReason: exclusion.reason };
  const geometry = readGeometry(row, source);
  if (geometry.skipReason) return geometry;
  if (exclusion) return { skipReason: exclusion.reason, suppressedGeometry: geometry };
  const schema = schemaByKind[geometry.kind];
  if (!schema) return { skipReason: `the layer has no ${geometry.kind} features` };
  return convertIncludedRow(row, source, geometry, schema);
}
