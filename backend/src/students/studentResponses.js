import {z} from 'zod';

import {packageResponseSchema} from '../credits/creditResponses.js';

export const studentNameSchema = z.object({id: z.string(), name: z.string()});

export const studentSummarySchema = studentNameSchema.extend({
  businessId: z.string(),
  birthYear: z.int().nullable(),
  notes: z.string(),
  archived: z.boolean(),
  remainingCredits: z.int(),
  owedLessons: z.int(),
  earliestExpiry: z.string().nullable(),
});

const parentLinkResponseSchema = z.object({
  id: z.string(),
  studentId: z.string(),
  parentUserId: z.string().nullable(),
  parentName: z.string().nullable(),
  inviteEmail: z.string(),
  invitedAt: z.string().nullable(),
  status: z.enum(['PENDING', 'LINKED']),
});

export const studentDetailSchema = studentSummarySchema.extend({
  packages: z.array(packageResponseSchema),
  parentLinks: z.array(parentLinkResponseSchema),
});

/** What a linked parent can see of a student. */
export const childDetailSchema = studentDetailSchema.pick({
  id: true,
  name: true,
  businessId: true,
  birthYear: true,
  archived: true,
  remainingCredits: true,
  owedLessons: true,
  earliestExpiry: true,
  packages: true,
});
