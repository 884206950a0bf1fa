import { createPoint } from '../dev/testing/createFakeFileStore';
import { createPublisherWorkspace } from '../dev/testing/createPublisherWorkspace';

const NOW = Date.UTC(2027, 0, 10);
const HOUR_MS = 3600000;
const LAYER = { id: 'huts', sources: [{ file: 'huts.geojson' }] };
const ALERT = {
  id: 'a',
  kind: 'alert',
  title: 'Slip',
  body: 'Road closed.',
  publishedAt: '2027-01-10T09:00:00+13:00',
};

let workspace;
beforeEach(() => {
  workspace = createPublisherWorkspace();
});
afterEach(() => workspace.remove());

async function publishHut(bunks, options) {
  const properties = { title: 'Crow Hut', category: 'hut', bunks };
  workspace.writeFeatures('huts.geojson', [createPoint('hut-1', [176, -40], properties)]);
  return (await workspace.publishLayer(LAYER, { now: NOW, ...options })).entry;
}

test('keeps the version when only the news changes', async () => {
  const before = await publishHut(6);

  const after = await publishHut(6, { now: NOW + HOUR_MS, news: [ALERT] });

  expect(after.version).toBe(before.version);
  expect(workspace.readOutput('news.json')).toEqual({ items: [ALERT] });
});

test('keeps the search index version when no name or position changes', async () => {
  await publishHut(6);
  const before = workspace.readOutput('manifest.json').searchIndex;

  await publishHut(8, { now: NOW + HOUR_MS });

  expect(workspace.readOutput('manifest.json').searchIndex).toEqual(before);
});

test('raises the version of changed content even when the clock has gone back', async () => {
  const before = await publishHut(6);

  const after = await publishHut(8, { now: NOW - HOUR_MS });

  expect(after.version).toBeGreaterThan(before.version);
});

test('raises the version in an empty output directory', async () => {
  const before = await publishHut(6);
  workspace.removeOutput();

  const after = await publishHut(6, { now: NOW + HOUR_MS });

  expect(after.version).toBeGreaterThan(before.version);
});

test('keeps the files of the last two versions only', async () => {
  const entries = [await publishHut(6), await publishHut(8), await publishHut(10)];

  await publishHut(10);

  expect(entries.map(({ url }) => workspace.hasOutput(url))).toEqual([false, true, true]);
});

test('names the file, row and field of a bad value', async () => {
  await expect(publishHut('six')).rejects.toThrow(/huts\.geojson, row 1, field bunks: .*"six"/);
});

test('leaves the previous output intact when a later step fails', async () => {
  await publishHut(6);
  const before = [workspace.listOutputFiles(), workspace.readOutput('manifest.json')];

  await expect(
    publishHut(8, { gazetteer: { sources: [{ file: 'missing.geojson' }] } }),
  ).rejects.toThrow(/missing\.geojson/);

  expect([workspace.listOutputFiles(), workspace.readOutput('manifest.json')]).toEqual(before);
});

test('refuses an output directory with a manifest.json of another format', async () => {
  await publishHut(6);
  workspace.writeInput('store/manifest.json', { name: 'Website' });

  await expect(publishHut(8)).rejects.toThrow(/manifest\.json: expected a file store manifest/);
});

test.each([
  ['an unknown key', { layers: [{ ...LAYER, sorces: [] }] }, /field layers\.0: .*sorces/],
  [
    'a coarse source without coverage',
    { layers: [{ id: 'tracks', sources: [{ file: 'a.gpx', generalisedOnly: true }] }] },
    /field layers\.0: expected "coverage"/,
  ],
  [
    'a misspelt property',
    { layers: [{ id: 'huts', sources: [{ file: 'a.csv', fields: { isclosed: 'Closed' } }] }] },
    /field layers\.0\.sources\.0\.fields\.isclosed: expected .*isClosed/,
  ],
  [
    'a region in the northern hemisphere',
    { regions: [{ id: 'a', name: 'A', bbox: [175, 39, 176, 40], minZoom: 8, maxZoom: 14 }] },
    /field regions\.0\.bbox: expected a bbox in New Zealand/,
  ],
  ['a duplicate id', { news: [ALERT, ALERT] }, /field news\.1\.id: duplicate id "a"/],
  [
    'a survey without a link',
    { news: [{ ...ALERT, kind: 'survey' }] },
    /field news\.0: expected "url"/,
  ],
  [
    'an invalid pattern',
    {
      layers: [
        { id: 'huts', sources: [{ file: 'a.csv', fields: { title: { from: 'a', omit: '(' } } }] },
      ],
    },
    /field layers\.0\.sources\.0\.fields\.title\.0\.omit/,
  ],
])('names the config field for %s', async (description, config, expectedMessage) => {
  await expect(publishHut(6, config)).rejects.toThrow(expectedMessage);
});
