import {deleteInvoice} from './invoicesSql.js';
import {lockInvoice} from './lockInvoice.js';

export async function deleteDraft(transaction, context, invoiceId) {
  await lockInvoice(transaction, context, invoiceId, ['DRAFT']);
  await deleteInvoice(transaction, invoiceId);
  return {};
}
