import { execFile } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';
import { promisify } from 'node:util';

import { hashSourceFiles } from '../hashSourceFiles';

const PROJECT_DIRECTORY = path.join(__dirname, '..', '..');
const CACHE_DIRECTORY = path.join(PROJECT_DIRECTORY, '.cache', 'sample-district');
const SOURCE_DIRECTORIES = ['dev/sampleDistrict', 'publisher', 'src/search/services'];
const MAX_ENTRY_AGE_MS = 7 * 24 * 60 * 60 * 1000;

/** Hashes the generator, the publisher and today's date, to which the news items are relative. */
function computeCacheKey() {
  return hashSourceFiles(SOURCE_DIRECTORIES, new Date().toDateString());
}

export function getDistrictPaths(directory) {
  return {
    storeDirectory: path.join(directory, 'store'),
    basemapPath: path.join(directory, 'basemap.json'),
    elevationPath: path.join(directory, 'elevation.bin'),
    shadePath: path.join(directory, 'shade.bin'),
  };
}

function removeExpiredEntries() {
  for (const name of fs.readdirSync(CACHE_DIRECTORY)) {
    const entryPath = path.join(CACHE_DIRECTORY, name);
    const stats = fs.statSync(entryPath, { throwIfNoEntry: false });
    const isExpired = stats && Date.now() - stats.mtimeMs > MAX_ENTRY_AGE_MS;
    if (isExpired) fs.rmSync(entryPath, { recursive: true, force: true });
  }
}

/** Builds in a child process, outside Jest's slower sandbox, then renames atomically. */
async function buildCacheEntry(directory) {
  fs.mkdirSync(CACHE_DIRECTORY, { recursive: true });
  removeExpiredEntries();
  const buildDirectory = fs.mkdtempSync(`${directory}-`);
  try {
    const scriptPath = path.join(__dirname, 'buildSampleDistrict.js');
    await promisify(execFile)(process.execPath, ['--import', 'tsx', scriptPath, buildDirectory], {
      cwd: PROJECT_DIRECTORY,
    });
    fs.renameSync(buildDirectory, directory);
  } catch (error) {
    // Another process may have completed the same entry first.
    if (!fs.existsSync(directory)) throw error;
  } finally {
    fs.rmSync(buildDirectory, { recursive: true, force: true });
  }
}

/** Returns the paths of the sample district's files, building them unless they are cached. */
export async function prepareSampleDistrict() {
  const directory = path.join(CACHE_DIRECTORY, computeCacheKey());
  if (!fs.existsSync(directory)) await buildCacheEntry(directory);
  return getDistrictPaths(directory);
}
