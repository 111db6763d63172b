import {apiClient} from './client';
import {defineQuery} from './defineQuery';

// A file can be several megabytes, on a mobile connection.
const FILE_TIMEOUT_MS = 120000;

export function importStudents(businessId, {bytes, dryRun}, options) {
  return apiClient.post(`/businesses/${businessId}/student-imports`, bytes, {
    params: {dryRun},
    headers: {...options?.headers, 'Content-Type': 'text/csv'},
    timeout: FILE_TIMEOUT_MS,
  });
}

export function getUnsentInvitationsQuery(businessId) {
  return defineQuery(`/businesses/${businessId}/unsent-invitations`);
}

export function sendUnsentInvitations(businessId, options) {
  return apiClient.post(`/businesses/${businessId}/unsent-invitations/send`, {}, options);
}

export function fetchExport(businessId, exportName, dateRange) {
  return apiClient.get(`/businesses/${businessId}/exports/${exportName}`, {
    params: dateRange,
    responseType: 'text',
    timeout: FILE_TIMEOUT_MS,
  });
}
