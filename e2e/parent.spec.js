import {addChild, moveSession, reportAbsence} from '../backend/test/support/familyFixtures.js';
import {
  changeSession,
  createFamily,
  createPackage,
  createSchool,
  createSession,
  createStudent,
  createUniqueEmail,
  getStudent,
  markSession,
} from '../backend/test/support/fixtures.js';
import {enterEmailedCode} from './support/signIn.js';
import {expect, test} from './support/test.js';

const MOVED_TITLE = 'Lesson moved for Ava Lim at Test Swim';

/** Follows the invitation email to its web page, and returns the page's link into the app. */
async function readInvitationLink(server, email) {
  await server.drainJobs();
  const [pagePath] = /\/invitations\/[\w-]+/.exec(server.mailer.listEmailsTo(email).at(-1).text);
  return /otterlane:[^"]+/.exec(await server.anonymous.get(pagePath))[0];
}

test('a reschedule reaches the parent by push, email and inbox, and strikes the old time', async ({
  app,
  server,
  school,
}) => {
  const {student, parent} = await createFamily(school);
  await createSession(school, [student]);
  await app.launch(school.owner);
  await app.tapButton(/^4:00 – 4:45 pm/);
  await app.tapButton('Reschedule');
  await app.pickValue('New time', '17:00');

  await app.tapButton('Move lesson');

  await app.expectText('5:00 – 5:45 pm');
  await server.drainJobs();
  const pushes = server.pushGateway.sends.filter(send => send.userId === parent.user.id);
  expect(pushes.map(push => push.payload.title)).toEqual([MOVED_TITLE]);
  expect(server.mailer.listEmailsTo(parent.user.email).map(email => email.subject)).toContain(
    MOVED_TITLE,
  );
  await app.launch(parent);
  await app.tapButton(/^Inbox/);
  await app.tapButton(new RegExp(MOVED_TITLE));
  await app.expectText('Mon 1 Mar, 5:00 pm');
  await expect(app.getText('Mon 1 Mar, 4:00 pm')).toHaveCSS('text-decoration-line', 'line-through');
});

test('an open schedule shows a move within a minute', async ({app, school, page}) => {
  const {student, parent} = await createFamily(school);
  const session = await createSession(school, [student]);
  await app.launch(parent);
  await app.openTab('Schedule');
  await app.expectText('Mon 1 Mar, 4:00 pm');

  await moveSession(school, session, '2027-03-01T17:00:00+08:00');
  await page.clock.fastForward('00:45');

  await app.expectText('Mon 1 Mar, 5:00 pm');
});

test("a parent who requests another family's child by id is refused", async ({
  app,
  school,
  page,
}) => {
  const {student, parent} = await createFamily(school);
  const {student: otherChild} = await createFamily(school, {name: 'Ben Koh'});
  await createPackage(school, otherChild);
  await app.launch(parent);
  await page.route(`**/students/${student.id}`, route =>
    route.continue({url: route.request().url().replace(student.id, otherChild.id)}),
  );

  await app.tapButton('Ava Lim Test Swim');

  await app.expectText('No longer available');
  expect((await parent.sendRequest('GET', `/students/${otherChild.id}`)).status).toBe(404);
});

test("the invitation link takes a new parent to their child's card", async ({
  app,
  server,
  school,
}) => {
  const parentEmail = createUniqueEmail();
  await createPackage(school, await createStudent(school, {parentEmail}));
  await app.launch(null, {link: await readInvitationLink(server, parentEmail)});

  await app.tapButton('Email me a code');
  await app.expectText('Check your email');
  await enterEmailedCode(app, parentEmail);
  await app.fillField('Your name', 'Grace Lim');
  await app.tapButton('Continue');

  await app.expectText('Ava Lim');
  await app.expectText('10 lessons left');
});

test("the invitation link takes a signed-in coach to their own child's card", async ({
  app,
  server,
  school,
}) => {
  const {email} = school.owner.user;
  await createStudent(await createSchool(server, {name: 'Otter Club'}), {
    name: 'Kai Tan',
    parentEmail: email,
  });
  await app.launch(school.owner, {link: await readInvitationLink(server, email)});

  await app.tapButton('Accept');

  await expect(app.getControl('button', 'Kai Tan Otter Club')).toBeVisible();
});

test("Home shows each child's lesson in the time of their own school", async ({
  app,
  server,
  school,
}) => {
  const {student, parent} = await createFamily(school);
  const sydneySchool = await createSchool(server, {timezone: 'Australia/Sydney'});
  const sibling = await addChild(sydneySchool, parent, {name: 'Lucas Lim'});
  await createSession(school, [student], {startsAt: '2027-03-01T13:30:00Z'});
  await createSession(sydneySchool, [sibling], {startsAt: '2027-03-01T13:30:00Z'});

  await app.launch(parent);

  await expect(app.getText(/^Next lesson/)).toHaveText([
    'Next lesson · Today',
    'Next lesson · Tomorrow',
  ]);
  await expect(app.getText(/ – /)).toHaveText(['9:30 – 10:15 pm', '12:30 – 1:15 am']);
});

test('the banner of changes leads to the reason for a cancellation', async ({app, school}) => {
  const {student, parent} = await createFamily(school);
  const session = await createSession(school, [student]);
  await changeSession(school.owner, session, 'cancel', {reason: 'Lightning'});
  await app.launch(parent);

  await app.tapButton(/Mon 1 Mar, 4:00 pm is cancelled/);

  await app.expectText('Lightning');
});

test('a parent sees the dated history behind the lessons left', async ({app, school}) => {
  const {student, parent} = await createFamily(school);
  await createPackage(school, student, {purchasedOn: '2027-02-20'});
  await markSession(school.owner, await createSession(school, [student]), 'NO_SHOW');
  await app.launch(parent);

  await app.tapButton(/^9 lessons left/);

  await expect(app.getText(/^(No-show|Package added|\d+ \w+ 2027)$/)).toHaveText([
    'No-show',
    '1 Mar 2027',
    'Package added',
    '20 Feb 2027',
  ]);
});

test("one-tap Attended leaves out a child whose parent said that they can't attend", async ({
  app,
  school,
}) => {
  const {student, parent} = await createFamily(school);
  const classmate = await createStudent(school, {name: 'Ben Koh'});
  await createPackage(school, student);
  await createPackage(school, classmate);
  await createSession(school, [student, classmate]);
  await app.launch(parent);
  await app.tapButton("Can't attend: Ava Lim");
  await app.tapControl('radio', 'Unwell');
  await app.tapButton('Tell the coach');
  await app.expectText('Not attending');
  await app.launch(school.owner);
  await app.expectText("Can't attend: Unwell");

  await app.tapButton('Attended');

  await expect.poll(async () => (await getStudent(school, classmate)).remainingCredits).toBe(9);
  expect((await getStudent(school, student)).remainingCredits).toBe(10);
});

test('a parent undoes an absence from the schedule', async ({app, school}) => {
  const family = await createFamily(school);
  const session = await createSession(school, [family.student]);
  await reportAbsence(family, session);
  await app.launch(family.parent);
  await app.openTab('Schedule');

  await app.tapButton(/Not attending/);
  await app.tapButton('Tell the coach');

  await app.expectText("We've told Mei Tan");
  const {students} = await school.owner.get(`/sessions/${session.id}`);
  expect(students[0].isAbsenceReported).toBe(false);
});

test('staff correct a mistyped email, and the right address is invited', async ({
  app,
  server,
  school,
}) => {
  const email = createUniqueEmail();
  await createStudent(school, {parentEmail: createUniqueEmail('mistyped')});
  await app.launch(school.owner);
  await app.openTab('Students');
  await app.tapButton(/^Ava Lim/);
  await app.tapButton(/^mistyped/);
  await app.tapButton('Correct email');
  await app.fillField("Parent's email", email);

  await app.tapButton('Save email');

  await expect(app.getControl('button', `${email} Invited`)).toBeVisible();
  await server.drainJobs();
  expect(server.mailer.listEmailsTo(email)).toHaveLength(1);
});

test('a parent who stops following their only child sees which email to give a coach', async ({
  app,
  school,
}) => {
  const {parent} = await createFamily(school);
  await app.launch(parent);
  await app.tapButton('Ava Lim Test Swim');
  await app.tapButton('Stop following');
  await app.expectText('Stop following Ava Lim?');

  await app.tapButton('Stop following');

  await app.expectText('No child linked yet');
  await app.expectText(parent.user.email);
});
