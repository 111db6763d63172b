import {hasPermission} from '@otterlane/domain/permissions';

import {createForbiddenError} from '../http/ApiError.js';

/** Confirming, undoing or voiding a claimed invoice answers the claim, which only the Owner can do. */
export function assertCanAnswerClaim({membership}, invoice) {
  if (invoice.claimedAt && !hasPermission(membership, 'manageBusiness')) {
    throw createForbiddenError(`the payment claim on ${invoice.number} requires manageBusiness`);
  }
}
