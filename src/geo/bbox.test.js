import { getBboxArea, padBbox, subtractBboxes } from './bbox';
import { measureDistanceM } from './measure';

test('leaves nothing when two bboxes together cover the first', () => {
  const coveringBboxes = [
    [0, 0, 1, 2],
    [1, -1, 3, 3],
  ];

  expect(subtractBboxes([0, 0, 2, 2], coveringBboxes)).toEqual([]);
});

test('leaves the frame around an inner bbox', () => {
  const pieces = subtractBboxes([0, 0, 3, 3], [[1, 1, 2, 2]]);

  expect(pieces.reduce((area, piece) => area + getBboxArea(piece), 0)).toBe(8);
});

test('pads longitude by the ground distance', () => {
  const [minLon] = padBbox([168, -46, 168, -46], 500);

  expect(measureDistanceM([minLon, -46], [168, -46])).toBeCloseTo(500, 0);
});
