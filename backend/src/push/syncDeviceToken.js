import {decryptJson, encryptJson} from '../auth/secrets.js';
import {enqueueJobs} from '../jobs/enqueueJobs.js';
import {findDeviceToken} from './deviceTokensSql.js';

export function enqueueDeviceTokenSync(transaction, authSecret, token) {
  const payload = {encryptedToken: encryptJson(authSecret, token)};
  return enqueueJobs(transaction, 'syncDeviceToken', [payload]);
}

/** Gives the gateway the token's current state, so retried jobs can run in any order. */
export async function syncDeviceToken({databasePool, pushGateway, config}, {encryptedToken}) {
  const token = decryptJson(config.authSecret, encryptedToken);
  if (await findDeviceToken(databasePool, token)) {
    await pushGateway.register(token);
  } else {
    await pushGateway.unregister(token);
  }
}
