import {apiClient} from './client';
import {definePagedQuery, defineQuery} from './defineQuery';

// The most notifications that one sync displays.
const NEWEST_NOTIFICATION_COUNT = 20;

export const INBOX_QUERY = definePagedQuery('/notifications');

export const UNREAD_COUNT_QUERY = defineQuery('/notifications/unread-count');

export function listNewestNotifications(options) {
  return apiClient.get('/notifications', {params: {limit: NEWEST_NOTIFICATION_COUNT}, ...options});
}

export function listUpcomingReminders(options) {
  return apiClient.get('/reminders', options);
}

/** Without `input.notificationIds`, marks every notification. */
export function markNotificationsRead(input, options) {
  return apiClient.post('/notifications/read', input, options);
}
