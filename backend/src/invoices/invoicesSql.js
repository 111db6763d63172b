import {acquireBusinessLock} from '../database/acquireBusinessLock.js';
import {executeStatement, queryRow, queryRows, sql} from '../database/query.js';
import {CURRENT_GST_RATE, CURRENT_ISSUER} from './invoiceViewsSql.js';

/**
 * Serialises a business's writes to invoices and saved discounts. One lock for all of them rules
 * out deadlocks between invoices that refer to the same package. Take it before any student lock.
 */
export function lockBilling(transaction, businessId) {
  return acquireBusinessLock(transaction, 'billing', businessId);
}

export function findInvoice(database, invoiceId) {
  return queryRow(database, sql`SELECT * FROM invoices WHERE id = ${invoiceId}`);
}

export function insertDrafts(transaction, {business, now}, drafts) {
  return queryRows(
    transaction,
    sql`INSERT INTO invoices (
          business_id, created_at, student_id, items, discount_type, discount_value, discount_label,
          subtotal_cents, discount_cents, total_cents, due_date,
          package_terms, renewed_from_package_id, kept_package_id, replaces_number
        )
        SELECT ${business.id}::uuid, ${now}::timestamptz, *
        FROM jsonb_to_recordset(${JSON.stringify(drafts)}) AS (
          "studentId" uuid, items jsonb, "discountType" text, "discountValue" integer,
          "discountLabel" text, "subtotalCents" integer, "discountCents" integer,
          "totalCents" integer, "dueDate" date, "packageTerms" jsonb, "renewedFromPackageId" uuid,
          "keptPackageId" uuid, "replacesNumber" text
        )
        RETURNING *`,
  );
}

export function deleteInvoice(transaction, invoiceId) {
  return executeStatement(transaction, sql`DELETE FROM invoices WHERE id = ${invoiceId}`);
}

/** Reserves `count` consecutive numbers and returns the first. A rollback releases them. */
export async function reserveInvoiceNumbers(transaction, businessId, year, count) {
  const {lastNumber} = await queryRow(
    transaction,
    sql`INSERT INTO invoice_counters AS counter (business_id, year, last_number)
        VALUES (${businessId}, ${year}, ${count})
        ON CONFLICT (business_id, year)
          DO UPDATE SET last_number = counter.last_number + excluded.last_number
        RETURNING last_number`,
  );
  return lastNumber - count + 1;
}

/** Each of `invoices` has its `id` and new `number`. A zero total is PAID at once. */
export function markInvoicesSent(transaction, {now, today}, invoices) {
  return executeStatement(
    transaction,
    sql`UPDATE invoices i SET number = numbered.number, sent_at = ${now}, student_name = s.name,
          issuer = ${CURRENT_ISSUER}, gst_rate_percent = ${CURRENT_GST_RATE},
          status = CASE i.total_cents WHEN 0 THEN 'PAID' ELSE 'SENT' END,
          paid_at = CASE i.total_cents WHEN 0 THEN ${now}::timestamptz END,
          received_on = CASE i.total_cents WHEN 0 THEN ${today}::date END
        FROM students s, businesses b, unnest(
          ${invoices.map(({id}) => id)}::uuid[], ${invoices.map(({number}) => number)}::text[]
        ) AS numbered (id, number)
        WHERE i.id = numbered.id AND s.id = i.student_id AND b.id = i.business_id`,
  );
}

/** Records each invoice's package, if it still exists, as kept. */
export function markInvoicesVoid(transaction, invoiceIds, now) {
  return queryRows(
    transaction,
    sql`WITH voided AS (
          UPDATE invoices i SET status = 'VOID', voided_at = ${now},
            paid_at = NULL, received_on = NULL,
            kept_package_id = (SELECT id FROM credit_packages WHERE invoice_id = i.id)
          WHERE id = ANY (${invoiceIds})
          RETURNING *
        )
        SELECT * FROM voided ORDER BY sort_instant, sequence_number`,
  );
}

export function relinkKeptPackages(transaction, invoiceIds) {
  return executeStatement(
    transaction,
    sql`UPDATE credit_packages p SET invoice_id = i.id
        FROM invoices i WHERE i.id = ANY (${invoiceIds}) AND p.id = i.kept_package_id`,
  );
}

/** Finds the invoice or draft that replaces a void invoice, or bills its package or renewal. */
export function findReplacementInvoice(database, voidInvoice) {
  const {studentId, number, keptPackageId, renewedFromPackageId} = voidInvoice;
  return queryRow(
    database,
    sql`SELECT id FROM invoices
        WHERE student_id = ${studentId} AND status <> 'VOID' AND (
          replaces_number = ${number} OR kept_package_id = ${keptPackageId}
          OR renewed_from_package_id = ${renewedFromPackageId}
        )`,
  );
}

/** Finds the package that the invoice granted, or that a draft will relink. */
export function findInvoicePackage(database, {id, keptPackageId}) {
  return queryRow(
    database,
    sql`SELECT * FROM credit_packages WHERE invoice_id = ${id} OR id = ${keptPackageId}`,
  );
}
