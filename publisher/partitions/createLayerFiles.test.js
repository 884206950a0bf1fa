import CheapRuler from 'cheap-ruler';

import { createPublisherWorkspace } from '../../dev/testing/createPublisherWorkspace';
import {
  createParcel,
  createRadialRing,
  createRectangleParcel,
  createRectangleRing,
  TEST_ORIGIN,
} from '../../dev/testing/createTestGeometry';
import { sumByteCounts } from '../../src/app/sumByteCounts';
import { containsBbox, getCoordinatesBbox } from '../../src/geo/bbox';
import { thinRecords } from './generaliseRecords';

const PARTITION_BYTE_COUNT = 8000;
const DETAIL_ZOOM = 12;

let workspace;
beforeEach(() => {
  workspace = createPublisherWorkspace();
});
afterEach(() => workspace.remove());

/** Returns 400 adjoining parcels, each 500 m square. */
function createParcelGrid() {
  return Array.from({ length: 400 }, (_, index) => {
    const [westM, southM] = [(index % 20) * 500, Math.floor(index / 20) * 500];
    return { ...createRectangleParcel([westM, southM, westM + 500, southM + 500]), id: index };
  });
}

function publishParcels(parcels, extraSources = []) {
  workspace.writeFeatures('parcels.geojson', parcels);
  const sources = [{ file: 'parcels.geojson' }, ...extraSources];
  return workspace.publishLayer({
    id: 'publicAccess',
    coverage: [[176, -40, 176.2, -39.9]],
    partitionByteCount: PARTITION_BYTE_COUNT,
    sources,
  });
}

const filterLevel = (partitions, zoom) => partitions.filter(({ minZoom }) => minZoom === zoom);
const readFeatures = (partitions) =>
  partitions.flatMap(({ url }) => workspace.readOutput(url).features);

test('publishes a small layer as one file', async () => {
  const { entry } = await publishParcels(createParcelGrid().slice(0, 5));

  expect(entry.partitionIndexUrl).toBeUndefined();
});

test('puts every parcel in exactly one full-detail partition', async () => {
  const { partitions } = await publishParcels(createParcelGrid());

  const ids = readFeatures(filterLevel(partitions, DETAIL_ZOOM)).map(({ id }) => Number(id));

  expect(ids.sort((first, second) => first - second)).toEqual(
    createParcelGrid().map(({ id }) => id),
  );
});

test('gives each partition a bbox that contains its features', async () => {
  const { partitions } = await publishParcels(createParcelGrid());

  const isContained = (partition) =>
    readFeatures([partition]).every(({ geometry }) =>
      containsBbox(partition.bbox, getCoordinatesBbox(geometry.coordinates)),
    );

  expect(partitions.length).toBeGreaterThan(10);
  expect(partitions.every(isContained)).toBe(true);
});

test('changes one partition a level when one parcel changes and the rows are reordered', async () => {
  const before = await publishParcels(createParcelGrid());
  const parcels = createParcelGrid().reverse();
  parcels[123].properties.accessType = 'reserve';

  const after = await publishParcels(parcels);

  const isNew = ({ url }) => !before.partitions.some((partition) => partition.url === url);
  expect(after.partitions.filter(isNew).map(({ minZoom }) => minZoom)).toEqual([8, 10, 12]);
});

test('dissolves adjoining parcels in the overview', async () => {
  const { features } = await publishParcels(createParcelGrid());

  expect(features).toHaveLength(1);
});

test('keeps a generalisedOnly source out of full detail', async () => {
  workspace.writeFeatures('coarse.geojson', [
    { ...createRectangleParcel([0, -9000, 5000, -4000]), id: 'coarse' },
  ]);

  const { partitions } = await publishParcels(createParcelGrid().slice(0, 5), [
    { file: 'coarse.geojson', generalisedOnly: true },
  ]);

  const hasCoarseFeature = (partition) =>
    readFeatures([partition]).some(({ id }) => id === 'coarse');
  expect(partitions.filter(hasCoarseFeature).map(({ minZoom }) => minZoom)).toEqual([8, 10]);
});

test('splits a multipolygon into parts that share the id and the whole area', async () => {
  const coordinates = [
    [createRectangleRing([0, 0, 100, 100])],
    [createRectangleRing([200, 0, 300, 100])],
  ];

  const { features } = await publishParcels([
    { ...createParcel([]), id: 'park', geometry: { type: 'MultiPolygon', coordinates } },
  ]);

  const expectedPart = { id: 'park', properties: { areaM2: expect.closeTo(20000, -2) } };
  expect(features).toMatchObject([expectedPart, expectedPart]);
});

test('moves no full-detail boundary by more than 1 m', async () => {
  const ring = createRadialRing(2000, (angle) => 500 + 5 * Math.sin(20 * angle));
  const ruler = new CheapRuler(TEST_ORIGIN[1], 'meters');

  const { features } = await publishParcels([createParcel([ring])]);

  const [publishedRing] = features[0].geometry.coordinates;
  const offsetsM = ring.map((position) =>
    ruler.distance(position, ruler.pointOnLine(publishedRing, position).point),
  );
  expect(Math.max(...offsetsM)).toBeLessThanOrEqual(1);
});

test('thins a dense cell of a generalised level to its largest records', () => {
  const records = Array.from({ length: 300 }, (_, sizeM) => ({
    id: String(sizeM),
    sizeM,
    byteCount: 1000,
    extentDegrees: 0.001,
    bbox: [176, -40, 176.001, -39.999],
  }));

  const thinnedRecords = thinRecords(records, 10);

  expect(sumByteCounts(thinnedRecords)).toBe(100000);
  expect(thinnedRecords.at(-1).sizeM).toBe(200);
});
