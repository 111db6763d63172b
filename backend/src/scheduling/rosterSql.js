import {executeStatement, queryColumn, queryRows, sql} from '../database/query.js';
import {updateSessionCompletion} from './sessionRecordsSql.js';

const IS_UNMARKED = sql`NOT EXISTS (
  SELECT FROM attendance WHERE session_id = r.session_id AND student_id = r.student_id
)`;

async function recordRosterChange(transaction, changedRows) {
  const sessionIds = changedRows.map(row => row.sessionId);
  await executeStatement(
    transaction,
    sql`UPDATE sessions SET version = version + 1 WHERE id = ANY (${sessionIds})`,
  );
  await updateSessionCompletion(transaction, sessionIds);
}

export async function addToRosters(transaction, sessionIds, studentId) {
  const changedRows = await queryRows(
    transaction,
    sql`INSERT INTO session_students (session_id, student_id)
        SELECT unnest(${sessionIds}::uuid[]), ${studentId}
        RETURNING session_id`,
  );
  await recordRosterChange(transaction, changedRows);
}

/** Removes the student wherever they are unmarked, and deletes a session left without students. */
export async function removeFromRosters(transaction, sessionIds, studentId) {
  const changedRows = await queryRows(
    transaction,
    sql`DELETE FROM session_students r
        WHERE session_id = ANY (${sessionIds}) AND student_id = ${studentId} AND ${IS_UNMARKED}
        RETURNING session_id`,
  );
  await executeStatement(
    transaction,
    sql`DELETE FROM sessions s
        WHERE id = ANY (${sessionIds})
          AND NOT EXISTS (SELECT FROM session_students WHERE session_id = s.id)`,
  );
  await recordRosterChange(transaction, changedRows);
}

export function listFutureUnmarkedSessionIds(database, studentId, now) {
  return queryColumn(
    database,
    sql`SELECT s.id FROM session_students r JOIN sessions s ON s.id = r.session_id
        WHERE r.student_id = ${studentId} AND s.starts_at > ${now} AND ${IS_UNMARKED}`,
  );
}
