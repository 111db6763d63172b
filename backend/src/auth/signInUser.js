import {randomBytes} from 'node:crypto';

import {findUserByEmail, insertUser} from '../accounts/accountsSql.js';
import {acceptInvitations} from '../invitations/invitationsSql.js';
import {insertAccessToken} from './authSql.js';
import {hashAccessToken} from './secrets.js';

async function registerUser(transaction, email, now) {
  const user = await insertUser(transaction, email, now);
  await acceptInvitations(transaction, user);
  return user;
}

/** Issues a token for a verified `email`, and creates the user at their first sign-in. */
export async function signInUser(transaction, {now}, email) {
  const user =
    (await findUserByEmail(transaction, email)) ?? (await registerUser(transaction, email, now));
  const token = randomBytes(32).toString('base64url');
  await insertAccessToken(transaction, {tokenHash: hashAccessToken(token), userId: user.id, now});
  return {token, user};
}
