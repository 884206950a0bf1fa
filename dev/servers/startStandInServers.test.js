import fs from 'node:fs';
import http from 'node:http';
import os from 'node:os';
import path from 'node:path';
import { buffer } from 'node:stream/consumers';
import zlib from 'node:zlib';
import sharp from 'sharp';
import { convertToTilePosition } from '../../src/geo/tiles';
import { LANDMARKS } from '../sampleDistrict/landmarks';
import { STORE_ORIGIN_PLACEHOLDER } from './createFileStore';
import { startStandInServers } from './startStandInServers';

const MANIFEST_TEXT = '{"layers":[]}';
const OPEN_SEA = [170, -38];

let servers;
let storeDirectory;

/** Sends a request and returns the response with its body undecoded. */
async function sendRequest(url, { body, ...options } = {}) {
  const response = await new Promise((resolve, reject) => {
    http.request(url, options, resolve).on('error', reject).end(body);
  });
  return { status: response.statusCode, headers: response.headers, body: await buffer(response) };
}

const requestFile = (name, options) => sendRequest(`${servers.fileStore.url}/${name}`, options);
const requestProvider = (resource) => sendRequest(`${servers.config.mapProviderUrl}/${resource}`);

function requestTile(tilesetName, coordinates, suffix) {
  const [x, y] = convertToTilePosition(coordinates, 12).map(Math.floor);
  return requestProvider(`tiles/${tilesetName}/WebMercatorQuad/12/${x}/${y}.${suffix}api=key`);
}

beforeAll(async () => {
  storeDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'file-store-'));
  fs.writeFileSync(path.join(storeDirectory, 'manifest.json'), MANIFEST_TEXT);
  servers = await startStandInServers({ storeDirectory });
});
afterEach(() => servers.reset());
afterAll(async () => {
  await servers.stop();
  fs.rmSync(storeDirectory, { recursive: true });
});

describe('file store', () => {
  test('compresses a file for a client that accepts gzip', async () => {
    const { body } = await requestFile('manifest.json', { headers: { 'Accept-Encoding': 'gzip' } });

    expect(zlib.gunzipSync(body).toString()).toBe(MANIFEST_TEXT);
  });

  test('inserts its own origin without changing the byte count', async () => {
    const text = JSON.stringify(`${STORE_ORIGIN_PLACEHOLDER}/hut.jpg`);
    servers.fileStore.setFile('huts.json', text);

    const { body } = await requestFile('huts.json');

    expect(JSON.parse(body)).toBe(`${servers.fileStore.url}/hut.jpg`);
    expect(body).toHaveLength(text.length);
  });

  test('returns 404 for a file that is overridden with null', async () => {
    servers.fileStore.setFile('manifest.json', null);

    expect((await requestFile('manifest.json')).status).toBe(404);
  });

  test('logs each request', async () => {
    await requestFile('manifest.json?cache=1');

    expect(servers.fileStore.requests).toMatchObject([{ url: '/manifest.json?cache=1' }]);
  });
});

describe('faults', () => {
  test('affects only count requests after skipCount', async () => {
    servers.fileStore.setFault({ type: 'status', status: 429, skipCount: 1, count: 1 });

    const statuses = [];
    while (statuses.length < 3) statuses.push((await requestFile('manifest.json')).status);

    expect(statuses).toEqual([200, 429, 200]);
  });

  test('ignores a request that does not match urlPattern', async () => {
    servers.fileStore.setFault({ type: 'drop', urlPattern: /news/ });

    expect((await requestFile('manifest.json')).status).toBe(200);
  });

  test('drops the connection', async () => {
    servers.fileStore.setFault({ type: 'drop' });

    await expect(requestFile('manifest.json')).rejects.toMatchObject({ code: 'ECONNRESET' });
  });

  test('truncates the body', async () => {
    servers.fileStore.setFault({ type: 'truncate' });

    expect((await requestFile('manifest.json')).body.toString()).toBe('{"laye');
  });

  test('accepts a fault over HTTP', async () => {
    await requestFile('_control/fault', { method: 'PUT', body: '{"type":"captivePortal"}' });

    expect((await requestFile('manifest.json')).headers['content-type']).toBe('text/html');
  });

  test('rejects an unknown fault type', () => {
    expect(() => servers.fileStore.setFault({ type: 'slow' })).toThrow('Fault type is "slow"');
  });
});

describe('map source', () => {
  test('returns 400 without a key', async () => {
    expect((await requestProvider('styles/aerial.json')).status).toBe(400);
  });

  test('omits the layer that the exclude parameter names', async () => {
    const { body } = await requestProvider('styles/topolite-v2.json?exclude=hillshade&api=key');

    expect(JSON.parse(body).layers.map(({ id }) => id)).not.toContain('hillshade');
  });

  test('serves a gzipped vector tile with place names', async () => {
    const { body } = await requestTile('topographic-v2', LANDMARKS.town.coordinates, 'pbf?');

    expect(zlib.gunzipSync(body).includes(LANDMARKS.town.title)).toBe(true);
  });

  test('returns 204 for a vector tile of open sea', async () => {
    expect((await requestTile('topographic-v2', OPEN_SEA, 'pbf?')).status).toBe(204);
  });

  test('serves imagery as WebP', async () => {
    const { body } = await requestTile('aerial', LANDMARKS.town.coordinates, 'webp?');

    expect(await sharp(body).metadata()).toMatchObject({ format: 'webp', width: 256 });
  });

  test('returns 404 for terrain without the terrain-rgb pipeline', async () => {
    expect((await requestTile('elevation', LANDMARKS.hut.coordinates, 'png?')).status).toBe(404);
  });

  test('encodes a height in the range as terrain-rgb', async () => {
    const { coordinates } = LANDMARKS.conservationLand;
    const { body } = await requestTile('elevation', coordinates, 'png?pipeline=terrain-rgb&');

    const heightM = (await sharp(body).raw().toBuffer()).readUIntBE(0, 3) / 10 - 10000;

    expect(heightM).toBeGreaterThan(200);
    expect(heightM).toBeLessThan(1700);
  });
});
