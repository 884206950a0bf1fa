import { stemmer } from 'stemmer';

import { createSearchKey } from '../../search/services/createSearchKey';

export const WORD_PATTERN = /([A-Za-z0-9\u00C0-\u024F\u0300-\u036F'’]+)/;

const STOP_WORDS = new Set(
  `a about am an and are at be can do does for from how i if im in is it its me my of on or should
   that the there this to what whats when which why with you your`.split(/\s+/),
);

export function splitWords(text) {
  return text.split(WORD_PATTERN).filter((_, index) => index % 2 === 1);
}

/** Returns the index term of `word`, without case, macrons or endings; `null` for a stop word. */
export function createSearchTerm(word) {
  const foldedWord = createSearchKey(word);
  return foldedWord === '' || STOP_WORDS.has(foldedWord) ? null : stemmer(foldedWord);
}
