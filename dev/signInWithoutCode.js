import {signInUser} from '../backend/src/auth/signInUser.js';
import {runTransaction} from '../backend/src/database/runTransaction.js';
import {createApiClient} from './createApiClient.js';

/** Issues a token through the database. Returns an API client that also has the `user`. */
export async function signInWithoutCode({databasePool, clock}, apiUrl, email) {
  const {token, user} = await runTransaction(databasePool, transaction =>
    signInUser(transaction, {now: clock.getCurrentInstant()}, email),
  );
  return {...createApiClient(apiUrl, token), user};
}
