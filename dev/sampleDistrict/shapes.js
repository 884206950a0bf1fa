import { createNoise2D } from 'simplex-noise';
import { convertToCoordinates } from './projection';

const MAX_SEGMENT_LENGTH_KM = 0.035;

/** Returns a Park-Miller generator of numbers in the range 0 to 1. */
export function createRandom(seed) {
  let state = seed;
  return () => {
    state = (state * 48271) % 2147483647;
    return state / 2147483647;
  };
}

/** Returns seeded simplex noise in the range -1 to 1 at `x`, `y`. */
export const sampleNoise = createNoise2D(createRandom(20240611));

export function getDistance([startX, startY], [endX, endY]) {
  return Math.hypot(endX - startX, endY - startY);
}

/** Parses positions written as `x,y x,y ...`, as in an SVG `points` attribute. */
export function parsePositions(text) {
  const pairs = text.trim().split(/\s+/);
  return pairs.map((pair) => pair.split(',').map(Number));
}

/** Inserts a displaced midpoint in each long segment, by the four-point subdivision scheme. */
function subdivideLine(line, roughness) {
  return line.flatMap((start, index) => {
    const end = line[index + 1];
    if (!end || getDistance(start, end) < MAX_SEGMENT_LENGTH_KM) return [start];
    const [previous, next] = [line[index - 1] ?? start, line[index + 2] ?? end];
    const [x, y] = [0, 1].map(
      (axis) => (9 * (start[axis] + end[axis]) - previous[axis] - next[axis]) / 16,
    );
    const offset = roughness * sampleNoise(x * 31, y * 31);
    return [start, [x - (end[1] - start[1]) * offset, y + (end[0] - start[0]) * offset]];
  });
}

/** Returns a winding line that passes exactly through the control points in `controlText`. */
export function createCurve(controlText, roughness = 0.2) {
  const roughnessScales = [0.7, 1, 1, 0.4, 0, 0];
  return roughnessScales.reduce(
    (line, scale) => subdivideLine(line, roughness * scale),
    parsePositions(controlText),
  );
}

/** Shifts `line` to its left by `offsetM`; a negative offset shifts it to its right. */
export function offsetLine(line, offsetM) {
  return line.map(([x, y], index) => {
    const [previous, next] = [line[index - 1] ?? [x, y], line[index + 1] ?? [x, y]];
    const scale = offsetM / 1000 / getDistance(previous, next);
    return [x - (next[1] - previous[1]) * scale, y + (next[0] - previous[0]) * scale];
  });
}

/** Returns the ring between two offsets of `line`. */
export function createStrip(line, rightOffsetM, leftOffsetM) {
  return [...offsetLine(line, rightOffsetM), ...offsetLine(line, leftOffsetM).reverse()];
}

/** Returns the part of `line` between its vertices nearest to the two positions in `endsText`. */
export function sliceLine(line, endsText) {
  const [startIndex, endIndex] = parsePositions(endsText).map((position) => {
    const distances = line.map((vertex) => getDistance(vertex, position));
    return distances.indexOf(Math.min(...distances));
  });
  return line.slice(startIndex, endIndex + 1);
}

/** Creates a WGS84 GeoJSON feature from district `positions` of any nesting depth. */
export function createFeature(type, positions, properties = {}) {
  const convertNested = (value) =>
    typeof value[0] === 'number' ? convertToCoordinates(value) : value.map(convertNested);
  return { type: 'Feature', properties, geometry: { type, coordinates: convertNested(positions) } };
}

export function closeRing(ring) {
  return [...ring, ring[0]];
}

export function createPolygonFeature(ring, properties) {
  return createFeature('Polygon', [closeRing(ring)], properties);
}

export function createCollection(features) {
  return { type: 'FeatureCollection', features };
}

export function createPointFeature({ position, title }, properties) {
  return createFeature('Point', position, { title, ...properties });
}
