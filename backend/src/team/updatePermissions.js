import {updateRecord} from '../database/updateRecord.js';
import {lockCoachMembership} from './lockCoachMembership.js';

/** A permission that `permissions` omits keeps its value. */
export async function updatePermissions(transaction, membershipId, {permissions}) {
  const membership = await lockCoachMembership(transaction, membershipId);
  return updateRecord(transaction, 'memberships', membershipId, {
    permissions: {...membership.permissions, ...permissions},
  });
}
