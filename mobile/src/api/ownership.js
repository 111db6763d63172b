import {apiClient} from './client';
import {defineQuery} from './defineQuery';

export function getTransferQuery(businessId) {
  return defineQuery(`/businesses/${businessId}/transfer`);
}

export function offerTransfer(businessId, input, options) {
  return apiClient.post(`/businesses/${businessId}/transfer`, input, options);
}

export function withdrawTransfer(businessId, options) {
  return apiClient.post(`/businesses/${businessId}/transfer/withdraw`, {}, options);
}

export function answerTransfer(businessId, input, options) {
  return apiClient.post(`/businesses/${businessId}/transfer/answer`, input, options);
}

export function closeBusiness(businessId, input, options) {
  return apiClient.post(`/businesses/${businessId}/close`, input, options);
}
