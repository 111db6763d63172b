import {listInvitations} from '../invitations/invitationsSql.js';
import {findUser, listUserChildren, listUserMemberships} from './accountsSql.js';

export async function getAccount(database, user) {
  return {
    user: await findUser(database, user.id),
    memberships: await listUserMemberships(database, user.id),
    children: await listUserChildren(database, user.id),
    invitations: await listInvitations(database, user.email),
  };
}
