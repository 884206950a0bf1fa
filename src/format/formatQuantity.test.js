import {
  formatArea,
  formatByteCount,
  formatDirection,
  formatDistance,
  formatHectares,
  formatLength,
  formatNumber,
} from './formatQuantity';

test.each([
  [formatNumber, 1340.2, '1,340'],
  [formatNumber, -0.2, '0'],
  [formatLength, 640.4, '640 m'],
  [formatLength, 999.6, '1.00 km'],
  [formatDistance, 213, '210 m'],
  [formatDistance, 997, '1.0 km'],
  [formatArea, 74083534, '7,408 ha'],
  [formatHectares, 320, '0.032 ha'],
  [formatByteCount, 21.4e9, '21.4 GB'],
  [formatDirection, 350, 'north'],
])('%p formats %p as %p', (formatValue, value, expectedText) => {
  expect(formatValue(value)).toBe(expectedText);
});
