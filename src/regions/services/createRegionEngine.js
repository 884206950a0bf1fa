import { createDownloadQueue } from './createDownloadQueue';
import { createRegionCommands } from './createRegionCommands';
import { createRegionRepository } from './createRegionRepository';
import { isUsable } from './regionStates';
import { hasAllTiles } from './storedTiles';

/** Everything about regions that needs no React Native: storage, the queue and its commands. */
export async function createRegionEngine(app) {
  const { files } = app.services;
  const repository = await createRegionRepository(app.userDatabase);
  const queue = createDownloadQueue(app, repository);
  const commands = createRegionCommands(app, repository, queue);

  async function hasAllFiles(region, signal) {
    return (
      (await app.basemaps.hasTilesetAssets(region.tilesetId)) &&
      (await app.layers.hasRegionData(region.id)) &&
      hasAllTiles(files, region, signal)
    );
  }

  /** Flags each usable region that has lost a file, and queues its repair. */
  async function verifyRegions(signal) {
    for (const region of repository.listRegions().filter(isUsable)) {
      if (await hasAllFiles(region, signal)) continue;
      // A download that completed during the check has stored whatever was missing.
      if (repository.findRegion(region.id)?.completedAt !== region.completedAt) continue;
      await repository.updateRegion(region.id, { hasMissingFiles: true });
      await commands.queueRegion(region.id);
    }
  }

  /** Returns `{ usedByteCount, freeByteCount }`. Unfinished downloads count by their estimate. */
  async function measureStorage() {
    const unfinishedByteCount = repository
      .listRegions()
      .filter((region) => !region.completedAt)
      .reduce((sum, region) => sum + region.byteCount * repository.getProgress(region.id), 0);
    const storedByteCount =
      (await repository.getTileByteCount()) + (await app.layers.getRegionDataByteCount());
    return {
      usedByteCount: storedByteCount + unfinishedByteCount,
      freeByteCount: await files.getFreeBytes(),
    };
  }

  return {
    ...commands,
    store: repository.store,
    progressStore: repository.progressStore,
    queueStore: queue.store,
    readThumbnail: repository.readThumbnail,
    setDownloadsEnabled: queue.setEnabled,
    verifyRegions,
    measureStorage,
  };
}
