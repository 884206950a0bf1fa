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

const WEST_VIEW = { bbox: WEST_BBOX, zoom: 13 };
const EAST_VIEW = { bbox: EAST_BBOX, zoom: 13 };

let fileStore;
let partitions;
let layers;

const listDrawnTitles = () => listTitles(layers.readDrawnFeatures('publicAccess-polygon'));
const getStatus = () => layers.viewStatusStore.getState().publicAccess;
const getSourceUri = () => layers.sourceStore.getState()['publicAccess-polygon'];

beforeEach(async () => {
  fileStore = createFakeFileStore();
  partitions = publishPartitionedAccess(fileStore);
  layers = await createTestLayerData(createTestServices({ fetch: fileStore.fetch }));
  await layers.synchronize();
  fileStore.requestedPaths.length = 0;
});

afterEach(() => layers.setViewport(null));

describe('choice of level', () => {
  test.each([
    [8.9, 'overview 1', 'generalised'],
    [9, 'generalised 1', 'generalised'],
    [12, 'west 1', 'complete'],
  ])('at zoom %p draws "%s" as %s', async (zoom, expectedTitle, expectedStatus) => {
    await layers.showViewport({ bbox: WEST_BBOX, zoom });

    expect(listDrawnTitles()).toEqual([expectedTitle]);
    expect(getStatus()).toBe(expectedStatus);
  });

  test('falls back to the next stored level when offline', async () => {
    await layers.showViewport({ bbox: WEST_BBOX, zoom: 10 });
    layers.setOnline(false);

    await layers.showViewport(WEST_VIEW);

    expect(listDrawnTitles()).toEqual(['generalised 1']);
    expect(getStatus()).toBe('partlyStored');
  });

  test('keeps a level that covers most of the view, and reports the gap', async () => {
    await layers.showViewport(WEST_VIEW);
    layers.setOnline(false);

    await layers.showViewport({ bbox: BOTH_BBOX, zoom: 12 });

    expect(listDrawnTitles()).toEqual(['west 1']);
    expect(getStatus()).toBe('partlyStored');
  });

  test('tells a gap at the edge from one at the centre', async () => {
    await layers.showViewport(WEST_VIEW);
    layers.setOnline(false);

    await layers.showViewport({ bbox: [174, -40, 176.1, -39.9], zoom: 12 });

    expect(getStatus()).toBe('storedAtCenter');
  });

  test('reports parcels outside the coverage as incomplete', async () => {
    publishPartitionedAccess(fileStore, { coverage: [WEST_BBOX] });
    await layers.synchronize();

    await layers.showViewport(EAST_VIEW);

    expect(getStatus()).toBe('partlyCovered');
  });

  test('reports an empty view outside the coverage', async () => {
    publishPartitionedAccess(fileStore, { coverage: [WEST_BBOX] });
    await layers.synchronize();

    await layers.showViewport({ bbox: [170, -44, 170.1, -43.9], zoom: 13 });

    expect(getStatus()).toBe('notCovered');
  });
});

describe('a generalised level that is stored only around a region', () => {
  const WIDE_VIEW = { bbox: [174, -40, 176.1, -39.9], zoom: 10 };

  beforeEach(async () => {
    const createPartition = (title, bbox, minZoom) => ({
      bbox,
      minZoom,
      features: [createParcel(title, bbox, { title })],
    });
    fileStore.publishLayer({
      id: 'publicAccess',
      version: 2,
      features: [createParcel('overview', BOTH_BBOX, { title: 'overview' })],
      partitions: [
        createPartition('west', WEST_BBOX, 9),
        createPartition('east', EAST_BBOX, 9),
        createPartition('detail', WEST_BBOX, 12),
      ],
    });
    await layers.synchronize();
    await layers.storeRegionData('region', WEST_BBOX);
  });

  test('gives way offline to the overview, which has no gap', async () => {
    layers.setOnline(false);

    await layers.showViewport(WIDE_VIEW);

    expect(listDrawnTitles()).toEqual(['overview']);
    expect(getStatus()).toBe('generalised');
  });

  test('stays drawn while the rest of the view loads', async () => {
    const { partitions: index } = fileStore.files.get('publicAccess-2-index.json');
    const east = index.find(({ bbox }) => bbox === EAST_BBOX);
    fileStore.files.set(
      east.url,
      ({ signal }) => new Promise((_, reject) => signal.addEventListener('abort', reject)),
    );

    await layers.setViewport(WIDE_VIEW);

    expect(listDrawnTitles()).toEqual(['west']);
    layers.cancelRequests();
  });
});

describe('requests', () => {
  test('fetches only the partitions of the view', async () => {
    await layers.showViewport(WEST_VIEW);

    expect(fileStore.requestedPaths).toEqual([partitions.west.url]);
  });

  test('fetches nothing for a layer that is switched off', async () => {
    layers.preferences.setState({ enabled: { publicAccess: false } });

    await layers.showViewport(WEST_VIEW);

    expect(fileStore.requestedPaths).toEqual([]);
  });

  test('does not fetch a partition again that a new version has left unchanged', async () => {
    await layers.showViewport(WEST_VIEW);
    publishPartitionedAccess(fileStore, { version: 2, westVersion: 1 });
    await layers.synchronize();

    await layers.showViewport(WEST_VIEW);

    expect(fileStore.requestedPaths.filter((path) => path === partitions.west.url)).toHaveLength(1);
  });

  test('refreshes the manifest when a partition returns 404', async () => {
    fileStore.files.delete(partitions.west.url);
    publishPartitionedAccess(fileStore, { version: 2 });

    await layers.showViewport(WEST_VIEW);

    expect(listDrawnTitles()).toEqual(['west 2']);
  });

  test('does not repeat the request for a partition that stays missing', async () => {
    fileStore.files.delete(partitions.west.url);

    await layers.showViewport(WEST_VIEW);

    expect(fileStore.requestedPaths).toEqual([partitions.west.url, 'manifest.json']);
    expect(getStatus()).toBe('partlyStored');
  });

  test('retries a failed partition after synchronize', async () => {
    fileStore.files.set(partitions.west.url, 503);
    await layers.showViewport(WEST_VIEW);
    publishPartitionedAccess(fileStore);

    await layers.synchronize();
    await layers.showViewport(WEST_VIEW);

    expect(listDrawnTitles()).toEqual(['west 1']);
  });
});

describe('source files', () => {
  test('are not rewritten when the same features are in view', async () => {
    await layers.showViewport(WEST_VIEW);
    const uri = getSourceUri();

    await layers.showViewport({ bbox: [175.05, -40, 175.15, -39.9], zoom: 14 });

    expect(getSourceUri()).toBe(uri);
  });

  test('are limited to the current and the previous one', async () => {
    for (const view of [WEST_VIEW, EAST_VIEW, WEST_VIEW, EAST_VIEW]) {
      await layers.showViewport(view);
    }

    expect(await layers.services.files.listNames('layer-sources')).toHaveLength(2);
  });

  test('of an earlier launch are removed', async () => {
    await layers.services.files.writeText('layer-sources/stale.geojson', '{}');

    await layers.showViewport(WEST_VIEW);

    expect(await layers.services.files.exists('layer-sources/stale.geojson')).toBe(false);
  });

  test('give way to inline data on a full disk', async () => {
    const warn = jest.spyOn(console, 'warn').mockImplementation(() => {});
    layers.services.files.setFreeBytes(0);

    await layers.showViewport(WEST_VIEW);

    expect(listDrawnTitles()).toEqual(['west 1']);
    warn.mockRestore();
  });

  test('hold the points outside the view, with the drawn properties only', async () => {
    const properties = { title: 'Far', species: ['pig', 'goat'], description: 'Long text' };
    const features = [createPoint('far', [168, -46], properties)];
    fileStore.publishLayer({ id: 'huntFish', features });
    await layers.synchronize();

    await layers.showViewport(WEST_VIEW);

    expect(layers.readDrawnFeatures('huntFish-point').map((point) => point.properties)).toEqual([
      { featureId: 'far', title: 'Far', species: '|pig|goat|' },
    ]);
  });
});
