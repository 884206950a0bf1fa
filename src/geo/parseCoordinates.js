import { convertFromNztm } from './nztm';
import { convertFromTopo50 } from './topo50';

const MAX_DEGREES_TEXT_LENGTH = 80;

// Android puts a marker's position in the `q` parameter, which takes precedence over the path.
const GEO_LINK_PATTERN = /GEO:(?:[-\d.,]+\?Q=)?(-?\d+(?:\.\d+)?), ?(-?\d+(?:\.\d+)?)/g;
const LABEL_PATTERN =
  /\b(LATITUDE, LONGITUDE|LATITUDE|LONGITUDE|LAT|LONG?|LNG|NZTM(2000)?|(NZ)?TOPO ?50|WGS84|GR)(?![A-Z])[:=]?/g;
const TOPO50_PATTERN = /^(?:-?([A-Z]{2} ?\d{2})[ ,:/-]*)?(\d{3})[ ,-]*(\d{3})$/;
const NZTM_NUMBER_PATTERN = /\d[, ]?\d{3}[, ]?\d{3}(?:\.\d+)?/g;
const NZTM_REMAINDER_PATTERN = /^(EASTING|NORTHING|[ENMXY ,;:=/])*$/;
const ANGLE_PATTERN =
  /^([NSEW]?) ?([+-]?)([\d.]+)(?:(?: ?[°:] ?| )([\d.]+)(?:(?: ?[':] ?| )([\d.]+)(?: ?")?|(?: ?')?)|(?: ?°)?) ?([NSEW]?)$/;
const UNSIGNED_INTEGERS_PATTERN = /^[\d ,;/]+$/;
const AXIS_BY_HEMISPHERE = { N: 'latitude', S: 'latitude', E: 'longitude', W: 'longitude' };

function normalizeText(text) {
  return text
    .toUpperCase()
    .replace(/[\u2010-\u2015\u2212]/g, '-')
    .replace(/[\u200B-\u200F\u202A-\u202E\u2066-\u2069]/g, '')
    .replace(/\b(NORTH|SOUTH|EAST|WEST)\b/g, (word) => word[0])
    .replace(/[º˚]/g, '°')
    .replace(/[′’‘´]/g, "'")
    .replace(/[″”“]|''/g, '"')
    .replace(LABEL_PATTERN, ' ')
    .replace(/[\s()[\]{}]+/g, ' ')
    .trim()
    .replace(/[.,;]$/, '');
}

function createPosition(longitude, latitude) {
  return Math.abs(longitude) <= 180 && Math.abs(latitude) <= 90 ? [longitude, latitude] : null;
}

/** Reads the last geo: link, which is how the app's own Share text ends. */
function parseGeoLink(text) {
  const match = [...text.toUpperCase().matchAll(GEO_LINK_PATTERN)].pop();
  if (!match) return null;
  const [latitude, longitude] = [Number(match[1]), Number(match[2])];
  // geo:0,0 is the convention for a link that carries only a search query.
  return latitude === 0 && longitude === 0 ? null : createPosition(longitude, latitude);
}

function parseTopo50([, sheet, eastingFigures, northingFigures]) {
  if (!sheet) return null;
  const position = convertFromTopo50({
    sheet: sheet.replace(' ', ''),
    eastingFigures,
    northingFigures,
  });
  return position && convertFromNztm(position);
}

/**
 * Returns whether a pair could be NZMG, the grid of the NZMS 260 maps. Read as NZTM2000, its values
 * for Fiordland and Southland fall in the sea east of the North Island.
 */
function isPossiblyNzmg({ easting, northing }) {
  return easting > 2100000 || (easting > 2000000 && northing < 5620000);
}

function parseNztm(text, { hasNztmLabel }) {
  const numberTexts = text.match(NZTM_NUMBER_PATTERN) ?? [];
  const remainder = text.replace(NZTM_NUMBER_PATTERN, '');
  if (numberTexts.length !== 2 || !NZTM_REMAINDER_PATTERN.test(remainder)) return null;
  // Every northing in New Zealand exceeds every easting, so the order carries no information.
  const values = numberTexts.map((numberText) => Number(numberText.replace(/[, ]/g, '')));
  const position = { easting: Math.min(...values), northing: Math.max(...values) };
  return isPossiblyNzmg(position) && !hasNztmLabel ? null : convertFromNztm(position);
}

/** Adds degrees, minutes and seconds. Returns `NaN` unless only the last has a fraction. */
function sumSexagesimal(partTexts) {
  const parts = partTexts.filter(Boolean).map(Number);
  const isValid =
    parts.slice(0, -1).every(Number.isInteger) && parts.slice(1).every((part) => part < 60);
  return isValid ? parts.reduce((total, part, index) => total + part / 60 ** index, 0) : NaN;
}

/**
 * Returns `{ degrees, axis, partCount, hasSymbols }`, where `axis` is undefined when the angle could
 * be on either.
 */
function parseAngle(text) {
  const match = ANGLE_PATTERN.exec(text.trim());
  if (!match) return null;
  const [, prefix, sign, degreesText, minutesText, secondsText, suffix] = match;
  const hemisphere = prefix + suffix;
  const magnitude = sumSexagesimal([degreesText, minutesText, secondsText]);
  if (hemisphere.length > 1 || Number.isNaN(magnitude) || /-[NE]/.test(sign + hemisphere)) {
    return null;
  }
  return {
    degrees: /[-SW]/.test(sign + hemisphere) ? -magnitude : magnitude,
    axis: AXIS_BY_HEMISPHERE[hemisphere] ?? (magnitude > 90 ? 'longitude' : undefined),
    partCount: [degreesText, minutesText, secondsText].filter(Boolean).length,
    hasSymbols: /['"]/.test(text),
  };
}

/** Detects an extra number without a symbol, which could be an altitude or an accuracy. */
function hasAmbiguousPart(first, second) {
  const longerAngle = first.partCount > second.partCount ? first : second;
  return first.partCount !== second.partCount && !longerAngle.hasSymbols;
}

function combineAngles(first, second) {
  if (!first || !second || first.axis === second.axis) return null;
  if (hasAmbiguousPart(first, second)) return null;
  const isLongitudeFirst = first.axis === 'longitude' || second.axis === 'latitude';
  const [longitude, latitude] = isLongitudeFirst ? [first, second] : [second, first];
  return createPosition(longitude.degrees, latitude.degrees);
}

/** Tries every split of `text` into two angles, and accepts it only when one reading results. */
function parseDegrees(text) {
  if (text.length > MAX_DEGREES_TEXT_LENGTH || UNSIGNED_INTEGERS_PATTERN.test(text)) return null;
  const positionsByText = new Map();
  for (let index = 1; index < text.length; index += 1) {
    const isInsideNumber = /[\d.][\d.-]/.test(text.slice(index - 1, index + 1));
    if (isInsideNumber) continue;
    const position = combineAngles(
      parseAngle(text.slice(0, index)),
      parseAngle(text.slice(index).replace(/^ ?[,;/]/, '')),
    );
    if (position) positionsByText.set(position.join(), position);
  }
  return positionsByText.size === 1 ? [...positionsByText.values()][0] : null;
}

/**
 * Returns the `[lon, lat]` that `text` gives as degrees, NZTM2000, a Topo50 reference or a geo:
 * link. Returns `null` for any other text, and for text that has more than one reading.
 */
export function parseCoordinates(text) {
  const normalizedText = normalizeText(text);
  const topo50Match = TOPO50_PATTERN.exec(normalizedText);
  if (topo50Match) return parseTopo50(topo50Match);
  const hasNztmLabel = /NZTM/i.test(text);
  return (
    parseGeoLink(text) ??
    parseNztm(normalizedText, { hasNztmLabel }) ??
    parseDegrees(normalizedText)
  );
}

/**
 * Classifies text that `parseCoordinates` rejects: `missingSheet` or `offSheet` for a Topo50
 * reference, `unreadable` for other numbers, with or without a sheet, and otherwise `null`.
 */
export function diagnoseCoordinates(text) {
  const normalizedText = normalizeText(text);
  const topo50Match = TOPO50_PATTERN.exec(normalizedText);
  if (topo50Match) return topo50Match[1] ? 'offSheet' : 'missingSheet';
  const hasOnlyCoordinateCharacters = /^([A-Z]{1,2}\d{2} )?[\dNSEW °'",.;:/+-]+$/.test(
    normalizedText,
  );
  return hasOnlyCoordinateCharacters && /\d/.test(normalizedText) ? 'unreadable' : null;
}
