// Only the native module is mocked, so notifee's own validation checks every call.
import {AppRegistry, DeviceEventEmitter, Linking, NativeModules, Platform} from 'react-native';

import {describeOnPlatform} from '../support/describeOnPlatform';

const nativeModule = {
  ANDROID_API_LEVEL: 34,
  addListener: jest.fn(),
  removeListeners: jest.fn(),
  cancelAllNotifications: jest.fn(),
  cancelAllNotificationsWithIds: jest.fn(),
  cancelTriggerNotification: jest.fn(),
  createChannel: jest.fn(async () => {}),
  createTriggerNotification: jest.fn(async () => {}),
  displayNotification: jest.fn(async () => {}),
  getInitialNotification: jest.fn(async () => null),
  getNotificationSettings: jest.fn(),
  getTriggerNotificationIds: jest.fn(async () => ['reminder']),
  openNotificationSettings: jest.fn(),
  requestPermission: jest.fn(),
};
NativeModules.NotifeeApiModule = nativeModule;
const headlessTasks = new Map();
jest
  .spyOn(AppRegistry, 'registerHeadlessTask')
  .mockImplementation((name, provideTask) => headlessTasks.set(name, provideTask));

// notifee reads its native module when it is loaded.
const {AlarmType, AuthorizationStatus, EventType} = require('@notifee/react-native');
const {
  localNotifications,
  registerPressListener,
} = require('../../src/services/localNotifications');

const EVENT_NAME = 'app.notifee.notification-event';
const isAndroid = Platform.OS === 'android';
const notice = {
  type: 'CANCELLED',
  payload: {title: 'Fins & <Gills>', body: 'Mon 1 Mar\nLightning'},
};
const pressDetail = {notification: {data: {notice: JSON.stringify(notice)}}};

afterEach(() => jest.clearAllMocks());

test('text is escaped where the platform parses it as HTML', async () => {
  await localNotifications.displayNotice('row', notice);

  expect(nativeModule.displayNotification.mock.lastCall[0]).toMatchObject(
    isAndroid
      ? {title: 'Fins &amp; &lt;Gills&gt;', body: 'Mon 1 Mar<br>Lightning'}
      : {title: 'Fins & <Gills>', body: 'Mon 1 Mar\nLightning'},
  );
});

test('a reminder is scheduled under its id with an inexact alarm', async () => {
  await localNotifications.scheduleNotice('reminder', notice, '2027-03-05T02:00:00.000Z');

  expect(nativeModule.createTriggerNotification.mock.lastCall).toMatchObject([
    {id: 'reminder'},
    {timestamp: Date.UTC(2027, 2, 5, 2), alarmManager: {type: AlarmType.SET_AND_ALLOW_WHILE_IDLE}},
  ]);
});

describeOnPlatform('android', () => {
  test('reminders have their own channel, which the user can silence', async () => {
    const reminder = {type: 'REMINDER', payload: {...notice.payload, reminderId: 'reminder'}};

    await localNotifications.displayNotice('reminder', reminder);

    expect(nativeModule.createChannel.mock.lastCall).toMatchObject([
      {id: 'reminders', name: 'Lesson reminders'},
    ]);
    expect(nativeModule.displayNotification.mock.lastCall[0].android.channelId).toBe('reminders');
  });
});

test('scheduling a past instant rejects', async () => {
  const scheduling = localNotifications.scheduleNotice('reminder', notice, '2027-02-01T00:00:00Z');

  await expect(scheduling).rejects.toThrow('must be in the future');
});

test('the scheduled ids come from the system', async () => {
  expect(await localNotifications.listScheduledIds()).toEqual(['reminder']);
});

test('a scheduled notice is cancelled by id', async () => {
  await localNotifications.cancelScheduledNotice('reminder');

  const cancelledIds = isAndroid
    ? nativeModule.cancelAllNotificationsWithIds.mock.lastCall[0]
    : nativeModule.cancelTriggerNotification.mock.lastCall;
  expect(cancelledIds).toEqual(['reminder']);
});

test('cancelAllNotices removes displayed and scheduled notifications', async () => {
  await localNotifications.cancelAllNotices();

  expect(nativeModule.cancelAllNotifications).toHaveBeenCalledWith();
});

test.each([
  ['NOT_DETERMINED', false],
  ['DENIED', false],
  ['AUTHORIZED', true],
  ['PROVISIONAL', true],
])('the status %s gives the permission %s', async (statusName, expected) => {
  const settings = {authorizationStatus: AuthorizationStatus[statusName]};
  nativeModule.getNotificationSettings.mockResolvedValueOnce(settings);
  nativeModule.requestPermission.mockResolvedValueOnce(settings);

  expect(await localNotifications.hasPermission()).toBe(expected);
  expect(await localNotifications.requestPermission()).toBe(expected);
});

test("openSettings opens the platform's settings for the app", async () => {
  await localNotifications.openSettings();

  expect(
    isAndroid ? nativeModule.openNotificationSettings : Linking.openSettings,
  ).toHaveBeenCalled();
});

describe('registerPressListener', () => {
  let listener;

  beforeEach(() => {
    listener = jest.fn();
  });

  test('reports the notice of a displayed notification that is pressed', async () => {
    await registerPressListener(listener);
    await localNotifications.displayNotice('row', notice);
    const [notification] = nativeModule.displayNotification.mock.lastCall;

    DeviceEventEmitter.emit(EVENT_NAME, {type: EventType.PRESS, detail: {notification}});

    expect(listener.mock.calls).toEqual([[notice]]);
  });

  test('reports a press in the background', async () => {
    await registerPressListener(listener);
    const event = {type: EventType.PRESS, detail: pressDetail};

    if (isAndroid) {
      await headlessTasks.get(EVENT_NAME)()(event);
    } else {
      DeviceEventEmitter.emit(`${EVENT_NAME}-background`, event);
    }

    expect(listener.mock.calls).toEqual([[notice]]);
  });

  test('reads the launch press on Android only', async () => {
    nativeModule.getInitialNotification.mockResolvedValueOnce(pressDetail);

    await registerPressListener(listener);

    expect(listener.mock.calls).toEqual(isAndroid ? [[notice]] : []);
  });

  test('ignores a dismissal', async () => {
    await registerPressListener(listener);

    DeviceEventEmitter.emit(EVENT_NAME, {type: EventType.DISMISSED, detail: pressDetail});

    expect(listener).not.toHaveBeenCalled();
  });
});
