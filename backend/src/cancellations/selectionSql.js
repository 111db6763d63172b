// A selection is the output of previewBulkCancellationSchema: a session filter and its overrides.
import {addMinutes} from '@otterlane/domain/dates';
import {MAX_DURATION_MINUTES} from '@otterlane/domain/limits';

import {empty, queryRow, queryRows, sql} from '../database/query.js';
import {matchVisibleSessions} from '../scheduling/sessionViewsSql.js';
import {selectExtendablePackageIds} from './packageExtensionsSql.js';

const IS_MARKED = sql`EXISTS (SELECT FROM attendance WHERE session_id = s.id)`;

/** A condition that the session `s` is not cancelled and matches the filter. */
export function matchCancellableSessions(context, {startsAt, endsAt, location, coachMembershipId}) {
  // The lower bound on starts_at lets the index limit the scan.
  return sql`${matchVisibleSessions(context, coachMembershipId)} AND s.cancelled_at IS NULL
    AND s.starts_at < ${endsAt} AND s.ends_at > ${startsAt}
    AND s.starts_at > ${addMinutes(startsAt, -MAX_DURATION_MINUTES)}
    ${location ? sql`AND lower(s.location) = lower(${location})` : empty}`;
}

/** Returns `{id, isMarked}` for each session that matches the filter. */
export function listCancellableSessions(database, context, filter) {
  return queryRows(
    database,
    sql`SELECT s.id, ${IS_MARKED} AS is_marked
        FROM sessions s WHERE ${matchCancellableSessions(context, filter)}`,
  );
}

/** Returns one of `sessionIds` that the business does not have, or undefined. */
export async function findUnknownSessionId(database, businessId, sessionIds) {
  const row = await queryRow(
    database,
    sql`SELECT input.id FROM unnest(${sessionIds}::uuid[]) AS input (id)
        WHERE NOT EXISTS (SELECT FROM sessions WHERE id = input.id AND business_id = ${businessId})
        LIMIT 1`,
  );
  return row?.id;
}

/** Students are one family when the alphabetically first of their parents' emails is the same. */
export function countAffectedRecords(database, sessionIds) {
  return queryRow(
    database,
    sql`WITH affected_students AS (
          SELECT student_id, min(l.invite_email) AS parent_email, count(l.invited_at) AS parent_count
          FROM (
            SELECT DISTINCT student_id FROM session_students WHERE session_id = ANY (${sessionIds})
          ) roster
          LEFT JOIN parent_links l USING (student_id)
          GROUP BY student_id
        )
        SELECT count(*) AS student_count,
          count(DISTINCT coalesce(parent_email, student_id::text)) AS family_count,
          count(*) FILTER (WHERE parent_count = 0) AS unnotified_student_count,
          (SELECT count(*) FROM (${selectExtendablePackageIds(sessionIds)}) p) AS package_count
        FROM affected_students`,
  );
}
