import {empty, sql} from '../database/query.js';
import {queryInvoiceViews} from '../invoices/invoiceViewsSql.js';

/** Lists the issued invoices of the user's linked children at every school, newest first. */
export function listFamilyInvoices(database, {user, now}, {status, limit, cursor}) {
  return queryInvoiceViews(
    database,
    now,
    sql`WHERE i.student_id IN (SELECT student_id FROM parent_links WHERE parent_user_id = ${user.id})
          AND i.status <> 'DRAFT' AND b.closed_at IS NULL
          ${status ? sql`AND i.status = ${status}` : empty}
          ${cursor ? sql`AND (i.sort_instant, i.sequence_number) < (${cursor[0]}, ${cursor[1]})` : empty}
        ORDER BY i.sort_instant DESC, i.sequence_number DESC
        LIMIT ${limit + 1}`,
  );
}
