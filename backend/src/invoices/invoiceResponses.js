import {INVOICE_STATUSES, PAYMENT_METHODS} from '@otterlane/domain/schemas/invoices';
import {z} from 'zod';

import {businessResponseSchema} from '../businesses/businessResponses.js';
import {packageResponseSchema} from '../credits/creditResponses.js';

const issuerSchema = businessResponseSchema.pick({
  name: true,
  address: true,
  phone: true,
  uen: true,
  gstNumber: true,
  payNowType: true,
  payNowProxy: true,
  timezone: true,
});

/** What both staff and a linked parent can see of an invoice. */
export const invoiceResponseSchema = z.object({
  id: z.string(),
  businessId: z.string(),
  studentId: z.string(),
  studentName: z.string(),
  number: z.string().nullable(),
  replacesNumber: z.string().nullable(),
  status: z.enum(INVOICE_STATUSES),
  items: z.array(z.object({description: z.string(), qty: z.int(), unitPriceCents: z.int()})),
  discountType: z.enum(['NONE', 'PERCENT', 'FIXED']),
  discountValue: z.int(),
  discountLabel: z.string().nullable(),
  subtotalCents: z.int(),
  discountCents: z.int(),
  totalCents: z.int(),
  gstRatePercent: z.int().nullable(),
  gstCents: z.int(),
  issuer: issuerSchema,
  dueDate: z.string(),
  isOverdue: z.boolean(),
  isPayeeOutdated: z.boolean(),
  sentAt: z.string().nullable(),
  claimedAt: z.string().nullable(),
  claimRejectionReason: z.string().nullable(),
  paidAt: z.string().nullable(),
  paymentMethod: z.enum(PAYMENT_METHODS).nullable(),
  paymentRef: z.string().nullable(),
  receivedOn: z.string().nullable(),
  voidedAt: z.string().nullable(),
});

export const staffInvoiceResponseSchema = invoiceResponseSchema.extend({
  packageTerms: z.object({lessonCount: z.int(), validityDays: z.int().nullable()}).nullable(),
  renewedFromPackageId: z.string().nullable(),
  creditPackage: packageResponseSchema.nullable(),
  hasParent: z.boolean(),
});

export const invoiceSummaryResponseSchema = z.object({
  outstandingCents: z.int(),
  overdueCents: z.int(),
  claimedCount: z.int(),
  reissuableCount: z.int(),
});
