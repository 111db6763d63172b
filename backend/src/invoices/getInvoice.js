import {createNotFoundError} from '../http/ApiError.js';
import {listParentRecipients} from '../notifications/recipientsSql.js';
import {invoiceResponseSchema} from './invoiceResponses.js';
import {findInvoicePackage} from './invoicesSql.js';
import {findInvoiceView} from './invoiceViewsSql.js';

export async function getInvoice(database, context, invoiceId) {
  const invoice = await findInvoiceView(database, context.now, invoiceId);
  if (!invoice) {
    throw createNotFoundError('invoiceId', invoiceId);
  }
  if (context.isParent) {
    return invoiceResponseSchema.parse(invoice);
  }
  const creditPackage = await findInvoicePackage(database, invoice);
  const parents = await listParentRecipients(database, [invoice.studentId]);
  return {...invoice, creditPackage: creditPackage ?? null, hasParent: parents.length > 0};
}
