import {isSameDiscount, NO_DISCOUNT, pickDiscount} from '@otterlane/domain/discounts';
import {convertOfferToSale, getDefaultDueDate} from '@otterlane/domain/invoiceTerms';
import {calculateInvoiceTotals} from '@otterlane/domain/invoiceTotals';
import {discountFieldsSchema, limitDiscountValue} from '@otterlane/domain/schemas/discounts';
import {invoiceItemSchema} from '@otterlane/domain/schemas/invoices';
import i18next from 'i18next';

export const BLANK_ITEM = {description: '', qty: 1, unitPriceCents: null};
export const BLANK_DISCOUNT = {discountType: 'PERCENT', discountValue: null, discountLabel: ''};

const DEFAULT_LESSON_COUNT = 4;

const itemAmountSchema = invoiceItemSchema.omit({description: true});
const discountSchema = limitDiscountValue(discountFieldsSchema);

export function buildPackageName(lessonCount) {
  return i18next.t('sales:generatedName', {lessonCount});
}

export function buildBlankOffer() {
  const lessonCount = DEFAULT_LESSON_COUNT;
  return {name: buildPackageName(lessonCount), lessonCount, priceCents: null, validityDays: null};
}

export function buildNewInvoiceValues({studentId = null, isSale}, today) {
  const sale = convertOfferToSale(buildBlankOffer());
  return {
    studentId,
    items: [isSale ? sale.item : BLANK_ITEM],
    packageTerms: isSale ? sale.packageTerms : null,
    dueDate: getDefaultDueDate(today),
    ...NO_DISCOUNT,
    saveAsStandingDiscount: false,
  };
}

export function buildDraftValues(draft) {
  const {studentId, items, packageTerms, dueDate} = draft;
  return {
    studentId,
    items,
    packageTerms,
    dueDate,
    ...pickDiscount(draft),
    saveAsStandingDiscount: false,
  };
}

/** Returns the totals of a half-filled form, leaving out an invalid item or discount. */
export function estimateTotals(values) {
  return calculateInvoiceTotals({
    items: values.items.filter(item => itemAmountSchema.safeParse(item).success),
    ...(discountSchema.safeParse(values).data ?? NO_DISCOUNT),
  });
}

/** True when the form has a discount that the student's next invoice would not start with. */
export function isOneOffDiscount(values, defaultDiscount) {
  return values.discountValue > 0 && !isSameDiscount(values, defaultDiscount);
}
