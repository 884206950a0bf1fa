const NOISE_THRESHOLD_M = 1;

/**
 * Returns `{ ascentM, descentM, minElevationM, maxElevationM }` for `{ distM, elevM }` samples.
 *
 * A step is measured from the last counted height, so that a gentle climb still adds up, and counts
 * once it exceeds 1 m. The step into a sample with `isAfterGap` never counts. Without samples the
 * minimum and maximum are `null`.
 */
export function summarizeElevation(samples) {
  if (samples.length === 0) {
    return { ascentM: 0, descentM: 0, minElevationM: null, maxElevationM: null };
  }
  let countedM = samples[0].elevM;
  const summary = { ascentM: 0, descentM: 0, minElevationM: countedM, maxElevationM: countedM };
  for (const { elevM, isAfterGap } of samples) {
    summary.minElevationM = Math.min(summary.minElevationM, elevM);
    summary.maxElevationM = Math.max(summary.maxElevationM, elevM);
    if (isAfterGap) countedM = elevM;
    const stepM = elevM - countedM;
    if (Math.abs(stepM) <= NOISE_THRESHOLD_M) continue;
    if (stepM > 0) summary.ascentM += stepM;
    else summary.descentM -= stepM;
    countedM = elevM;
  }
  return summary;
}
