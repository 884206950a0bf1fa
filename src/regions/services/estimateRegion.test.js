import { estimateRegion, findRefusal } from './estimateRegion';

test('estimates 20 KB for each tile, plus the layer data', () => {
  const settings = { bbox: [176, -39.9, 176.2, -39.7], maxZoom: 1, basemapId: 'default' };

  expect(estimateRegion(settings, 3e6)).toEqual({ tileCount: 5, byteCount: 3.1e6 });
});

test.each([
  [60000, null],
  [60001, { reason: 'tooManyTiles' }],
])('applies the tile limit to %i tiles', (tileCount, expectedRefusal) => {
  expect(findRefusal({ tileCount, byteCount: 1e9 }, 9e9)).toEqual(expectedRefusal);
});

test.each([
  [250e6, null],
  [240e6, { reason: 'notEnoughSpace', missingByteCount: 10e6 }],
])('requires the estimate plus 200 MB of %i free bytes', (freeByteCount, expectedRefusal) => {
  expect(findRefusal({ tileCount: 10, byteCount: 50e6 }, freeByteCount)).toEqual(expectedRefusal);
});
