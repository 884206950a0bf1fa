import fs from 'node:fs';

import { PublishError } from '../PublishError';

/** Parses a small UTF-8 JSON file, with or without a byte order mark. */
export function readJsonFile(filePath) {
  try {
    return JSON.parse(new TextDecoder('utf-8', { fatal: true }).decode(fs.readFileSync(filePath)));
  } catch (error) {
    throw new PublishError(`${filePath}: ${error.message}`);
  }
}
