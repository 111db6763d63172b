import {z} from 'zod';

import {invoiceResponseSchema} from '../invoices/invoiceResponses.js';

const discountSchema = invoiceResponseSchema.pick({
  discountType: true,
  discountValue: true,
  discountLabel: true,
});

export const savedDiscountResponseSchema = discountSchema.extend({
  id: z.string(),
  isSiblingDiscount: z.boolean(),
  studentCount: z.int(),
});

export const standingDiscountResponseSchema = discountSchema.extend({
  studentId: z.string(),
  endsOn: z.string().nullable(),
});
