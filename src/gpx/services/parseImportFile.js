import '@kayahr/text-encoding/encodings/utf-16be';
import '@kayahr/text-encoding/encodings/utf-16le';
import '@kayahr/text-encoding/encodings/windows-1252';
import { TextDecoder as LegacyTextDecoder } from '@kayahr/text-encoding/no-encodings';

import { yieldToEventLoop } from '../../app/yieldToEventLoop';
import { normalizeName } from '../../format/userText';
import { convertRecord } from './convertRecord';
import { createRecordParser } from './createRecordParser';
import { ImportError } from './ImportError';
import { MAX_FILE_BYTE_COUNT, MAX_ITEM_COUNT } from './importLimits';
import { normalizeRouteItem, normalizeWaypointItem } from './normalizeItem';

const CHUNK_BYTE_COUNT = 32768;
const DECLARATION_BYTE_COUNT = 100;
// XML states its encoding with a byte order mark or in its declaration, and is otherwise UTF-8.
const STATED_ENCODINGS = [
  { label: 'utf-16le', pattern: /^\xFF\xFE/ },
  { label: 'utf-16be', pattern: /^\xFE\xFF/ },
  { label: 'windows-1252', pattern: /^\s*<\?xml[^>]*encoding=.(iso-8859-1|windows-1252)\b/i },
];
const ZIP_SIGNATURE = 'PK\u0003\u0004';

function checkByteCount(byteCount) {
  if (byteCount > MAX_FILE_BYTE_COUNT) {
    const message = `The file has ${byteCount} bytes; expected at most ${MAX_FILE_BYTE_COUNT}.`;
    throw new ImportError('tooLarge', message);
  }
}

/** Parses `bytes` a chunk at a time and yields to the event loop between chunks. */
async function streamRecords(bytes, { onRecord, onProgress, signal }) {
  const header = String.fromCharCode(...bytes.subarray(0, DECLARATION_BYTE_COUNT));
  if (header.startsWith(ZIP_SIGNATURE)) throw new ImportError('archive', 'The file is a zip.');
  const encoding = STATED_ENCODINGS.find(({ pattern }) => pattern.test(header));
  // The global decoder reads only UTF-8, but is over 20 times faster on Hermes.
  const decoder = encoding ? new LegacyTextDecoder(encoding.label) : new TextDecoder();
  const parser = createRecordParser(onRecord);
  for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTE_COUNT) {
    const chunk = bytes.subarray(offset, offset + CHUNK_BYTE_COUNT);
    parser.write(decoder.decode(chunk, { stream: true }));
    onProgress((offset + chunk.length) / bytes.length);
    await yieldToEventLoop();
    if (signal?.aborted) throw new Error(`The import was aborted at byte ${offset}.`);
  }
  parser.finish();
}

/**
 * Reads a picked GPX or KML `document` (`{ name, byteCount, readBytes }`) and stores nothing.
 * Returns `{ routes, waypoints, skippedItemCount, skippedPointCount }`; ids and timestamps are
 * `null` unless this app wrote the file. Rejects with an `ImportError` when the file is refused.
 */
export async function parseImportFile(document, { onProgress = () => {}, signal } = {}) {
  checkByteCount(document.byteCount);
  const bytes = await document.readBytes();
  // A document provider may report no size.
  checkByteCount(bytes.length);

  const fileTitle = normalizeName(document.name.replace(/\.\w+$/, '')) || 'Imported route';
  const result = { routes: [], waypoints: [], skippedItemCount: 0, skippedPointCount: 0 };
  const getItemCount = () => result.routes.length + result.waypoints.length;

  function addRoute(item) {
    const routeNumber = result.routes.length + 1;
    const defaultName = routeNumber === 1 ? fileTitle : `${fileTitle} ${routeNumber}`;
    const { route, skippedPointCount } = normalizeRouteItem(item, defaultName);
    result.skippedPointCount += skippedPointCount;
    if (route) result.routes.push(route);
    else result.skippedItemCount += 1;
  }

  function addWaypoint(item) {
    const waypoint = normalizeWaypointItem(item, `Place ${result.waypoints.length + 1}`);
    if (waypoint) result.waypoints.push(waypoint);
    else result.skippedItemCount += 1;
  }

  function addRecord(record) {
    convertRecord(record).forEach((item) => (item.type === 'route' ? addRoute : addWaypoint)(item));
    if (getItemCount() > MAX_ITEM_COUNT) {
      throw new ImportError('tooManyItems', `The file has over ${MAX_ITEM_COUNT} items.`);
    }
  }

  await streamRecords(bytes, { onRecord: addRecord, onProgress, signal });
  if (getItemCount() === 0) throw new ImportError('empty', 'The file has no valid item.');
  return result;
}
