import {queryRow, queryRows, sql} from '../database/query.js';

export function insertParentLink(transaction, studentId, email, now) {
  return queryRow(
    transaction,
    sql`INSERT INTO parent_links (student_id, invite_email, created_at)
        VALUES (${studentId}, ${email}, ${now})
        RETURNING id`,
  );
}

export function listParentLinks(database, studentId) {
  return queryRows(
    database,
    sql`SELECT l.*, nullif(u.name, '') AS parent_name
        FROM parent_links l LEFT JOIN users u ON u.id = l.parent_user_id
        WHERE l.student_id = ${studentId}
        ORDER BY l.created_at, l.invite_email`,
  );
}
