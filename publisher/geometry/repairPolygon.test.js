import * as fc from 'fast-check';

import {
  createLine,
  createPosition,
  createRectangleRing,
} from '../../dev/testing/createTestGeometry';
import { measureAreaM2 } from '../../src/geo/measure';
import { buildRingTree, containsPosition } from '../../src/geo/ringTree';
import { repairPolygon } from './repairPolygon';

const SHELL = createRectangleRing([0, 0, 1000, 1000]);

function measureRepairedHa(rings) {
  return Math.round(
    measureAreaM2({ type: 'MultiPolygon', coordinates: repairPolygon(rings) }) / 1e4,
  );
}

function ringContains(ring, position) {
  const tree = buildRingTree(ring);
  return tree !== null && containsPosition(tree, ...position);
}

const polygonContains = ([shell, ...holes], position) =>
  ringContains(shell, position) && !holes.some((hole) => ringContains(hole, position));

test('splits a bow tie into its two lobes', () => {
  const bowTie = createLine([
    [0, 0],
    [1000, 1000],
    [1000, 0],
    [0, 1000],
    [0, 0],
  ]);

  expect(repairPolygon([bowTie])).toHaveLength(2);
  expect(measureRepairedHa([bowTie])).toBe(50);
});

test('keeps a hole that winds the same way as its shell', () => {
  expect(measureRepairedHa([SHELL, createRectangleRing([200, 200, 700, 400])])).toBe(90);
});

test('keeps the overlap of two holes open', () => {
  const firstHole = createRectangleRing([100, 100, 500, 300]);
  const secondHole = createRectangleRing([300, 100, 700, 300]).reverse();

  expect(measureRepairedHa([SHELL, firstHole, secondHole])).toBe(88);
});

test('adds no land for a hole that extends beyond the shell', () => {
  expect(measureRepairedHa([SHELL, createRectangleRing([900, 100, 2000, 300])])).toBe(98);
});

test('closes an open ring', () => {
  const [[ring]] = repairPolygon([SHELL.slice(0, -1)]);

  expect(ring.at(-1)).toEqual(ring[0]);
});

test('drops a ring without area', () => {
  expect(
    repairPolygon([
      createLine([
        [0, 0],
        [500, 0],
        [1000, 0],
        [0, 0],
      ]),
    ]),
  ).toEqual([]);
});

test('never covers a point that the input excludes, for any rings', () => {
  const stepArbitrary = fc.integer({ min: 0, max: 10 }).map((step) => step * 1000);
  const ringArbitrary = fc
    .array(fc.tuple(stepArbitrary, stepArbitrary), { minLength: 3, maxLength: 8 })
    .map((offsets) => createLine([...offsets, offsets[0]]));
  // These offsets keep every probe at least 2 m from any line between two grid points.
  const probes = Array.from({ length: 100 }, (_, index) =>
    createPosition((index % 10) * 1000 + 332, Math.floor(index / 10) * 1000 + 178),
  );

  fc.assert(
    fc.property(fc.array(ringArbitrary, { minLength: 1, maxLength: 3 }), (rings) => {
      const polygons = repairPolygon(rings);
      const addedProbes = probes.filter(
        (probe) =>
          !polygonContains(rings, probe) &&
          polygons.some((polygon) => polygonContains(polygon, probe)),
      );
      expect(addedProbes).toEqual([]);
    }),
    { seed: 2, numRuns: 300 },
  );
});
