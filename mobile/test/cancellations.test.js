import {act, screen} from '@testing-library/react-native';

import {
  createBulkCancellation,
  createClosure,
  listStatuses,
} from '../../backend/test/support/cancellationFixtures';
import {
  changeSession,
  createCoach,
  createSchool,
  createSession,
  createStudent,
  markSession,
} from '../../backend/test/support/fixtures';
import {fillField, openTab, pressButton, pressControl, renderApp} from './support/renderApp';
import {server} from './support/server';

let school;
let session;

beforeEach(async () => {
  school = await createSchool(server);
  const student = await createStudent(school);
  session = await createSession(school, [student]);
  await createSession(school, [student], {startsAt: '2027-03-01T18:00:00+08:00'});
});

async function openCancelLessons(client = school.owner) {
  await renderApp(client);
  await pressButton('Cancel rest of today');
  await pressControl('radio', 'Lightning');
}

async function openFirstLesson() {
  const services = await renderApp(school.owner);
  await openTab('Calendar');
  await pressButton(/45 min/);
  return services;
}

test('an unchecked lesson is not cancelled', async () => {
  await openCancelLessons();
  await pressControl('checkbox', /4:00 pm/);

  await pressButton('Cancel 1 lesson');

  await screen.findByText('1 lesson cancelled');
  expect(await listStatuses(school)).toEqual(['SCHEDULED', 'CANCELLED']);
});

test('a marked lesson starts unchecked', async () => {
  await markSession(school.owner, session, 'ATTENDED');

  await openCancelLessons();

  expect(await screen.findByRole('checkbox', {name: /4:00 pm/})).not.toBeChecked();
});

test('a marked lesson is cancelled once checked', async () => {
  await markSession(school.owner, session, 'ATTENDED');
  await openCancelLessons();
  await pressControl('checkbox', /4:00 pm/);

  await pressButton('Cancel 2 lessons');

  expect(await screen.findByText('2 lessons cancelled')).toBeOnTheScreen();
});

test('an end that is not after the start shows an error before saving', async () => {
  await openCancelLessons();
  await pressControl('radio', 'Other');
  await pressButton(/^End time/);

  await fillField('Picker value', '00:00');

  expect(await screen.findByText('The end must be after the start.')).toBeOnTheScreen();
});

test('a coach without editStudents is not offered an extension', async () => {
  await openCancelLessons(await createCoach(school, {permissions: {manageSchedule: true}}));

  expect(screen.queryByText('Extend package expiry')).not.toBeOnTheScreen();
});

test('undo is disabled offline', async () => {
  await createBulkCancellation(school);
  const {network} = await renderApp(school.owner);
  await pressButton(/Review or undo/);
  await screen.findByText('Undo cancellation');

  await act(async () => network.emitValue(false));

  expect(screen.getByRole('button', {name: /Undo cancellation/})).toBeDisabled();
});

test('cancelling one lesson offers a message with its reason', async () => {
  const {sharing} = await openFirstLesson();
  await pressButton('Cancel lesson');
  await pressControl('radio', 'Lightning');
  await pressButton('Cancel this lesson');

  await pressButton('Share message');

  expect(sharing.shareText).toHaveBeenCalledWith(expect.stringContaining('Reason: Lightning'));
});

test('the message leaves out a reason that names a student', async () => {
  await changeSession(school.owner, session, 'cancel', {reason: "Ava's fever"});
  const {sharing} = await openFirstLesson();

  await pressButton(/Share this change/);

  expect(sharing.shareText.mock.lastCall[0].split('\n')).toEqual([
    'Dear parents,',
    'The lesson on Mon 1 Mar, 4:00 – 4:45 pm at Bishan Pool is cancelled.',
    'Nothing is deducted from your package.',
    '– Test Swim',
  ]);
});

test('moving a lesson into a closure shows a warning', async () => {
  await createClosure(school);
  await openFirstLesson();
  await pressButton('Reschedule');
  await pressButton(/^New date/);

  await fillField('Picker value', '2027-03-08');

  expect(await screen.findByText('Closed: Pool repairs')).toBeOnTheScreen();
});

test('an undone cancellation offers a message that lessons are back on', async () => {
  await createBulkCancellation(school);
  await renderApp(school.owner);
  await pressButton(/Review or undo/);
  await pressButton(/Undo cancellation/);

  await pressButton('Restore lessons');

  expect(await screen.findByText(/Lessons are back on\./)).toBeOnTheScreen();
});

test('a one-day closure stays one day when its first day moves earlier', async () => {
  await renderApp(school.owner);
  await openTab('More');
  await pressButton(/Closures/);
  await pressButton('Add closure');
  await pressButton(/^First day/);

  await fillField('Picker value', '2027-03-01');

  expect(await screen.findByLabelText('Last day: Mon 1 Mar 2027')).toBeOnTheScreen();
});
