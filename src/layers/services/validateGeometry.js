// Hand-written rather than a Zod schema: it runs once per vertex, on an engine without a JIT.

function isPosition(value) {
  if (!Array.isArray(value)) return false;
  const longitude = value[0];
  const latitude = value[1];
  return (
    typeof longitude === 'number' &&
    typeof latitude === 'number' &&
    longitude >= -180 &&
    longitude <= 180 &&
    latitude >= -90 &&
    latitude <= 90
  );
}

function isListOf(value, minLength, isMember) {
  return Array.isArray(value) && value.length >= minLength && value.every(isMember);
}

function isLine(value) {
  return isListOf(value, 2, isPosition);
}

function isRing(value) {
  if (!isListOf(value, 4, isPosition)) return false;
  const lastPosition = value[value.length - 1];
  return value[0][0] === lastPosition[0] && value[0][1] === lastPosition[1];
}

function isPolygon(value) {
  return isListOf(value, 1, isRing);
}

const RULES_BY_TYPE = new Map([
  ['Point', { geometryType: 'point', isValid: isPosition }],
  ['LineString', { geometryType: 'line', isValid: isLine }],
  ['MultiLineString', { geometryType: 'line', isValid: (value) => isListOf(value, 1, isLine) }],
  ['Polygon', { geometryType: 'polygon', isValid: isPolygon }],
  ['MultiPolygon', { geometryType: 'polygon', isValid: (value) => isListOf(value, 1, isPolygon) }],
]);

export const GEOMETRY_TYPES = ['polygon', 'line', 'point'];

/** Returns `point`, `line` or `polygon` for a well-formed WGS84 geometry, otherwise `null`. */
export function validateGeometry(geometry) {
  const rule = RULES_BY_TYPE.get(geometry?.type);
  return rule?.isValid(geometry.coordinates) ? rule.geometryType : null;
}
