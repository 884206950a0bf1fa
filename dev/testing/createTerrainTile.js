import { Buffer } from 'node:buffer';

import sharp from 'sharp';

const TILE_SIZE = 256;

/** Encodes a terrain-RGB PNG. `getHeightM(column, row)` returns `null` for a transparent pixel. */
export function createTerrainTile(getHeightM) {
  const rgba = Buffer.alloc(TILE_SIZE * TILE_SIZE * 4);
  for (let index = 0; index < TILE_SIZE * TILE_SIZE; index += 1) {
    const heightM = getHeightM(index % TILE_SIZE, Math.floor(index / TILE_SIZE));
    if (heightM === null) continue;
    rgba.writeUInt32BE(Math.round((heightM + 10000) * 10) * 256 + 255, index * 4);
  }
  const raw = { width: TILE_SIZE, height: TILE_SIZE, channels: 4 };
  return sharp(rgba, { raw }).png({ adaptiveFiltering: true }).toBuffer();
}
