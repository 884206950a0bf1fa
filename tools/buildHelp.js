// Compiles src/help/articles/*.md to src/help/compiledArticles.json.
import fs from 'node:fs';
import path from 'node:path';

import { compileHelpArticles } from './compileHelpArticles';

const OUTPUT_PATH = path.join(__dirname, '../src/help/compiledArticles.json');

const articles = compileHelpArticles();
fs.writeFileSync(
  OUTPUT_PATH,
  `[\n${articles.map((item) => JSON.stringify(item)).join(',\n')}\n]\n`,
);
console.log(`Compiled ${articles.length} Help articles.`);
