import {z} from 'zod';

import {membershipResponseSchema} from '../accounts/accountResponses.js';

export const coachNameSchema = z.object({id: z.string(), name: z.string(), colorIndex: z.int()});

export const coachWorkloadSchema = coachNameSchema.extend({
  status: membershipResponseSchema.shape.status,
  sessionCount: z.int(),
  conflictCount: z.int(),
  uncoveredCount: z.int(),
  locations: z.array(z.string()),
  hasTimeOff: z.boolean(),
});

export const teamMemberSchema = membershipResponseSchema.extend({
  ...coachNameSchema.shape,
  email: z.string(),
  hasLeft: z.boolean(),
  isOnTimeOff: z.boolean(),
  weekSessionCount: z.int(),
});

export const teamMemberDetailSchema = teamMemberSchema.extend({
  upcomingSessionCount: z.int(),
  taughtMinutes: z.object({thisWeek: z.int(), thisMonth: z.int(), lastMonth: z.int()}),
});
