import {executeStatement, queryRows, raw, sql} from '../database/query.js';
import {createWholeWordPattern} from './createWholeWordPattern.js';

/** Removes the user's email and name from the free text on the records of their children. */
export function redactChildRecords(transaction, {id, email, name}) {
  const referencePattern = createWholeWordPattern([email, name]);
  // In a sentence, a one-word name such as May or Will can be an ordinary word.
  const pattern = createWholeWordPattern([email, name.includes(' ') && name]);
  const redactColumn = (column, columnPattern = pattern) =>
    sql`${raw(column)} = regexp_replace(${raw(column)}, ${columnPattern}, '[deleted]', 'gi')`;
  return executeStatement(
    transaction,
    sql`WITH children AS (
          SELECT student_id FROM parent_links WHERE parent_user_id = ${id}
        ), redacted_students AS (
          UPDATE students SET ${redactColumn('notes')}
          WHERE id IN (TABLE children) AND notes ~* ${pattern}
        ), redacted_absences AS (
          UPDATE session_students SET ${redactColumn('absence_note')}
          WHERE student_id IN (TABLE children) AND absence_note ~* ${pattern}
        )
        UPDATE invoices
        SET ${redactColumn('payment_ref', referencePattern)}, ${redactColumn('claim_rejection_reason')}
        WHERE student_id IN (TABLE children)
          AND (payment_ref ~* ${referencePattern} OR claim_rejection_reason ~* ${pattern})`,
  );
}

/** Deletes the user's tokens, parent links, invitations and messages. Returns the device tokens. */
export function deleteUserRecords(transaction, {id, email}) {
  return queryRows(
    transaction,
    sql`WITH deleted_tokens AS (DELETE FROM access_tokens WHERE user_id = ${id}),
          deleted_codes AS (DELETE FROM sign_in_codes WHERE email = ${email}),
          deleted_links AS (DELETE FROM parent_links WHERE invite_email = ${email}),
          deleted_invitations AS (
            DELETE FROM memberships WHERE email = ${email} AND status = 'INVITED'
          ),
          deleted_notifications AS (DELETE FROM notifications WHERE user_id = ${id}),
          deleted_emails AS (DELETE FROM outgoing_emails WHERE recipient = ${email}),
          deleted_keys AS (DELETE FROM idempotency_keys WHERE user_id = ${id})
        DELETE FROM device_tokens WHERE user_id = ${id} RETURNING token`,
  );
}

/** The rows stay, because past sessions refer to them. */
export function detachMemberships(transaction, userId) {
  return executeStatement(
    transaction,
    sql`UPDATE memberships
        SET user_id = NULL, former_user_id = ${userId}, email = '', status = 'DEACTIVATED',
          is_transfer_offered = false
        WHERE user_id = ${userId} OR former_user_id = ${userId}`,
  );
}
