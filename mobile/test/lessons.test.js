import {fireEvent, screen} from '@testing-library/react-native';

import {reportAbsence} from '../../backend/test/support/familyFixtures';
import {
  createCoach,
  createFamily,
  createPackage,
  createSchool,
  createSeries,
  createSession,
  createStudent,
} from '../../backend/test/support/fixtures';
import {fillField, openTab, pressButton, pressControl, renderApp} from './support/renderApp';
import {server} from './support/server';

let school;
let student;

beforeEach(async () => {
  school = await createSchool(server);
  student = await createStudent(school);
  await createPackage(school, student);
});

async function openLessonFromCalendar() {
  await renderApp(school.owner);
  await openTab('Calendar');
  await pressButton(/45 min/);
}

test('Undo returns the lesson that Attended used', async () => {
  await createSession(school, [student]);
  await renderApp(school.owner);
  await pressButton('Attended');
  await screen.findByText('9 left');

  await pressButton('Undo');

  expect(await screen.findByText('10 left')).toBeOnTheScreen();
});

test('an unmarked lesson from an earlier day is under Needs marking', async () => {
  await createSession(school, [student], {startsAt: '2027-02-27T10:00:00+08:00'});

  await renderApp(school.owner);

  expect(await screen.findByText('Sat 27 Feb, 10:00 am')).toBeOnTheScreen();
});

test('marking a lesson on a later day asks first', async () => {
  await createSession(school, [student], {startsAt: '2027-03-02T16:00:00+08:00'});
  await openLessonFromCalendar();

  await pressButton('Attended');

  expect(await screen.findByText('Mark this lesson early?')).toBeOnTheScreen();
});

test('a moved lesson shows its old time struck through', async () => {
  await createSession(school, [student]);
  await openLessonFromCalendar();
  await pressButton('Reschedule');
  await pressButton(/^New time/);
  await fillField('Picker value', '17:00');

  await pressButton('Move lesson');

  expect(await screen.findByLabelText('Was Mon 1 Mar, 4:00 pm')).toHaveStyle({
    textDecorationLine: 'line-through',
  });
});

test('a cancelled lesson can be restored', async () => {
  await createSession(school, [student]);
  await openLessonFromCalendar();
  await pressButton('Cancel lesson');
  await pressControl('radio', 'Lightning');
  await pressButton('Cancel this lesson');

  await pressButton(/Restore lesson/);

  expect(await screen.findByText('Scheduled')).toBeOnTheScreen();
});

test('a student can be added to one lesson as a make-up', async () => {
  await createStudent(school, {name: 'Ben Koh'});
  await createSeries(school, [student]);
  await openLessonFromCalendar();
  await pressButton('Add student');
  await pressButton(/Ben Koh/);

  await pressButton(/This only/);

  expect(await screen.findByText('2 students')).toBeOnTheScreen();
});

describe('in a group with one reported absence', () => {
  beforeEach(async () => {
    const family = await createFamily(school, {name: 'Ben Koh'});
    await reportAbsence(family, await createSession(school, [student, family.student]));
    await renderApp(school.owner);
    await pressButton('Attended');
    await screen.findByText('9 left');
  });

  test('Excused completes the lesson', async () => {
    await pressButton('Excused');

    expect(await screen.findByText('Completed')).toBeOnTheScreen();
  });

  test('the card no longer offers Cancelled once a student is marked', () => {
    expect(screen.queryByRole('button', {name: 'Cancelled'})).not.toBeOnTheScreen();
  });
});

test('the coach picker uses a start date that was only just changed', async () => {
  await createCoach(school);
  await renderApp(school.owner);
  await pressButton(/Schedule their lessons/);
  await fillField('Pool', 'Bishan Pool');
  await screen.findByText('Mon 8 Mar');
  const coachField = screen.getByRole('button', {name: /^Coach:/});
  await pressButton(/^Starts on/);
  await fillField('Picker value', '2027-03-05');

  fireEvent.press(coachField);

  expect(await screen.findByText('12 lessons from Fri 5 Mar, 4:00 pm')).toBeOnTheScreen();
});
