import { fillTileTemplate } from '../../geo/tiles';
import { fetchResource } from '../../network/fetchResource';
import { MAX_CONCURRENCY } from './createRequestRunner';
import { isValidTile } from './isValidTile';
import { iterateColumns, MAX_TILE_AGE_MS } from './regionTiles';
import { createTimeSlicer } from './scheduling';

const MAX_TILE_BYTE_COUNT = 8e6;

// More workers than request slots, so that file writes overlap with requests.
const WORKER_COUNT = MAX_CONCURRENCY * 2;

async function listCurrentFileNames(files, directory, shouldRefresh) {
  if (!shouldRefresh) return files.listNames(directory);
  const minModifiedAt = Date.now() - MAX_TILE_AGE_MS;
  const entries = await files.list(directory);
  return entries.filter((entry) => entry.modifiedAt >= minModifiedAt).map((entry) => entry.name);
}

async function* iteratePendingTiles(files, region, { shouldRefresh, signal, progress }) {
  const yieldIfDue = createTimeSlicer(signal);
  for (const { directory, tiles } of iterateColumns(region)) {
    await yieldIfDue();
    const currentNames = new Set(await listCurrentFileNames(files, directory, shouldRefresh));
    const pendingTiles = tiles.filter((tile) => !currentNames.has(tile.fileName));
    progress.addExistingTiles(tiles.length - pendingTiles.length);
    yield* pendingTiles.map((tile) => ({ ...tile, directory }));
  }
}

async function fetchTile(fetch, tilesetId, url, signal) {
  const response = await fetchResource(fetch, url, { signal, maxByteCount: MAX_TILE_BYTE_COUNT });
  if (!isValidTile(tilesetId, response)) {
    const { bytes, contentType } = response;
    throw new Error(`Expected a ${tilesetId} tile; got ${bytes.length} bytes of ${contentType}.`);
  }
  return response.bytes;
}

/**
 * Stores every tile of `region` that is missing, or with `shouldRefresh` also too old. The files
 * are the only record of what is stored, so a download resumes after any interruption.
 *
 * The first error aborts `controller`. The promise settles only after the last write has ended.
 */
export async function downloadTiles({ fetch, files }, region, options) {
  const { tileUrlTemplate, runRequest, controller, shouldRefresh, progress } = options;
  const { signal } = controller;
  const pendingTiles = iteratePendingTiles(files, region, { shouldRefresh, signal, progress });
  let firstError = null;

  async function storePendingTiles() {
    for (let next = await pendingTiles.next(); !next.done; next = await pendingTiles.next()) {
      const url = fillTileTemplate(tileUrlTemplate, next.value);
      const bytes = await runRequest(() => fetchTile(fetch, region.tilesetId, url, signal));
      await files.writeBytes(next.value.path, bytes);
      progress.addWrittenTile(next.value.directory, bytes.length);
    }
  }

  function stopWorkers(error) {
    firstError ??= error;
    controller.abort();
  }

  await Promise.all(
    Array.from({ length: WORKER_COUNT }, () => storePendingTiles().catch(stopWorkers)),
  );
  if (firstError) throw firstError;
}
