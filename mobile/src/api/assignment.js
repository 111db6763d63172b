import {apiClient} from './client';
import {definePagedQuery, definePreviewQuery, defineQuery} from './defineQuery';

export function getPlanAvailabilityQuery(businessId, input) {
  return definePreviewQuery(`/businesses/${businessId}/coach-availability`, input);
}

export function getSessionAvailabilityQuery(sessionId, scope) {
  return defineQuery(`/sessions/${sessionId}/coach-availability`, {scope});
}

export function getSubstitutesQuery({membershipId, startDate, endDate}) {
  return defineQuery(`/memberships/${membershipId}/substitutes`, {from: startDate, to: endDate});
}

export function getReplacementsQuery(membershipId) {
  return defineQuery(`/memberships/${membershipId}/replacements`);
}

export function getTimeOffQuery(businessId, membershipId) {
  return definePagedQuery(`/businesses/${businessId}/time-off`, {membershipId});
}

/** Has no placeholder, because a form would save the previous dates' proposals from it. */
export function getTimeOffPreviewQuery(businessId, input) {
  const path = `/businesses/${businessId}/time-off/preview`;
  return {...definePreviewQuery(path, input), placeholderData: undefined};
}

export function getUncoveredSessionsQuery(businessId) {
  return definePagedQuery(`/businesses/${businessId}/uncovered-sessions`);
}

export function getUncoveredSummaryQuery(businessId) {
  return defineQuery(`/businesses/${businessId}/uncovered-summary`);
}

export function assignCoach(sessionId, input, options) {
  return apiClient.post(`/sessions/${sessionId}/assign-coach`, input, options);
}

export function createTimeOff(businessId, input, options) {
  return apiClient.post(`/businesses/${businessId}/time-off`, input, options);
}

export function removeTimeOff(timeOffId, input, options) {
  return apiClient.post(`/time-off/${timeOffId}/remove`, input, options);
}
