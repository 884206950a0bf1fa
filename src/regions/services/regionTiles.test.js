import { getTileZoom } from '../../basemaps/services/chooseBasemapDisplay';
import { getTileRange } from '../../geo/tiles';
import { createViewport } from '../../map/services/getCameraForTarget';
import { getTileCoverage } from './estimateRegion';
import { countTiles, getMaxTileZoom, iterateColumns, listTileRanges } from './regionTiles';

const BBOX = [176.0, -39.9, 176.2, -39.7];
const PHONE_SIZE = { width: 390, height: 700 };

const createCoverage = (basemapId, maxZoom, bbox = BBOX) =>
  getTileCoverage({ bbox, maxZoom, basemapId });

test('stores no vector tile above the maximum zoom of the source', () => {
  expect(getMaxTileZoom(createCoverage('default', 16))).toBe(15);
});

test('stores imagery one zoom deeper than the map zoom', () => {
  expect(getMaxTileZoom(createCoverage('imagery', 14))).toBe(15);
});

describe.each(['default', 'imagery'])('a %s region', (basemapId) => {
  test.each([3, 8, 11.5, 14])('covers a viewport centred on its corner at zoom %s', (zoom) => {
    const coverage = createCoverage(basemapId, 14);
    const viewport = createViewport({ center: [BBOX[0], BBOX[3]], zoom }, PHONE_SIZE);
    const requestedRange = getTileRange(viewport.bbox, getTileZoom(coverage.tilesetId, zoom));

    const storedRange = listTileRanges(coverage)[requestedRange.z];

    expect(storedRange.minX).toBeLessThanOrEqual(requestedRange.minX);
    expect(storedRange.minY).toBeLessThanOrEqual(requestedRange.minY);
    expect(storedRange.maxX).toBeGreaterThanOrEqual(requestedRange.maxX);
    expect(storedRange.maxY).toBeGreaterThanOrEqual(requestedRange.maxY);
  });
});

test('keeps the margin inside the world for a region on the Chatham Islands', () => {
  const ranges = listTileRanges(createCoverage('default', 14, [-176.9, -44.2, -176.2, -43.7]));

  expect(Math.min(...ranges.map((range) => range.minX))).toBe(0);
});

test('counts each tile that it enumerates once', () => {
  const coverage = createCoverage('default', 14);

  const paths = [...iterateColumns(coverage)].flatMap(({ tiles }) => tiles.map(({ path }) => path));

  expect(new Set(paths).size).toBe(countTiles(coverage));
});
