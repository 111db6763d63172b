import {z} from 'zod';

import {listUniqueValues} from '../collections.js';
import {
  MAX_CALENDAR_RANGE_DAYS,
  MAX_DURATION_MINUTES,
  MAX_STUDENTS_PER_SESSION,
  MIN_DURATION_MINUTES,
} from '../limits.js';
import {
  allowBlank,
  createTextSchema,
  dateSchema,
  describeRule,
  idSchema,
  instantSchema,
  limitDateRange,
  nameSchema,
  timeSchema,
} from './common.js';

export const versionSchema = z.int().min(0);
export const scopeSchema = z.enum(['THIS_ONLY', 'THIS_AND_FOLLOWING']);
export const cancelReasonSchema = createTextSchema(300).min(1);
export const durationSchema = z.int().min(MIN_DURATION_MINUTES).max(MAX_DURATION_MINUTES);

const lessonFieldsSchema = z.object({
  studentIds: z.array(idSchema).min(1).max(MAX_STUDENTS_PER_SESSION).transform(listUniqueValues),
  coachMembershipId: idSchema,
  location: nameSchema,
  durationMin: durationSchema,
});

export const createSessionSchema = lessonFieldsSchema.extend({startsAt: instantSchema});

export const createSeriesSchema = lessonFieldsSchema
  .extend({
    weekdays: z.array(z.int().min(1).max(7)).min(1).max(7).transform(listUniqueValues),
    startTime: timeSchema,
    startDate: dateSchema,
    endDate: allowBlank(dateSchema),
    occurrences: allowBlank(z.int().min(1).max(1000)),
    skipFifthWeek: z.boolean().default(false),
  })
  .refine(
    ({startDate, endDate}) => !endDate || endDate >= startDate,
    describeRule('END_BEFORE_START', 'expected a date on or after startDate', 'endDate'),
  )
  .refine(
    ({endDate, occurrences}) => !endDate || !occurrences,
    describeRule('TWO_END_RULES', 'expected endDate or occurrences, not both', 'occurrences'),
  );

export const rescheduleSessionSchema = z.object({
  version: versionSchema,
  startsAt: instantSchema,
  scope: scopeSchema,
  coachMembershipId: idSchema.optional(),
  location: nameSchema.optional(),
  durationMin: durationSchema.optional(),
});

export const cancelSessionSchema = z.object({
  version: versionSchema,
  reason: cancelReasonSchema,
  scope: scopeSchema.default('THIS_ONLY'),
  discardMarks: z.boolean().default(false),
});

export const restoreSessionSchema = z.object({version: versionSchema});

export const addSessionStudentSchema = z.object({
  version: versionSchema,
  studentId: idSchema,
  scope: scopeSchema,
});

export const removeSessionStudentSchema = addSessionStudentSchema.extend({
  discardMarks: z.boolean().default(false),
});

/** Adds the inclusive dates `from` and `to` to an object schema. */
export function addDateRange(objectSchema) {
  return limitDateRange(objectSchema.extend({from: dateSchema, to: dateSchema}), {
    startField: 'from',
    endField: 'to',
    maxDays: MAX_CALENDAR_RANGE_DAYS,
    tooLongCode: 'RANGE_TOO_LONG',
  });
}
