import { createHash } from 'node:crypto';

/** Returns 64 bits of the SHA-256 of `content`, in hexadecimal. */
export function hashContent(content) {
  return createHash('sha256').update(content).digest('hex').slice(0, 16);
}

/** Returns `{ url, content }` for a file in `directory` that is named by the hash of `text`. */
export function createHashedFile(directory, extension, text) {
  const content = Buffer.from(text);
  return { url: `${directory}/${hashContent(content)}.${extension}`, content };
}
