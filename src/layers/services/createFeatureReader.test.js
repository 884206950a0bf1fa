import {
  createFakeFileStore,
  createParcel,
  createPoint,
} from '../../../dev/testing/createFakeFileStore';
import { createTestLayerData } from '../../../dev/testing/createTestLayerData';
import { createTestServices } from '../../../dev/testing/createTestServices';
import {
  BOTH_BBOX,
  EAST_BBOX,
  listTitles,
  publishPartitionedAccess,
  WEST_BBOX,
} from '../../../dev/testing/publishPartitionedAccess';

let fileStore;
let layers;

beforeEach(async () => {
  fileStore = createFakeFileStore();
  layers = await createTestLayerData(createTestServices({ fetch: fileStore.fetch }));
});

async function synchronizeAccess(options) {
  const partitions = publishPartitionedAccess(fileStore, options);
  await layers.synchronize();
  return partitions;
}

describe('queryDetail', () => {
  test('is incomplete for a layer that has never synchronized', async () => {
    expect(await layers.queryDetail('publicAccess', WEST_BBOX)).toEqual({
      features: [],
      missingBboxes: [WEST_BBOX],
      isComplete: false,
    });
  });

  test('never answers from a generalised level', async () => {
    await synchronizeAccess();
    await layers.showViewport({ bbox: WEST_BBOX, zoom: 10 });

    const result = await layers.queryDetail('publicAccess', WEST_BBOX);

    expect(result).toMatchObject({ features: [], isComplete: false });
  });

  test('is complete after requestDetail', async () => {
    await synchronizeAccess();

    await layers.requestDetail('publicAccess', WEST_BBOX);

    const { features, isComplete } = await layers.queryDetail('publicAccess', WEST_BBOX);
    expect(listTitles(features)).toEqual(['west 1']);
    expect(isComplete).toBe(true);
  });

  test('names the part of the bbox whose partition is not stored', async () => {
    await synchronizeAccess();
    await layers.requestDetail('publicAccess', WEST_BBOX);

    const result = await layers.queryDetail('publicAccess', BOTH_BBOX);

    expect(result).toMatchObject({ missingBboxes: [EAST_BBOX], isComplete: false });
  });

  test('is complete on empty land inside the coverage', async () => {
    await synchronizeAccess({ coverage: [BOTH_BBOX] });

    const result = await layers.queryDetail('publicAccess', [175.5, -39.96, 175.6, -39.95]);

    expect(result).toMatchObject({ features: [], isComplete: true });
  });

  test('is incomplete outside the coverage', async () => {
    await synchronizeAccess({ coverage: [BOTH_BBOX] });
    const bbox = [170, -44, 170.1, -43.9];

    const result = await layers.queryDetail('publicAccess', bbox);

    expect(result).toMatchObject({ missingBboxes: [bbox], isComplete: false });
  });

  test('never combines the partitions of two versions', async () => {
    await synchronizeAccess();
    await layers.requestDetail('publicAccess', WEST_BBOX);
    await synchronizeAccess({ version: 2 });
    await layers.requestDetail('publicAccess', EAST_BBOX);

    const { features, isComplete } = await layers.queryDetail('publicAccess', BOTH_BBOX);

    expect(features).toHaveLength(1);
    expect(isComplete).toBe(false);
  });

  test('does not take an older version without data in the bbox as complete', async () => {
    const features = [createParcel('west', WEST_BBOX)];
    fileStore.publishLayer({ id: 'publicAccess', partitions: [{ bbox: WEST_BBOX, features }] });
    await layers.synchronize();
    await synchronizeAccess({ version: 2 });

    expect((await layers.queryDetail('publicAccess', EAST_BBOX)).isComplete).toBe(false);
  });

  test('returns the same feature objects on a second call', async () => {
    await synchronizeAccess();
    await layers.requestDetail('publicAccess', WEST_BBOX);

    const first = await layers.queryDetail('publicAccess', WEST_BBOX);
    const second = await layers.queryDetail('publicAccess', WEST_BBOX);

    expect(second.features[0]).toBe(first.features[0]);
  });

  test('includes the points of a partitioned layer', async () => {
    const features = [createPoint('spot', [175.05, -39.95], { title: 'Road end' })];
    const partitions = [{ bbox: EAST_BBOX, features: [createParcel('block', EAST_BBOX)] }];
    fileStore.publishLayer({ id: 'huntFish', features, partitions });
    await layers.synchronize();

    const result = await layers.queryDetail('huntFish', WEST_BBOX);

    expect(listTitles(result.features)).toEqual(['Road end']);
  });
});

describe('getFeature', () => {
  test('marks a feature that is stored only in the overview as generalised', async () => {
    await synchronizeAccess();

    expect((await layers.getFeature('publicAccess', 'west')).isGeneralised).toBe(true);
  });

  test('prefers full detail', async () => {
    await synchronizeAccess();
    await layers.requestDetail('publicAccess', WEST_BBOX);

    expect(await layers.getFeature('publicAccess', 'west')).toMatchObject({
      properties: { title: 'west 1' },
      isGeneralised: false,
    });
  });

  test('merges the parts that share an id', async () => {
    const parts = [createParcel('park', WEST_BBOX), createParcel('park', EAST_BBOX)];
    fileStore.publishLayer({ id: 'publicAccess', features: parts });
    await layers.synchronize();

    const { geometry, bbox } = await layers.getFeature('publicAccess', 'park');

    const coordinates = parts.map((part) => part.geometry.coordinates);
    expect(geometry).toEqual({ type: 'MultiPolygon', coordinates });
    expect(bbox).toEqual(BOTH_BBOX);
  });

  test('does not return a feature of another layer', async () => {
    fileStore.publishLayer({ id: 'huts', features: [createPoint('hut', [176, -40])] });
    await synchronizeAccess();

    expect(await layers.getFeature('publicAccess', 'hut')).toBeNull();
  });

  test('returns text with quotes and macrons unchanged', async () => {
    const title = `Ōroua "Top" Hut'); --\\`;
    fileStore.publishLayer({ id: 'huts', features: [createPoint("o'hut", [176, -40], { title })] });
    await layers.synchronize();

    expect((await layers.getFeature('huts', "o'hut")).properties.title).toBe(title);
  });
});

test('listSpecies returns each species of points and areas once', async () => {
  const features = [
    createPoint('spot', [176, -40], { species: ['pig', 'brown trout'] }),
    createParcel('block', WEST_BBOX, { species: ['red deer', 'pig'] }),
  ];
  fileStore.publishLayer({ id: 'huntFish', features });
  await layers.synchronize();

  expect(await layers.listSpecies('huntFish')).toEqual(['brown trout', 'pig', 'red deer']);
});
