import {apiClient} from './client';
import {definePagedQuery, defineQuery} from './defineQuery';

export function getStudentsQuery(businessId, {search = '', filter = 'ACTIVE'} = {}) {
  return definePagedQuery(`/businesses/${businessId}/students`, {search, filter});
}

export function getStudentQuery(studentId) {
  return defineQuery(`/students/${studentId}`);
}

export function getCreditHistoryQuery(studentId) {
  return definePagedQuery(`/students/${studentId}/credit-history`);
}

export function createStudent(businessId, input, options) {
  return apiClient.post(`/businesses/${businessId}/students`, input, options);
}

export function updateStudent(studentId, changes, options) {
  return apiClient.patch(`/students/${studentId}`, changes, options);
}

export function archiveStudent(studentId, options) {
  return apiClient.post(`/students/${studentId}/archive`, {}, options);
}

export function restoreStudent(studentId, options) {
  return apiClient.post(`/students/${studentId}/restore`, {}, options);
}

export function addPackage(studentId, input, options) {
  return apiClient.post(`/students/${studentId}/packages`, input, options);
}

export function correctPackage(packageId, changes, options) {
  return apiClient.patch(`/packages/${packageId}`, changes, options);
}

export function removePackage(packageId, options) {
  return apiClient.delete(`/packages/${packageId}`, options);
}

export function addParentLink(studentId, input, options) {
  return apiClient.post(`/students/${studentId}/parent-links`, input, options);
}

function getParentLinkPath({studentId, id}) {
  return `/students/${studentId}/parent-links/${id}`;
}

export function correctParentEmail(parentLink, input, options) {
  return apiClient.patch(getParentLinkPath(parentLink), input, options);
}

export function inviteParentLink(parentLink, options) {
  return apiClient.post(`${getParentLinkPath(parentLink)}/invite`, {}, options);
}

export function revokeParentLink(parentLink, options) {
  return apiClient.post(`${getParentLinkPath(parentLink)}/revoke`, {}, options);
}
