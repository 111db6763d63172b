import {addDays} from '@otterlane/domain/dates';

import {queryRows, raw, sql} from '../database/query.js';
import {matchDateRange, matchOverlappingSession} from '../scheduling/sessionViewsSql.js';

/** Counts the week's sessions, except cancelled ones, of the row aliased `coach`. */
export function selectWeekSessionCount(context, weekStart) {
  return sql`SELECT count(*) FROM sessions s
    WHERE s.coach_membership_id = coach.id AND s.cancelled_at IS NULL
      AND ${matchDateRange(context, {from: weekStart, to: addDays(weekStart, 6)})}`;
}

/** Lists the active coaches with their workload in one week, and their time off from that week on. */
export function listActiveCoaches(database, context, weekStart) {
  return queryRows(
    database,
    sql`SELECT id, name, color_index,
          (${selectWeekSessionCount(context, weekStart)}) AS week_session_count,
          ARRAY(
            SELECT json_build_object('startDate', start_date, 'endDate', end_date) FROM time_off
            WHERE membership_id = coach.id AND end_date >= ${weekStart}
          ) AS time_off
        FROM coaches coach WHERE business_id = ${context.business.id} AND status = 'ACTIVE'`,
  );
}

function formatInstantColumn(column) {
  return raw(`to_char(${column} AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`);
}

/**
 * Returns a row per coach, whose `days` are `[date, sessions]` pairs. They hold the sessions that
 * take up any part of `dates`, except cancelled ones and those of `excludedIds`.
 */
export function listCoachDays(database, {business}, dates, excludedIds) {
  // A large school has 17,000 sessions in 12 weeks, which are far cheaper to parse as JSON.
  return queryRows(
    database,
    sql`SELECT day.coach_membership_id, json_agg(json_build_array(slot.date, day.sessions)) AS days
        FROM (
          SELECT date, date::timestamp AT TIME ZONE ${business.timezone} AS starts_at,
            (date + 1)::timestamp AT TIME ZONE ${business.timezone} AS ends_at
          FROM unnest(${dates}::date[]) date
        ) slot
        CROSS JOIN LATERAL (
          SELECT other.coach_membership_id, json_agg(json_build_object(
            'id', other.id, 'location', other.location,
            'startsAt', ${formatInstantColumn('other.starts_at')},
            'endsAt', ${formatInstantColumn('other.ends_at')}
          ) ORDER BY other.starts_at) AS sessions
          FROM sessions other
          WHERE other.business_id = ${business.id} AND ${matchOverlappingSession('slot')}
            AND other.id NOT IN (SELECT unnest(${excludedIds}::uuid[]))
          GROUP BY other.coach_membership_id
        ) day
        GROUP BY day.coach_membership_id`,
  );
}

/** Lists each coach with those of `studentIds` who have attended one of their sessions. */
export function listTaughtStudents(database, studentIds) {
  // Unlike a join, the subquery always reads sessions by primary key, whatever the row estimate.
  return queryRows(
    database,
    sql`SELECT (SELECT coach_membership_id FROM sessions WHERE id = a.session_id),
          array_agg(DISTINCT a.student_id) AS student_ids
        FROM attendance a
        WHERE a.student_id = ANY (${studentIds}) AND a.outcome = 'ATTENDED'
        GROUP BY 1`,
  );
}

/** Returns a Map from each session id to the names on its roster. */
export async function getStudentNamesBySession(database, sessionIds) {
  const rows = await queryRows(
    database,
    sql`SELECT r.session_id, array_agg(student.name ORDER BY student.sort_name) AS names
        FROM session_students r JOIN students student ON student.id = r.student_id
        WHERE r.session_id = ANY (${sessionIds})
        GROUP BY r.session_id`,
  );
  return new Map(rows.map(row => [row.sessionId, row.names]));
}
