import { summarizeElevation } from './summarizeElevation';

const createSamples = (heights) => heights.map((elevM, index) => ({ distM: index * 25, elevM }));

test('totals ascent and descent and finds the extremes', () => {
  expect(summarizeElevation(createSamples([100, 150, 90, 120]))).toEqual({
    ascentM: 80,
    descentM: 60,
    minElevationM: 90,
    maxElevationM: 150,
  });
});

test('counts a gentle climb whose steps are each under 1 m', () => {
  const heights = Array.from({ length: 161 }, (_, index) => index * 0.75);

  expect(summarizeElevation(createSamples(heights)).ascentM).toBe(120);
});

test('ignores noise of 1 m', () => {
  const summary = summarizeElevation(createSamples([100, 101, 100, 99, 100]));

  expect(summary).toMatchObject({ ascentM: 0, descentM: 0 });
});

test('does not count the step across a gap', () => {
  const samples = createSamples([100, 110, 500, 505]);
  samples[2].isAfterGap = true;

  expect(summarizeElevation(samples).ascentM).toBe(15);
});
