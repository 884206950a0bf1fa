import fs from 'node:fs';
import path from 'node:path';
import { promisify } from 'node:util';
import zlib from 'node:zlib';
import { NOT_FOUND, createResponse } from './responses';

/** Stands for the store's own origin in its files, since the port is unknown at build time. */
export const STORE_ORIGIN_PLACEHOLDER = 'https://sample-file-store.fenceline.example';

const IMAGE_CONTENT_TYPES = { '.jpg': 'image/jpeg', '.png': 'image/png' };

const gzip = promisify(zlib.gzip);

/** Replaces the origin placeholder. Trailing spaces keep the published `byteCount` correct. */
function insertOrigin(bytes, origin) {
  if (!bytes.includes(STORE_ORIGIN_PLACEHOLDER)) return bytes;
  const replaced = Buffer.from(bytes.toString().replaceAll(STORE_ORIGIN_PLACEHOLDER, origin));
  return Buffer.concat([replaced, Buffer.alloc(Math.max(0, bytes.length - replaced.length), ' ')]);
}

/** Creates a static host for `storeDirectory` whose files can be overridden in memory. */
export function createFileStore(storeDirectory) {
  if (!fs.existsSync(storeDirectory)) {
    throw new Error(`storeDirectory "${storeDirectory}" does not exist.`);
  }
  const overrides = new Map();

  function readFile(relativePath) {
    if (overrides.has(relativePath)) return overrides.get(relativePath);
    // Joining to the root first removes ".." segments that would leave `storeDirectory`.
    const filePath = path.join(storeDirectory, path.join('/', relativePath));
    const isFile = fs.statSync(filePath, { throwIfNoEntry: false })?.isFile();
    return isFile ? fs.readFileSync(filePath) : null;
  }

  return {
    async getResponse(url, { canCompress }) {
      const relativePath = decodeURIComponent(url.pathname.slice(1));
      const bytes = readFile(relativePath);
      if (!bytes) return NOT_FOUND;
      const imageContentType = IMAGE_CONTENT_TYPES[path.extname(relativePath)];
      if (imageContentType) return createResponse(imageContentType, bytes);
      const body = insertOrigin(bytes, url.origin);
      if (!canCompress) return createResponse('application/json', body);
      const compressedBody = await gzip(body, { level: zlib.constants.Z_BEST_SPEED });
      return createResponse('application/json', compressedBody, { 'Content-Encoding': 'gzip' });
    },
    /** Serves `content` (string, bytes or JSON value) at `relativePath`; `null` gives a 404. */
    setFile(relativePath, content) {
      const isRaw = typeof content === 'string' || ArrayBuffer.isView(content);
      const bytes = Buffer.from(isRaw ? content : JSON.stringify(content));
      overrides.set(relativePath, content === null ? null : bytes);
    },
    readJson: (relativePath) => JSON.parse(readFile(relativePath)),
    clearOverrides: () => overrides.clear(),
  };
}
