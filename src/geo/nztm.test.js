import { convertFromNztm, convertToNztm } from './nztm';

// A test pair published by LINZ: E 1746623.188, N 5432013.325.
const WELLINGTON = [174.75, -41.25];

test('converts to whole metres of NZTM2000', () => {
  expect(convertToNztm(WELLINGTON)).toEqual({ easting: 1746623, northing: 5432013 });
});

test('converts NZTM2000 to longitude and latitude', () => {
  const coordinates = convertFromNztm({ easting: 1746623.188, northing: 5432013.325 });

  expect(coordinates).toEqual([expect.closeTo(174.75, 6), expect.closeTo(-41.25, 6)]);
});

test.each([
  ['the Chatham Islands', [-176.5, -43.9]],
  ['Sydney', [151.2, -33.9]],
  ['the Auckland Islands', [166.1, -50.7]],
  ['a non-numeric position', [NaN, NaN]],
])('returns null for %s', (_, coordinates) => {
  expect(convertToNztm(coordinates)).toBeNull();
});

test('returns null for an easting and northing outside the range', () => {
  expect(convertFromNztm({ easting: 1600000, northing: 9000000 })).toBeNull();
});
