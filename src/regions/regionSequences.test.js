import { setImmediate as waitForNextTurn } from 'node:timers/promises';

import * as fc from 'fast-check';

import {
  createRegionFixture,
  listExpectedTilePaths,
  WEST_REGION,
} from '../../dev/testing/createRegionFixture';
import { createTestServices } from '../../dev/testing/createTestServices';
import { publishPartitionedAccess } from '../../dev/testing/publishPartitionedAccess';
import { startStandInServers } from '../../dev/servers/startStandInServers';
import { isPending, isUsable } from './services/regionStates';

const SEED = 20270110;
const RUN_COUNT = Number(process.env.REGION_SEQUENCE_RUN_COUNT ?? 20);
const MAX_SETTLING_TURN_COUNT = 5000;

// Each overlaps the next, in tiles and in partitions.
const REGION_SETTINGS = [
  { bbox: [172, -42, 175.05, -39.95], maxZoom: 6 },
  { bbox: [175, -40, 176.1, -39.9], maxZoom: 7 },
  { bbox: [176.05, -39.95, 178.5, -36], maxZoom: 5 },
].map((settings) => ({ ...WEST_REGION, minZoom: 4, ...settings }));

/** Returns a `fetch` that replays `fakeMapSource` from memory, so no socket affects the order. */
function createReplayingFetch(responses) {
  return async (url) => {
    const { bytes, status } = responses.get(url);
    const chunks = bytes.length > 0 ? [bytes] : [];
    const read = async () => ({ done: chunks.length === 0, value: chunks.pop() });
    return { ok: true, status, headers: new Map(), body: { getReader: () => ({ read }) } };
  };
}

async function recordResponses(mapProviderUrl) {
  const responses = new Map();
  const { sendRequest } = createTestServices();
  const replayResponse = createReplayingFetch(responses);
  const fixture = await createRegionFixture({
    mapProviderUrl,
    async fetchFromProvider(url) {
      const response = await sendRequest(url);
      responses.set(url, {
        status: response.status,
        bytes: new Uint8Array(await response.arrayBuffer()),
      });
      return replayResponse(url);
    },
  });
  for (const settings of REGION_SETTINGS) await fixture.downloadRegion(settings);
  fixture.stopApp();
  return responses;
}

/** Makes each file call take one event loop turn, so that a step can land between any two. */
function slowDownFiles({ files }) {
  for (const methodName of ['writeBytes', 'remove', 'list', 'listNames']) {
    const callMethod = files[methodName];
    files[methodName] = (...args) => waitForNextTurn().then(() => callMethod(...args));
  }
}

async function runTurns(turnCount, isDone = () => false) {
  for (let turn = 0; turn < turnCount && !isDone(); turn += 1) {
    await waitForNextTurn();
    jest.advanceTimersByTime(1);
  }
}

const pickRegionId = (fixture, index) =>
  fixture.listRegions().at(index % fixture.listRegions().length)?.id;

// Commands that free files are not awaited, so that a later step can interrupt them.
const ACTIONS = {
  download: (fixture, index) => fixture.app.regions.addRegion(REGION_SETTINGS[index]),
  disconnect: (fixture) => fixture.app.services.network.setConnected(false),
  connect: (fixture) => fixture.app.services.network.setConnected(true),
  kill: (fixture) => fixture.restartApp(),
  cancel(fixture, index) {
    const region = fixture.listRegions().filter(isPending)[index];
    if (region) fixture.app.regions.cancelDownload(region.id);
  },
  async update(fixture, index) {
    const { version } = fixture.fileStore.manifest.layers.find(({ id }) => id === 'publicAccess');
    publishPartitionedAccess(fixture.fileStore, { version: version + 1, eastVersion: 1 });
    fixture.app.services.files.entries.forEach((entry) => Object.assign(entry, { modifiedAt: 0 }));
    await fixture.app.layers.synchronize();
    await fixture.app.regions.queueRegion(pickRegionId(fixture, index));
  },
  delete(fixture, index) {
    const regionId = pickRegionId(fixture, index);
    if (regionId) fixture.app.regions.deleteRegion(regionId);
  },
};

const stepArbitrary = fc.record({
  action: fc.constantFrom('download', 'download', ...Object.keys(ACTIONS)),
  index: fc.nat(REGION_SETTINGS.length - 1),
  turnCount: fc.nat(120),
});

async function expectCompleteRegionsIntact(fixture) {
  const { layers, basemaps } = fixture.app;
  const regions = fixture.listRegions().filter((region) => region.completedAt);
  const storedPaths = new Set(fixture.listTilePaths());
  expect(listExpectedTilePaths(...regions).filter((path) => !storedPaths.has(path))).toEqual([]);
  expect(regions.filter((region) => !layers.hasRegionData(region.id))).toEqual([]);
  if (regions.length > 0) expect(await basemaps.hasTilesetAssets('vector')).toBe(true);
}

async function waitForOperation(operation) {
  let isSettled = false;
  const result = operation.finally(() => {
    isSettled = true;
  });
  await runTurns(MAX_SETTLING_TURN_COUNT, () => isSettled);
  return result;
}

async function expectExactFilesOnceSettled(fixture) {
  fixture.app.services.network.setConnected(true);
  await runTurns(MAX_SETTLING_TURN_COUNT, () => !fixture.listRegions().some(isPending));
  await waitForOperation(fixture.app.regions.purgeDeletedRegions());
  expect(fixture.listRegions().filter((region) => !isUsable(region))).toEqual([]);
  expect(fixture.listTilePaths()).toEqual(listExpectedTilePaths(...fixture.listRegions()));
}

async function expectNothingLeftOnceDeleted(fixture) {
  const { regions, userDatabase } = fixture.app;
  await waitForOperation(
    Promise.all(fixture.listRegions().map(({ id }) => regions.deleteRegion(id))),
  );
  expect(fixture.listTilePaths()).toEqual([]);
  expect((await regions.measureStorage()).usedByteCount).toBe(0);
  expect(await userDatabase.getAll('SELECT id FROM regions')).toEqual([]);
}

afterEach(() => jest.useRealTimers());

test('any sequence of commands keeps complete regions intact and leaves nothing behind', async () => {
  const servers = await startStandInServers();
  const { mapProviderUrl } = servers.config;
  const fetchFromProvider = createReplayingFetch(await recordResponses(mapProviderUrl));
  await servers.stop();
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] });

  const property = fc.asyncProperty(
    fc.array(stepArbitrary, { minLength: 6, maxLength: 14 }),
    async (steps) => {
      const fixture = await waitForOperation(
        createRegionFixture({ mapProviderUrl, fetchFromProvider, prepareServices: slowDownFiles }),
      );
      for (const { action, index, turnCount } of steps) {
        await waitForOperation(Promise.resolve(ACTIONS[action](fixture, index)));
        await runTurns(turnCount);
        await expectCompleteRegionsIntact(fixture);
      }
      await expectExactFilesOnceSettled(fixture);
      await expectNothingLeftOnceDeleted(fixture);
      fixture.stopApp();
    },
  );

  await fc.assert(property, { seed: SEED, numRuns: RUN_COUNT });
}, 600000);
