import {outcomeSchema} from '@otterlane/domain/schemas/attendance';
import {z} from 'zod';

import {createPageSchema} from '../http/pagination.js';

const rosterEntrySchema = z.object({
  id: z.string(),
  name: z.string(),
  outcome: outcomeSchema,
  creditPackageId: z.string().nullable(),
  isAutoMarked: z.boolean(),
  isAbsenceReported: z.boolean(),
  absenceNote: z.string().nullable(),
  // Only for callers with viewStudents.
  remainingCredits: z.int().optional(),
  owedLessons: z.int().optional(),
});

/** What a linked parent can see of a session, once restrictToChild has reduced its roster. */
export const childSessionSchema = z.object({
  id: z.string(),
  businessId: z.string(),
  seriesId: z.string().nullable(),
  studentIds: z.array(z.string()),
  students: z.array(rosterEntrySchema),
  coachMembershipId: z.string(),
  coachName: z.string(),
  regularCoachMembershipId: z.string().nullable(),
  regularCoachName: z.string().nullable(),
  startsAt: z.string(),
  durationMin: z.int(),
  location: z.string(),
  status: z.enum(['SCHEDULED', 'RESCHEDULED', 'CANCELLED', 'COMPLETED']),
  originalStartsAt: z.string().nullable(),
  cancelReason: z.string().nullable(),
  changedAt: z.string().nullable(),
  version: z.int(),
});

export const sessionResponseSchema = childSessionSchema.extend({
  coachColorIndex: z.int(),
  coachChangedAt: z.string().nullable(),
  coachChangedByName: z.string().nullable(),
  isException: z.boolean(),
  hasConflict: z.boolean(),
  isUncovered: z.boolean(),
});

export const sessionPageSchema = createPageSchema(sessionResponseSchema);

export const conflictListSchema = z.array(
  z.object({
    type: z.enum(['COACH', 'STUDENT', 'TIME_OFF']),
    date: z.string(),
    sessionId: z.string().nullable(),
    startsAt: z.string().nullable(),
    location: z.string().nullable(),
    studentNames: z.array(z.string()),
  }),
);

export const sessionWithConflictsSchema = sessionResponseSchema.extend({
  conflicts: conflictListSchema,
});

export const seriesWithConflictsSchema = z.object({
  id: z.string(),
  businessId: z.string(),
  studentIds: z.array(z.string()),
  coachMembershipId: z.string(),
  location: z.string(),
  weekdays: z.array(z.int()),
  startTime: z.string(),
  durationMin: z.int(),
  startDate: z.string(),
  endDate: z.string().nullable(),
  occurrences: z.int().nullable(),
  skipFifthWeek: z.boolean(),
  conflicts: conflictListSchema,
});

export const previewResponseSchema = z.object({
  sessions: z.array(z.object({startsAt: z.string()})),
  conflicts: conflictListSchema,
});

export const reschedulePreviewResponseSchema = previewResponseSchema.extend({
  sessions: z.array(z.object({id: z.string(), startsAt: z.string()})),
});

export const seriesPreviewResponseSchema = previewResponseSchema.extend({
  skippedDates: z.array(z.object({date: z.string(), closureName: z.string().nullable()})),
  isFinished: z.boolean(),
});

export const dayCountSchema = z.object({
  date: z.string(),
  sessionCount: z.int(),
  completedCount: z.int(),
  uncoveredCount: z.int(),
  coachColorIndexes: z.array(z.int()),
});

export function restrictToChild(session, studentId) {
  return childSessionSchema.parse({
    ...session,
    studentIds: [studentId],
    students: session.students.filter(student => student.id === studentId),
  });
}
