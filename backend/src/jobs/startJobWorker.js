import {once} from 'node:events';
import {setTimeout} from 'node:timers/promises';

import {Logger, parseCronItems} from 'graphile-worker';

import {createPool} from '../database/createDatabasePool.js';
import {createTaskList, JOB_DEFINITIONS} from './jobDefinitions.js';
import {startJobRunner} from './startJobRunner.js';

const CONCURRENT_JOB_COUNT = 5;
// One connection listens for new jobs, and one holds the heartbeat.
const RESERVED_CONNECTION_COUNT = 2;
const RESTART_DELAY_MS = 1000;

function createCronItems() {
  const items = Object.entries(JOB_DEFINITIONS)
    .filter(([, definition]) => definition.cron)
    // A periodic job does all the work that is due, so the next run stands in for a retry.
    .map(([task, {cron}]) => ({task, match: cron, options: {maxAttempts: 1, jobKey: task}}));
  return parseCronItems(items);
}

function createWorkerLogger(log) {
  return new Logger(() => (level, message) => {
    if (level === 'error' || level === 'warning') {
      log.warn(message);
    }
  });
}

/** Keeps a job runner running, and replaces it after each failure. `stop` waits for running jobs. */
export function startJobWorker(dependencies, log) {
  // The queue has its own pool, because graphile-worker expects the default type parsers.
  const pgPool = createPool({
    connectionString: dependencies.config.databaseUrl,
    max: CONCURRENT_JOB_COUNT + RESERVED_CONNECTION_COUNT,
  });
  const runnerOptions = {
    pgPool,
    concurrency: CONCURRENT_JOB_COUNT,
    taskList: createTaskList(dependencies),
    parsedCronItems: createCronItems(),
    logger: createWorkerLogger(log),
    noHandleSignals: true,
  };
  const stopController = new AbortController();
  const stopRequested = once(stopController.signal, 'abort');

  async function runUntilFailure() {
    const runner = await startJobRunner(runnerOptions);
    const reason = await Promise.race([runner.failure, stopRequested]);
    await runner.stop();
    return reason;
  }

  async function runUntilStopped() {
    while (!stopController.signal.aborted) {
      const reason = await runUntilFailure().catch(error => error);
      if (!stopController.signal.aborted) {
        log.warn(`job runner restarts in ${RESTART_DELAY_MS} ms: ${reason}`);
        await setTimeout(RESTART_DELAY_MS);
      }
    }
    await pgPool.end();
  }

  const stopped = runUntilStopped();

  function stop() {
    stopController.abort();
    return stopped;
  }

  return {stop};
}
