import { splitWords } from '../../search/services/createSearchKey';

/** Returns the entries in which every word of `query` begins a word of the name or description. */
export function filterCatalogue(catalogue, query) {
  const queryWords = splitWords(query);
  return catalogue.filter(({ name, description }) => {
    const words = splitWords(`${name} ${description ?? ''}`);
    return queryWords.every((queryWord) => words.some((word) => word.startsWith(queryWord)));
  });
}
