import { z } from 'zod';

import { InvalidFileError } from '../../fileStore/InvalidFileError';
import { parseWithSchema } from '../../fileStore/parseWithSchema';

export const SEARCH_FORMAT_VERSION = 1;
export const UNITS_PER_DEGREE = 1e5;

// `isRowValid` checks the columns' items in place, where zod would copy all 360,000 of them.
const columnSchema = z.custom(Array.isArray, 'expected an array');

const searchIndexSchema = z.object({
  formatVersion: z.literal(SEARCH_FORMAT_VERSION),
  kinds: z.array(
    z.object({
      layerId: z.string().nullable(),
      category: z.string(),
      isClosed: z.boolean().optional(),
    }),
  ),
  localities: z.array(z.string()),
  keys: z.string(),
  titles: columnSchema,
  featureIds: columnSchema,
  kindIndexes: columnSchema,
  localityIndexes: columnSchema,
  longitudes: columnSchema,
  latitudes: columnSchema,
});

function isRowValid(index, row) {
  return (
    typeof index.titles[row] === 'string' &&
    typeof index.featureIds[row] === 'string' &&
    index.kinds[index.kindIndexes[row]] !== undefined &&
    index.localities[index.localityIndexes[row]] !== undefined &&
    Number.isFinite(index.longitudes[row]) &&
    Number.isFinite(index.latitudes[row])
  );
}

/**
 * Validates a search index file's parsed JSON, or throws an `InvalidFileError`.
 * Adds `keyOffsets`, where row N's line of `keys` runs
 * from `keyOffsets[N]` to `keyOffsets[N + 1]`.
 */
export function parseSearchIndex(json) {
  const index = parseWithSchema(searchIndexSchema, json, 'Search index');
  const rowCount = index.titles.length;
  const keyOffsets = new Int32Array(rowCount + 1);
  for (let row = 0; row < rowCount; row += 1) {
    keyOffsets[row + 1] = index.keys.indexOf('\n', keyOffsets[row]) + 1;
    if (keyOffsets[row + 1] === 0 || !isRowValid(index, row)) {
      throw new InvalidFileError(`Search index row ${row} of ${rowCount} is missing or malformed.`);
    }
  }
  if (keyOffsets[rowCount] !== index.keys.length) {
    throw new InvalidFileError(`Search index has more keys than its ${rowCount} titles.`);
  }
  return { ...index, keyOffsets };
}
