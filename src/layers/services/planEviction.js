import { LAYER_IDS } from '../layerDefinitions';
import { listClaimedPartitions, listClaimedVersions, listStoredVersions } from './layerVersions';

/** The newest version stays. So does its predecessor while it can fill in for missing partitions. */
function listRecentVersions(contents, layerId) {
  const versions = listStoredVersions(contents, layerId);
  return versions.slice(0, versions[0]?.levels.length > 0 ? 2 : 1);
}

function listLeastRecentlyUsed(files, maxByteCount) {
  let byteCount = 0;
  return files
    .sort((first, second) => second.lastUsedAt - first.lastUsedAt || second.id - first.id)
    .filter((file) => {
      byteCount += file.byteCount;
      return byteCount > maxByteCount;
    });
}

/**
 * Returns the `versions` and stored `files` to delete: superseded versions that no region claims,
 * files of no remaining version, and the least recently used partitions above `maxByteCount`.
 * Overviews and claimed partitions are never evicted and do not count towards the limit.
 */
export function planEviction(contents, maxByteCount) {
  const keptVersions = [
    ...new Set([
      ...LAYER_IDS.flatMap((layerId) => listRecentVersions(contents, layerId)),
      ...contents.claims.flatMap((claim) => listClaimedVersions(contents, claim)),
    ]),
  ];
  const collectKeys = (files) => new Set(files.map((file) => file.key));
  const protectedKeys = collectKeys([
    ...keptVersions.map((layerVersion) => layerVersion.overview),
    ...contents.claims.flatMap((claim) => listClaimedPartitions(contents, claim)),
  ]);
  const indexedKeys = collectKeys(keptVersions.flatMap((layerVersion) => layerVersion.partitions));
  const files = [...contents.files.values()].filter((file) => !protectedKeys.has(file.key));
  const cachedFiles = files.filter((file) => indexedKeys.has(file.key));
  return {
    versions: contents.versions.filter((layerVersion) => !keptVersions.includes(layerVersion)),
    files: [
      ...files.filter((file) => !indexedKeys.has(file.key)),
      ...listLeastRecentlyUsed(cachedFiles, maxByteCount),
    ],
  };
}
