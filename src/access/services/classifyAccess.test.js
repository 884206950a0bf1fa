import * as fc from 'fast-check';

import {
  createLine,
  createParcel,
  createPosition,
  createRadialRing,
  createRectangleParcel,
  createRectangleRing,
} from '../../../dev/testing/createTestGeometry';
import { classifyAccess } from './classifyAccess';

// The east edge of this parcel is the line eastM = 0; its other edges are out of range.
const WEST_EXTENT = [-2000, -2000, 0, 2000];
const WEST_PARCEL = createRectangleParcel(WEST_EXTENT);

function classifyAt(eastM, northM, features, accuracyM = 0) {
  return classifyAccess({ coordinates: createPosition(eastM, northM), accuracyM, features });
}

describe('one parcel', () => {
  test('reports the type, distance and bearing from inside', () => {
    expect(classifyAt(-200, 0, [WEST_PARCEL])).toEqual({
      status: 'inside',
      accessTypes: ['conservationLand'],
      nearestAccessType: 'conservationLand',
      boundaryDistanceM: expect.closeTo(200, 0),
      boundaryBearingDeg: expect.closeTo(90, 0),
    });
  });

  test('reports the nearest access from outside', () => {
    expect(classifyAt(300, 0, [WEST_PARCEL])).toEqual({
      status: 'outside',
      accessTypes: [],
      nearestAccessType: 'conservationLand',
      boundaryDistanceM: expect.closeTo(300, 0),
      boundaryBearingDeg: expect.closeTo(270, 0),
    });
  });

  test.each([-501, 501])('reports no distance or bearing at %d m', (eastM) => {
    expect(classifyAt(eastM, 0, [WEST_PARCEL])).toMatchObject({
      boundaryDistanceM: null,
      boundaryBearingDeg: null,
    });
  });

  test.each([
    [-51, 'inside'],
    [-49, 'nearBoundary'],
    [0, 'nearBoundary'],
    [49, 'nearBoundary'],
    [51, 'outside'],
  ])('classifies %d m with an accuracy of 10 m as %s', (eastM, expectedStatus) => {
    expect(classifyAt(eastM, 0, [WEST_PARCEL], 10).status).toBe(expectedStatus);
  });

  test('is near the boundary when the accuracy reaches an edge beyond 500 m', () => {
    expect(classifyAt(-800, 0, [WEST_PARCEL], 1000)).toMatchObject({
      status: 'nearBoundary',
      boundaryDistanceM: null,
    });
  });

  test('is outside when there are no features', () => {
    expect(classifyAt(0, 0, [])).toMatchObject({ status: 'outside', nearestAccessType: null });
  });
});

describe('several parcels', () => {
  const createEastParcel = (westM) => createRectangleParcel([westM, -2000, 300, 2000], 'reserve');

  test.each([
    ['a shared line', 0],
    ['an overlap', -50],
    ['a gap of 3.9 m', 3.9],
  ])('measures past %s to the edge of the union', (_, westM) => {
    const result = classifyAt(-10, 0, [WEST_PARCEL, createEastParcel(westM)]);

    expect(result.boundaryDistanceM).toBeCloseTo(310, 0);
  });

  test('treats a gap of 4.1 m as an edge', () => {
    const result = classifyAt(-10, 0, [WEST_PARCEL, createEastParcel(4.1)]);

    expect(result.boundaryDistanceM).toBeCloseTo(10, 0);
  });

  test('treats a position in a gap under 4 m as inside', () => {
    expect(classifyAt(1, 0, [WEST_PARCEL, createEastParcel(3)])).toMatchObject({
      status: 'inside',
      accessTypes: ['conservationLand'],
    });
  });

  test('finds the part of a segment that a neighbour does not cover', () => {
    const neighbour = createRectangleParcel([0, -2000, 2000, 100]);

    expect(classifyAt(-1, 0, [WEST_PARCEL, neighbour]).boundaryDistanceM).toBeCloseTo(100, -1);
  });

  test('keeps the edge that duplicate parcels share', () => {
    const features = [WEST_PARCEL, createRectangleParcel(WEST_EXTENT)];

    expect(classifyAt(-100, 0, features).boundaryDistanceM).toBeCloseTo(100, 0);
  });

  test('lists each containing type once, in legend order', () => {
    const easement = createRectangleParcel(WEST_EXTENT, 'easement');

    expect(classifyAt(-100, 0, [easement, WEST_PARCEL, easement]).accessTypes).toEqual([
      'conservationLand',
      'easement',
    ]);
  });

  test('gives the same distance however a parcel is subdivided', () => {
    const cutPositions = fc.uniqueArray(fc.integer({ min: -399, max: -1 }), { maxLength: 8 });

    fc.assert(
      fc.property(cutPositions, (positionsM) => {
        const cutsM = [-2000, ...positionsM, 0].sort((first, second) => first - second);
        const features = cutsM
          .slice(1)
          .map((eastM, index) => createRectangleParcel([cutsM[index], -2000, eastM, 2000]));

        expect(classifyAt(-250.5, 0, features).boundaryDistanceM).toBeCloseTo(250.5, 0);
      }),
    );
  });
});

describe('holes', () => {
  const HOLE_EXTENT = [-1100, -100, -900, 100];
  const parcel = createParcel([WEST_EXTENT, HOLE_EXTENT].map(createRectangleRing));

  test('is outside in a hole', () => {
    expect(classifyAt(-1000, 0, [parcel]).status).toBe('outside');
  });

  test('measures to the edge of a hole', () => {
    expect(classifyAt(-800, 0, [parcel]).boundaryDistanceM).toBeCloseTo(100, 0);
  });

  test('ignores a hole that another parcel fills', () => {
    const features = [parcel, createRectangleParcel(HOLE_EXTENT, 'reserve')];

    expect(classifyAt(-890, 0, features).boundaryDistanceM).toBeNull();
  });
});

describe('unusual geometry', () => {
  const westRing = createRectangleRing(WEST_EXTENT);

  test.each([
    ['clockwise', [...westRing].reverse()],
    ['unclosed', [...westRing.slice(2, 4), ...westRing.slice(0, 2)]],
    ['repeated-vertex', westRing.flatMap((position) => [position, position])],
    ['three-dimensional', westRing.map((position) => [...position, 900])],
  ])('measures to a %s ring', (_, ring) => {
    expect(classifyAt(-100, 0, [createParcel([ring])]).boundaryDistanceM).toBeCloseTo(100, 0);
  });

  test.each([
    ['no geometry', { ...WEST_PARCEL, geometry: null }],
    ['no rings', createParcel([])],
    ['an empty ring', createParcel([[]])],
    ['a ring of zero area', createRectangleParcel([-100, 0, 100, 0])],
    ['a line', { ...WEST_PARCEL, geometry: { type: 'LineString', coordinates: westRing } }],
    ['an unknown access type', createRectangleParcel(WEST_EXTENT, 'pastoralLease')],
  ])('ignores a feature with %s', (_, feature) => {
    expect(classifyAt(-10, 0, [feature]).nearestAccessType).toBeNull();
  });

  test('is inside both lobes of a self-intersecting ring', () => {
    // prettier-ignore
    const ring = createLine([[-900, -900], [900, 900], [900, -900], [-900, 900], [-900, -900]]);

    const statuses = [-500, 500].map(
      (eastM) => classifyAt(eastM, 0, [createParcel([ring])]).status,
    );

    expect(statuses).toEqual(['inside', 'inside']);
  });

  test('is inside where the parts of a multipolygon overlap', () => {
    const geometry = { type: 'MultiPolygon', coordinates: [[westRing], [westRing]] };

    expect(classifyAt(-100, 0, [{ ...WEST_PARCEL, geometry }]).status).toBe('inside');
  });

  test('finds an edge whose teeth are narrower than the gap limit', () => {
    const ring = createRadialRing(4000, (angle) => 300 + 3 * Math.cos(angle * 2000));

    expect(classifyAt(0, 200, [createParcel([ring])]).boundaryDistanceM).toBeCloseTo(102, -1);
  });

  test('measures to a ring of 200,000 vertices', () => {
    const parcel = createParcel([createRadialRing(200000, () => 20000)]);

    expect(classifyAt(19700, 0, [parcel]).boundaryDistanceM).toBeCloseTo(300, 0);
  });
});
