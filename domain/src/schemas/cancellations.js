import {z} from 'zod';

import {countDaysBetween} from '../dates.js';
import {MAX_CALENDAR_RANGE_DAYS} from '../limits.js';
import {
  allowBlank,
  dateSchema,
  describeRule,
  idSchema,
  instantSchema,
  limitDateRange,
  nameSchema,
} from './common.js';
import {cancelReasonSchema} from './scheduling.js';

const MAX_CLOSURE_DAYS = 366;
const MAX_EXTENSION_DAYS = 366;
const MAX_LISTED_SESSION_IDS = 2000;

const sessionIdsSchema = z.array(idSchema).max(MAX_LISTED_SESSION_IDS).default([]);
const extensionDaysSchema = allowBlank(z.int().min(1).max(MAX_EXTENSION_DAYS));

// An unmarked session is selected unless it is in `excludedSessionIds`. A marked session is
// selected only if it is in `markedSessionIds`, which confirms that its marks are discarded.
const selectionFields = {excludedSessionIds: sessionIdsSchema, markedSessionIds: sessionIdsSchema};

/** Matches the sessions that overlap the range from `startsAt` to `endsAt`. */
export const sessionFilterSchema = z
  .object({
    startsAt: instantSchema,
    endsAt: instantSchema,
    location: allowBlank(nameSchema),
    coachMembershipId: allowBlank(idSchema),
  })
  .refine(
    ({startsAt, endsAt}) => endsAt > startsAt,
    describeRule('END_NOT_AFTER_START', 'expected an instant after startsAt', 'endsAt'),
  )
  .refine(
    ({startsAt, endsAt}) => !(countDaysBetween(startsAt, endsAt) > MAX_CALENDAR_RANGE_DAYS),
    describeRule(
      'CANCELLATION_TOO_LONG',
      `expected at most ${MAX_CALENDAR_RANGE_DAYS} days after startsAt`,
      'endsAt',
    ),
  );

export const previewBulkCancellationSchema = sessionFilterSchema.safeExtend(selectionFields);

export const createBulkCancellationSchema = previewBulkCancellationSchema.safeExtend({
  reason: cancelReasonSchema,
  extensionDays: extensionDaysSchema,
});

export const previewClosureSchema = limitDateRange(
  z.object({
    startDate: dateSchema,
    endDate: dateSchema,
    location: allowBlank(nameSchema),
    ...selectionFields,
  }),
  {
    startField: 'startDate',
    endField: 'endDate',
    maxDays: MAX_CLOSURE_DAYS,
    tooLongCode: 'CLOSURE_TOO_LONG',
  },
);

export const createClosureSchema = previewClosureSchema.safeExtend({
  name: nameSchema,
  extensionDays: extensionDaysSchema,
});

export const removeClosureSchema = z.object({restoreSessions: z.boolean()});
