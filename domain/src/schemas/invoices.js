import {z} from 'zod';

import {calculateSubtotalCents} from '../invoiceTotals.js';
import {
  MAX_INVOICE_ITEMS,
  MAX_INVOICE_TOTAL_CENTS,
  MAX_ITEM_QUANTITY,
  MAX_VALIDITY_DAYS,
} from '../limits.js';
import {allowBlank, createTextSchema, dateSchema, describeRule, idSchema} from './common.js';
import {lessonCountSchema} from './credits.js';
import {discountFieldsSchema, limitDiscountValue} from './discounts.js';

export const INVOICE_STATUSES = ['DRAFT', 'SENT', 'PAYMENT_CLAIMED', 'PAID', 'VOID'];
export const INVOICE_FILTERS = ['DRAFT', 'SENT', 'OVERDUE', 'PAYMENT_CLAIMED', 'PAID', 'VOID'];
export const PAYMENT_METHODS = ['PAYNOW', 'CASH', 'BANK_TRANSFER', 'OTHER'];

export const priceCentsSchema = z
  .int()
  .refine(
    cents => cents >= 0 && cents <= MAX_INVOICE_TOTAL_CENTS,
    describeRule('AMOUNT_RANGE', `expected 0 to ${MAX_INVOICE_TOTAL_CENTS} cents`),
  );

export const invoiceItemSchema = z.object({
  description: createTextSchema(200).min(1),
  qty: z.int().min(1).max(MAX_ITEM_QUANTITY),
  unitPriceCents: priceCentsSchema,
});

export const packageTermsSchema = z.object({
  lessonCount: lessonCountSchema,
  validityDays: z.int().min(1).max(MAX_VALIDITY_DAYS).nullable().default(null),
});

const invoiceFieldsSchema = discountFieldsSchema.extend({
  studentId: idSchema,
  items: z
    .array(invoiceItemSchema)
    .min(1)
    .max(MAX_INVOICE_ITEMS)
    .refine(
      items => calculateSubtotalCents(items) <= MAX_INVOICE_TOTAL_CENTS,
      describeRule('INVOICE_TOO_LARGE', `expected at most ${MAX_INVOICE_TOTAL_CENTS} cents in all`),
    ),
  dueDate: dateSchema,
  packageTerms: packageTermsSchema.nullish(),
  saveAsStandingDiscount: z.boolean().optional(),
  sendNow: z.boolean().optional(),
});

export const createInvoiceSchema = limitDiscountValue(
  invoiceFieldsSchema.extend({
    discountType: discountFieldsSchema.shape.discountType.default('NONE'),
    discountValue: discountFieldsSchema.shape.discountValue.default(0),
  }),
);

/** The server merges these changes into the draft and checks it with createInvoiceSchema. */
export const updateInvoiceSchema = invoiceFieldsSchema.partial();

export const voidInvoiceSchema = z.object({keepPackage: z.boolean().default(false)});

export const markPaidSchema = z.object({
  paymentMethod: z.enum(PAYMENT_METHODS),
  paymentRef: allowBlank(createTextSchema(120)),
  receivedOn: allowBlank(dateSchema),
});

export const rejectClaimSchema = z.object({reason: createTextSchema(300).min(1)});
