import { act } from '@testing-library/react-native';

import { createFakeFileStore } from '../../dev/testing/createFakeFileStore';
import { createFakeMap } from '../../dev/testing/createFakeMap';
import { createPosition, createRectangleParcel } from '../../dev/testing/createTestGeometry';
import { createTestServices } from '../../dev/testing/createTestServices';
import { renderWithApp } from '../../dev/testing/renderWithApp';
import { padBbox } from '../geo/bbox';
import MapScreen from '../map/screens/MapScreen';
import RegionsScreen from '../regions/screens/RegionsScreen';
import Icon from '../ui/Icon';
import Text from '../ui/Text';
import { createApp, startApp } from './createApp';

// Every control draws a Text or an Icon, so their calls show which controls rendered.
jest.mock('../ui/Text', () => jest.fn(jest.requireActual('../ui/Text').default));
jest.mock('../ui/Icon', () => jest.fn(jest.requireActual('../ui/Icon').default));

const CENTER = createPosition(0, 0);
const CAMERA = { center: CENTER, zoom: 14 };
const REGION = {
  bbox: padBbox([...CENTER, ...CENTER], 2000),
  minZoom: 8,
  maxZoom: 10,
  basemapId: 'default',
};
const SETTLE_MS = 1000;

let app;
let stopApp;

/** Runs `performAction`, and then the timers and queries that it starts. */
async function performAndSettle(performAction) {
  await act(async () => performAction());
  await act(() => jest.advanceTimersByTimeAsync(SETTLE_MS));
}

/** Returns the texts, icon names and map overlay ids that `performAction` renders, once a render. */
async function recordRenders(performAction) {
  jest.clearAllMocks();
  await performAndSettle(performAction);
  const listProps = (component, name) => component.mock.calls.map(([props]) => props[name]);
  return {
    texts: listProps(Text, 'children'),
    icons: listProps(Icon, 'name'),
    overlayIds: listProps(app.services.map.MapOverlay, 'id'),
  };
}

beforeEach(async () => {
  const fileStore = createFakeFileStore();
  const features = [{ ...createRectangleParcel([-2000, -2000, 300, 2000]), id: 'park' }];
  const coverage = [padBbox(REGION.bbox, 5000)];
  fileStore.publishLayer({ id: 'publicAccess', features, coverage });
  const map = createFakeMap();
  map.MapOverlay = jest.fn(map.MapOverlay);
  app = await createApp(createTestServices({ fetch: fileStore.fetch, map }));
  await app.layers.synchronize();
  app.services.network.setConnected(false);
  app.connectivity.store.setState({ isOnline: false });

  jest.useFakeTimers();
  stopApp = startApp(app);
  const screens = (
    <>
      <MapScreen />
      <RegionsScreen />
    </>
  );
  await renderWithApp(screens, { app });
  await performAndSettle(() => map.getView().setCamera(CAMERA));
});

afterEach(() => {
  stopApp();
  jest.useRealTimers();
});

describe('panning', () => {
  const center = createPosition(50, 0);

  test('renders nothing while the map moves', async () => {
    const { props } = app.services.map.getView();
    const viewport = { ...app.map.store.getState().viewport, center, isUserGesture: true };

    const renders = await recordRenders(() => props.onViewportMove(viewport));

    expect(renders).toEqual({ texts: [], icons: [], overlayIds: [] });
  });

  test('renders only the scale bar and attribution when the map stops', async () => {
    const renders = await recordRenders(() => app.services.map.getView().setCamera({ center }));

    expect(renders).toEqual({
      texts: ['200 m', expect.stringContaining('©')],
      icons: [],
      overlayIds: [],
    });
  });
});

describe('with location on', () => {
  beforeEach(async () => {
    app.services.location.setPosition(CENTER);
    await performAndSettle(app.location.locate);
    await performAndSettle(() => app.services.map.getView().setCamera(CAMERA));
  });

  test('a GPS fix renders only the location dot and the status card', async () => {
    const renders = await recordRenders(() =>
      app.services.location.setPosition(createPosition(20, 0)),
    );

    // The card renders for the fix, and again for the result of its access query.
    expect(renders.texts).toEqual([
      'You’re on conservation land',
      expect.stringContaining('300 m away'),
      'You’re on conservation land',
      expect.stringContaining('280 m away'),
    ]);
    expect(renders.icons).toEqual(['checkmark', 'chevron-up', 'checkmark', 'chevron-up']);
    expect(renders.overlayIds).toEqual(['location']);
  });

  test('a compass heading renders only the location dot', async () => {
    const renders = await recordRenders(() => app.services.location.setHeading(90));

    expect(renders).toEqual({ texts: [], icons: [], overlayIds: ['location'] });
  });
});

test('download progress renders only the card of that region and the storage total', async () => {
  await performAndSettle(() => app.regions.addRegion({ ...REGION, name: 'First' }));
  await performAndSettle(() => app.regions.addRegion({ ...REGION, name: 'Second' }));
  const [{ id }] = app.regions.store.getState().regions;

  const renders = await recordRenders(() => app.regions.progressStore.setState({ [id]: 0.5 }));

  expect(renders.texts).toEqual([
    'Second',
    expect.stringMatching(/ of .* MB/),
    'Waiting for a connection',
    'Cancel',
    expect.stringMatching(/ used /),
  ]);
  expect(renders.overlayIds).toEqual([]);
});

test('a frame of a vertex drag renders only the moved segments and the length', async () => {
  const { drawing } = app.routes;
  await performAndSettle(() => {
    app.map.setTool('measure');
    [-200, 0, 200].forEach((eastM) => drawing.addVertex(createPosition(eastM, 0)));
  });
  await performAndSettle(() => drawing.dragVertex(2, createPosition(300, 0)));

  const renders = await recordRenders(() => drawing.dragVertex(2, createPosition(400, 0)));

  expect(renders).toEqual({ texts: ['599 m'], icons: [], overlayIds: ['drawing-drag'] });
});
