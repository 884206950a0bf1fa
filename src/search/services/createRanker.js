import { createSearchKey } from './createSearchKey';

const MATCH_RANK = { exact: 0, wholeWords: 1, nameStart: 2, wordStarts: 3 };

// "Mt Ruapehu" also finds "Ruapehu", and "the Routeburn" finds "Routeburn Track".
const OPTIONAL_WORDS = ['mount', 'the'];

// Exceeds every squared distance in degrees, so that nearness only orders equal matches.
const MATCH_RANK_WEIGHT = 1e6;

/** Puts the Chatham Islands, at 176.5° W, beside the main islands. */
const unwrapLongitude = (longitude) => (longitude < 0 ? longitude + 360 : longitude);

/**
 * Ranks names against `text`, and then by nearness to `origin`.
 *
 * - `requiredSubstring` occurs in every matching key line; it is `''` when `text` has no words.
 * - `rankKey(keyLine)` takes `" key\n"` and returns its match rank, or `null` for no match.
 * - `getScore(matchRank, longitude, latitude)` is lower for a better result.
 */
export function createRanker(text, origin) {
  const key = createSearchKey(text);
  const words = key.split(' ').filter(Boolean);
  const significantWords = words.filter((word) => !OPTIONAL_WORDS.includes(word));
  const requiredWords = significantWords.length > 0 ? significantWords : words;
  const wordStarts = requiredWords
    .map((word) => ` ${word}`)
    .sort((first, second) => second.length - first.length);
  const [phraseStart, innerPhrase, finalPhrase] = [` ${key}`, ` ${key} `, ` ${key}\n`];

  const originLongitude = unwrapLongitude(origin[0]);
  const longitudeScale = Math.cos((origin[1] * Math.PI) / 180);

  function rankKey(keyLine) {
    for (let index = 0; index < wordStarts.length; index += 1) {
      if (!keyLine.includes(wordStarts[index])) return null;
    }
    if (keyLine === finalPhrase || key === '') return MATCH_RANK.exact;
    if (keyLine.includes(innerPhrase) || keyLine.endsWith(finalPhrase)) {
      return MATCH_RANK.wholeWords;
    }
    return keyLine.startsWith(phraseStart) ? MATCH_RANK.nameStart : MATCH_RANK.wordStarts;
  }

  function getScore(matchRank, longitude, latitude) {
    const eastDegrees = (unwrapLongitude(longitude) - originLongitude) * longitudeScale;
    const northDegrees = latitude - origin[1];
    return matchRank * MATCH_RANK_WEIGHT + eastDegrees * eastDegrees + northDegrees * northDegrees;
  }

  return { requiredSubstring: wordStarts[0] ?? '', rankKey, getScore };
}
