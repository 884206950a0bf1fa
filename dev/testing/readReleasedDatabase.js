import fs from 'node:fs';
import path from 'node:path';

import { USER_DATABASE_NAME } from '../../src/database/userMigrations';
import { createMemorySqlite } from '../standIns/createMemorySqlite';

/** Returns a `sqlite` service that holds a copy of the user database written by `appVersion`. */
export function readReleasedDatabase(appVersion = '1.0.0') {
  const fixturePath = path.join(
    __dirname,
    `../../src/database/fixtures/user-data-${appVersion}.db`,
  );
  const bytes = new Uint8Array(fs.readFileSync(fixturePath));
  return createMemorySqlite(new Map([[USER_DATABASE_NAME, bytes]]));
}
