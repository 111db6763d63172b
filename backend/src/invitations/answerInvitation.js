import {getAccount} from '../accounts/getAccount.js';
import {createNotFoundError} from '../http/ApiError.js';
import {acceptInvitations, deleteInvitation, findInvitation} from './invitationsSql.js';

export async function answerInvitation(transaction, {user}, invitationId, {isAccepted}) {
  const invitation = await findInvitation(transaction, invitationId);
  if (invitation?.email !== user.email) {
    throw createNotFoundError('invitationId', invitationId);
  }
  if (isAccepted) {
    await acceptInvitations(transaction, user, invitationId);
  } else {
    await deleteInvitation(transaction, invitationId);
  }
  return getAccount(transaction, user);
}
