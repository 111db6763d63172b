import {getLocalDate} from '@otterlane/domain/dates';
import {calculateIncludedGstCents, GST_RATE_PERCENT} from '@otterlane/domain/invoiceTotals';

import {matchSearchWords} from '../database/matchSearchWords.js';
import {empty, queryRow, queryRows, sql} from '../database/query.js';
import {buildPage} from '../http/pagination.js';
import {matchStudentName} from '../students/studentsSql.js';

// What an invoice of the business `b` would record if it were sent now.
export const CURRENT_ISSUER = sql`jsonb_build_object(
  'name', b.name, 'address', b.address, 'phone', b.phone, 'uen', b.uen, 'gstNumber', b.gst_number,
  'payNowType', b.pay_now_type, 'payNowProxy', b.pay_now_proxy, 'timezone', b.timezone
)`;
export const CURRENT_GST_RATE = sql`
  CASE WHEN b.gst_number IS NOT NULL THEN ${GST_RATE_PERCENT}::integer END`;

const HAS_OLD_PAYEE = sql`i.issuer ->> 'payNowProxy' <> b.pay_now_proxy`;
// A claimed invoice is left out, because the parent may have paid the old account.
const IS_REISSUABLE = sql`i.status = 'SENT' AND ${HAS_OLD_PAYEE}`;

/**
 * Returns invoices with every field of invoiceResponseSchema. `clauses` follows the FROM clause,
 * and can refer to the invoice `i`, its student `s` and its business `b`.
 */
async function queryInvoiceViews(database, now, clauses) {
  const rows = await queryRows(
    database,
    sql`SELECT i.id, i.business_id, i.student_id, i.number, i.replaces_number, i.status, i.items,
          i.discount_type, i.discount_value, i.discount_label,
          i.subtotal_cents, i.discount_cents, i.total_cents, i.due_date,
          i.package_terms, i.renewed_from_package_id, i.kept_package_id,
          i.sent_at, i.claimed_at, i.claim_rejection_reason, i.voided_at,
          i.paid_at, i.payment_method, i.payment_ref, i.received_on,
          i.sort_instant, i.sequence_number, b.timezone,
          coalesce(i.student_name, s.name) AS student_name,
          coalesce(i.issuer, ${CURRENT_ISSUER}) AS issuer,
          CASE i.status WHEN 'DRAFT' THEN ${CURRENT_GST_RATE} ELSE i.gst_rate_percent END
            AS gst_rate_percent,
          i.status IN ('SENT', 'PAYMENT_CLAIMED') AND ${HAS_OLD_PAYEE} AS is_payee_outdated
        FROM invoices i
        JOIN students s ON s.id = i.student_id
        JOIN businesses b ON b.id = i.business_id
        ${clauses}`,
  );
  return rows.map(row => ({
    ...row,
    gstCents: calculateIncludedGstCents(row.totalCents, row.gstRatePercent ?? 0),
    isOverdue: row.status === 'SENT' && row.dueDate < getLocalDate(now, row.timezone),
  }));
}

export async function findInvoiceView(database, now, invoiceId) {
  const [invoice] = await queryInvoiceViews(database, now, sql`WHERE i.id = ${invoiceId}`);
  return invoice;
}

function createStatusCondition(status, today) {
  return status === 'OVERDUE'
    ? sql`i.status = 'SENT' AND i.due_date < ${today}`
    : sql`i.status = ${status}`;
}

function createSearchCondition(search, businessId) {
  return matchSearchWords(
    search,
    pattern => sql`(i.search_text LIKE ${pattern} OR i.student_id IN (
      SELECT id FROM students WHERE business_id = ${businessId} AND ${matchStudentName(pattern)}
    ))`,
  );
}

/** Returns one page of the invoices `i` that match `condition`, newest first. */
export async function getInvoicePage(database, now, condition, {limit, cursor}) {
  const newestFirst = sql`ORDER BY i.sort_instant DESC, i.sequence_number DESC`;
  // The inner query can read the index alone, so a search fetches only the rows that match.
  const invoices = await queryInvoiceViews(
    database,
    now,
    sql`WHERE i.id = ANY (ARRAY(
          SELECT i.id FROM invoices i
          WHERE ${condition}
            ${cursor ? sql`AND (i.sort_instant, i.sequence_number) < (${cursor[0]}, ${cursor[1]})` : empty}
          ${newestFirst} LIMIT ${limit + 1}
        ))
        ${newestFirst}`,
  );
  return buildPage(invoices, limit, invoice => [invoice.sortInstant, invoice.sequenceNumber]);
}

export function matchBusinessInvoices({business, today}, {status, studentId, search}) {
  return sql`i.business_id = ${business.id}
    ${status ? sql`AND ${createStatusCondition(status, today)}` : empty}
    ${studentId ? sql`AND i.student_id = ${studentId}` : empty}
    ${search ? sql`AND ${createSearchCondition(search, business.id)}` : empty}`;
}

export function listReissuableInvoices(database, {business, now}) {
  return queryInvoiceViews(
    database,
    now,
    sql`WHERE i.business_id = ${business.id} AND ${IS_REISSUABLE}
        ORDER BY i.sort_instant, i.sequence_number`,
  );
}

export function summarizeUnpaidInvoices(database, {business, today}) {
  return queryRow(
    database,
    sql`SELECT coalesce(sum(i.total_cents), 0) AS outstanding_cents,
          coalesce(sum(i.total_cents) FILTER (WHERE ${createStatusCondition('OVERDUE', today)}), 0)
            AS overdue_cents,
          count(*) FILTER (WHERE i.status = 'PAYMENT_CLAIMED') AS claimed_count,
          count(*) FILTER (WHERE ${IS_REISSUABLE}) AS reissuable_count
        FROM invoices i JOIN businesses b ON b.id = i.business_id
        WHERE i.business_id = ${business.id} AND i.status IN ('SENT', 'PAYMENT_CLAIMED')`,
  );
}
