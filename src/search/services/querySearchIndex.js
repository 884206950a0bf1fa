import { UNITS_PER_DEGREE } from './parseSearchIndex';

/**
 * Calls `onRow` for each row whose key contains `substring`. One native `indexOf` over all keys is
 * faster on Hermes than a JavaScript index, and takes no time to build.
 */
function visitCandidateRows({ keys, keyOffsets }, substring, onRow) {
  let row = 0;
  let offset = keys.indexOf(substring);
  while (offset !== -1 && offset < keys.length) {
    while (keyOffsets[row + 1] <= offset) row += 1;
    onRow(row);
    offset = keys.indexOf(substring, keyOffsets[row + 1]);
  }
}

function insertMatch(matches, match, maxCount) {
  const index = matches.findIndex(({ score }) => score > match.score);
  matches.splice(index === -1 ? matches.length : index, 0, match);
  if (matches.length > maxCount) matches.pop();
}

function createResult(index, { row, score }) {
  return {
    key: `row-${row}`,
    type: index.kinds[index.kindIndexes[row]].layerId ? 'feature' : 'placeName',
    ...index.kinds[index.kindIndexes[row]],
    id: index.featureIds[row],
    title: index.titles[row],
    locality: index.localities[index.localityIndexes[row]],
    coordinates: [
      index.longitudes[row] / UNITS_PER_DEGREE,
      index.latitudes[row] / UNITS_PER_DEGREE,
    ],
    score,
  };
}

/** Returns the best `maxCount` results for `ranker`, among the kinds that `includesKind` accepts. */
export function querySearchIndex(index, ranker, { maxCount, includesKind = () => true }) {
  const { keys, keyOffsets, kindIndexes, longitudes, latitudes } = index;
  const isKindIncluded = index.kinds.map(includesKind);
  const matches = [];
  visitCandidateRows(index, ranker.requiredSubstring, (row) => {
    if (!isKindIncluded[kindIndexes[row]]) return;
    const matchRank = ranker.rankKey(keys.slice(keyOffsets[row], keyOffsets[row + 1]));
    if (matchRank === null) return;
    const score = ranker.getScore(
      matchRank,
      longitudes[row] / UNITS_PER_DEGREE,
      latitudes[row] / UNITS_PER_DEGREE,
    );
    if (matches.length < maxCount || score < matches[maxCount - 1].score) {
      insertMatch(matches, { row, score }, maxCount);
    }
  });
  return matches.map((match) => createResult(index, match));
}
