import {updateRecord} from '../database/updateRecord.js';
import {sendNotices} from '../notifications/sendNotices.js';
import {assertActiveCoach} from '../team/assertActiveCoach.js';
import {lockCoachMembership} from '../team/lockCoachMembership.js';
import {lockOwnedBusiness} from './lockOwnedBusiness.js';
import {clearTransferOffer, getTransfer} from './ownershipSql.js';

/** Offers the business to an active coach, replacing any earlier offer. */
export async function offerTransfer(transaction, context, {membershipId}) {
  const {business, user} = context;
  await lockOwnedBusiness(transaction, context);
  await assertActiveCoach(transaction, context, membershipId, 'membershipId');
  const {email, userId} = await lockCoachMembership(transaction, membershipId, 'ACTIVE');

  await clearTransferOffer(transaction, business.id);
  await updateRecord(transaction, 'memberships', membershipId, {isTransferOffered: true});
  await sendNotices(transaction, context, [
    {
      recipient: {email, userId, audience: 'STAFF'},
      type: 'TRANSFER_OFFERED',
      title: `${user.name || user.email} asked you to take over ${business.name}`,
      body: 'Accept or decline on Home in Otterlane. Nothing changes until you accept.',
    },
  ]);
  return getTransfer(transaction, business.id);
}

export async function withdrawTransfer(transaction, context) {
  await lockOwnedBusiness(transaction, context);
  await clearTransferOffer(transaction, context.business.id);
  return {recipient: null};
}
