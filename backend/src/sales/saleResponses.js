import {z} from 'zod';

import {standingDiscountResponseSchema} from '../discounts/discountResponses.js';
import {staffInvoiceResponseSchema} from '../invoices/invoiceResponses.js';

export const packageOfferResponseSchema = z.object({
  id: z.string(),
  name: z.string(),
  lessonCount: z.int(),
  priceCents: z.int(),
  validityDays: z.int().nullable(),
});

const billedStudentSchema = z.object({
  studentId: z.string(),
  studentName: z.string(),
  hasParent: z.boolean(),
});

export const renewalPreviewSchema = billedStudentSchema.extend({
  remainingCredits: z.int(),
  owedLessons: z.int(),
  earliestExpiry: z.string().nullable(),
  unpaidCents: z.int(),
  isDue: z.boolean(),
  hasUpcomingSession: z.boolean(),
  siblingNames: z.array(z.string()),
  renewedFromPackageId: z.string().nullable(),
  pendingInvoiceId: z.string().nullable(),
  invoice: staffInvoiceResponseSchema
    .pick({
      items: true,
      packageTerms: true,
      discountType: true,
      discountValue: true,
      discountLabel: true,
      subtotalCents: true,
      discountCents: true,
      totalCents: true,
      dueDate: true,
    })
    .nullable(),
});

export const renewalResultSchema = z.object({
  sent: z.array(z.object({invoiceId: z.string(), studentId: z.string(), number: z.string()})),
  skipped: z.array(
    z.object({
      studentId: z.string(),
      reason: z.enum(['ALREADY_RENEWED', 'NOT_RENEWABLE', 'TOTAL_CHANGED']),
    }),
  ),
});

export const studentBillingSchema = billedStudentSchema.extend({
  standingDiscount: standingDiscountResponseSchema.nullable(),
  siblingNames: z.array(z.string()),
  renewal: renewalPreviewSchema,
});
