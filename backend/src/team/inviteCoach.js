import {addMinutes} from '@otterlane/domain/dates';
import {DEFAULT_COACH_PERMISSIONS} from '@otterlane/domain/permissions';

import {findUserByEmail} from '../accounts/accountsSql.js';
import {updateRecord} from '../database/updateRecord.js';
import {ApiError} from '../http/ApiError.js';
import {deleteInvitation} from '../invitations/invitationsSql.js';
import {sendNotices} from '../notifications/sendNotices.js';
import {lockCoachMembership} from './lockCoachMembership.js';
import {insertInvitedMembership} from './membershipsSql.js';

const MIN_RESEND_INTERVAL_MINUTES = 10;

async function sendInviteNotice(transaction, context, {id, email}) {
  const user = await findUserByEmail(transaction, email);
  await sendNotices(transaction, context, [
    {
      recipient: {email, userId: user?.id, audience: 'STAFF'},
      type: 'INVITE',
      title: `${context.business.name} invited you to coach on Otterlane`,
      body: 'See your lessons and mark attendance from the pool.',
      subject: {invitationId: id},
    },
  ]);
}

export async function inviteCoach(transaction, context, {email, permissions}) {
  const membership = await insertInvitedMembership(transaction, context, {
    email,
    permissions: {...DEFAULT_COACH_PERMISSIONS, ...permissions},
  });
  if (!membership) {
    const problem = 'already has a membership in this business';
    throw new ApiError(409, 'ALREADY_MEMBER', `email: ${problem}`, {email: problem});
  }
  await sendInviteNotice(transaction, context, membership);
  return membership;
}

export async function resendCoachInvitation(transaction, context, membershipId) {
  const membership = await lockCoachMembership(transaction, membershipId, 'INVITED');
  const {invitationResentAt} = membership;
  if (
    invitationResentAt &&
    context.now < addMinutes(invitationResentAt, MIN_RESEND_INTERVAL_MINUTES)
  ) {
    const message = `expected at least ${MIN_RESEND_INTERVAL_MINUTES} minutes between resends`;
    throw new ApiError(429, 'RATE_LIMITED', message);
  }
  await sendInviteNotice(transaction, context, membership);
  return updateRecord(transaction, 'memberships', membershipId, {invitationResentAt: context.now});
}

export async function withdrawCoachInvitation(transaction, membershipId) {
  const membership = await lockCoachMembership(transaction, membershipId, 'INVITED');
  await deleteInvitation(transaction, membershipId);
  return membership;
}
