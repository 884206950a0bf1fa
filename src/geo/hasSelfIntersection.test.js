import { hasSelfIntersection } from './hasSelfIntersection';

function parseRing(text) {
  const vertices = text.split(' ').map((pair) => pair.split(',').map(Number));
  return [...vertices, vertices[0]];
}

test.each([
  ['a triangle', '0,0 4,0 4,4'],
  ['a square', '0,0 4,0 4,4 0,4'],
  ['a concave shape', '0,0 4,0 1,1 0,4'],
  ['a repeated vertex', '0,0 4,0 4,0 4,4 0,4'],
  ['collinear segments that do not overlap', '0,0 1,0 2,0 3,0 3,3'],
])('finds no intersection in %s', (_, text) => {
  expect(hasSelfIntersection(parseRing(text))).toBe(false);
});

test.each([
  ['a bow tie', '0,0 4,4 4,0 0,4'],
  ['a crossing of the closing segment', '0,0 4,0 0,4 4,4'],
  ['four collinear vertices', '0,0 1,0 2,0 3,0'],
  ['a crossing at a vertex', '0,0 2,2 4,4 4,0 2,2 0,4'],
])('finds the intersection in %s', (_, text) => {
  expect(hasSelfIntersection(parseRing(text))).toBe(true);
});
