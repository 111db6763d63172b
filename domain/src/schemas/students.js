import {z} from 'zod';

import {
  allowBlank,
  createTextSchema,
  describeRule,
  emailSchema,
  instantSchema,
  nameSchema,
  notesSchema,
} from './common.js';

export const STUDENT_FILTERS = ['ACTIVE', 'LOW', 'EXPIRING', 'OWING', 'ARCHIVED'];

const MAX_ABSENCE_NOTE_LENGTH = 200;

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

export const parentLinkSchema = z.object({email: emailSchema});

/** `startsAt` is the start that the parent saw, so that a report cannot apply to a moved session. */
export const reportAbsenceSchema = z.object({
  startsAt: instantSchema,
  note: allowBlank(createTextSchema(MAX_ABSENCE_NOTE_LENGTH)),
});
