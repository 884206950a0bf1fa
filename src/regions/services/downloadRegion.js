import { createProgressTracker } from './createProgressTracker';
import { createRequestRunner } from './createRequestRunner';
import { createThumbnail } from './createThumbnail';
import { DownloadError } from './downloadErrors';
import { downloadTiles } from './downloadTiles';
import { isUsable } from './regionStates';
import { measureTiles } from './storedTiles';

/** Stores the layer data, its thumbnail and the search index; returns the layer data's size. */
async function storeLayerData(app, repository, region, { runRequest, signal, onProgress }) {
  const { layerVersions, byteCount } = await runRequest(() =>
    app.layers.storeRegionData(region.id, region.bbox, { signal, onProgress }),
  );
  if (JSON.stringify(layerVersions) !== JSON.stringify(region.layerVersions)) {
    const thumbnail = await createThumbnail(app.layers, region.bbox, signal);
    await repository.saveThumbnail(region.id, thumbnail);
    await repository.updateRegion(region.id, { layerVersions });
  }
  await runRequest(() => app.search.storeIndex({ signal }));
  return byteCount;
}

/**
 * Stores everything that `region` needs and is not yet stored, then marks it complete. A first
 * download, a resumption, an update and a repair all take this path, which removes no file.
 */
export async function downloadRegion(app, repository, region, { controller, onRateLimitChange }) {
  const { signal } = controller;
  const progress = createProgressTracker(repository, region);
  const runProviderRequest = createRequestRunner({ server: 'provider', signal, onRateLimitChange });

  const { tileUrlTemplate, maxZoom } = await runProviderRequest(() =>
    app.basemaps.storeTilesetAssets(region.tilesetId, { signal }),
  );
  // The provider can have fewer zooms than the estimate assumed.
  const sourceMaxZoom = Math.min(region.sourceMaxZoom, maxZoom);
  const coverage = { ...region, sourceMaxZoom };

  const layerByteCount = await storeLayerData(app, repository, region, {
    runRequest: createRequestRunner({ server: 'fileStore', signal, onRateLimitChange }),
    signal,
    onProgress: progress.setLayerProgress,
  });
  await downloadTiles(app.services, coverage, {
    tileUrlTemplate,
    runRequest: runProviderRequest,
    controller,
    shouldRefresh: isUsable(region),
    progress,
  });

  const tiles = await measureTiles(app.services.files, coverage, signal);
  // A corrupt layer cache can have been rebuilt while the tiles were downloading.
  if (!tiles.isComplete || !app.layers.hasRegionData(region.id)) {
    throw new DownloadError('missingFiles', new Error('A stored file is no longer on disk.'));
  }
  await repository.saveColumnByteCounts(tiles.columnByteCounts);
  await repository.saveProgress(region.id, 1);
  await repository.updateRegion(region.id, {
    state: 'complete',
    sourceMaxZoom,
    byteCount: tiles.byteCount + layerByteCount,
    completedAt: new Date().toISOString(),
    oldestTileAt: new Date(tiles.oldestModifiedAt).toISOString(),
    hasMissingFiles: false,
  });
}
