// A bounding-volume tree over the consecutive segments of one ring. Consecutive vertices are already
// close together, so it is built in one pass without sorting. That keeps the first query on a
// 200,000-vertex polygon fast on Hermes, as do the indexed loops and the absence of destructuring.

const LEAF_SEGMENT_COUNT = 16;
const BRANCH_CHILD_COUNT = 8;
const MIN_CROSS_PRODUCT = 1e-14; // Square degrees: about 1 cm².

function createLeaf(ring, start, end) {
  let minLon = Infinity;
  let minLat = Infinity;
  let maxLon = -Infinity;
  let maxLat = -Infinity;
  for (let index = start; index <= end; index += 1) {
    const longitude = ring[index][0];
    const latitude = ring[index][1];
    if (longitude < minLon) minLon = longitude;
    if (longitude > maxLon) maxLon = longitude;
    if (latitude < minLat) minLat = latitude;
    if (latitude > maxLat) maxLat = latitude;
  }
  return { minLon, minLat, maxLon, maxLat, children: null, ring, start, end };
}

function createBranch(children) {
  const branch = { minLon: 180, minLat: 90, maxLon: -180, maxLat: -90, children };
  for (let index = 0; index < children.length; index += 1) {
    const child = children[index];
    if (child.minLon < branch.minLon) branch.minLon = child.minLon;
    if (child.maxLon > branch.maxLon) branch.maxLon = child.maxLon;
    if (child.minLat < branch.minLat) branch.minLat = child.minLat;
    if (child.maxLat > branch.maxLat) branch.maxLat = child.maxLat;
  }
  return branch;
}

function hasArea(ring) {
  const origin = ring[0];
  for (let index = 2; index < ring.length; index += 1) {
    const crossProduct =
      (ring[index - 1][0] - origin[0]) * (ring[index][1] - origin[1]) -
      (ring[index - 1][1] - origin[1]) * (ring[index][0] - origin[0]);
    if (Math.abs(crossProduct) > MIN_CROSS_PRODUCT) return true;
  }
  return false;
}

function closeRing(ring) {
  const last = ring[ring.length - 1];
  return last[0] === ring[0][0] && last[1] === ring[0][1] ? ring : ring.concat([ring[0]]);
}

/** Returns the root node for `positions`, or `null` when they are too few or collinear. */
export function buildRingTree(positions) {
  if (!hasArea(positions)) return null;
  const ring = closeRing(positions);
  let nodes = [];
  for (let start = 0; start < ring.length - 1; start += LEAF_SEGMENT_COUNT) {
    nodes.push(createLeaf(ring, start, Math.min(start + LEAF_SEGMENT_COUNT, ring.length - 1)));
  }
  while (nodes.length > 1) {
    const branches = [];
    for (let start = 0; start < nodes.length; start += BRANCH_CHILD_COUNT) {
      branches.push(createBranch(nodes.slice(start, start + BRANCH_CHILD_COUNT)));
    }
    nodes = branches;
  }
  return nodes[0];
}

export function intersectsNode(node, bbox) {
  return (
    node.minLat <= bbox[3] &&
    node.maxLat >= bbox[1] &&
    node.minLon <= bbox[2] &&
    node.maxLon >= bbox[0]
  );
}

function intersectsSegment(from, to, bbox) {
  return (
    (from[0] >= bbox[0] || to[0] >= bbox[0]) &&
    (from[0] <= bbox[2] || to[0] <= bbox[2]) &&
    (from[1] >= bbox[1] || to[1] >= bbox[1]) &&
    (from[1] <= bbox[3] || to[1] <= bbox[3])
  );
}

/** Calls `onSegment(from, to)` for each segment under `node` whose bbox intersects `bbox`. */
export function visitSegments(node, bbox, onSegment) {
  const { children, ring } = node;
  if (children) {
    for (let index = 0; index < children.length; index += 1) {
      if (intersectsNode(children[index], bbox)) visitSegments(children[index], bbox, onSegment);
    }
    return;
  }
  for (let index = node.start; index < node.end; index += 1) {
    const from = ring[index];
    const to = ring[index + 1];
    if (intersectsSegment(from, to, bbox)) onSegment(from, to);
  }
}

/** Tests containment by the even-odd rule, which is also defined for a self-intersecting ring. */
export function containsPosition(root, longitude, latitude) {
  let isInside = false;
  visitSegments(root, [longitude, latitude, Infinity, latitude], (from, to) => {
    if (from[1] > latitude === to[1] > latitude) return;
    const crossingLon = from[0] + ((latitude - from[1]) / (to[1] - from[1])) * (to[0] - from[0]);
    if (crossingLon > longitude) isInside = !isInside;
  });
  return isInside;
}
