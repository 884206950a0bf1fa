import { createPositionText, listCoordinateFormats } from './formatCoordinates';

const WELLINGTON = [174.75, -41.25];

function listFormatIds(coordinates, coordFormat) {
  return listCoordinateFormats(coordinates, coordFormat).map((format) => format.id);
}

test('lists the preferred format first', () => {
  expect(listFormatIds(WELLINGTON, 'nztm')).toEqual(['nztm', 'decimal', 'topo50']);
});

test('lists only decimal degrees outside the NZTM2000 range', () => {
  expect(listFormatIds([-176.5, -43.9], 'nztm')).toEqual(['decimal']);
});

test('writes the title, every format and a geo link', () => {
  expect(createPositionText(WELLINGTON, { title: 'Road end' }).split('\n')).toEqual([
    'Road end',
    'Latitude, longitude: -41.250000, 174.750000',
    'NZTM: E 1746623 N 5432013',
    'Topo50: BQ31 466 320',
    'geo:-41.250000,174.750000',
  ]);
});
