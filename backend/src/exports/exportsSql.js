// Each statement selects one export. Its column names are the file's header.
import {getInstantRange} from '@otterlane/domain/dates';

import {selectCreditBalance} from '../credits/creditsSql.js';
import {raw, sql} from '../database/query.js';

function formatDollars(centsColumn) {
  return raw(`round(${centsColumn} / 100.0, 2)::text`);
}

// The first six columns are those of the import, so the file can be imported again.
function selectStudents({business, today}) {
  return sql`
    SELECT s.name AS "Name", s.birth_year AS "Birth year", parents.emails[1] AS "Parent email",
      s.notes AS "Notes", balance.remaining_credits AS "Lessons left",
      balance.earliest_expiry AS "Expires on", balance.owed_lessons AS "Lessons owed",
      array_to_string(parents.emails[2:], ' ') AS "Other parent emails",
      CASE WHEN s.archived THEN 'Yes' ELSE 'No' END AS "Archived", s.id AS "Student ID"
    FROM students s
    CROSS JOIN LATERAL (${selectCreditBalance('s.id', today)}) balance
    CROSS JOIN LATERAL (
      SELECT array_agg(invite_email ORDER BY created_at, invite_email) AS emails
      FROM parent_links WHERE student_id = s.id
    ) parents
    WHERE s.business_id = ${business.id}
    ORDER BY s.sort_name, s.id`;
}

function selectPackages({business}, {from, to}) {
  return sql`
    SELECT p.purchased_on AS "Bought on", s.name AS "Student", p.lessons_bought AS "Lessons bought",
      p.lessons_used AS "Lessons used", p.lessons_bought - p.lessons_used AS "Lessons unused",
      p.expires_on AS "Expires on", i.number AS "Invoice", s.id AS "Student ID"
    FROM credit_packages p
    JOIN students s ON s.id = p.student_id
    LEFT JOIN invoices i ON i.id = p.invoice_id
    WHERE s.business_id = ${business.id} AND p.purchased_on BETWEEN ${from} AND ${to}
    ORDER BY p.purchased_on, p.sequence_number`;
}

function selectAttendance({business}, {from, to}) {
  const {startsAt, endsAt} = getInstantRange(from, to, business.timezone);
  const localStart = sql`(s.starts_at AT TIME ZONE ${business.timezone})`;
  return sql`
    SELECT ${localStart}::date AS "Date", ${localStart}::time AS "Time", student.name AS "Student",
      CASE a.outcome WHEN 'NO_SHOW' THEN 'No-show' ELSE initcap(a.outcome) END AS "Outcome",
      coach.name AS "Coach", s.location AS "Pool", s.duration_min AS "Minutes",
      student.id AS "Student ID"
    FROM sessions s
    JOIN attendance a ON a.session_id = s.id
    JOIN students student ON student.id = a.student_id
    JOIN coaches coach ON coach.id = s.coach_membership_id
    WHERE s.business_id = ${business.id} AND s.starts_at >= ${startsAt} AND s.starts_at < ${endsAt}
    ORDER BY s.starts_at, s.id, student.sort_name`;
}

function selectInvoices({business}, {from, to}) {
  const {startsAt, endsAt} = getInstantRange(from, to, business.timezone);
  return sql`
    SELECT i.number AS "Number", coalesce(i.student_name, s.name) AS "Student",
      CASE i.status WHEN 'PAYMENT_CLAIMED' THEN 'To confirm' ELSE initcap(i.status) END AS "Status",
      (i.sent_at AT TIME ZONE ${business.timezone})::date AS "Sent on", i.due_date AS "Due on",
      (SELECT string_agg((item ->> 'qty') || ' × ' || (item ->> 'description'), '; ')
       FROM jsonb_array_elements(i.items) item) AS "Items",
      ${formatDollars('i.subtotal_cents')} AS "Subtotal (SGD)",
      ${formatDollars('i.discount_cents')} AS "Discount (SGD)", i.discount_label AS "Discount name",
      ${formatDollars('i.total_cents')} AS "Total (SGD)", i.gst_rate_percent AS "GST included (%)",
      i.received_on AS "Received on",
      CASE i.payment_method
        WHEN 'PAYNOW' THEN 'PayNow' WHEN 'BANK_TRANSFER' THEN 'Bank transfer'
        ELSE initcap(i.payment_method)
      END AS "Payment method",
      i.payment_ref AS "Payment reference", s.id AS "Student ID"
    FROM invoices i JOIN students s ON s.id = i.student_id
    WHERE i.business_id = ${business.id}
      AND i.sort_instant >= ${startsAt} AND i.sort_instant < ${endsAt}
    ORDER BY i.sort_instant, i.sequence_number`;
}

export const EXPORT_STATEMENTS = {
  students: selectStudents,
  packages: selectPackages,
  attendance: selectAttendance,
  invoices: selectInvoices,
};
