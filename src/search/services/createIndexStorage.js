import { parseSearchIndex } from './parseSearchIndex';

const DIRECTORY = 'search';
const FILE_NAME_PATTERN = /^(\d+)\.json$/;

const getFilePath = (version) => `${DIRECTORY}/${version}.json`;

/** Keeps the search index as one file named by its version. */
export function createIndexStorage(files) {
  async function listVersions() {
    const matches = (await files.listNames(DIRECTORY)).map((name) => FILE_NAME_PATTERN.exec(name));
    return matches.filter(Boolean).map((match) => Number(match[1]));
  }

  /** Returns the newest stored version, or 0. */
  async function getVersion() {
    return Math.max(0, ...(await listVersions()));
  }

  /** Validates and stores `json`, and only then removes the older versions. */
  async function writeIndex(version, json) {
    parseSearchIndex(json);
    await files.writeText(getFilePath(version), JSON.stringify(json));
    const olderVersions = (await listVersions()).filter((stored) => stored < version);
    await Promise.all(olderVersions.map((older) => files.remove(getFilePath(older))));
  }

  /** Returns the stored index, or `null`. A corrupt file is removed, so that it is fetched again. */
  async function readIndex() {
    const version = await getVersion();
    if (version === 0) return null;
    try {
      return parseSearchIndex(JSON.parse(await files.readText(getFilePath(version))));
    } catch (error) {
      console.warn(`Removing ${getFilePath(version)}: ${error.message}`);
      await files.remove(getFilePath(version));
      return null;
    }
  }

  return { getVersion, writeIndex, readIndex };
}
