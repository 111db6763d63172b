import {empty, executeStatement, queryRow, queryRows, raw, sql} from '../database/query.js';

/** A one-row subquery with `remaining_credits`, `earliest_expiry` and `owed_lessons`. */
export function selectCreditBalance(studentIdColumn, today) {
  return sql`
    SELECT coalesce(sum(lessons_bought - lessons_used), 0) AS remaining_credits,
      min(expires_on) AS earliest_expiry,
      (SELECT count(*) FROM attendance WHERE student_id = ${raw(studentIdColumn)} AND is_owed)
        AS owed_lessons
    FROM credit_packages
    WHERE student_id = ${raw(studentIdColumn)} AND has_credits
      AND (expires_on IS NULL OR expires_on >= ${today})`;
}

export function findPackage(database, packageId) {
  return queryRow(database, sql`SELECT * FROM credit_packages WHERE id = ${packageId}`);
}

/** Returns the students' packages in purchase order. */
export function listPackages(database, studentIds, {withCreditsOnly = false} = {}) {
  return queryRows(
    database,
    sql`SELECT id, student_id, lessons_bought, lessons_used, purchased_on, expires_on, invoice_id
        FROM credit_packages
        WHERE student_id = ANY (${studentIds})
          ${withCreditsOnly ? sql`AND has_credits` : empty}
        ORDER BY purchased_on, sequence_number`,
  );
}

export function insertPackages(transaction, packages, now) {
  return queryRows(
    transaction,
    sql`INSERT INTO credit_packages
          (student_id, lessons_bought, purchased_on, expires_on, invoice_id, created_at)
        SELECT *, ${now}::timestamptz FROM json_to_recordset(${JSON.stringify(packages)}) AS (
          "studentId" uuid, "lessonsBought" integer, "purchasedOn" date, "expiresOn" date,
          "invoiceId" uuid
        )
        RETURNING id, student_id`,
  );
}

/** Leaves the lessons that the package paid for as owed. */
export async function deletePackage(transaction, {id, studentId}) {
  await executeStatement(
    transaction,
    sql`UPDATE attendance SET credit_package_id = NULL
        WHERE student_id = ${studentId} AND credit_package_id = ${id}`,
  );
  await executeStatement(transaction, sql`DELETE FROM credit_packages WHERE id = ${id}`);
}

export function insertPackageCorrection(transaction, previousPackage, correctedPackage, now) {
  return executeStatement(
    transaction,
    sql`INSERT INTO package_corrections
          (credit_package_id, lesson_change, previous_expires_on, expires_on, created_at)
        VALUES (${previousPackage.id},
          ${correctedPackage.lessonsBought - previousPackage.lessonsBought},
          ${previousPackage.expiresOn}, ${correctedPackage.expiresOn}, ${now})`,
  );
}

export async function findLastPaidLessonStart(database, {id, studentId}) {
  const {startsAt} = await queryRow(
    database,
    sql`SELECT max(s.starts_at) AS starts_at
        FROM attendance a JOIN sessions s ON s.id = a.session_id
        WHERE a.student_id = ${studentId} AND a.credit_package_id = ${id}`,
  );
  return startsAt;
}

/** Returns the students' marks that cost a credit, in lesson order. */
export function listChargedLessons(database, studentIds, {owedOnly}) {
  return queryRows(
    database,
    sql`SELECT a.id, a.student_id, a.credit_package_id, a.recorded_at, s.starts_at
        FROM attendance a JOIN sessions s ON s.id = a.session_id
        WHERE a.student_id = ANY (${studentIds})
          AND ${owedOnly ? sql`a.is_owed` : sql`a.outcome <> 'EXCUSED'`}
        ORDER BY s.starts_at, s.id`,
  );
}

export function saveLedgerChanges(transaction, {packages, lessons}) {
  return executeStatement(
    transaction,
    sql`WITH updated_packages AS (
          UPDATE credit_packages p SET lessons_used = change.lessons_used
          FROM unnest(
            ${packages.map(({id}) => id)}::uuid[],
            ${packages.map(({lessonsUsed}) => lessonsUsed)}::integer[]
          ) AS change (id, lessons_used)
          WHERE p.id = change.id
        )
        UPDATE attendance a SET credit_package_id = change.credit_package_id
        FROM unnest(
          ${lessons.map(({id}) => id)}::uuid[],
          ${lessons.map(({creditPackageId}) => creditPackageId)}::uuid[]
        ) AS change (id, credit_package_id)
        WHERE a.id = change.id`,
  );
}
