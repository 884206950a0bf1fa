import { TILE_BYTE_COUNT } from './estimateRegion';
import { isUsable } from './regionStates';
import { countTiles } from './regionTiles';

// The last per cent is the check that every file is stored.
const MAX_TRANSFER_PERCENT = 99;

const warnOfFailedSave = (error) => console.warn(`Saving progress failed: ${error.message}`);

/**
 * Saves the progress of a download, and the storage that its tiles take, at each whole per cent.
 * Progress never decreases, so a resumed download shows no restart.
 */
export function createProgressTracker(repository, region) {
  const tileByteCount = countTiles(region) * TILE_BYTE_COUNT;
  let layerProgress = { storedByteCount: 0, byteCount: 0 };
  let storedTileCount = 0;
  let addedByteCounts = {};

  function saveProgress() {
    const storedByteCount = layerProgress.storedByteCount + storedTileCount * TILE_BYTE_COUNT;
    const fraction = storedByteCount / (layerProgress.byteCount + tileByteCount);
    const progress = Math.min(MAX_TRANSFER_PERCENT, Math.floor(fraction * 100)) / 100;
    if (progress <= repository.getProgress(region.id)) return;
    repository.saveProgress(region.id, progress).catch(warnOfFailedSave);
    // An update replaces tiles, which adds no storage.
    if (!isUsable(region)) repository.addColumnByteCounts(addedByteCounts).catch(warnOfFailedSave);
    addedByteCounts = {};
  }

  return {
    setLayerProgress(progress) {
      layerProgress = progress;
      saveProgress();
    },
    addExistingTiles(tileCount) {
      storedTileCount += tileCount;
      saveProgress();
    },
    addWrittenTile(directory, byteCount) {
      addedByteCounts[directory] = (addedByteCounts[directory] ?? 0) + byteCount;
      storedTileCount += 1;
      saveProgress();
    },
  };
}
