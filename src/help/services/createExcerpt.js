import { createSearchTerm, splitWords, WORD_PATTERN } from './searchTerms';

// Parts alternate between separators and words, so these are about 4 and 20 words.
const LEADING_PART_COUNT = 8;
const EXCERPT_PART_COUNT = 40;

function countMatchedTerms(text, terms) {
  const textTerms = splitWords(text).map(createSearchTerm);
  return terms.filter((term) => textTerms.includes(term)).length;
}

/**
 * Returns `{ text, isMatch }` parts around the first match in whichever of `texts` holds the most
 * of the index `terms`. A tie selects the first text.
 */
export function createExcerpt(texts, terms) {
  const matchCounts = texts.map((text) => countMatchedTerms(text, terms));
  const parts = texts[matchCounts.indexOf(Math.max(...matchCounts))]
    .split(WORD_PATTERN)
    .map((text, index) => ({
      text,
      isMatch: index % 2 === 1 && terms.includes(createSearchTerm(text)),
    }));
  const matchIndex = parts.findIndex(({ isMatch }) => isMatch);
  const start = matchIndex < EXCERPT_PART_COUNT / 2 ? 0 : matchIndex - LEADING_PART_COUNT;
  const end = start + EXCERPT_PART_COUNT;
  const ellipsis = { text: '…', isMatch: false };
  return [
    ...(start > 0 ? [ellipsis] : []),
    ...parts.slice(start, end),
    ...(end < parts.length ? [ellipsis] : []),
  ];
}
