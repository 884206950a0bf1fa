import pLimit from 'p-limit';

import { sumByteCounts } from '../../app/sumByteCounts';
import { isNotFoundError } from '../../fileStore/getFileStoreFault';
import { InvalidFileError } from '../../fileStore/InvalidFileError';
import { padBbox } from '../../geo/bbox';
import { RequestError } from '../../network/fetchResource';
import { LAYER_IDS } from '../layerDefinitions';
import {
  listClaimedPartitions,
  listClaimedVersions,
  listReadableVersions,
  listStoredFiles,
} from './layerVersions';

// The access status looks this far around a position, including one on a region's edge.
const REGION_MARGIN_M = 500;
const CONCURRENT_REQUEST_COUNT = 2;

const listCommittedClaims = (claims) => claims.filter((claim) => !claim.isPending);

/** Returns a claim on the newest version of every layer around `bbox`. */
function createClaim(contents, bbox) {
  const versions = LAYER_IDS.flatMap((id) => listReadableVersions(contents, id).slice(0, 1));
  return {
    bbox: padBbox(bbox, REGION_MARGIN_M),
    layerVersions: Object.fromEntries(versions.map(({ layerId, version }) => [layerId, version])),
  };
}

function listAbsentLayerIds(contents) {
  return contents.manifest.layers
    .map((entry) => entry.id)
    .filter((layerId) => listReadableVersions(contents, layerId).length === 0);
}

function assertLayersUsable({ error, layerErrors }, contents) {
  if (!contents.manifest) throw error ?? new Error('The layer cache has no manifest.');
  for (const layerId of listAbsentLayerIds(contents)) {
    const cause = layerErrors[layerId] ?? error;
    // A bad file of a secondary layer must not block every download until it is republished.
    const isBadFile = cause instanceof InvalidFileError || isNotFoundError(cause);
    if (cause && (layerId === 'publicAccess' || !isBadFile)) throw cause;
  }
}

/** Starts `operation` and stops waiting for it on abort; a shared download may still need it. */
function runAbortable(operation, signal) {
  return new Promise((resolve, reject) => {
    const rejectAsCancelled = () => reject(new RequestError('cancelled', 'region data'));
    if (signal?.aborted) {
      rejectAsCancelled();
      return;
    }
    signal?.addEventListener('abort', rejectAsCancelled);
    operation()
      .then(resolve, reject)
      .finally(() => signal?.removeEventListener('abort', rejectAsCancelled));
  });
}

/** Stores the layer data of offline regions and protects it from eviction through claims. */
export function createRegionData({ cache, sync }) {
  const getContents = cache.store.getState;
  const listUnstored = (files) => files.filter((file) => !getContents().files.has(file.key));

  /** Returns the size of a region's partitions. Overviews and small layers are always stored. */
  function estimateRegionData(bbox) {
    const partitions = listClaimedPartitions(getContents(), createClaim(getContents(), bbox));
    return {
      byteCount: sumByteCounts(partitions),
      missingByteCount: sumByteCounts(listUnstored(partitions)),
    };
  }

  /** Synchronizes when a listed layer has no copy, and throws if the region would then lack it. */
  async function ensureLayersStored() {
    const isReady = getContents().manifest && listAbsentLayerIds(getContents()).length === 0;
    if (isReady && !sync.store.getState().isSynchronizing) return;
    assertLayersUsable(await sync.synchronize(), getContents());
  }

  async function storePartitions(partitions, { signal, onProgress }) {
    const byteCount = sumByteCounts(partitions);
    const reportProgress = () =>
      onProgress?.({
        storedByteCount: byteCount - sumByteCounts(listUnstored(partitions)),
        byteCount,
      });
    const enqueue = pLimit(CONCURRENT_REQUEST_COUNT);
    let firstError = null;
    reportProgress();
    await enqueue.map(listUnstored(partitions), async (partition) => {
      if (firstError) return;
      try {
        await runAbortable(() => sync.storePartition(partition), signal);
        reportProgress();
      } catch (error) {
        firstError ??= error;
      }
    });
    if (firstError) throw firstError;
    return byteCount;
  }

  /**
   * Stores every partition around `bbox` at the newest versions; a second call resumes. The
   * owner's earlier data stays protected until the new data is complete.
   */
  async function storeRegionData(ownerId, bbox, options = {}) {
    await runAbortable(ensureLayersStored, options.signal);
    const claim = { ownerId, ...createClaim(getContents(), bbox) };
    const isSuperseded = () =>
      JSON.stringify(createClaim(getContents(), bbox).layerVersions) !==
      JSON.stringify(claim.layerVersions);
    const updateClaims = (updateOwnClaims) =>
      runAbortable(() => cache.updateClaims(ownerId, updateOwnClaims), options.signal);
    await updateClaims((claims) => [...listCommittedClaims(claims), { ...claim, isPending: true }]);
    let byteCount;
    try {
      byteCount = await storePartitions(listClaimedPartitions(getContents(), claim), options);
    } catch (error) {
      if (!isNotFoundError(error) || !isSuperseded()) throw error;
    }
    // A new version or a rebuilt cache has invalidated the claim.
    if (byteCount === undefined || !isClaimStored(claim)) {
      return storeRegionData(ownerId, bbox, options);
    }
    await updateClaims(() => [{ ...claim, isPending: false }]);
    return { layerVersions: claim.layerVersions, byteCount };
  }

  function isClaimStored(claim) {
    const versionCount = Object.keys(claim.layerVersions).length;
    return (
      listClaimedVersions(getContents(), claim).length === versionCount &&
      listUnstored(listClaimedPartitions(getContents(), claim)).length === 0
    );
  }

  /** Returns the size of the stored partitions that regions protect, counting shared ones once. */
  function getRegionDataByteCount() {
    const contents = getContents();
    const partitions = contents.claims.flatMap((claim) => listClaimedPartitions(contents, claim));
    return sumByteCounts([...new Set(listStoredFiles(contents, partitions))]);
  }

  return {
    estimateRegionData,
    getRegionDataByteCount,
    storeRegionData,
    discardPendingRegionData: (ownerId) => cache.updateClaims(ownerId, listCommittedClaims),
    releaseRegionData: (ownerId) => cache.updateClaims(ownerId, () => []),
    hasRegionData: (ownerId) =>
      listCommittedClaims(getContents().claims).some(
        (claim) => claim.ownerId === ownerId && isClaimStored(claim),
      ),
  };
}
