import {getDefaultDiscount} from '@otterlane/domain/discounts';
import {convertOfferToSale, getDefaultDueDate} from '@otterlane/domain/invoiceTerms';

import {createNotFoundError} from '../http/ApiError.js';
import {buildDraft} from '../invoices/buildDraft.js';
import {findPackageOffer} from './packageOffersSql.js';

async function getOfferSale(database, {business}, offerId) {
  const offer = await findPackageOffer(database, business.id, offerId);
  if (!offer) {
    throw createNotFoundError('offerId', offerId);
  }
  return convertOfferToSale(offer);
}

// Only the package's own item repeats. Other items, such as a swim cap, were one-off charges.
function buildRenewalDraft(candidate, {item, packageTerms}, today) {
  const {studentId, standingDiscount, renewedFromPackageId} = candidate;
  const draft = buildDraft({
    studentId,
    items: [item],
    packageTerms,
    dueDate: getDefaultDueDate(today),
    ...getDefaultDiscount(standingDiscount, today),
  });
  return {...draft, renewedFromPackageId};
}

/**
 * Adds to each candidate the `invoice` that would renew them from `offerId` or else from their last
 * sale. It is null for a student who is archived or has neither.
 */
export async function previewRenewals(database, context, candidates, offerId) {
  const offerSale = offerId && (await getOfferSale(database, context, offerId));
  return candidates.map(candidate => {
    const sale = offerSale ?? candidate.lastSale;
    const canRenew = sale && !candidate.archived;
    return {
      ...candidate,
      invoice: canRenew ? buildRenewalDraft(candidate, sale, context.today) : null,
    };
  });
}
