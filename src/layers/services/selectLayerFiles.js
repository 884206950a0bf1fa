import { getBboxArea, getBboxIntersection, subtractBboxes } from '../../geo/bbox';
import { filterByBbox, listReadableVersions } from './layerVersions';

// A level that is missing from more of the view than this gives way to the next coarser one.
const MAX_MISSING_SHARE = 0.5;

/** Returns the index in `levels` for `zoom`; `levels.length` stands for the overview. */
function findLevelIndex({ levels }, zoom) {
  const index = levels.findIndex((level) => level.minZoom <= zoom);
  return index < 0 ? levels.length : index;
}

/** Returns the files of one level that can hold features in `bbox`. */
export function listLevelFiles({ layerVersion, levelIndex }, bbox) {
  const level = layerVersion.levels[levelIndex];
  return level ? filterByBbox(level.partitions, bbox) : [layerVersion.overview];
}

/** Returns the files that the newest version needs for `bbox` at `zoom` and that are not stored. */
export function listMissingFiles(contents, layerId, bbox, zoom) {
  const [layerVersion] = listReadableVersions(contents, layerId);
  if (!layerVersion) return [];
  const levelIndex = findLevelIndex(layerVersion, zoom);
  return listLevelFiles({ layerVersion, levelIndex }, bbox).filter(
    (file) => !contents.files.has(file.key),
  );
}

function createSelection(contents, layerVersion, levelIndex, bbox) {
  const files = listLevelFiles({ layerVersion, levelIndex }, bbox);
  const missingBboxes = files
    .filter((file) => !contents.files.has(file.key))
    .map((file) => getBboxIntersection(file.bbox ?? bbox, bbox));
  const storedArea = subtractBboxes(bbox, missingBboxes).reduce(
    (area, piece) => area + getBboxArea(piece),
    0,
  );
  const missingShare = 1 - storedArea / (getBboxArea(bbox) || 1);
  return { layerVersion, levelIndex, files, missingBboxes, missingShare };
}

/** Takes the newest selection with nothing missing, otherwise the one that misses least. */
function findBestSelection(selections) {
  // An older version without a partition here is trivially complete, yet predates the data.
  const candidates = selections.filter(({ files }, index) => index === 0 || files.length > 0);
  return (
    candidates.find((selection) => selection.missingBboxes.length === 0) ??
    candidates.reduce((best, next) => (next.missingShare < best.missingShare ? next : best))
  );
}

function selectAtStep(contents, versions, bbox, zoom, stepCount) {
  return findBestSelection(
    versions.map((layerVersion) => {
      const levelIndex = Math.min(
        findLevelIndex(layerVersion, zoom) + stepCount,
        layerVersion.levels.length,
      );
      return createSelection(contents, layerVersion, levelIndex, bbox);
    }),
  );
}

/** Chooses one version's full-detail files for `bbox`, or returns `null` without a version. */
export function selectDetailFiles(contents, layerId, bbox) {
  const versions = listReadableVersions(contents, layerId);
  return versions.length > 0 ? selectAtStep(contents, versions, bbox, Infinity, 0) : null;
}

/**
 * Chooses the one version and level to draw for `bbox` at `zoom`, or returns `null` without a
 * version. `isFallback` is true when the level is coarser than `zoom` calls for. A generalised level
 * may have gaps only while it `isLoading`: untinted land misleads more than a coarser outline.
 */
export function selectViewFiles(contents, layerId, { bbox, zoom, isLoading }) {
  const versions = listReadableVersions(contents, layerId);
  if (versions.length === 0) return null;
  const areGapsAllowed = isLoading || findLevelIndex(versions[0], zoom) === 0;
  const isSufficient = ({ missingBboxes, missingShare }) =>
    areGapsAllowed ? missingShare <= MAX_MISSING_SHARE : missingBboxes.length === 0;
  const maxStepCount = Math.max(...versions.map((layerVersion) => layerVersion.levels.length));
  for (let stepCount = 0; ; stepCount += 1) {
    const selection = selectAtStep(contents, versions, bbox, zoom, stepCount);
    if (isSufficient(selection) || stepCount === maxStepCount) {
      return { ...selection, isFallback: stepCount > 0 };
    }
  }
}

/** Returns the parts of `bbox` where the publisher does not claim complete data. */
export function listUncoveredBboxes({ entry }, bbox) {
  return entry.coverage ? subtractBboxes(bbox, entry.coverage) : [];
}
