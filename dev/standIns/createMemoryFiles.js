const DEFAULT_CAPACITY_BYTES = 16e9;

function listChildren(entries, directoryPath) {
  const prefix = directoryPath ? `${directoryPath.replace(/\/$/, '')}/` : '';
  const children = new Map();
  for (const [path, { bytes, modifiedAt }] of entries) {
    if (!path.startsWith(prefix)) continue;
    const [name, ...descendantNames] = path.slice(prefix.length).split('/');
    const isDirectory = descendantNames.length > 0;
    children.set(name, {
      name,
      isDirectory,
      byteCount: isDirectory ? 0 : bytes.length,
      modifiedAt,
    });
  }
  return [...children.values()];
}

/**
 * The `files` service in memory. `entries` maps each path to `{ bytes, modifiedAt }`.
 * Test controls: `setFreeBytes(byteCount)`, `readUriText(uri)` and `entries`.
 */
export function createMemoryFiles(rootName, entries = new Map()) {
  const rootUri = `file:///${rootName}/`;
  let freeByteCount = DEFAULT_CAPACITY_BYTES;

  const findPathsUnder = (path) =>
    [...entries.keys()].filter((key) => key === path || key.startsWith(`${path}/`));

  function getStoredBytes(path) {
    if (!entries.has(path)) throw new Error(`File "${path}" does not exist.`);
    return entries.get(path).bytes;
  }

  const getStoredText = (path) => new TextDecoder().decode(getStoredBytes(path));
  const writeText = (path, text) => writeBytes(path, new TextEncoder().encode(text));

  async function writeBytes(path, bytes) {
    if (bytes.length > freeByteCount) {
      const message = `Writing ${bytes.length} bytes to "${path}" failed: ${freeByteCount} are free.`;
      throw Object.assign(new Error(message), { code: 'DISK_FULL' });
    }
    freeByteCount += (entries.get(path)?.bytes.length ?? 0) - bytes.length;
    entries.set(path, { bytes: new Uint8Array(bytes), modifiedAt: Date.now() });
  }

  return {
    getUri: (path) => rootUri + path,
    exists: async (path) => entries.has(path) || findPathsUnder(path).length > 0,
    readText: async (path) => getStoredText(path),
    readBytes: async (path) => new Uint8Array(getStoredBytes(path)),
    writeText,
    writeBytes,
    async remove(path) {
      for (const key of entries.has(path) ? [path] : findPathsUnder(path)) {
        freeByteCount += entries.get(key).bytes.length;
        entries.delete(key);
      }
    },
    list: async (path) => listChildren(entries, path),
    listNames: async (path) => listChildren(entries, path).map((child) => child.name),
    getFreeBytes: async () => freeByteCount,
    copyAsset: (assetModule, path) => writeText(path, JSON.stringify(assetModule)),

    entries,
    readUriText: (uri) => getStoredText(uri.slice(rootUri.length)),
    setFreeBytes(byteCount) {
      freeByteCount = byteCount;
    },
  };
}
