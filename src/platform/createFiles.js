import { Asset } from 'expo-asset';
import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
// The class API deletes and lists on the JavaScript thread, and a region has up to 60,000 files.
import { deleteAsync, readDirectoryAsync } from 'expo-file-system/legacy';

// The native error text is localised, so a failed write is judged by the space that is left.
const MIN_FREE_BYTES = 10e6;

/** Percent-encodes `path`, but keeps the braces of map templates such as `{z}/{x}/{y}`. */
function encodePath(path) {
  return path.replace(/[^/{}]+/g, encodeURIComponent);
}

function describeEntry(entry) {
  const isDirectory = entry instanceof Directory;
  return {
    name: entry.name,
    isDirectory,
    byteCount: isDirectory ? 0 : entry.size,
    modifiedAt: isDirectory ? 0 : entry.lastModified,
  };
}

/** Returns `error`, with the code `DISK_FULL` if `byteCount` did not fit. */
function classifyWriteError(error, file, byteCount) {
  if (Paths.availableDiskSpace >= byteCount + MIN_FREE_BYTES) return error;
  const message = `Writing "${file.name}" failed: the disk is full.`;
  return Object.assign(new Error(message, { cause: error }), { code: 'DISK_FULL' });
}

async function writeAtomically(file, content) {
  const temporaryFile = new File(Paths.cache, `${randomUUID()}.tmp`);
  try {
    file.parentDirectory.create({ intermediates: true, idempotent: true });
    temporaryFile.write(content);
    await temporaryFile.move(file, { overwrite: true });
  } catch (error) {
    const writeError = classifyWriteError(error, file, content.length);
    if (temporaryFile.exists) temporaryFile.delete();
    throw writeError;
  }
}

// A new empty file cannot be half written, and the first launch creates over 700 of them.
function createEmptyFile(file) {
  try {
    file.create({ intermediates: true });
  } catch (error) {
    throw classifyWriteError(error, file, 0);
  }
}

/** The `files` service for the paths under `rootDirectory`, an expo-file-system `Directory`. */
export function createFiles(rootDirectory) {
  const rootUri = rootDirectory.uri.replace(/\/$/, '');
  const getUri = (path) => `${rootUri}/${encodePath(path)}`;
  const getFile = (path) => new File(getUri(path));
  const hasPath = (path) => Paths.info(getUri(path)).exists;

  async function writeFile(path, content) {
    const file = getFile(path);
    if (content.length === 0 && !file.exists) createEmptyFile(file);
    else await writeAtomically(file, content);
  }

  return {
    getUri,
    exists: async (path) => hasPath(path),
    readText: async (path) => getFile(path).text(),
    readBytes: async (path) => getFile(path).bytes(),
    writeText: writeFile,
    writeBytes: writeFile,
    remove: (path) => deleteAsync(getUri(path), { idempotent: true }),
    list: async (path) =>
      hasPath(path) ? new Directory(getUri(path)).list().map(describeEntry) : [],
    listNames: async (path) => (hasPath(path) ? readDirectoryAsync(getUri(path)) : []),
    getFreeBytes: async () => Paths.availableDiskSpace,
    async copyAsset(assetModule, path) {
      const { localUri } = await Asset.fromModule(assetModule).downloadAsync();
      await writeFile(path, await new File(localUri).bytes());
    },
  };
}
