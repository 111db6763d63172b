import {executeStatement, queryRows, raw, sql} from '../database/query.js';
import {createWholeWordPattern} from './createWholeWordPattern.js';

export function listErasableUsers(database, deletedBefore) {
  return queryRows(
    database,
    sql`SELECT * FROM users WHERE deleted_at <= ${deletedBefore} AND email <> ''`,
  );
}

export function listErasableBusinesses(database, closedBefore) {
  return queryRows(database, sql`SELECT id FROM businesses WHERE closed_at <= ${closedBefore}`);
}

// A name appears without its email only in a coach's businesses and in a parent's absence note.
function matchUserMention({id, email, name, deletedAt}, jsonColumn, hasAbsenceNote) {
  const json = raw(jsonColumn);
  const escapedName = JSON.stringify(name).slice(1, -1);
  return sql`created_at <= ${deletedAt} AND (
    strpos(${json}::text, ${email}) > 0
    OR (
      business_id IN (SELECT business_id FROM memberships WHERE former_user_id = ${id})
      OR ${hasAbsenceNote}
    ) AND ${json}::text ~ ${createWholeWordPattern([email, escapedName])}
  )`;
}

/** Deletes other users' notices and stored responses that mention the user, then blanks the user. */
export function eraseUser(transaction, user) {
  const noticeCondition = matchUserMention(user, 'payload', sql`type = 'ABSENCE_REPORTED'`);
  const responseCondition = matchUserMention(user, 'response', sql`route LIKE '%/sessions/%'`);
  return executeStatement(
    transaction,
    sql`WITH deleted_notifications AS (
          DELETE FROM notifications WHERE ${noticeCondition}
        ), deleted_emails AS (
          DELETE FROM outgoing_emails WHERE ${noticeCondition}
        ), deleted_keys AS (
          DELETE FROM idempotency_keys WHERE ${responseCondition}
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
