import {Logger, parseCronItems, run} from 'graphile-worker';

import {createPool} from '../database/createDatabasePool.js';
import {createTaskList, JOB_DEFINITIONS} from './jobDefinitions.js';

const CONCURRENT_JOB_COUNT = 5;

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

export async function startJobWorker(dependencies, log) {
  // The queue has its own pool, because graphile-worker expects the default type parsers.
  const pgPool = createPool({
    connectionString: dependencies.config.databaseUrl,
    max: CONCURRENT_JOB_COUNT + 1,
  });
  const runner = await run({
    pgPool,
    concurrency: CONCURRENT_JOB_COUNT,
    taskList: createTaskList(dependencies),
    parsedCronItems: createCronItems(),
    logger: createWorkerLogger(log),
    noHandleSignals: true,
  });

  async function stop() {
    await runner.stop();
    await pgPool.end();
  }

  return {stop};
}
