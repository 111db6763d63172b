import {listUniqueValues} from '@otterlane/domain/collections';

import {queryRow, queryRows, sql} from '../database/query.js';
import {
  HAS_COACH_CONFLICT,
  matchDateRange,
  matchUncoveredSession,
} from '../scheduling/sessionViewsSql.js';

export function findCoach(database, businessId, membershipId) {
  return queryRow(
    database,
    sql`SELECT * FROM coaches WHERE business_id = ${businessId} AND id = ${membershipId}`,
  );
}

export function findOwner(database, businessId) {
  return queryRow(
    database,
    sql`SELECT * FROM coaches WHERE business_id = ${businessId} AND role = 'OWNER'`,
  );
}

export function listActiveCoachNames(database, businessId) {
  return queryRows(
    database,
    sql`SELECT id, name, color_index FROM coaches
        WHERE business_id = ${businessId} AND status = 'ACTIVE' ORDER BY lower(name), id`,
  );
}

export function listCoachesById(database, membershipIds) {
  return queryRows(
    database,
    sql`SELECT * FROM coaches WHERE id = ANY (${listUniqueValues(membershipIds)})
        ORDER BY lower(name), id`,
  );
}

/** Lists each active coach, and any other with a session in the range, with their session counts. */
export function listCoachWorkloads(database, context, {from, to}) {
  const businessId = context.business.id;
  return queryRows(
    database,
    sql`SELECT coach.id, coach.name, coach.status, coach.color_index, workload.*,
          EXISTS (
            SELECT FROM time_off
            WHERE membership_id = coach.id AND start_date <= ${to} AND end_date >= ${from}
          ) AS has_time_off
        FROM coaches coach
        CROSS JOIN LATERAL (
          SELECT count(*) AS session_count,
            count(*) FILTER (WHERE ${HAS_COACH_CONFLICT}) AS conflict_count,
            count(*) FILTER (WHERE ${matchUncoveredSession(context)}) AS uncovered_count,
            COALESCE(array_agg(DISTINCT s.location), '{}') AS locations
          FROM sessions s
          WHERE s.coach_membership_id = coach.id AND s.cancelled_at IS NULL
            AND ${matchDateRange(context, {from, to})}
        ) workload
        WHERE coach.business_id = ${businessId}
          AND (coach.status = 'ACTIVE' OR workload.session_count > 0)
        ORDER BY lower(coach.name), coach.id`,
  );
}
