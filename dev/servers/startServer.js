import { once } from 'node:events';
import http from 'node:http';
import { json as readJsonBody } from 'node:stream/consumers';
import { createFault } from './faults';
import { NOT_FOUND, createJsonResponse, sendResponse } from './responses';

const CONTROL_PATH = '/_control/';
const COMMON_HEADERS = new Map([
  ['Access-Control-Allow-Origin', '*'],
  ['Access-Control-Allow-Headers', '*'],
  ['Access-Control-Allow-Methods', 'GET, PUT'],
  ['Cross-Origin-Resource-Policy', 'cross-origin'],
  // A browser cache would hide faults and requests from tests.
  ['Cache-Control', 'no-store'],
]);

/**
 * Starts an HTTP server that answers with `getResponse(url, { canCompress })`, logs each request
 * and injects faults. `PUT /_control/fault` and `GET /_control/requests` give other processes
 * `setFault` and `requests`.
 */
export async function startServer({ getResponse, host, port }) {
  const requests = [];
  let fault = null;

  function setFault(faultOptions) {
    fault = faultOptions ? createFault(faultOptions) : null;
  }

  async function getControlResponse(request) {
    const route = `${request.method} ${request.url.slice(CONTROL_PATH.length)}`;
    if (route === 'GET requests') return createJsonResponse(requests);
    if (route !== 'PUT fault') return NOT_FOUND;
    try {
      setFault(await readJsonBody(request));
      return { status: 204 };
    } catch (error) {
      return { status: 400, body: error.message };
    }
  }

  async function handleRequest(request, outgoingMessage) {
    const { url, method, headers } = request;
    if (method === 'OPTIONS') return sendResponse(outgoingMessage, { status: 204 });
    if (url.startsWith(CONTROL_PATH)) {
      return sendResponse(outgoingMessage, await getControlResponse(request));
    }
    requests.push({ url, method, headers });
    const getNormalResponse = (options) =>
      getResponse(new URL(`http://${headers.host}${url}`), {
        canCompress: /\bgzip\b/.test(headers['accept-encoding']),
        ...options,
      });
    if (fault?.claimRequest(url)) return fault.respond(outgoingMessage, getNormalResponse);
    return sendResponse(outgoingMessage, await getNormalResponse());
  }

  const server = http.createServer((request, outgoingMessage) => {
    outgoingMessage.setHeaders(COMMON_HEADERS);
    handleRequest(request, outgoingMessage).catch((error) =>
      sendResponse(outgoingMessage, { status: 500, body: error.message }),
    );
  });
  await once(server.listen(port, host), 'listening');

  return {
    url: `http://${host}:${server.address().port}`,
    requests,
    setFault,
    clearRequests() {
      requests.length = 0;
    },
    async stop() {
      const closed = new Promise((resolve) => server.close(resolve));
      server.closeAllConnections();
      await closed;
    },
  };
}
