import {z} from 'zod';

import {MAX_CALENDAR_RANGE_DAYS, MAX_NAME_LENGTH, MAX_STUDENTS_PER_SESSION} from '../limits.js';
import {
  createTextSchema,
  dateSchema,
  describeRule,
  idSchema,
  instantSchema,
  limitDateRange,
} from './common.js';
import {durationSchema, scopeSchema, versionSchema} from './scheduling.js';

const MAX_SESSIONS_PER_REQUEST = 2000;

export const assignCoachSchema = z.object({
  version: versionSchema,
  coachMembershipId: idSchema,
  scope: scopeSchema,
});

/** A session's `id` names the stored session that it replaces, which is then not a conflict. */
export const coachAvailabilitySchema = z.object({
  sessions: z
    .array(
      z.object({id: idSchema.optional(), startsAt: instantSchema, durationMin: durationSchema}),
    )
    .min(1)
    .max(MAX_SESSIONS_PER_REQUEST),
  location: createTextSchema(MAX_NAME_LENGTH).default(''),
  studentIds: z.array(idSchema).max(MAX_STUDENTS_PER_SESSION).default([]),
});

export const timeOffSchema = limitDateRange(
  z.object({membershipId: idSchema, startDate: dateSchema, endDate: dateSchema}),
  {
    startField: 'startDate',
    endField: 'endDate',
    maxDays: MAX_CALENDAR_RANGE_DAYS,
    tooLongCode: 'TIME_OFF_TOO_LONG',
  },
);

export const createTimeOffSchema = timeOffSchema.safeExtend({
  assignments: z
    .array(z.object({sessionId: idSchema, version: versionSchema, coachMembershipId: idSchema}))
    .max(MAX_SESSIONS_PER_REQUEST)
    .refine(
      assignments =>
        new Set(assignments.map(({sessionId}) => sessionId)).size === assignments.length,
      describeRule('DUPLICATE_SESSION', 'expected each sessionId at most once'),
    )
    .default([]),
});

export const removeTimeOffSchema = z.object({returnSessions: z.boolean().default(false)});
