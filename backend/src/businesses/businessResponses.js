import {z} from 'zod';

export const businessResponseSchema = z.object({
  id: z.string(),
  name: z.string(),
  currency: z.literal('SGD'),
  payNowType: z.enum(['UEN', 'MOBILE']),
  payNowProxy: z.string(),
  timezone: z.string(),
  ownerUserId: z.string(),
  address: z.string().nullable(),
  phone: z.string().nullable(),
  uen: z.string().nullable(),
  gstNumber: z.string().nullable(),
  autoMarkAttendance: z.boolean(),
  createdAt: z.string(),
});

export const updatedBusinessResponseSchema = businessResponseSchema.extend({
  reissuableCount: z.int(),
});

export const setupProgressResponseSchema = z.object({
  firstStudentId: z.string().nullable(),
  hasPackage: z.boolean(),
  hasSession: z.boolean(),
});
