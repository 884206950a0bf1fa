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
      app.layers.hasRegionData(region.id) &&
      (await app.basemaps.hasTilesetAssets(region.tilesetId)) &&
      hasAllTiles(files, region, signal)
    );
  }

  /** Flags each usable region that fails `isIntact`, and queues its repair. */
  async function repairRegions(isIntact) {
    for (const region of repository.listRegions().filter(isUsable)) {
      if (await isIntact(region)) continue;
      // The region can have been deleted, or downloaded again, during the check.
      if (repository.findRegion(region.id)?.completedAt !== region.completedAt) continue;
      await repository.updateRegion(region.id, { hasMissingFiles: true });
      await commands.queueRegion(region.id);
    }
  }

  /** Returns `{ usedByteCount, freeByteCount }`. A file that regions share is counted once. */
  async function measureStorage() {
    return {
      usedByteCount: (await repository.getTileByteCount()) + app.layers.getRegionDataByteCount(),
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
    verifyRegions: (signal) => repairRegions((region) => hasAllFiles(region, signal)),
    verifyLayerData: () => repairRegions((region) => app.layers.hasRegionData(region.id)),
    measureStorage,
  };
}
