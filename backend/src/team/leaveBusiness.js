import {formatCount} from '@otterlane/domain/textFormats';

import {handOverSchedule} from '../assignment/handOverSchedule.js';
import {updateRecord} from '../database/updateRecord.js';
import {sendNotices} from '../notifications/sendNotices.js';
import {notifySessionChanges} from '../scheduling/notifySessionChanges.js';
import {lockSchedule} from '../scheduling/sessionLocksSql.js';
import {findOwner} from './coachesSql.js';
import {lockCoachMembership} from './lockCoachMembership.js';

function createOwnerNotice({user, business, membership}, owner, sessionCount) {
  return {
    recipient: {email: owner.email, userId: owner.userId, audience: 'STAFF'},
    type: 'COACH_LEFT',
    title: `${user.name || user.email} left ${business.name}`,
    body:
      sessionCount > 0
        ? `You now teach their ${formatCount(sessionCount, 'upcoming lesson')}. Parents have been told.`
        : 'They had no upcoming lessons.',
    subject: {membershipId: membership.id},
  };
}

/** Ends the caller's membership and hands their schedule to the Owner. */
export async function leaveBusiness(transaction, context) {
  const membershipId = context.membership.id;
  await lockSchedule(transaction, context.business.id);
  await lockCoachMembership(transaction, membershipId, 'ACTIVE');
  const owner = await findOwner(transaction, context.business.id);

  const changes = await handOverSchedule(transaction, context, {
    membershipId,
    replacementId: owner.id,
  });
  const membership = await updateRecord(transaction, 'memberships', membershipId, {
    status: 'DEACTIVATED',
    isTransferOffered: false,
    userId: null,
    formerUserId: context.user.id,
  });

  // notifySessionChanges skips the context's membership, which leaves the Owner with one notice.
  await notifySessionChanges(
    transaction,
    {...context, membership: owner},
    'COACH_CHANGED',
    changes,
  );
  await sendNotices(transaction, context, [createOwnerNotice(context, owner, changes.length)]);
  return membership;
}
