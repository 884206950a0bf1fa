import fs from 'node:fs';
import path from 'node:path';

/** Returns a `fetch` that serves the files of `directory` without a socket. */
export function createDirectoryFetch(directory) {
  return async function fetch(url) {
    const filePath = path.join(directory, new URL(url).pathname);
    if (!fs.existsSync(filePath)) return new Response('', { status: 404 });
    return new Response(await fs.promises.readFile(filePath));
  };
}
