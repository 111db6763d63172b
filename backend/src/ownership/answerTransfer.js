import {OWNER_PERMISSIONS} from '@otterlane/domain/permissions';

import {getAccount} from '../accounts/getAccount.js';
import {updateRecord} from '../database/updateRecord.js';
import {createConflictError} from '../http/ApiError.js';
import {sendNotices} from '../notifications/sendNotices.js';
import {findOwner} from '../team/coachesSql.js';
import {lockMembership} from '../team/membershipsSql.js';
import {clearTransferOffer, lockBusiness} from './ownershipSql.js';

// The previous Owner stays as a coach, and keeps every permission that a coach can have.
async function changeOwner(transaction, {business, membership, user}, previousOwner) {
  await updateRecord(transaction, 'memberships', previousOwner.id, {role: 'COACH'});
  await updateRecord(transaction, 'memberships', membership.id, {
    role: 'OWNER',
    permissions: OWNER_PERMISSIONS,
  });
  await updateRecord(transaction, 'businesses', business.id, {ownerUserId: user.id});
}

function describeAnswer({business, user}, isAccepted) {
  const name = user.name || user.email;
  return isAccepted
    ? {title: `${name} now owns ${business.name}`, body: 'You stay on the team as a coach.'}
    : {title: `${name} declined to take over ${business.name}`, body: 'You are still the owner.'};
}

export async function answerTransfer(transaction, context, {isAccepted}) {
  const {business, membership} = context;
  await lockBusiness(transaction, business.id);
  const {isTransferOffered} = await lockMembership(transaction, membership.id);
  if (!isTransferOffered) {
    const message = `membership ${membership.id} has no transfer offer`;
    throw createConflictError('TRANSFER_NOT_OFFERED', message);
  }

  const owner = await findOwner(transaction, business.id);
  await clearTransferOffer(transaction, business.id);
  if (isAccepted) {
    await changeOwner(transaction, context, owner);
  }
  const recipient = {email: owner.email, userId: owner.userId, audience: 'STAFF'};
  await sendNotices(transaction, context, [
    {recipient, type: 'TRANSFER_ANSWERED', ...describeAnswer(context, isAccepted)},
  ]);
  return getAccount(transaction, context.user);
}
