import {
  createBulkCancellation,
  createClosure,
  listActiveDates,
  listStatuses,
} from '../backend/test/support/cancellationFixtures.js';
import {
  createPackage,
  createSeries,
  createSession,
  createStudent,
  getStudent,
} from '../backend/test/support/fixtures.js';
import {expect, test} from './support/test.js';

/** Creates sessions at 7:00 (ended), 16:00 and 18:00 today, and at 16:00 tomorrow. */
async function createDaySessions(school) {
  const student = await createStudent(school);
  await createPackage(school, student, {expiresOn: '2027-03-31'});
  for (const localStart of ['01T07:00', '01T16:00', '01T18:00', '02T16:00']) {
    await createSession(school, [student], {startsAt: `2027-03-${localStart}:00+08:00`});
  }
  return student;
}

/** Creates sessions on 1, 8 and 15 March. */
async function createMondaySeries(school) {
  await createSeries(school, [await createStudent(school)], {weekdays: [1], occurrences: 3});
}

async function openClosures(app, school) {
  await app.launch(school.owner);
  await app.openTab('More');
  await app.tapButton(/^Closures/);
}

async function readSharedLines(app) {
  const {content} = await app.readSharedFile(() => app.tapButton('Share message'));
  return content.toString().split('\n');
}

test('cancelling the rest of today takes three taps', async ({app, school}) => {
  await createDaySessions(school);
  await app.launch(school.owner);

  await app.tapButton('Cancel rest of today');
  await app.tapControl('radio', 'Lightning');
  await app.tapButton('Cancel 2 lessons');

  await app.expectText('2 lessons cancelled');
  expect(await listStatuses(school)).toEqual(['SCHEDULED', 'CANCELLED', 'CANCELLED', 'SCHEDULED']);
  expect(app.tapCount).toBe(3);
});

test('a bulk cancellation offers a message that names no child', async ({app, school}) => {
  await createDaySessions(school);
  await app.launch(school.owner);
  await app.tapButton('Cancel rest of today');
  await app.tapControl('radio', 'Lightning');
  await app.tapControl('switch', /^Extend package expiry/);
  await app.tapButton('All pools');
  await app.tapButton('Bishan Pool');
  await app.tapButton('Cancel 2 lessons');

  expect(await readSharedLines(app)).toEqual([
    'Dear parents,',
    'Lessons at Bishan Pool are cancelled.',
    'When: Mon 1 Mar, 4:00 – 6:45 pm',
    'Reason: Lightning',
    'Nothing is deducted from your package.',
    'Affected packages are extended by 7 days.',
    '– Test Swim',
  ]);
});

test('undo after a restart restores the lessons and the expiry', async ({app, school}) => {
  const student = await createDaySessions(school);
  await createBulkCancellation(school, {extensionDays: 7});
  await app.launch(school.owner);

  await app.tapButton(/Review or undo/);
  await app.tapButton(/^Undo cancellation/);
  await app.tapButton('Restore lessons');

  await app.expectText('2 lessons are back on.');
  expect(await listStatuses(school)).toEqual(['SCHEDULED', 'SCHEDULED', 'SCHEDULED', 'SCHEDULED']);
  expect((await getStudent(school, student)).earliestExpiry).toBe('2027-03-31');
});

test('adding a closure cancels its lesson and keeps the lesson count', async ({app, school}) => {
  await createMondaySeries(school);
  await openClosures(app, school);
  await app.tapButton('Add closure');
  await app.tapControl('radio', 'Public holiday');
  await app.pickValue('First day', '2027-03-08');

  await app.tapButton('Save and cancel 1 lesson');

  await app.expectText(/When: Mon 8 Mar 2027/);
  expect(await listActiveDates(school)).toEqual(['1 Mar', '15 Mar', '22 Mar']);
});

test('removing a closure restores a date that the series skipped', async ({app, school}) => {
  await createClosure(school);
  await createMondaySeries(school);
  await openClosures(app, school);
  await app.tapButton(/^Pool repairs/);

  await app.tapButton('Remove closure');
  await app.tapButton(/^Remove and restore 1 lesson/);

  await app.expectText('No closures planned');
  expect(await listActiveDates(school)).toEqual(['1 Mar', '8 Mar', '15 Mar']);
});

test('a move offers a message with the old and the new time', async ({app, school}) => {
  await createMondaySeries(school);
  await app.launch(school.owner);
  await app.openTab('Calendar');
  await app.tapButton(/^4:00 pm 45 min/);
  await app.tapButton('Reschedule');
  await app.pickValue('New time', '17:00');
  await app.tapButton('Move lesson');

  expect(await readSharedLines(app)).toEqual([
    'Dear parents,',
    'The lesson on Mon 1 Mar, 4:00 pm has changed.',
    'It is now on Mon 1 Mar, 5:00 – 5:45 pm at Bishan Pool.',
    '– Test Swim',
  ]);
});
