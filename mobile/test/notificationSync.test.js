import {focusManager} from '@tanstack/react-query';
import {screen, waitFor} from '@testing-library/react-native';

import {
  changeSession,
  createFamily,
  createSchool,
  createSession,
} from '../../backend/test/support/fixtures';
import {syncNotifications} from '../src/notifications/syncNotifications';
import {createFakeServices} from './support/createFakeServices';
import {openTab, pressButton, renderApp} from './support/renderApp';
import {server} from './support/server';

let school;
let parent;
let session;
let services;

beforeEach(async () => {
  school = await createSchool(server);
  const family = await createFamily(school);
  parent = family.parent;
  session = await createSession(school, [family.student], {startsAt: '2027-03-06T10:00:00+08:00'});
  services = createFakeServices(parent.token);
});

function listScheduledInstants() {
  return [...services.localNotifications.scheduledNotices.values()].map(({instant}) => instant);
}

function listDisplayedTitles() {
  return services.localNotifications.displayedNotices.map(notice => notice.payload.title);
}

function cancelSession() {
  return changeSession(school.owner, session, 'cancel', {reason: 'Pool closed'});
}

describe('without a component tree', () => {
  test('a reminder is scheduled at the lead time', async () => {
    await syncNotifications(services);

    expect(listScheduledInstants()).toEqual(['2027-03-05T02:00:00.000Z']);
  });

  test('the reminder of a cancelled lesson is cancelled', async () => {
    await syncNotifications(services);
    await cancelSession();

    await syncNotifications(services);

    expect(listScheduledInstants()).toEqual([]);
  });

  test('the reminder of a moved lesson moves with it', async () => {
    await syncNotifications(services);
    const change = {startsAt: '2027-03-07T10:00:00+08:00', scope: 'THIS_ONLY'};
    await changeSession(school.owner, session, 'reschedule', change);

    await syncNotifications(services);

    expect(listScheduledInstants()).toEqual(['2027-03-06T02:00:00.000Z']);
  });

  test('overlapping syncs display a new notice once', async () => {
    await syncNotifications(services);
    await cancelSession();

    await Promise.all([syncNotifications(services), syncNotifications(services)]);

    expect(listDisplayedTitles()).toEqual(['Lesson cancelled for Ava Lim at Test Swim']);
  });

  test('the first sync displays no existing notice', async () => {
    await cancelSession();

    await syncNotifications(services);

    expect(listDisplayedTitles()).toEqual([]);
  });

  test('a revoked token cancels the reminders', async () => {
    await syncNotifications(services);
    await parent.post('/auth/sign-out', {});

    await syncNotifications(services);

    expect(listScheduledInstants()).toEqual([]);
  });

  test('a failed sync is retried by the next one', async () => {
    const warn = jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
    const scheduleNotice = jest.spyOn(services.localNotifications, 'scheduleNotice');
    scheduleNotice.mockRejectedValueOnce(new Error('alarm limit'));

    await syncNotifications(services);
    await syncNotifications(services);

    expect(warn).toHaveBeenCalledWith('notification sync failed: alarm limit');
    expect(listScheduledInstants()).toHaveLength(1);
  });
});

describe('with the permission', () => {
  beforeEach(async () => {
    await renderApp(parent, services);
    await openTab('Settings');
    await waitFor(() => expect(listScheduledInstants()).toHaveLength(1));
  });

  test('a new lead time moves the reminder', async () => {
    await pressButton(/Lesson reminders/);

    await pressButton('2 hours before');

    await waitFor(() => expect(listScheduledInstants()).toEqual(['2027-03-06T00:00:00.000Z']));
  });

  test('turning reminders off cancels the reminder', async () => {
    await pressButton(/Lesson reminders/);

    await pressButton('Off');

    await waitFor(() => expect(listScheduledInstants()).toEqual([]));
  });

  test('a background fetch displays a new notice', async () => {
    await cancelSession();
    const [task] = services.backgroundFetch.scheduleTask.mock.lastCall;

    await task();

    expect(listDisplayedTitles()).toEqual(['Lesson cancelled for Ava Lim at Test Swim']);
  });

  test('returning to the foreground syncs', async () => {
    focusManager.setFocused(false);
    await cancelSession();

    focusManager.setFocused(true);

    await waitFor(() => expect(listScheduledInstants()).toEqual([]));
  });

  test('signing out cancels the reminders', async () => {
    await pressButton('Sign out');
    await screen.findByText('Sign out?');

    await pressButton('Sign out');

    await waitFor(() => expect(listScheduledInstants()).toEqual([]));
  });
});

describe('without the permission', () => {
  beforeEach(async () => {
    services.localNotifications.permission.isGranted = false;
    await renderApp(parent, services);
  });

  test('accepting the prompt on Home schedules the reminders', async () => {
    await pressButton('Turn on');

    await waitFor(() => expect(listScheduledInstants()).toHaveLength(1));
  });

  test("after a refusal, Settings leads to the phone's settings", async () => {
    services.localNotifications.permission.isGrantedOnRequest = false;
    await pressButton('Turn on');
    await openTab('Settings');

    await pressButton(/Notifications on this phone/);

    await waitFor(() => expect(services.localNotifications.openSettings).toHaveBeenCalledTimes(1));
  });

  test('a new notice is in the inbox and is not displayed', async () => {
    await cancelSession();
    await syncNotifications(services);

    await pressButton(/^Inbox/);

    expect(await screen.findByText('Lesson cancelled for Ava Lim at Test Swim')).toBeOnTheScreen();
    expect(listDisplayedTitles()).toEqual([]);
  });
});
