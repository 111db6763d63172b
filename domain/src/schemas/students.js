import {z} from 'zod';

import {allowBlank, describeRule, emailSchema, nameSchema, notesSchema} from './common.js';

export const STUDENT_FILTERS = ['ACTIVE', 'LOW', 'EXPIRING', 'OWING', 'ARCHIVED'];

const birthYearSchema = z
  .int()
  .refine(
    year => year >= 1900 && year < 2100,
    describeRule('BIRTH_YEAR', 'expected a year from 1900 to 2099'),
  );

export const createStudentSchema = z.object({
  name: nameSchema,
  birthYear: allowBlank(birthYearSchema),
  parentEmail: allowBlank(emailSchema),
  notes: notesSchema.optional(),
});

export const updateStudentSchema = createStudentSchema.omit({parentEmail: true}).partial();
