import {OUTCOMES} from '@otterlane/domain/schemas/attendance';
import {z} from 'zod';

export const packageResponseSchema = z.object({
  id: z.string(),
  studentId: z.string(),
  lessonsBought: z.int(),
  lessonsUsed: z.int(),
  purchasedOn: z.string(),
  expiresOn: z.string().nullable(),
  invoiceId: z.string().nullable(),
});

export const creditHistoryEntrySchema = z.object({
  id: z.string(),
  type: z.enum([
    'PACKAGE_ADDED',
    'PACKAGE_CORRECTED',
    'EXPIRY_CHANGED',
    'PACKAGE_EXPIRED',
    ...OUTCOMES,
  ]),
  date: z.string(),
  creditChange: z.int(),
  balance: z.int(),
  expiresOn: z.string().nullable(),
  isOwed: z.boolean(),
});
