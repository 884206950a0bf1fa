import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';

import { selectRoutesGeoJson } from './routeRepository';

const DIRECTORY = 'route-map';

/**
 * Maintains the GeoJSON file from which the map draws saved routes, off the JavaScript thread.
 * `store` holds its `uri`, which is `null` until the first `rewrite` has finished.
 */
export function createRouteMapFile({ userDatabase, services: { files, device } }) {
  const store = createStore(() => ({ uri: null }));
  const enqueue = pLimit(1);

  async function writeFile() {
    const oldFileNames = await files.listNames(DIRECTORY);
    // The map reloads a source only when its URI changes.
    const path = `${DIRECTORY}/${device.createId()}.geojson`;
    await files.writeText(path, await selectRoutesGeoJson(userDatabase));
    store.setState({ uri: files.getUri(path) });
    await Promise.all(oldFileNames.map((fileName) => files.remove(`${DIRECTORY}/${fileName}`)));
  }

  const rewrite = () =>
    enqueue(writeFile).catch((error) =>
      console.warn(`Writing the route map file failed: ${error.message}`),
    );

  return { store, rewrite };
}
