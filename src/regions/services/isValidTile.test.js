import { Buffer } from 'node:buffer';

import { isValidTile } from './isValidTile';

const createBytes = (text) => new Uint8Array(Buffer.from(text, 'latin1'));
const createResponse = (bytes) => ({ bytes, status: 200, contentType: 'text/html' });

const TILES = [
  ['vector', 'vector', createBytes(`\x1a\x02ab\x1a\x82\x01${'c'.repeat(130)}`)],
  ['WebP', 'imagery', createBytes('RIFF\x08\0\0\0WEBPVP8 ')],
  ['PNG', 'imagery', createBytes('\x89PNG\r\n\x1a\n\0\0\0\0IEND\xaeB`\x82')],
  ['JPEG', 'imagery', createBytes('\xff\xd8\xff\xe0JFIF\xff\xd9')],
];

test.each(TILES)('accepts a whole %s tile', (format, tilesetId, bytes) => {
  expect(isValidTile(tilesetId, createResponse(bytes))).toBe(true);
});

test.each(TILES)('rejects a %s tile that lacks its last byte', (format, tilesetId, bytes) => {
  expect(isValidTile(tilesetId, createResponse(bytes.slice(0, -1)))).toBe(false);
});

test.each([
  ['a web page', '<!doctype html>'],
  ['a gzip stream, which the map would not decompress', '\x1f\x8b\x08\0'],
  ['a layer with no length', '\x1a'],
  ['an empty web page', ''],
])('rejects %s', (description, text) => {
  expect(isValidTile('vector', createResponse(createBytes(text)))).toBe(false);
});

test('accepts the empty body of status 204', () => {
  expect(isValidTile('vector', { bytes: createBytes(''), status: 204 })).toBe(true);
});
