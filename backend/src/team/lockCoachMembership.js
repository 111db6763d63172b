import {createConflictError, createNotFoundError} from '../http/ApiError.js';
import {lockMembership} from './membershipsSql.js';

/** Locks and returns a membership that is not the Owner's, and has `expectedStatus` if given. */
export async function lockCoachMembership(transaction, membershipId, expectedStatus) {
  const membership = await lockMembership(transaction, membershipId);
  if (!membership) {
    throw createNotFoundError('membershipId', membershipId);
  }
  if (membership.role === 'OWNER') {
    throw createConflictError('OWNER_MEMBERSHIP', 'membership role: expected COACH, found OWNER');
  }
  if (expectedStatus && membership.status !== expectedStatus) {
    const message = `membership status: expected ${expectedStatus}, found ${membership.status}`;
    throw createConflictError('MEMBERSHIP_STATUS_MISMATCH', message);
  }
  return membership;
}
