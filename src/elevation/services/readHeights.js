import pLimit from 'p-limit';
import UPNG from 'upng-js';

import { convertToTilePosition } from '../../geo/tiles';

const TERRAIN_ZOOM = 12;
const TILE_SIZE = 256;
const CONCURRENT_TILE_COUNT = 4;

/** Returns the four pixels around `coordinates`, in world pixels, with their bilinear weights. */
function listWeightedPixels(coordinates) {
  // A pixel's height belongs to its centre.
  const [x, y] = convertToTilePosition(coordinates, TERRAIN_ZOOM).map(
    (position) => position * TILE_SIZE - 0.5,
  );
  const [left, top] = [Math.floor(x), Math.floor(y)];
  const [rightWeight, bottomWeight] = [x - left, y - top];
  return [
    { x: left, y: top, weight: (1 - rightWeight) * (1 - bottomWeight) },
    { x: left + 1, y: top, weight: rightWeight * (1 - bottomWeight) },
    { x: left, y: top + 1, weight: (1 - rightWeight) * bottomWeight },
    { x: left + 1, y: top + 1, weight: rightWeight * bottomWeight },
  ];
}

function groupPixelsByTile(positions) {
  const groups = new Map();
  positions.forEach((coordinates, positionIndex) => {
    for (const { x, y, weight } of listWeightedPixels(coordinates)) {
      const tile = { z: TERRAIN_ZOOM, x: Math.floor(x / TILE_SIZE), y: Math.floor(y / TILE_SIZE) };
      const key = `${tile.x}/${tile.y}`;
      if (!groups.has(key)) groups.set(key, { tile, pixels: [] });
      const byteOffset = ((y % TILE_SIZE) * TILE_SIZE + (x % TILE_SIZE)) * 4;
      groups.get(key).pixels.push({ positionIndex, byteOffset, weight });
    }
  });
  return [...groups.values()];
}

function decodeTile(bytes, { z, x, y }) {
  try {
    const image = UPNG.decode(bytes);
    if (image.width !== TILE_SIZE || image.height !== TILE_SIZE) throw new RangeError();
    return new Uint8Array(UPNG.toRGBA8(image)[0]);
  } catch {
    throw new Error(`Terrain tile ${z}/${x}/${y} is not a ${TILE_SIZE} px PNG.`);
  }
}

/**
 * Returns the bilinear height of each of `positions` from zoom 12 terrain-RGB tiles, or `null`
 * where the terrain is transparent. It rejects if any tile fails: a failure is never a height.
 */
export async function readHeights(positions, { fetchTile, onProgress }) {
  const sums = positions.map(() => ({ weightedHeightM: 0, weight: 0 }));
  const groups = groupPixelsByTile(positions);
  const limit = pLimit(CONCURRENT_TILE_COUNT);
  let decodedTileCount = 0;

  async function readTile({ tile, pixels }) {
    const rgba = decodeTile(await fetchTile(tile), tile);
    for (const { positionIndex, byteOffset, weight } of pixels) {
      const [red, green, blue, alpha] = rgba.subarray(byteOffset, byteOffset + 4);
      if (alpha === 0) continue;
      const heightM = -10000 + (red * 65536 + green * 256 + blue) * 0.1;
      sums[positionIndex].weightedHeightM += heightM * weight;
      sums[positionIndex].weight += weight;
    }
    decodedTileCount += 1;
    onProgress?.(decodedTileCount / groups.length);
  }

  try {
    await limit.map(groups, readTile);
  } finally {
    limit.clearQueue();
  }
  return sums.map(({ weightedHeightM, weight }) => (weight > 0 ? weightedHeightM / weight : null));
}
