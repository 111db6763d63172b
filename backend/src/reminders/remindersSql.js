import {addHours} from '@otterlane/domain/dates';
import {REMINDER_LEAD_HOURS} from '@otterlane/domain/schemas/accounts';

import {executeStatement, queryRows, sql} from '../database/query.js';

const MAX_LEAD_HOURS = Math.max(...REMINDER_LEAD_HOURS);

/**
 * Selects one row per linked parent and future session that matches `condition`, with the parent's
 * `children` in it. A child who has a mark or a reported absence needs no reminder.
 */
function selectUnsentReminders(now, condition) {
  return sql`
    SELECT u.id AS user_id, u.email, s.id AS session_id, s.starts_at, s.location,
      s.starts_at - make_interval(hours => u.reminder_lead_hours) AS remind_at,
      b.id AS business_id, b.name AS business_name, b.timezone,
      (SELECT name FROM coaches WHERE id = s.coach_membership_id) AS coach_name,
      json_agg(json_build_object('id', c.id, 'name', c.name) ORDER BY c.sort_name) AS children
    FROM sessions s
    JOIN businesses b ON b.id = s.business_id AND b.closed_at IS NULL
    JOIN session_students r ON r.session_id = s.id AND r.absence_reported_at IS NULL
    JOIN students c ON c.id = r.student_id
    JOIN parent_links l ON l.student_id = c.id
    JOIN users u ON u.id = l.parent_user_id AND u.reminder_lead_hours IS NOT NULL
    WHERE ${condition} AND s.starts_at > ${now} AND s.status IN ('SCHEDULED', 'RESCHEDULED')
      AND NOT EXISTS (SELECT FROM attendance WHERE session_id = s.id AND student_id = c.id)
      AND NOT EXISTS (
        SELECT FROM sent_reminders
        WHERE session_id = s.id AND starts_at = s.starts_at AND user_id = u.id
      )
    GROUP BY s.id, u.id, b.id`;
}

/** Includes a reminder that is due but not yet sent. */
export function listUnsentReminders(database, {user, now}, limit) {
  return queryRows(
    database,
    sql`${selectUnsentReminders(now, sql`u.id = ${user.id}`)}
        ORDER BY s.starts_at, s.id
        LIMIT ${limit}`,
  );
}

/** A condition on `businesses`: one of its sessions is near enough to have a due reminder. */
export function matchSessionWithinLeadTime(now) {
  return sql`EXISTS (
    SELECT FROM sessions
    WHERE business_id = businesses.id
      AND starts_at > ${now} AND starts_at <= ${addHours(now, MAX_LEAD_HOURS)}
  )`;
}

/** Records the business's due reminders as sent. Returns those that no other worker recorded. */
export function claimDueReminders(transaction, {business, now}) {
  const condition = sql`b.id = ${business.id} AND s.starts_at <= ${addHours(now, MAX_LEAD_HOURS)}`;
  // Rows are inserted in key order, so that two workers cannot deadlock.
  return queryRows(
    transaction,
    sql`WITH reminders AS (${selectUnsentReminders(now, condition)}),
        claims AS (
          INSERT INTO sent_reminders (session_id, starts_at, user_id)
          SELECT session_id, starts_at, user_id FROM reminders WHERE remind_at <= ${now}
          ORDER BY session_id, user_id
          ON CONFLICT DO NOTHING
          RETURNING session_id, user_id
        )
        SELECT * FROM reminders JOIN claims USING (session_id, user_id) ORDER BY starts_at`,
  );
}

export function deleteSentReminders(database, {startedBefore}) {
  return executeStatement(
    database,
    sql`DELETE FROM sent_reminders WHERE starts_at < ${startedBefore}`,
  );
}
