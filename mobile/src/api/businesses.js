import {apiClient} from './client';
import {defineQuery} from './defineQuery';

export function getBusinessQuery(businessId) {
  return defineQuery(`/businesses/${businessId}`);
}

export function getSetupProgressQuery(businessId) {
  return defineQuery(`/businesses/${businessId}/setup-progress`);
}

export function createBusiness(input, options) {
  return apiClient.post('/businesses', input, options);
}

export function updateBusiness(businessId, changes, options) {
  return apiClient.patch(`/businesses/${businessId}`, changes, options);
}
