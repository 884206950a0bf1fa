import { getBboxCenter } from '../../geo/bbox';

/** The width and height of the SVG view box that an outline fills. */
export const OUTLINE_SIZE = 100;

const MAX_SAMPLE_COUNT = 32;
const MAX_LINE_COUNT = 8;

function sampleLine(line, sampleCount) {
  const lastIndex = line.length - 1;
  const stepCount = Math.min(lastIndex, sampleCount);
  return Array.from(
    { length: stepCount + 1 },
    (_, step) => line[Math.round((step * lastIndex) / stepCount)],
  );
}

/** Returns a short SVG path of `lines`, so a list can draw a thumbnail without the geometry. */
export function createOutlinePath(lines, bbox) {
  const [centerLongitude, centerLatitude] = getBboxCenter(bbox);
  const longitudeScale = Math.cos((centerLatitude * Math.PI) / 180);
  const extent = Math.max((bbox[2] - bbox[0]) * longitudeScale, bbox[3] - bbox[1]) || 1;
  const scaleOffset = (offset) => Math.round((offset / extent + 0.5) * OUTLINE_SIZE);
  const formatPoint = ([longitude, latitude]) =>
    `${scaleOffset((longitude - centerLongitude) * longitudeScale)} ${scaleOffset(centerLatitude - latitude)}`;

  const largestLines = [...lines]
    .sort((first, second) => second.length - first.length)
    .slice(0, MAX_LINE_COUNT);
  const sampleCount = Math.ceil(MAX_SAMPLE_COUNT / largestLines.length);
  return largestLines
    .map((line) => `M${sampleLine(line, sampleCount).map(formatPoint).join('L')}`)
    .join('');
}
