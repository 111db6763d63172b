// Lock order: the business's schedule, then sessions by id, then students by id.
import {acquireBusinessLock} from '../database/acquireBusinessLock.js';
import {queryRows, sql} from '../database/query.js';

/**
 * Serialises the schedule changes of one business, so that a change to a series, a coach or a
 * closure cannot miss a session that is being generated. Attendance does not take this lock.
 */
export function lockSchedule(transaction, businessId) {
  return acquireBusinessLock(transaction, 'schedule', businessId);
}

export function lockSessions(transaction, sessionIds) {
  return queryRows(
    transaction,
    sql`SELECT id, starts_at, status, version FROM sessions
        WHERE id = ANY (${sessionIds}) ORDER BY id FOR NO KEY UPDATE`,
  );
}
