import {handOverSchedule} from '../assignment/handOverSchedule.js';
import {updateRecord} from '../database/updateRecord.js';
import {notifySessionChanges} from '../scheduling/notifySessionChanges.js';
import {lockSchedule} from '../scheduling/sessionLocksSql.js';
import {assertReplacementCoach} from './assertActiveCoach.js';
import {lockCoachMembership} from './lockCoachMembership.js';

/** The replacement defaults to the caller, who is the Owner. */
export async function deactivateCoach(transaction, context, membershipId, input) {
  const replacementId = input.replacementMembershipId ?? context.membership.id;
  const handover = {membershipId, replacementId};
  await lockSchedule(transaction, context.business.id);
  await lockCoachMembership(transaction, membershipId, 'ACTIVE');
  await assertReplacementCoach(transaction, context, handover, 'replacementMembershipId');

  const changes = await handOverSchedule(transaction, context, handover);
  // Only active coaches get notices, so the status changes last.
  await notifySessionChanges(transaction, context, 'COACH_CHANGED', changes);
  return updateRecord(transaction, 'memberships', membershipId, {
    status: 'DEACTIVATED',
    isTransferOffered: false,
  });
}
