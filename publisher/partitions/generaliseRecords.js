import { getBboxCenter } from '../../src/geo/bbox';
import { measureAreaM2 } from '../../src/geo/measure';
import { convertToTilePosition } from '../../src/geo/tiles';
import { compareIds, createRecords, parseRecord } from '../features/createRecords';
import { simplifyParts } from '../geometry/simplifyParts';

// A cell is 256 screen points wide at the level's minZoom. A 430 × 932 viewport, scaled by 1.5,
// spans 2.5 × 5.5 cells and touches at most 4 × 7.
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

/** Returns the records that fit in `maxByteCount`, preferring the largest. */
export function selectLargestRecords(records, maxByteCount) {
  let freeByteCount = maxByteCount;
  return [...records]
    .sort((first, second) => second.sizeM - first.sizeM || compareIds(first, second))
    .filter(({ byteCount }) => {
      if (byteCount > freeByteCount) return false;
      freeByteCount -= byteCount;
      return true;
    });
}

/**
 * Drops the smallest records wherever they are too dense for a viewport query at `minZoom`. Records
 * that span more than half a cell are few and conspicuous, so they always stay.
 */
export function thinRecords(records, minZoom) {
  const cellZoom = minZoom + 1;
  const halfCellDegrees = 360 / 2 ** cellZoom / 2;
  const wideRecords = [];
  const recordsByCell = new Map();
  for (const record of records) {
    if (record.extentDegrees > halfCellDegrees) {
      wideRecords.push(record);
      continue;
    }
    const cell = convertToTilePosition(getBboxCenter(record.bbox), cellZoom).map(Math.floor).join();
    if (!recordsByCell.has(cell)) recordsByCell.set(cell, []);
    recordsByCell.get(cell).push(record);
  }
  const selectedRecords = [...recordsByCell.values()].flatMap((cellRecords) =>
    selectLargestRecords(cellRecords, CELL_BYTE_COUNT),
  );
  return [...wideRecords, ...selectedRecords];
}
