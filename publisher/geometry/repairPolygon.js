import { booleanOpWithPolyTree, ClipType, FillRule, PolyTree64, union } from 'clipper2-ts';

// Clipper computes on integers. One unit is 0.000001°, about 0.1 m.
const UNITS_PER_DEGREE = 1e6;

const convertToUnits = (degrees) => Math.round(degrees * UNITS_PER_DEGREE);

const listChildren = (node) => Array.from({ length: node.count }, (_, index) => node.child(index));

/** Flattens a Clipper tree to polygons; an island inside a hole is a polygon of its own. */
function listTreePolygons(parentNode, convertToRing) {
  return listChildren(parentNode).flatMap((shellNode) => {
    const holeNodes = listChildren(shellNode);
    return [
      [shellNode, ...holeNodes].map((node) => convertToRing(node.polygon)),
      ...holeNodes.flatMap((holeNode) => listTreePolygons(holeNode, convertToRing)),
    ];
  });
}

/**
 * Returns the valid polygons, possibly none, that cover the shell of `rings` minus its holes.
 * Every ambiguity resolves to less area: a region that the shell encloses twice is outside, holes
 * that overlap are merged, and a hole outside the shell adds nothing.
 */
export function repairPolygon(rings) {
  if (rings.length === 0 || rings[0].length < 3) return [];
  // Small offsets keep Clipper's products within the exact range of a double.
  const [originX, originY] = rings[0][0].map(convertToUnits);
  const convertToPath = (ring) =>
    ring.map(([x, y]) => ({ x: convertToUnits(x) - originX, y: convertToUnits(y) - originY }));
  const convertToRing = (path) =>
    [...path, path[0]].map(({ x, y }) => [
      (x + originX) / UNITS_PER_DEGREE,
      (y + originY) / UNITS_PER_DEGREE,
    ]);

  const [shellPath, ...holePaths] = rings.map(convertToPath);
  const orientedHolePaths = holePaths.flatMap((path) => union([path], FillRule.NonZero));
  const mergedHolePaths = holePaths.length > 0 ? union(orientedHolePaths, FillRule.NonZero) : null;
  const tree = new PolyTree64();
  booleanOpWithPolyTree(ClipType.Difference, [shellPath], mergedHolePaths, tree, FillRule.EvenOdd);
  return listTreePolygons(tree, convertToRing);
}
