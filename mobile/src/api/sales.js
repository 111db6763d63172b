import {MAX_PAGE_SIZE} from '@otterlane/domain/limits';

import {apiClient} from './client';
import {definePagedQuery, defineQuery} from './defineQuery';

export function getStudentBillingQuery(studentId) {
  return defineQuery(`/students/${studentId}/billing`);
}

export function getPackageOffersQuery(businessId) {
  return definePagedQuery(`/businesses/${businessId}/package-offers`);
}

export function getRenewalsQuery(businessId, offerId) {
  return definePagedQuery(`/businesses/${businessId}/renewals`, {offerId, limit: MAX_PAGE_SIZE});
}

export function createPackageOffer(businessId, input, options) {
  return apiClient.post(`/businesses/${businessId}/package-offers`, input, options);
}

export function updatePackageOffer(offerId, input, options) {
  return apiClient.put(`/package-offers/${offerId}`, input, options);
}

export function deletePackageOffer(offerId, options) {
  return apiClient.delete(`/package-offers/${offerId}`, options);
}

/** The server skips each of `previews` whose package or total is no longer current. */
export function renewPackages(businessId, {previews, offerId}, options) {
  const renewals = previews.map(({studentId, renewedFromPackageId, invoice}) => ({
    studentId,
    renewedFromPackageId,
    totalCents: invoice.totalCents,
  }));
  return apiClient.post(`/businesses/${businessId}/renewals`, {renewals, offerId}, options);
}
