import {z} from 'zod';

import {MAX_LESSONS_PER_PACKAGE} from '../limits.js';
import {allowBlank, dateSchema, describeRule} from './common.js';

export const lessonCountSchema = z.int().min(1).max(MAX_LESSONS_PER_PACKAGE);

export const createPackageSchema = z
  .object({
    lessonsBought: lessonCountSchema,
    purchasedOn: allowBlank(dateSchema),
    expiresOn: allowBlank(dateSchema),
  })
  .refine(
    ({purchasedOn, expiresOn}) => !purchasedOn || !expiresOn || expiresOn >= purchasedOn,
    describeRule('EXPIRY_BEFORE_PURCHASE', 'expected a date on or after purchasedOn', 'expiresOn'),
  );

export const correctPackageSchema = z.object({
  lessonsBought: lessonCountSchema.optional(),
  expiresOn: allowBlank(dateSchema),
});
