import { waitFor } from '@testing-library/react-native';

import { createFakeFileStore } from '../../dev/testing/createFakeFileStore';
import { createSearchIndexJson } from '../../dev/testing/createSearchIndexJson';
import { createTestServices, restartTestServices } from '../../dev/testing/createTestServices';
import { createApp } from '../app/createApp';

let fileStore;
let app;

async function publishIndex(version, content) {
  fileStore.manifest.searchIndex = { version, url: `search-${version}.json` };
  fileStore.files.set(`search-${version}.json`, content);
  await app.layers.synchronize();
}

async function storeName(version, title) {
  await publishIndex(version, createSearchIndexJson([{ title }]));
  await app.search.storeIndex();
}

const findName = (search = app.search) => search.findNearestName([176, -40]);

beforeEach(async () => {
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  fileStore = createFakeFileStore();
  app = await createApp(createTestServices({ fetch: fileStore.fetch }));
});

test('downloads the index after a layer sync', async () => {
  const stopSearch = app.search.start();

  await publishIndex(1, createSearchIndexJson([{ title: 'Wharite' }]));

  await waitFor(async () => expect(await findName()).toBe('Wharite'));
  stopSearch();
});

test('reads the stored index after a restart', async () => {
  await storeName(1, 'Wharite');

  const restartedApp = await createApp(restartTestServices(app.services));

  expect(await findName(restartedApp.search)).toBe('Wharite');
});

test('does not read the index at start-up', async () => {
  await storeName(1, 'Wharite');
  const services = restartTestServices(app.services);
  const readText = jest.spyOn(services.files, 'readText');

  (await createApp(services)).search.start()();

  expect(readText).not.toHaveBeenCalledWith(expect.stringContaining('search'));
});

test('does not download a stored version again', async () => {
  await storeName(1, 'Wharite');

  await app.search.storeIndex();

  expect(fileStore.requestedPaths.filter((path) => path === 'search-1.json')).toHaveLength(1);
});

test('replaces a loaded index with a newer version', async () => {
  await storeName(1, 'Wharite');
  await app.search.loadIndex();

  await storeName(2, 'Hikurangi');

  expect(await findName()).toBe('Hikurangi');
  expect(await app.services.files.listNames('search')).toEqual(['2.json']);
});

test.each([
  ['an HTML page', '<html>Sign in</html>'],
  ['a later format', { ...createSearchIndexJson([{ title: 'New' }]), formatVersion: 2 }],
  ['a short column', { ...createSearchIndexJson([{ title: 'New' }]), latitudes: [] }],
])('keeps the older index when the new file is %s', async (description, content) => {
  await storeName(1, 'Wharite');
  await publishIndex(2, content);

  await app.search.storeIndex();

  expect(await findName()).toBe('Wharite');
});

test('downloads the index again after its file was corrupted', async () => {
  await storeName(1, 'Wharite');
  await app.services.files.writeText('search/1.json', '{"formatV');
  await app.search.loadIndex();

  await app.search.storeIndex();

  expect(await findName()).toBe('Wharite');
});

test('suggests no name when the nearest is over 20 km away', async () => {
  await storeName(1, 'Wharite');

  expect(await app.search.findNearestName([176, -40.5])).toBeNull();
});
