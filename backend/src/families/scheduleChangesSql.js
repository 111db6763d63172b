import {queryRows, sql} from '../database/query.js';

// Types follow from a session's present state, so a change that was undone is not reported as
// still in force. A session that has both a new time and a new coach gives two rows.
function selectSessionChanges(since) {
  return sql`
    SELECT r.student_id, r.session_id, candidate.type
    FROM children
    JOIN session_students r ON r.student_id = children.id
    JOIN sessions s ON s.id = r.session_id AND s.changed_at >= ${since}
    CROSS JOIN LATERAL (
      SELECT s.cancelled_at IS NULL AS is_active,
        coalesce(s.coach_changed_at >= ${since}, false) AS has_new_coach
    ) state
    JOIN LATERAL (
      VALUES
        ('CANCELLED', NOT is_active),
        ('RESCHEDULED', is_active AND s.original_starts_at <> s.starts_at),
        ('COACH_CHANGED', is_active AND has_new_coach),
        ('UPDATED', is_active AND s.original_starts_at = s.starts_at),
        ('RESTORED', is_active AND s.original_starts_at IS NULL AND NOT has_new_coach)
    ) candidate (type, is_matching) ON candidate.is_matching`;
}

// A roster keeps no history, so the parent's notices are the record of its changes.
function selectRosterChanges(userId, since) {
  return sql`
    SELECT subject."studentId", subject."sessionId", n.type
    FROM notifications n
    CROSS JOIN jsonb_to_record(n.payload) AS subject ("studentId" uuid, "sessionId" uuid)
    LEFT JOIN session_students r
      ON r.session_id = subject."sessionId" AND r.student_id = subject."studentId"
    WHERE n.user_id = ${userId} AND n.created_at >= ${since}
      AND n.type = CASE WHEN r.student_id IS NULL THEN 'STUDENT_REMOVED' ELSE 'STUDENT_ADDED' END`;
}

/**
 * Returns one row for each child and type of change made from `since`. A row has `sessionCount`,
 * and describes the first of those sessions, preferring one that has not ended.
 */
export function listScheduleChanges(database, {user, now}, since) {
  return queryRows(
    database,
    sql`WITH children AS (
          SELECT s.id, s.name, b.timezone
          FROM parent_links l
          JOIN students s ON s.id = l.student_id
          JOIN businesses b ON b.id = s.business_id AND b.closed_at IS NULL
          WHERE l.parent_user_id = ${user.id}
        ), changes AS (
          ${selectSessionChanges(since)} UNION ${selectRosterChanges(user.id, since)}
        ), summaries AS (
          SELECT DISTINCT ON (student_id, type) type, student_id,
            children.name AS student_name, children.timezone, s.starts_at,
            s.ends_at <= ${now} AS has_ended, coach.name AS coach_name,
            count(*) OVER (PARTITION BY student_id, type) AS session_count
          FROM changes
          JOIN children ON children.id = changes.student_id
          JOIN sessions s ON s.id = changes.session_id
          JOIN coaches coach ON coach.id = s.coach_membership_id
          ORDER BY student_id, type, has_ended, s.starts_at
        )
        SELECT * FROM summaries ORDER BY has_ended, starts_at, student_name, type DESC`,
  );
}
