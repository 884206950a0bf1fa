import { Image, NativeModules } from 'react-native';

const createEventEmitter = () => jest.fn(() => ({ remove() {} }));

/**
 * Stubs of MapLibre's native modules, under which its real components render in Jest.
 * Import this file before anything that imports MapLibre.
 */
export const mapLibreNativeModules = {
  MLRNMapViewModule: {
    getViewState: jest.fn(async () => ({
      center: [176, -40],
      zoom: 12,
      bounds: [175.9, -40.1, 176.1, -39.9],
    })),
    queryRenderedFeaturesWithBounds: jest.fn(async () => []),
    createStaticMapImage: jest.fn(),
    setSourceVisibility: jest.fn(async () => {}),
  },
  MLRNCameraModule: { setStop: jest.fn(async () => {}) },
  MLRNGeoJSONSourceModule: { getClusterExpansionZoom: jest.fn() },
  MLRNLogModule: { onLog: createEventEmitter() },
  MLRNImagesModule: {},
  MLRNLocationModule: {},
  MLRNNetworkModule: {},
  MLRNOfflineModule: {},
  MLRNStaticMapModule: {},
  MLRNTransformRequestModule: {},
  MLRNVectorSourceModule: {},
};

Object.assign(NativeModules, mapLibreNativeModules);
jest.spyOn(Image, 'resolveAssetSource').mockReturnValue({ uri: 'marker', scale: 3 });
