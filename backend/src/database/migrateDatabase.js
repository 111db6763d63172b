import {readdir} from 'node:fs/promises';
import {basename} from 'node:path';
import {fileURLToPath} from 'node:url';

import {Logger, runMigrations} from 'graphile-worker';
import {runner} from 'node-pg-migrate';
import pg from 'pg';

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../../migrations', import.meta.url));
const CONNECTION_TIMEOUT_MS = 10000;
const UNDEFINED_TABLE_CODE = '42P01';

function discardLogMessage() {}

async function runWithClient(databaseUrl, action) {
  const client = new pg.Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  try {
    await client.connect();
  } catch (error) {
    // A host name with several addresses gives an AggregateError, whose message is empty.
    throw new Error(`cannot connect to DATABASE_URL: ${error.message || error.code}`, {
      cause: error,
    });
  }
  try {
    return await action(client);
  } finally {
    await client.end();
  }
}

async function listAppliedMigrations(client) {
  try {
    const {rows} = await client.query('SELECT name FROM migrations');
    return rows.map(row => row.name);
  } catch (error) {
    if (error.code === UNDEFINED_TABLE_CODE) {
      return [];
    }
    throw error;
  }
}

/** Applies the job queue's migrations and ours. Returns those of ours that were applied. */
export function migrateDatabase(databaseUrl) {
  return runWithClient(databaseUrl, async client => {
    // Instances that are deployed together migrate one at a time. The lock ends with the session.
    await client.query("SELECT pg_advisory_lock(hashtext('migrateDatabase'))");
    await runMigrations({
      connectionString: databaseUrl,
      logger: new Logger(() => discardLogMessage),
    });
    return runner({
      dbClient: client,
      dir: MIGRATIONS_DIRECTORY,
      direction: 'up',
      migrationsTable: 'migrations',
      singleTransaction: true,
      logger: {info: discardLogMessage, warn: console.warn, error: discardLogMessage},
    });
  });
}

/** Accepts migrations of a later release, so the old release can restart during a deployment. */
export async function assertDatabaseMigrated(databaseUrl) {
  const appliedNames = await runWithClient(databaseUrl, listAppliedMigrations);
  const fileNames = await readdir(MIGRATIONS_DIRECTORY);
  const pendingName = fileNames
    .filter(fileName => fileName.endsWith('.sql'))
    .map(fileName => basename(fileName, '.sql'))
    .sort()
    .find(name => !appliedNames.includes(name));
  if (pendingName) {
    throw new Error(`migration ${pendingName} is not applied: run \`npm run migrate\``);
  }
}
