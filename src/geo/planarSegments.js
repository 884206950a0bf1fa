// Geometry on a local plane in metres. A segment `{ x, y, dx, dy }` runs from (x, y) to
// (x + dx, y + dy). An interval `{ start, end }` is a range of fractions of a segment, within 0 to 1.

export function getPointAt(segment, fraction) {
  return { x: segment.x + segment.dx * fraction, y: segment.y + segment.dy * fraction };
}

export function getSegmentLength({ dx, dy }) {
  return Math.sqrt(dx * dx + dy * dy);
}

export function getSubsegment(segment, { start, end }) {
  const { x, y } = getPointAt(segment, start);
  return { x, y, dx: segment.dx * (end - start), dy: segment.dy * (end - start) };
}

/** Returns the fraction of `segment` at which it is nearest to `point`. */
export function findNearestFraction({ x, y, dx, dy }, point) {
  const fraction = ((point.x - x) * dx + (point.y - y) * dy) / (dx * dx + dy * dy);
  return fraction > 0 ? Math.min(fraction, 1) : 0;
}

export function findNearestPoint(segment, point) {
  return getPointAt(segment, findNearestFraction(segment, point));
}

/** Returns the fraction of `segment` at which `other` crosses or touches it, or `null`. */
export function findCrossingFraction(segment, other) {
  const tolerance = 1e-9;
  const determinant = segment.dx * other.dy - segment.dy * other.dx;
  const offsetX = other.x - segment.x;
  const offsetY = other.y - segment.y;
  const fraction = (offsetX * other.dy - offsetY * other.dx) / determinant;
  const otherFraction = (offsetX * segment.dy - offsetY * segment.dx) / determinant;
  const isOnOther = otherFraction >= -tolerance && otherFraction <= 1 + tolerance;
  return isOnOther && fraction > 0 && fraction < 1 ? fraction : null;
}

/** Returns the part of `interval` where `value + slope × fraction` is from `min` to `max`. */
function clipToRange(interval, value, slope, min, max) {
  if (!interval) return null;
  if (slope === 0) return value >= min && value <= max ? interval : null;
  const first = ((slope > 0 ? min : max) - value) / slope;
  const last = ((slope > 0 ? max : min) - value) / slope;
  const start = first > interval.start ? first : interval.start;
  const end = last < interval.end ? last : interval.end;
  return start < end ? { start, end } : null;
}

const FULL_INTERVAL = { start: 0, end: 1 };

/** Returns the interval of `segment` inside `[minX, minY, maxX, maxY]`, or `null`. */
export function clipToBox(segment, box) {
  const interval = clipToRange(FULL_INTERVAL, segment.x, segment.dx, box[0], box[2]);
  return clipToRange(interval, segment.y, segment.dy, box[1], box[3]);
}

function clipToCircle({ x, y, dx, dy }, centerX, centerY, radius) {
  const offsetX = x - centerX;
  const offsetY = y - centerY;
  const squaredLength = dx * dx + dy * dy;
  const middle = -(offsetX * dx + offsetY * dy) / squaredLength;
  const squaredHalfWidth =
    middle * middle - (offsetX * offsetX + offsetY * offsetY - radius * radius) / squaredLength;
  if (!(squaredHalfWidth > 0)) return null;
  const halfWidth = Math.sqrt(squaredHalfWidth);
  return clipToRange(FULL_INTERVAL, 0, 1, middle - halfWidth, middle + halfWidth);
}

function clipToBand(segment, axis, radius) {
  const length = getSegmentLength(axis);
  const unitX = axis.dx / length;
  const unitY = axis.dy / length;
  const offsetX = segment.x - axis.x;
  const offsetY = segment.y - axis.y;
  const across = offsetY * unitX - offsetX * unitY;
  const acrossSlope = segment.dy * unitX - segment.dx * unitY;
  const along = offsetX * unitX + offsetY * unitY;
  const alongSlope = segment.dx * unitX + segment.dy * unitY;
  const interval = clipToRange(FULL_INTERVAL, across, acrossSlope, -radius, radius);
  return clipToRange(interval, along, alongSlope, 0, length);
}

/**
 * Returns the sorted intervals of `segment` that are further than `distance` from all of
 * `ringSegments`. Each ring vertex starts one segment, so only start points need a circle.
 */
export function findClearIntervals(segment, ringSegments, distance) {
  const blockedIntervals = [];
  for (let index = 0; index < ringSegments.length; index += 1) {
    const other = ringSegments[index];
    const bandInterval = clipToBand(segment, other, distance);
    const circleInterval = clipToCircle(segment, other.x, other.y, distance);
    if (bandInterval) blockedIntervals.push(bandInterval);
    if (circleInterval) blockedIntervals.push(circleInterval);
  }
  return invertIntervals(blockedIntervals);
}

/** Returns the sorted intervals of 0 to 1 that none of `intervals` covers. */
export function invertIntervals(intervals) {
  const gaps = [];
  let start = 0;
  intervals
    .slice()
    .sort((first, second) => first.start - second.start)
    .forEach((interval) => {
      if (interval.start > start) gaps.push({ start, end: interval.start });
      if (interval.end > start) start = interval.end;
    });
  if (start < 1) gaps.push({ start, end: 1 });
  return gaps;
}
