import { spawnSync } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { hashSourceFiles } from '../dev/hashSourceFiles';
import { readJsonFile } from '../publisher/config/readJsonFile';
import { publishFileStore } from '../publisher/publishFileStore';

const USAGE =
  'Usage: npm run check:real-data -- --data-directory DIRECTORY [--provider-command FILE] ' +
  '[--store-directory DIRECTORY] [PATTERN]';
const PUBLISHER_DIRECTORY = path.join(__dirname, '../publisher');
const CACHE_DIRECTORY = path.join(__dirname, '../.cache/real-data');

/** Hashes the publisher's code and config with the names, sizes and times of the data files. */
function createCacheKey(dataDirectory) {
  const dataStamps = fs.readdirSync(dataDirectory, { recursive: true }).map((name) => {
    const filePath = path.join(dataDirectory, name);
    const { size, mtimeMs } = fs.statSync(filePath);
    return [filePath, size, mtimeMs];
  });
  return hashSourceFiles(['publisher'], JSON.stringify(dataStamps));
}

/** Returns the directory of the store built from `dataDirectory`, building it unless cached. */
async function ensureStore(dataDirectory) {
  const outputDirectory = path.join(CACHE_DIRECTORY, createCacheKey(dataDirectory));
  const reportsPath = path.join(outputDirectory, 'reports.json');
  if (fs.existsSync(reportsPath)) return outputDirectory;
  fs.rmSync(CACHE_DIRECTORY, { recursive: true, force: true });
  const { reports } = await publishFileStore({
    config: readJsonFile(path.join(PUBLISHER_DIRECTORY, 'configs/agencies.json')),
    inputDirectory: dataDirectory,
    outputDirectory,
    log: console.log,
  });
  fs.writeFileSync(reportsPath, JSON.stringify(reports));
  return outputDirectory;
}

async function runChecks() {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      'data-directory': { type: 'string' },
      'provider-command': { type: 'string' },
      'store-directory': { type: 'string' },
    },
  });
  if (!values['data-directory']) throw new Error(`Option --data-directory is required.\n${USAGE}`);
  const dataDirectory = path.resolve(values['data-directory']);
  const checkOptions = {
    dataDirectory,
    storeDirectory: path.resolve(values['store-directory'] ?? (await ensureStore(dataDirectory))),
    providerCommand: values['provider-command'] && path.resolve(values['provider-command']),
  };
  const jestArguments = ['--config', path.join(__dirname, 'jest.config.js'), '--runInBand'];
  const { status } = spawnSync(
    process.execPath,
    [require.resolve('jest/bin/jest'), ...jestArguments, ...positionals],
    { stdio: 'inherit', env: { ...process.env, CHECK_OPTIONS: JSON.stringify(checkOptions) } },
  );
  process.exitCode = status ?? 1;
}

runChecks().catch((error) => {
  console.error(error.message);
  process.exitCode = 1;
});
