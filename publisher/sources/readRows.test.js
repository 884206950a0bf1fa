import { gzipSync } from 'node:zlib';

import { zipSync } from 'fflate';
import mapshaper from 'mapshaper';

import { createPoint } from '../../dev/testing/createFakeFileStore';
import { createPublisherWorkspace } from '../../dev/testing/createPublisherWorkspace';
import { measureDistanceM } from '../../src/geo/measure';

const POSITION = [176.0416, -39.8955];
const TITLE = 'Ōroua Hut';
const FIELDS = { category: { value: 'hut' }, title: 'name' };
const TABLE_OPTIONS = { coordinateFields: ['x', 'y'] };
const CSV = `name,x,y\n${TITLE},176.0416,-39.8955\n`;
const GPX = `<gpx><wpt lat="-39.8955" lon="176.0416"><name>${TITLE}</name></wpt></gpx>`;

const createGeoJson = (coordinates) =>
  JSON.stringify({
    type: 'FeatureCollection',
    features: [createPoint(1, coordinates, { name: TITLE })],
  });

let workspace;
beforeEach(() => {
  workspace = createPublisherWorkspace();
});
afterEach(() => workspace.remove());

function publishFile(file, content, options) {
  workspace.writeInput(file, content);
  return workspace.publishLayer({ id: 'huts', sources: [{ file, fields: FIELDS, ...options }] });
}

function expectHut({ features }) {
  expect(features).toMatchObject([{ properties: { title: TITLE } }]);
  expect(measureDistanceM(features[0].geometry.coordinates, POSITION)).toBeLessThan(1);
}

test.each([
  ['huts.geojson', createGeoJson(POSITION), {}],
  ['nztm.geojson', createGeoJson([1860047, 5579412]), { crs: 'NZTM2000' }],
  ['huts.geojson.gz', gzipSync(createGeoJson(POSITION)), {}],
  ['huts.json', [{ name: TITLE, x: POSITION[0], y: POSITION[1] }], TABLE_OPTIONS],
  ['huts.csv', CSV, TABLE_OPTIONS],
  ['windows.csv', `\uFEFF${CSV.replaceAll('\n', '\r\n')},,\r\n`, TABLE_OPTIONS],
  ['semicolons.csv', CSV.replaceAll(',', ';'), { ...TABLE_OPTIONS, delimiter: ';' }],
  ['csv.zip', zipSync({ 'export/huts.csv': Buffer.from(CSV) }), TABLE_OPTIONS],
  ['huts.gpx', GPX, {}],
])('reads %s', async (file, content, options) => {
  expectHut(await publishFile(file, content, options));
});

test('reads a zipped shapefile in the projection of its .prj', async () => {
  const parts = await mapshaper.applyCommands('-i huts.json -proj EPSG:2193 -o huts.shp', {
    'huts.json': createGeoJson(POSITION),
  });
  const entries = Object.entries(parts).map(([name, content]) => [name, Buffer.from(content)]);

  expectHut(await publishFile('huts.zip', zipSync(Object.fromEntries(entries))));
});

test('moves a Chatham Islands longitude over 180 into the western hemisphere', async () => {
  const { features } = await publishFile('huts.geojson', createGeoJson([183.5, -44]));

  expect(features[0].geometry.coordinates).toEqual([-176.5, -44]);
});

test.each([
  ['a bad number', 'a.csv', `${CSV}Crow Hut,176,n/a\n`, /a\.csv, row 2, field y: .*"n\/a"/],
  ['a missing column', 'a.csv', CSV.replace('name', 'Name'), /a\.csv: field name is in no row/],
  ['a short row', 'a.csv', `${CSV}Crow Hut,176\n`, /a\.csv: .*on line 3/],
  [
    'text that is not UTF-8',
    'a.csv',
    Buffer.from(`${CSV}Café,176,-40`, 'latin1'),
    /a\.csv: .*utf-8/,
  ],
  ['no rows', 'a.csv', 'name,x,y\n', /a\.csv: expected rows, found 0/],
  [
    'metres read as degrees',
    'a.csv',
    'name,x,y\nHut,1860047,5579412',
    /outside New Zealand when read as WGS84/,
  ],
  [
    'truncated JSON',
    'a.json',
    '[{"name":"Hut","x":176,"y":-40},{"na',
    /a\.json, after row 1: unexpected end/,
  ],
  ['truncated gzip', 'a.csv.gz', gzipSync(CSV).subarray(0, 20), /a\.csv\.gz: unexpected end/],
  ['an unknown format', 'a.xlsx', CSV, /a\.xlsx: unsupported extension/],
])('names the cause for %s', async (description, file, content, expectedMessage) => {
  await expect(publishFile(file, content, TABLE_OPTIONS)).rejects.toThrow(expectedMessage);
});
