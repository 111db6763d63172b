// graphile-worker keeps the jobs of a dead worker pool locked for four hours. So each live pool
// holds a connection whose application_name is its id, and unlocks the jobs of pools that have none.
const HEARTBEAT_INTERVAL_MS = 3000;
// PostgreSQL closes the connection of a host that disappeared without closing its sockets.
const IDLE_SESSION_TIMEOUT = '60s';

const UNLOCK_ABANDONED_JOBS = `
  SELECT graphile_worker.force_unlock_workers(array_agg(DISTINCT locked_by))
  FROM graphile_worker.jobs
  WHERE locked_by IS NOT NULL
    AND NOT EXISTS (SELECT FROM pg_stat_activity
                    WHERE datname = current_database() AND application_name = locked_by)`;

/** Returns `{start(workerPoolId), close}`. `onError` is called when the connection fails. */
export async function openHeartbeat(pgPool, onError) {
  const client = await pgPool.connect();
  client.on('error', onError);
  let timer;

  function start(workerPoolId) {
    client
      .query(
        `SELECT set_config('application_name', $1, false),
           set_config('idle_session_timeout', $2, false)`,
        [workerPoolId, IDLE_SESSION_TIMEOUT],
      )
      .catch(onError);
    timer = setInterval(
      () => client.query(UNLOCK_ABANDONED_JOBS).catch(onError),
      HEARTBEAT_INTERVAL_MS,
    );
  }

  function close() {
    clearInterval(timer);
    // `true` closes the connection instead of returning it to the pool.
    client.release(true);
  }

  return {start, close};
}
