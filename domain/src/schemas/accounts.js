import {z} from 'zod';

import {createTextSchema, emailSchema, nameSchema} from './common.js';

export const SIGN_IN_CODE_LENGTH = 6;
export const REMINDER_LEAD_HOURS = [2, 24];
const MAX_DEVICE_TOKEN_LENGTH = 512;

export const requestCodeSchema = z.object({email: emailSchema});

export const verifyCodeSchema = z.object({
  email: emailSchema,
  code: z.string().trim().regex(/^\d+$/).length(SIGN_IN_CODE_LENGTH),
});

export const profileSchema = z.object({name: nameSchema});

export const updateUserSchema = profileSchema
  .extend({reminderLeadHours: z.literal(REMINDER_LEAD_HOURS).nullable()})
  .partial();

export const deviceTokenSchema = z.object({
  token: createTextSchema(MAX_DEVICE_TOKEN_LENGTH).min(1),
  platform: z.enum(['IOS', 'ANDROID']),
});
