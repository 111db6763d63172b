// Each `select` function returns a statement with `student_id`, `student_name`,
// `deduplication_key` and the columns that the alert's text needs.
import {addDays} from '@otterlane/domain/dates';

import {selectCreditBalance} from '../credits/creditsSql.js';
import {queryRows, sql} from '../database/query.js';

const EXPIRY_ALERT_DAYS = 7;

/**
 * The key is the newest package, so the alert repeats only after another purchase. Packages of one
 * lesson do not count, because an alert would follow each of them. A package that only settled owed
 * lessons gives no alert either, because the family has just bought it.
 */
export function selectLastCredits({business, today}) {
  return sql`
    SELECT s.id AS student_id, s.name AS student_name, newest.id::text AS deduplication_key,
      balance.earliest_expiry AS expires_on
    FROM students s,
      LATERAL (${selectCreditBalance('s.id', today)}) balance,
      LATERAL (
        SELECT id, created_at FROM credit_packages WHERE student_id = s.id AND lessons_bought > 1
        ORDER BY sequence_number DESC LIMIT 1
      ) newest
    WHERE s.business_id = ${business.id} AND NOT s.archived
      AND balance.remaining_credits = 1 AND EXISTS (
        SELECT FROM attendance
        WHERE student_id = s.id AND outcome <> 'EXCUSED' AND recorded_at >= newest.created_at
      )`;
}

/** The key is the expiry date, so an extended package gets an alert before its new date too. */
export function selectExpiringCredits({business, today}) {
  return sql`
    SELECT s.id AS student_id, s.name AS student_name, p.expires_on::text AS deduplication_key,
      p.expires_on, sum(p.lessons_bought - p.lessons_used) AS credit_count
    FROM students s JOIN credit_packages p ON p.student_id = s.id
    WHERE s.business_id = ${business.id} AND NOT s.archived AND p.has_credits
      AND p.expires_on BETWEEN ${today} AND ${addDays(today, EXPIRY_ALERT_DAYS)}
    GROUP BY s.id, p.expires_on`;
}

export function selectOverdueInvoices({business, today}) {
  return sql`
    SELECT s.id AS student_id, s.name AS student_name, i.id::text AS deduplication_key,
      i.id AS invoice_id, i.number, i.total_cents, i.due_date
    FROM invoices i JOIN students s ON s.id = i.student_id
    WHERE i.business_id = ${business.id} AND i.status = 'SENT' AND i.due_date < ${today}`;
}

/**
 * Records the rows of `alertsStatement` as sent, and returns those that were not recorded before.
 * The alert of a student without an invited parent stays due until there is one.
 */
export function claimBillingAlerts(transaction, type, alertsStatement) {
  // Rows are inserted in key order, so that two workers cannot deadlock.
  return queryRows(
    transaction,
    sql`WITH alerts AS (${alertsStatement}),
        claims AS (
          INSERT INTO sent_billing_alerts (student_id, type, deduplication_key)
          SELECT student_id, ${type}, deduplication_key FROM alerts
          WHERE EXISTS (
            SELECT FROM parent_links WHERE student_id = alerts.student_id AND invited_at IS NOT NULL
          )
          ORDER BY student_id, deduplication_key
          ON CONFLICT DO NOTHING
          RETURNING student_id, deduplication_key
        )
        SELECT * FROM alerts JOIN claims USING (student_id, deduplication_key)`,
  );
}
