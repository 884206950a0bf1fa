import { spawn } from 'node:child_process';
import { once } from 'node:events';
import fs from 'node:fs';
import net from 'node:net';
import path from 'node:path';
import { gunzipSync } from 'node:zlib';

const checkOptions = JSON.parse(process.env.CHECK_OPTIONS);

/** The directory of the file store built from the data with publisher/configs/agencies.json. */
export const STORE_DIRECTORY = checkOptions.storeDirectory;

export function getDataPath(relativePath) {
  return path.join(checkOptions.dataDirectory, relativePath);
}

/** Parses a JSON file of the data directory, which may be gzipped. */
export function readDataJson(relativePath) {
  const content = fs.readFileSync(getDataPath(relativePath));
  return JSON.parse(relativePath.endsWith('.gz') ? gunzipSync(content) : content);
}

export function readStoreJson(url) {
  return JSON.parse(fs.readFileSync(path.join(STORE_DIRECTORY, url)));
}

/** Returns every full-detail feature of a published layer. */
export function readDetailFeatures(layerId) {
  const layer = readStoreJson('manifest.json').layers.find(({ id }) => id === layerId);
  const { features } = readStoreJson(layer.url);
  if (!layer.partitionIndexUrl) return features;
  const { partitions } = readStoreJson(layer.partitionIndexUrl);
  const detailZoom = Math.max(...partitions.map(({ minZoom }) => minZoom));
  return [
    ...features.filter(({ geometry }) => geometry.type === 'Point'),
    ...partitions
      .filter(({ minZoom }) => minZoom === detailZoom)
      .flatMap(({ url }) => readStoreJson(url).features),
  ];
}

async function findFreePort() {
  const server = net.createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address();
  await once(server.close(), 'close');
  return port;
}

/**
 * Starts `--provider-command`, a Node script that takes `--port` and prints a line once it listens.
 * Returns `{ mapProviderUrl, mapProviderKey, stop }`.
 */
export async function startProvider() {
  const { providerCommand } = checkOptions;
  if (!providerCommand) throw new Error('This check needs the option --provider-command.');
  const port = await findFreePort();
  const child = spawn(process.execPath, [providerCommand, '--port', String(port)], {
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exit = once(child, 'exit');
  await Promise.race([once(child.stdout, 'data'), exit]);
  if (child.exitCode !== null) {
    throw new Error(`${providerCommand} exited with status ${child.exitCode}.`);
  }
  async function stop() {
    child.kill();
    await exit;
  }
  return { mapProviderUrl: `http://127.0.0.1:${port}/v1`, mapProviderKey: 'check', stop };
}
