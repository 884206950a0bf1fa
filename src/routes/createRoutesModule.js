import { createStore } from 'zustand/vanilla';

import { MAX_NAME_LENGTH, nameSchema, truncateText } from '../format/userText';
import { simplifyLine } from '../geo/simplifyLine';
import { createDrawing, hasUnsavedWork } from './services/createDrawing';
import { createRoute } from './services/createRoute';
import { createRouteMapFile } from './services/createRouteMapFile';
import { convertToGeometry, convertToShape, MAX_VERTEX_COUNT } from './services/routeGeometry';
import {
  deleteRouteRow,
  selectRouteLines,
  selectRoutes,
  updateRouteDetails,
  upsertRoute,
} from './services/routeRepository';

/**
 * Saved routes and the drawing in progress.
 * `store` holds `{ routes }` without geometry; `loadLines(routeId)` reads that on demand.
 * `accessStore` passes the stretches of the running access checks to the map.
 */
export async function createRoutesModule(app) {
  const { userDatabase, services } = app;
  const routes = await selectRoutes(userDatabase);
  const store = createStore(() => ({ routes }));
  const drawing = await createDrawing(services.keyValueStorage);
  const mapFile = createRouteMapFile(app);

  const getRoute = (routeId) => store.getState().routes.find(({ id }) => id === routeId);
  const loadLines = (routeId) => selectRouteLines(userDatabase, routeId);

  /** Reads the routes again after their geometry has changed in the database. */
  async function reloadRoutes() {
    store.setState({ routes: await selectRoutes(userDatabase) });
    await mapFile.update();
  }

  async function updateRoute(routeId, changes) {
    await updateRouteDetails(userDatabase, { ...getRoute(routeId), ...changes });
    store.setState((state) => ({
      routes: state.routes.map((route) =>
        route.id === routeId ? { ...route, ...changes } : route,
      ),
    }));
  }

  /** Saves the drawing, over the route that it edits if there is one, and returns the route id. */
  async function saveDrawing(name) {
    const { shape, routeId } = drawing.store.getState();
    const now = new Date().toISOString();
    const editedRoute = getRoute(routeId);
    const route = createRoute({
      ...convertToGeometry(shape),
      id: editedRoute?.id ?? services.device.createId(),
      name,
      visible: true,
      createdAt: editedRoute?.createdAt ?? now,
      updatedAt: now,
    });
    await userDatabase.transact((transaction) => upsertRoute(transaction, route));
    await reloadRoutes();
    drawing.resetDrawing();
    return route.id;
  }

  async function deleteRoute(routeId) {
    await deleteRouteRow(userDatabase, routeId);
    const drawingState = drawing.store.getState();
    if (drawingState.routeId === routeId) {
      drawing.resetDrawing(hasUnsavedWork(drawingState) ? { ...drawingState, routeId: null } : {});
    }
    await reloadRoutes();
  }

  /** Replaces the drawing with an editable route. */
  async function editRoute(routeId) {
    const { name, closed } = getRoute(routeId);
    const shape = convertToShape({ lines: await loadLines(routeId), closed });
    drawing.resetDrawing({ shape, routeId, name });
  }

  /** Replaces the drawing with a copy of one line of a track, simplified to the vertex limit. */
  async function editRouteCopy(routeId, lineIndex) {
    const { name, closed } = getRoute(routeId);
    const lines = await loadLines(routeId);
    const line = simplifyLine(lines[lineIndex], MAX_VERTEX_COUNT);
    const shape = convertToShape({ lines: [line], closed });
    drawing.resetDrawing({
      shape,
      name: truncateText(`Copy of ${name}`, MAX_NAME_LENGTH),
      hasChanges: true,
    });
  }

  function showRoute(routeId) {
    app.map.openSheet('route', { routeId });
    app.map.showBounds(getRoute(routeId).bbox);
  }

  function start() {
    if (routes.length > 0) mapFile.update();
  }

  return {
    store,
    drawing,
    mapFileStore: mapFile.store,
    accessStore: createStore(() => ({ stretchesByCheckId: {} })),
    getRoute,
    showRoute,
    loadLines,
    reloadRoutes,
    saveDrawing,
    deleteRoute,
    editRoute,
    editRouteCopy,
    renameRoute: async (routeId, name) =>
      updateRoute(routeId, { name: nameSchema.parse(name), updatedAt: new Date().toISOString() }),
    setRouteVisible: (routeId, visible) => updateRoute(routeId, { visible }),
    start,
  };
}
