import {updateRecord} from '../database/updateRecord.js';
import {createConflictError} from '../http/ApiError.js';
import {lockCoachMembership} from './lockCoachMembership.js';

/** Restores access with the same permissions. Sessions that were handed over do not return. */
export async function reactivateCoach(transaction, membershipId) {
  const membership = await lockCoachMembership(transaction, membershipId, 'DEACTIVATED');
  if (membership.userId === null) {
    const message = `the user of membership ${membershipId} has left: invite their email again`;
    throw createConflictError('COACH_LEFT', message);
  }
  return updateRecord(transaction, 'memberships', membershipId, {status: 'ACTIVE'});
}
