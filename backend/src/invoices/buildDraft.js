import {pickDiscount} from '@otterlane/domain/discounts';
import {calculateInvoiceTotals} from '@otterlane/domain/invoiceTotals';

/** Returns the editable fields of `source`, which is an input or an invoice, with their totals. */
export function buildDraft(source) {
  const {studentId, items, dueDate, packageTerms = null} = source;
  return {
    studentId,
    items,
    dueDate,
    packageTerms,
    ...pickDiscount(source),
    ...calculateInvoiceTotals(source),
  };
}

/** Returns a draft that takes over the kept package and the renewal of `voidInvoice`. */
export function buildReplacementDraft(voidInvoice, dueDate) {
  const {number, keptPackageId, renewedFromPackageId} = voidInvoice;
  return {
    ...buildDraft({...voidInvoice, dueDate}),
    keptPackageId,
    renewedFromPackageId,
    replacesNumber: number,
  };
}
