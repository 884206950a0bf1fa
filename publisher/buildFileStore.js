import path from 'node:path';
import { parseArgs } from 'node:util';

import { readJsonFile } from './config/readJsonFile';
import { PublishError } from './PublishError';
import { publishFileStore } from './publishFileStore';

const USAGE =
  'Usage: npm run build:file-store -- --config FILE --output-directory DIRECTORY ' +
  '[--input-directory DIRECTORY]';

function parseOptions() {
  const options = {
    config: { type: 'string' },
    'input-directory': { type: 'string' },
    'output-directory': { type: 'string' },
  };
  let values;
  try {
    values = parseArgs({ options }).values;
  } catch (error) {
    throw new PublishError(`${error.message}\n${USAGE}`);
  }
  const missingName = ['config', 'output-directory'].find((name) => !values[name]);
  if (missingName) throw new PublishError(`Option --${missingName} is required.\n${USAGE}`);
  return values;
}

async function buildFileStore() {
  const options = parseOptions();
  await publishFileStore({
    config: readJsonFile(options.config),
    configName: options.config,
    inputDirectory: options['input-directory'] ?? path.dirname(options.config),
    outputDirectory: options['output-directory'],
    log: console.log,
  });
}

buildFileStore().catch((error) => {
  console.error(error instanceof PublishError ? error.message : error);
  process.exitCode = 1;
});
