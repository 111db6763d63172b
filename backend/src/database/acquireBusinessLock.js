import {executeStatement, sql} from './query.js';

/** Waits for the business's advisory lock named `lockName`, and holds it until the transaction ends. */
export function acquireBusinessLock(transaction, lockName, businessId) {
  return executeStatement(
    transaction,
    sql`SELECT pg_advisory_xact_lock(hashtextextended(${`${lockName}:${businessId}`}, 0))`,
  );
}
