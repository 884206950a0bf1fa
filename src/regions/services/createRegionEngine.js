import { createDownloadQueue } from './createDownloadQueue';
import { createRegionCommands } from './createRegionCommands';
import { createRegionRepository } from './createRegionRepository';
import { isDiskFull } from './downloadErrors';
import { isPending, isUsable } from './regionStates';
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

  /** Flags a region that has lost files and queues it, in one write that a kill cannot split. */
  async function queueRepair(id) {
    const queuedAt = new Date().toISOString();
    const changes = {
      hasMissingFiles: true,
      ...(!isPending(repository.findRegion(id)) && {
        state: 'queued',
        failureReason: null,
        queuedAt,
      }),
    };
    try {
      await repository.updateRegion(id, changes);
      await repository.saveProgress(id, 0);
    } catch (error) {
      if (!isDiskFull(error)) throw error;
      repository.updateInMemory(id, changes);
    }
    queue.startNextJob();
  }

  /** Queues the repair of each usable region that fails `isIntact`. */
  async function repairRegions(isIntact) {
    for (const region of repository.listRegions().filter(isUsable)) {
      if (await isIntact(region)) continue;
      // The region can have been deleted, or downloaded again, during the check.
      if (repository.findRegion(region.id)?.completedAt !== region.completedAt) continue;
      await queueRepair(region.id);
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
