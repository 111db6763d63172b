import {getLocalDate} from '@otterlane/domain/dates';
import {hasPermission} from '@otterlane/domain/permissions';
import {idSchema} from '@otterlane/domain/schemas/common';

import {authenticateRequest} from '../auth/authenticateRequest.js';
import {queryRow, raw, sql} from '../database/query.js';
import {ApiError, createFieldError, createForbiddenError, createNotFoundError} from './ApiError.js';

export function allowAnyone() {
  return {};
}

export async function requireUser(request, now) {
  return {user: await authenticateRequest(request, now)};
}

function parseRecordId(request, parameterName) {
  const result = idSchema.safeParse(request.params[parameterName]);
  if (!result.success) {
    throw createFieldError('INVALID_INPUT', parameterName, 'expected a UUID');
  }
  request.params[parameterName] = result.data;
  return result.data;
}

function findRelationship(database, recordType, recordId, userId) {
  const {source, businessId = 'business_id', studentId = 'NULL', coachId = 'NULL'} = recordType;
  return queryRow(
    database,
    sql`SELECT b.id, b.name, b.timezone, record.coach_id,
          m.id AS membership_id, m.role, m.status, m.permissions,
          EXISTS (
            SELECT FROM parent_links
            WHERE parent_user_id = ${userId} AND student_id = record.student_id
          ) AS is_parent
        FROM (
          SELECT ${raw(businessId)} AS business_id, ${raw(studentId)}::uuid AS student_id,
            ${raw(coachId)}::uuid AS coach_id
          FROM ${raw(source)} source WHERE id = ${recordId}
        ) record
        JOIN businesses b ON b.id = record.business_id AND b.closed_at IS NULL
        LEFT JOIN memberships m ON m.business_id = b.id AND m.user_id = ${userId}`,
  );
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
  return (permission, {allowParent = false} = {}) =>
    async function checkAccess(request, now) {
      const user = await authenticateRequest(request, now);
      const recordId = parseRecordId(request, recordType.parameterName);
      const {databasePool} = request.server;
      const row = await findRelationship(databasePool, recordType, recordId, user.id);
      if (!row?.membershipId && !row?.isParent) {
        throw createNotFoundError(recordType.parameterName, recordId);
      }

      const {id, name, timezone, membershipId, role, status, permissions} = row;
      const context = {user, business: {id, name, timezone}, today: getLocalDate(now, timezone)};
      const membership = membershipId && {id: membershipId, role, status, permissions};
      if (permission && isStaffAllowed(membership, permission, row.coachId)) {
        return {...context, membership};
      }
      if (allowParent && row.isParent) {
        return {...context, isParent: true};
      }
      if (status === 'DEACTIVATED') {
        const message = `membership ${membershipId} is deactivated`;
        throw new ApiError(403, 'MEMBERSHIP_DEACTIVATED', message);
      }
      const requirement = permission ?? 'a parent link';
      throw createForbiddenError(`${recordType.parameterName} ${recordId} requires ${requirement}`);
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
