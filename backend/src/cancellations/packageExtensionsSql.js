// A source is what cancelled the sessions: `{bulkCancellationId}` or `{closureId}`.
import {executeStatement, queryRow, queryRows, sql} from '../database/query.js';

function matchSource({bulkCancellationId, closureId}) {
  return closureId
    ? sql`e.closure_id = ${closureId}`
    : sql`e.bulk_cancellation_id = ${bulkCancellationId}`;
}

/** Selects the packages with an expiry that paid, or could have paid, for one of the sessions. */
export function selectExtendablePackageIds(sessionIds) {
  return sql`
    SELECT DISTINCT p.id
    FROM sessions s
    JOIN businesses b ON b.id = s.business_id
    JOIN session_students r ON r.session_id = s.id
    LEFT JOIN attendance a USING (session_id, student_id)
    JOIN credit_packages p USING (student_id)
    WHERE s.id = ANY (${sessionIds}) AND p.expires_on >= (s.starts_at AT TIME ZONE b.timezone)::date
      AND (p.has_credits OR p.id = a.credit_package_id)`;
}

/** Records the extension of each extendable package, and returns the expiry changes to save. */
export function insertPackageExtensions(transaction, source, sessionIds, extensionDays) {
  return queryRows(
    transaction,
    sql`INSERT INTO package_extensions
          (credit_package_id, bulk_cancellation_id, closure_id, previous_expires_on, expires_on)
        SELECT id, ${source.bulkCancellationId}, ${source.closureId}, expires_on,
          expires_on + ${extensionDays}::integer
        FROM credit_packages WHERE id IN (${selectExtendablePackageIds(sessionIds)})
        RETURNING credit_package_id, previous_expires_on, expires_on`,
  );
}

/** Each change is `{creditPackageId, previousExpiresOn, expiresOn}`, and enters the credit history. */
export function saveExpiryChanges(transaction, changes, now) {
  return executeStatement(
    transaction,
    sql`WITH change AS (
          SELECT * FROM json_to_recordset(${JSON.stringify(changes)}) AS (
            "creditPackageId" uuid, "previousExpiresOn" date, "expiresOn" date
          )
        ), updated_packages AS (
          UPDATE credit_packages SET expires_on = "expiresOn" FROM change WHERE id = "creditPackageId"
        )
        INSERT INTO package_corrections
          (credit_package_id, lesson_change, previous_expires_on, expires_on, created_at)
        SELECT "creditPackageId", 0, "previousExpiresOn", "expiresOn", ${now} FROM change`,
  );
}

/** Returns the source's extensions, each with the current state of its package. */
export function listPackageExtensions(database, {business}, source) {
  return queryRows(
    database,
    sql`SELECT e.credit_package_id, e.previous_expires_on, e.expires_on, p.student_id,
          p.expires_on AS current_expires_on,
          (
            SELECT (max(s.starts_at) AT TIME ZONE ${business.timezone})::date
            FROM attendance a JOIN sessions s ON s.id = a.session_id
            WHERE a.student_id = p.student_id AND a.credit_package_id = p.id
          ) AS last_paid_date
        FROM package_extensions e JOIN credit_packages p ON p.id = e.credit_package_id
        WHERE ${matchSource(source)}`,
  );
}

export function deletePackageExtensions(transaction, source, packageIds) {
  return executeStatement(
    transaction,
    sql`DELETE FROM package_extensions e
        WHERE ${matchSource(source)} AND e.credit_package_id = ANY (${packageIds})`,
  );
}

/** `extensionDays` is null when the source has no extension. */
export function summarizePackageExtensions(database, source) {
  return queryRow(
    database,
    sql`SELECT count(*) AS extended_package_count,
          max(e.expires_on - e.previous_expires_on) AS extension_days
        FROM package_extensions e WHERE ${matchSource(source)}`,
  );
}
