import { createFakeFileStore } from '../../../dev/testing/createFakeFileStore';
import { createMemorySqlite } from '../../../dev/standIns/createMemorySqlite';
import { createTestLayerData } from '../../../dev/testing/createTestLayerData';
import { createTestServices, restartTestServices } from '../../../dev/testing/createTestServices';
import { publishPartitionedAccess, WEST_BBOX } from '../../../dev/testing/publishPartitionedAccess';
import { LAYER_CACHE_NAME } from './layerCacheMigrations';

let layers;

async function executeSql(sql) {
  await (await layers.services.sqlite.openDatabase(LAYER_CACHE_NAME)).execAsync(sql);
}

beforeEach(async () => {
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  const fileStore = createFakeFileStore();
  publishPartitionedAccess(fileStore);
  layers = await createTestLayerData(createTestServices({ fetch: fileStore.fetch }));
  await layers.storeRegionData('region', WEST_BBOX);
});

afterEach(() => jest.restoreAllMocks());

test('replaces a file that is not a database, and deletes no other database', async () => {
  const sqlite = createMemorySqlite(new Map([[LAYER_CACHE_NAME, new Uint8Array(4096).fill(7)]]));
  const deleteDatabase = jest.spyOn(sqlite, 'deleteDatabase');

  const restarted = await createTestLayerData(restartTestServices(layers.services, { sqlite }));
  await restarted.synchronize();

  expect(deleteDatabase.mock.calls).toEqual([[LAYER_CACHE_NAME]]);
  expect(restarted.store.getState().layers.publicAccess.version).toBe(1);
});

test.each([
  ['a newer schema', 'PRAGMA user_version = 99'],
  ['an unreadable row', "UPDATE layer_versions SET partitions = '[{'"],
])('reports region data as lost after opening a cache with %s', async (_, sql) => {
  await executeSql(sql);

  const restarted = await createTestLayerData(restartTestServices(layers.services));

  expect(restarted.hasRegionData('region')).toBe(false);
});

test('rebuilds and synchronizes when a query finds corruption', async () => {
  await executeSql('DROP TABLE features');

  await expect(layers.queryDetail('publicAccess', WEST_BBOX)).rejects.toThrow('no such table');
  await layers.synchronize();

  expect(layers.hasRegionData('region')).toBe(false);
  expect(await layers.getFeature('publicAccess', 'west')).not.toBeNull();
});

test('keeps the cache when opening fails for another reason', async () => {
  const { sqlite } = layers.services;
  jest.spyOn(sqlite, 'openDatabase').mockRejectedValueOnce(new Error('database is locked'));

  await expect(createTestLayerData(layers.services)).rejects.toThrow('database is locked');

  expect((await createTestLayerData(layers.services)).hasRegionData('region')).toBe(true);
});

test('shrinks the file when rows are deleted', async () => {
  const connection = await layers.services.sqlite.openDatabase(LAYER_CACHE_NAME);

  expect(await connection.getFirstAsync('PRAGMA auto_vacuum')).toEqual({ auto_vacuum: 1 });
});
