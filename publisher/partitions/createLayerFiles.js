import { sumByteCounts } from '../../src/app/sumByteCounts';
import { compareIds, getRecordsBbox } from '../features/createRecords';
import { createHashedFile } from '../output/createHashedFile';
import { dissolveAccessRecords } from './dissolveAccessRecords';
import { generaliseRecords, selectLargestRecords, thinRecords } from './generaliseRecords';
import { partitionRecords } from './partitionRecords';

// A screen point is about 14 m at zoom 12, 58 m at zoom 10 and 230 m at zoom 8.
const FULL_DETAIL_MIN_ZOOM = 12;
const DISTRICT_LEVEL = { minZoom: 10, toleranceM: 10, minSizeM: 50, decimalCount: 5 };
const REGIONAL_LEVEL = { minZoom: 8, toleranceM: 60, minSizeM: 250, decimalCount: 4 };
const OVERVIEW_LEVEL = { toleranceM: 250, minSizeM: 1200, decimalCount: 3 };
const OVERVIEW_BYTE_COUNT = 1.5e6;

function createCollectionFile(directory, records) {
  const featureLines = [...records].sort(compareIds).map(({ text }) => text);
  const text = `{"type":"FeatureCollection","features":[\n${featureLines.join(',\n')}\n]}\n`;
  return createHashedFile(directory, 'geojson', text);
}

async function createOverviewRecords(layer, regionalRecords) {
  const records =
    layer.id === 'publicAccess' ? await dissolveAccessRecords(regionalRecords) : regionalRecords;
  return selectLargestRecords(generaliseRecords(records, OVERVIEW_LEVEL), OVERVIEW_BYTE_COUNT);
}

function createLevelFiles(layer, directory, records, minZoom) {
  return partitionRecords(records, layer.partitionByteCount).map((partition) => ({
    ...createCollectionFile(directory, partition),
    bbox: getRecordsBbox(partition),
    minZoom,
  }));
}

async function createPartitionedFiles(layer, directory, { points, shapes, coarseShapes }, log) {
  log('  generalising');
  const districtRecords = generaliseRecords([...shapes, ...coarseShapes], DISTRICT_LEVEL);
  const regionalRecords = generaliseRecords(districtRecords, REGIONAL_LEVEL);
  const overviewRecords = [...points, ...(await createOverviewRecords(layer, regionalRecords))];
  // The app rejects a layer file without features.
  if (overviewRecords.length === 0) overviewRecords.push([...shapes].sort(compareIds)[0]);

  log('  partitioning');
  const createGeneralisedFiles = (records, { minZoom }) =>
    createLevelFiles(layer, directory, thinRecords(records, minZoom), minZoom);
  const partitionFiles = [
    ...createGeneralisedFiles(regionalRecords, REGIONAL_LEVEL),
    ...createGeneralisedFiles(districtRecords, DISTRICT_LEVEL),
    ...createLevelFiles(layer, directory, shapes, FULL_DETAIL_MIN_ZOOM),
  ];
  const partitions = partitionFiles.map(({ url, bbox, minZoom, content }) => ({
    url,
    bbox,
    minZoom,
    byteCount: content.length,
  }));
  return {
    layerFile: createCollectionFile(directory, overviewRecords),
    indexFile: createHashedFile(directory, 'json', JSON.stringify({ partitions })),
    partitionFiles,
  };
}

/**
 * Returns `{ layerFile, indexFile?, partitionFiles }`. A layer is partitioned when its lines and
 * polygons exceed two partitions, or when some of them must stay out of full detail.
 */
export async function createLayerFiles(layer, { records, generalisedOnlyRecords }, log) {
  const directory = `layers/${layer.id}`;
  const points = records.filter(({ kind }) => kind === 'point');
  const shapes = records.filter(({ kind }) => kind !== 'point');
  const coarseShapes = generalisedOnlyRecords;
  if (coarseShapes.length === 0 && sumByteCounts(shapes) <= 2 * layer.partitionByteCount) {
    return { layerFile: createCollectionFile(directory, records), partitionFiles: [] };
  }
  return createPartitionedFiles(layer, directory, { points, shapes, coarseShapes }, log);
}
