import { Asset } from 'expo-asset';

const DEFAULT_FREE_BYTES = 16e9;

/** Resolves once the service worker that serves `getUri` URLs controls this page. */
export async function startFileServiceWorker() {
  const { serviceWorker } = navigator;
  if (serviceWorker.controller) return;
  await serviceWorker.register('/fileServiceWorker.js');
  const { active } = await serviceWorker.ready;
  await new Promise((resolve) => {
    serviceWorker.addEventListener('controllerchange', resolve, { once: true });
    active.postMessage('claim');
  });
}

async function openDirectory(names, options) {
  let directory = await navigator.storage.getDirectory();
  for (const name of names) directory = await directory.getDirectoryHandle(name, options);
  return directory;
}

function resolveIfMissing(promise, fallback) {
  return promise.catch((error) => {
    if (error.name === 'NotFoundError') return fallback;
    throw error;
  });
}

async function describeEntry(handle) {
  const file = handle.kind === 'file' ? await handle.getFile() : null;
  return {
    name: handle.name,
    isDirectory: !file,
    byteCount: file?.size ?? 0,
    modifiedAt: file?.lastModified ?? 0,
  };
}

/**
 * The `files` service on the origin private file system, which persists over a reload.
 * `setFreeBytes(byteCount)` simulates a nearly full disk.
 */
export function createBrowserFiles(rootName) {
  let freeByteCount = DEFAULT_FREE_BYTES;
  const splitPath = (path) => [rootName, ...path.split('/').filter(Boolean)];

  async function openParent(path, options) {
    const names = splitPath(path);
    return [await openDirectory(names.slice(0, -1), options), names.at(-1)];
  }

  async function openFile(path) {
    const [directory, name] = await openParent(path);
    return (await directory.getFileHandle(name)).getFile();
  }

  async function writeFile(path, content) {
    const blob = new Blob([content]);
    if (blob.size > freeByteCount) {
      const message = `Writing ${blob.size} bytes to "${path}" failed: the disk is full.`;
      throw Object.assign(new Error(message), { code: 'DISK_FULL' });
    }
    freeByteCount -= blob.size;
    const stagingDirectory = await openDirectory(['staging'], { create: true });
    const handle = await stagingDirectory.getFileHandle(crypto.randomUUID(), { create: true });
    const stream = await handle.createWritable();
    await stream.write(content);
    await stream.close();
    await handle.move(...(await openParent(path, { create: true })));
  }

  async function listHandles(path) {
    const directory = await resolveIfMissing(openDirectory(splitPath(path)), null);
    return directory ? Array.fromAsync(directory.values()) : [];
  }

  return {
    getUri: (path) => `${window.location.origin}/_device/${rootName}/${path}`,
    // A directory exists too; opening it as a file fails with TypeMismatchError.
    exists: (path) => openFile(path).then(Boolean, (error) => error.name === 'TypeMismatchError'),
    readText: async (path) => (await openFile(path)).text(),
    readBytes: async (path) => new Uint8Array(await (await openFile(path)).arrayBuffer()),
    writeText: writeFile,
    writeBytes: writeFile,
    remove: (path) =>
      resolveIfMissing(
        openParent(path).then(([parent, name]) => parent.removeEntry(name, { recursive: true })),
      ),
    list: async (path) => Promise.all((await listHandles(path)).map(describeEntry)),
    listNames: async (path) => (await listHandles(path)).map((handle) => handle.name),
    getFreeBytes: async () => freeByteCount,
    async copyAsset(assetModule, path) {
      const response = await fetch(Asset.fromModule(assetModule).uri);
      await writeFile(path, await response.arrayBuffer());
    },
    setFreeBytes(byteCount) {
      freeByteCount = byteCount;
    },
  };
}
