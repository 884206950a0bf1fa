import { setWorkerCount, setWorkerUrl } from 'maplibre-gl';

import BrowserMapOverlay from './BrowserMapOverlay';
import BrowserMapView from './BrowserMapView';
import { createRequestTransform } from './createRequestTransform';

function isShown(map) {
  const container = map.getContainer();
  return container.offsetWidth > 0 && !container.closest('[aria-hidden="true"]');
}

/** The `map` service on maplibre-gl. `getInstance()` returns the map that is on screen. */
export function createBrowserMap(network, storage) {
  const transformRequest = createRequestTransform(network, storage);
  const instances = new Set();
  setWorkerUrl('/vendor/maplibre-gl-worker.mjs');
  setWorkerCount(1);
  return {
    MapView: (props) => (
      <BrowserMapView {...props} transformRequest={transformRequest} instances={instances} />
    ),
    MapOverlay: BrowserMapOverlay,
    getInstance: () => [...instances].findLast(isShown) ?? [...instances].at(-1),
  };
}
