import fs from 'node:fs';
import path from 'node:path';

import { lexer } from 'marked';
import { parse as parseYaml } from 'yaml';
import { z } from 'zod';

import { HELP_SECTIONS } from '../src/help/helpSections';

const ARTICLE_DIRECTORY = path.join(__dirname, '../src/help/articles');
const LAST_ORDER = 99;
const FRONT_MATTER_PATTERN = /^---\r?\n(.*?)\r?\n---\r?\n(.*)$/s;

const commaListSchema = z.string().transform((text) => text.split(',').map((item) => item.trim()));
const frontMatterSchema = z.strictObject({
  title: z.string(),
  summary: z.string(),
  section: z.enum(HELP_SECTIONS.map(({ id }) => id)),
  order: z.number().default(LAST_ORDER),
  icon: z.string(),
  keywords: commaListSchema,
  related: commaListSchema,
});

function compileSpans(tokens, style = {}) {
  return tokens.flatMap((token) => {
    if (token.type === 'strong') return compileSpans(token.tokens, { ...style, isBold: true });
    if (token.type === 'link') return compileSpans(token.tokens, { ...style, href: token.href });
    if (token.type === 'text' && token.tokens) return compileSpans(token.tokens, style);
    if (token.type === 'text' || token.type === 'escape') {
      return { text: token.text.replace(/\s+/g, ' '), ...style };
    }
    throw new Error(`Unsupported inline Markdown "${token.raw}".`);
  });
}

function compileParagraph({ tokens }) {
  const [{ type, href, text }] = tokens;
  if (tokens.length === 1 && type === 'image') {
    const [name, argument] = href.split(':');
    return { type: 'illustration', name, argument, caption: text };
  }
  if (tokens.length === 1 && type === 'link') return { type: 'button', href, label: text };
  return { type: 'paragraph', spans: compileSpans(tokens) };
}

const BLOCK_COMPILERS = {
  paragraph: compileParagraph,
  heading: ({ tokens }) => ({ type: 'heading', spans: compileSpans(tokens) }),
  blockquote: ({ tokens }) => ({ type: 'callout', spans: compileSpans(tokens[0].tokens) }),
  list: ({ ordered, items }) => ({
    type: 'list',
    isOrdered: ordered,
    items: items.map(({ tokens }) => compileSpans(tokens)),
  }),
};

function compileBlock(token) {
  if (!BLOCK_COMPILERS[token.type]) throw new Error(`Unsupported Markdown "${token.raw.trim()}".`);
  return BLOCK_COMPILERS[token.type](token);
}

/** Compiles the text of one article to its front matter and `blocks`. */
export function compileHelpArticle(text) {
  const [, frontMatter, body] = text.trimStart().match(FRONT_MATTER_PATTERN) ?? [];
  if (!frontMatter) throw new Error('Expected front matter between two "---" lines.');
  const { data, error } = frontMatterSchema.safeParse(parseYaml(frontMatter));
  if (error) throw new Error(z.prettifyError(error));
  const tokens = lexer(body).filter(({ type }) => type !== 'space');
  return { ...data, blocks: tokens.map(compileBlock) };
}

/** Compiles every article, in reading order. An error names the file. */
export function compileHelpArticles() {
  const articles = fs
    .readdirSync(ARTICLE_DIRECTORY)
    .filter((fileName) => fileName.endsWith('.md'))
    .map((fileName) => {
      try {
        const text = fs.readFileSync(path.join(ARTICLE_DIRECTORY, fileName), 'utf8');
        return { id: path.parse(fileName).name, ...compileHelpArticle(text) };
      } catch (error) {
        throw new Error(`src/help/articles/${fileName}: ${error.message}`);
      }
    });
  return articles.sort((first, second) => first.order - second.order);
}
