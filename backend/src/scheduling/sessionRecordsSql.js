// Session records are the stored rows that actions read and write. sessionViewsSql.js builds
// responses.
import {executeStatement, queryColumn, queryRows, sql} from '../database/query.js';

/** Returns the records in time order, each with `studentIds` and `markedStudentIds`. */
export function listSessionRecords(database, sessionIds) {
  return queryRows(
    database,
    sql`SELECT s.*,
          ARRAY(SELECT student_id FROM session_students WHERE session_id = s.id) AS student_ids,
          ARRAY(SELECT student_id FROM attendance WHERE session_id = s.id) AS marked_student_ids
        FROM sessions s WHERE s.id = ANY (${sessionIds})
        ORDER BY s.starts_at, s.id`,
  );
}

/** Returns the ids of the series' sessions that start after both the session and `now`. */
export function listFollowingSessionIds(database, sessionId, now) {
  return queryColumn(
    database,
    sql`SELECT following.id
        FROM sessions selected JOIN sessions following USING (series_id)
        WHERE selected.id = ${sessionId}
          AND following.starts_at > greatest(selected.starts_at, ${now})`,
  );
}

export function insertSessions(transaction, businessId, sessions) {
  return executeStatement(
    transaction,
    sql`WITH input AS (
          SELECT * FROM json_to_recordset(${JSON.stringify(sessions)}) AS (
            id uuid, "seriesId" uuid, "patternDate" date, "coachMembershipId" uuid,
            "startsAt" timestamptz, "durationMin" integer, location text, "studentIds" uuid[]
          )
        ), inserted_sessions AS (
          INSERT INTO sessions (id, business_id, series_id, pattern_date, coach_membership_id,
            starts_at, duration_min, location)
          SELECT id, ${businessId}, "seriesId", "patternDate", "coachMembershipId", "startsAt",
            "durationMin", location
          FROM input
        )
        INSERT INTO session_students (session_id, student_id)
        SELECT id, unnest("studentIds") FROM input`,
  );
}

/** Stores the time, place, coach and cancellation of locked records, and increases each version. */
export function updateSessionRecords(transaction, {now, membership}, sessions) {
  return executeStatement(
    transaction,
    sql`UPDATE sessions s
        SET starts_at = input."startsAt", duration_min = input."durationMin",
          location = input.location, original_starts_at = input."originalStartsAt",
          is_exception = input."isException",
          cancelled_at = input."cancelledAt", cancel_reason = input."cancelReason",
          coach_membership_id = input."coachMembershipId",
          regular_coach_membership_id = input."regularCoachMembershipId",
          coach_changed_at = CASE WHEN s.coach_membership_id = input."coachMembershipId"
            THEN s.coach_changed_at ELSE ${now} END,
          coach_changed_by_membership_id = CASE WHEN s.coach_membership_id = input."coachMembershipId"
            THEN s.coach_changed_by_membership_id ELSE ${membership?.id} END,
          auto_marked_at = CASE WHEN s.starts_at = input."startsAt" THEN s.auto_marked_at END,
          changed_at = ${now}, version = s.version + 1
        FROM json_to_recordset(${JSON.stringify(sessions)}) AS input (
          id uuid, "startsAt" timestamptz, "durationMin" integer, location text,
          "originalStartsAt" timestamptz, "isException" boolean, "cancelledAt" timestamptz,
          "cancelReason" text, "coachMembershipId" uuid, "regularCoachMembershipId" uuid
        )
        WHERE s.id = input.id`,
  );
}

/** Call after a change to the roster or the marks of locked sessions. */
export function updateSessionCompletion(transaction, sessionIds) {
  const isFullyMarked = sql`NOT EXISTS (
    SELECT FROM session_students r LEFT JOIN attendance a USING (session_id, student_id)
    WHERE r.session_id = s.id AND a.id IS NULL
  )`;
  return executeStatement(
    transaction,
    sql`UPDATE sessions s SET is_completed = NOT is_completed
        WHERE s.id = ANY (${sessionIds}) AND is_completed <> (${isFullyMarked})`,
  );
}
