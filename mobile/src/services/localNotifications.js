import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidStyle,
  AuthorizationStatus,
  EventType,
  TriggerType,
} from '@notifee/react-native';
import {html} from '@otterlane/domain/html';
import {LIGHT_PALETTE} from '@otterlane/domain/palette';
import {Linking, Platform} from 'react-native';

import {channels as CHANNEL_NAMES} from '../i18n/en/notifications.json';

function isAuthorized({authorizationStatus}) {
  return authorizationStatus >= AuthorizationStatus.AUTHORIZED;
}

// On Android, notifee parses the title and the body as HTML.
function convertToHtml(text) {
  return html`${text}`.toString().replaceAll('\n', '<br>');
}

async function createAndroidContent({title, body, reminderId}) {
  const channelId = reminderId ? 'reminders' : 'updates';
  await notifee.createChannel({
    id: channelId,
    name: CHANNEL_NAMES[channelId],
    importance: AndroidImportance.HIGH,
    sound: 'default',
  });
  return {
    title: convertToHtml(title),
    body: convertToHtml(body),
    android: {
      channelId,
      smallIcon: 'ic_notification',
      color: LIGHT_PALETTE.primary,
      style: {type: AndroidStyle.BIGTEXT, text: convertToHtml(body)},
      pressAction: {id: 'default'},
    },
  };
}

async function createNotification(id, notice) {
  const {title, body} = notice.payload;
  const content =
    Platform.OS === 'android'
      ? await createAndroidContent(notice.payload)
      : {title, body, ios: {sound: 'default'}};
  return {id, data: {notice: JSON.stringify(notice)}, ...content};
}

export const localNotifications = {
  hasPermission: async () => isAuthorized(await notifee.getNotificationSettings()),
  requestPermission: async () => isAuthorized(await notifee.requestPermission()),

  // notifee.openNotificationSettings does nothing on iOS.
  openSettings: () =>
    Platform.OS === 'android' ? notifee.openNotificationSettings() : Linking.openSettings(),

  async displayNotice(id, notice) {
    await notifee.displayNotification(await createNotification(id, notice));
  },

  async scheduleNotice(id, notice, instant) {
    await notifee.createTriggerNotification(await createNotification(id, notice), {
      type: TriggerType.TIMESTAMP,
      timestamp: Date.parse(instant),
      // An inexact alarm needs no permission on Android, and this type also fires in Doze mode.
      alarmManager: {type: AlarmType.SET_AND_ALLOW_WHILE_IDLE},
    });
  },

  listScheduledIds: () => notifee.getTriggerNotificationIds(),
  cancelScheduledNotice: id => notifee.cancelTriggerNotification(id),
  cancelAllNotices: () => notifee.cancelAllNotifications(),
};

/**
 * Calls `listener(notice)` for each pressed notification. notifee requires the background handler
 * to be registered outside the component tree.
 */
export async function registerPressListener(listener) {
  const reportPress = ({notification}) => listener(JSON.parse(notification.data.notice));
  async function handleEvent({type, detail}) {
    if (type === EventType.PRESS) {
      reportPress(detail);
    }
  }
  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);

  // iOS reports the press that launched the app as an event.
  const launchPress = Platform.OS === 'android' && (await notifee.getInitialNotification());
  if (launchPress) {
    reportPress(launchPress);
  }
}
