// A response is `{ status, headers?, body? }`, where `body` is a string or a Buffer.

export const NOT_FOUND = { status: 404, body: 'Not found' };

export function createResponse(contentType, body, headers = {}) {
  return { status: 200, headers: { 'Content-Type': contentType, ...headers }, body };
}

export function createJsonResponse(value) {
  return createResponse('application/json', JSON.stringify(value));
}

export function sendResponse(outgoingMessage, { status, headers, body }) {
  outgoingMessage.statusCode = status;
  for (const [name, value] of Object.entries(headers ?? {})) outgoingMessage.setHeader(name, value);
  outgoingMessage.end(body);
}
