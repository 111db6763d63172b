import {apiClient} from './client';
import {definePagedQuery, defineQuery} from './defineQuery';

export const INBOX_QUERY = definePagedQuery('/notifications');

export const UNREAD_COUNT_QUERY = defineQuery('/notifications/unread-count');

/** Without `input.notificationIds`, marks every notification. */
export function markNotificationsRead(input, options) {
  return apiClient.post('/notifications/read', input, options);
}
