import {executeStatement, queryRow, queryRows, sql} from '../database/query.js';

/** Returns undefined when the student already has a link with this email. */
export function insertParentLink(transaction, studentId, email, now) {
  return queryRow(
    transaction,
    sql`INSERT INTO parent_links (student_id, invite_email, created_at)
        VALUES (${studentId}, ${email}, ${now})
        ON CONFLICT (student_id, invite_email) DO NOTHING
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

export function lockParentLinks(transaction, studentId) {
  return queryRows(
    transaction,
    sql`SELECT * FROM parent_links WHERE student_id = ${studentId} ORDER BY id FOR UPDATE`,
  );
}

/** Also deletes that parent's inbox rows and unsent email about the student, which give lesson times. */
export function deleteParentLink(transaction, {id, studentId, inviteEmail}) {
  const isAboutLink = sql`(payload->>'studentId' = ${studentId} OR payload->>'invitationId' = ${id})`;
  return executeStatement(
    transaction,
    sql`WITH deleted_notifications AS (
          DELETE FROM notifications
          WHERE user_id = (SELECT id FROM users WHERE email = ${inviteEmail} AND deleted_at IS NULL)
            AND payload->>'audience' = 'PARENT' AND ${isAboutLink}
        ), deleted_emails AS (
          DELETE FROM outgoing_emails
          WHERE recipient = ${inviteEmail} AND payload->>'audience' = 'PARENT' AND ${isAboutLink}
        )
        DELETE FROM parent_links WHERE id = ${id}`,
  );
}
