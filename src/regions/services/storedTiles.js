import { sumByteCounts } from '../../app/sumByteCounts';
import { getTilesetDirectory, TILESETS } from '../../basemaps/tilesets';
import {
  getColumnDirectory,
  getZoomDirectory,
  iterateColumns,
  listColumnTiles,
  listTileRanges,
} from './regionTiles';
import { createTimeSlicer } from './scheduling';

export async function hasAllTiles(files, region, signal) {
  const yieldIfDue = createTimeSlicer(signal);
  for (const { directory, tiles } of iterateColumns(region)) {
    await yieldIfDue();
    const storedNames = new Set(await files.listNames(directory));
    if (!tiles.every((tile) => storedNames.has(tile.fileName))) return false;
  }
  return true;
}

/**
 * Reads the stored tiles of `region` and returns `{ isComplete, byteCount, oldestModifiedAt }`,
 * and `columnByteCounts`: the size of each column directory, other regions' tiles included.
 */
export async function measureTiles(files, region, signal) {
  const yieldIfDue = createTimeSlicer(signal);
  const result = {
    isComplete: true,
    byteCount: 0,
    oldestModifiedAt: Date.now(),
    columnByteCounts: {},
  };
  for (const { directory, tiles } of iterateColumns(region)) {
    await yieldIfDue();
    const entries = await files.list(directory);
    const expectedNames = new Set(tiles.map((tile) => tile.fileName));
    const ownEntries = entries.filter((entry) => expectedNames.has(entry.name));
    result.isComplete &&= ownEntries.length === tiles.length;
    result.byteCount += sumByteCounts(ownEntries);
    result.oldestModifiedAt = Math.min(
      result.oldestModifiedAt,
      ...ownEntries.map((entry) => entry.modifiedAt),
    );
    result.columnByteCounts[directory] = sumByteCounts(entries);
  }
  return result;
}

/** Removes the files in `directory` that `retainedTiles` does not name; returns the bytes left. */
async function deleteUnsharedColumnTiles(files, directory, retainedTiles, yieldIfDue) {
  if (retainedTiles.length === 0) {
    await files.remove(directory);
    return 0;
  }
  const retainedNames = new Set(retainedTiles.map((tile) => tile.fileName));
  const entries = await files.list(directory);
  for (const { name } of entries.filter((entry) => !retainedNames.has(entry.name))) {
    await yieldIfDue();
    await files.remove(`${directory}/${name}`);
  }
  return sumByteCounts(entries.filter((entry) => retainedNames.has(entry.name)));
}

/**
 * Removes the tiles of `region` that none of `otherRegions` needs, and returns the remaining bytes
 * of each of its column directories. Repeating it after an interruption is safe.
 */
export async function deleteUnsharedTiles(files, region, otherRegions) {
  const { tilesetId } = region;
  const sourceMaxZoom = TILESETS[tilesetId].maxZoom;
  const yieldIfDue = createTimeSlicer();
  const otherRanges = otherRegions
    .filter((otherRegion) => otherRegion.tilesetId === tilesetId)
    .map(listTileRanges);
  const columnByteCounts = {};

  // An earlier download may have stored zooms above the provider's current maximum.
  for (const { z, minX, maxX } of listTileRanges({ ...region, sourceMaxZoom })) {
    for (let x = minX; x <= maxX; x += 1) {
      await yieldIfDue();
      const directory = getColumnDirectory(tilesetId, z, x);
      const retainedTiles = otherRanges.flatMap((ranges) =>
        listColumnTiles(tilesetId, ranges[z], x),
      );
      columnByteCounts[directory] = await deleteUnsharedColumnTiles(
        files,
        directory,
        retainedTiles,
        yieldIfDue,
      );
    }
    if (!otherRanges.some((ranges) => ranges[z])) {
      await files.remove(getZoomDirectory(tilesetId, z));
    }
  }
  if (otherRanges.length === 0) await files.remove(getTilesetDirectory(tilesetId));
  return columnByteCounts;
}
