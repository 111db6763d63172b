import {createForbiddenError} from '../http/ApiError.js';
import {lockBusiness} from './ownershipSql.js';

/** A concurrent request can transfer or close the business after the access check. */
export async function lockOwnedBusiness(transaction, {business, user}) {
  const {ownerUserId, closedAt} = await lockBusiness(transaction, business.id);
  if (ownerUserId !== user.id || closedAt) {
    throw createForbiddenError(`business ${business.id} was transferred or closed`);
  }
}
