import { mapLibreNativeModules } from '../../dev/testing/mapLibreNativeModules';

import { act, render, screen } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { createRef } from 'react';

import { layOutNativeMap, loadNativeMap } from '../../dev/testing/loadNativeMap';
import NativeMapOverlay from './NativeMapOverlay';
import NativeMapView from './NativeMapView';

const { MLRNCameraModule, MLRNGeoJSONSourceModule, MLRNLogModule, MLRNMapViewModule } =
  mapLibreNativeModules;
const MAP_STYLE = { version: 8, sources: {}, layers: [] };
const CAMERA = { center: [176, -40], zoom: 12 };
const BBOX = [175.9, -40.1, 176.1, -39.9];
const VIEW_TAG = expect.any(Number);
const ref = createRef();

const createMap = (props) => (
  <NativeMapView ref={ref} mapStyle={MAP_STYLE} initialCamera={CAMERA} {...props} />
);
const createOverlay = (props) => (
  <NativeMapOverlay
    id="huts"
    data="file:///huts.geojson"
    layers={[{ id: 'hut-dots', type: 'circle', beforeId: 'anchor' }]}
    {...props}
  />
);
const getNativeSource = () => screen.UNSAFE_getByType('MLRNGeoJSONSource');

function renderLoadedMap(props) {
  render(createMap(props));
  return loadNativeMap();
}

const emitLog = (message) =>
  act(() => MLRNLogModule.onLog.mock.lastCall[0]({ level: 'info', tag: 'Mbgl', message }));

beforeEach(() => jest.clearAllMocks());
afterEach(() => jest.useRealTimers());

describe('loading', () => {
  test('mounts no overlay before the style has loaded', async () => {
    render(createMap({ children: createOverlay() }));
    await layOutNativeMap();

    expect(screen.queryByTestId('mlrn-circle-layer')).toBeNull();
  });

  test('ignores the region events of the default camera', async () => {
    const onViewportChange = jest.fn();
    render(createMap({ onViewportChange }));
    const nativeView = await layOutNativeMap();

    nativeView.props.onRegionDidChange({ nativeEvent: { center: [0, 0], zoom: 0 } });

    expect(onViewportChange).not.toHaveBeenCalled();
  });

  test('reports no viewport when the style loads before the initial camera applies', async () => {
    const onViewportChange = jest.fn();
    MLRNMapViewModule.getViewState.mockResolvedValueOnce({ center: [0, 0], zoom: 3 });

    await renderLoadedMap({ onViewportChange });

    expect(onViewportChange).not.toHaveBeenCalled();
  });

  test('reports the first viewport once the style has loaded', async () => {
    const onViewportChange = jest.fn();

    await renderLoadedMap({ onViewportChange });

    expect(onViewportChange).toHaveBeenCalledWith({ ...CAMERA, bbox: BBOX, isUserGesture: false });
  });

  test('never replaces the style of a live map', async () => {
    await renderLoadedMap();

    screen.rerender(createMap({ mapStyle: { ...MAP_STYLE, name: 'other' } }));

    expect(JSON.parse(screen.getByTestId('native-map').props.mapStyle)).toEqual(MAP_STYLE);
  });

  test('reports a tile error from the log', async () => {
    const onLoadError = jest.fn();
    await renderLoadedMap({ onLoadError });

    emitLog('Failed to load tile 12/4050/2545=>12 for source LINZ Basemaps: HTTP status code 403');

    expect(onLoadError).toHaveBeenCalledWith({ sourceId: 'LINZ Basemaps' });
  });

  test('does not report other log messages as errors', async () => {
    const onLoadError = jest.fn();
    await renderLoadedMap({ onLoadError });

    emitLog('GPU Identifier: Adreno');

    expect(onLoadError).not.toHaveBeenCalled();
  });
});

describe('gestures', () => {
  test.each(['onPress', 'onLongPress'])('%s receives coordinates and a point', async (name) => {
    const callback = jest.fn();
    const nativeView = await renderLoadedMap({ [name]: callback });

    nativeView.props[name]({ nativeEvent: { lngLat: [176, -40], point: [10, 20] } });

    expect(callback).toHaveBeenCalledWith({ coordinates: [176, -40], point: [10, 20] });
  });

  test('marks a move by the user as a gesture', async () => {
    const onViewportMove = jest.fn();
    const nativeView = await renderLoadedMap({ onViewportMove });

    nativeView.props.onRegionIsChanging({
      nativeEvent: { ...CAMERA, bounds: BBOX, userInteraction: true },
    });

    expect(onViewportMove).toHaveBeenCalledWith({ ...CAMERA, bbox: BBOX, isUserGesture: true });
  });

  test('disables panning on request', async () => {
    expect((await renderLoadedMap({ isPanEnabled: false })).props.dragPan).toBe(false);
  });
});

describe('the end of a move', () => {
  const MOVE_EVENT = { nativeEvent: { ...CAMERA, zoom: 14, bounds: BBOX } };
  const onViewportChange = jest.fn();

  async function startMove() {
    const nativeView = await renderLoadedMap({ onViewportChange });
    onViewportChange.mockClear();
    jest.useFakeTimers();
    nativeView.props.onRegionIsChanging(MOVE_EVENT);
    return nativeView;
  }

  test('is reported when the native map sends no end event', async () => {
    await startMove();

    jest.runOnlyPendingTimers();

    expect(onViewportChange).toHaveBeenCalledWith(expect.objectContaining({ zoom: 14 }));
  });

  test('is reported once when the native map sends its end event', async () => {
    const nativeView = await startMove();

    nativeView.props.onRegionDidChange(MOVE_EVENT);
    jest.runOnlyPendingTimers();

    expect(onViewportChange).toHaveBeenCalledTimes(1);
  });

  test('is not reported after the map has unmounted', async () => {
    await startMove();

    screen.unmount();
    jest.runOnlyPendingTimers();

    expect(onViewportChange).not.toHaveBeenCalled();
  });
});

describe('ref', () => {
  test('moveCamera eases over the given duration', async () => {
    await renderLoadedMap();

    ref.current.moveCamera({ ...CAMERA, durationMs: 400 });

    const expectedStop = { ...CAMERA, duration: 400, easing: 'ease' };
    expect(MLRNCameraModule.setStop).toHaveBeenCalledWith(VIEW_TAG, expectedStop);
  });

  test('queryFeatures queries the box in the given layers', async () => {
    const box = [
      [0, 0],
      [8, 8],
    ];
    await renderLoadedMap();

    await ref.current.queryFeatures(box, ['hut-dots']);

    const query = MLRNMapViewModule.queryRenderedFeaturesWithBounds;
    expect(query).toHaveBeenCalledWith(VIEW_TAG, box, ['hut-dots'], []);
  });

  test('getClusterZoom asks the source of the cluster', async () => {
    MLRNGeoJSONSourceModule.getClusterExpansionZoom.mockResolvedValue(9);
    await renderLoadedMap({ children: createOverlay() });

    expect(await ref.current.getClusterZoom('huts', 41)).toBe(9);
  });

  test('waitForRender resolves at the next complete frame', async () => {
    const nativeView = await renderLoadedMap();
    jest.useFakeTimers();

    const renderPromise = ref.current.waitForRender();
    nativeView.props.onDidFinishRenderingFrameFully();

    await expect(renderPromise).resolves.toBeUndefined();
  });

  test('waitForRender resolves after a timeout when no frame is drawn', async () => {
    await renderLoadedMap();
    jest.useFakeTimers();

    const renderPromise = ref.current.waitForRender();
    jest.runOnlyPendingTimers();

    await expect(renderPromise).resolves.toBeUndefined();
  });

  test('takeSnapshot asks for a data URI instead of a file', async () => {
    await renderLoadedMap();

    await ref.current.takeSnapshot();

    expect(MLRNMapViewModule.createStaticMapImage).toHaveBeenCalledWith(VIEW_TAG, 'base64');
  });
});

describe('sources', () => {
  test('shows one source and hides the other without a reload', async () => {
    await renderLoadedMap({ hiddenSourceIds: ['stored'] });

    screen.rerender(createMap({ hiddenSourceIds: ['provider'] }));

    expect(MLRNMapViewModule.setSourceVisibility.mock.calls).toEqual([
      [VIEW_TAG, false, 'stored', null],
      [VIEW_TAG, true, 'stored', null],
      [VIEW_TAG, false, 'provider', null],
    ]);
  });

  test('anchors a layer and binds it to its source', async () => {
    await renderLoadedMap({ children: createOverlay() });

    const { props } = screen.getByTestId('mlrn-circle-layer');
    expect(props).toMatchObject({ id: 'hut-dots', source: 'huts', beforeId: 'anchor' });
  });

  test('passes a file URI through, so that the native side parses the data', async () => {
    await renderLoadedMap({ children: createOverlay() });

    expect(getNativeSource().props.data).toBe('file:///huts.geojson');
  });

  test('reads an empty collection from a file while its data is null', async () => {
    await renderLoadedMap({ children: createOverlay({ data: null }) });

    const placeholderFile = new File(getNativeSource().props.data);
    expect(JSON.parse(await placeholderFile.text()).features).toEqual([]);
  });
});
