import { once } from 'node:events';
import { createServer } from 'node:http';

import serveStatic from 'serve-static';

import { exportPreview } from './exportPreview';
import { startServers } from './startServers';

/** Playwright's global setup: serves the exported preview at `process.env.PREVIEW_URL`. */
export default async function servePreview() {
  const serveFile = serveStatic(exportPreview());
  // The first start builds the sample district; doing it here keeps it out of the test timeouts.
  await (await startServers()).stop();
  const server = createServer((request, response) =>
    serveFile(request, response, () => response.writeHead(404).end()),
  );
  await once(server.listen(0, '127.0.0.1'), 'listening');
  process.env.PREVIEW_URL = `http://127.0.0.1:${server.address().port}`;
  return () => server.close().closeAllConnections();
}
