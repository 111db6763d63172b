import {empty, executeStatement, queryColumn, queryRow, sql} from '../database/query.js';
import {
  listSessionViews,
  matchDateRange,
  matchUnendedSession,
  matchUpcomingSession,
} from '../scheduling/sessionViewsSql.js';
import {matchSessionDuringTimeOff} from './timeOffSql.js';

function selectSessionIds(condition) {
  return sql`SELECT s.id FROM sessions s WHERE ${condition}`;
}

function listSessionIds(database, condition) {
  return queryColumn(database, selectSessionIds(condition));
}

export function filterBusinessSessionIds(database, {business}, sessionIds) {
  return listSessionIds(
    database,
    sql`s.business_id = ${business.id} AND s.id = ANY (${sessionIds})`,
  );
}

/** The sessions that the coach is still to teach, within `dateRange` if it is given. */
export function listUpcomingSessionIds(database, context, membershipId, dateRange) {
  return listSessionIds(
    database,
    sql`s.coach_membership_id = ${membershipId} AND ${matchUpcomingSession(context.now)}
      ${dateRange ? sql`AND ${matchDateRange(context, dateRange)}` : empty}`,
  );
}

/** The upcoming sessions within `dateRange` that a substitute teaches for the coach. */
export function listSubstitutedSessionIds(database, context, membershipId, dateRange) {
  return listSessionIds(
    database,
    sql`s.regular_coach_membership_id = ${membershipId} AND ${matchUpcomingSession(context.now)}
      AND ${matchDateRange(context, dateRange)}`,
  );
}

/** Includes cancelled sessions, which can be restored, and those that have a substitute. */
export function listHandoverSessionIds(database, {now}, membershipId) {
  return listSessionIds(
    database,
    sql`(s.coach_membership_id = ${membershipId} OR s.regular_coach_membership_id = ${membershipId})
      AND s.status <> 'COMPLETED' AND ${matchUnendedSession(now)}`,
  );
}

/** Stores the coaches of locked records without setting `changed_at`. */
export function updateCoachColumns(transaction, sessions) {
  return executeStatement(
    transaction,
    sql`UPDATE sessions s
        SET coach_membership_id = input."coachMembershipId",
          regular_coach_membership_id = input."regularCoachMembershipId",
          version = s.version + (s.coach_membership_id <> input."coachMembershipId")::integer
        FROM json_to_recordset(${JSON.stringify(sessions)})
          AS input (id uuid, "coachMembershipId" uuid, "regularCoachMembershipId" uuid)
        WHERE s.id = input.id`,
  );
}

export function replaceSeriesCoach(transaction, membershipId, replacementId) {
  return executeStatement(
    transaction,
    sql`UPDATE series SET coach_membership_id = ${replacementId}
        WHERE coach_membership_id = ${membershipId}`,
  );
}

// Starting from each absence limits the scan to the absent coach's sessions during it.
function matchBusinessUncoveredSessions(context) {
  const {business, today, now} = context;
  const unnestSessionIds = condition => sql`unnest(ARRAY(${selectSessionIds(condition)}))`;
  const isDuringTimeOff = sql`s.coach_membership_id = t.membership_id
    AND ${matchSessionDuringTimeOff(context)}`;
  const isAfterDeactivation = sql`s.coach_membership_id = m.id AND ${matchUpcomingSession(now)}`;
  return sql`s.id = ANY (ARRAY(
    SELECT ${unnestSessionIds(isDuringTimeOff)} FROM time_off t
    WHERE t.business_id = ${business.id} AND t.end_date >= ${today}
    UNION
    SELECT ${unnestSessionIds(isAfterDeactivation)} FROM memberships m
    WHERE m.business_id = ${business.id} AND m.status = 'DEACTIVATED'
  ))`;
}

export function listUncoveredSessions(database, context, pageQuery) {
  return listSessionViews(database, context, matchBusinessUncoveredSessions(context), pageQuery);
}

export function summarizeUncoveredSessions(database, context) {
  return queryRow(
    database,
    sql`SELECT count(*) AS session_count, min(s.starts_at) AS first_starts_at
        FROM sessions s WHERE ${matchBusinessUncoveredSessions(context)}`,
  );
}
