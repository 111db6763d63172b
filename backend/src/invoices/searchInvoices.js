import {createNotFoundError} from '../http/ApiError.js';
import {buildPage} from '../http/pagination.js';
import {listStudentsById} from '../students/studentsSql.js';
import {listInvoiceViews} from './invoiceViewsSql.js';

export async function searchInvoices(database, context, query) {
  if (query.studentId) {
    const [student] = await listStudentsById(database, context.business.id, [query.studentId]);
    if (!student) {
      throw createNotFoundError('studentId', query.studentId);
    }
  }
  const invoices = await listInvoiceViews(database, context, query);
  return buildPage(invoices, query.limit, row => [row.sortInstant, row.sequenceNumber]);
}
