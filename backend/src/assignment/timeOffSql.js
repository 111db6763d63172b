import {empty, executeStatement, queryRow, queryRows, sql} from '../database/query.js';
import {matchUpcomingSession} from '../scheduling/sessionViewsSql.js';

/** A condition that the session `s` is upcoming, and starts on a date of the time off `t`. */
export function matchSessionDuringTimeOff({business, now}) {
  return sql`${matchUpcomingSession(now)}
    AND s.starts_at >= t.start_date::timestamp AT TIME ZONE ${business.timezone}
    AND s.starts_at < (t.end_date + 1)::timestamp AT TIME ZONE ${business.timezone}`;
}

function selectTimeOffViews(context) {
  const isAffected = matchSessionDuringTimeOff(context);
  return sql`
    SELECT t.id, t.membership_id, t.start_date, t.end_date,
      coach.name AS coach_name, coach.color_index AS coach_color_index,
      (
        SELECT count(*) FROM sessions s
        WHERE s.regular_coach_membership_id = t.membership_id AND ${isAffected}
      ) AS covered_count,
      (
        SELECT count(*) FROM sessions s
        WHERE s.coach_membership_id = t.membership_id AND ${isAffected}
      ) AS uncovered_count
    FROM time_off t JOIN coaches coach ON coach.id = t.membership_id`;
}

export function findTimeOffView(database, context, timeOffId) {
  return queryRow(database, sql`${selectTimeOffViews(context)} WHERE t.id = ${timeOffId}`);
}

/** Returns one page of the time off that has not ended, of one coach if `membershipId` is given. */
export function listTimeOffViews(database, context, {membershipId, limit, cursor}) {
  return queryRows(
    database,
    sql`${selectTimeOffViews(context)}
        WHERE t.business_id = ${context.business.id} AND t.end_date >= ${context.today}
          ${membershipId ? sql`AND t.membership_id = ${membershipId}` : empty}
          ${cursor ? sql`AND (t.start_date, t.id) > (${cursor[0]}, ${cursor[1]})` : empty}
        ORDER BY t.start_date, t.id
        LIMIT ${limit + 1}`,
  );
}

/** Replaces any of the coach's time off that the dates overlap with one row that spans them all. */
export function mergeTimeOff(transaction, {business, now}, {membershipId, startDate, endDate}) {
  return queryRow(
    transaction,
    sql`WITH overlapping AS (
          DELETE FROM time_off
          WHERE membership_id = ${membershipId}
            AND start_date <= ${endDate} AND end_date >= ${startDate}
          RETURNING start_date, end_date
        )
        INSERT INTO time_off (business_id, membership_id, start_date, end_date, created_at)
        SELECT ${business.id}, ${membershipId}, least(min(start_date), ${startDate}),
          greatest(max(end_date), ${endDate}), ${now}
        FROM overlapping
        RETURNING id`,
  );
}

export function deleteTimeOff(transaction, timeOffId) {
  return queryRow(transaction, sql`DELETE FROM time_off WHERE id = ${timeOffId} RETURNING *`);
}

export function deleteCoachTimeOff(transaction, membershipId) {
  return executeStatement(
    transaction,
    sql`DELETE FROM time_off WHERE membership_id = ${membershipId}`,
  );
}
