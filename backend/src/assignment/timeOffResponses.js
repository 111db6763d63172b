import {z} from 'zod';

import {coachNameSchema} from '../team/teamResponses.js';

export const timeOffResponseSchema = z.object({
  id: z.string(),
  membershipId: z.string(),
  coachName: z.string(),
  coachColorIndex: z.int(),
  startDate: z.string(),
  endDate: z.string(),
  coveredCount: z.int(),
  uncoveredCount: z.int(),
});

export const timeOffPreviewSchema = z.object({
  coaches: z.array(coachNameSchema),
  sessions: z.array(
    z.object({
      id: z.string(),
      version: z.int(),
      date: z.string(),
      startsAt: z.string(),
      endsAt: z.string(),
      durationMin: z.int(),
      location: z.string(),
      studentNames: z.array(z.string()),
      proposedCoachId: z.string().nullable(),
      conflictTypesByCoach: z.record(z.string(), z.enum(['COACH', 'TIME_OFF'])),
    }),
  ),
});

export const uncoveredSummarySchema = z.object({
  sessionCount: z.int(),
  firstStartsAt: z.string().nullable(),
});
