import {z} from 'zod';

import {GRANTABLE_PERMISSIONS} from '../permissions.js';
import {emailSchema, idSchema} from './common.js';

const permissionChangesSchema = z.partialRecord(z.enum(GRANTABLE_PERMISSIONS), z.boolean());

export const inviteCoachSchema = z.object({
  email: emailSchema,
  permissions: permissionChangesSchema.default({}),
});

export const updatePermissionsSchema = z.object({permissions: permissionChangesSchema});

export const deactivateCoachSchema = z.object({replacementMembershipId: idSchema.nullish()});
