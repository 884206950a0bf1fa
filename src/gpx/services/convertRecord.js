import { gpx, kml } from '@tmcw/togeojson';
import { Parser } from 'htmlparser2';

import { parseDegrees, splitKmlTuples } from './createRecordParser';
import { EXTENSION_TAG } from './gpxExtension';

const LINE_BREAK_TAGS = ['br', 'p', 'div', 'tr', 'li'];
const HIDDEN_TAGS = ['script', 'style'];

function getChildText(element, tagName) {
  return Array.from(element.childNodes).find((node) => node.tagName === tagName)?.textContent;
}

function readExtension(document) {
  const element = document.getElementsByTagName(EXTENSION_TAG)[0];
  const attributes = Array.from(element?.attributes ?? []);
  return Object.fromEntries(attributes.map(({ name, value }) => [name, value]));
}

function convertHtmlToText(html) {
  let text = '';
  let isHidden = false;
  const parser = new Parser({
    ontext(chunk) {
      if (!isHidden) text += chunk;
    },
    onopentagname(tagName) {
      isHidden = HIDDEN_TAGS.includes(tagName);
      if (LINE_BREAK_TAGS.includes(tagName)) text += '\n';
    },
    onclosetag(tagName) {
      isHidden = false;
      if (tagName === 'td') text += ' ';
    },
  });
  parser.end(html);
  return text.replace(/\n\s+/g, '\n');
}

function convertGpxLine({ document, lines }) {
  const name = getChildText(document.documentElement, 'name');
  return [{ type: 'route', name, lines, extension: readExtension(document) }];
}

function convertGpxWaypoint({ document }) {
  const element = document.documentElement;
  const { name, desc, cmt, sym } = gpx(document).features[0]?.properties ?? {};
  // Garmin devices repeat the comment as the description.
  const note = [...new Set([desc, cmt])].filter(Boolean).join('\n');
  const coordinates = ['lon', 'lat'].map((axis) => parseDegrees(element.getAttribute(axis)));
  return [
    { type: 'waypoint', name, note, symbol: sym, coordinates, extension: readExtension(document) },
  ];
}

function convertKmlPlacemark({ document, lines: streamedLines }) {
  // togeojson separates tuples at any whitespace.
  for (const element of Array.from(document.getElementsByTagName('coordinates'))) {
    element.textContent = splitKmlTuples(element.textContent).join(' ');
  }
  const { geometry, properties } = kml(document, { skipNullGeometry: false }).features[0];
  const geometries = geometry ? (geometry.geometries ?? [geometry]) : [];
  const listCoordinates = (type) =>
    geometries.filter((part) => part.type === type).map((part) => part.coordinates);

  const name = getChildText(document.documentElement, 'name');
  const note = convertHtmlToText(properties.description ?? '');
  const rings = listCoordinates('Polygon').flat();
  const lines = [...streamedLines, ...rings];
  const route = { type: 'route', name, lines, isPolygon: rings.length > 0 };
  const waypoints = listCoordinates('Point').map((coordinates) => ({
    type: 'waypoint',
    name,
    note,
    coordinates,
  }));
  // A placemark without geometry becomes an empty route, which is counted as skipped.
  return lines.length === 0 && waypoints.length > 0 ? waypoints : [route, ...waypoints];
}

const CONVERTERS = {
  rte: convertGpxLine,
  trk: convertGpxLine,
  wpt: convertGpxWaypoint,
  Placemark: convertKmlPlacemark,
};

/**
 * Returns the unvalidated items of a record from `createRecordParser`:
 * `{ type: 'route', name, lines, isPolygon, extension }` and
 * `{ type: 'waypoint', name, note, symbol, coordinates, extension }`.
 */
export function convertRecord(record) {
  return CONVERTERS[record.document.documentElement.tagName](record);
}
