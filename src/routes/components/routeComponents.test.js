import { act, fireEvent, screen } from '@testing-library/react-native';

import { createFakeFileStore, createParcel } from '../../../dev/testing/createFakeFileStore';
import { createTestServices } from '../../../dev/testing/createTestServices';
import { pressButton } from '../../../dev/testing/pressButton';
import { renderWithApp } from '../../../dev/testing/renderWithApp';
import { createApp } from '../../app/createApp';
import MeasureTool from './MeasureTool';
import RouteList from './RouteList';

const COVERAGE_BBOX = [175.9, -40.1, 176.1, -39.9];
const PARCEL = createParcel('park', [176, -40.01, 176.01, -39.99]);
const INSIDE = [176.005, -40];
const EAST_OF_PARCEL = [176.02, -40];
const BOW_TIE = [INSIDE, [176.02, -40.01], EAST_OF_PARCEL, [176.005, -40.01]];

async function createAppWithDrawing(vertices) {
  const fileStore = createFakeFileStore();
  fileStore.publishLayer({ id: 'publicAccess', features: [PARCEL], coverage: [COVERAGE_BBOX] });
  const app = await createApp(createTestServices({ fetch: fileStore.fetch }));
  vertices.forEach((vertex) => app.routes.drawing.addVertex(vertex));
  return app;
}

async function renderMeasureTool(vertices, { closed = false } = {}) {
  const app = await createAppWithDrawing(vertices);
  if (closed) app.routes.drawing.toggleClosed();
  await renderWithApp(<MeasureTool />, { app });
  await findText(/is unknown|too short to check|at least 2 points/);
  return { app };
}

async function renderRouteList() {
  const app = await createAppWithDrawing([INSIDE, EAST_OF_PARCEL]);
  const routeId = await app.routes.saveDrawing('Ridge');
  await renderWithApp(<RouteList />, { app });
  return { app, routeId };
}

const findText = (text) => screen.findByText(text, {}, { timeout: 10000 });

describe('measure tool', () => {
  test('cannot save one point', async () => {
    await renderMeasureTool([INSIDE]);

    expect(screen.getByRole('button', { name: 'Save route' })).toBeDisabled();
  });

  test('explains the limit when a tap would add the 501st point', async () => {
    const { app } = await renderMeasureTool(Array(500).fill(INSIDE));

    await act(() => app.map.handlePress({ coordinates: EAST_OF_PARCEL, point: [-999, -999] }));

    expect(app.toast.store.getState().toast.message).toBe('A route can have up to 500 points.');
  });

  test('shows a message instead of the area of a shape that crosses itself', async () => {
    await renderMeasureTool(BOW_TIE, { closed: true });

    expect(screen.getByText('This shape crosses itself,')).toBeOnTheScreen();
    expect(screen.queryByText(/\d ha/)).toBeNull();
  });

  test('reports a route as unknown while no access data is stored', async () => {
    await renderMeasureTool([INSIDE, EAST_OF_PARCEL]);

    expect(await findText(/1\.28 km is unknown/)).toBeOnTheScreen();
  });

  test('checks the route again when access data arrives', async () => {
    const { app } = await renderMeasureTool([INSIDE, EAST_OF_PARCEL]);

    await act(() => app.layers.synchronize());

    expect(await findText('832 m has no mapped public access')).toBeOnTheScreen();
  });

  test('offers a retry when the access check fails', async () => {
    const app = await createAppWithDrawing([INSIDE, EAST_OF_PARCEL]);
    jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
    jest.spyOn(app.layers, 'queryDetail').mockRejectedValueOnce(new Error('disk I/O error'));
    await renderWithApp(<MeasureTool />, { app });
    await findText(/couldn’t be checked/);

    await pressButton('Retry');

    expect(await findText(/1\.28 km is unknown/)).toBeOnTheScreen();
  });
});

describe('route list', () => {
  test('renames a route', async () => {
    await renderRouteList();

    await pressButton('More options for Ridge');
    await pressButton('Rename');
    fireEvent.changeText(screen.getByLabelText('Name'), 'Spur');
    await pressButton('Save');

    expect(await findText('Spur')).toBeOnTheScreen();
  });

  test('hides a route', async () => {
    const { app, routeId } = await renderRouteList();

    await pressButton('More options for Ridge');
    await pressButton('Hide from map');

    expect(app.routes.getRoute(routeId).visible).toBe(false);
  });

  test('asks before an edit replaces an unsaved drawing', async () => {
    const { app } = await renderRouteList();
    app.routes.drawing.addVertex(INSIDE);

    await pressButton('More options for Ridge');
    await pressButton('Edit');

    expect(screen.getByText('Replace your drawing?')).toBeOnTheScreen();
    expect(app.routes.drawing.store.getState().shape.vertices).toEqual([INSIDE]);
  });
});
