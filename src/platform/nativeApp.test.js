import '../../dev/testing/mapLibreNativeModules';

import { readFileSync } from 'node:fs';
import path from 'node:path';

import { screen } from '@testing-library/react-native';

import { createTestServices } from '../../dev/testing/createTestServices';
import { loadNativeMap } from '../../dev/testing/loadNativeMap';
import { renderApp } from '../../dev/testing/renderApp';
import NativeMapOverlay from './NativeMapOverlay';
import NativeMapView from './NativeMapView';

const MAPLIBRE_DIRECTORY = path.dirname(
  require.resolve('@maplibre/maplibre-react-native/package.json'),
);

const IOS_STYLE_PATH = 'ios/components/layer/style/MLRNStyle.m';
const ANDROID_STYLE_PATH =
  'android/src/main/java/org/maplibre/reactnative/components/layer/style/MLRNStyleFactory.kt';

const readNativeSource = (filePath) =>
  readFileSync(path.join(MAPLIBRE_DIRECTORY, filePath), 'utf8');

/** Renders the whole app on MapLibre's real components and returns each native layer's props. */
async function renderNativeLayers() {
  const map = { MapView: NativeMapView, MapOverlay: NativeMapOverlay };
  const services = createTestServices({ map });
  services.network.setConnected(false);
  await renderApp(services);
  await loadNativeMap();
  return screen.getAllByTestId(/^mlrn-.*-layer$/).map((layer) => layer.props);
}

test('every layer of the app is anchored to a layer of the style', async () => {
  const layers = await renderNativeLayers();

  const mapStyle = JSON.parse(screen.getByTestId('native-map').props.mapStyle);
  const styleLayerIds = mapStyle.layers.map((layer) => layer.id);
  expect(layers.filter((layer) => !styleLayerIds.includes(layer.beforeId))).toEqual([]);
});

test.each([
  ['iOS', IOS_STYLE_PATH],
  ['Android', ANDROID_STYLE_PATH],
])('MapLibre on %s implements every style property that the app sets', async (_name, filePath) => {
  const nativeSource = readNativeSource(filePath);

  const layers = await renderNativeLayers();

  const propertyNames = layers.flatMap((layer) => Object.keys(layer.reactStyle));
  expect(propertyNames.filter((name) => !nativeSource.includes(`"${name}"`))).toEqual([]);
});

test('no style property that Android reads as an array is set to a number', async () => {
  const nativeSource = readNativeSource(ANDROID_STYLE_PATH);
  const isReadAsArray = (name) => nativeSource.includes(`.${name}(styleValue.getFloatArray(`);

  const layers = await renderNativeLayers();

  const numberPropertyNames = layers
    .flatMap((layer) => Object.entries(layer.reactStyle))
    .filter(([, { stylevalue }]) => stylevalue.type === 'number')
    .map(([name]) => name);
  expect(numberPropertyNames.filter(isReadAsArray)).toEqual([]);
});
