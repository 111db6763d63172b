import {empty, executeStatement, queryRows, sql} from '../database/query.js';

/** Each occurrence is `{seriesId, patternDate, date}`. */
export function insertSkippedOccurrences(transaction, occurrences) {
  return executeStatement(
    transaction,
    sql`INSERT INTO skipped_occurrences (series_id, pattern_date, date, location)
        SELECT series.id, input."patternDate", input.date, series.location
        FROM json_to_recordset(${JSON.stringify(occurrences)}) AS input (
          "seriesId" uuid, "patternDate" date, date date
        )
        JOIN series ON series.id = input."seriesId"
        ON CONFLICT (series_id, pattern_date)
        DO UPDATE SET date = excluded.date, location = excluded.location`,
  );
}

/** Returns the series row and the `patternDate` of each occurrence skipped within `closure`. */
export function listSkippedOccurrences(database, {businessId, startDate, endDate, location}) {
  return queryRows(
    database,
    sql`SELECT series.*, o.pattern_date
        FROM series JOIN skipped_occurrences o ON o.series_id = series.id
        WHERE series.business_id = ${businessId} AND cardinality(series.student_ids) > 0
          AND o.date BETWEEN ${startDate} AND ${endDate}
          ${location ? sql`AND lower(o.location) = lower(${location})` : empty}`,
  );
}

/** Call once the skipped occurrences have become the given sessions. */
export function deleteSkippedOccurrences(transaction, sessionIds) {
  return executeStatement(
    transaction,
    sql`DELETE FROM skipped_occurrences o USING sessions s
        WHERE s.id = ANY (${sessionIds})
          AND o.series_id = s.series_id AND o.pattern_date = s.pattern_date`,
  );
}
