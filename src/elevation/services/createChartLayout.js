import { nice, ticks } from 'd3-array';

import { formatNumber } from '../../format/formatQuantity';

export const CHART_HEIGHT = 132;

const MARGINS = { top: 10, right: 4, bottom: 22, left: 52 };
const MIN_HEIGHT_RANGE_M = 20;
const MIN_LABEL_SPACING = 44;

function createHeightTicks({ minElevationM, maxElevationM }) {
  const topM = Math.max(maxElevationM, minElevationM + MIN_HEIGHT_RANGE_M);
  const [lowM, highM] = nice(minElevationM, topM, 3);
  return { lowM, highM, values: ticks(lowM, highM, 3) };
}

/** Returns the SVG paths, axis labels and scales of a profile chart `width` points wide. */
export function createChartLayout(profile, width) {
  const { samples } = profile;
  const lengthM = samples[samples.length - 1].distM;
  const [left, right, bottom] = [
    MARGINS.left,
    width - MARGINS.right,
    CHART_HEIGHT - MARGINS.bottom,
  ];
  const { lowM, highM, values } = createHeightTicks(profile);
  const getX = (distM) => left + (distM / (lengthM || 1)) * (right - left);
  const getY = (elevM) => bottom - ((elevM - lowM) / (highM - lowM)) * (bottom - MARGINS.top);
  const points = samples.map(
    ({ distM, elevM }) => `${getX(distM).toFixed(1)} ${getY(elevM).toFixed(1)}`,
  );
  const innerDistanceLabels = ticks(0, lengthM / 1000, 4)
    .map((distanceKm) => ({ x: getX(distanceKm * 1000), text: String(distanceKm) }))
    .filter(({ x }) => right - x > MIN_LABEL_SPACING + 24);
  const lengthText = `${formatNumber(lengthM / 1000, lengthM < 100000 ? 2 : 0)} km`;
  return {
    left,
    right,
    top: MARGINS.top,
    bottom,
    getX,
    getY,
    linePath: points
      .map((point, index) => `${index === 0 || samples[index].isAfterGap ? 'M' : 'L'}${point}`)
      .join(''),
    areaPath: `M${getX(samples[0].distM)} ${bottom}L${points.join('L')}L${right} ${bottom}Z`,
    heightLabels: values.map((elevM) => ({ y: getY(elevM), text: `${formatNumber(elevM)} m` })),
    distanceLabels: [...innerDistanceLabels, { x: right, text: lengthText, isLast: true }],
    findNearestSample: (x) =>
      samples.reduce((nearest, sample) =>
        Math.abs(getX(sample.distM) - x) < Math.abs(getX(nearest.distM) - x) ? sample : nearest,
      ),
  };
}
