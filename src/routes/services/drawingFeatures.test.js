import {
  createDragFeatures,
  createShapeFeatures,
  measureDragLengthChangeM,
} from './drawingFeatures';
import { convertToGeometry, measureGeometry } from './routeGeometry';
import { listHandleIndexes } from './vertexHandles';

const VERTICES = [
  [176, -40],
  [176.01, -40],
  [176.01, -40.01],
  [176, -40.01],
];
const TARGET = [175.9, -39.9];
const DENSE_VERTICES = Array.from({ length: 100 }, (_, index) => [176 + index / 1000, -40]);

const getLines = (collection) => collection.features[0].geometry.coordinates;
const measureShapeM = (shape) => measureGeometry(convertToGeometry(shape)).lengthM;

test.each([
  [false, 0],
  [false, 2],
  [true, 0],
  [true, 3],
])('a drag changes the length as the edit will (closed: %s, index: %d)', (closed, index) => {
  const shape = { vertices: VERTICES, closed };
  const editedShape = { vertices: VERTICES.with(index, TARGET), closed };

  const changeM = measureDragLengthChangeM(shape, { index, position: TARGET });

  expect(changeM).toBeCloseTo(measureShapeM(editedShape) - measureShapeM(shape));
});

test('a drag frame holds only the two adjacent segments', () => {
  const shape = { vertices: VERTICES, closed: true };

  const collection = createDragFeatures(shape, { index: 0, position: TARGET });

  expect(getLines(collection)).toEqual([[VERTICES[3], TARGET, VERTICES[1]]]);
});

test('the stationary shape leaves out the dragged segments', () => {
  const collection = createShapeFeatures({ vertices: VERTICES, closed: true }, [0, 1, 2, 3], 1);

  expect(getLines(collection)).toEqual([[VERTICES[2], VERTICES[3], VERTICES[0]]]);
});

test('a dense line has handles only on its ends when zoomed out', () => {
  expect(listHandleIndexes(DENSE_VERTICES, 5)).toEqual([0, 99]);
});

test('a dense line has a handle on every vertex when zoomed in', () => {
  expect(listHandleIndexes(DENSE_VERTICES, 16)).toHaveLength(100);
});
