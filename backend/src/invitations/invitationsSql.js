import {empty, executeStatement, queryRow, queryRows, sql} from '../database/query.js';

// An invitation is a membership or a parent link that no user has accepted. It shares that id.
const PENDING_INVITATIONS = sql`
  SELECT invitation.*, b.name AS business_name
  FROM (
    SELECT id, 'COACH' AS role, email, business_id, NULL AS student_name
    FROM memberships WHERE status = 'INVITED'
    UNION ALL
    SELECT l.id, 'PARENT', l.invite_email, s.business_id, s.name
    FROM parent_links l JOIN students s ON s.id = l.student_id
    WHERE l.parent_user_id IS NULL AND l.invited_at IS NOT NULL
  ) invitation
  JOIN businesses b ON b.id = invitation.business_id AND b.closed_at IS NULL`;

export function findInvitation(database, invitationId) {
  return queryRow(database, sql`${PENDING_INVITATIONS} WHERE invitation.id = ${invitationId}`);
}

export function listInvitations(database, email) {
  return queryRows(
    database,
    sql`${PENDING_INVITATIONS} WHERE invitation.email = ${email}
        ORDER BY b.name, invitation.student_name`,
  );
}

/** Accepts one of the user's invitations, or all of them when `invitationId` is omitted. */
export async function acceptInvitations(transaction, user, invitationId) {
  const idCondition = invitationId ? sql`AND id = ${invitationId}` : empty;
  await executeStatement(
    transaction,
    sql`UPDATE memberships SET user_id = ${user.id}, status = 'ACTIVE'
        WHERE email = ${user.email} AND status = 'INVITED' ${idCondition}`,
  );
  await executeStatement(
    transaction,
    sql`UPDATE parent_links SET parent_user_id = ${user.id}
        WHERE invite_email = ${user.email} AND parent_user_id IS NULL AND invited_at IS NOT NULL
          ${idCondition}`,
  );
}

export async function deleteInvitation(transaction, invitationId) {
  await executeStatement(
    transaction,
    sql`DELETE FROM memberships WHERE id = ${invitationId} AND status = 'INVITED'`,
  );
  await executeStatement(
    transaction,
    sql`DELETE FROM parent_links WHERE id = ${invitationId} AND parent_user_id IS NULL`,
  );
}

/** Stamps pending links as invited. Returns each with the existing user of its email, if any. */
export function markParentLinksInvited(transaction, parentLinkIds, now) {
  return queryRows(
    transaction,
    sql`UPDATE parent_links l SET invited_at = ${now}
        FROM students s
        WHERE l.id = ANY (${parentLinkIds}) AND l.parent_user_id IS NULL AND s.id = l.student_id
        RETURNING l.id, l.invite_email AS email, s.name AS student_name,
          (SELECT id FROM users WHERE email = l.invite_email AND deleted_at IS NULL) AS user_id`,
  );
}
