import { yieldToEventLoop } from '../../app/yieldToEventLoop';
import { isEditableRoute } from '../../routes/services/routeGeometry';
import { formatGpx, formatRoute, formatWaypoint } from './formatGpx';
import { MAX_FILE_BYTE_COUNT, MAX_ITEM_COUNT } from './importLimits';

const EXPORT_DIRECTORY = 'gpx-export';
const GPX_MIME_TYPE = 'application/gpx+xml';

/** Returns a file name for `title` that Android, iOS and Windows all accept. */
function createFileName(title) {
  const baseName = title.replace(/[\\/:*?"<>|#%.\s]+/g, ' ').trim();
  return `${baseName || 'Fenceline'}.gpx`;
}

const countLineBytes = (text) => new TextEncoder().encode(`${text}\n`).length;

/** Groups formatted `elements`, in order, so that each group's file is within the import limits. */
function groupElements(elements) {
  const availableByteCount = MAX_FILE_BYTE_COUNT - countLineBytes(formatGpx([]));
  const groups = [[]];
  let groupByteCount = 0;
  for (const element of elements) {
    const byteCount = countLineBytes(element);
    const isFull = groups.at(-1).length === MAX_ITEM_COUNT;
    if (isFull || groupByteCount + byteCount > availableByteCount) {
      groups.push([]);
      groupByteCount = 0;
    }
    groups.at(-1).push(element);
    groupByteCount += byteCount;
  }
  return groups;
}

/** Returns saved `routes` and `waypoints` as GPX texts: one, unless it would be too big to import. */
export async function createGpxTexts(app, { routes = [], waypoints = [] }) {
  const elements = waypoints.map(formatWaypoint);
  const tracks = routes.filter((route) => !isEditableRoute(route));
  for (const route of [...routes.filter(isEditableRoute), ...tracks]) {
    elements.push(formatRoute(route, await app.routes.loadLines(route.id)));
    await yieldToEventLoop();
  }
  return groupElements(elements).map(formatGpx);
}

/** Writes `items` (`{ routes, waypoints }`) as GPX, shares each file, and returns the file count. */
export async function shareGpx(app, title, items) {
  const { temporaryFiles, device } = app.services;
  const texts = await createGpxTexts(app, items);
  // The receiving app may read a file after the share sheet closes, so the next export removes it.
  await temporaryFiles.remove(EXPORT_DIRECTORY);
  for (const [index, text] of texts.entries()) {
    const fileTitle = texts.length === 1 ? title : `${title} ${index + 1} of ${texts.length}`;
    const path = `${EXPORT_DIRECTORY}/${createFileName(fileTitle)}`;
    await temporaryFiles.writeText(path, text);
    await device.shareFile(temporaryFiles.getUri(path), { mimeType: GPX_MIME_TYPE });
  }
  return texts.length;
}
