import path from 'node:path';

import { formatNumber } from '../../src/format/formatQuantity';
import { hashContent } from '../output/createHashedFile';
import { PublishError } from '../PublishError';
import { readRows } from '../sources/readRows';
import { convertRow } from './convertRow';
import { createDuplicateCheck } from './createDuplicateCheck';
import { createRecords } from './createRecords';
import { listRuleFields } from './mapProperties';

const PROGRESS_ROW_INTERVAL = 50000;
const LOGGED_ROW_COUNT = 5;

function listReferencedFields({ idField, coordinateFields = [], exclude, fields = {}, photos }) {
  return [
    ...(idField ? [idField] : []),
    ...coordinateFields,
    ...exclude.flatMap(({ when, unless }) => Object.keys({ ...when, ...unless })),
    ...listRuleFields(Object.values(fields).flat()),
    ...photos.flatMap(({ list, url, credit = [] }) => list ?? listRuleFields([...url, ...credit])),
  ];
}

function formatReport({ file, readCount, writtenCount, skippedRowsByReason }) {
  const counts = [readCount, writtenCount, readCount - writtenCount].map((count) =>
    formatNumber(count),
  );
  const reasonLines = Object.entries(skippedRowsByReason).map(([reason, rowNumbers]) => {
    const rows = rowNumbers.slice(0, LOGGED_ROW_COUNT).join(', ');
    const ellipsis = rowNumbers.length > LOGGED_ROW_COUNT ? ', …' : '';
    return `\n    ${formatNumber(rowNumbers.length)}: ${reason} (row ${rows}${ellipsis})`;
  });
  return `  ${file}: ${counts[0]} read, ${counts[1]} written, ${counts[2]} skipped${reasonLines.join('')}`;
}

function assertFileIsUsable(report, source, fieldNames, filePath) {
  if (report.readCount === 0) throw new PublishError(`${filePath}: expected rows, found 0`);
  const missingField = listReferencedFields(source).find((field) => !fieldNames.has(field));
  if (missingField) {
    throw new PublishError(
      `${filePath}: field ${missingField} is in no row; the fields are ${[...fieldNames].join(', ')}`,
    );
  }
  // A source that only fills the gaps of earlier ones may have nothing to add.
  if (report.writtenCount === 0 && !source.duplicateDistanceM) {
    throw new PublishError(`${filePath}: every row was skipped\n${formatReport(report)}`);
  }
}

/** Gives a feature its own id when it shares its geometry, but not its properties, with another. */
function disambiguateId(feature, propertyHashById) {
  const propertyHash = hashContent(JSON.stringify(feature.properties));
  const earlierHash = propertyHashById.get(feature.id) ?? propertyHash;
  const isAmbiguous = feature.isIdDerived && earlierHash !== propertyHash;
  return {
    ...feature,
    propertyHash,
    id: isAmbiguous ? `${feature.id}-${propertyHash}` : feature.id,
  };
}

function addFeature(collection, feature, source) {
  collection.propertyHashById.set(feature.id, feature.propertyHash);
  const records = source.generalisedOnly ? collection.generalisedOnlyRecords : collection.records;
  records.push(...createRecords(feature));
}

async function collectFile(collection, file, source, { schemaByKind, inputDirectory, log }) {
  const filePath = path.resolve(inputDirectory, file);
  const report = { file, readCount: 0, writtenCount: 0, skippedRowsByReason: {} };
  const fieldNames = new Set();
  const findDuplicateReason = createDuplicateCheck(source, collection);
  const convertLocatedRow = (row) => {
    try {
      return convertRow(row, source, schemaByKind);
    } catch (error) {
      if (!(error instanceof PublishError)) throw error;
      throw new PublishError(`${filePath}, row ${row.rowNumber}, ${error.message}`);
    }
  };

  for await (const row of readRows(filePath, source)) {
    report.readCount += 1;
    if (report.readCount % PROGRESS_ROW_INTERVAL === 0) {
      log(`  ${file}: ${formatNumber(report.readCount)} rows so far`);
    }
    for (const name of Object.keys(row.properties)) fieldNames.add(name);
    const { feature: rowFeature, skipReason, suppressedGeometry } = convertLocatedRow(row);
    const feature = rowFeature && disambiguateId(rowFeature, collection.propertyHashById);
    if (suppressedGeometry) collection.suppressedGeometries.push(suppressedGeometry);
    const reason = skipReason ?? findDuplicateReason(feature);
    if (reason) {
      (report.skippedRowsByReason[reason] ??= []).push(row.rowNumber);
    } else {
      addFeature(collection, feature, source);
      report.writtenCount += 1;
    }
  }
  assertFileIsUsable(report, source, fieldNames, filePath);
  log(formatReport(report));
  return report;
}

/**
 * Reads `sources` in order and returns `{ records, generalisedOnlyRecords, reports }`, with one
 * report per file. `options` is `{ schemaByKind, inputDirectory, log }`.
 */
export async function collectRecords(sources, options) {
  const collection = {
    records: [],
    generalisedOnlyRecords: [],
    suppressedGeometries: [],
    propertyHashById: new Map(),
  };
  const reports = [];
  for (const source of sources) {
    for (const file of source.file) {
      reports.push(await collectFile(collection, file, source, options));
    }
  }
  const { records, generalisedOnlyRecords } = collection;
  return { records, generalisedOnlyRecords, reports };
}
