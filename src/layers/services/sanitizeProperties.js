import { isWebUrl } from '../../fileStore/isWebUrl';

const isText = (value) => typeof value === 'string' && value !== '';

function parseText(value) {
  if (typeof value === 'number') return String(value);
  return isText(value) ? value : undefined;
}

function parseNumber(value) {
  return Number.isFinite(value) ? value : undefined;
}

function parseTextList(value) {
  const items = [value].flat().filter(isText);
  return items.length > 0 ? items : undefined;
}

function parseDisplayValue(value) {
  if (Array.isArray(value)) return parseTextList(value);
  return isText(value) || typeof value === 'boolean' ? value : parseNumber(value);
}

// Properties that the app computes with have a fixed type; any other is only displayed.
const PARSERS_BY_NAME = new Map([
  ['title', parseText],
  ['description', parseText],
  ['locality', parseText],
  ['category', parseText],
  ['huntingStatus', parseText],
  ['blockType', parseText],
  ['areaM2', parseNumber],
  ['lengthM', parseNumber],
  ['species', parseTextList],
  ['facilities', parseTextList],
  ['activities', parseTextList],
  ['isClosed', (value) => (typeof value === 'boolean' ? value : undefined)],
  ['webUrl', (value) => (isWebUrl(value) ? value : undefined)],
  ['photoUrls', () => undefined],
  ['photoCredits', () => undefined],
]);

/** Keeps the http and https photos, each with the credit at its own index. */
function sanitizePhotos({ photoUrls, photoCredits }) {
  const credits = [photoCredits].flat();
  const photos = [photoUrls]
    .flat()
    .map((url, index) => ({ url, credit: parseText(credits[index]) ?? '' }))
    .filter((photo) => isWebUrl(photo.url));
  if (photos.length === 0) return {};
  return {
    photoUrls: photos.map((photo) => photo.url),
    ...(photoCredits && { photoCredits: photos.map((photo) => photo.credit) }),
  };
}

/** Returns flat `properties` without empty values, values of the wrong type and unsafe links. */
export function sanitizeProperties(properties) {
  const sanitized = properties.photoUrls ? sanitizePhotos(properties) : {};
  for (const name of Object.keys(properties)) {
    const value = (PARSERS_BY_NAME.get(name) ?? parseDisplayValue)(properties[name]);
    if (value !== undefined && name !== '__proto__') sanitized[name] = value;
  }
  return sanitized;
}
