import fs from 'node:fs';
import path from 'node:path';

import { startStandInServers } from '../dev/servers/startStandInServers';
import { createCollection, createParcel, createPoint } from '../dev/testing/createFakeFileStore';
import { runPublisher } from '../dev/testing/runPublisher';
import { test as baseTest, expect } from './support/fixtures';
import { openTab } from './support/openTab';

const CAMERA = { center: [176.01, -39.99], zoom: 13 };
const ALERT = {
  id: 'slip',
  kind: 'alert',
  title: 'Road closed after a slip',
  body: 'Allow an extra hour on foot.',
  publishedAt: '2027-01-09T00:00:00Z',
};

const PARCELS = Array.from({ length: 40 }, (_, index) => {
  const west = 176 + index * 0.002;
  return createParcel(`parcel-${index}`, [west, -40, west + 0.001, -39.98]);
});

async function publishStore(directory, { hutTitle, news }) {
  const huts = [
    createPoint('first', CAMERA.center, { title: hutTitle, category: 'hut' }),
    createPoint('second', [176.5, -39.5], { title: 'Far Hut', category: 'hut' }),
  ];
  const layers = [
    { id: 'publicAccess', partitionByteCount: 2000, sources: [{ file: 'access.geojson' }] },
    { id: 'huts', sources: [{ file: 'huts.geojson' }] },
  ];
  const inputs = {
    'access.geojson': createCollection(PARCELS),
    'huts.geojson': createCollection(huts),
    'config.json': { layers, news },
  };
  for (const [name, content] of Object.entries(inputs)) {
    fs.writeFileSync(path.join(directory, name), JSON.stringify(content));
  }
  await runPublisher({
    configPath: path.join(directory, 'config.json'),
    inputDirectory: directory,
    outputDirectory: path.join(directory, 'store'),
  });
}

const test = baseTest.extend({
  async servers({}, provide, testInfo) {
    await publishStore(testInfo.outputPath(), { hutTitle: 'Old Hut', news: [] });
    const servers = await startStandInServers({ storeDirectory: testInfo.outputPath('store') });
    await provide(servers);
    await servers.stop();
  },
});

test('after one hut changes and an alert is added, the app fetches only what changed', async ({
  page,
  phone,
  servers: { fileStore },
}, testInfo) => {
  const listHutTitles = async () =>
    (await phone.map.getRenderedFeatures('huts-markers')).map((hut) => hut.properties.title);
  await phone.open({ camera: CAMERA });
  await expect.poll(listHutTitles).toEqual(['Old Hut']);
  await publishStore(testInfo.outputPath(), { hutTitle: 'New Hut', news: [ALERT] });
  fileStore.clearRequests();

  await phone.restart();

  await expect.poll(listHutTitles).toEqual(['New Hut']);
  expect(await phone.map.getRenderedFeatures('access-fill')).not.toEqual([]);
  await openTab(page, 'News, 1 unread');
  await expect(page.getByText(ALERT.title)).toBeVisible();
  const { layers, searchIndex } = fileStore.readJson('manifest.json');
  const hutsUrl = layers.find((layer) => layer.id === 'huts').url;
  // The search index holds the hut's title, so it has changed too.
  const requestedPaths = fileStore.requests
    .map((request) => request.url.slice(1))
    .filter((requestedPath) => requestedPath !== searchIndex.url);
  expect(requestedPaths.sort()).toEqual([hutsUrl, 'manifest.json', 'news.json'].sort());
});
