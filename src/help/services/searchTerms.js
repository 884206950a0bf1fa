import { stemmer } from 'stemmer';

import { createSearchKey } from '../../search/services/createSearchKey';

export const WORD_PATTERN = /([A-Za-z0-9\u00C0-\u024F\u0300-\u036F'’]+)/;

const STOP_WORDS = new Set(
  `a about am an and any are at be been but can cant could did do does doesnt dont for from get got
   had has have he her here him his how i if im in into is it its ive just me my of on or our she
   should so some that the their them there they this to too us was we were what whats when which
   why will with would you your`.split(/\s+/),
);

export function splitWords(text) {
  return text.split(WORD_PATTERN).filter((_, index) => index % 2 === 1);
}

/** Returns the index term of `word`, without case, macrons or endings; `null` for a stop word. */
export function createSearchTerm(word) {
  const foldedWord = createSearchKey(word);
  return foldedWord === '' || STOP_WORDS.has(foldedWord) ? null : stemmer(foldedWord);
}

/** Returns whether `query` has any word other than a stop word. */
export function hasSearchTerms(query) {
  return splitWords(query).some(createSearchTerm);
}
