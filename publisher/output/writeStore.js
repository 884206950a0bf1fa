import fs from 'node:fs';
import path from 'node:path';

import { readJsonFile } from '../config/readJsonFile';
import { PublishError } from '../PublishError';

const HASHED_NAME_PATTERN = /^[0-9a-f]{16}\.(geo)?json$/;

/** Returns the manifest in `outputDirectory`, or one without layers when there is none. */
export function readPreviousManifest(outputDirectory) {
  const filePath = path.join(outputDirectory, 'manifest.json');
  if (!fs.existsSync(filePath)) return { layers: [] };
  const manifest = readJsonFile(filePath);
  if (!Array.isArray(manifest?.layers)) {
    throw new PublishError(`${filePath}: expected a file store manifest, found no "layers" array`);
  }
  return manifest;
}

function writeFileAtomically(filePath, content) {
  if (fs.existsSync(filePath) && fs.readFileSync(filePath).equals(content)) return false;
  fs.mkdirSync(path.dirname(filePath), { recursive: true });
  fs.writeFileSync(`${filePath}.tmp`, content);
  fs.renameSync(`${filePath}.tmp`, filePath);
  return true;
}

const listEntries = ({ layers, searchIndex }) => (searchIndex ? [...layers, searchIndex] : layers);

function listEntryUrls(outputDirectory, { url, partitionIndexUrl }) {
  const indexPath = partitionIndexUrl && path.join(outputDirectory, partitionIndexUrl);
  if (!indexPath || !fs.existsSync(indexPath)) return [url];
  const { partitions } = readJsonFile(indexPath);
  return [url, partitionIndexUrl, ...partitions.map((partition) => partition.url)];
}

/** For each entry whose version increased, removes the files of all but the last two versions. */
function removeObsoleteFiles(outputDirectory, manifest, previousManifest) {
  for (const entry of listEntries(manifest)) {
    const previousEntry = listEntries(previousManifest).find(({ id }) => id === entry.id);
    if (!previousEntry || previousEntry.version === entry.version) continue;
    const retainedUrls = new Set([
      ...listEntryUrls(outputDirectory, entry),
      ...listEntryUrls(outputDirectory, previousEntry),
    ]);
    const directory = path.posix.dirname(entry.url);
    for (const name of fs.readdirSync(path.join(outputDirectory, directory))) {
      if (HASHED_NAME_PATTERN.test(name) && !retainedUrls.has(`${directory}/${name}`)) {
        fs.rmSync(path.join(outputDirectory, directory, name));
      }
    }
  }
}

/**
 * Writes the data files, then the news, then the manifest, so that the manifest never lists a file
 * that is absent. Returns the number of files that changed.
 */
export function writeStore(outputDirectory, { files, news, manifest, previousManifest }) {
  const createJsonFile = (url, value) => ({
    url,
    content: Buffer.from(`${JSON.stringify(value, null, 2)}\n`),
  });
  const orderedFiles = [
    ...files,
    createJsonFile('news.json', { items: news }),
    createJsonFile('manifest.json', manifest),
  ];
  let changedFileCount = 0;
  for (const { url, content } of orderedFiles) {
    if (writeFileAtomically(path.join(outputDirectory, url), content)) changedFileCount += 1;
  }
  removeObsoleteFiles(outputDirectory, manifest, previousManifest);
  return changedFileCount;
}
