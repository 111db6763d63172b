import {
  createPackage,
  createSeries,
  createSession,
  createStudent,
  createUniqueEmail,
} from '../backend/test/support/fixtures.js';
import {signIn} from './support/signIn.js';
import {expect, test} from './support/test.js';

test('a new owner signs up and finds an empty Home and no students', async ({app}) => {
  await app.launch();
  await signIn(app, createUniqueEmail(), 'Mei Tan');
  await app.tapControl('radio', /I run lessons/);
  await app.tapButton('Continue');
  await app.fillField('Business name', 'Swim with Mei');
  await app.fillField('PayNow mobile number', '9123 4567');

  await app.tapButton('Create business');

  await app.expectText('No lessons today — add a schedule');
  await app.openTab('Students');
  await app.expectText('No students yet');
});

test('a new student with a 10-lesson package is listed with 10 left and the expiry', async ({
  app,
  school,
}) => {
  await app.launch(school.owner);
  await app.openTab('Students');
  await app.expectText('No students yet');
  await app.tapButton('Add student');
  await app.fillField("Student's name", 'Ava Lim');
  await app.tapButton('Save student');
  await app.tapButton('Add package');
  await app.tapControl('radio', '10 lessons');
  await app.tapControl('radio', '60 days');
  await app.tapButton('Save package');
  await app.expectText('10 of 10 left');

  await app.tapButton('Back');

  await expect(app.getControl('button', 'Ava Lim 10 left Expires 30 Apr 2027')).toBeVisible();
});

test('a Monday and Wednesday series for four weeks puts eight lessons on the calendar', async ({
  app,
  school,
}) => {
  await createStudent(school);
  await app.launch(school.owner);
  await app.openTab('Calendar');
  await app.tapButton('Add a schedule');
  await app.tapButton(/^Students:/);
  await app.tapControl('checkbox', 'Ava Lim');
  await app.tapButton(/^Done/);
  await app.fillField('Pool', 'Bishan Pool');
  await app.tapControl('checkbox', 'Wed');
  await app.tapControl('radio', 'On a date');
  await app.pickValue('Last day', '2027-03-28');
  await app.expectText('8 lessons in total');

  await app.tapButton('Save schedule');

  for (const wednesday of ['Wed 3 Mar', 'Wed 10 Mar', 'Wed 17 Mar', 'Wed 24 Mar']) {
    await app.expectText(wednesday);
    await expect(app.getControl('button', /^4:00 pm 45 min Ava Lim/)).toHaveCount(2);
    await app.tapButton('Next week');
  }
  await app.expectText('No lessons this week');
});

test('Attended leaves 9 lessons, and changing it to Excused brings back 10', async ({
  app,
  school,
}) => {
  const student = await createStudent(school);
  await createPackage(school, student);
  await createSeries(school, [student]);
  await app.launch(school.owner);

  await app.tapButton('Attended');
  await app.expectText('9 left');
  await app.tapButton(/^Ava Lim/);
  await app.tapButton(/^Excused/);

  await app.expectText('10 left');
});

test('Attended deducts from the package that expires sooner', async ({app, school}) => {
  const student = await createStudent(school);
  await createPackage(school, student, {lessonsBought: 8, expiresOn: '2027-06-30'});
  await createPackage(school, student, {lessonsBought: 4, expiresOn: '2027-03-31'});
  await createSession(school, [student]);
  await app.launch(school.owner);

  await app.tapButton('Attended');

  await app.expectText('11 left');
  await app.openTab('Students');
  await app.tapButton(/^Ava Lim/);
  await app.expectText('3 of 4 left');
  await app.expectText('8 of 8 left');
});

async function launchWithGroupLesson(app, school) {
  const names = ['Ava Lim', 'Ben Koh', 'Chloe Ng'];
  await createSession(school, await Promise.all(names.map(name => createStudent(school, {name}))));
  await app.launch(school.owner);
}

test('marking a whole group Attended takes one tap', async ({app, school}) => {
  await launchWithGroupLesson(app, school);

  await app.tapButton('Attended');

  await expect(app.getText('owes 1 lesson')).toHaveCount(3);
  expect(app.tapCount).toBe(1);
});

test("changing one child's outcome takes two taps", async ({app, school}) => {
  await launchWithGroupLesson(app, school);

  await app.tapButton(/^Ben Koh/);
  await app.tapButton(/^No-show/);

  await expect(app.getControl('button', 'Ben Koh owes 1 lesson No-show')).toBeVisible();
  expect(app.tapCount).toBe(2);
});

test('a phone in London lists an early Saturday lesson on Saturday at 7:30 am', async ({
  app,
  school,
}) => {
  await createSeries(school, [await createStudent(school)], {weekdays: [6], startTime: '07:30'});
  await app.launch(school.owner);
  await app.openTab('Calendar');

  await app.tapButton('Sat 6 Mar, 1 lesson');

  await app.expectText('7:30 am');
});
