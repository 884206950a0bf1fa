import { containsBbox, getCoordinatesBbox } from '../src/geo/bbox';
import { measureAreaM2 } from '../src/geo/measure';
import { parseCoordinates } from '../src/geo/parseCoordinates';
import { findResults } from '../src/search/services/findResults';
import { parseSearchIndex } from '../src/search/services/parseSearchIndex';
import { createDuplicateIndex } from '../publisher/features/createDuplicateIndex';
import { repairPolygon } from '../publisher/geometry/repairPolygon';
import { readGeometry } from '../publisher/sources/readGeometry';
import { readDataJson, readDetailFeatures, readStoreJson } from './checkEnvironment';

const CHATHAM_ISLANDS_BBOX = [-177, -44.5, -175.9, -43.5];

const manifest = readStoreJson('manifest.json');
const featuresByLayer = Object.fromEntries(
  manifest.layers.map(({ id }) => [id, readDetailFeatures(id)]),
);

const readShape = (feature) => readGeometry(feature, { crs: 'WGS84' });
const countIds = (features) => new Set(features.map(({ id }) => id)).size;
const filterCategory = (layerId, category) =>
  featuresByLayer[layerId].filter(({ properties }) => properties.category === category);

test('publishes each hut once, although two sources list it', () => {
  expect(filterCategory('huts', 'hut')).toHaveLength(readDataJson('huts/doc-huts-api.json').length);
});

test('publishes every campsite', () => {
  expect(filterCategory('huts', 'campsite')).toHaveLength(312);
});

test('makes hunting and fishing points of the campsites that list them', () => {
  const countPoints = (category) =>
    filterCategory('huntFish', category).length + filterCategory('huntFish', 'both').length;

  expect([countPoints('hunting'), countPoints('fishing')]).toEqual([26, 94]);
});

test('publishes every walk', () => {
  const urls = new Set(featuresByLayer.tracks.map(({ properties }) => properties.webUrl));

  const missingWalks = readDataJson('tracks/doc-walks.geojson.gz').features.filter(
    ({ properties }) => !urls.has(properties.walkingAndTrampingWebPage),
  );

  expect(missingWalks).toEqual([]);
});

test('publishes every hunting area but two exact copies and two slivers under 1 m wide', () => {
  expect(countIds(filterCategory('huntFish', 'huntingArea'))).toBe(907 - 4);
});

test('repair increases the area of no hunting area or coarse park', () => {
  const features = [
    'hunting/doc-hunting-areas.geojson.gz',
    'public-access/national-parks-coarse.geojson',
  ].flatMap((file) => readDataJson(file).features);

  const grownTitles = features
    .filter((feature) => {
      const coordinates = readShape(feature).parts.flatMap(repairPolygon);
      const repairedAreaM2 = measureAreaM2({ type: 'MultiPolygon', coordinates });
      return repairedAreaM2 > measureAreaM2(feature.geometry) * 1.001 + 10;
    })
    .map(({ properties }) => properties.name);

  expect(grownTitles).toEqual([]);
});

test('draws no decommissioned Ruahine track from the Ruahine or 2017 sources', () => {
  const unlinkedTracks = featuresByLayer.tracks.filter(({ properties }) => !properties.webUrl);
  const index = createDuplicateIndex(unlinkedTracks.map(readShape), 20);

  const drawnTitles = readDataJson('tracks/ruahine-tracks.geojson')
    .features.filter(({ properties }) => properties.status !== 'Open')
    .filter((track) => index.measureOverlap(readShape(track)) > 0.5)
    .map(({ properties }) => properties.name);

  expect(drawnTitles).toEqual([]);
});

test('puts every track west of 180° on the Chatham Islands', () => {
  const bboxes = featuresByLayer.tracks
    .map(({ geometry }) => getCoordinatesBbox(geometry.coordinates))
    .filter(([minLon]) => minLon < 0);

  expect(bboxes.length).toBeGreaterThan(0);
  expect(bboxes.filter((bbox) => !containsBbox(CHATHAM_ISLANDS_BBOX, bbox))).toEqual([]);
});

test('keeps the coarse parks out of full detail', () => {
  expect(countIds(featuresByLayer.publicAccess)).toBe(155 + 240 + 21 + 21 + 254);
});

test('publishes no placeholder photo', () => {
  const urls = Object.values(featuresByLayer).flatMap((features) =>
    features.flatMap(({ properties }) => properties.photoUrls ?? []),
  );

  expect(urls.filter((url) => url.includes('no-photo'))).toEqual([]);
});

test.each([
  ['taupo', 'Taupō'],
  ['arthurs pass', "Arthur's Pass"],
  ['aoraki mt cook', 'Aoraki/Mount Cook'],
  ['rangiwahia hut', 'Rangiwahia Hut'],
  ['ruahine forest park', 'Ruahine Forest Park'],
])('a search for "%s" lists %s first', (text, expectedTitle) => {
  const index = parseSearchIndex(readStoreJson(manifest.searchIndex.url));

  const [result] = findResults({ text, index, origin: [176, -40], routes: [], waypoints: [] });

  expect(result.title).toBe(expectedTitle);
});

test('gives a locality by a town’s current name', () => {
  const { localities } = readStoreJson(manifest.searchIndex.url);

  expect(localities.filter((name) => /^near (Pembroke|Wānaka)$/.test(name))).toEqual([
    'near Wānaka',
  ]);
});

test('reads no gazetteer name as coordinates', () => {
  const names = readDataJson('names/gazetteer.json.gz').map(({ name }) => name);

  expect(names.filter(parseCoordinates)).toEqual([]);
});
