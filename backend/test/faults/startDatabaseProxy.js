import pg from 'pg';

import {startTcpProxy} from './startTcpProxy.js';

const APPLICATION_NAME = 'through-proxy';

/**
 * Returns a TCP proxy to the server of `databaseUrl`, with the `url` that goes through it and the
 * `applicationName` that its connections have in pg_stat_activity.
 */
export async function startDatabaseProxy(databaseUrl) {
  const {host, port, user, password, database} = new pg.Client(databaseUrl);
  const isSocketDirectory = host.startsWith('/');
  const proxy = await startTcpProxy(
    isSocketDirectory ? {path: `${host}/.s.PGSQL.${port}`} : {host, port},
  );
  const parameters = new URLSearchParams({
    user,
    password: password ?? '',
    application_name: APPLICATION_NAME,
  });
  const url = `postgres://127.0.0.1:${proxy.port}/${database}?${parameters}`;
  return {...proxy, url, applicationName: APPLICATION_NAME};
}
