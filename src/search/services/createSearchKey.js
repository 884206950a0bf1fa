const CANONICAL_WORDS = new Map([
  ['mt', 'mount'],
  ['saint', 'st'],
  ['biv', 'bivouac'],
  ['bivvy', 'bivouac'],
]);

/** Splits `text` into lower-case ASCII words, without macrons, apostrophes or punctuation. */
export function splitWords(text) {
  return text
    .normalize('NFD')
    .toLowerCase()
    .replace(/[\u0300-\u036f'`‘’ʻʼ]/g, '')
    .split(/[^a-z0-9]+/)
    .filter(Boolean);
}

/**
 * Returns the form in which names are compared: "Mt Ngāuruhoe" becomes "mount ngauruhoe". The
 * publisher stores these keys, so a change here needs a new `SEARCH_FORMAT_VERSION`.
 */
export function createSearchKey(text) {
  return splitWords(text)
    .map((word) => CANONICAL_WORDS.get(word) ?? word)
    .join(' ');
}
