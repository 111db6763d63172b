import {empty, executeStatement, queryColumn, queryRow, queryRows, sql} from '../database/query.js';

export function findSeries(database, seriesId) {
  return queryRow(database, sql`SELECT * FROM series WHERE id = ${seriesId}`);
}

export function insertSeries(transaction, {business, now}, input) {
  return queryRow(
    transaction,
    sql`INSERT INTO series (business_id, student_ids, coach_membership_id, location,
          pattern_weekdays, start_time, duration_min, start_date, end_date, occurrences,
          skip_fifth_week, created_at)
        VALUES (${business.id}, ${input.studentIds}, ${input.coachMembershipId}, ${input.location},
          ${input.weekdays}, ${input.startTime}, ${input.durationMin}, ${input.startDate},
          ${input.endDate}, ${input.occurrences}, ${input.skipFifthWeek}, ${now})
        RETURNING *`,
  );
}

export function listUnfinishedSeries(database, businessId) {
  return queryRows(
    database,
    sql`SELECT * FROM series WHERE business_id = ${businessId} AND NOT is_finished`,
  );
}

export function updateSeriesProgress(transaction, progressRows) {
  return executeStatement(
    transaction,
    sql`UPDATE series
        SET generated_through = input."generatedThrough", generated_count = input."generatedCount",
          is_finished = input."isFinished"
        FROM json_to_recordset(${JSON.stringify(progressRows)}) AS input (
          id uuid, "generatedThrough" date, "generatedCount" integer, "isFinished" boolean
        )
        WHERE series.id = input.id`,
  );
}

/** Without `seriesId`, applies to every series of the business. An emptied series finishes. */
export function removeStudentFromSeries(transaction, {businessId, seriesId, studentId}) {
  return executeStatement(
    transaction,
    sql`UPDATE series
        SET student_ids = array_remove(student_ids, ${studentId}),
          is_finished = is_finished OR cardinality(student_ids) = 1
        WHERE business_id = ${businessId} AND ${studentId} = ANY (student_ids)
          ${seriesId ? sql`AND id = ${seriesId}` : empty}`,
  );
}

export function listPatternDates(database, seriesId, excludedSessionIds) {
  return queryColumn(
    database,
    sql`SELECT pattern_date FROM sessions
        WHERE series_id = ${seriesId} AND id <> ALL (${excludedSessionIds})`,
  );
}

export function listClosures(database, businessId) {
  return queryRows(database, sql`SELECT * FROM closures WHERE business_id = ${businessId}`);
}
