import { Asset } from 'expo-asset';
import { createStore, delMany, entries as readEntries, setMany } from 'idb-keyval';

import { createMemoryFiles } from '../standIns/createMemoryFiles';
import { createMemorySqlite } from '../standIns/createMemorySqlite';

const SAVE_INTERVAL_MS = 1000;

/** Loads a `Map` from IndexedDB. `save()` writes the entries that changed since the last save. */
async function loadPersistentMap(name) {
  const store = createStore(name, 'entries');
  const entries = new Map(await readEntries(store));
  let savedEntries = new Map(entries);
  function save() {
    const changedEntries = [...entries].filter(([key, value]) => savedEntries.get(key) !== value);
    const removedKeys = [...savedEntries.keys()].filter((key) => !entries.has(key));
    savedEntries = new Map(entries);
    return Promise.all([setMany(changedEntries, store), delMany(removedKeys, store)]);
  }
  return { entries, save };
}

function createBrowserFiles(rootName, entries) {
  const files = createMemoryFiles(rootName, entries);
  const objectUrls = new WeakMap();
  return {
    ...files,
    // Images and links need a URL that the browser can load. The map resolves `device://` itself.
    getUri(path) {
      const entry = files.entries.get(path);
      if (!entry || path.endsWith('json')) return `device://${rootName}/${path}`;
      if (!objectUrls.has(entry)) {
        const type = path.endsWith('.png') ? 'image/png' : '';
        objectUrls.set(entry, URL.createObjectURL(new Blob([entry.bytes], { type })));
      }
      return objectUrls.get(entry);
    },
    async copyAsset(assetModule, path) {
      const response = await fetch(Asset.fromModule(assetModule).uri);
      await files.writeBytes(path, new Uint8Array(await response.arrayBuffer()));
    },
  };
}

/**
 * Opens the `files`, `temporaryFiles` and `sqlite` services. They work in memory, because browser
 * storage is far slower than a phone's, and are copied to IndexedDB every second and by `save()`.
 */
export async function openBrowserStorage(locateFile) {
  const [storedFiles, storedDatabases] = await Promise.all(
    ['files', 'databases'].map(loadPersistentMap),
  );
  const sqlite = createMemorySqlite(storedDatabases.entries, { locateFile });
  function save() {
    sqlite.saveChanges();
    return Promise.all([storedFiles.save(), storedDatabases.save()]);
  }
  setInterval(save, SAVE_INTERVAL_MS);
  return {
    files: createBrowserFiles('files', storedFiles.entries),
    temporaryFiles: createBrowserFiles('temporaryFiles'),
    sqlite,
    save,
  };
}
