import { execFileSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'dev/.cache/preview');
const HASH_PATH = path.join(OUTPUT_DIRECTORY, 'input-hash.txt');
const INPUT_DIRECTORIES = ['assets', 'dev', 'src'];
const IGNORED_PATH_PATTERN = /\.test\.js$|[/\\](\.cache|\.expo|node_modules|vendor)[/\\]/;

function hashInputs() {
  const hash = createHash('sha1').update(readFileSync(`${ROOT_DIRECTORY}/package-lock.json`));
  const filePaths = INPUT_DIRECTORIES.flatMap((name) =>
    readdirSync(path.join(ROOT_DIRECTORY, name), { recursive: true, withFileTypes: true }),
  )
    .filter((entry) => entry.isFile())
    .map((entry) => path.join(entry.parentPath, entry.name))
    .filter((filePath) => !IGNORED_PATH_PATTERN.test(filePath.slice(ROOT_DIRECTORY.length)));
  filePaths.sort().forEach((filePath) => hash.update(filePath).update(readFileSync(filePath)));
  return hash.digest('hex');
}

/** Exports the dev entry as a static site, unless it is up to date, and returns its directory. */
export function exportPreview() {
  const inputHash = hashInputs();
  if (existsSync(HASH_PATH) && readFileSync(HASH_PATH, 'utf8') === inputHash) {
    return OUTPUT_DIRECTORY;
  }
  const options = ['--platform', 'web', '--no-minify', '--output-dir', OUTPUT_DIRECTORY];
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), 'export', ...options], {
    cwd: path.join(ROOT_DIRECTORY, 'dev'),
    stdio: ['ignore', 'ignore', 'inherit'],
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
  writeFileSync(HASH_PATH, inputHash);
  return OUTPUT_DIRECTORY;
}
