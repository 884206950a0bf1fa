import { summarizeElevation } from './summarizeElevation';

/** Joins track samples to their `heights`. A sample with no height is left out, as a gap. */
export function createProfile(trackSamples, heights) {
  const samples = trackSamples
    .map((sample, index) => ({
      ...sample,
      elevM: heights[index],
      isAfterGap: sample.isAfterGap || heights[index - 1] === null,
    }))
    .filter(({ elevM }) => elevM !== null);
  return { samples, ...summarizeElevation(samples) };
}
