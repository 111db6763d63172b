import {executeStatement, queryColumn, queryRows, sql} from '../database/query.js';

/** Returns one row per student on the sessions' rosters, with their mark if they have one. */
export function listRosterMarks(database, sessionIds) {
  return queryRows(
    database,
    sql`SELECT r.session_id, r.student_id, r.absence_reported_at IS NOT NULL AS is_absence_reported,
          a.outcome, a.credit_package_id, a.recorded_by, a.recorded_at
        FROM session_students r LEFT JOIN attendance a USING (session_id, student_id)
        WHERE r.session_id = ANY (${sessionIds})`,
  );
}

/** Each mark is `{sessionId, studentId, outcome}`. A null `outcome` deletes the stored mark. */
export function writeMarks(transaction, {user, now}, marks) {
  return executeStatement(
    transaction,
    sql`WITH mark (session_id, student_id, outcome) AS (
          SELECT * FROM unnest(
            ${marks.map(mark => mark.sessionId)}::uuid[],
            ${marks.map(mark => mark.studentId)}::uuid[],
            ${marks.map(mark => mark.outcome)}::text[]
          )
        ), deleted_marks AS (
          DELETE FROM attendance a USING mark
          WHERE mark.outcome IS NULL
            AND a.session_id = mark.session_id AND a.student_id = mark.student_id
        )
        INSERT INTO attendance (session_id, student_id, outcome, recorded_by, recorded_at)
        SELECT *, ${user?.id}::uuid, ${now}::timestamptz FROM mark WHERE outcome IS NOT NULL
        ON CONFLICT (session_id, student_id) DO UPDATE
        SET outcome = excluded.outcome, recorded_by = excluded.recorded_by,
          recorded_at = excluded.recorded_at,
          credit_package_id =
            CASE WHEN excluded.outcome <> 'EXCUSED' THEN attendance.credit_package_id END`,
  );
}

export function listAutoMarkSessionIds(database, business, {endedBefore, limit}) {
  return queryColumn(
    database,
    sql`SELECT id FROM sessions
        WHERE business_id = ${business.id} AND auto_marked_at IS NULL
          AND ends_at > ${business.autoMarkEnabledAt} AND ends_at <= ${endedBefore}
        ORDER BY ends_at LIMIT ${limit}`,
  );
}

export function recordAutoMarking(transaction, sessionIds, now) {
  return executeStatement(
    transaction,
    sql`UPDATE sessions SET auto_marked_at = ${now} WHERE id = ANY (${sessionIds})`,
  );
}
