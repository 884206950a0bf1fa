import { createDirectoryFetch } from '../dev/testing/createDirectoryFetch';
import { createTestLayerData } from '../dev/testing/createTestLayerData';
import { createTestServices, restartTestServices } from '../dev/testing/createTestServices';
import { WORLD_BBOX } from '../src/layers/services/featureQueries';
import { readDetailFeatures, readStoreJson, STORE_DIRECTORY } from './checkEnvironment';

const manifest = readStoreJson('manifest.json');

const listIds = (features) => features.map((feature) => feature.id).sort();

async function synchronizeStore() {
  const services = createTestServices({ fetch: createDirectoryFetch(STORE_DIRECTORY) });
  const layers = await createTestLayerData(services);
  await layers.synchronize();
  return layers;
}

describe('the whole store', () => {
  let layers;

  beforeAll(async () => {
    layers = await synchronizeStore();
    await layers.storeRegionData('everything', [-179, -53, 179, -29]);
  });

  test.each(manifest.layers.map((layer) => layer.id))('keeps every feature of %s', async (id) => {
    const { features } = await layers.queryDetail(id, WORLD_BBOX);

    expect(listIds(features)).toEqual(listIds(readDetailFeatures(id)));
  });
});

test('a catalogue region draws every layer completely after an offline restart', async () => {
  const { bbox } = manifest.regions.find((region) => region.id === 'ruahine-rangiwahia');
  const online = await synchronizeStore();
  await online.storeRegionData('region', bbox);
  const offline = await createTestLayerData(restartTestServices(online.services));
  offline.setOnline(false);

  await offline.showViewport({ bbox, zoom: 13 });

  expect(Object.values(offline.viewStatusStore.getState())).not.toContain('partlyStored');
  for (const sourceKey of ['publicAccess-polygon', 'huntFish-polygon', 'tracks-line']) {
    expect(offline.readDrawnFeatures(sourceKey)).not.toEqual([]);
  }
});
