import { DOMImplementation } from '@xmldom/xmldom';
import { Parser } from 'htmlparser2';

import { EXTENSION_TAG } from './gpxExtension';
import { ImportError } from './ImportError';

const RECORD_TAGS_BY_FORMAT = new Map([
  ['gpx', ['wpt', 'rte', 'trk']],
  ['kml', ['Placemark']],
]);
const LINE_TAGS = ['rte', 'trkseg', 'Track', 'LineString'];
// `rpt` is a point of the path that Garmin BaseCamp calculates between two route points.
const GPX_POINT_TAGS = ['trkpt', 'rtept', 'rpt'];

function removePrefix(tagName) {
  return tagName === EXTENSION_TAG ? tagName : tagName.slice(tagName.indexOf(':') + 1);
}

/** Parses a GPX `lat` or `lon`. Writers that follow a Windows locale use a decimal comma. */
export function parseDegrees(text) {
  return text?.trim() ? Number(text.replace(',', '.')) : NaN;
}

/** Splits KML coordinates at whitespace, except after a comma, where Google Earth allows it. */
export function splitKmlTuples(text) {
  return text.replace(/,\s+/g, ',').split(/\s+/);
}

/** Builds one record from parser events. The points of a line go into `lines`, not the DOM. */
function createRecordBuilder() {
  const document = new DOMImplementation().createDocument(null, null);
  const lines = [];
  let parentNode = document;
  let skippedDepth = 0;
  let pendingText = '';

  function flushText() {
    if (pendingText) parentNode.appendChild(document.createTextNode(pendingText));
    pendingText = '';
  }

  const addPosition = (position) => lines[lines.length - 1].push(position);

  const isInLineCoordinates = () =>
    parentNode.tagName === 'coordinates' && parentNode.parentNode.tagName === 'LineString';

  function addKmlTuples(tuples) {
    tuples.filter(Boolean).forEach((tuple) => addPosition(tuple.split(',').map(parseFloat)));
  }

  function openElement(tagName, attributes) {
    const isGpxPoint = GPX_POINT_TAGS.includes(tagName) && lines.length > 0;
    const isInKmlTrack = parentNode.tagName === 'Track';
    if (isGpxPoint) addPosition([parseDegrees(attributes.lon), parseDegrees(attributes.lat)]);
    if (isGpxPoint || isInKmlTrack || skippedDepth > 0) {
      skippedDepth += 1;
      pendingText = '';
      return;
    }
    if (LINE_TAGS.includes(tagName)) lines.push([]);
    flushText();
    const element = document.createElement(tagName);
    Object.entries(attributes).forEach(([name, value]) => element.setAttribute(name, value));
    parentNode = parentNode.appendChild(element);
  }

  function closeElement(tagName) {
    if (skippedDepth > 0) {
      if (tagName === 'coord') addPosition(pendingText.trim().split(/\s+/).map(parseDegrees));
      skippedDepth -= 1;
      pendingText = '';
      return;
    }
    if (isInLineCoordinates()) {
      addKmlTuples([pendingText]);
      pendingText = '';
    }
    flushText();
    parentNode = parentNode.parentNode;
  }

  function appendText(text) {
    pendingText += text;
    if (!isInLineCoordinates()) return;
    const tuples = splitKmlTuples(pendingText);
    // The last tuple may continue in the next chunk.
    pendingText = tuples.pop();
    addKmlTuples(tuples);
  }

  return {
    openElement,
    closeElement,
    appendText,
    getCompleteRecord: () => (parentNode === document ? { document, lines } : null),
  };
}

/**
 * Creates a streaming GPX and KML parser, with `write(text)` and `finish()`.
 * It calls `onRecord({ document, lines })` for each waypoint, route, track and placemark, where
 * `document` is a DOM of that element alone, without namespace prefixes. One DOM of a whole track
 * file would block Hermes for seconds and take hundreds of megabytes.
 */
export function createRecordParser(onRecord) {
  let recordTags = null;
  let recordBuilder = null;
  let depth = 0;

  function handleOpenTag(qualifiedName, attributes) {
    const tagName = removePrefix(qualifiedName);
    recordTags ??= RECORD_TAGS_BY_FORMAT.get(tagName);
    if (!recordTags) {
      throw new ImportError('unsupported', `Root element is <${tagName}>; expected gpx or kml.`);
    }
    depth += 1;
    if (!recordBuilder && recordTags.includes(tagName)) recordBuilder = createRecordBuilder();
    recordBuilder?.openElement(tagName, attributes);
  }

  function handleCloseTag(qualifiedName) {
    depth -= 1;
    recordBuilder?.closeElement(removePrefix(qualifiedName));
    const record = recordBuilder?.getCompleteRecord();
    if (!record) return;
    recordBuilder = null;
    onRecord(record);
  }

  const parser = new Parser(
    {
      onopentag: handleOpenTag,
      onclosetag: handleCloseTag,
      ontext: (text) => recordBuilder?.appendText(text),
    },
    { xmlMode: true },
  );

  /** Parses the next chunk. The first chunk must contain the root element's start tag. */
  function write(text) {
    parser.write(text);
    if (!recordTags) throw new ImportError('unsupported', 'The first chunk has no root element.');
  }

  function finish() {
    if (depth > 0) throw new ImportError('malformed', `The file ends inside ${depth} elements.`);
  }

  return { write, finish };
}
