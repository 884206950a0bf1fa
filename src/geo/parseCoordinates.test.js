import * as fc from 'fast-check';

import { createPositionText, listCoordinateFormats } from './formatCoordinates';
import { measureDistanceM } from './measure';
import { diagnoseCoordinates, parseCoordinates } from './parseCoordinates';

const SEED = { seed: 8 };
const POSITION = [176.0416, -39.8955];

const createDegreesArbitrary = (min, max) =>
  fc.integer({ min: min * 1e6, max: max * 1e6 }).map((microdegrees) => microdegrees / 1e6);
const mainlandArbitrary = fc.tuple(
  createDegreesArbitrary(168, 178),
  createDegreesArbitrary(-46, -35),
);

test.each([
  ['latitude first', '-39.8955, 176.0416'],
  ['longitude first', '176.0416 -39.8955'],
  ['no space', '-39.8955,176.0416'],
  ['brackets', '[176.0416, -39.8955]'],
  ['parentheses', '(-39.8955; 176.0416)'],
  ['a Unicode minus', '−39.8955, 176.0416'],
  ['hemisphere suffixes', '39.8955° S, 176.0416° E'],
  ['hemisphere prefixes', 's39.8955 e176.0416'],
  ['hemispheres and no separator', '39.8955S176.0416E'],
  ['hemisphere words', '39.8955° South, 176.0416° East'],
  ['a closing full stop', '-39.8955, 176.0416.'],
  ['invisible direction marks', '\u200E-39.8955, \u200E176.0416'],
  ['labels', 'Lat: -39.8955 Long: 176.0416'],
  ['minutes', "S 39° 53.730' E 176° 02.496'"],
  ['minutes without symbols', '-39 53.730 176 02.496'],
  ['seconds', '39°53\'43.8"S 176°02\'29.8"E'],
  ['seconds with primes', '39°53′43.8″S, 176°2′29.8″E'],
  ['seconds with smart quotes', '39°53’43.8”S 176°02’29.8”E'],
  ['seconds with colons', '39:53:43.8S 176:02:29.8E'],
  ['NZTM', 'E 1860047 N 5579412'],
  ['NZTM northing first', '5579412, 1860047'],
  ['NZTM with grouped digits', '1,860,047 mE 5,579,412 mN'],
  ['NZTM with a label', 'NZTM2000: 1860047.2E 5579412.4N'],
  ['a geo: link', 'geo:-39.8955,176.0416?z=14'],
  ['a geo: link with a marker', 'geo:-40,176?q=-39.8955,176.0416(Hut)'],
  ['an Android geo: link', 'geo:0,0?q=-39.8955,176.0416(Hut)'],
])('reads %s', (description, text) => {
  expect(measureDistanceM(parseCoordinates(text), POSITION)).toBeLessThan(2);
});

test.each([
  'BL36 600 794',
  'bl36600794',
  'NZTopo50-BL36 600794',
  'BL36/600794',
  'BL 36 GR 600794',
  'Topo50: BL36 600 794',
])('reads the Topo50 reference %s', (text) => {
  expect(measureDistanceM(parseCoordinates(text), POSITION)).toBeLessThan(71);
});

test('reads a pair in the NZMG range when it is labelled NZTM', () => {
  expect(parseCoordinates('NZTM: E 2050000 N 5480000')).not.toBeNull();
});

test('reads a western longitude on the Chatham Islands', () => {
  expect(parseCoordinates('43.95 S 176.55 W')).toEqual([-176.55, -43.95]);
});

test.each([
  ['empty text', ''],
  ['a name', 'Te Araroa km 12'],
  ['one number', '-39.8955'],
  ['two values that could each be the latitude', '-39.8955, 76.0416'],
  ['two longitudes', '176.0416, 139.8955'],
  ['a longitude over 180', '-39.8955, 186.0416'],
  ['60 minutes or more', "39°63'S 176°02'E"],
  ['a fraction before the last part', "39.5°30'S 176°02'E"],
  ['a minus with N', '-39.8955 N 176.0416 E'],
  ['decimal commas', '-41,28 174,45'],
  ['numbers with several possible splits', '176 39 2 29'],
  ['NZMG coordinates', '2770000 6141000'],
  ['NZMG coordinates that are also in the NZTM range', '2050000 5480000'],
  ['a third number that could be an accuracy', '-39.8955, 176 (12)'],
  ['unsigned integers', '12 120'],
  ['a Topo50 reference without its sheet', '123 045'],
  ['a geo: link without a position', 'geo:0,0?q=Whio+Hut'],
])('returns null for %s', (description, text) => {
  expect(parseCoordinates(text)).toBeNull();
});

test.each([
  ['600 794', 'missingSheet'],
  ['GR 600794', 'missingSheet'],
  ['BL36 900 794', 'offSheet'],
  ['-39.8955', 'unreadable'],
  ['U22 700 410', 'unreadable'],
  ['new', null],
])('diagnoses %s as %s', (text, expectedProblem) => {
  expect(diagnoseCoordinates(text)).toBe(expectedProblem);
});

test('reads back the Share text, whatever its title and however a field joins its lines', () => {
  const separatorArbitrary = fc.constantFrom('\n', ' ', '');
  fc.assert(
    fc.property(
      mainlandArbitrary,
      fc.string(),
      separatorArbitrary,
      (position, title, separator) => {
        const text = createPositionText(position, { title }).replaceAll('\n', separator);
        expect(parseCoordinates(text)).toEqual(position);
      },
    ),
    SEED,
  );
});

test('reads back every displayed format to within its precision', () => {
  const toleranceByFormat = { decimal: 0.01, nztm: 1, topo50: 72 };
  fc.assert(
    fc.property(mainlandArbitrary, (position) => {
      for (const { id, label, text } of listCoordinateFormats(position)) {
        const distanceM = measureDistanceM(parseCoordinates(`${label}: ${text}`), position);
        expect(distanceM).toBeLessThan(toleranceByFormat[id]);
      }
    }),
    SEED,
  );
});

test('returns null or a position in range for any text', () => {
  const fragments = [
    '1',
    '39',
    '176',
    '.5',
    '-',
    ' ',
    ',',
    '°',
    "'",
    '"',
    'S',
    'E',
    'geo:',
    'BL36',
  ];
  const textArbitrary = fc.oneof(fc.string(), fc.string({ unit: fc.constantFrom(...fragments) }));
  fc.assert(
    fc.property(textArbitrary, (text) => {
      const [longitude, latitude] = parseCoordinates(text) ?? [0, 0];
      expect(Math.abs(longitude) <= 180 && Math.abs(latitude) <= 90).toBe(true);
    }),
    { ...SEED, numRuns: 3000 },
  );
});
