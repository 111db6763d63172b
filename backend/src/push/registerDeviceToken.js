import {upsertDeviceToken} from './deviceTokensSql.js';
import {enqueueDeviceTokenSync} from './syncDeviceToken.js';

export async function registerDeviceToken(transaction, {user, authSecret}, input) {
  const deviceToken = await upsertDeviceToken(transaction, user.id, input);
  await enqueueDeviceTokenSync(transaction, authSecret, input.token);
  return deviceToken;
}
