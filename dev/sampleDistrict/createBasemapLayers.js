import { contours } from 'd3-contour';
import { getDistrictWeight, getRangeDepth } from './createTerrain';
import { CREEKS, LAKE_SHORE, LAND_RINGS, PLACES, ROADS, STREETS, WATERCOURSES } from './geography';
import { COLUMN_COUNT, ROW_COUNT, getCellPosition, sampleGrid } from './grid';
import {
  createCollection,
  createFeature,
  createPolygonFeature,
  createRandom,
  createStrip,
  offsetLine,
  sampleNoise,
} from './shapes';

const CONTOUR_INTERVAL_M = 40;
const INDEX_CONTOUR_INTERVAL_M = 200;
const BUSHLINE_M = 940;
const PADDOCK_SIZE_KM = 0.36;

/** Returns the polygons within which `grid` is at least `threshold`. */
function traceGrid(grid, threshold) {
  const { coordinates } = contours().size([COLUMN_COUNT, ROW_COUNT]).contour(grid, threshold);
  const convertRing = (ring) => ring.map(([x, y]) => getCellPosition(x - 0.5, y - 0.5));
  return coordinates.map((polygon) => polygon.map(convertRing));
}

function createContours(elevations) {
  const maxElevationM = elevations.reduce((max, elevationM) => Math.max(max, elevationM));
  const features = [];
  for (let heightM = CONTOUR_INTERVAL_M; heightM < maxElevationM; heightM += CONTOUR_INTERVAL_M) {
    const isIndex = heightM % INDEX_CONTOUR_INTERVAL_M === 0;
    const properties = isIndex ? { kind: 'index', name: String(heightM) } : { kind: 'minor' };
    const rings = traceGrid(elevations, heightM).flat();
    features.push(createFeature('MultiLineString', rings, properties));
  }
  return features;
}

/** Divides the farmland into the cells of a rotated, distorted lattice. */
function createPaddocks(inlandDistances, random) {
  const getCorner = (column, row) => [
    (column * 0.94 - row * 0.34 + 0.3 * sampleNoise(column, row)) * PADDOCK_SIZE_KM,
    (column * 0.34 + row * 0.94 + 0.3 * sampleNoise(row, column + 9)) * PADDOCK_SIZE_KM,
  ];
  const isFarmland = ([x, y]) =>
    sampleGrid(inlandDistances, x, y) > 0.1 &&
    getRangeDepth(x, y) < 0.6 &&
    getDistrictWeight(x, y) > 0.3;
  const paddocks = [];
  for (let row = -40; row < 40; row += 1) {
    for (let column = -40, width = 1; column < 40; column += width) {
      width = 1 + Math.floor(random() * 2.2);
      const columns = Array.from({ length: width + 1 }, (_, offset) => column + offset);
      const ring = [
        ...columns.map((index) => getCorner(index, row)),
        ...columns.map((index) => getCorner(index, row + 1)).reverse(),
      ];
      if (ring.every(isFarmland)) paddocks.push(createPolygonFeature(ring, { variant: random() }));
    }
  }
  return paddocks;
}

/** Places buildings on both sides of `roads`, on each lot with `probability`. */
function createBuildings(roads, probability, random) {
  return roads
    .flatMap(({ line }) => [offsetLine(line, 38), offsetLine(line, -38)])
    .flatMap((line) => line.slice(1).map((end, index) => [line[index], end]))
    .filter((_, index) => index % 2 === 0 && random() < probability)
    .map((segment) => createPolygonFeature(createStrip(segment, -8, 6 + 10 * random())));
}

/** Returns the basemap's GeoJSON feature collections by vector tile layer name. */
export function createBasemapLayers({ elevations, bushDensities, inlandDistances }) {
  const random = createRandom(918273);
  const roads = Object.values(ROADS);
  const watercourses = Object.values(WATERCOURSES);
  const createLine = ({ line, name, kind }) => createFeature('LineString', line, { name, kind });
  const createPlace = ({ name, kind, position }) => {
    const heightM = Math.round(sampleGrid(elevations, ...position));
    const label = kind === 'Peak' ? `${name}\n${heightM} m` : name;
    return createFeature('Point', position, { name: label, kind });
  };
  const featuresByLayer = {
    land: LAND_RINGS.map((ring) => createFeature('Polygon', [ring])),
    paddocks: createPaddocks(inlandDistances, random),
    bush: [createFeature('MultiPolygon', traceGrid(bushDensities, 0))],
    tussock: [createFeature('MultiPolygon', traceGrid(elevations, BUSHLINE_M))],
    contours: createContours(elevations),
    rivers: [
      createFeature('MultiLineString', CREEKS, { kind: 'creek' }),
      ...watercourses.map(createLine),
    ],
    labelLines: watercourses.map((river) => createLine({ ...river, line: river.labelLine })),
    lakes: [createFeature('Polygon', [LAKE_SHORE])],
    roads: [...STREETS, ...roads].map(createLine),
    buildings: [...createBuildings(STREETS, 0.8, random), ...createBuildings(roads, 0.04, random)],
    places: PLACES.map(createPlace),
  };
  return Object.fromEntries(
    Object.entries(featuresByLayer).map(([name, features]) => [name, createCollection(features)]),
  );
}
