import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';

const PROJECT_DIRECTORY = path.join(__dirname, '../..');

/** Runs the `build:file-store` command in a child process. */
export function runPublisher({ configPath, inputDirectory, outputDirectory }) {
  const command = ['--import', 'tsx', 'publisher/buildFileStore.js'];
  const options = [
    ...['--config', configPath],
    ...['--input-directory', inputDirectory],
    ...['--output-directory', outputDirectory],
  ];
  return promisify(execFile)(process.execPath, [...command, ...options], {
    cwd: PROJECT_DIRECTORY,
  });
}
