import fs from 'node:fs';
import path from 'node:path';

import { ACCESS_TYPES } from '../access/accessTypes';
import { LAYER_DEFINITIONS } from '../layers/layerDefinitions';
import { APP_TARGETS } from './appTargets';
import { getHelpArticle, HELP_ARTICLES, listPassages, parseHelpLink } from './helpArticles';

const SOURCE_DIRECTORY = path.join(__dirname, '..');
const ARTICLE_REFERENCE_PATTERN = /(?:[aA]rticleId(?:=|: )|openHelp\()['"]([\w-]+)['"]/g;

function isLinkResolvable(href) {
  const { scheme, target } = parseHelpLink(href);
  if (scheme === 'help') return Boolean(getHelpArticle(target));
  return scheme === 'app' ? target in APP_TARGETS : scheme === 'https';
}

function listIllustrationArguments(articles, illustrationName) {
  return articles
    .flatMap(({ blocks }) => blocks)
    .filter(({ name }) => name === illustrationName)
    .map(({ argument }) => argument);
}

test('no article has a broken link', () => {
  const links = HELP_ARTICLES.flatMap((article) =>
    [...article.blocks, ...listPassages(article).flat()]
      .map(({ href }) => href)
      .concat(article.related.map((id) => `help:${id}`))
      .filter(Boolean)
      .map((href) => ({ articleId: article.id, href })),
  );

  expect(links.filter(({ href }) => !isLinkResolvable(href))).toEqual([]);
});

test('every article that the app links to exists', () => {
  const articleIds = fs
    .readdirSync(SOURCE_DIRECTORY, { recursive: true })
    .filter((fileName) => fileName.endsWith('.js') && !fileName.endsWith('.test.js'))
    .map((fileName) => fs.readFileSync(path.join(SOURCE_DIRECTORY, fileName), 'utf8'))
    .flatMap((source) => [...source.matchAll(ARTICLE_REFERENCE_PATTERN)].map(([, id]) => id));

  expect(HELP_ARTICLES.map(({ id }) => id)).toEqual(expect.arrayContaining(articleIds));
});

test.each(ACCESS_TYPES)('the article of $id explains it', ({ id, helpArticleId }) => {
  expect(listIllustrationArguments([getHelpArticle(helpArticleId)], 'access-type')).toContain(id);
});

test.each(LAYER_DEFINITIONS.filter(({ id }) => id !== 'publicAccess'))(
  'an article shows the legend of $id',
  ({ id }) => {
    expect(listIllustrationArguments(HELP_ARTICLES, 'legend')).toContain(id);
  },
);
