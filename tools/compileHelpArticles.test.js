import compiledArticles from '../src/help/compiledArticles.json';
import { compileHelpArticle, compileHelpArticles } from './compileHelpArticles';

const FRONT_MATTER = `---
title: Gates
summary: Leave them as found
section: access
order: 1
icon: walk
keywords: gate, stile
related: glossary
---
`;

test('the bundled articles match their Markdown (run `npm run build:help`)', () => {
  expect(compiledArticles).toEqual(compileHelpArticles());
});

test('reads a file saved with a byte order mark and Windows line ends', () => {
  const text = `${FRONT_MATTER}\nShut **it**\nagain.\n`;

  expect(compileHelpArticle(`\uFEFF${text.replaceAll('\n', '\r\n')}`)).toEqual(
    compileHelpArticle(text),
  );
});

test('refuses Markdown that the app cannot draw', () => {
  expect(() => compileHelpArticle(`${FRONT_MATTER}\nUse \`code\`.`)).toThrow(
    'Unsupported inline Markdown "`code`".',
  );
});
