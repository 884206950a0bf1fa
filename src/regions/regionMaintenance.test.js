import { EAST_REGION, listExpectedTilePaths } from '../../dev/testing/createRegionFixture';
import { publishPartitionedAccess } from '../../dev/testing/publishPartitionedAccess';
import { setUpRegionTests } from '../../dev/testing/setUpRegionTests';
import { waitUntil } from '../../dev/testing/waitUntil';
import { isStale, isUsable } from './services/regionStates';

const DAY_MS = 24 * 60 * 60 * 1000;
const fixture = setUpRegionTests();

const getFiles = () => fixture.app.services.files;
const isRegionStale = (id) =>
  isStale(fixture.getRegion(id), fixture.app.layers.store.getState().layers);

async function publishVersion(options) {
  const partitions = publishPartitionedAccess(fixture.fileStore, { version: 2, ...options });
  await fixture.app.layers.synchronize();
  fixture.fileStore.requestedPaths.length = 0;
  fixture.mapSource.clearRequests();
  return partitions;
}

async function updateRegion(id) {
  await fixture.app.regions.queueRegion(id);
  await fixture.waitForQueue();
  return fixture.getRegion(id);
}

/** Makes every write to the user database fail while `isFull()`. */
function failDatabaseWrites(isFull = () => true) {
  const { userDatabase } = fixture.app;
  const { run } = userDatabase;
  userDatabase.run = (...parameters) =>
    isFull() ? Promise.reject(new Error('database or disk is full')) : run(...parameters);
}

function setTileAge(path, ageDays) {
  getFiles().entries.get(path).modifiedAt = Date.now() - ageDays * DAY_MS;
}

async function readStoredTitles({ bbox }) {
  fixture.app.services.network.setConnected(false);
  const { features } = await fixture.app.layers.queryDetail('publicAccess', bbox, {
    geometryType: 'polygon',
  });
  return features.map((feature) => feature.properties.title);
}

describe('overlapping regions', () => {
  test('fetch a shared tile once', async () => {
    const west = await fixture.downloadRegion();
    const east = await fixture.downloadRegion(EAST_REGION);

    expect(fixture.listRequestedTilePaths().sort()).toEqual(listExpectedTilePaths(west, east));
  });

  test('count a shared file once in the storage used', async () => {
    await fixture.downloadRegion();
    await fixture.downloadRegion(EAST_REGION);

    const { usedByteCount } = await fixture.app.regions.measureStorage();

    const tileSizes = fixture
      .listTilePaths()
      .map((path) => getFiles().entries.get(path).bytes.length);
    expect(usedByteCount).toBe(
      tileSizes.reduce((sum, size) => sum + size, fixture.app.layers.getRegionDataByteCount()),
    );
  });

  test('keep exactly the tiles of the one that is not deleted', async () => {
    const west = await fixture.downloadRegion();
    const east = await fixture.downloadRegion(EAST_REGION);

    await fixture.app.regions.deleteRegion(west.id);

    expect(fixture.listTilePaths()).toEqual(listExpectedTilePaths(east));
  });

  test('keep exactly the tiles of the one that is not cancelled', async () => {
    const west = await fixture.downloadRegion();
    const westTileCount = fixture.listTilePaths().length;
    fixture.setTileFault({ type: 'hang', skipCount: 3 });
    const { regionId } = await fixture.app.regions.addRegion(EAST_REGION);
    await waitUntil(() => fixture.listTilePaths().length === westTileCount + 3);

    await fixture.app.regions.cancelDownload(regionId);

    expect(fixture.listTilePaths()).toEqual(listExpectedTilePaths(west));
  });
});

test('finishes at launch a deletion that a kill interrupted', async () => {
  const { id } = await fixture.downloadRegion();
  const removeFile = jest.spyOn(getFiles(), 'remove').mockReturnValue(new Promise(() => {}));
  fixture.app.regions.deleteRegion(id);
  await waitUntil(() => removeFile.mock.calls.length > 0);

  await fixture.restartApp();
  await waitUntil(() => !fixture.app.layers.hasRegionData(id));

  expect(fixture.listTilePaths()).toEqual([]);
});

test('deletes a region when the disk is too full to record the deletion', async () => {
  const { id } = await fixture.downloadRegion();
  failDatabaseWrites(() => fixture.listTilePaths().length > 0);

  await fixture.app.regions.deleteRegion(id);

  expect(fixture.listRegions()).toEqual([]);
});

describe('an update', () => {
  test('is available from a newer layer version until it has run', async () => {
    const { id } = await fixture.downloadRegion();
    const stalenessValues = [isRegionStale(id)];

    await publishVersion();
    stalenessValues.push(isRegionStale(id));
    await updateRegion(id);
    stalenessValues.push(isRegionStale(id));

    expect(stalenessValues).toEqual([false, true, false]);
  });

  test('fetches only the layer files that changed', async () => {
    const { id } = await fixture.downloadRegion();
    const { generalised } = await publishVersion({ westVersion: 1 });

    await updateRegion(id);

    expect(fixture.fileStore.requestedPaths).toEqual([generalised.url]);
  });

  test('fetches only the tiles that are older than 30 days', async () => {
    const { id } = await fixture.downloadRegion();
    const [oldPath, recentPath] = fixture.listTilePaths();
    setTileAge(oldPath, 31);
    setTileAge(recentPath, 29);
    fixture.mapSource.clearRequests();

    await updateRegion(id);

    expect(fixture.listRequestedTilePaths()).toEqual([oldPath]);
  });

  test('that fails leaves the old layer data usable', async () => {
    const { id } = await fixture.downloadRegion();
    const { west } = await publishVersion();
    fixture.fileStore.files.set(west.url, 403);

    const region = await updateRegion(id);

    expect([region.state, isUsable(region)]).toEqual(['failed', true]);
    expect(await readStoredTitles(region)).toEqual(['west 1']);
  });

  test('that fails leaves the old tiles in place', async () => {
    const { id } = await fixture.downloadRegion();
    fixture.listTilePaths().forEach((path) => setTileAge(path, 31));
    fixture.setTileFault({ type: 'status', status: 403, skipCount: 5 });

    const region = await updateRegion(id);

    expect(region.state).toBe('failed');
    expect(fixture.listTilePaths()).toEqual(listExpectedTilePaths(region));
  });

  test('that is cancelled returns to the old complete region', async () => {
    const { id } = await fixture.downloadRegion();
    const { west } = await publishVersion();
    fixture.fileStore.files.set(
      west.url,
      ({ signal }) => new Promise((_, reject) => signal.addEventListener('abort', reject)),
    );
    await fixture.app.regions.queueRegion(id);
    await waitUntil(() => fixture.fileStore.requestedPaths.includes(west.url));
    expect(fixture.getRegion(id).state).toBe('updating');

    await fixture.app.regions.cancelDownload(id);

    expect(fixture.getRegion(id).state).toBe('complete');
    expect(await readStoredTitles(fixture.getRegion(id))).toEqual(['west 1']);
  });
});

describe('a region that has lost files', () => {
  const LOSSES = {
    'a tile': () => getFiles().remove(fixture.listTilePaths().at(-1)),
    'a sprite': () => getFiles().remove('basemaps/topographic/sprite.png'),
    'its layer data': (id) => fixture.app.layers.releaseRegionData(id),
  };

  test.each(Object.keys(LOSSES))('is flagged at launch without %s', async (name) => {
    const { id } = await fixture.downloadRegion();
    await LOSSES[name](id);
    fixture.app.services.network.setConnected(false);

    await fixture.restartApp();
    await waitUntil(() => fixture.getRegion(id).state === 'queued');

    expect(isUsable(fixture.getRegion(id))).toBe(false);
  });

  test('is not reported as ready when the disk is full', async () => {
    const { id } = await fixture.downloadRegion();
    fixture.app.services.network.setConnected(false);
    await LOSSES['a tile']();
    failDatabaseWrites();

    await fixture.app.regions.verifyRegions();

    expect(fixture.getRegion(id)).toMatchObject({ state: 'queued', hasMissingFiles: true });
  });

  test('does not complete when its layer data is lost during the tile download', async () => {
    const files = getFiles();
    const { writeBytes } = files;
    jest.spyOn(files, 'writeBytes').mockImplementation(async (path, bytes) => {
      if (path.startsWith('tiles/')) await LOSSES['its layer data'](fixture.listRegions()[0].id);
      await writeBytes(path, bytes);
    });

    const region = await fixture.downloadRegion();

    expect(region).toMatchObject({ state: 'failed', failureReason: 'missingFiles' });
  });

  test('is repaired by fetching only what is missing', async () => {
    const { id } = await fixture.downloadRegion();
    const lostPath = fixture.listTilePaths().at(-1);
    await getFiles().remove(lostPath);
    fixture.mapSource.clearRequests();

    await fixture.app.regions.verifyRegions();
    await fixture.waitForQueue();

    expect(fixture.listRequestedTilePaths()).toEqual([lostPath]);
    expect(isUsable(fixture.getRegion(id))).toBe(true);
  });

  test('is not reported as ready when its repair is cancelled', async () => {
    const { id } = await fixture.downloadRegion();
    fixture.app.services.network.setConnected(false);
    await LOSSES['a tile']();
    await fixture.app.regions.verifyRegions();

    await fixture.app.regions.cancelDownload(id);

    expect(fixture.getRegion(id)).toMatchObject({ state: 'failed', failureReason: 'missingFiles' });
  });
});
