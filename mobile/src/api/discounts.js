import {apiClient} from './client';
import {definePagedQuery} from './defineQuery';

export function getSavedDiscountsQuery(businessId) {
  return definePagedQuery(`/businesses/${businessId}/discounts`);
}

export function getStandingDiscountsQuery(businessId) {
  return definePagedQuery(`/businesses/${businessId}/standing-discounts`);
}

export function createSavedDiscount(businessId, input, options) {
  return apiClient.post(`/businesses/${businessId}/discounts`, input, options);
}

export function updateSavedDiscount(discountId, input, options) {
  return apiClient.put(`/discounts/${discountId}`, input, options);
}

export function deleteSavedDiscount(discountId, options) {
  return apiClient.delete(`/discounts/${discountId}`, options);
}

export function setStandingDiscount(studentId, input, options) {
  return apiClient.put(`/students/${studentId}/standing-discount`, input, options);
}

export function deleteStandingDiscount(studentId, options) {
  return apiClient.delete(`/students/${studentId}/standing-discount`, options);
}
