import {assertKnownStudents} from '../students/studentAssertions.js';
import {getInvoicePage, matchBusinessInvoices} from './invoiceViewsSql.js';

export async function searchInvoices(database, context, query) {
  if (query.studentId) {
    await assertKnownStudents(database, context, [query.studentId], 'studentId');
  }
  return getInvoicePage(database, context.now, matchBusinessInvoices(context, query), query);
}
