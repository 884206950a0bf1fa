import pLimit from 'p-limit';
import SparkMD5 from 'spark-md5';
import { createStore } from 'zustand/vanilla';

import { selectRoutesGeoJson, selectRoutesSummary } from './routeRepository';

const DIRECTORY = 'route-map';

/**
 * Maintains the GeoJSON file from which the map draws saved routes, off the JavaScript thread.
 * `store` holds its `uri`, which is `null` until the first `update` has finished.
 */
export function createRouteMapFile({ userDatabase, services: { files } }) {
  const store = createStore(() => ({ uri: null }));
  const enqueue = pLimit(1);

  async function writeFile() {
    const storedNames = await files.listNames(DIRECTORY);
    // The map reloads a source only when its URI changes, and a launch reuses an unchanged file.
    const fileName = `${SparkMD5.hash(await selectRoutesSummary(userDatabase))}.geojson`;
    const path = `${DIRECTORY}/${fileName}`;
    if (!storedNames.includes(fileName)) {
      await files.writeText(path, await selectRoutesGeoJson(userDatabase));
    }
    store.setState({ uri: files.getUri(path) });
    const outdatedNames = storedNames.filter((name) => name !== fileName);
    await Promise.all(outdatedNames.map((name) => files.remove(`${DIRECTORY}/${name}`)));
  }

  const update = () =>
    enqueue(writeFile).catch((error) =>
      console.warn(`Writing the route map file failed: ${error.message}`),
    );

  return { store, update };
}
