import {DEFAULT_COACH_PERMISSIONS} from '@otterlane/domain/permissions';

import {findUserByEmail} from '../accounts/accountsSql.js';
import {createConflictError} from '../http/ApiError.js';
import {sendNotices} from '../notifications/sendNotices.js';
import {insertInvitedMembership} from './coachesSql.js';

export async function inviteCoach(transaction, context, {email, permissions}) {
  const membership = await insertInvitedMembership(transaction, context, {
    email,
    permissions: {...DEFAULT_COACH_PERMISSIONS, ...permissions},
  });
  if (!membership) {
    throw createConflictError('ALREADY_MEMBER', 'email already has a membership in this business');
  }

  const user = await findUserByEmail(transaction, email);
  await sendNotices(transaction, context, [
    {
      recipient: {email, userId: user?.id, audience: 'STAFF'},
      type: 'INVITE',
      title: `${context.business.name} invited you to coach on Otterlane`,
      body: 'See your lessons and mark attendance from the pool.',
      subject: {invitationId: membership.id},
    },
  ]);
  return membership;
}
