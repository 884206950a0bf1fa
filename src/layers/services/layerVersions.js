import { intersectsBbox, padBbox } from '../../geo/bbox';
import { getMetresPerPoint } from '../../geo/tiles';

// Over half a phone's height, so that a viewport centred on a region's edge has no gap.
const GENERALISED_MARGIN_POINTS = 512;

/**
 * Describes one version of a layer from its manifest `entry` and its partition index.
 * `levels` runs from full detail to the coarsest, and is empty for a layer of one file.
 * A partition's key omits the version, so versions share the partitions that did not change.
 */
export function createLayerVersion(entry, partitions) {
  const { id: layerId, version, url } = entry;
  const files = partitions.map((partition) => ({
    ...partition,
    layerId,
    key: `${layerId}:${partition.url}`,
  }));
  const minZooms = [...new Set(files.map((file) => file.minZoom))].sort(
    (first, second) => second - first,
  );
  return {
    layerId,
    version,
    entry,
    overview: { layerId, url, key: `${layerId}@${version}` },
    partitions: files,
    levels: minZooms.map((minZoom) => ({
      minZoom,
      partitions: files.filter((file) => file.minZoom === minZoom),
    })),
  };
}

/** Returns every stored version of `layerId`, newest first. */
export function listStoredVersions({ versions }, layerId) {
  return versions
    .filter((layerVersion) => layerVersion.layerId === layerId)
    .sort((first, second) => second.version - first.version);
}

/** Stored access land counts as listed, so that a manifest without it cannot empty every region. */
export function isLayerListed(contents, layerId) {
  if (layerId === 'publicAccess' && listStoredVersions(contents, layerId).length > 0) return true;
  return contents.manifest?.layers.some((entry) => entry.id === layerId) ?? false;
}

/**
 * Returns the versions that a query may read, newest first: none for a layer that has left the
 * manifest, and none older than a single-file version, which is always complete.
 */
export function listReadableVersions(contents, layerId) {
  if (!isLayerListed(contents, layerId)) return [];
  const versions = listStoredVersions(contents, layerId);
  const singleFileIndex = versions.findIndex((layerVersion) => layerVersion.levels.length === 0);
  return singleFileIndex < 0 ? versions : versions.slice(0, singleFileIndex + 1);
}

/** Returns the cache records of those `files` that are stored. */
export function listStoredFiles(contents, files) {
  return files.map((file) => contents.files.get(file.key)).filter(Boolean);
}

export function filterByBbox(partitions, bbox) {
  return partitions.filter((partition) => intersectsBbox(partition.bbox, bbox));
}

/** Returns the stored versions that a region's `claim` names. */
export function listClaimedVersions({ versions }, claim) {
  return versions.filter(({ layerId, version }) => claim.layerVersions[layerId] === version);
}

function padToViewport(bbox, zoom) {
  return padBbox(bbox, GENERALISED_MARGIN_POINTS * getMetresPerPoint(bbox[1], zoom));
}

/**
 * Returns the partitions that a region's `claim` protects: full detail within its bbox, and each
 * generalised level as far around it as a viewport at that level's zoom reaches.
 */
export function listClaimedPartitions(contents, claim) {
  return listClaimedVersions(contents, claim).flatMap(({ levels, partitions }) => {
    const bboxByMinZoom = new Map(
      levels.map(({ minZoom }, levelIndex) => [
        minZoom,
        levelIndex === 0 ? claim.bbox : padToViewport(claim.bbox, minZoom),
      ]),
    );
    return partitions.filter(({ bbox, minZoom }) =>
      intersectsBbox(bbox, bboxByMinZoom.get(minZoom)),
    );
  });
}
