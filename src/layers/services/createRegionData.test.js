import { createFakeFileStore } from '../../../dev/testing/createFakeFileStore';
import { createTestLayerData } from '../../../dev/testing/createTestLayerData';
import { createTestServices, restartTestServices } from '../../../dev/testing/createTestServices';
import {
  BOTH_BBOX,
  EAST_BBOX,
  listTitles,
  publishPartitionedAccess,
  WEST_BBOX,
} from '../../../dev/testing/publishPartitionedAccess';

let fileStore;
let partitions;
let layers;

async function listDetailTitles(bbox, source = layers) {
  return listTitles((await source.queryDetail('publicAccess', bbox)).features);
}

async function synchronizeVersion(version) {
  partitions = publishPartitionedAccess(fileStore, { version });
  await layers.synchronize();
}

beforeEach(async () => {
  fileStore = createFakeFileStore();
  partitions = publishPartitionedAccess(fileStore);
  // The cache has room for one unprotected partition.
  const cacheOptions = { maxByteCount: partitions.west.byteCount };
  layers = await createTestLayerData(createTestServices({ fetch: fileStore.fetch }), cacheOptions);
});

describe('storeRegionData', () => {
  test('stores every level around the bbox, fetching the manifest first', async () => {
    const result = await layers.storeRegionData('region', WEST_BBOX);

    const byteCount = partitions.generalised.byteCount + partitions.west.byteCount;
    expect(result).toEqual({ layerVersions: { publicAccess: 1 }, byteCount });
    expect(layers.estimateRegionData(WEST_BBOX)).toEqual({ byteCount, missingByteCount: 0 });
  });

  test('includes a partition 400 m outside the bbox', async () => {
    await layers.storeRegionData('region', [175.9, -40, 175.9953, -39.9]);

    expect(await listDetailTitles(EAST_BBOX)).toEqual(['east 1']);
  });

  test('includes the generalised level that a zoomed-out view of the bbox shows', async () => {
    const nearbyBbox = [174.4, -40, 174.5, -39.9];

    const { byteCount } = await layers.storeRegionData('region', nearbyBbox);

    expect(byteCount).toBe(partitions.generalised.byteCount);
  });

  test('reports progress up to the total', async () => {
    const onProgress = jest.fn();

    const { byteCount } = await layers.storeRegionData('region', WEST_BBOX, { onProgress });

    expect(onProgress).toHaveBeenNthCalledWith(1, { storedByteCount: 0, byteCount });
    expect(onProgress).toHaveBeenLastCalledWith({ storedByteCount: byteCount, byteCount });
  });

  test('resumes after a failure and a restart without fetching stored partitions', async () => {
    fileStore.files.set(partitions.east.url, 500);
    await expect(layers.storeRegionData('region', BOTH_BBOX)).rejects.toThrow('status 500');
    publishPartitionedAccess(fileStore);
    const restarted = await createTestLayerData(restartTestServices(layers.services));
    fileStore.requestedPaths.length = 0;

    await restarted.storeRegionData('region', BOTH_BBOX);

    expect(fileStore.requestedPaths).toEqual([partitions.east.url]);
  });

  test('rejects on abort while a request hangs', async () => {
    const controller = new AbortController();
    fileStore.files.set(partitions.west.url, ({ signal }) => {
      controller.abort();
      return new Promise((_, reject) => signal.addEventListener('abort', reject));
    });

    const download = layers.storeRegionData('region', WEST_BBOX, { signal: controller.signal });

    await expect(download).rejects.toMatchObject({ reason: 'cancelled' });
    layers.cancelRequests();
  });

  test('rejects when access land has no valid copy', async () => {
    fileStore.files.set('publicAccess-1.geojson', '<html></html>');

    await expect(layers.storeRegionData('region', WEST_BBOX)).rejects.toThrow('is not JSON');
  });

  test('continues with the new version when a partition returns 404', async () => {
    await layers.synchronize();
    fileStore.files.delete(partitions.west.url);
    publishPartitionedAccess(fileStore, { version: 2 });

    const { layerVersions } = await layers.storeRegionData('region', WEST_BBOX);

    expect(layerVersions).toEqual({ publicAccess: 2 });
  });
});

describe('a stored region', () => {
  beforeEach(() => layers.storeRegionData('region', WEST_BBOX));

  test('keeps working offline at its version after two newer ones', async () => {
    await synchronizeVersion(2);
    await synchronizeVersion(3);
    const restarted = await createTestLayerData(restartTestServices(layers.services));
    restarted.setOnline(false);

    await restarted.showViewport({ bbox: WEST_BBOX, zoom: 13 });

    expect(listTitles(restarted.readDrawnFeatures('publicAccess-polygon'))).toEqual(['west 1']);
    expect(await listDetailTitles(WEST_BBOX, restarted)).toEqual(['west 1']);
  });

  test('keeps its data when an update fails', async () => {
    await synchronizeVersion(2);
    fileStore.files.set(partitions.west.url, 500);
    await expect(layers.storeRegionData('region', WEST_BBOX)).rejects.toThrow('status 500');
    layers.setOnline(false);

    await layers.discardPendingRegionData('region');

    expect(layers.hasRegionData('region')).toBe(true);
    expect(await listDetailTitles(WEST_BBOX)).toEqual(['west 1']);
  });

  test('keeps its access land when a manifest omits the layer', async () => {
    fileStore.manifest.layers = [];

    await layers.synchronize();

    expect(await listDetailTitles(WEST_BBOX)).toEqual(['west 1']);
  });

  test('reads the new version after an update', async () => {
    await synchronizeVersion(2);

    await layers.storeRegionData('region', WEST_BBOX);

    expect(await listDetailTitles(WEST_BBOX)).toEqual(['west 2']);
  });

  test('keeps the partitions that it shares with a released region', async () => {
    await layers.storeRegionData('other', BOTH_BBOX);

    await layers.releaseRegionData('other');

    expect(layers.hasRegionData('other')).toBe(false);
    expect(layers.hasRegionData('region')).toBe(true);
  });

  test('counts a shared partition once', async () => {
    const byteCount = layers.getRegionDataByteCount();

    await layers.storeRegionData('other', WEST_BBOX);

    expect(layers.getRegionDataByteCount()).toBe(byteCount);
  });
});

test('evicts the least recently used partition above the cache limit', async () => {
  await layers.synchronize();
  await layers.requestDetail('publicAccess', WEST_BBOX);

  await layers.requestDetail('publicAccess', EAST_BBOX);

  expect(await listDetailTitles(BOTH_BBOX)).toEqual(['east 1']);
});
