import {addDays} from '@otterlane/domain/dates';
import {MAX_CALENDAR_RANGE_DAYS} from '@otterlane/domain/limits';

import {apiClient} from './client';
import {definePagedQuery, definePreviewQuery, defineQuery} from './defineQuery';

export function getSessionQuery(sessionId) {
  return defineQuery(`/sessions/${sessionId}`);
}

export function getSessionsQuery(businessId, {from, to, coachMembershipId}) {
  return definePagedQuery(`/businesses/${businessId}/sessions`, {from, to, coachMembershipId});
}

export function getSessionCountsQuery(businessId, {from, to, coachMembershipId}) {
  return defineQuery(`/businesses/${businessId}/session-counts`, {from, to, coachMembershipId});
}

export function getUnmarkedSessionsQuery(businessId, {coachMembershipId = null} = {}) {
  return definePagedQuery(`/businesses/${businessId}/unmarked-sessions`, {coachMembershipId});
}

function getUpcomingDateRange(today) {
  return {from: today, to: addDays(today, MAX_CALENDAR_RANGE_DAYS - 1)};
}

export function getUpcomingSessionsQuery(studentId, today) {
  return definePagedQuery(`/students/${studentId}/sessions`, getUpcomingDateRange(today));
}

export function getCoachSessionsQuery(businessId, coachMembershipId, today) {
  return getSessionsQuery(businessId, {...getUpcomingDateRange(today), coachMembershipId});
}

function getSchedulePath(businessId, input) {
  return `/businesses/${businessId}/${input?.type === 'WEEKLY' ? 'series' : 'sessions'}`;
}

export function getSchedulePreviewQuery(businessId, input) {
  return definePreviewQuery(`${getSchedulePath(businessId, input)}/preview`, input);
}

export function getReschedulePreviewQuery(sessionId, input) {
  return definePreviewQuery(`/sessions/${sessionId}/reschedule/preview`, input);
}

/** Creates a series or a one-time session, according to `input.type`. */
export function createSchedule(businessId, input, options) {
  return apiClient.post(getSchedulePath(businessId, input), input, options);
}

export function markAttendance(sessionId, input, options) {
  return apiClient.post(`/sessions/${sessionId}/attendance`, input, options);
}

export function rescheduleSession(sessionId, input, options) {
  return apiClient.post(`/sessions/${sessionId}/reschedule`, input, options);
}

export function cancelSession(sessionId, input, options) {
  return apiClient.post(`/sessions/${sessionId}/cancel`, input, options);
}

export function restoreSession(sessionId, input, options) {
  return apiClient.post(`/sessions/${sessionId}/restore`, input, options);
}

export function addSessionStudent(sessionId, input, options) {
  return apiClient.post(`/sessions/${sessionId}/add-student`, input, options);
}

export function removeSessionStudent(sessionId, input, options) {
  return apiClient.post(`/sessions/${sessionId}/remove-student`, input, options);
}

export function getLocationsQuery(businessId) {
  return defineQuery(`/businesses/${businessId}/locations`);
}
