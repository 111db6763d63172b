import {getPackageExpiry, getValidityStart} from '@otterlane/domain/invoiceTerms';

import {addPackages} from '../credits/addPackages.js';
import {listPackages} from '../credits/creditsSql.js';
import {markInvoicesSent, relinkKeptPackages, reserveInvoiceNumbers} from './invoicesSql.js';
import {describeSentInvoice} from './invoiceNotices.js';
import {notifyInvoiceParents} from './notifyInvoiceParents.js';

async function assignNumbers(transaction, {business, today}, drafts) {
  const year = today.slice(0, 'YYYY'.length);
  const firstNumber = await reserveInvoiceNumbers(transaction, business.id, year, drafts.length);
  return drafts.map((draft, index) => ({
    ...draft,
    number: `INV-${year}-${String(firstNumber + index).padStart(4, '0')}`,
  }));
}

async function grantPackages(transaction, context, invoices) {
  const relinkingIds = invoices.filter(invoice => invoice.keptPackageId).map(({id}) => id);
  await relinkKeptPackages(transaction, relinkingIds);

  const studentIds = invoices.map(invoice => invoice.studentId);
  const openPackages = await listPackages(transaction, studentIds, {withCreditsOnly: true});
  const openPackagesById = new Map(openPackages.map(row => [row.id, row]));
  const packages = invoices
    .filter(invoice => invoice.packageTerms && !invoice.keptPackageId)
    .map(({id, studentId, packageTerms, renewedFromPackageId}) => ({
      studentId,
      invoiceId: id,
      lessonsBought: packageTerms.lessonCount,
      expiresOn: getPackageExpiry(
        packageTerms,
        getValidityStart(context.today, openPackagesById.get(renewedFromPackageId)),
      ),
    }));
  await addPackages(transaction, context, packages);
}

/**
 * Numbers and locks stored `drafts`, grants their packages and notifies the parents, in a number of
 * statements that does not depend on their count. The caller holds the billing lock.
 */
export async function sendDrafts(transaction, context, drafts) {
  const invoices = await assignNumbers(transaction, context, drafts);
  await markInvoicesSent(transaction, context, invoices);
  await grantPackages(transaction, context, invoices);
  await notifyInvoiceParents(transaction, context, invoices, describeSentInvoice);
  return invoices;
}
