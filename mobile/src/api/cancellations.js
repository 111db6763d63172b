import {apiClient} from './client';
import {definePagedQuery, definePreviewQuery, defineQuery} from './defineQuery';

export function getCancellableSessionsQuery(
  businessId,
  {startsAt, endsAt, location, coachMembershipId},
) {
  const params = {startsAt, endsAt, location, coachMembershipId};
  // A filter is used by one form only, so its result is not kept.
  return {...definePagedQuery(`/businesses/${businessId}/cancellable-sessions`, params), gcTime: 0};
}

/** The source is `{bulkCancellationId}` or `{closureId}`. */
export function getCancelledSessionsQuery({bulkCancellationId, closureId}) {
  const path = closureId ? `/closures/${closureId}` : `/bulk-cancellations/${bulkCancellationId}`;
  return definePagedQuery(`${path}/sessions`);
}

export function getBulkCancellationsQuery(businessId) {
  return definePagedQuery(`/businesses/${businessId}/bulk-cancellations`);
}

export function getBulkCancellationQuery(bulkCancellationId) {
  return defineQuery(`/bulk-cancellations/${bulkCancellationId}`);
}

export function getBulkCancellationPreviewQuery(businessId, input) {
  return definePreviewQuery(`/businesses/${businessId}/bulk-cancellations/preview`, input);
}

export function createBulkCancellation(businessId, input, options) {
  return apiClient.post(`/businesses/${businessId}/bulk-cancellations`, input, options);
}

export function undoBulkCancellation(bulkCancellationId, options) {
  return apiClient.post(`/bulk-cancellations/${bulkCancellationId}/undo`, {}, options);
}

/** `period` is UPCOMING or PAST. */
export function getClosuresQuery(businessId, period) {
  return definePagedQuery(`/businesses/${businessId}/closures`, {period});
}

export function getClosureQuery(closureId) {
  return defineQuery(`/closures/${closureId}`);
}

export function getClosurePreviewQuery(businessId, input) {
  return definePreviewQuery(`/businesses/${businessId}/closures/preview`, input);
}

export function createClosure(businessId, input, options) {
  return apiClient.post(`/businesses/${businessId}/closures`, input, options);
}

export function removeClosure(closureId, input, options) {
  return apiClient.post(`/closures/${closureId}/remove`, input, options);
}
