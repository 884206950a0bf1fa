// Serves the origin private file system under /_device/, as a phone serves file:// URLs.
const PATH_PREFIX = '/_device/';

async function readFile(pathname) {
  const names = pathname.slice(PATH_PREFIX.length).split('/').map(decodeURIComponent);
  try {
    let directory = await navigator.storage.getDirectory();
    for (const name of names.slice(0, -1)) directory = await directory.getDirectoryHandle(name);
    const file = await (await directory.getFileHandle(names.at(-1))).getFile();
    return new Response(await file.arrayBuffer(), { headers: { 'Cache-Control': 'no-store' } });
  } catch {
    return new Response(null, { status: 404 });
  }
}

self.addEventListener('install', () => self.skipWaiting());
self.addEventListener('message', (event) => event.waitUntil(self.clients.claim()));
self.addEventListener('fetch', (event) => {
  const { origin, pathname } = new URL(event.request.url);
  if (origin !== self.location.origin) return;
  if (pathname === '/_offline') event.respondWith(Response.error());
  if (pathname.startsWith(PATH_PREFIX)) event.respondWith(readFile(pathname));
});
