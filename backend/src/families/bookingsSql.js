import {empty, executeStatement, queryRow, queryRows, sql} from '../database/query.js';

/** Selects the bookings of the user's children. No row or column describes another student. */
function selectBookings(userId) {
  return sql`
    SELECT s.id || ':' || r.student_id AS id, r.session_id, r.student_id,
      student.name AS student_name, b.timezone,
      s.starts_at, s.ends_at, s.duration_min, s.location, s.status, s.original_starts_at,
      s.cancel_reason, s.coach_membership_id,
      coach.name AS coach_name, regular_coach.name AS regular_coach_name, a.outcome,
      r.absence_reported_at IS NOT NULL AS is_absence_reported, r.absence_note
    FROM parent_links l
    JOIN students student ON student.id = l.student_id
    JOIN businesses b ON b.id = student.business_id AND b.closed_at IS NULL
    JOIN session_students r ON r.student_id = l.student_id
    JOIN sessions s ON s.id = r.session_id
    JOIN coaches coach ON coach.id = s.coach_membership_id
    LEFT JOIN coaches regular_coach ON regular_coach.id = s.regular_coach_membership_id
    LEFT JOIN attendance a ON a.session_id = r.session_id AND a.student_id = r.student_id
    WHERE l.parent_user_id = ${userId}`;
}

export function findBooking(database, {user}, {studentId, sessionId}) {
  return queryRow(
    database,
    sql`${selectBookings(user.id)} AND r.student_id = ${studentId} AND r.session_id = ${sessionId}`,
  );
}

/** Returns one page of the bookings that have not ended, cancelled ones included. */
export function listUpcomingBookings(database, {user, now}, {studentId, limit, cursor}) {
  const sortKey = sql`s.starts_at, s.id, r.student_id`;
  return queryRows(
    database,
    sql`${selectBookings(user.id)} AND s.ends_at > ${now}
          ${studentId ? sql`AND r.student_id = ${studentId}` : empty}
          ${cursor ? sql`AND (${sortKey}) > (${cursor[0]}, ${cursor[1]}, ${cursor[2]})` : empty}
        ORDER BY ${sortKey}
        LIMIT ${limit + 1}`,
  );
}

/** Returns each child's first `limit` bookings that have not ended and are not cancelled. */
export function listNextBookings(database, {user, now}, limit) {
  return queryRows(
    database,
    sql`WITH bookings AS (
          ${selectBookings(user.id)} AND s.ends_at > ${now} AND s.cancelled_at IS NULL
        ), numbered_bookings AS (
          SELECT *, row_number() OVER (PARTITION BY student_id ORDER BY starts_at, id) FROM bookings
        )
        SELECT * FROM numbered_bookings WHERE row_number <= ${limit} ORDER BY row_number`,
  );
}

export function updateAbsence(transaction, {sessionId, studentId}, {reportedAt, note}) {
  return executeStatement(
    transaction,
    sql`UPDATE session_students SET absence_reported_at = ${reportedAt}, absence_note = ${note}
        WHERE session_id = ${sessionId} AND student_id = ${studentId}`,
  );
}

export function clearAbsences(transaction, sessionIds) {
  return executeStatement(
    transaction,
    sql`UPDATE session_students SET absence_reported_at = NULL, absence_note = NULL
        WHERE session_id = ANY (${sessionIds}) AND absence_reported_at IS NOT NULL`,
  );
}
