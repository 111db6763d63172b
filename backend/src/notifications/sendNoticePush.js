import {findNotification} from './deliverySql.js';

export async function sendNoticePush({databasePool, pushGateway}, {notificationId}) {
  const notification = await findNotification(databasePool, notificationId);
  if (notification) {
    const {userId, type, payload} = notification;
    await pushGateway.send(userId, {notificationId, type, ...payload});
  }
}
