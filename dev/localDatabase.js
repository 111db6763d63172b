import {randomUUID} from 'node:crypto';
import {userInfo} from 'node:os';

import pg from 'pg';

import {migrateDatabase} from '../backend/src/database/migrateDatabase.js';

const DEFAULT_SOCKET_DIRECTORY = process.platform === 'linux' ? '/var/run/postgresql' : '/tmp';

/** Returns DATABASE_URL, or else the address that psql would use. */
function getServerUrl() {
  if (process.env.DATABASE_URL) {
    return process.env.DATABASE_URL;
  }
  const {PGHOST = DEFAULT_SOCKET_DIRECTORY, PGUSER = userInfo().username} = process.env;
  return `postgres:///postgres?${new URLSearchParams({host: PGHOST, user: PGUSER})}`;
}

function getDatabaseUrl(databaseName) {
  return getServerUrl().replace(/^(\w+:\/\/[^/?]*)[^?]*/, `$1/${databaseName}`);
}

function describeFix(error) {
  const roleName = userInfo().username;
  const fixesByCode = {
    28000: `Create your role: sudo -u postgres createuser --createdb ${roleName}`,
    '28P01': 'Put the password in DATABASE_URL: postgres://user:password@localhost/postgres',
    42501: `Allow it: sudo -u postgres psql -c 'ALTER ROLE "${roleName}" CREATEDB'`,
  };
  return (
    fixesByCode[error.code] ??
    'Start it with `sudo service postgresql start` (Debian, Ubuntu) or ' +
      '`brew services start postgresql` (macOS), or set DATABASE_URL to a running server.'
  );
}

async function queryServer(text, values) {
  const client = new pg.Client(getServerUrl());
  try {
    await client.connect();
    return await client.query(text, values);
  } catch (error) {
    const message = `Cannot use PostgreSQL: ${error.message || error.code}\n${describeFix(error)}`;
    throw new Error(message, {cause: error});
  } finally {
    await client.end();
  }
}

// DROP DATABASE WITH (FORCE) fails for an ordinary role while autovacuum is in the database.
export async function dropDatabase(databaseName) {
  await queryServer(
    'SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = $1 AND usename = user',
    [databaseName],
  );
  await queryServer(`DROP DATABASE IF EXISTS ${pg.escapeIdentifier(databaseName)}`);
}

/** Creates the database if it is missing, migrates it, and returns its URL. */
export async function prepareDatabase(databaseName) {
  const existing = await queryServer('SELECT FROM pg_database WHERE datname = $1', [databaseName]);
  if (existing.rowCount === 0) {
    await queryServer(
      `CREATE DATABASE ${pg.escapeIdentifier(databaseName)} TEMPLATE template0 ENCODING 'UTF8'`,
    );
  }
  const databaseUrl = getDatabaseUrl(databaseName);
  await migrateDatabase(databaseUrl);
  return databaseUrl;
}

export async function createTemporaryDatabase() {
  const databaseName = `otterlane_test_${randomUUID().replaceAll('-', '')}`;
  return {url: await prepareDatabase(databaseName), drop: () => dropDatabase(databaseName)};
}
