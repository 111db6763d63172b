import {getLocalDate} from '@otterlane/domain/dates';
import {hasPermission} from '@otterlane/domain/permissions';
import {idSchema} from '@otterlane/domain/schemas/common';

import {authenticateRequest} from '../auth/authenticateRequest.js';
import {raw, sql} from '../database/query.js';
import {ApiError, createFieldError, createForbiddenError, createNotFoundError} from './ApiError.js';

export function allowAnyone() {
  return {};
}

export async function requireUser(request, now) {
  const {user} = await authenticateRequest(request, now);
  return {user};
}

/** Selects how the user `u` relates to a record, or no row if no open business has the record. */
function selectRelationship(recordType, recordId) {
  const {source, businessId = 'business_id', studentId = 'NULL', coachId = 'NULL'} = recordType;
  return sql`
    SELECT json_build_object(
      'business', json_build_object('id', b.id, 'name', b.name, 'timezone', b.timezone),
      'coachId', record.coach_id,
      'membership', (
        SELECT json_build_object('id', id, 'role', role, 'status', status, 'permissions', permissions)
        FROM memberships WHERE business_id = b.id AND user_id = u.id
      ),
      'isParent', EXISTS (
        SELECT FROM parent_links WHERE parent_user_id = u.id AND student_id = record.student_id
      )
    )
    FROM (
      SELECT ${raw(businessId)} AS business_id, ${raw(studentId)}::uuid AS student_id,
        ${raw(coachId)}::uuid AS coach_id
      FROM ${raw(source)} source WHERE id = ${recordId}
    ) record
    JOIN businesses b ON b.id = record.business_id AND b.closed_at IS NULL`;
}

function isStaffAllowed(membership, permission, coachId) {
  const isAssignedToOther = coachId !== null && coachId !== membership?.id;
  return (
    hasPermission(membership, permission) &&
    (!isAssignedToOther || hasPermission(membership, 'manageSchedule'))
  );
}

/**
 * Returns `(permission, {allowParent}) => rule` for routes on one type of record. A null
 * `permission` admits no staff. The rule also validates the path parameter.
 *
 * `recordType` has `parameterName`, `source` (a table or subquery) and these optional SQL
 * expressions over it:
 * - `businessId`: the owning business, by default the column `business_id`
 * - `studentId`: the student whose linked parents know of the record
 * - `coachId`: the only coach who can reach the record without `manageSchedule`
 */
export function createPermissionRule(recordType) {
  const {parameterName} = recordType;
  return (permission, {allowParent = false} = {}) =>
    async function checkAccess(request, now) {
      const {data: recordId} = idSchema.safeParse(request.params[parameterName]);
      const relationshipQuery = selectRelationship(recordType, recordId);
      const {user, relationship} = await authenticateRequest(request, now, relationshipQuery);
      if (!recordId) {
        throw createFieldError('INVALID_INPUT', parameterName, 'expected a UUID');
      }
      if (!relationship?.membership && !relationship?.isParent) {
        throw createNotFoundError(parameterName, recordId);
      }
      request.params[parameterName] = recordId;

      const {business, membership, coachId, isParent} = relationship;
      const context = {user, business, today: getLocalDate(now, business.timezone)};
      if (permission && isStaffAllowed(membership, permission, coachId)) {
        return {...context, membership};
      }
      if (allowParent && isParent) {
        return {...context, isParent};
      }
      if (membership?.status === 'DEACTIVATED') {
        const message = `membership ${membership.id} is deactivated`;
        throw new ApiError(403, 'MEMBERSHIP_DEACTIVATED', message);
      }
      const requirement = permission ?? 'a parent link';
      throw createForbiddenError(`${parameterName} ${recordId} requires ${requirement}`);
    };
}

export const requireBusinessPermission = createPermissionRule({
  parameterName: 'businessId',
  source: 'businesses',
  businessId: 'id',
});

export const requireStudentPermission = createPermissionRule({
  parameterName: 'studentId',
  source: 'students',
  studentId: 'id',
});

export const requireSessionPermission = createPermissionRule({
  parameterName: 'sessionId',
  source: 'sessions',
  coachId: 'coach_membership_id',
});
