import { sumByteCounts } from '../../src/app/sumByteCounts';
import { getBboxCenter } from '../../src/geo/bbox';
import { compareIds } from '../features/createRecords';

// The root is fixed, so that cell boundaries do not depend on the data.
const ROOT_CELL = { x: -256, y: -256, size: 512 };

/** Splits `records` into consecutive groups of at most `maxByteCount`. */
function chunkRecords(records, maxByteCount) {
  const chunks = [];
  let chunkByteCount = Infinity;
  for (const record of records) {
    if (chunkByteCount + record.byteCount > maxByteCount) {
      chunks.push([]);
      chunkByteCount = 0;
    }
    chunks.at(-1).push(record);
    chunkByteCount += record.byteCount;
  }
  return chunks;
}

function partitionCell(records, cell, maxByteCount) {
  if (records.length === 0) return [];
  // The root always splits, which separates the Chatham Islands from the eastern hemisphere.
  if (cell !== ROOT_CELL && sumByteCounts(records) <= maxByteCount) return [records];

  const size = cell.size / 2;
  const recordsByQuadrant = [[], [], [], []];
  // A record wider than a quadrant stays in this cell, where it does not inflate the bbox of a
  // partition of small neighbours. This also ends the recursion.
  const wideRecords = [];
  for (const record of records) {
    const [longitude, latitude] = getBboxCenter(record.bbox);
    const quadrant = Number(longitude >= cell.x + size) + 2 * Number(latitude >= cell.y + size);
    (record.extentDegrees > size ? wideRecords : recordsByQuadrant[quadrant]).push(record);
  }
  const quadrantPartitions = recordsByQuadrant.flatMap((quadrantRecords, quadrant) => {
    const x = cell.x + (quadrant % 2) * size;
    const y = cell.y + Math.floor(quadrant / 2) * size;
    return partitionCell(quadrantRecords, { x, y, size }, maxByteCount);
  });
  return [...chunkRecords(wideRecords, maxByteCount), ...quadrantPartitions];
}

/**
 * Groups line and polygon records by a quadtree on their bbox centres, into partitions of at most
 * `maxByteCount`. A record over a quarter of that size is a partition of its own.
 */
export function partitionRecords(records, maxByteCount) {
  const sortedRecords = [...records].sort(compareIds);
  const isLarge = (record) => record.byteCount > maxByteCount / 4;
  const smallRecords = sortedRecords.filter((record) => !isLarge(record));
  return [
    ...sortedRecords.filter(isLarge).map((record) => [record]),
    ...partitionCell(smallRecords, ROOT_CELL, maxByteCount),
  ];
}
