import {
  createInitialSyncState,
  planNotificationSync,
} from '../src/notifications/planNotificationSync';

const THURSDAY = '2027-03-04T02:00:00.000Z';
const FRIDAY = '2027-03-05T02:00:00.000Z';
const SATURDAY = '2027-03-06T02:00:00.000Z';

const payload = {reminderId: 'reminder', startsAt: SATURDAY, body: 'Bishan Pool'};
const reminder = {id: 'reminder', remindAt: FRIDAY, payload};
const inboxRow = {id: 'row', type: 'REMINDER', readAt: null, payload};

function planSync(state, snapshot) {
  const emptySnapshot = {notifications: [], reminders: [], scheduledIds: []};
  return planNotificationSync(state, {...emptySnapshot, ...snapshot});
}

const emptyState = createInitialSyncState({notifications: []});
const scheduledState = planSync(emptyState, {now: THURSDAY, reminders: [reminder]}).nextState;

test('an unchanged reminder is not scheduled again', () => {
  const snapshot = {now: THURSDAY, reminders: [reminder], scheduledIds: ['reminder']};

  expect(planSync(scheduledState, snapshot).remindersToSchedule).toEqual([]);
});

test('a reminder with new text is scheduled again', () => {
  const changedReminder = {...reminder, payload: {...payload, body: 'Yishun Pool'}};
  const snapshot = {now: THURSDAY, reminders: [changedReminder], scheduledIds: ['reminder']};

  expect(planSync(scheduledState, snapshot).remindersToSchedule).toEqual([changedReminder]);
});

test('a reminder that the system has dropped is scheduled again', () => {
  const plan = planSync(scheduledState, {now: THURSDAY, reminders: [reminder]});

  expect(plan.remindersToSchedule).toEqual([reminder]);
});

test('the inbox row of a reminder that fired is not displayed', () => {
  const firedState = planSync(scheduledState, {now: FRIDAY, reminders: [reminder]}).nextState;

  const plan = planSync(firedState, {now: FRIDAY, notifications: [inboxRow]});

  expect(plan.notificationsToDisplay).toEqual([]);
});

test('a late alarm stays scheduled until its inbox row exists', () => {
  const snapshot = {now: FRIDAY, reminders: [reminder], scheduledIds: ['reminder']};

  expect(planSync(scheduledState, snapshot).idsToCancel).toEqual([]);
});

test('an inbox row replaces a late alarm', () => {
  const snapshot = {now: FRIDAY, notifications: [inboxRow], scheduledIds: ['reminder']};

  expect(planSync(scheduledState, {...snapshot, reminders: [reminder]})).toMatchObject({
    idsToCancel: ['reminder'],
    notificationsToDisplay: [inboxRow],
  });
});

test('the reminder of a session that has started is not displayed', () => {
  const plan = planSync(emptyState, {now: SATURDAY, notifications: [inboxRow]});

  expect(plan.notificationsToDisplay).toEqual([]);
});

test('a notification that is already read is not displayed', () => {
  const plan = planSync(emptyState, {now: FRIDAY, notifications: [{...inboxRow, readAt: FRIDAY}]});

  expect(plan.notificationsToDisplay).toEqual([]);
});
