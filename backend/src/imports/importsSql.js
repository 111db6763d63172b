import {acquireBusinessLock} from '../database/acquireBusinessLock.js';
import {executeStatement, queryRows, sql} from '../database/query.js';

/** Serialises the imports of one business, so that the second of two sees the first's students. */
export function lockImports(transaction, businessId) {
  return acquireBusinessLock(transaction, 'import', businessId);
}

/** Returns one row per student and parent. A student with no parent has a null `parentEmail`. */
export function listStudentIdentities(database, businessId) {
  return queryRows(
    database,
    sql`SELECT s.name, l.invite_email AS parent_email
        FROM students s LEFT JOIN parent_links l ON l.student_id = s.id
        WHERE s.business_id = ${businessId}`,
  );
}

/** Inserts the students, and a link that is not yet invited for each `parentEmail`. */
export function insertImportedStudents(transaction, {business, now}, students) {
  return executeStatement(
    transaction,
    sql`WITH imported AS (
          SELECT * FROM json_to_recordset(${JSON.stringify(students)})
            AS (id uuid, name text, "birthYear" integer, notes text, "parentEmail" text)
        ), inserted_students AS (
          INSERT INTO students (id, business_id, name, birth_year, notes, created_at)
          SELECT id, ${business.id}, name, "birthYear", notes, ${now} FROM imported
        )
        INSERT INTO parent_links (student_id, invite_email, created_at)
        SELECT id, "parentEmail", ${now} FROM imported WHERE "parentEmail" IS NOT NULL`,
  );
}

export function listUninvitedParentLinks(database, businessId) {
  return queryRows(
    database,
    sql`SELECT l.id, l.invite_email
        FROM parent_links l JOIN students s ON s.id = l.student_id
        WHERE s.business_id = ${businessId} AND NOT s.archived AND l.invited_at IS NULL`,
  );
}
