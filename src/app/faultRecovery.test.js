import { createMemorySqlite } from '../../dev/standIns/createMemorySqlite';
import { createFakeFileStore } from '../../dev/testing/createFakeFileStore';
import { createTestServices, restartTestServices } from '../../dev/testing/createTestServices';
import {
  listTitles,
  publishPartitionedAccess,
  WEST_BBOX,
} from '../../dev/testing/publishPartitionedAccess';
import { readReleasedDatabase } from '../../dev/testing/readReleasedDatabase';
import { openMigratedDatabase } from '../database/openMigratedDatabase';
import { USER_DATABASE_NAME, USER_MIGRATIONS } from '../database/userMigrations';
import { LAYER_CACHE_NAME } from '../layers/services/layerCacheMigrations';
import { createApp } from './createApp';
import { resetSettings } from './resetSettings';

let fileStore;
let services;
let expectedUserData;

async function readUserData(app) {
  const { routes } = app.routes.store.getState();
  const lines = await Promise.all(routes.map(({ id }) => app.routes.loadLines(id)));
  return { routes, lines, waypoints: app.waypoints.store.getState().waypoints };
}

/** Resolves once write number `writeCount` to `sqlite` has run. That write never returns. */
function killAfterWrite(sqlite, writeCount) {
  const { openDatabase } = sqlite;
  let remainingCount = writeCount;
  return new Promise((onKill) => {
    const countWrite =
      (write) =>
      async (...parameters) => {
        const result = await write(...parameters);
        remainingCount -= 1;
        return remainingCount > 0 ? result : new Promise(() => onKill());
      };
    sqlite.openDatabase = async (name) => {
      const connection = await openDatabase(name);
      const { execAsync, runAsync } = connection;
      return { ...connection, execAsync: countWrite(execAsync), runAsync: countWrite(runAsync) };
    };
  });
}

/** Kills `operation(services)` after each of its writes in turn, and yields the next launch. */
async function* iterateInterruptedRuns(operation) {
  for (let writeCount = 1; ; writeCount += 1) {
    const killedServices = restartTestServices(services);
    const isKilled = await Promise.race([
      killAfterWrite(killedServices.sqlite, writeCount).then(() => true),
      operation(killedServices).then(() => false),
    ]);
    yield restartTestServices(killedServices);
    if (!isKilled) return;
  }
}

beforeEach(async () => {
  fileStore = createFakeFileStore();
  publishPartitionedAccess(fileStore);
  services = createTestServices({ sqlite: readReleasedDatabase(), fetch: fileStore.fetch });
  const app = await createApp(services);
  await app.layers.storeRegionData('region', WEST_BBOX);
  expectedUserData = await readUserData(app);
});

afterEach(() => jest.restoreAllMocks());

test.each(['{"camera":{"cen', '{"camera":7,"enabled":"x","shape":{"vertices":[[0,999]]}}'])(
  'keeps routes and waypoints when every setting holds %s',
  async (text) => {
    const keyValueStorage = { ...services.keyValueStorage, getItem: async () => text };

    const app = await createApp(restartTestServices(services, { keyValueStorage }));

    expect(await readUserData(app)).toEqual(expectedUserData);
  },
);

test('keeps routes and waypoints when the settings are reset', async () => {
  resetSettings(await createApp(services));

  const app = await createApp(restartTestServices(services));

  expect(await readUserData(app)).toEqual(expectedUserData);
});

test('keeps routes and waypoints when the layer cache is corrupt', async () => {
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  const files = services.sqlite.exportFiles();
  files.get(LAYER_CACHE_NAME).fill(7, 100);

  const app = await createApp(restartTestServices(services, { sqlite: createMemorySqlite(files) }));

  expect(app.layers.hasRegionData('region')).toBe(false);
  expect(await readUserData(app)).toEqual(expectedUserData);
});

describe('a kill after any write', () => {
  async function updateLayerData(killedServices) {
    const { layers } = await createApp(killedServices);
    await layers.synchronize();
    await layers.storeRegionData('region', WEST_BBOX);
  }

  test('of a layer update keeps routes, waypoints and one whole version of a region', async () => {
    publishPartitionedAccess(fileStore, { version: 2 });
    const storedTitles = new Set();

    for await (const nextServices of iterateInterruptedRuns(updateLayerData)) {
      nextServices.network.setConnected(false);
      const app = await createApp(nextServices);
      const { features } = await app.layers.queryDetail('publicAccess', WEST_BBOX);
      storedTitles.add(listTitles(features).join());
      expect(app.layers.hasRegionData('region')).toBe(true);
      expect(await readUserData(app)).toEqual(expectedUserData);
    }

    expect([...storedTitles]).toEqual(['west 1', 'west 2']);
  });

  test('of a migration that rebuilds a table keeps its rows', async () => {
    const rebuildWaypoints = `
      CREATE TABLE new_waypoints AS SELECT * FROM waypoints;
      DROP TABLE waypoints;
      ALTER TABLE new_waypoints RENAME TO waypoints`;
    const migrateDatabase = ({ sqlite }) =>
      openMigratedDatabase(sqlite, USER_DATABASE_NAME, [...USER_MIGRATIONS, rebuildWaypoints]);

    for await (const nextServices of iterateInterruptedRuns(migrateDatabase)) {
      const database = await migrateDatabase(nextServices);

      expect(await database.getAll('SELECT name FROM waypoints ORDER BY name')).toEqual([
        { name: 'Car' },
        { name: 'Pōhue camp' },
      ]);
    }
  });
});
