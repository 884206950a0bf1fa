import { AppState } from 'react-native';

import {
  EAST_REGION,
  listExpectedTilePaths,
  WEST_REGION,
} from '../../dev/testing/createRegionFixture';
import { setUpRegionTests } from '../../dev/testing/setUpRegionTests';
import { waitUntil } from '../../dev/testing/waitUntil';
import { MAX_CONCURRENCY } from './services/createRequestRunner';

// Backoff runs 1,000 times faster here; createRequestRunner.test.js checks the real delays.
jest.mock('./services/scheduling', () => {
  const scheduling = jest.requireActual('./services/scheduling');
  const waitForDuration = (durationMs, signal) =>
    scheduling.waitForDuration(durationMs / 1000, signal);
  return { ...scheduling, waitForDuration };
});

const STORED_TILE_COUNT = 40;
const fixture = setUpRegionTests();

const getProgress = (regionId) => fixture.app.regions.progressStore.getState()[regionId];

/** Starts a download whose requests hang once `STORED_TILE_COUNT` tiles are stored. */
async function startStalledDownload() {
  fixture.setTileFault({ type: 'hang', skipCount: STORED_TILE_COUNT });
  const { regionId } = await fixture.app.regions.addRegion(WEST_REGION);
  await waitUntil(
    () =>
      fixture.listTilePaths().length === STORED_TILE_COUNT &&
      fixture.listRequestedTilePaths().length === STORED_TILE_COUNT + MAX_CONCURRENCY,
  );
  fixture.mapSource.setFault(null);
  fixture.mapSource.clearRequests();
  return regionId;
}

afterEach(() => jest.useRealTimers());

describe('a download', () => {
  test.each(['default', 'imagery'])('stores every %s tile', async (basemapId) => {
    const region = await fixture.downloadRegion({
      ...WEST_REGION,
      basemapId,
      minZoom: 2,
      maxZoom: 3,
    });

    expect(region.state).toBe('complete');
    expect(fixture.listTilePaths()).toEqual(listExpectedTilePaths(region));
  });

  test('stores the styles and the layer data', async () => {
    const region = await fixture.downloadRegion();

    expect(await fixture.app.basemaps.hasTilesetAssets('vector')).toBe(true);
    expect(fixture.app.layers.hasRegionData(region.id)).toBe(true);
  });

  test('is offered to the map only once it is complete', async () => {
    const getStoredAreas = () => fixture.app.basemaps.status.getState().storedAreas;
    await startStalledDownload();
    expect(getStoredAreas()).toEqual([]);

    await fixture.restartApp();
    await fixture.waitForQueue();

    expect(getStoredAreas()).toMatchObject([{ bbox: WEST_REGION.bbox, maxZoom: 10 }]);
  });

  test('waits in the queue behind a running one', async () => {
    await startStalledDownload();

    await fixture.app.regions.addRegion(EAST_REGION);

    expect(fixture.listRegions().map(({ state }) => state)).toEqual(['queued', 'downloading']);
  });

  test('has stopped by the time its cancellation resolves', async () => {
    const regionId = await startStalledDownload();

    await fixture.app.regions.cancelDownload(regionId);

    expect([...fixture.app.services.device.records.keepAwakeTags]).toEqual([]);
  });

  test('counts its tiles in the storage used before it is complete', async () => {
    await startStalledDownload();

    const { usedByteCount } = await fixture.app.regions.measureStorage();

    expect(usedByteCount).toBeGreaterThan(fixture.app.layers.getRegionDataByteCount());
  });

  test('keeps the screen awake only while it runs', async () => {
    const { records } = fixture.app.services.device;
    await startStalledDownload();
    expect([...records.keepAwakeTags]).toHaveLength(1);

    fixture.app.services.network.setConnected(false);

    await waitUntil(() => [...records.keepAwakeTags].length === 0);
  });
});

describe('an interrupted download', () => {
  const setAppState = (appState) => AppState.addEventListener.mock.calls.at(-1)[1](appState);
  const INTERRUPTIONS = {
    'a lost network'() {
      fixture.app.services.network.setConnected(false);
      fixture.app.services.network.setConnected(true);
    },
    'a move to the background'() {
      setAppState('background');
      setAppState('active');
    },
    'a kill': () => fixture.restartApp(),
  };

  test.each(Object.keys(INTERRUPTIONS))('fetches only the missing tiles after %s', async (name) => {
    const regionId = await startStalledDownload();
    const storedPaths = fixture.listTilePaths();

    await INTERRUPTIONS[name]();
    await fixture.waitForQueue();

    expect([...storedPaths, ...fixture.listRequestedTilePaths()].sort()).toEqual(
      listExpectedTilePaths(fixture.getRegion(regionId)),
    );
  });

  test('shows its earlier progress after a restart with no network', async () => {
    const regionId = await startStalledDownload();
    const progress = getProgress(regionId);
    fixture.app.services.network.setConnected(false);

    await fixture.restartApp();

    expect(progress).toBeGreaterThan(0.3);
    expect(getProgress(regionId)).toBe(progress);
  });
});

describe('a provider fault', () => {
  const ONE_TILE_NAME = '1/1/1.pbf';
  const ONE_TILE_PATH = `tiles/vector/${ONE_TILE_NAME}`;
  const countRequestsForTile = () =>
    fixture.listRequestedTilePaths().filter((path) => path === ONE_TILE_PATH).length;
  const setOneTileFault = (fault) => fixture.setTileFault(fault, ONE_TILE_NAME);

  test('is survived when the third retry succeeds', async () => {
    setOneTileFault({ type: 'drop', count: 3 });

    expect((await fixture.downloadRegion()).state).toBe('complete');
  });

  test('fails the region after three retries', async () => {
    setOneTileFault({ type: 'status', status: 500 });

    const region = await fixture.downloadRegion();

    expect(region).toMatchObject({ state: 'failed', failureReason: 'providerUnavailable' });
    expect(countRequestsForTile()).toBe(4);
  });

  test.each([400, 403])('with status %i fails the region at once', async (status) => {
    setOneTileFault({ type: 'status', status });

    const region = await fixture.downloadRegion();

    expect(region).toMatchObject({ state: 'failed', failureReason: 'providerRefused' });
    expect(countRequestsForTile()).toBe(1);
  });

  test('with status 429 uses up no retry', async () => {
    setOneTileFault({ type: 'status', status: 429, count: 8 });

    expect((await fixture.downloadRegion()).state).toBe('complete');
  });

  test.each(['captivePortal', 'truncate'])('of type %s is not stored as a tile', async (type) => {
    setOneTileFault({ type });

    const region = await fixture.downloadRegion();

    expect(region).toMatchObject({ state: 'failed', failureReason: 'providerInvalid' });
    expect(fixture.listTilePaths()).not.toContain(ONE_TILE_PATH);
  });

  test('that hangs a request is retried after the 15 s timeout', async () => {
    jest.useFakeTimers({
      advanceTimers: 1,
      doNotFake: ['Date', 'nextTick', 'setImmediate', 'queueMicrotask'],
    });
    const regionId = await startStalledDownload();

    jest.advanceTimersByTime(15000);
    await fixture.waitForQueue();

    expect(fixture.getRegion(regionId).state).toBe('complete');
  });

  test('on a sprite leaves the region incomplete', async () => {
    fixture.mapSource.setFault({ type: 'captivePortal', urlPattern: /sprites/ });

    expect((await fixture.downloadRegion()).failureReason).toBe('providerInvalid');
  });

  test('does not block the next region in the queue', async () => {
    setOneTileFault({ type: 'status', status: 403, count: 1 });
    await fixture.app.regions.addRegion(WEST_REGION);

    await fixture.downloadRegion(EAST_REGION);

    expect(fixture.listRegions().map(({ state }) => state)).toEqual(['complete', 'failed']);
  });

  test('is overcome by Retry once it has ended', async () => {
    setOneTileFault({ type: 'status', status: 403, count: 1 });
    const { id } = await fixture.downloadRegion();

    await fixture.app.regions.queueRegion(id);
    await fixture.waitForQueue();

    expect(fixture.getRegion(id)).toMatchObject({ state: 'complete', failureReason: null });
  });
});

test('fails a region whose layer data the file store does not deliver', async () => {
  const { files } = fixture.fileStore;
  [...files.keys()]
    .filter((path) => /^partitions/.test(path))
    .forEach((path) => files.set(path, 503));

  expect((await fixture.downloadRegion()).failureReason).toBe('fileStoreUnavailable');
});

test('fails a region whose search index the file store does not deliver', async () => {
  fixture.fileStore.manifest.searchIndex = { version: 1, url: 'search.json', byteCount: 100 };
  fixture.fileStore.files.set('search.json', 503);
  await fixture.app.layers.synchronize();

  expect((await fixture.downloadRegion()).failureReason).toBe('fileStoreUnavailable');
});

test('fails a region when the disk fills, and keeps its stored tiles', async () => {
  const regionId = await startStalledDownload();
  const { files, network } = fixture.app.services;
  const storedPaths = fixture.listTilePaths();
  network.setConnected(false);

  files.setFreeBytes(0);
  network.setConnected(true);
  await fixture.waitForQueue();

  expect(fixture.getRegion(regionId)).toMatchObject({ state: 'failed', failureReason: 'diskFull' });
  expect(fixture.listTilePaths()).toEqual(expect.arrayContaining(storedPaths));
});

describe('adding a region', () => {
  test('is refused over 60,000 tiles', async () => {
    const settings = { ...WEST_REGION, bbox: [174, -41, 177, -38], maxZoom: 16 };

    const { refusal } = await fixture.app.regions.addRegion(settings);

    expect(refusal.reason).toBe('tooManyTiles');
    expect(fixture.listRegions()).toEqual([]);
  });

  test('is refused when queued regions have claimed the free space', async () => {
    fixture.app.services.network.setConnected(false);
    fixture.app.services.files.setFreeBytes(203e6);
    await fixture.app.regions.addRegion(WEST_REGION);

    await fixture.app.regions.addRegion(EAST_REGION);

    expect(fixture.listRegions().map(({ name }) => name)).toEqual(['West']);
  });

  test.each([
    [{ basemapId: 'relief' }, 'online-only'],
    [{ maxZoom: 17 }, 'maxZoom'],
    [{ bbox: [176, -39, 175, -40] }, 'bbox minimums'],
    [{ name: ' ' }, '1 to 60 characters'],
  ])('rejects %j', async (changes, expectedMessage) => {
    await expect(fixture.app.regions.addRegion({ ...WEST_REGION, ...changes })).rejects.toThrow(
      expectedMessage,
    );
  });
});
