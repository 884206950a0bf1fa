// A bbox is [minLon, minLat, maxLon, maxLat] and never crosses the antimeridian.

export const METRES_PER_DEGREE = 111195;

/** Returns the bbox of a GeoJSON `coordinates` array of any nesting depth. */
export function getCoordinatesBbox(coordinates) {
  const bbox = [Infinity, Infinity, -Infinity, -Infinity];
  const extendBbox = (value) => {
    if (typeof value[0] !== 'number') {
      for (let index = 0; index < value.length; index += 1) extendBbox(value[index]);
      return;
    }
    if (value[0] < bbox[0]) bbox[0] = value[0];
    if (value[1] < bbox[1]) bbox[1] = value[1];
    if (value[0] > bbox[2]) bbox[2] = value[0];
    if (value[1] > bbox[3]) bbox[3] = value[1];
  };
  extendBbox(coordinates);
  return bbox;
}

export function getBboxCenter([minLon, minLat, maxLon, maxLat]) {
  return [(minLon + maxLon) / 2, (minLat + maxLat) / 2];
}

/** Returns the area of `bbox` in square degrees, for comparing bboxes at a similar latitude. */
export function getBboxArea([minLon, minLat, maxLon, maxLat]) {
  return (maxLon - minLon) * (maxLat - minLat);
}

/** Returns the closed, counterclockwise ring around `bbox`. */
export function createBboxRing([minLon, minLat, maxLon, maxLat]) {
  return [
    [minLon, minLat],
    [maxLon, minLat],
    [maxLon, maxLat],
    [minLon, maxLat],
    [minLon, minLat],
  ];
}

/** Grows `bbox` by at least `distanceM` on every side. */
export function padBbox([minLon, minLat, maxLon, maxLat], distanceM) {
  const latitudeDelta = distanceM / METRES_PER_DEGREE;
  const polewardLatitude = Math.max(Math.abs(minLat), Math.abs(maxLat));
  const longitudeDelta = latitudeDelta / Math.cos((polewardLatitude * Math.PI) / 180);
  return [
    minLon - longitudeDelta,
    minLat - latitudeDelta,
    maxLon + longitudeDelta,
    maxLat + latitudeDelta,
  ];
}

/** Multiplies the width and height of `bbox` by `factor` about its centre. */
export function scaleBbox([minLon, minLat, maxLon, maxLat], factor) {
  const longitudeDelta = ((maxLon - minLon) * (factor - 1)) / 2;
  const latitudeDelta = ((maxLat - minLat) * (factor - 1)) / 2;
  return [
    minLon - longitudeDelta,
    minLat - latitudeDelta,
    maxLon + longitudeDelta,
    maxLat + latitudeDelta,
  ];
}

export function intersectsBbox(first, second) {
  return (
    first[0] <= second[2] && first[2] >= second[0] && first[1] <= second[3] && first[3] >= second[1]
  );
}

/** Returns the overlap of two bboxes, or `null` when they are disjoint. */
export function getBboxIntersection(first, second) {
  if (!intersectsBbox(first, second)) return null;
  return [
    Math.max(first[0], second[0]),
    Math.max(first[1], second[1]),
    Math.min(first[2], second[2]),
    Math.min(first[3], second[3]),
  ];
}

export function containsBbox(outer, inner) {
  return (
    outer[0] <= inner[0] && outer[1] <= inner[1] && outer[2] >= inner[2] && outer[3] >= inner[3]
  );
}

export function containsPoint(bbox, [longitude, latitude]) {
  return containsBbox(bbox, [longitude, latitude, longitude, latitude]);
}

/** Returns disjoint bboxes that cover the part of `bbox` outside every one of `coveringBboxes`. */
export function subtractBboxes(bbox, coveringBboxes) {
  const subtractBbox = (piece, covering) => {
    const overlap = getBboxIntersection(piece, covering);
    if (!overlap) return [piece];
    return [
      [piece[0], piece[1], overlap[0], piece[3]],
      [overlap[2], piece[1], piece[2], piece[3]],
      [overlap[0], piece[1], overlap[2], overlap[1]],
      [overlap[0], overlap[3], overlap[2], piece[3]],
    ].filter((remainder) => getBboxArea(remainder) > 0);
  };
  return coveringBboxes.reduce(
    (pieces, covering) => pieces.flatMap((piece) => subtractBbox(piece, covering)),
    [bbox],
  );
}
