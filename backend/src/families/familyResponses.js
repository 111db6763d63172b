import {outcomeSchema} from '@otterlane/domain/schemas/attendance';
import {z} from 'zod';

import {childSessionSchema} from '../scheduling/sessionResponses.js';
import {childDetailSchema} from '../students/studentResponses.js';

/** A booking is one child's entry on the roster of one session. */
export const bookingSchema = childSessionSchema
  .pick({
    startsAt: true,
    durationMin: true,
    location: true,
    coachName: true,
    status: true,
    originalStartsAt: true,
    cancelReason: true,
  })
  .extend({
    id: z.string(),
    sessionId: z.string(),
    studentId: z.string(),
    studentName: z.string(),
    timezone: z.string(),
    // Set while coachName is a substitute.
    regularCoachName: z.string().nullable(),
    outcome: outcomeSchema,
    isAbsenceReported: z.boolean(),
    absenceNote: z.string().nullable(),
  });

const childOverviewSchema = childDetailSchema.omit({birthYear: true, packages: true}).extend({
  businessName: z.string(),
  timezone: z.string(),
  // The lessons bought in the packages that remainingCredits counts.
  boughtCredits: z.int(),
  // The credits that end on earliestExpiry.
  expiringCredits: z.int(),
  nextBookings: z.array(bookingSchema),
});

const scheduleChangeSchema = bookingSchema
  .pick({
    studentId: true,
    studentName: true,
    timezone: true,
    startsAt: true,
    coachName: true,
  })
  .extend({
    type: z.enum([
      'CANCELLED',
      'RESCHEDULED',
      'COACH_CHANGED',
      'UPDATED',
      'RESTORED',
      'STUDENT_ADDED',
      'STUDENT_REMOVED',
    ]),
    sessionCount: z.int(),
  });

export const familyOverviewSchema = z.object({
  children: z.array(childOverviewSchema),
  changes: z.array(scheduleChangeSchema),
});
