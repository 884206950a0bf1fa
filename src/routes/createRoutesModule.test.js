import { createTestServices, restartTestServices } from '../../dev/testing/createTestServices';
import { createApp } from '../app/createApp';
import { saveImport } from '../gpx/services/importItems';
import { createRoute } from './services/createRoute';

const SQUARE = [
  [176, -40],
  [176.01, -40],
  [176.01, -40.01],
  [176, -40.01],
];

async function createAppWithRoute({ vertices = SQUARE, closed = false } = {}) {
  const app = await createApp(createTestServices());
  vertices.forEach((vertex) => app.routes.drawing.addVertex(vertex));
  if (closed) app.routes.drawing.toggleClosed();
  return { app, routes: app.routes, routeId: await app.routes.saveDrawing('Ridge') };
}

async function importTrack(app, lines) {
  const timestamp = '2027-01-01T00:00:00.000Z';
  const fields = { id: 'track', name: 'Track', closed: false, visible: true };
  const route = createRoute({ ...fields, lines, createdAt: timestamp, updatedAt: timestamp });
  await saveImport(app, { routes: [route], waypoints: [] });
}

const getShape = (routes) => routes.drawing.store.getState().shape;

test('measures the perimeter and area of a closed shape', async () => {
  const { routes, routeId } = await createAppWithRoute({ closed: true });

  // 0.01° is 1,112 m of latitude and 852 m of longitude at 40° S.
  expect(routes.getRoute(routeId)).toMatchObject({
    lengthM: expect.closeTo(3927, -1),
    areaM2: expect.closeTo(947100, -3),
    vertexCount: 4,
  });
});

test('stores no area for a shape that intersects itself', async () => {
  const vertices = [SQUARE[0], SQUARE[2], SQUARE[1], SQUARE[3]];
  const { routes, routeId } = await createAppWithRoute({ vertices, closed: true });

  expect(routes.getRoute(routeId).areaM2).toBeNull();
});

test('refuses to save one vertex', async () => {
  await expect(createAppWithRoute({ vertices: [SQUARE[0]] })).rejects.toThrow('at least 2');
});

test.each(['  ', 'a'.repeat(61)])('refuses the name "%s"', async (name) => {
  const { routes, routeId } = await createAppWithRoute();

  await expect(routes.renameRoute(routeId, name)).rejects.toThrow();
  expect(routes.getRoute(routeId).name).toBe('Ridge');
});

test('keeps the name and visibility over a restart', async () => {
  const { app, routes, routeId } = await createAppWithRoute();
  await routes.renameRoute(routeId, "Tōtara'); DROP TABLE routes");
  await routes.setRouteVisible(routeId, false);

  const restartedApp = await createApp(restartTestServices(app.services));

  expect(restartedApp.routes.store.getState().routes).toEqual([routes.getRoute(routeId)]);
});

test('keeps the drawing when saving fails', async () => {
  const { app, routes } = await createAppWithRoute();
  SQUARE.forEach((vertex) => routes.drawing.addVertex(vertex));
  await app.userDatabase.run('DROP TABLE route_geometries');

  await expect(routes.saveDrawing('Spur')).rejects.toThrow('route_geometries');

  expect(getShape(routes).vertices).toEqual(SQUARE);
});

test('saves an edit over the same route', async () => {
  const { routes, routeId } = await createAppWithRoute();

  await routes.editRoute(routeId);
  routes.drawing.removeVertex(3);
  await routes.saveDrawing('Ridge');

  expect(routes.store.getState().routes).toMatchObject([{ id: routeId, vertexCount: 3 }]);
});

test('keeps unsaved edits as a new drawing when their route is deleted', async () => {
  const { routes, routeId } = await createAppWithRoute();
  await routes.editRoute(routeId);
  routes.drawing.removeVertex(3);

  await routes.deleteRoute(routeId);

  expect(routes.drawing.store.getState()).toMatchObject({
    routeId: null,
    shape: { vertices: SQUARE.slice(0, 3) },
  });
});

test('deletes the geometry with the route', async () => {
  const { routes, routeId } = await createAppWithRoute();

  await routes.deleteRoute(routeId);

  expect(await routes.loadLines(routeId)).toBeNull();
});

test('simplifies a copy of a track to the vertex limit', async () => {
  const { app, routes } = await createAppWithRoute();
  const line = Array.from({ length: 2000 }, (_, index) => [
    176 + index / 1e4,
    Math.sin(index / 9) / 100 - 40,
  ]);
  await importTrack(app, [SQUARE, line]);

  await routes.editRouteCopy('track', 1);

  const { vertices } = getShape(routes);
  expect(vertices.length).toBeLessThanOrEqual(500);
  expect([vertices[0], vertices[vertices.length - 1]]).toEqual([line[0], line[1999]]);
});

test('writes saved routes to the GeoJSON file that the map draws', async () => {
  const { app, routes, routeId } = await createAppWithRoute();

  const text = await app.services.files.readUriText(routes.mapFileStore.getState().uri);

  expect(JSON.parse(text).features).toMatchObject([
    { properties: { routeId }, geometry: { type: 'MultiLineString', coordinates: [SQUARE] } },
  ]);
});

test('a launch reuses the map file of unchanged routes', async () => {
  const { app } = await createAppWithRoute();
  const { routes, services } = await createApp(restartTestServices(app.services));
  const writeText = jest.spyOn(services.files, 'writeText');

  routes.start();
  await new Promise((resolve) => routes.mapFileStore.subscribe(resolve));

  expect(writeText).not.toHaveBeenCalled();
});

test('an edited route gets a new map file', async () => {
  const { routes, routeId } = await createAppWithRoute();
  const previousUri = routes.mapFileStore.getState().uri;
  await routes.editRoute(routeId);
  routes.drawing.removeVertex(0);

  await routes.saveDrawing('Ridge');

  expect(routes.mapFileStore.getState().uri).not.toBe(previousUri);
});
