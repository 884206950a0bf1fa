import compiledArticles from './compiledArticles.json';

/** Every article in reading order. `npm run build:help` compiles them from `articles/*.md`. */
export const HELP_ARTICLES = compiledArticles;

export function getHelpArticle(articleId) {
  return HELP_ARTICLES.find(({ id }) => id === articleId);
}

/** Returns the spans of each heading, paragraph, callout and list item of `article`. */
export function listPassages(article) {
  return article.blocks.flatMap((block) => block.items ?? (block.spans ? [block.spans] : []));
}

/** Splits a link such as `help:glossary`, `app:layers` or `https://…` into `{ scheme, target }`. */
export function parseHelpLink(href) {
  const [scheme, target] = href.split(':');
  return { scheme, target };
}
