import { simplifyLine } from './simplifyLine';

const EASTWARD_LEG = Array.from({ length: 50 }, (_, index) => [176 + index / 1000, -40]);
const SOUTHWARD_LEG = Array.from({ length: 50 }, (_, index) => [176.05, -40 - index / 1000]);
const LINE = [...EASTWARD_LEG, ...SOUTHWARD_LEG];

test('returns every position of a line within the limit', () => {
  expect(simplifyLine(LINE, 100)).toEqual(LINE);
});

test('keeps the ends and the corner of a line over the limit', () => {
  expect(simplifyLine(LINE, 10)).toEqual([LINE[0], SOUTHWARD_LEG[0], LINE[99]]);
});
