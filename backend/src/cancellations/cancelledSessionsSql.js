import {addMinutes} from '@otterlane/domain/dates';

import {executeStatement, queryColumn, sql} from '../database/query.js';

const FULL_RESTORE_WINDOW_MINUTES = 15;

/** The source is `{bulkCancellationId}`, `{closureId}`, or `{}` for sessions that are restored. */
export function updateCancellationSource(transaction, sessionIds, {bulkCancellationId, closureId}) {
  return executeStatement(
    transaction,
    sql`UPDATE sessions
        SET bulk_cancellation_id = ${bulkCancellationId},
          is_cancelled_by_closure = ${closureId !== undefined}
        WHERE id = ANY (${sessionIds})`,
  );
}

/** A condition that no closure `c` that meets `closureCondition` covers the session `s`. */
export function matchOutsideClosures(timezone, closureCondition) {
  return sql`NOT EXISTS (
    SELECT FROM closures c
    WHERE c.business_id = s.business_id AND ${closureCondition}
      AND (s.starts_at AT TIME ZONE ${timezone})::date BETWEEN c.start_date AND c.end_date
      AND (c.location IS NULL OR lower(c.location) = lower(s.location))
  )`;
}

/**
 * Returns the ids of the cancelled sessions that match `condition` and can be restored in bulk.
 * A session that has ended did not take place, and automatic marking would charge for it, so it
 * qualifies only just after its cancellation, when the user is correcting a mistake.
 */
export function listRestorableSessionIds(database, {now}, condition) {
  return queryColumn(
    database,
    sql`SELECT s.id FROM sessions s LEFT JOIN series ON series.id = s.series_id
        WHERE ${condition}
          AND (s.ends_at > ${now} OR s.cancelled_at > ${addMinutes(now, -FULL_RESTORE_WINDOW_MINUTES)})
          AND (series.cancelled_from IS NULL OR s.starts_at < series.cancelled_from)`,
  );
}

/** Returns the ids of the students on the sessions that match `condition`. */
export function listRosterStudentIds(database, condition) {
  return queryColumn(
    database,
    sql`SELECT DISTINCT r.student_id FROM sessions s JOIN session_students r ON r.session_id = s.id
        WHERE ${condition}`,
  );
}
