import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { hashSourceFiles } from '../../dev/hashSourceFiles';

const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'dev/.cache/preview');
const HASH_PATH = path.join(OUTPUT_DIRECTORY, 'input-hash.txt');
const INPUT_DIRECTORIES = ['assets', 'dev', 'src'];

/** Exports the dev entry as a static site, unless it is up to date, and returns its directory. */
export function exportPreview() {
  const lockFile = readFileSync(path.join(ROOT_DIRECTORY, 'package-lock.json'));
  const inputHash = hashSourceFiles(INPUT_DIRECTORIES, lockFile);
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
