import {insertDrafts, lockBilling} from '../invoices/invoicesSql.js';
import {sendDrafts} from '../invoices/sendDrafts.js';
import {assertKnownStudents} from '../students/studentAssertions.js';
import {lockStudents} from '../students/studentsSql.js';
import {previewRenewals} from './previewRenewals.js';
import {listCandidatesById} from './renewalsSql.js';

async function lockCandidates(transaction, context, studentIds) {
  await lockBilling(transaction, context.business.id);
  await assertKnownStudents(transaction, context, studentIds, 'renewals.studentId');
  await lockStudents(transaction, studentIds);
  return listCandidatesById(transaction, context, studentIds);
}

function findSkipReason(preview, request) {
  if (preview.pendingInvoiceId || preview.renewedFromPackageId !== request.renewedFromPackageId) {
    return 'ALREADY_RENEWED';
  }
  if (!preview.invoice) {
    return 'NOT_RENEWABLE';
  }
  const isTotalChanged =
    request.totalCents !== undefined && request.totalCents !== preview.invoice.totalCents;
  return isTotalChanged ? 'TOTAL_CHANGED' : null;
}

/** Sends an invoice for each of `renewals` that still matches its preview, and skips the others. */
export async function renewPackages(transaction, context, {renewals, offerId}) {
  const requestsByStudent = new Map(renewals.map(renewal => [renewal.studentId, renewal]));
  const candidates = await lockCandidates(transaction, context, [...requestsByStudent.keys()]);
  const previews = await previewRenewals(transaction, context, candidates, offerId);
  const results = previews.map(preview => ({
    ...preview,
    reason: findSkipReason(preview, requestsByStudent.get(preview.studentId)),
  }));

  const accepted = results.filter(({reason}) => !reason).map(({invoice}) => invoice);
  const drafts = await insertDrafts(transaction, context, accepted);
  const invoices = await sendDrafts(transaction, context, drafts);
  return {
    sent: invoices.map(({id, studentId, number}) => ({invoiceId: id, studentId, number})),
    skipped: results
      .filter(({reason}) => reason)
      .map(({studentId, reason}) => ({studentId, reason})),
  };
}
