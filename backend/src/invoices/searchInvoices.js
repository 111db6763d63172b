import {buildPage} from '../http/pagination.js';
import {assertKnownStudents} from '../students/studentAssertions.js';
import {listInvoiceViews} from './invoiceViewsSql.js';

export async function searchInvoices(database, context, query) {
  if (query.studentId) {
    await assertKnownStudents(database, context, [query.studentId], 'studentId');
  }
  const invoices = await listInvoiceViews(database, context, query);
  return buildPage(invoices, query.limit, row => [row.sortInstant, row.sequenceNumber]);
}
