module.exports = {
  '*.js': ['eslint --fix --max-warnings 0', 'prettier --write'],
  '*.{json,md}': 'prettier --write',
  'src/help/articles/*.md': () => ['npm run build:help', 'git add src/help/compiledArticles.json'],
};
