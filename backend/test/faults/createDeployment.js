import {createApiClient} from '../../../dev/createApiClient.js';
import {createTemporaryDatabase} from '../../../dev/localDatabase.js';
import {signInWithoutCode} from '../../../dev/signInWithoutCode.js';
import {createDatabasePool} from '../../src/database/createDatabasePool.js';
import {systemClock} from '../../src/systemClock.js';
import {createServerEnvironment, startServerProcess} from '../support/serverProcess.js';
import {startSmtpServer} from '../support/startSmtpServer.js';
import {waitUntil} from '../support/waitUntil.js';
import {startDatabaseProxy} from './startDatabaseProxy.js';
import {startTcpProxy} from './startTcpProxy.js';

/**
 * Creates a database and an SMTP server for one test, each behind a proxy that the test can
 * interrupt. `startServer` starts a production server process that uses both.
 */
export async function createDeployment(testContext) {
  const database = await createTemporaryDatabase();
  const databasePool = createDatabasePool(database.url);
  const databaseProxy = await startDatabaseProxy(database.url);
  const smtpServer = await startSmtpServer();
  const smtpProxy = await startTcpProxy({host: '127.0.0.1', port: smtpServer.port});
  const environment = createServerEnvironment({
    databaseUrl: databaseProxy.url,
    smtpPort: smtpProxy.port,
  });
  const servers = [];

  testContext.after(async () => {
    await Promise.all(servers.map(server => server.stop('SIGKILL')));
    await Promise.all([databaseProxy.stop(), smtpProxy.stop(), databasePool.end()]);
    await Promise.all([smtpServer.stop(), database.drop()]);
  });

  async function startServer() {
    const server = await startServerProcess(environment);
    servers.push(server);
    return {
      ...server,
      databasePool,
      anonymous: createApiClient(server.url),
      signIn: email => signInWithoutCode({databasePool, clock: systemClock}, server.url, email),
    };
  }

  /** To a server process, this is a PostgreSQL shutdown. `databaseProxy.acceptConnections` ends it. */
  async function startDatabaseOutage() {
    await databasePool.query(
      `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
       WHERE datname = current_database() AND application_name = $1`,
      [databaseProxy.applicationName],
    );
    databaseProxy.refuseConnections();
  }

  /** Returns the database to its state before the first migration. */
  async function dropSchemas() {
    await databasePool.query('DROP SCHEMA public, graphile_worker CASCADE; CREATE SCHEMA public');
  }

  async function hasRows(statement, values) {
    return (await databasePool.query(statement, values)).rowCount > 0;
  }

  /**
   * Calls `interrupt` while `sendRequest` is blocked at its first write to `table`. Returns the
   * request's result or error.
   */
  async function interruptWrite({table, sendRequest, interrupt}) {
    const client = await databasePool.connect();
    let result;
    try {
      await client.query(`BEGIN; LOCK TABLE ${table} IN SHARE MODE`);
      result = sendRequest().catch(error => error);
      await waitUntil(() =>
        hasRows(
          `SELECT FROM pg_stat_activity
           WHERE datname = current_database() AND wait_event = 'relation'`,
        ),
      );
      await interrupt();
    } finally {
      client.release(true);
    }
    return result;
  }

  /** Calls `interrupt` while the email that `sendRequest` queues is being sent. */
  async function interruptEmail({sendRequest, interrupt}) {
    await waitForJobs('sendNoticeEmail');
    smtpProxy.pauseData();
    await sendRequest();
    await waitUntil(smtpProxy.hasBufferedData);
    await interrupt();
    smtpProxy.resumeData();
  }

  function waitForJobs(jobName) {
    const statement = 'SELECT FROM graphile_worker.jobs WHERE task_identifier = $1';
    return waitUntil(async () => !(await hasRows(statement, [jobName])));
  }

  return {
    databaseUrl: database.url,
    databasePool,
    databaseProxy,
    environment,
    startServer,
    startDatabaseOutage,
    dropSchemas,
    interruptWrite,
    interruptEmail,
    waitForJobs,
    listEmails: subjectPattern =>
      smtpServer.emails.filter(({subject}) => subjectPattern.test(subject)),
  };
}
