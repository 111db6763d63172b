import {addDays, getWeekStart} from '@otterlane/domain/dates';

import {selectWeekSessionCount} from '../assignment/availabilitySql.js';
import {matchSearchWords} from '../database/matchSearchWords.js';
import {empty, queryRow, queryRows, sql} from '../database/query.js';
import {matchDateRange, matchUpcomingSession} from '../scheduling/sessionViewsSql.js';

function selectTeamMembers(context) {
  return sql`
    SELECT coach.*, lower(name) AS sort_name, former_user_id IS NOT NULL AS has_left,
      array_position(ARRAY['INVITED', 'ACTIVE', 'DEACTIVATED'], status) AS status_rank,
      (${selectWeekSessionCount(context, getWeekStart(context.today))}) AS week_session_count,
      EXISTS (
        SELECT FROM time_off
        WHERE membership_id = coach.id AND ${context.today}::date BETWEEN start_date AND end_date
      ) AS is_on_time_off
    FROM coaches coach WHERE business_id = ${context.business.id}`;
}

/** Returns one page of invited, then active, then deactivated members, each group by name. */
export function listTeamMembers(database, context, {search, limit, cursor}) {
  const cursorCondition =
    cursor && sql`AND (status_rank, sort_name, id) > (${cursor[0]}, ${cursor[1]}, ${cursor[2]})`;
  return queryRows(
    database,
    sql`SELECT * FROM (${selectTeamMembers(context)}) member
        WHERE ${matchSearchWords(search, pattern => sql`sort_name || ' ' || email LIKE ${pattern}`)} ${cursorCondition ?? empty}
        ORDER BY status_rank, sort_name, id
        LIMIT ${limit + 1}`,
  );
}

function getMonthStart(date) {
  return `${date.slice(0, 'YYYY-MM'.length)}-01`;
}

export function findTeamMember(database, context, membershipId) {
  const {today, now} = context;
  const lastMonthEnd = addDays(getMonthStart(today), -1);
  const selectTaughtMinutes = (from, to) => sql`
    SELECT COALESCE(sum(s.duration_min), 0) FROM sessions s
    WHERE s.coach_membership_id = member.id AND s.status = 'COMPLETED'
      AND ${matchDateRange(context, {from, to})}`;
  return queryRow(
    database,
    sql`SELECT member.*,
          (
            SELECT count(*) FROM sessions s
            WHERE s.coach_membership_id = member.id AND ${matchUpcomingSession(now)}
          ) AS upcoming_session_count,
          json_build_object(
            'thisWeek', (${selectTaughtMinutes(getWeekStart(today), today)}),
            'thisMonth', (${selectTaughtMinutes(getMonthStart(today), today)}),
            'lastMonth', (${selectTaughtMinutes(getMonthStart(lastMonthEnd), lastMonthEnd)})
          ) AS taught_minutes
        FROM (${selectTeamMembers(context)}) member WHERE id = ${membershipId}`,
  );
}

/** Returns undefined when the business already has a membership with this email. */
export function insertInvitedMembership(transaction, {business, now}, {email, permissions}) {
  return queryRow(
    transaction,
    sql`INSERT INTO memberships
          (business_id, email, role, permissions, status, color_index, created_at)
        VALUES (${business.id}, ${email}, 'COACH', ${permissions}, 'INVITED',
          (SELECT max(color_index) + 1 FROM memberships WHERE business_id = ${business.id}), ${now})
        ON CONFLICT (business_id, email) WHERE former_user_id IS NULL DO NOTHING
        RETURNING *`,
  );
}

export function lockMembership(transaction, membershipId) {
  return queryRow(
    transaction,
    sql`SELECT * FROM memberships WHERE id = ${membershipId} FOR NO KEY UPDATE`,
  );
}
