import {z} from 'zod';

import {MAX_STUDENTS_PER_SESSION} from '../limits.js';
import {describeRule, idSchema} from './common.js';
import {versionSchema} from './scheduling.js';

export const OUTCOMES = ['ATTENDED', 'NO_SHOW', 'EXCUSED'];

/** null means unmarked. */
export const outcomeSchema = z.enum(OUTCOMES).nullable();

const markSchema = z.object({
  studentId: idSchema,
  outcome: outcomeSchema,
  previousOutcome: outcomeSchema.default(null),
});

export const markAttendanceSchema = z.object({
  version: versionSchema,
  marks: z
    .array(markSchema)
    .min(1)
    .max(MAX_STUDENTS_PER_SESSION)
    .refine(
      marks => new Set(marks.map(mark => mark.studentId)).size === marks.length,
      describeRule('DUPLICATE_STUDENT', 'expected one mark per studentId'),
    ),
});
