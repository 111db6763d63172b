import {executeStatement, queryRow, sql} from '../database/query.js';

function selectNoticeRows(rows) {
  return sql`jsonb_to_recordset(${JSON.stringify(rows)})
    AS notice (id uuid, "userId" uuid, email text, type text, payload jsonb)`;
}

export function insertNotifications(transaction, {business, now}, rows) {
  return executeStatement(
    transaction,
    sql`INSERT INTO notifications (id, user_id, business_id, type, payload, created_at)
        SELECT id, "userId", ${business.id}, type, payload, ${now} FROM ${selectNoticeRows(rows)}`,
  );
}

export function findNotification(database, notificationId) {
  return queryRow(database, sql`SELECT * FROM notifications WHERE id = ${notificationId}`);
}

export function insertOutgoingEmails(transaction, {business, now}, rows) {
  return executeStatement(
    transaction,
    sql`INSERT INTO outgoing_emails (id, business_id, recipient, type, payload, created_at)
        SELECT id, ${business.id}, email, type, payload, ${now} FROM ${selectNoticeRows(rows)}`,
  );
}

export function findOutgoingEmail(database, emailId) {
  return queryRow(database, sql`SELECT * FROM outgoing_emails WHERE id = ${emailId}`);
}

export function deleteQueuedReminderEmails(transaction, sessionIds) {
  return executeStatement(
    transaction,
    sql`DELETE FROM outgoing_emails
        WHERE type = 'REMINDER' AND payload ->> 'sessionId' = ANY (${sessionIds})`,
  );
}

export function deleteOutgoingEmail(database, emailId) {
  return executeStatement(database, sql`DELETE FROM outgoing_emails WHERE id = ${emailId}`);
}
