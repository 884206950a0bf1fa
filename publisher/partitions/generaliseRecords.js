import { getBboxCenter } from '../../src/geo/bbox';
import { measureAreaM2 } from '../../src/geo/measure';
import { convertToTilePosition } from '../../src/geo/tiles';
import { compareIds, createRecords, parseRecord } from '../features/createRecords';
import { simplifyParts } from '../geometry/simplifyParts';

// A cell is 256 screen points wide at the level's minZoom. A 430 × 932 viewport, scaled by 1.5,
// touches at most 4 × 7 cells, which bounds a query at 2.8 MB.
const CELL_BYTE_COUNT = 100000;

function dropSmallHoles([shell, ...holes], minSizeM) {
  const isVisible = (hole) =>
    measureAreaM2({ type: 'Polygon', coordinates: [hole] }) >= minSizeM ** 2;
  return [shell, ...holes.filter(isVisible)];
}

/** Simplifies `records` to `level`, dropping the records and holes under `level.minSizeM`. */
export function generaliseRecords(records, level) {
  const isVisible = (record) => record.sizeM >= level.minSizeM;
  return records.filter(isVisible).flatMap((record) => {
    const feature = parseRecord(record);
    if (feature.kind === 'polygon') {
      feature.parts = feature.parts.map((rings) => dropSmallHoles(rings, level.minSizeM));
    }
    return createRecords({ ...feature, parts: simplifyParts(feature, level) }).filter(isVisible);
  });
}

/** Returns the largest record and as many of the next largest as fit in `maxByteCount`. */
export function selectLargestRecords(records, maxByteCount) {
  let byteCount = 0;
  return [...records]
    .sort((first, second) => second.sizeM - first.sizeM || compareIds(first, second))
    .filter((record, index) => {
      byteCount += record.byteCount;
      return index === 0 || byteCount <= maxByteCount;
    });
}

/** Drops the smallest records wherever they are too dense for a viewport query at `minZoom`. */
export function thinRecords(records, minZoom) {
  const recordsByCell = new Map();
  for (const record of records) {
    const cellPosition = convertToTilePosition(getBboxCenter(record.bbox), minZoom + 1);
    const cellKey = cellPosition.map(Math.floor).join();
    if (!recordsByCell.has(cellKey)) recordsByCell.set(cellKey, []);
    recordsByCell.get(cellKey).push(record);
  }
  return [...recordsByCell.values()].flatMap((cellRecords) =>
    selectLargestRecords(cellRecords, CELL_BYTE_COUNT),
  );
}
