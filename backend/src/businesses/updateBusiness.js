import {updateRecord} from '../database/updateRecord.js';
import {summarizeUnpaidInvoices} from '../invoices/invoiceViewsSql.js';
import {findBusiness} from './businessesSql.js';

/** `reissuableCount` counts the unpaid invoices that name an earlier PayNow proxy. */
export async function updateBusiness(transaction, context, input) {
  const {business, now} = context;
  const {autoMarkAttendance, ...changes} = input;
  if (autoMarkAttendance !== undefined) {
    const {autoMarkEnabledAt} = await findBusiness(transaction, business.id);
    changes.autoMarkEnabledAt = autoMarkAttendance ? (autoMarkEnabledAt ?? now) : null;
  }
  await updateRecord(transaction, 'businesses', business.id, changes);
  const {reissuableCount} = await summarizeUnpaidInvoices(transaction, context);
  return {...(await findBusiness(transaction, business.id)), reissuableCount};
}
