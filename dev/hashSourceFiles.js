import { createHash } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';

const ROOT_DIRECTORY = path.join(__dirname, '..');
const IGNORED_PATH_PATTERN = /\.test\.js$|[/\\](\.cache|\.expo|node_modules|vendor)[/\\]/;

/**
 * Returns a cache key for `otherInput` and the files in `directories`, which are relative to the
 * project root. Tests and generated files are excluded.
 */
export function hashSourceFiles(directories, otherInput) {
  const filePaths = directories
    .flatMap((directory) =>
      fs.readdirSync(path.join(ROOT_DIRECTORY, directory), {
        recursive: true,
        withFileTypes: true,
      }),
    )
    .filter((entry) => entry.isFile())
    .map((entry) => path.relative(ROOT_DIRECTORY, path.join(entry.parentPath, entry.name)))
    .filter((filePath) => !IGNORED_PATH_PATTERN.test(filePath));
  const hash = createHash('sha256').update(otherInput);
  for (const filePath of filePaths.sort()) {
    hash.update(filePath).update(fs.readFileSync(path.join(ROOT_DIRECTORY, filePath)));
  }
  return hash.digest('hex').slice(0, 16);
}
