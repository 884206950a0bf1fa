import * as fc from 'fast-check';

import { convertFromTopo50, formatTopo50 } from './topo50';

function parseReference(reference) {
  const [sheet, eastingFigures, northingFigures] = reference.split(' ');
  return convertFromTopo50({ sheet, eastingFigures, northingFigures });
}

test('formats the sheet and figures of a position', () => {
  expect(formatTopo50({ easting: 1464885, northing: 5171056 })).toBe('BX19 649 711');
});

test('keeps leading zeros in the column and figures', () => {
  expect(formatTopo50({ easting: 1100500, northing: 4900049 })).toBe('CF04 005 000');
});

test('returns null outside the sheet grid', () => {
  expect(formatTopo50({ easting: 1000000, northing: 5171056 })).toBeNull();
});

test.each(['BI19 649 711', 'BX99 649 711', 'BX19 100 711'])('rejects %s', (reference) => {
  expect(parseReference(reference)).toBeNull();
});

test('resolves every formatted reference to within 50 m', () => {
  const positions = fc.record({
    easting: fc.integer({ min: 1084000, max: 2108000 }),
    northing: fc.integer({ min: 4722001, max: 6234000 }),
  });

  fc.assert(
    fc.property(positions, (position) => {
      const { easting, northing } = parseReference(formatTopo50(position));

      expect(Math.abs(easting - position.easting)).toBeLessThanOrEqual(50);
      expect(Math.abs(northing - position.northing)).toBeLessThanOrEqual(50);
    }),
  );
});
