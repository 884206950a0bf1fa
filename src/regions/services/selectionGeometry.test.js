import {
  clampToView,
  fitSelection,
  getSelectionBbox,
  MIN_SIDE,
  moveCorner,
} from './selectionGeometry';

const SIZE = { width: 400, height: 300 };
const RECTANGLE = { left: -100, top: -80, right: 100, bottom: 80 };
const NORTH_WEST = { xEdge: 'left', yEdge: 'top' };

test('selects exactly the bbox that it was fitted to', () => {
  const bbox = [175.9, -40.1, 176.35, -39.55];

  expect(getSelectionBbox(fitSelection(bbox, SIZE))).toEqual(bbox);
});

test('gives a bbox with no width a rectangle that can be dragged', () => {
  const { rectangle } = fitSelection([176, -40, 176, -39.9], SIZE);

  expect(rectangle.right - rectangle.left).toBe(MIN_SIDE);
});

test('moves only the two edges of the dragged corner', () => {
  expect(moveCorner(RECTANGLE, NORTH_WEST, [10, -20])).toEqual({
    ...RECTANGLE,
    left: -90,
    top: -100,
  });
});

test('stops a corner before it crosses the opposite edges', () => {
  expect(moveCorner(RECTANGLE, NORTH_WEST, [900, 900])).toMatchObject({
    left: RECTANGLE.right - MIN_SIDE,
    top: RECTANGLE.bottom - MIN_SIDE,
  });
});

test('keeps a corner inside the view', () => {
  expect(clampToView(moveCorner(RECTANGLE, NORTH_WEST, [-900, -900]), SIZE)).toMatchObject({
    left: -176,
    top: -126,
  });
});

test('uses western longitudes after panning east to the Chatham Islands', () => {
  const camera = { center: [183.5, -43.9], zoom: 9 };

  const [minLon, , maxLon] = getSelectionBbox({ camera, rectangle: RECTANGLE });

  expect((minLon + maxLon) / 2).toBeCloseTo(-176.5);
});

test('ends a selection at the antimeridian', () => {
  const camera = { center: [179.9, -38], zoom: 7 };

  expect(getSelectionBbox({ camera, rectangle: RECTANGLE })[2]).toBe(180);
});
