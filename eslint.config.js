const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier');
const globals = require('globals');

const TEST_FILES = ['**/*.test.js', '**/*.check.js', 'dev/testing/**'];
const NODE_DIRECTORIES = ['benchmarks', 'checks', 'dev', 'e2e', 'plugins', 'publisher', 'tools'];

module.exports = defineConfig([
  globalIgnores([
    '**/dist/',
    '**/.cache/',
    '**/.expo/',
    'android/',
    'ios/',
    'test-results/',
    'dev/public/vendor/',
  ]),
  expoConfig,
  prettierConfig,
  {
    rules: {
      complexity: ['error', 10],
      'max-depth': ['error', 4],
      'max-lines': ['error', 300],
      'max-lines-per-function': ['error', 120],
      'react-hooks/exhaustive-deps': 'error',
    },
  },
  {
    files: ['src/**/*.js'],
    ignores: TEST_FILES,
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'no-console': ['error', { allow: ['warn', 'error'] }],
      // Node and browsers have these, so no test would notice that a phone lacks them.
      'no-restricted-globals': ['error', 'crypto', 'document', 'Intl', 'WebAssembly', 'window'],
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: 'Hermes lacks it; sort a copy.' },
        { property: 'throwIfAborted', message: 'React Native lacks it; read signal.aborted.' },
      ],
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            { group: ['**/dev/**'], message: 'src/ must not import dev/.' },
            { group: ['**/platform/**'], message: 'Only index.js and dev/ import src/platform/.' },
          ],
        },
      ],
    },
  },
  {
    files: ['*.config.js', ...NODE_DIRECTORIES.map((directory) => `${directory}/**`)],
    languageOptions: { globals: globals.node },
  },
  // Playwright requires a fixture's first parameter to be an object pattern, even an empty one.
  { files: ['e2e/**'], rules: { 'no-empty-pattern': 'off' } },
  { files: TEST_FILES, languageOptions: { globals: { ...globals.node, ...globals.jest } } },
]);
