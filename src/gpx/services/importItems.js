import { yieldToEventLoop } from '../../app/yieldToEventLoop';
import { createRoute } from '../../routes/services/createRoute';
import { upsertRoute } from '../../routes/services/routeRepository';
import { insertWaypoint } from '../../waypoints/services/waypointRepository';
import { parseImportFile } from './parseImportFile';

// The share of the progress bar that parsing takes; measuring takes the rest.
const PARSING_FRACTION = 0.85;

function getWaypointKey({ name, icon, note, coordinates }) {
  return JSON.stringify([name, icon, note, coordinates]);
}

async function isRouteSaved(routesModule, route) {
  const candidates = routesModule.store
    .getState()
    .routes.filter(
      ({ name, closed, vertexCount }) =>
        name === route.name && closed === route.closed && vertexCount === route.vertexCount,
    );
  for (const { id } of candidates) {
    const savedLines = await routesModule.loadLines(id);
    if (JSON.stringify(savedLines) === JSON.stringify(route.lines)) return true;
  }
  return false;
}

/** Returns a function that keeps a file's id unless it is in use, so nothing is overwritten. */
function createIdAllocator(savedItems, createId) {
  const usedIds = new Set(savedItems.map(({ id }) => id));
  return (fileId) => {
    const id = fileId && !usedIds.has(fileId) ? fileId : createId();
    usedIds.add(id);
    return id;
  };
}

async function prepareRoutes(app, parsedRoutes, onProgress) {
  const now = new Date().toISOString();
  const allocateId = createIdAllocator(
    app.routes.store.getState().routes,
    app.services.device.createId,
  );
  const routes = [];
  for (const [index, parsedRoute] of parsedRoutes.entries()) {
    const route = createRoute({
      ...parsedRoute,
      id: allocateId(parsedRoute.id),
      createdAt: parsedRoute.createdAt ?? now,
      updatedAt: parsedRoute.updatedAt ?? now,
    });
    if (!(await isRouteSaved(app.routes, route))) routes.push(route);
    onProgress((index + 1) / parsedRoutes.length);
    await yieldToEventLoop();
  }
  return routes;
}

function prepareWaypoints(app, parsedWaypoints) {
  const now = new Date().toISOString();
  const savedWaypoints = app.waypoints.store.getState().waypoints;
  const savedKeys = new Set(savedWaypoints.map(getWaypointKey));
  const allocateId = createIdAllocator(savedWaypoints, app.services.device.createId);
  return parsedWaypoints
    .filter((waypoint) => !savedKeys.has(getWaypointKey(waypoint)))
    .map((waypoint) => ({
      ...waypoint,
      id: allocateId(waypoint.id),
      createdAt: waypoint.createdAt ?? now,
    }));
}

/**
 * Reads `document` and returns what an import would add, without saving it:
 * `{ routes, waypoints, duplicateCount, skippedItemCount, skippedPointCount }`.
 * Items that are already saved are left out, so restoring a backup twice adds nothing.
 */
export async function prepareImport(app, document, { onProgress = () => {}, signal } = {}) {
  const parsed = await parseImportFile(document, {
    signal,
    onProgress: (fraction) => onProgress(fraction * PARSING_FRACTION),
  });
  const routes = await prepareRoutes(app, parsed.routes, (fraction) =>
    onProgress(PARSING_FRACTION + fraction * (1 - PARSING_FRACTION)),
  );
  const waypoints = prepareWaypoints(app, parsed.waypoints);
  const duplicateCount =
    parsed.routes.length - routes.length + parsed.waypoints.length - waypoints.length;
  return { ...parsed, routes, waypoints, duplicateCount };
}

/** Saves prepared `routes` and `waypoints` in one transaction: all of them or none. */
export async function saveImport(app, { routes, waypoints }) {
  await app.userDatabase.transact(async (transaction) => {
    for (const route of routes) await upsertRoute(transaction, route);
    for (const waypoint of waypoints) await insertWaypoint(transaction, waypoint);
  });
  await Promise.all([app.routes.reloadRoutes(), app.waypoints.reloadWaypoints()]);
}
