import MiniSearch from 'minisearch';

import { getHelpArticle, HELP_ARTICLES, listPassages } from '../helpArticles';
import { createExcerpt } from './createExcerpt';
import { createSearchTerm, splitWords } from './searchTerms';

const MAX_RESULT_COUNT = 8;
const MAX_QUERY_LENGTH = 200;
const MIN_FUZZY_TERM_LENGTH = 5;

let searchIndex = null;

function listPassageTexts(article) {
  return listPassages(article).map((spans) => spans.map(({ text }) => text).join(''));
}

function createSearchIndex() {
  const index = new MiniSearch({
    fields: ['title', 'keywords', 'summary', 'body'],
    tokenize: splitWords,
    processTerm: createSearchTerm,
    searchOptions: {
      boost: { title: 3, keywords: 3, summary: 2 },
      // Only the last word is still being typed.
      prefix: (term, termIndex, terms) => termIndex === terms.length - 1,
      fuzzy: (term) => term.length >= MIN_FUZZY_TERM_LENGTH && 0.2,
    },
  });
  index.addAll(
    HELP_ARTICLES.map((article) => ({
      ...article,
      keywords: article.keywords.join(' '),
      body: listPassageTexts(article).join(' '),
    })),
  );
  return index;
}

/** Returns the best articles for `query` as `{ id, title, icon, excerpt }`, best first. */
export function searchHelp(query) {
  // Built on first use, so that it adds nothing to start-up.
  searchIndex ??= createSearchIndex();
  return searchIndex
    .search(query.slice(0, MAX_QUERY_LENGTH))
    .slice(0, MAX_RESULT_COUNT)
    .map(({ id, terms }) => {
      const article = getHelpArticle(id);
      const excerpt = createExcerpt([article.summary, ...listPassageTexts(article)], terms);
      return { id, title: article.title, icon: article.icon, excerpt };
    });
}
