import {deleteDeviceToken} from './deviceTokensSql.js';
import {enqueueDeviceTokenSync} from './syncDeviceToken.js';

export async function unregisterDeviceToken(transaction, {user, authSecret}, token) {
  if (await deleteDeviceToken(transaction, user.id, token)) {
    await enqueueDeviceTokenSync(transaction, authSecret, token);
  }
}
