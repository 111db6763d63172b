import {queryRows, sql} from '../database/query.js';

/** Lists the business's other active students who share a parent's email with the student. */
export function listSiblings(database, businessId, studentId) {
  return queryRows(
    database,
    sql`SELECT name FROM students
        WHERE business_id = ${businessId} AND NOT archived AND id <> ${studentId}
          AND id IN (
            SELECT other.student_id FROM parent_links own JOIN parent_links other USING (invite_email)
            WHERE own.student_id = ${studentId}
          )
        ORDER BY sort_name`,
  );
}
