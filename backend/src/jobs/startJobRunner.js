import {EventEmitter, once} from 'node:events';
import {setTimeout} from 'node:timers/promises';

import {run} from 'graphile-worker';

import {openHeartbeat} from './openHeartbeat.js';

// Without batching, a database error in recording a job's result is an unhandled rejection, which
// ends the process. With it, only the worker pool shuts down.
const BATCHING_PRESET = {worker: {completeJobBatchDelay: 0, failJobBatchDelay: 0}};
// After such an error, graphile-worker 0.17 can wait forever for a batch that has already ended.
const LAST_BATCH_TIMEOUT_MS = 2000;

/**
 * Starts one graphile-worker runner. `failure` resolves to a reason when the runner has stopped by
 * itself, or may hold a lock on a job that it is not running. `stop` waits for running jobs.
 */
export async function startJobRunner(runnerOptions) {
  let reportFailure;
  const failure = new Promise(resolve => (reportFailure = resolve));
  const heartbeat = await openHeartbeat(runnerOptions.pgPool, reportFailure);

  const events = new EventEmitter()
    .once('pool:create', ({workerPool}) => heartbeat.start(workerPool.id))
    .once('pool:gracefulShutdown', ({message}) => reportFailure(message))
    .once('worker:getJob:error', ({error}) => reportFailure(error));
  const jobsFinished = Promise.race([
    once(events, 'pool:gracefulShutdown:complete'),
    once(events, 'pool:gracefulShutdown:error'),
  ]);
  const runner = await run({...runnerOptions, events, preset: BATCHING_PRESET}).catch(error => {
    heartbeat.close();
    throw error;
  });

  async function stop() {
    // runner.stop rejects if the runner has already stopped by itself.
    const stopped = runner.stop().catch(() => {});
    await jobsFinished;
    await Promise.race([stopped, setTimeout(LAST_BATCH_TIMEOUT_MS, undefined, {ref: false})]);
    heartbeat.close();
  }

  return {failure, stop};
}
