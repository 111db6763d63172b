import {z} from 'zod';

const importErrorSchema = z.object({
  row: z.int(),
  // `column` is the header and `field` is its key. Both are null for an error in the whole row.
  column: z.string().nullable(),
  field: z.string().nullable(),
  value: z.string(),
  message: z.string(),
});

const importRowSchema = z.object({
  row: z.int(),
  result: z.enum(['NEW', 'SKIPPED', 'INVALID']),
  name: z.string(),
  birthYear: z.int().nullish(),
  parentEmail: z.string().nullish(),
  notes: z.string().optional(),
  lessonsLeft: z.int().nullish(),
  expiresOn: z.string().nullish(),
});

export const importResponseSchema = z.object({
  createdCount: z.int(),
  skippedCount: z.int(),
  errors: z.array(importErrorSchema),
  rows: z.array(importRowSchema),
  ignoredColumns: z.array(z.string()),
});

export const parentCountSchema = z.object({parentCount: z.int()});
