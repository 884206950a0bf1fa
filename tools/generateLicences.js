// Writes assets/licences.json: the licence of each direct dependency and of every package that the
// iOS or Android bundle contains, according to its source map. Run it after changing dependencies.
import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

const ROOT_DIRECTORY = path.join(__dirname, '..');
const OUTPUT_PATH = path.join(ROOT_DIRECTORY, 'assets', 'licences.json');
const PACKAGE_DIRECTORY_PATTERN = /^.*node_modules\/(@[^/]+\/)?[^/]+/;
const LICENCE_FILE_PATTERN = /^(licen[cs]e|notice|copying)/i;

const readJson = (filePath) => JSON.parse(fs.readFileSync(filePath, 'utf8'));

function listBundledSources() {
  const directory = fs.mkdtempSync(path.join(os.tmpdir(), 'fenceline-licences-'));
  const options = '--platform ios --platform android --no-bytecode --no-minify --source-maps';
  try {
    execFileSync(
      process.execPath,
      [require.resolve('expo/bin/cli'), 'export', ...options.split(' '), '--output-dir', directory],
      { cwd: ROOT_DIRECTORY, stdio: ['ignore', 'ignore', 'inherit'] },
    );
    return fs
      .readdirSync(directory, { recursive: true })
      .filter((fileName) => fileName.endsWith('.map'))
      .flatMap((fileName) => readJson(path.join(directory, fileName)).sources);
  } finally {
    fs.rmSync(directory, { recursive: true });
  }
}

/** Removes hard line wraps, so that paragraphs fit a phone's width. */
function unwrapText(text) {
  return text
    .trim()
    .split(/\n\s*\n/)
    .map((paragraph) => paragraph.replace(/\s+/g, ' ').trim())
    .join('\n\n');
}

function describeWithoutFile({ name, license, author, homepage }) {
  const authorName = (author?.name ?? author)?.replace(/\s*[<(].*/, '');
  const sentence = `${name} is published${authorName ? ` by ${authorName}` : ''} under the ${license} licence.`;
  return [sentence, homepage].filter(Boolean).join('\n\n');
}

function readPackageLicence(directory) {
  const manifest = readJson(path.join(directory, 'package.json'));
  const texts = fs
    .readdirSync(directory, { withFileTypes: true })
    .filter((entry) => entry.isFile() && LICENCE_FILE_PATTERN.test(entry.name))
    .map((entry) => unwrapText(fs.readFileSync(path.join(directory, entry.name), 'utf8')));
  if (!manifest.license && texts.length === 0) {
    throw new Error(`${directory} has neither a "license" field nor a licence file.`);
  }
  const text = texts.join('\n\n') || describeWithoutFile(manifest);
  return { name: manifest.name, licence: manifest.license ?? 'See licence', text };
}

const { dependencies } = readJson(path.join(ROOT_DIRECTORY, 'package.json'));
const directories = new Set([
  ...listBundledSources().flatMap((source) => PACKAGE_DIRECTORY_PATTERN.exec(source)?.[0] ?? []),
  ...Object.keys(dependencies).map((name) => `/node_modules/${name}`),
]);
const licencesByName = new Map(
  [...directories]
    .map((directory) => readPackageLicence(path.join(ROOT_DIRECTORY, directory)))
    .map((entry) => [entry.name, entry]),
);
const entries = [...licencesByName.keys()].sort().map((name) => licencesByName.get(name));
const texts = [...new Set(entries.map((entry) => entry.text))];
const packages = entries.map(({ text, ...entry }) => ({
  ...entry,
  textIndex: texts.indexOf(text),
}));

fs.writeFileSync(OUTPUT_PATH, `${JSON.stringify({ packages, texts }, null, 2)}\n`);
console.log(`Wrote ${packages.length} packages to ${OUTPUT_PATH}.`);
