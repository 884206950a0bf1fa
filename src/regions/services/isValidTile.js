const NO_CONTENT_STATUS = 204;
const VECTOR_LAYER_TAG = 0x1a;

function matchesText(bytes, offset, text) {
  return [...text].every((character, index) => bytes[offset + index] === character.charCodeAt(0));
}

// A vector tile is a sequence of length-prefixed layers that ends exactly at the last byte.
function isCompleteVectorTile(bytes) {
  let offset = 0;
  while (offset < bytes.length) {
    if (bytes[offset] !== VECTOR_LAYER_TAG) return false;
    let layerLength = 0;
    let multiplier = 1;
    do {
      offset += 1;
      layerLength += (bytes[offset] & 0x7f) * multiplier;
      multiplier *= 0x80;
    } while (bytes[offset] >= 0x80);
    offset += 1 + layerLength;
  }
  return offset === bytes.length;
}

function isCompleteWebp(bytes) {
  if (!matchesText(bytes, 0, 'RIFF') || !matchesText(bytes, 8, 'WEBP')) return false;
  return new DataView(bytes.buffer, bytes.byteOffset).getUint32(4, true) + 8 === bytes.length;
}

function isCompletePng(bytes) {
  return matchesText(bytes, 0, '\x89PNG') && matchesText(bytes, bytes.length - 8, 'IEND');
}

function isCompleteJpeg(bytes) {
  return matchesText(bytes, 0, '\xff\xd8') && matchesText(bytes, bytes.length - 2, '\xff\xd9');
}

const FORMAT_CHECKS = {
  vector: [isCompleteVectorTile],
  imagery: [isCompleteWebp, isCompletePng, isCompleteJpeg],
};

/** Returns whether a response is a whole tile of `tilesetId`, not a web page or a truncated body. */
export function isValidTile(tilesetId, { bytes, status, contentType }) {
  if (bytes.length === 0) return status === NO_CONTENT_STATUS || /protobuf/.test(contentType);
  return FORMAT_CHECKS[tilesetId].some((isComplete) => isComplete(bytes));
}
