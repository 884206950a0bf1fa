import { createDuplicateIndex } from './createDuplicateIndex';
import { parseRecord } from './createRecords';

const MIN_DUPLICATE_OVERLAP = 0.8;
const MIN_SUPPRESSED_OVERLAP = 0.5;

function createPositionCheck(distanceM, records, suppressedGeometries) {
  const publishedIndex = createDuplicateIndex(records.map(parseRecord), distanceM);
  const suppressedIndex = createDuplicateIndex(suppressedGeometries, distanceM);

  /** Tests both ways, since a long track can contain a short decommissioned one. */
  function isSuppressed(feature) {
    const overlap = suppressedIndex.measureOverlap(feature);
    if (overlap === 0) return false;
    const featureIndex = createDuplicateIndex([feature], distanceM);
    const reverseOverlaps = suppressedGeometries.map(featureIndex.measureOverlap);
    return Math.max(overlap, ...reverseOverlaps) >= MIN_SUPPRESSED_OVERLAP;
  }

  return (feature) => {
    if (isSuppressed(feature)) return 'same position as a feature that an earlier source excludes';
    const isDuplicate = publishedIndex.measureOverlap(feature) >= MIN_DUPLICATE_OVERLAP;
    return isDuplicate ? 'same position as a feature of an earlier source' : undefined;
  };
}

/**
 * Returns a function that gives the reason why a feature is a duplicate, if it is. Ids are compared
 * with every earlier row of `collection`, and positions with its earlier files.
 */
export function createDuplicateCheck({ duplicateDistanceM }, collection) {
  const { records, suppressedGeometries, propertyHashById } = collection;
  const findPositionReason = duplicateDistanceM
    ? createPositionCheck(duplicateDistanceM, records, [...suppressedGeometries])
    : () => undefined;
  return (feature) => {
    if (!propertyHashById.has(feature.id)) return findPositionReason(feature);
    return feature.isIdDerived ? 'identical to an earlier row' : 'same id as an earlier row';
  };
}
