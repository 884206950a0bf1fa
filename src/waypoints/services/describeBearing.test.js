import { describeBearing } from './describeBearing';

const ORIGIN = [176, -40];

test.each([
  ['due east', [176.01, -40], '850 m · 090° true'],
  ['just west of north', [175.99999, -39.9], '11.1 km · 000° true'],
  ['at the origin', ORIGIN, 'Right here'],
])('describes a target %s', (_, target, expectedText) => {
  expect(describeBearing(ORIGIN, target)).toBe(expectedText);
});
