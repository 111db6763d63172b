import {GRANTABLE_PERMISSIONS} from '@otterlane/domain/permissions';
import {z} from 'zod';

import {businessResponseSchema} from '../businesses/businessResponses.js';

export const userResponseSchema = z.object({
  id: z.string(),
  authId: z.string(),
  email: z.string(),
  name: z.string(),
  reminderLeadHours: z.int().nullable(),
  createdAt: z.string(),
  deletedAt: z.string().nullable(),
});

export const membershipResponseSchema = z.object({
  id: z.string(),
  businessId: z.string(),
  userId: z.string().nullable(),
  role: z.enum(['OWNER', 'COACH']),
  permissions: z.record(z.enum(GRANTABLE_PERMISSIONS), z.boolean()),
  status: z.enum(['INVITED', 'ACTIVE', 'DEACTIVATED']),
});

const childSchema = z.object({
  id: z.string(),
  name: z.string(),
  businessId: z.string(),
  businessName: z.string(),
  timezone: z.string(),
});

const invitationSchema = z.object({
  id: z.string(),
  role: z.enum(['COACH', 'PARENT']),
  businessId: z.string(),
  businessName: z.string(),
  studentName: z.string().nullable(),
});

export const accountResponseSchema = z.object({
  user: userResponseSchema,
  memberships: z.array(
    membershipResponseSchema.extend({
      isTransferOffered: z.boolean(),
      business: businessResponseSchema
        .pick({id: true, name: true, timezone: true})
        .extend({hasTeam: z.boolean()}),
    }),
  ),
  children: z.array(childSchema),
  invitations: z.array(invitationSchema),
});
