import AsyncStorage from '@react-native-async-storage/async-storage';
import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';
import { registerRootComponent } from 'expo';

import { readConfig } from '../../src/platform/readConfig';

import { seedInitialCamera } from '../seedInitialCamera';
import { createSimulatedLocation } from '../standIns/createSimulatedLocation';
import { createSwitchableNetwork } from '../standIns/createSwitchableNetwork';
import { createActivityTracker } from './createActivityTracker';
import { createBrowserDevice } from './createBrowserDevice';
import { createFontScaleEmulator } from './createFontScaleEmulator';
import { parseLaunchQuery, SAFE_AREA_INSETS } from './launchOptions';
import { createBrowserMap } from './map/createBrowserMap';
import { openBrowserStorage } from './openBrowserStorage';

const GPS_INTERVAL_MS = 2000;

// A page cannot set env(safe-area-inset-*), so this pads the element that reads those values.
function simulateSafeArea() {
  const style = document.createElement('style');
  style.textContent = `body > div[style*="safe-area-inset-top"] {
    padding-top: ${SAFE_AREA_INSETS.top}px !important;
    padding-bottom: ${SAFE_AREA_INSETS.bottom}px !important;
  }`;
  document.head.append(style);
}

// A GPS receiver keeps reporting while the phone is still.
function repeatPosition(location) {
  setInterval(() => {
    const { fix } = location.state;
    if (fix) location.setPosition(fix.coordinates, { accuracyM: fix.accuracyM });
  }, GPS_INTERVAL_MS);
}

function createBrowserServices(options, storage, { trackCalls, trackFetch }) {
  const { files, temporaryFiles, sqlite } = storage;
  const { network, fetch } = createSwitchableNetwork(
    (url, init) => window.fetch(url, { ...init, cache: 'no-store' }),
    options.isConnected,
  );
  return {
    config: options.config ?? readConfig(),
    fetch: trackFetch(fetch),
    network,
    files: trackCalls(files),
    temporaryFiles: trackCalls(temporaryFiles),
    sqlite: { ...sqlite, openDatabase: (name) => sqlite.openDatabase(name).then(trackCalls) },
    keyValueStorage: AsyncStorage,
    location: createSimulatedLocation(options.location),
    device: createBrowserDevice(),
    map: createBrowserMap(network, storage),
  };
}

/** Runs the app on stand-in services. The shell and the tests drive them as `window.preview`. */
export async function startBrowserApp() {
  const options = parseLaunchQuery(window.location.search);
  const locateFile = (name) => `/vendor/${name}`;
  const [storage] = await Promise.all([
    openBrowserStorage(locateFile),
    seedInitialCamera(AsyncStorage, options.camera),
    LoadSkiaWeb({ locateFile }),
  ]);
  const activity = createActivityTracker();
  const services = createBrowserServices(options, storage, activity);
  window.preview = {
    ...services,
    activity,
    saveStorage: storage.save,
    setFontScale: createFontScaleEmulator(),
  };
  if (options.hasInsets) simulateSafeArea();
  repeatPosition(services.location);
  // Skia's modules read CanvasKit when they are evaluated, so the app is loaded after it.
  const App = require('../../src/App').default;
  registerRootComponent(() => <App services={services} />);
}
