// The fixture is what users of version 1.0.0 have on their phones. Never regenerate it: every
// later migration must open it and keep everything below.

import { createTestServices } from '../../dev/testing/createTestServices';
import { readReleasedDatabase } from '../../dev/testing/readReleasedDatabase';
import { createApp } from './createApp';

let app;

beforeAll(async () => {
  app = await createApp(createTestServices({ sqlite: readReleasedDatabase('1.0.0') }));
});

function loadLines(routeName) {
  const { id } = app.routes.store.getState().routes.find(({ name }) => name === routeName);
  return app.routes.loadLines(id);
}

test('keeps the routes', () => {
  expect(app.routes.store.getState().routes).toMatchObject([
    { name: 'Day walk', closed: false, visible: true, lineCount: 2 },
    { name: 'Tōtara block', closed: true, visible: false, areaM2: expect.closeTo(474932, 0) },
    { name: 'Ridge', closed: false, visible: true, lengthM: expect.closeTo(1402, 0) },
  ]);
});

test('keeps the vertices of a drawn route', async () => {
  expect(await loadLines('Ridge')).toEqual([
    [
      [176.1, -39.8],
      [176.11, -39.81],
    ],
  ]);
});

test('keeps each segment of an imported track', async () => {
  expect(await loadLines('Day walk')).toEqual([
    [
      [176.15, -39.81],
      [176.151, -39.811],
    ],
    [
      [176.16, -39.85],
      [176.161, -39.851],
    ],
  ]);
});

test('keeps the waypoints', () => {
  expect(app.waypoints.store.getState().waypoints).toMatchObject([
    {
      name: 'Pōhue camp',
      icon: 'tent',
      note: 'Flat, near water',
      coordinates: [176.1544, -39.8123],
    },
    { name: 'Car', icon: 'car', note: '', coordinates: [176.2, -39.79] },
  ]);
});

test('keeps the region', () => {
  expect(app.regions.store.getState().regions).toMatchObject([
    {
      name: 'Rangitīkei',
      bbox: [175, -40, 175.1, -39.9],
      maxZoom: 10,
      basemapId: 'default',
      state: 'complete',
      layerVersions: { publicAccess: 1, huts: 1 },
    },
  ]);
});

test('keeps the read state of the news', () => {
  expect(app.news.store.getState().items).toMatchObject([
    { id: 'slip', read: false },
    { id: 'welcome', read: true },
  ]);
});
