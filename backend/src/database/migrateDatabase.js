import {fileURLToPath} from 'node:url';

import {Logger, runMigrations} from 'graphile-worker';
import {runner} from 'node-pg-migrate';

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../../migrations', import.meta.url));

function discardLogMessage() {}

/** Applies the job queue's migrations and ours. Returns those of ours that were applied. */
export async function migrateDatabase(databaseUrl) {
  await runMigrations({connectionString: databaseUrl, logger: new Logger(() => discardLogMessage)});
  return runner({
    databaseUrl,
    dir: MIGRATIONS_DIRECTORY,
    direction: 'up',
    migrationsTable: 'migrations',
    singleTransaction: true,
    logger: {info: discardLogMessage, warn: console.warn, error: discardLogMessage},
  });
}
