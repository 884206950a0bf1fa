import fs from 'node:fs';

import IndexedPointInAreaLocator from 'jsts/org/locationtech/jts/algorithm/locate/IndexedPointInAreaLocator';
import Coordinate from 'jsts/org/locationtech/jts/geom/Coordinate';
import GeometryFactory from 'jsts/org/locationtech/jts/geom/GeometryFactory';
import Location from 'jsts/org/locationtech/jts/geom/Location';
import GeoJSONReader from 'jsts/org/locationtech/jts/io/GeoJSONReader';
import BufferOp from 'jsts/org/locationtech/jts/operation/buffer/BufferOp';
import OverlayOp from 'jsts/org/locationtech/jts/operation/overlay/OverlayOp';
import UnaryUnionOp from 'jsts/org/locationtech/jts/operation/union/UnaryUnionOp';
import proj4 from 'proj4';

import { classifyAccess } from '../src/access/services/classifyAccess';
import { classifyRouteAccess } from '../src/access/services/classifyRouteAccess';
import { classifyPolygons } from '../src/geo/classifyPolygons';
import { listLines, measureLengthM } from '../src/geo/measure';
import { convertToNztm } from '../src/geo/nztm';
import { getDataPath, readDataJson, readDetailFeatures } from './checkEnvironment';

const RUAHINE_FILES = {
  conservationLand: 'conservation-land',
  legalRoad: 'road-parcels',
  easement: 'easements',
  reserve: 'reserves',
};

const sourceFeatures = Object.entries(RUAHINE_FILES).flatMap(([accessType, name]) =>
  readDataJson(`public-access/ruahine-${name}.geojson`).features.map((feature) => ({
    ...feature,
    properties: { accessType },
  })),
);

describe.each([
  ['source files', sourceFeatures],
  ['published file store', readDetailFeatures('publicAccess')],
])('the 200 points computed with GEOS, on the %s', (_, features) => {
  const results = readDataJson('public-access/ruahine-expected-access.json').map((expected) => ({
    expected,
    actual: classifyAccess({ coordinates: expected.coordinates, accuracyM: 0, features }),
  }));

  test('have the expected containment', () => {
    expect(results.map(({ actual }) => actual.accessTypes.length > 0)).toEqual(
      results.map(({ expected }) => expected.isInside),
    );
  });

  test('have the expected distance within 5 m or 5%, for at least 95%', () => {
    const errors = results.map(({ actual, expected }) => {
      const expectedM = expected.boundaryDistanceM ?? 500;
      const errorM = Math.abs((actual.boundaryDistanceM ?? 500) - expectedM);
      return { errorM, isWithinTolerance: errorM <= Math.max(5, 0.05 * expectedM) };
    });
    const matchCount = errors.filter((error) => error.isWithinTolerance).length;
    const maxErrorM = Math.max(...errors.map(({ errorM }) => errorM));
    console.log(`${matchCount} of 200 within tolerance; largest error ${maxErrorM.toFixed(2)} m`);

    expect(matchCount).toBeGreaterThanOrEqual(190);
  });
});

test('NZTM2000 matches the LINZ test pairs to the metre', () => {
  const text = fs.readFileSync(getDataPath('geodesy/nztm-test-points.csv'), 'utf8');
  const rows = text
    .trim()
    .split('\n')
    .slice(1)
    .map((line) => line.split(',').map(Number));

  expect(rows.map(([latitude, longitude]) => convertToNztm([longitude, latitude]))).toEqual(
    rows.map(([, , easting, northing]) => ({
      easting: Math.round(easting),
      northing: Math.round(northing),
    })),
  );
});

test('the first vertex of every DOC hunting area is near an edge of that area', () => {
  const { features } = readDataJson('hunting/doc-hunting-areas.geojson.gz');

  const statuses = features.map((feature) => {
    const rings = feature.geometry.coordinates.flat(feature.geometry.type === 'Polygon' ? 0 : 1);
    const positions = rings.reduce((first, second) =>
      second.length > first.length ? second : first,
    );
    return classifyPolygons({ coordinates: positions[0], features: [feature] }).status;
  });

  expect(new Set(statuses)).toEqual(new Set(['nearBoundary']));
});

describe('route totals against JSTS', () => {
  const projection = proj4('+proj=tmerc +lat_0=-40 +lon_0=176.1 +k=1 +ellps=GRS80');
  const reader = new GeoJSONReader(new GeometryFactory());
  const projectCoordinates = (value) =>
    typeof value[0] === 'number'
      ? projection.forward(value.slice(0, 2))
      : value.map(projectCoordinates);
  const readGeometry = ({ type, coordinates }) =>
    reader.read({ type, coordinates: projectCoordinates(coordinates) });

  const parcels = sourceFeatures.map(({ geometry }) =>
    BufferOp.bufferOp(readGeometry(geometry), 0),
  );
  const accessLand = UnaryUnionOp.union(new GeometryFactory().createGeometryCollection(parcels));
  const closedLand = BufferOp.bufferOp(BufferOp.bufferOp(accessLand, 2), -2);
  const nearLand = BufferOp.bufferOp(accessLand, 20);

  function measureExpectedLengths(lines) {
    const route = readGeometry({ type: 'MultiLineString', coordinates: lines });
    const access = OverlayOp.intersection(route, closedLand).getLength();
    const none = OverlayOp.difference(route, nearLand).getLength();
    return { access, nearEdge: route.getLength() - access - none, none };
  }

  // Five real tracks that leave access land, and five lines drawn across the range.
  const nearLandLocator = new IndexedPointInAreaLocator(nearLand);
  const isFarFromAccess = (position) =>
    nearLandLocator.locate(new Coordinate(...projectCoordinates(position))) === Location.EXTERIOR;
  const trackRoutes = readDataJson('tracks/ruahine-tracks.geojson')
    .features.filter(({ geometry }) => measureLengthM(geometry) > 2000)
    .map(({ geometry }) => listLines(geometry))
    .filter((lines) => lines.flat().filter(isFarFromAccess).length >= 10)
    .slice(0, 5);
  const drawnRoutes = [-39.7, -39.8, -39.9, -40, -40.1].map((latitude) => [
    Array.from({ length: 120 }, (_, index) => [
      175.9 + index * 0.0035,
      latitude + 0.01 * Math.sin(index / 3),
    ]),
  ]);

  test.each(Array.from({ length: 10 }, (_, index) => index))('route %d is within 2%', (index) => {
    const lines = [...trackRoutes, ...drawnRoutes][index];
    const expectedLengths = measureExpectedLengths(lines);

    const { lengthByStatus } = classifyRouteAccess({ lines, features: sourceFeatures });

    const errors = Object.entries(expectedLengths).map(
      ([status, expectedM]) =>
        Math.abs(lengthByStatus[status] - expectedM) / Math.max(expectedM, 1),
    );
    console.log(`Route ${index}: largest error ${(100 * Math.max(...errors)).toFixed(2)}%`);
    expect(Math.max(...errors)).toBeLessThanOrEqual(0.02);
  });
});
