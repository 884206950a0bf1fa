import * as fc from 'fast-check';

import { createTestServices } from '../../../dev/testing/createTestServices';
import { createDrawing } from './createDrawing';

const TRIANGLE = [
  [176.1, -39.8],
  [176.2, -39.8],
  [176.2, -39.9],
];

async function createDrawingWith(vertices, storage = createTestServices().keyValueStorage) {
  const drawing = await createDrawing(storage);
  vertices.forEach((vertex) => drawing.addVertex(vertex));
  return drawing;
}

const getShape = (drawing) => drawing.store.getState().shape;

test('refuses the 501st vertex', async () => {
  const drawing = await createDrawingWith(Array(500).fill(TRIANGLE[0]));

  expect(drawing.addVertex(TRIANGLE[1])).toBe(false);
  expect(getShape(drawing).vertices).toHaveLength(500);
});

test('does not close a shape of two vertices', async () => {
  const drawing = await createDrawingWith(TRIANGLE.slice(0, 2));

  drawing.toggleClosed();

  expect(getShape(drawing).closed).toBe(false);
});

test('opens a closed shape that falls below three vertices', async () => {
  const drawing = await createDrawingWith(TRIANGLE);
  drawing.toggleClosed();

  drawing.removeVertex(1);

  expect(getShape(drawing)).toEqual({ vertices: [TRIANGLE[0], TRIANGLE[2]], closed: false });
});

test('leaves the shape unchanged during a drag', async () => {
  const drawing = await createDrawingWith(TRIANGLE);

  drawing.dragVertex(1, [176.3, -39.7]);

  expect(getShape(drawing).vertices).toEqual(TRIANGLE);
});

test('moves the vertex to the last position of a drag', async () => {
  const drawing = await createDrawingWith(TRIANGLE);

  drawing.dragVertex(1, [176.3, -39.7]);
  drawing.dragVertex(1, [176.4, -39.6]);
  drawing.commitDrag();

  expect(getShape(drawing).vertices).toEqual([TRIANGLE[0], [176.4, -39.6], TRIANGLE[2]]);
});

test('undoes any sequence of edits, one edit at a time', async () => {
  const edits = {
    add: (drawing) => drawing.addVertex([176.5, -39.5]),
    remove: (drawing) => drawing.removeVertex(0),
    close: (drawing) => drawing.toggleClosed(),
    clear: (drawing) => drawing.clearShape(),
    drag: (drawing) => {
      drawing.dragVertex(0, [176.3, -39.7]);
      drawing.dragVertex(0, [176.4, -39.6]);
      drawing.commitDrag();
    },
  };
  const editNamesArbitrary = fc.array(fc.constantFrom(...Object.keys(edits)));
  const property = fc.asyncProperty(editNamesArbitrary, async (editNames) => {
    const drawing = await createDrawingWith(TRIANGLE);
    const previousShapes = editNames.flatMap((editName) => {
      const shape = getShape(drawing);
      edits[editName](drawing);
      return getShape(drawing) === shape ? [] : [shape];
    });

    for (const expectedShape of previousShapes.reverse()) {
      drawing.undoEdit();
      expect(getShape(drawing)).toEqual(expectedShape);
    }
  });

  await fc.assert(property, { seed: 7 });
});

test('restores an unsaved shape after a restart', async () => {
  const storage = createTestServices().keyValueStorage;
  (await createDrawingWith(TRIANGLE, storage)).toggleClosed();

  const drawing = await createDrawing(storage);

  expect(getShape(drawing)).toEqual({ vertices: TRIANGLE, closed: true });
});

test('starts empty when the stored shape is corrupt', async () => {
  const storage = createTestServices().keyValueStorage;
  await storage.setItem('fenceline.drawing', '{"shape":{"vertices":[[1]],"closed":true}}');

  expect(getShape(await createDrawing(storage))).toEqual({ vertices: [], closed: false });
});
