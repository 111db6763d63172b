import {z} from 'zod';

import {emailSchema, nameSchema} from './common.js';

export const SIGN_IN_CODE_LENGTH = 6;

export const requestCodeSchema = z.object({email: emailSchema});

export const verifyCodeSchema = z.object({
  email: emailSchema,
  code: z.string().trim().regex(/^\d+$/).length(SIGN_IN_CODE_LENGTH),
});

export const profileSchema = z.object({name: nameSchema});

export const updateUserSchema = profileSchema
  .extend({reminderLeadHours: z.literal([2, 24]).nullable()})
  .partial();
