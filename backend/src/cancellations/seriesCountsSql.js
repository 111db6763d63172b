import {executeStatement, queryColumn, queryRow, queryRows, sql} from '../database/query.js';

const CAN_ADD_REPLACEMENTS = sql`series.occurrences IS NOT NULL AND series.cancelled_from IS NULL
  AND cardinality(series.student_ids) > 0`;

export function endSeries(transaction, seriesId, cancelledFrom) {
  return executeStatement(
    transaction,
    sql`UPDATE series
        SET is_finished = true, cancelled_from = least(cancelled_from, ${cancelledFrom})
        WHERE id = ${seriesId}`,
  );
}

export async function countReplaceableSessions(database, sessionIds) {
  const {count} = await queryRow(
    database,
    sql`SELECT count(*) FROM sessions s JOIN series ON series.id = s.series_id
        WHERE s.id = ANY (${sessionIds}) AND ${CAN_ADD_REPLACEMENTS}`,
  );
  return count;
}

/** Adds `increment` to a series' generated_count once for each of its `sessions`. */
export function adjustGeneratedCounts(transaction, sessions, increment) {
  return executeStatement(
    transaction,
    sql`UPDATE series
        SET generated_count = generated_count + change.amount,
          is_finished = is_finished OR (generated_count + change.amount >= occurrences) IS TRUE
        FROM (
          SELECT id, count(*) * ${increment} AS amount
          FROM unnest(${sessions.map(session => session.seriesId)}::uuid[]) AS id GROUP BY id
        ) change
        WHERE series.id = change.id`,
  );
}

/** Lets the finished series that are below their count generate after `today`, and returns them. */
export function reopenSeries(transaction, seriesIds, today) {
  return queryRows(
    transaction,
    sql`UPDATE series
        SET is_finished = false, generated_through = greatest(generated_through, ${today})
        WHERE id = ANY (${seriesIds}) AND is_finished AND generated_count < occurrences
          AND ${CAN_ADD_REPLACEMENTS}
        RETURNING *`,
  );
}

/**
 * Returns the ids of the last sessions of each series, as many as it has above its count. Leaves
 * out one that has started, was moved on its own, or has a substitute or a make-up student.
 */
export function listSurplusSessionIds(database, seriesIds, now) {
  return queryColumn(
    database,
    sql`SELECT s.id
        FROM series CROSS JOIN LATERAL (
          SELECT * FROM sessions WHERE series_id = series.id AND NOT is_cancelled_by_closure
          ORDER BY pattern_date DESC
          LIMIT greatest(series.generated_count - series.occurrences, 0)
        ) s
        WHERE series.id = ANY (${seriesIds}) AND s.starts_at > ${now} AND NOT s.is_exception
          AND s.regular_coach_membership_id IS NULL
          AND ARRAY(SELECT student_id FROM session_students WHERE session_id = s.id)
            <@ series.student_ids`,
  );
}

/** Returns the ids that would follow their series' last occurrence if all were restored. */
export function listIdsBeyondOccurrenceCount(database, cancelledIds, unsavedSessions) {
  return queryColumn(
    database,
    sql`WITH candidates AS (
          SELECT id, series_id, pattern_date FROM sessions WHERE id = ANY (${cancelledIds})
          UNION ALL
          SELECT * FROM json_to_recordset(${JSON.stringify(unsavedSessions)}) AS (
            id uuid, "seriesId" uuid, "patternDate" date
          )
        ), ranked AS (
          SELECT *, rank() OVER (PARTITION BY series_id ORDER BY pattern_date) FROM candidates
        )
        SELECT ranked.id FROM ranked JOIN series ON series.id = ranked.series_id
        WHERE series.occurrences IS NOT NULL AND series.occurrences < ranked.rank + (
          SELECT count(*) FROM sessions s
          WHERE s.series_id = series.id AND s.pattern_date < ranked.pattern_date
            AND NOT s.is_cancelled_by_closure
        )`,
  );
}

export function deleteSessions(transaction, sessionIds) {
  return executeStatement(transaction, sql`DELETE FROM sessions WHERE id = ANY (${sessionIds})`);
}

/**
 * Moves generated_through back to the last session of each series that has reached its count, so
 * that a later replacement directly follows that session.
 */
export function rewindSeries(transaction, seriesIds) {
  return executeStatement(
    transaction,
    sql`WITH rewound AS (
          UPDATE series
          SET generated_through = (SELECT max(pattern_date) FROM sessions WHERE series_id = series.id)
          WHERE id = ANY (${seriesIds}) AND generated_count >= occurrences
          RETURNING id, generated_through
        )
        DELETE FROM skipped_occurrences o USING rewound
        WHERE o.series_id = rewound.id AND o.pattern_date > rewound.generated_through`,
  );
}
