import {empty, queryRow, queryRows, sql} from '../database/query.js';
import {listRestorableSessionIds, matchOutsideClosures} from './cancelledSessionsSql.js';

const SELECT_BULK_CANCELLATIONS = sql`
  SELECT b.*, coach.name AS coach_name
  FROM bulk_cancellations b LEFT JOIN coaches coach ON coach.id = b.coach_membership_id`;

export function insertBulkCancellation(transaction, {business, now}, input, sessionIds) {
  return queryRow(
    transaction,
    sql`INSERT INTO bulk_cancellations (business_id, reason, location, coach_membership_id,
          created_at, starts_at, ends_at, session_count)
        SELECT ${business.id}, ${input.reason}, ${input.location}, ${input.coachMembershipId},
          ${now}, min(starts_at), max(ends_at), count(*)
        FROM sessions WHERE id = ANY (${sessionIds})
        RETURNING id`,
  );
}

export function findBulkCancellation(database, bulkCancellationId) {
  return queryRow(database, sql`${SELECT_BULK_CANCELLATIONS} WHERE b.id = ${bulkCancellationId}`);
}

/** Returns one page, newest first. */
export function listBulkCancellations(database, {business}, {limit, cursor}) {
  return queryRows(
    database,
    sql`${SELECT_BULK_CANCELLATIONS}
        WHERE b.business_id = ${business.id}
          ${cursor ? sql`AND b.sequence_number < ${cursor[0]}` : empty}
        ORDER BY b.sequence_number DESC
        LIMIT ${limit + 1}`,
  );
}

/** A condition that the session `s` is still cancelled by the bulk cancellation. */
export function matchBulkCancelledSessions(bulkCancellationId) {
  return sql`s.bulk_cancellation_id = ${bulkCancellationId}`;
}

export function listUndoableSessionIds(database, context, bulkCancellationId) {
  // A session that was active during an earlier closure had been kept on purpose.
  const isLaterClosure = sql`c.created_at >= s.cancelled_at`;
  const condition = sql`${matchBulkCancelledSessions(bulkCancellationId)}
    AND ${matchOutsideClosures(context.business.timezone, isLaterClosure)}`;
  return listRestorableSessionIds(database, context, condition);
}
