import CheapRuler from 'cheap-ruler';
import Flatbush from 'flatbush';

import { listPolygons } from './positions';
import { buildRingTree, containsPosition, intersectsNode, visitSegments } from './ringTree';

const ringsByFeature = new WeakMap();

/** Returns `{ tree, feature, shell }` for each ring with an area; a hole refers to its `shell`. */
function buildRings(feature) {
  return listPolygons(feature.geometry).flatMap((polygon) => {
    const trees = polygon.map(buildRingTree);
    if (!trees[0]) return [];
    const shell = { tree: trees[0], feature, shell: null };
    const holeTrees = trees.slice(1).filter(Boolean);
    return [shell].concat(holeTrees.map((tree) => ({ tree, feature, shell })));
  });
}

function getRings(feature) {
  if (!ringsByFeature.has(feature)) ringsByFeature.set(feature, buildRings(feature));
  return ringsByFeature.get(feature);
}

function createRingSearch(rings) {
  if (rings.length === 0) return () => [];
  const flatbush = new Flatbush(rings.length);
  rings.forEach(({ tree }) => flatbush.add(tree.minLon, tree.minLat, tree.maxLon, tree.maxLat));
  flatbush.finish();
  return (bbox) => flatbush.search(bbox[0], bbox[1], bbox[2], bbox[3]).map((index) => rings[index]);
}

function createPlane(searchRings, origin) {
  const { kx: metresPerLon, ky: metresPerLat } = new CheapRuler(origin[1], 'meters');

  const projectSegment = (from, to, feature) => ({
    x: (from[0] - origin[0]) * metresPerLon,
    y: (from[1] - origin[1]) * metresPerLat,
    dx: (to[0] - from[0]) * metresPerLon,
    dy: (to[1] - from[1]) * metresPerLat,
    feature,
  });

  /** Returns the ring segments, each with its `feature`, that may be within `distanceM`. */
  function findSegmentsNear({ x, y, dx, dy }, distanceM) {
    const bbox = [
      origin[0] + (x + Math.min(dx, 0) - distanceM) / metresPerLon,
      origin[1] + (y + Math.min(dy, 0) - distanceM) / metresPerLat,
      origin[0] + (x + Math.max(dx, 0) + distanceM) / metresPerLon,
      origin[1] + (y + Math.max(dy, 0) + distanceM) / metresPerLat,
    ];
    const segments = [];
    searchRings(bbox).forEach(({ tree, feature }) => {
      visitSegments(tree, bbox, (from, to) => {
        const isRepeatedVertex = from[0] === to[0] && from[1] === to[1];
        if (!isRepeatedVertex) segments.push(projectSegment(from, to, feature));
      });
    });
    return segments;
  }

  /** Returns the feature of each polygon that contains the point. */
  function findFeaturesAt({ x, y }) {
    const longitude = origin[0] + x / metresPerLon;
    const latitude = origin[1] + y / metresPerLat;
    const rings = searchRings([longitude, latitude, longitude, latitude]).filter(({ tree }) =>
      containsPosition(tree, longitude, latitude),
    );
    return rings
      .filter((ring) => !ring.shell && !rings.some((hole) => hole.shell === ring))
      .map((ring) => ring.feature);
  }

  return { projectSegment, findSegmentsNear, findFeaturesAt };
}

/**
 * Indexes the polygons of `features` for queries within `bbox`. `getPlane(origin)` returns the
 * queries on a plane in metres east and north of `origin`, accurate over a few kilometres.
 *
 * Each polygon counts separately, so overlapping parts and either winding order are accepted.
 * Degenerate rings and other geometry types are ignored. Ring trees are cached by feature identity,
 * so a feature must not be mutated.
 */
export function createPolygonIndex(features, bbox) {
  const rings = features.flatMap(getRings).filter(({ tree }) => intersectsNode(tree, bbox));
  const searchRings = createRingSearch(rings);
  return { getPlane: (origin) => createPlane(searchRings, origin) };
}
