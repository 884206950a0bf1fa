import { ACCESS_TYPES } from '../../src/access/accessTypes';
import { createFileStore } from '../servers/createFileStore';
import { LANDMARKS } from './landmarks';
import { prepareSampleDistrict } from './prepareSampleDistrict';

const FULL_DETAIL_ZOOM = 12;

let store;

function readFeatures(layerId) {
  const layer = store.readJson('manifest.json').layers.find(({ id }) => id === layerId);
  if (!layer.partitionIndexUrl) return store.readJson(layer.url).features;
  return store
    .readJson(layer.partitionIndexUrl)
    .partitions.filter(({ minZoom }) => minZoom === FULL_DETAIL_ZOOM)
    .flatMap(({ url }) => store.readJson(url).features);
}

function containsCoordinates({ geometry }, [x, y]) {
  const crossings = geometry.coordinates.flatMap((ring) =>
    ring.slice(1).filter(([endX, endY], index) => {
      const [startX, startY] = ring[index];
      const crossingX = startX + ((y - startY) / (endY - startY)) * (endX - startX);
      return startY > y !== endY > y && crossingX > x;
    }),
  );
  return crossings.length % 2 === 1;
}

function findAccessProperties({ coordinates }) {
  return readFeatures('publicAccess')
    .filter((feature) => containsCoordinates(feature, coordinates))
    .map(({ properties }) => properties);
}

beforeAll(async () => {
  store = createFileStore((await prepareSampleDistrict()).storeDirectory);
});

test.each(ACCESS_TYPES.map(({ id }) => id))('places the %s landmark on one such parcel', (id) => {
  const landmark = LANDMARKS[id];

  expect(findAccessProperties(landmark)).toMatchObject([{ accessType: id, title: landmark.title }]);
});

test.each(['noAccess', 'enclave'])('places the %s landmark on no parcel', (name) => {
  expect(findAccessProperties(LANDMARKS[name])).toEqual([]);
});

test('partitions the access layer', () => {
  const [accessLayer] = store.readJson('manifest.json').layers;

  expect(store.readJson(accessLayer.partitionIndexUrl).partitions.length).toBeGreaterThan(3);
});

test('publishes a hut with a 100-character title and a 2,000-character description', () => {
  const { properties } = readFeatures('huts').find(
    (hut) => hut.properties.title === LANDMARKS.longTextHut.title,
  );

  expect([properties.title.length, properties.description.length]).toEqual([100, 2000]);
});

test('publishes news of all seven kinds', () => {
  const kinds = store.readJson('news.json').items.map(({ kind }) => kind);

  expect(new Set(kinds).size).toBe(7);
});
