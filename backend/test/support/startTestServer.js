import {Logger, runOnce} from 'graphile-worker';

import {createApiClient} from '../../../dev/createApiClient.js';
import {createDevDependencies} from '../../../dev/createDevDependencies.js';
import {createFakeClock} from '../../../dev/fakeClock.js';
import {createTemporaryDatabase} from '../../../dev/localDatabase.js';
import {signInWithoutCode} from '../../../dev/signInWithoutCode.js';
import {createApp} from '../../src/createApp.js';
import {createPool} from '../../src/database/createDatabasePool.js';
import {createTaskList, JOB_DEFINITIONS} from '../../src/jobs/jobDefinitions.js';
import {TEST_START_INSTANT} from './fixtures.js';
import {waitUntil} from './waitUntil.js';

/**
 * Starts the API on loopback with a temporary database and a fake clock, mailer and push gateway.
 * No worker runs: a test calls `drainJobs` for queued jobs and `runJob` for a periodic one.
 */
export async function startTestServer(overrides) {
  const database = await createTemporaryDatabase();
  const dependencies = createDevDependencies({
    databaseUrl: database.url,
    clock: createFakeClock(TEST_START_INSTANT),
    ...overrides,
  });
  const queuePool = createPool({connectionString: database.url});
  const routes = [];
  const app = createApp(dependencies);
  app.addHook('onRoute', route => routes.push(route));
  const url = await app.listen({host: '127.0.0.1', port: 0});

  /** Runs every queued job once, including those that wait for a retry. */
  async function drainJobs() {
    await queuePool.query(
      'SELECT graphile_worker.reschedule_jobs(array_agg(id), now()) FROM graphile_worker.jobs',
    );
    await runOnce({
      pgPool: queuePool,
      taskList: createTaskList(dependencies),
      logger: new Logger(() => (level, message) => level === 'error' && app.log.warn(message)),
      noHandleSignals: true,
    });
    // runOnce resolves before it has recorded the result of its last job.
    await waitUntil(async () => {
      const lockedJobs = await queuePool.query(
        'SELECT FROM graphile_worker.jobs WHERE locked_at IS NOT NULL',
      );
      return lockedJobs.rowCount === 0;
    });
  }

  async function stop() {
    await app.close();
    await Promise.all([queuePool.end(), dependencies.databasePool.end()]);
    await database.drop();
  }

  return {
    ...dependencies,
    app,
    url,
    routes,
    anonymous: createApiClient(url),
    signIn: email => signInWithoutCode(dependencies, url, email),
    runJob: (jobName, payload) => JOB_DEFINITIONS[jobName].run(dependencies, payload),
    drainJobs,
    stop,
  };
}
