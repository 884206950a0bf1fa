import * as fc from 'fast-check';

import {
  createMutationArbitrary,
  FUZZ_OPTIONS,
  parseOrReject,
} from '../../../dev/testing/fuzzParser';
import { LAYER_IDS } from '../layerDefinitions';
import { parseManifest, parsePartitionIndex } from './parseManifest';

const BBOX = [175, -40, 176, -39];
const LAYER = { id: 'huts', version: 3, url: 'huts.geojson' };
const REGION = { id: 'ruahine', name: 'Ruahine', bbox: BBOX, minZoom: 8, maxZoom: 14 };
const PARTITION = { url: 'a.geojson', bbox: BBOX, minZoom: 12, byteCount: 900 };

const isBbox = (bbox) =>
  bbox.length === 4 && bbox.every(Number.isFinite) && bbox[0] <= bbox[2] && bbox[1] <= bbox[3];

test('accepts a manifest with only id, version and url', () => {
  expect(parseManifest({ layers: [LAYER] })).toEqual({ layers: [LAYER], regions: [] });
});

test('ignores a layer that this release does not know', () => {
  expect(parseManifest({ layers: [{ id: 'caves' }, LAYER] }).layers).toEqual([LAYER]);
});

test('ignores a bad descriptive field', () => {
  expect(parseManifest({ layers: [{ ...LAYER, dataDate: 'May 5' }] }).layers).toEqual([LAYER]);
});

test('drops a bad catalogue region and keeps the others', () => {
  const regions = [{ ...REGION, id: 'inverted', minZoom: 15 }, REGION];

  expect(parseManifest({ layers: [], regions }).regions).toEqual([REGION]);
});

test.each([
  ['formatVersion', { formatVersion: 2, layers: [LAYER] }],
  ['layers.0.version', { layers: [{ ...LAYER, version: '3' }] }],
  ['layers.0.coverage.0', { layers: [{ ...LAYER, coverage: [[176, -40, 175, -39]] }] }],
  ['layers', { layers: [LAYER, LAYER] }],
])('rejects a manifest that is invalid at %s', (fieldPath, content) => {
  expect(() => parseManifest(content)).toThrow(`manifest.json is invalid at "${fieldPath}"`);
});

test('any mutation of a manifest is rejected or yields usable layers and regions', () => {
  const layer = { ...LAYER, coverage: [BBOX], dataDate: '2027-01-05', fieldLabels: { a: 'A' } };
  const mutations = createMutationArbitrary({ layers: [layer], regions: [REGION] });

  return fc.assert(
    fc.asyncProperty(mutations, async (content) => {
      const manifest = await parseOrReject(() => parseManifest(content));
      for (const { id, version, url, coverage } of manifest?.layers ?? []) {
        expect(LAYER_IDS).toContain(id);
        expect(Number.isInteger(version) && version > 0).toBe(true);
        expect(url).toMatch(/./s);
        expect((coverage ?? []).every(isBbox)).toBe(true);
      }
      expect((manifest?.regions ?? []).every((region) => isBbox(region.bbox))).toBe(true);
    }),
    FUZZ_OPTIONS,
  );
});

test('any mutation of a partition index is rejected or yields usable partitions', () =>
  fc.assert(
    fc.asyncProperty(createMutationArbitrary({ partitions: [PARTITION] }), async (content) => {
      const partitions = await parseOrReject(() => parsePartitionIndex(content));
      if (!partitions) return;
      // A dropped partition would read as land without access.
      expect(partitions).toHaveLength(content.partitions.length);
      expect(partitions.every((partition) => isBbox(partition.bbox))).toBe(true);
    }),
    FUZZ_OPTIONS,
  ));

test('rejects a partition index without partitions', () => {
  expect(() => parsePartitionIndex({ partitions: [] })).toThrow('invalid at "partitions"');
});
