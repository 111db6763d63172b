import {apiClient} from './client';
import {definePagedQuery, defineQuery} from './defineQuery';

export function getCoachesQuery(businessId) {
  return defineQuery(`/businesses/${businessId}/coaches`);
}

export function getCoachWorkloadsQuery(businessId, {from, to}) {
  return defineQuery(`/businesses/${businessId}/coach-workloads`, {from, to});
}

export function getTeamQuery(businessId, search) {
  return definePagedQuery(`/businesses/${businessId}/memberships`, {search});
}

export function getTeamMemberQuery(membershipId) {
  return defineQuery(`/memberships/${membershipId}`);
}

export function inviteCoach(businessId, input, options) {
  return apiClient.post(`/businesses/${businessId}/memberships`, input, options);
}

export function resendCoachInvitation(membershipId, options) {
  return apiClient.post(`/memberships/${membershipId}/resend`, {}, options);
}

export function withdrawCoachInvitation(membershipId, options) {
  return apiClient.post(`/memberships/${membershipId}/withdraw`, {}, options);
}

export function updatePermissions(membershipId, permissions, options) {
  return apiClient.patch(`/memberships/${membershipId}`, {permissions}, options);
}

export function deactivateCoach(membershipId, input, options) {
  return apiClient.post(`/memberships/${membershipId}/deactivate`, input, options);
}

export function reactivateCoach(membershipId, options) {
  return apiClient.post(`/memberships/${membershipId}/reactivate`, {}, options);
}

export function leaveBusiness(businessId, options) {
  return apiClient.post(`/businesses/${businessId}/leave`, {}, options);
}
