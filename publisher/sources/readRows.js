import fs from 'node:fs';
import path from 'node:path';
import { pipeline, Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { createGunzip } from 'node:zlib';

import { JSONParser } from '@streamparser/json';
import { gpx } from '@tmcw/togeojson';
import { DOMParser, onErrorStopParsing } from '@xmldom/xmldom';
import { parse as parseCsv } from 'csv-parse/sync';
import { unzipSync } from 'fflate';

import { PublishError } from '../PublishError';
import { runMapshaper } from '../geometry/runMapshaper';

const SHAPEFILE_EXTENSIONS = ['.shp', '.shx', '.dbf', '.prj', '.cpg'];

const CSV_OPTIONS = {
  columns: true,
  // DOC's export has quotes inside unquoted fields.
  relax_quotes: true,
  skip_empty_lines: true,
  skip_records_with_empty_values: true,
  trim: true,
};

const getExtension = (fileName) => path.extname(fileName).toLowerCase();

async function readText(stream) {
  return new TextDecoder('utf-8', { fatal: true }).decode(await buffer(stream));
}

/** Yields the values at `jsonPath`, without holding the whole document in memory. */
async function* readJsonValues(stream, jsonPath) {
  const parser = new JSONParser({ paths: [jsonPath], keepStack: false });
  const values = [];
  parser.onValue = ({ value }) => values.push(value);
  for await (const chunk of stream) {
    try {
      parser.write(chunk);
    } finally {
      yield* values.splice(0);
    }
  }
  if (!parser.isEnded) throw new Error('unexpected end of JSON input');
}

function readGeoJson(stream) {
  return readJsonValues(stream, '$.features.*');
}

async function* readJson(stream, source) {
  if (!source.coordinateFields) {
    yield* readGeoJson(stream);
    return;
  }
  for await (const properties of readJsonValues(stream, '$.*')) yield { properties };
}

async function* readCsv(stream, { delimiter }) {
  const text = (await readText(stream)).replace(/\r\n?/g, '\n');
  let rows;
  try {
    rows = parseCsv(text, { ...CSV_OPTIONS, delimiter });
  } catch (error) {
    const expectation = `a header on line 1 and the source's delimiter ${JSON.stringify(delimiter)}`;
    throw new Error(`${error.message}; expected ${expectation}`);
  }
  for (const properties of rows) yield { properties };
}

async function* readGpx(stream) {
  const parser = new DOMParser({ onError: onErrorStopParsing });
  yield* gpx(parser.parseFromString(await readText(stream), 'text/xml')).features;
}

/** Reads a shapefile from `contentByName` and reprojects it from its .prj to WGS84. */
async function* readShapefile(contentByName) {
  const inputs = {};
  for (const [name, content] of Object.entries(contentByName)) {
    inputs[`input${getExtension(name)}`] = Buffer.from(content);
  }
  yield* await runMapshaper('-i input.shp no-topology -proj wgs84', inputs);
}

function readShapefileParts(filePath) {
  const basePath = filePath.slice(0, -'.shp'.length);
  const partPaths = SHAPEFILE_EXTENSIONS.map((extension) => basePath + extension);
  return Object.fromEntries(
    partPaths.filter((name) => fs.existsSync(name)).map((name) => [name, fs.readFileSync(name)]),
  );
}

function readZip(filePath, source) {
  const filter = ({ name }) => !name.startsWith('__MACOSX/');
  const contentByName = unzipSync(fs.readFileSync(filePath), { filter });
  const dataNames = Object.keys(contentByName).filter(
    (name) => getExtension(name) === '.shp' || getExtension(name) in STREAM_READERS,
  );
  if (dataNames.length !== 1) {
    throw new Error(`expected 1 data file in the archive, found ${dataNames.length}`);
  }
  const [dataName] = dataNames;
  if (getExtension(dataName) === '.shp') return readShapefile(contentByName);
  return getStreamReader(dataName)(Readable.from([contentByName[dataName]]), source);
}

const STREAM_READERS = {
  '.geojson': readGeoJson,
  '.json': readJson,
  '.csv': readCsv,
  '.gpx': readGpx,
};

function getStreamReader(fileName) {
  const read = STREAM_READERS[getExtension(fileName)];
  if (!read) {
    const extensions = [...Object.keys(STREAM_READERS), '.shp', '.gz', '.zip'];
    throw new Error(`unsupported extension; expected one of ${extensions.join(', ')}`);
  }
  return read;
}

function readFile(filePath, source) {
  fs.accessSync(filePath);
  const extension = getExtension(filePath);
  if (extension === '.zip') return readZip(filePath, source);
  if (extension === '.shp') return readShapefile(readShapefileParts(filePath));
  if (extension !== '.gz') return getStreamReader(filePath)(fs.createReadStream(filePath), source);
  const read = getStreamReader(filePath.slice(0, -'.gz'.length));
  // A pipeline error destroys the returned stream, so the reader throws it.
  const stream = pipeline(fs.createReadStream(filePath), createGunzip(), () => {});
  return read(stream, source);
}

/** Yields `{ id?, properties, geometry?, rowNumber }` for each record of a source file. */
export async function* readRows(filePath, source) {
  let rowNumber = 0;
  try {
    for await (const record of readFile(filePath, source)) {
      rowNumber += 1;
      const { id, properties, geometry } = record ?? {};
      yield { id, properties: properties ?? {}, geometry, rowNumber };
    }
  } catch (error) {
    const location = rowNumber > 0 ? `${filePath}, after row ${rowNumber}` : filePath;
    throw new PublishError(`${location}: ${error.message}`);
  }
}
