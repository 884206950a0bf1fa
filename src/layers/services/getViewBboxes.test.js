import { getViewBboxes } from './getViewBboxes';

const VIEWPORT = { bbox: [175, -40, 176, -39], zoom: 10.4 };

test('keeps the padded bbox during a short pan', () => {
  const previous = getViewBboxes(VIEWPORT);

  const view = getViewBboxes({ bbox: [175.2, -40, 176.2, -39], zoom: 10.4 }, previous);

  expect(view.paddedBbox).toEqual([174.75, -40.25, 176.25, -38.75]);
});

test('narrows the padded bbox after zooming in', () => {
  const previous = getViewBboxes(VIEWPORT);

  const view = getViewBboxes({ bbox: [175, -40, 175.5, -39.5], zoom: 11.4 }, previous);

  expect(view.paddedBbox).toEqual([174.875, -40.125, 175.625, -39.375]);
});

test('finds the Chatham Islands when the map has been panned east past 180°', () => {
  const { bbox } = getViewBboxes({ bbox: [183, -44.5, 184, -43.5], zoom: 9 });

  expect(bbox).toEqual([-177, -44.5, -176, -43.5]);
});

test.each([185, -175])('spans both sides of the antimeridian for an east bound of %p', (east) => {
  expect(getViewBboxes({ bbox: [165, -48, east, -34], zoom: 4 }).bbox).toEqual([
    -180, -48, 180, -34,
  ]);
});
