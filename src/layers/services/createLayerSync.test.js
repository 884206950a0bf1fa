import {
  createCollection,
  createFakeFileStore,
  createParcel,
  createPoint,
} from '../../../dev/testing/createFakeFileStore';
import { createTestLayerData } from '../../../dev/testing/createTestLayerData';
import { createTestServices, restartTestServices } from '../../../dev/testing/createTestServices';

const OLD_HUT = createPoint('hut', [176, -40], { title: 'Old Hut' });
const NEW_HUT = createPoint('hut', [176, -40], { title: 'New Hut' });

let fileStore;
let layers;

const listHutTitles = async (source = layers) =>
  (await source.listPoints('huts')).map((hut) => hut.properties.title);

beforeEach(async () => {
  fileStore = createFakeFileStore();
  fileStore.publishLayer({ id: 'huts', version: 3, features: [OLD_HUT] });
  layers = await createTestLayerData(createTestServices({ fetch: fileStore.fetch }));
  await layers.synchronize();
  fileStore.requestedPaths.length = 0;
});

describe('versions', () => {
  test('fetches only the manifest when no version has increased', async () => {
    await layers.synchronize();

    expect(fileStore.requestedPaths).toEqual(['manifest.json']);
  });

  test('replaces a layer whose version has increased', async () => {
    fileStore.publishLayer({ id: 'huts', version: 4, features: [NEW_HUT] });

    await layers.synchronize();

    expect(await listHutTitles()).toEqual(['New Hut']);
  });

  test('ignores a lower version', async () => {
    fileStore.publishLayer({ id: 'huts', version: 2, features: [NEW_HUT] });

    await layers.synchronize();

    expect(await listHutTitles()).toEqual(['Old Hut']);
  });

  test('hides a layer that has left the manifest', async () => {
    fileStore.manifest.layers = [];

    await layers.synchronize();

    expect(await listHutTitles()).toEqual([]);
    expect(layers.store.getState().layers.huts.isListed).toBe(false);
  });

  test('applies a changed description without fetching the layer', async () => {
    fileStore.manifest.layers[0].fieldLabels = { bunks: 'Beds' };

    await layers.synchronize();

    const { fieldLabels } = layers.store.getState().layers.huts;
    expect(fieldLabels).toMatchObject({ bunks: 'Beds', booking: 'Booking' });
    expect(fileStore.requestedPaths).toEqual(['manifest.json']);
  });

  test('keeps dataRevision when nothing has changed', async () => {
    const { dataRevision } = layers.store.getState();

    await layers.synchronize();

    expect(layers.store.getState().dataRevision).toBe(dataRevision);
  });

  test('shares one run between concurrent calls', async () => {
    await Promise.all([layers.synchronize(), layers.synchronize()]);

    expect(fileStore.requestedPaths).toEqual(['manifest.json']);
  });

  test('reads the stored copy after a restart', async () => {
    const restarted = await createTestLayerData(restartTestServices(layers.services));

    expect(await listHutTitles(restarted)).toEqual(['Old Hut']);
  });
});

describe('a bad new version', () => {
  const oversizedHeaders = { 'Content-Length': '70000000' };

  test.each([
    ['an HTML page', '<html><body>Sign in to Wi-Fi</body></html>'],
    ['a truncated file', JSON.stringify(createCollection([NEW_HUT])).slice(0, -20)],
    ['an oversized file', () => new Response('{}', { headers: oversizedHeaders })],
    ['a collection without features', createCollection([])],
    ['NZTM coordinates', createCollection([NEW_HUT, createPoint('other', [1856000, 5568000])])],
    ['a missing file', 404],
  ])('keeps the older copy after %s', async (_, file) => {
    fileStore.files.set(fileStore.publishLayer({ id: 'huts', version: 4 }).url, file);

    await layers.synchronize();

    expect(await listHutTitles()).toEqual(['Old Hut']);
    expect(layers.store.getState()).toMatchObject({
      layers: { huts: { version: 3 } },
      failedLayerIds: ['huts'],
      fileStoreFault: null,
    });
  });

  test('does not stop the layers after it', async () => {
    fileStore.publishLayer({ id: 'publicAccess', features: [] });
    fileStore.publishLayer({ id: 'huts', version: 4, features: [NEW_HUT] });

    await layers.synchronize();

    expect(await listHutTitles()).toEqual(['New Hut']);
  });

  test('is not requested from outside the file store', async () => {
    fileStore.manifest.layers = [{ id: 'huts', version: 4, url: 'https://other.test/huts.json' }];

    await layers.synchronize();

    expect(fileStore.requestedPaths).toEqual(['manifest.json']);
  });
});

describe('fileStoreFault', () => {
  const rejectRequest = () => Promise.reject(new TypeError('Network request failed'));

  test.each([
    ['refused', 403],
    ['refused', 404],
    ['invalid', '<html></html>'],
    ['timeout', rejectRequest],
  ])('is %s when the manifest is %p', async (expectedFault, file) => {
    fileStore.files.set('manifest.json', file);

    await layers.synchronize();

    expect(layers.store.getState().fileStoreFault).toBe(expectedFault);
    expect(await listHutTitles()).toEqual(['Old Hut']);
  });

  test('clears after the store recovers', async () => {
    fileStore.files.set('manifest.json', 503);
    await layers.synchronize();
    fileStore.files.set('manifest.json', fileStore.manifest);

    await layers.synchronize();

    expect(layers.store.getState().fileStoreFault).toBeNull();
  });
});

test('a kill at any statement of an update leaves one whole version', async () => {
  const parcels = Array.from({ length: 450 }, (_, index) =>
    createParcel(`parcel-${index}`, [176, -40, 176.1, -39.9]),
  );
  fileStore.publishLayer({ id: 'publicAccess', features: parcels.slice(0, 1) });
  await layers.synchronize();
  fileStore.publishLayer({ id: 'publicAccess', version: 2, features: parcels });

  async function countParcelsAfterKill(statementCount) {
    const services = restartTestServices(layers.services);
    const { openDatabase } = services.sqlite;
    let remainingCount = Infinity;
    let resolveKill;
    const killed = new Promise((resolve) => (resolveKill = resolve));
    services.sqlite.openDatabase = async (name) => {
      const connection = await openDatabase(name);
      const runAsync = (...args) =>
        remainingCount-- > 0 ? connection.runAsync(...args) : new Promise(() => resolveKill());
      return { ...connection, runAsync };
    };
    const interruptedLayers = await createTestLayerData(services);
    remainingCount = statementCount;
    await Promise.race([killed, interruptedLayers.synchronize()]);
    const restarted = await createTestLayerData(restartTestServices(services));
    return (await restarted.queryDetail('publicAccess', [175, -41, 177, -39])).features.length;
  }

  const parcelCounts = new Set();
  for (let statementCount = 0; statementCount <= 10; statementCount += 1) {
    parcelCounts.add(await countParcelsAfterKill(statementCount));
  }

  expect([...parcelCounts]).toEqual([1, 450]);
});
