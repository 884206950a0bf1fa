import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';

import {
  deleteEvicted,
  writeClaims,
  writeFile,
  writeLastUsedAt,
  writeManifest,
  writeVersion,
} from './cacheStatements';
import { listStoredFiles } from './layerVersions';
import { isCorruptionError, openCacheDatabase, recreateCacheDatabase } from './openCacheDatabase';
import { planEviction } from './planEviction';

const DEFAULT_MAX_BYTE_COUNT = 150e6;
const LAST_USED_RESOLUTION_MS = 60000;

/**
 * Opens the layer cache. `store` mirrors all of it but the features:
 * `{ manifest, lastManifestAt, versions, files, claims, generation }`. Each write is one
 * transaction and reaches `store` after its commit, so a killed app never keeps part of a file.
 * `generation` increases when a corrupt cache has been replaced by an empty one.
 */
export async function openLayerCache(sqlite, { maxByteCount = DEFAULT_MAX_BYTE_COUNT } = {}) {
  const opened = await openCacheDatabase(sqlite);
  let { database } = opened;
  const store = createStore(() => ({ ...opened.contents, generation: 0 }));
  // Spans a statement and its update of `store`, so that no other task sees them disagree.
  const enqueue = pLimit(1);

  async function rebuildCache() {
    await database.close();
    const recreated = await recreateCacheDatabase(sqlite);
    database = recreated.database;
    store.setState({ ...recreated.contents, generation: store.getState().generation + 1 });
  }

  /** Runs `task(database, contents)` with no concurrent write, rebuilding a corrupt cache. */
  function runTask(task) {
    return enqueue(async () => {
      try {
        return await task(database, store.getState());
      } catch (error) {
        if (isCorruptionError(error)) await rebuildCache();
        if (error.message.includes('disk is full')) error.code = 'DISK_FULL';
        throw error;
      }
    });
  }

  /** Commits `writeChanges(transaction, contents)`, which returns the changed fields of `store`. */
  function commitChanges(writeChanges) {
    return runTask(async (_, contents) => {
      const changes = await database.transact(async (transaction) => {
        const changed = { ...contents, ...(await writeChanges(transaction, contents)) };
        return applyEviction(transaction, changed, maxByteCount);
      });
      store.setState(changes);
    });
  }

  return {
    store,
    runTask,

    saveManifest: (manifest) =>
      commitChanges(async (transaction) => {
        const lastManifestAt = new Date().toISOString();
        await writeManifest(transaction, manifest, lastManifestAt);
        return { manifest, lastManifestAt };
      }),

    /** Saves `layerVersion`, with its overview's `batches` unless only its description changed. */
    saveVersion: (layerVersion, batches) =>
      commitChanges(async (transaction, { versions, files }) => {
        await writeVersion(transaction, layerVersion);
        const { overview } = layerVersion;
        const otherVersions = versions.filter((other) => other.overview.key !== overview.key);
        return {
          versions: [...otherVersions, layerVersion],
          files: batches ? await addFile(transaction, files, overview, batches) : files,
        };
      }),

    savePartition: (partition, batches) =>
      commitChanges(async (transaction, { files }) => ({
        files: await addFile(transaction, files, partition, batches),
      })),

    /** Replaces the claims of `ownerId` with the result of `updateOwnClaims(ownClaims)`. */
    updateClaims: (ownerId, updateOwnClaims) =>
      commitChanges(async (transaction, { claims }) => {
        const ownClaims = updateOwnClaims(claims.filter((claim) => claim.ownerId === ownerId));
        await writeClaims(transaction, ownerId, ownClaims);
        return { claims: [...claims.filter((claim) => claim.ownerId !== ownerId), ...ownClaims] };
      }),
  };
}

async function addFile(transaction, files, file, batches) {
  return new Map(files).set(file.key, await writeFile(transaction, file, batches));
}

async function applyEviction(transaction, contents, maxByteCount) {
  const evicted = planEviction(contents, maxByteCount);
  if (evicted.versions.length === 0 && evicted.files.length === 0) return contents;
  await deleteEvicted(transaction, evicted);
  const files = new Map(contents.files);
  evicted.files.forEach((file) => files.delete(file.key));
  const versions = contents.versions.filter((other) => !evicted.versions.includes(other));
  return { ...contents, versions, files };
}

/** Inside a task: returns the records of those `files` that are stored, and marks them as used. */
export async function accessStoredFiles(database, contents, files) {
  const now = Date.now();
  const records = listStoredFiles(contents, files);
  const staleRecords = records.filter((file) => now - file.lastUsedAt > LAST_USED_RESOLUTION_MS);
  if (staleRecords.length > 0) {
    staleRecords.forEach((record) => Object.assign(record, { lastUsedAt: now }));
    // A full disk must not stop stored data from being read.
    await writeLastUsedAt(database, staleRecords, now).catch((error) =>
      console.warn(`Updating last_used_at failed: ${error.message}`),
    );
  }
  return records;
}
