import {apiClient} from './client';
import {definePagedQuery, defineQuery} from './defineQuery';

export const FAMILY_OVERVIEW_QUERY = defineQuery('/family/overview');

/** Without `studentId`, lists the bookings of all the user's children. */
export function getBookingsQuery(studentId) {
  return definePagedQuery('/family/bookings', {studentId});
}

function getBookingPath({studentId, sessionId}) {
  return `/students/${studentId}/sessions/${sessionId}`;
}

export function reportAbsence(booking, input, options) {
  return apiClient.post(`${getBookingPath(booking)}/report-absence`, input, options);
}

export function withdrawAbsence(booking, options) {
  return apiClient.post(`${getBookingPath(booking)}/withdraw-absence`, {}, options);
}

export function leaveChild(studentId, options) {
  return apiClient.post(`/students/${studentId}/leave`, {}, options);
}
