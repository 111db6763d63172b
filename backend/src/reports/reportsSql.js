import {EXPIRING_WINDOW_DAYS} from '@otterlane/domain/credits';
import {addDays, getInstantRange} from '@otterlane/domain/dates';

import {queryRow, queryRows, raw, sql} from '../database/query.js';

function matchWeek(instantColumn, business, weekStart) {
  const {startsAt, endsAt} = getInstantRange(weekStart, addDays(weekStart, 6), business.timezone);
  return sql`${raw(instantColumn)} >= ${startsAt} AND ${raw(instantColumn)} < ${endsAt}`;
}

/** `expiringFrom` is the first date of the window in which credits count as expiring. */
export function findWeekFigures(database, {business, now}, weekStart, expiringFrom) {
  return queryRow(
    database,
    sql`WITH week_sessions AS (
          SELECT id, status, ends_at FROM sessions
          WHERE business_id = ${business.id} AND ${matchWeek('starts_at', business, weekStart)}
        )
        SELECT report.id, session_counts.*, invoiced.*,
          (SELECT count(*) FROM attendance
           WHERE session_id = ANY (active_sessions.ids) AND outcome = 'NO_SHOW') AS no_shows,
          (SELECT count(DISTINCT student_id) FROM session_students
           WHERE session_id = ANY (active_sessions.ids)) AS active_students,
          coalesce(report.expiring_credits, (
            SELECT sum(p.lessons_bought - p.lessons_used)
            FROM credit_packages p JOIN students s ON s.id = p.student_id
            WHERE s.business_id = ${business.id} AND NOT s.archived AND p.has_credits AND p.expires_on
              BETWEEN ${expiringFrom} AND ${addDays(expiringFrom, EXPIRING_WINDOW_DAYS)}
          ), 0) AS expiring_credits
        FROM (SELECT array_agg(id) AS ids FROM week_sessions WHERE status <> 'CANCELLED') active_sessions
        CROSS JOIN (
          SELECT count(*) FILTER (WHERE status = 'CANCELLED') AS sessions_cancelled,
            count(*) FILTER (WHERE status IN ('SCHEDULED', 'RESCHEDULED') AND ends_at <= ${now})
              AS sessions_unmarked
          FROM week_sessions
        ) session_counts
        CROSS JOIN (
          SELECT coalesce(sum(total_cents), 0) AS invoiced_cents,
            coalesce(sum(discount_cents), 0) AS discount_cents
          FROM invoices
          WHERE business_id = ${business.id} AND status <> 'VOID'
            AND ${matchWeek('sent_at', business, weekStart)}
        ) invoiced
        LEFT JOIN weekly_reports report
          ON report.business_id = ${business.id} AND report.week_start = ${weekStart}`,
  );
}

/** Returns the completed sessions and minutes of each coach who taught that week. */
export function listCoachTotals(database, {business}, weekStart) {
  return queryRows(
    database,
    sql`SELECT coach.id, coach.name, coach.color_index, totals.session_count, totals.minute_count
        FROM (
          SELECT coach_membership_id, count(*) AS session_count, sum(duration_min) AS minute_count
          FROM sessions
          WHERE business_id = ${business.id} AND status = 'COMPLETED'
            AND ${matchWeek('starts_at', business, weekStart)}
          GROUP BY coach_membership_id
        ) totals
        JOIN coaches coach ON coach.id = totals.coach_membership_id
        ORDER BY totals.minute_count DESC, coach.name`,
  );
}

export function listWeekTrend(database, {business}, weekStarts) {
  const startsAt = sql`week_start::timestamp AT TIME ZONE ${business.timezone}`;
  const endsAt = sql`(week_start + 7)::timestamp AT TIME ZONE ${business.timezone}`;
  return queryRows(
    database,
    sql`SELECT week_start,
          (SELECT count(*) FROM sessions
           WHERE business_id = ${business.id} AND status = 'COMPLETED'
             AND starts_at >= ${startsAt} AND starts_at < ${endsAt}) AS sessions_completed,
          (SELECT coalesce(sum(total_cents), 0) FROM invoices
           WHERE business_id = ${business.id}
             AND received_on BETWEEN week_start AND week_start + 6) AS collected_cents
        FROM unnest(${weekStarts}::date[]) week_start
        ORDER BY week_start`,
  );
}

export async function findLastReportedWeek(database, businessId) {
  const {weekStart} = await queryRow(
    database,
    sql`SELECT max(week_start) AS week_start FROM weekly_reports WHERE business_id = ${businessId}`,
  );
  return weekStart;
}

/** Returns undefined if the week already has a report. */
export function insertWeeklyReport(transaction, {businessId, weekStart, expiringCredits}) {
  return queryRow(
    transaction,
    sql`INSERT INTO weekly_reports (business_id, week_start, expiring_credits)
        VALUES (${businessId}, ${weekStart}, ${expiringCredits})
        ON CONFLICT DO NOTHING
        RETURNING id`,
  );
}
