import { formatByteCount, formatCount } from '../src/format/formatQuantity';
import { parseConfig } from './config/parseConfig';
import { collectRecords } from './features/collectRecords';
import { getRecordsBbox } from './features/createRecords';
import { GAZETTEER_SCHEMAS, PROPERTY_SCHEMAS } from './features/propertySchemas';
import { assignVersion } from './output/assignVersion';
import { readPreviousManifest, writeStore } from './output/writeStore';
import { createLayerFiles } from './partitions/createLayerFiles';
import { PublishError } from './PublishError';
import { createSearchFile, listSearchEntries } from './search/createSearchFile';

async function buildLayer(layer, { inputDirectory, log }) {
  const { sources, partitionByteCount, ...metadata } = layer;
  log(`Layer ${layer.id}`);
  const schemaByKind = PROPERTY_SCHEMAS[layer.id];
  const collection = await collectRecords(sources, { schemaByKind, inputDirectory, log });
  if (collection.records.length === 0) {
    throw new PublishError(`Layer ${layer.id}: expected full-detail features, found 0`);
  }
  const records = [...collection.records, ...collection.generalisedOnlyRecords];
  const { layerFile, indexFile, partitionFiles } = await createLayerFiles(layer, collection, log);
  const byteCount = layerFile.content.length;
  log(
    `  layer file ${formatByteCount(byteCount)}, ${formatCount(partitionFiles.length, 'partition')}`,
  );
  return {
    entry: {
      ...metadata,
      url: layerFile.url,
      byteCount,
      bbox: getRecordsBbox(records),
      partitionIndexUrl: indexFile?.url,
    },
    files: [layerFile, ...partitionFiles, ...(indexFile ? [indexFile] : [])],
    searchEntries: listSearchEntries(records, layer.id),
    reports: collection.reports.map((report) => ({ layerId: layer.id, ...report })),
  };
}

async function buildSearchIndex(featureEntries, gazetteer, { inputDirectory, log }) {
  log('Search index');
  const { sources = [], localityKinds = [], ...metadata } = gazetteer ?? {};
  const { records, reports } = await collectRecords(sources, {
    schemaByKind: GAZETTEER_SCHEMAS,
    inputDirectory,
    log,
  });
  const entries = [...featureEntries, ...listSearchEntries(records, null)];
  const file = createSearchFile(entries, localityKinds);
  log(`  ${formatCount(file.entryCount, 'name')}, ${formatByteCount(file.content.length)}`);
  return {
    entry: { ...metadata, url: file.url, byteCount: file.content.length },
    files: [file],
    reports,
  };
}

/**
 * Builds the static file store in `outputDirectory` and returns `{ manifest, reports }`. Nothing is
 * written until every source has been converted, so a `PublishError` leaves the output intact.
 */
export async function publishFileStore({
  config,
  configName = 'config',
  inputDirectory,
  outputDirectory,
  log = () => {},
  now = Date.now(),
}) {
  const { layers, regions, news, gazetteer } = parseConfig(config, configName);
  const previousManifest = readPreviousManifest(outputDirectory);

  const builtLayers = [];
  for (const layer of layers) builtLayers.push(await buildLayer(layer, { inputDirectory, log }));
  const featureEntries = builtLayers.flatMap(({ searchEntries }) => searchEntries);
  const searchIndex = await buildSearchIndex(featureEntries, gazetteer, { inputDirectory, log });

  const findPreviousLayer = (id) => previousManifest.layers.find((layer) => layer.id === id);
  const manifest = {
    formatVersion: 1,
    publishedAt: new Date(now).toISOString(),
    layers: builtLayers.map(({ entry }) => assignVersion(entry, findPreviousLayer(entry.id), now)),
    regions,
    searchIndex: assignVersion(searchIndex.entry, previousManifest.searchIndex, now),
  };
  const results = [...builtLayers, searchIndex];
  const files = results.flatMap((result) => result.files);
  const changedFileCount = writeStore(outputDirectory, { files, news, manifest, previousManifest });
  log(`Wrote ${formatCount(changedFileCount, 'changed file')} to ${outputDirectory}`);
  return { manifest, reports: results.flatMap((result) => result.reports) };
}
