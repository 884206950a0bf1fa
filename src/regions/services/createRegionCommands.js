import { nameSchema } from '../../format/userText';
import { isDiskFull } from './downloadErrors';
import { estimateRegion, findRefusal, getTileCoverage } from './estimateRegion';
import { regionSettingsSchema } from './regionSchema';
import { isPending } from './regionStates';
import { deleteUnsharedTiles } from './storedTiles';

/** The operations that add, change and delete regions. */
export function createRegionCommands(app, repository, queue) {
  const { files, device } = app.services;

  /** Returns the free bytes that the queued first downloads have not already claimed. */
  async function getAvailableByteCount() {
    const claimedByteCount = repository
      .listRegions()
      .filter((region) => isPending(region) && !region.completedAt)
      .reduce((sum, region) => sum + region.byteCount * (1 - repository.getProgress(region.id)), 0);
    return (await files.getFreeBytes()) - claimedByteCount;
  }

  /** Queues a region and returns `{ regionId }`, or returns `{ refusal }` (see `findRefusal`). */
  async function addRegion(input) {
    const settings = regionSettingsSchema.parse(input);
    const layerData = app.layers.estimateRegionData(settings.bbox);
    const estimate = estimateRegion(settings, layerData.byteCount);
    const refusal = findRefusal(estimate, await getAvailableByteCount());
    if (refusal) return { refusal };

    const id = device.createId();
    const createdAt = new Date().toISOString();
    await repository.insertRegion({
      ...settings,
      ...getTileCoverage(settings),
      id,
      state: 'queued',
      failureReason: null,
      byteCount: estimate.byteCount,
      layerVersions: {},
      createdAt,
      queuedAt: createdAt,
      completedAt: null,
      oldestTileAt: null,
      hasMissingFiles: false,
    });
    queue.startNextJob();
    return { regionId: id };
  }

  /** Queues the update of a complete region, or the retry of a failed one. */
  async function queueRegion(id) {
    const region = repository.findRegion(id);
    if (!region || isPending(region)) return;
    if (region.state === 'complete') await repository.saveProgress(id, 0);
    const queuedAt = new Date().toISOString();
    await repository.updateRegion(id, { state: 'queued', failureReason: null, queuedAt });
    queue.startNextJob();
  }

  /** Frees the files of every tombstone. It runs at launch too, to finish an interrupted deletion. */
  function purgeDeletedRegions() {
    return queue.runBetweenJobs(async () => {
      for (const region of await repository.listDeletedRegions()) {
        const columnByteCounts = await deleteUnsharedTiles(files, region, repository.listRegions());
        await repository.saveColumnByteCounts(columnByteCounts);
        await app.layers.releaseRegionData(region.id);
        await repository.removeRow(region.id);
      }
    });
  }

  async function deleteRegion(id) {
    try {
      await repository.markDeleted(id);
    } catch (error) {
      if (!isDiskFull(error)) throw error;
      await queue.runBetweenJobs(() => markDeletedOnFullDisk(id));
    }
    await purgeDeletedRegions();
  }

  /** Frees the tiles first, because writing the tombstone needs free space. */
  async function markDeletedOnFullDisk(id) {
    const otherRegions = repository.listRegions().filter((region) => region.id !== id);
    await deleteUnsharedTiles(files, repository.findRegion(id), otherRegions);
    await repository.markDeleted(id);
  }

  function cancelUpdate(id) {
    return queue.runBetweenJobs(async () => {
      const region = repository.findRegion(id);
      if (!region) return;
      await app.layers.discardPendingRegionData(id);
      await repository.updateRegion(
        id,
        region.hasMissingFiles
          ? { state: 'failed', failureReason: 'missingFiles' }
          : { state: 'complete', failureReason: null },
      );
    });
  }

  /** Deletes a region that was never complete. A cancelled update keeps the stored region. */
  function cancelDownload(id) {
    return repository.findRegion(id)?.completedAt ? cancelUpdate(id) : deleteRegion(id);
  }

  async function renameRegion(id, name) {
    await repository.updateRegion(id, { name: nameSchema.parse(name) });
  }

  return {
    getAvailableByteCount,
    addRegion,
    queueRegion,
    cancelDownload,
    deleteRegion,
    renameRegion,
    purgeDeletedRegions,
  };
}
