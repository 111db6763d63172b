import {groupByKey} from '@otterlane/domain/collections';
import {getLocalDate} from '@otterlane/domain/dates';

import {listUserChildren, listUserMemberships} from '../accounts/accountsSql.js';
import {updateRecord} from '../database/updateRecord.js';
import {notifyParentLeft} from '../families/notifyParentLeft.js';
import {createConflictError} from '../http/ApiError.js';
import {enqueueDeviceTokenSync} from '../push/syncDeviceToken.js';
import {leaveBusiness} from '../team/leaveBusiness.js';
import {deleteUserRecords, detachMemberships, redactChildRecords} from './deletionSql.js';

async function leaveBusinesses(transaction, {user, now}) {
  const memberships = await listUserMemberships(transaction, user.id);
  const ownerMembership = memberships.find(({role}) => role === 'OWNER');
  if (ownerMembership) {
    const message = `business ${ownerMembership.businessId} must be transferred or closed first`;
    throw createConflictError('OWNS_BUSINESS', message);
  }
  // Leaving locks a schedule. Business id order keeps two deletions from deadlocking.
  const activeMemberships = memberships
    .filter(({status}) => status === 'ACTIVE')
    .sort((first, second) => first.businessId.localeCompare(second.businessId));
  for (const membership of activeMemberships) {
    const {business} = membership;
    const today = getLocalDate(now, business.timezone);
    await leaveBusiness(transaction, {user, now, today, business, membership});
  }
}

async function notifyChildBusinesses(transaction, {user, now}) {
  const allChildren = await listUserChildren(transaction, user.id);
  for (const [id, children] of groupByKey(allChildren, child => child.businessId)) {
    const business = {id, name: children[0].businessName};
    await notifyParentLeft(transaction, {now, business}, children);
  }
}

/** Ends the user's access and links at once. The eraseDeletedRecords job removes the rest later. */
export async function deleteAccount(transaction, context) {
  const {user, now, authSecret} = context;
  await leaveBusinesses(transaction, context);
  await detachMemberships(transaction, user.id);
  await notifyChildBusinesses(transaction, context);
  await redactChildRecords(transaction, user);
  for (const {token} of await deleteUserRecords(transaction, user)) {
    await enqueueDeviceTokenSync(transaction, authSecret, token);
  }
  await updateRecord(transaction, 'users', user.id, {deletedAt: now});
}
