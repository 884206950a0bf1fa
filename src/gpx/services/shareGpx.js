import { yieldToEventLoop } from '../../app/yieldToEventLoop';
import { isEditableRoute } from '../../routes/services/routeGeometry';
import { formatGpx, formatRoute, formatWaypoint } from './formatGpx';

const EXPORT_DIRECTORY = 'gpx-export';
const GPX_MIME_TYPE = 'application/gpx+xml';

/** Returns a file name for `title` that Android, iOS and Windows all accept. */
function createFileName(title) {
  const baseName = title.replace(/[\\/:*?"<>|#%.\s]+/g, ' ').trim();
  return `${baseName || 'Fenceline'}.gpx`;
}

/** Returns the GPX text of saved `routes` and `waypoints`. */
export async function createGpxText(app, { routes = [], waypoints = [] }) {
  const elements = waypoints.map(formatWaypoint);
  const tracks = routes.filter((route) => !isEditableRoute(route));
  for (const route of [...routes.filter(isEditableRoute), ...tracks]) {
    elements.push(formatRoute(route, await app.routes.loadLines(route.id)));
    await yieldToEventLoop();
  }
  return formatGpx(elements);
}

/** Writes `items` (`{ routes, waypoints }`) as a GPX file, shares it, and returns its size. */
export async function shareGpx(app, title, items) {
  const { temporaryFiles, device } = app.services;
  const path = `${EXPORT_DIRECTORY}/${createFileName(title)}`;
  const text = await createGpxText(app, items);
  // The receiving app may read a file after the share sheet closes, so the next export removes it.
  await temporaryFiles.remove(EXPORT_DIRECTORY);
  await temporaryFiles.writeText(path, text);
  const [{ byteCount }] = await temporaryFiles.list(EXPORT_DIRECTORY);
  await device.shareFile(temporaryFiles.getUri(path), { mimeType: GPX_MIME_TYPE });
  return byteCount;
}
