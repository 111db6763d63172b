import {executeStatement, sql} from '../database/query.js';

/** Adds one job per payload, in the caller's transaction. A lower `priority` runs first. */
export async function enqueueJobs(transaction, jobName, payloads, options = {}) {
  const {priority = 0, maxAttempts = 25} = options;
  if (payloads.length === 0) {
    return;
  }
  await executeStatement(
    transaction,
    sql`SELECT count(*) FROM graphile_worker.add_jobs(ARRAY(
          SELECT (${jobName}, payload, NULL, NULL, ${maxAttempts}, NULL, ${priority}, NULL)
            ::graphile_worker.job_spec
          FROM json_array_elements(${JSON.stringify(payloads)}) payload
        ))`,
  );
}
