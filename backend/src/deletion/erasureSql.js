import {executeStatement, queryRows, raw, sql} from '../database/query.js';

export function listErasableUsers(database, deletedBefore) {
  return queryRows(
    database,
    sql`SELECT * FROM users WHERE deleted_at <= ${deletedBefore} AND email <> ''`,
  );
}

export function listErasableBusinesses(database, closedBefore) {
  return queryRows(database, sql`SELECT id FROM businesses WHERE closed_at <= ${closedBefore}`);
}

// Only a coach's name is shown to others without their email, and only within their businesses.
function matchUserMention(jsonColumn, {id, email, name, deletedAt}) {
  const matchText = text =>
    sql`strpos(${raw(jsonColumn)}::text, nullif(${JSON.stringify(text).slice(1, -1)}, '')) > 0`;
  return sql`created_at <= ${deletedAt} AND (
    ${matchText(email)} OR (
      business_id IN (SELECT business_id FROM memberships WHERE former_user_id = ${id})
      AND ${matchText(name)}
    )
  )`;
}

/** Deletes other users' notices and stored responses that mention the user, then blanks the user. */
export function eraseUser(transaction, user) {
  return executeStatement(
    transaction,
    sql`WITH deleted_notifications AS (
          DELETE FROM notifications WHERE ${matchUserMention('payload', user)}
        ), deleted_emails AS (
          DELETE FROM outgoing_emails WHERE ${matchUserMention('payload', user)}
        ), deleted_keys AS (
          DELETE FROM idempotency_keys WHERE ${matchUserMention('response', user)}
        )
        UPDATE users SET email = '', name = '' WHERE id = ${user.id}`,
  );
}

/** The first statements remove the rows that no foreign key cascades to, or that block a cascade. */
export async function eraseBusiness(transaction, {id}) {
  const statements = [
    sql`DELETE FROM attendance WHERE student_id IN (SELECT id FROM students WHERE business_id = ${id})`,
    sql`DELETE FROM sessions WHERE business_id = ${id}`,
    sql`DELETE FROM invoices WHERE business_id = ${id}`,
    sql`DELETE FROM idempotency_keys WHERE business_id = ${id} OR strpos(response::text, ${id}) > 0`,
    sql`DELETE FROM businesses WHERE id = ${id}`,
  ];
  for (const statement of statements) {
    await executeStatement(transaction, statement);
  }
}
