import {addMinutes, getInstantRange} from '@otterlane/domain/dates';
import {hasPermission} from '@otterlane/domain/permissions';
import {MAX_DURATION_MINUTES} from '@otterlane/domain/limits';

import {selectCreditBalance} from '../credits/creditsSql.js';
import {empty, queryRow, queryRows, raw, sql} from '../database/query.js';

/** A condition that the session aliased `other` is not cancelled and overlaps the row `slot`. */
export function matchOverlappingSession(slotAlias) {
  // The lower bound on starts_at lets the index limit the scan.
  return raw(`other.cancelled_at IS NULL
    AND other.starts_at < ${slotAlias}.ends_at AND other.ends_at > ${slotAlias}.starts_at
    AND other.starts_at > ${slotAlias}.starts_at - interval '${MAX_DURATION_MINUTES} minutes'`);
}

/** A condition that the coach of the row aliased `slot` has time off on its date. */
export function matchCoachTimeOff(slotAlias, timezone) {
  return sql`EXISTS (
    SELECT FROM time_off
    WHERE membership_id = ${raw(slotAlias)}.coach_membership_id
      AND (${raw(slotAlias)}.starts_at AT TIME ZONE ${timezone})::date
        BETWEEN start_date AND end_date
  )`;
}

/** A condition that the coach of the session `s` has another session at the same time. */
export const HAS_COACH_CONFLICT = sql`s.cancelled_at IS NULL AND EXISTS (
  SELECT FROM sessions other
  WHERE other.coach_membership_id = s.coach_membership_id AND other.id <> s.id
    AND ${matchOverlappingSession('s')}
)`;

/** A condition that the session `s` has not ended. */
export function matchUnendedSession(now) {
  // The lower bound on starts_at lets the index limit the scan.
  return sql`s.ends_at > ${now} AND s.starts_at > ${addMinutes(now, -MAX_DURATION_MINUTES)}`;
}

/** A condition that the session `s` is still to be taught. */
export function matchUpcomingSession(now) {
  return sql`s.status IN ('SCHEDULED', 'RESCHEDULED') AND ${matchUnendedSession(now)}`;
}

/** A condition that the session `s` is upcoming, and its coach is on time off or deactivated. */
export function matchUncoveredSession({business, now}) {
  return sql`${matchUpcomingSession(now)} AND (
    ${matchCoachTimeOff('s', business.timezone)}
    OR s.coach_membership_id IN (
      SELECT id FROM memberships WHERE business_id = ${business.id} AND status = 'DEACTIVATED'
    )
  )`;
}

function selectRoster({membership, today}) {
  const canViewBalances = hasPermission(membership, 'viewStudents');
  const balanceFields = sql`,
    'remainingCredits', balance.remaining_credits, 'owedLessons', balance.owed_lessons`;
  const balanceJoin = sql`CROSS JOIN LATERAL (${selectCreditBalance('student.id', today)}) balance`;
  return sql`
    SELECT json_agg(student.id ORDER BY student.sort_name, student.id) AS student_ids,
      json_agg(json_build_object(
        'id', student.id, 'name', student.name, 'outcome', a.outcome,
        'creditPackageId', a.credit_package_id,
        'isAutoMarked', a.id IS NOT NULL AND a.recorded_by IS NULL,
        'isAbsenceReported', r.absence_reported_at IS NOT NULL, 'absenceNote', r.absence_note
        ${canViewBalances ? balanceFields : empty}
      ) ORDER BY student.sort_name, student.id) AS students
    FROM session_students r
    JOIN students student ON student.id = r.student_id
    LEFT JOIN attendance a USING (session_id, student_id)
    ${canViewBalances ? balanceJoin : empty}
    WHERE r.session_id = s.id`;
}

/** Selects the fields of sessionResponseSchema. The caller appends conditions on `s`. */
function selectSessionViews(context) {
  return sql`
    SELECT s.id, s.business_id, s.series_id, s.coach_membership_id, s.regular_coach_membership_id,
      s.starts_at, s.duration_min, s.location, s.status, s.original_starts_at, s.cancel_reason,
      s.is_exception, s.version, s.changed_at, s.coach_changed_at,
      coach.name AS coach_name, coach.color_index AS coach_color_index, roster.*,
      (SELECT name FROM coaches WHERE id = s.regular_coach_membership_id) AS regular_coach_name,
      (SELECT name FROM coaches WHERE id = s.coach_changed_by_membership_id)
        AS coach_changed_by_name,
      ${HAS_COACH_CONFLICT} AS has_conflict, ${matchUncoveredSession(context)} AS is_uncovered
    FROM sessions s
    JOIN coaches coach ON coach.id = s.coach_membership_id
    CROSS JOIN LATERAL (${selectRoster(context)}) roster`;
}

/** A condition that the caller can see the session `s`, and that it has the given coach, if any. */
export function matchVisibleSessions({business, membership}, coachMembershipId) {
  const canSeeAll = hasPermission(membership, 'manageSchedule');
  return sql`s.business_id = ${business.id}
    ${canSeeAll ? empty : sql`AND s.coach_membership_id = ${membership.id}`}
    ${coachMembershipId ? sql`AND s.coach_membership_id = ${coachMembershipId}` : empty}`;
}

/** A condition that the session `s` starts on a date from `from` to `to`, both inclusive. */
export function matchDateRange({business}, {from, to}) {
  const {startsAt, endsAt} = getInstantRange(from, to, business.timezone);
  return sql`s.starts_at >= ${startsAt} AND s.starts_at < ${endsAt}`;
}

/** Returns one page of the sessions that match `condition`, in time order. */
export function listSessionViews(database, context, condition, {limit, cursor}) {
  // Selecting the ids first builds rosters for this page only.
  return queryRows(
    database,
    sql`${selectSessionViews(context)}
        WHERE s.id = ANY (ARRAY(
          SELECT s.id FROM sessions s
          WHERE ${condition}
            ${cursor ? sql`AND (s.starts_at, s.id) > (${cursor[0]}, ${cursor[1]})` : empty}
          ORDER BY s.starts_at, s.id LIMIT ${limit + 1}
        ))
        ORDER BY s.starts_at, s.id`,
  );
}

export function findSessionView(database, context, sessionId) {
  return queryRow(database, sql`${selectSessionViews(context)} WHERE s.id = ${sessionId}`);
}

export function listBusinessSessions(database, context, query) {
  const condition = sql`${matchVisibleSessions(context, query.coachMembershipId)}
    AND ${matchDateRange(context, query)}`;
  return listSessionViews(database, context, condition, query);
}

export function listStudentSessions(database, context, studentId, query) {
  const condition = sql`${matchDateRange(context, query)}
    AND s.id IN (SELECT session_id FROM session_students WHERE student_id = ${studentId})`;
  return listSessionViews(database, context, condition, query);
}

/** Lists the sessions that have ended and still lack an outcome for a student. */
export function listUnmarkedSessions(database, context, query) {
  const condition = sql`${matchVisibleSessions(context, query.coachMembershipId)}
    AND s.status IN ('SCHEDULED', 'RESCHEDULED')
    AND s.starts_at < ${context.now} AND s.ends_at <= ${context.now}`;
  return listSessionViews(database, context, condition, query);
}

/** Counts the sessions that are not cancelled, for each date and coach. */
export function countSessionsByDay(database, context, query) {
  return queryRows(
    database,
    sql`SELECT date, sum(session_count) AS session_count, sum(completed_count) AS completed_count,
          sum(uncovered_count) AS uncovered_count,
          (array_agg(coach.color_index ORDER BY session_count DESC, coach.color_index))[1:3]
            AS coach_color_indexes
        FROM (
          SELECT (s.starts_at AT TIME ZONE ${context.business.timezone})::date AS date,
            s.coach_membership_id, count(*) AS session_count,
            count(*) FILTER (WHERE s.is_completed) AS completed_count,
            count(*) FILTER (WHERE ${matchUncoveredSession(context)}) AS uncovered_count
          FROM sessions s
          WHERE ${matchVisibleSessions(context, query.coachMembershipId)}
            AND ${matchDateRange(context, query)} AND s.cancelled_at IS NULL
          GROUP BY 1, 2
        ) counts
        JOIN memberships coach
          ON coach.business_id = ${context.business.id} AND coach.id = counts.coach_membership_id
        GROUP BY date ORDER BY date`,
  );
}
