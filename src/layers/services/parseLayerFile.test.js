import * as fc from 'fast-check';

import {
  createCollection,
  createParcel,
  createPoint,
} from '../../../dev/testing/createFakeFileStore';
import {
  createMutationArbitrary,
  FUZZ_OPTIONS,
  parseOrReject,
} from '../../../dev/testing/fuzzParser';
import { ACCESS_TYPES } from '../../access/accessTypes';
import { parseLayerFile } from './parseLayerFile';

const BBOX = [175, -40, 176, -39];
const POSITION = [175, -40];

async function parseRows(layerId, content) {
  const batches = await parseLayerFile(content, { layerId, url: 'layer.geojson' });
  return batches.flatMap((batch) => JSON.parse(batch));
}

async function parseHutProperties(properties) {
  const [row] = await parseRows(
    'huts',
    createCollection([createPoint('hut', POSITION, properties)]),
  );
  return row.properties;
}

test.each(['pastoralLease', 'constructor', undefined])(
  'leaves out a parcel whose accessType is %p',
  async (accessType) => {
    const parcels = [createParcel('unknown', BBOX, { accessType }), createParcel('known', BBOX)];

    const rows = await parseRows('publicAccess', createCollection(parcels));

    expect(rows.map((row) => row.featureId)).toEqual(['known']);
  },
);

test.each(['javascript:alert(1)', 'file:///data/user.db', 'tel:111', '//example.org', 'https://'])(
  'removes the link %s',
  async (webUrl) => {
    expect(await parseHutProperties({ webUrl })).toEqual({});
  },
);

test('keeps each remaining photo with its own credit', async () => {
  const properties = await parseHutProperties({
    photoUrls: ['file:///a.jpg', 'https://example.org/b.jpg'],
    photoCredits: ['First', 'Second'],
  });

  expect(properties).toEqual({
    photoUrls: ['https://example.org/b.jpg'],
    photoCredits: ['Second'],
  });
});

test('removes empty and nested values, and keeps zero', async () => {
  const properties = await parseHutProperties({ title: '', facilities: [], extra: {}, bunks: 0 });

  expect(properties).toEqual({ bunks: 0 });
});

test('gives features without an id distinct ids', async () => {
  const huts = [createPoint(undefined, POSITION), createPoint(undefined, POSITION)];

  const rows = await parseRows('huts', createCollection(huts));

  expect(new Set(rows.map((row) => row.featureId)).size).toBe(2);
});

test('names the feature whose ring is not closed', async () => {
  const parcel = createParcel('open', BBOX);
  parcel.geometry.coordinates[0].pop();

  const rows = parseRows('publicAccess', createCollection([createParcel('good', BBOX), parcel]));

  await expect(rows).rejects.toThrow('layer.geojson: features[1] has no valid WGS84 geometry.');
});

test('keeps every feature, in order, across batches', async () => {
  const ids = Array.from({ length: 450 }, (_, index) => `hut-${index}`);

  const rows = await parseRows(
    'huts',
    createCollection(ids.map((id) => createPoint(id, POSITION))),
  );

  expect(rows.map((row) => row.featureId)).toEqual(ids);
});

test('any mutation of a layer file is rejected or yields rows that are safe to show', () => {
  const parcel = createParcel('parcel', BBOX, {
    title: 'Reserve',
    species: ['pig'],
    webUrl: 'https://example.org',
    photoUrls: ['https://example.org/a.jpg'],
  });

  return fc.assert(
    fc.asyncProperty(createMutationArbitrary(createCollection([parcel])), async (content) => {
      const rows = await parseOrReject(() => parseRows('publicAccess', content));
      for (const { bbox, properties } of rows ?? []) {
        const { accessType, title = '', species = [], webUrl = [], photoUrls = [] } = properties;
        expect(ACCESS_TYPES.map((type) => type.id)).toContain(accessType);
        expect(bbox.every((degrees) => Math.abs(degrees ?? NaN) <= 180)).toBe(true);
        [title, ...species].forEach((text) => expect(typeof text).toBe('string'));
        [webUrl, photoUrls].flat().forEach((url) => expect(url).toMatch(/^https?:\/\//i));
      }
    }),
    FUZZ_OPTIONS,
  );
});
