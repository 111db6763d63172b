import {addChild, addParentLink, moveSession} from '../../backend/test/support/familyFixtures.js';
import {
  createCoach,
  createFamily,
  createPackage,
  createSchool,
  createSession,
  createStudent,
  createUser,
  markSession,
} from '../../backend/test/support/fixtures.js';
import {test} from '../support/screenshotTest.js';

test('a parent with two children', async ({app, demo, capture}) => {
  await app.launch(demo.parent);
  await app.expectText('Ava Lim');
  await capture('parent-home');
  await capture('parent-home-full', {height: 1400});
  await app.tapButton("Can't attend: Ava Lim");
  await app.tapControl('radio', 'Unwell');
  await capture('parent-absence');
  await app.tapButton('Tell the coach');
  await app.tapButton('Undo absence: Ava Lim');
  await capture('parent-absence-undo');
  await app.tapButton('Tell the coach');
  await app.openTab('Schedule');
  await app.tapButton('Dismiss');
  await capture('parent-schedule', {height: 1400});
  await app.tapControl('radio', 'Lucas Lim');
  await capture('parent-schedule-child');
  await app.tapButton(/Packages and history/);
  await capture('parent-child', {height: 1000});
  await app.tapButton('Stop following');
  await capture('parent-child-leave');
});

test('a parent with long names at two schools', async ({app, server, school, capture}) => {
  const name = 'Alexandria Catherine Wijayakumar-Featherstonehaugh binte Ali';
  const {student, parent} = await createFamily(school, {name});
  await createPackage(school, student, {lessonsBought: 4, expiresOn: '2027-03-10'});
  await createPackage(school, student, {lessonsBought: 24});
  await moveSession(school, await createSession(school, [student]), '2027-03-02T11:30:00+08:00', {
    location: 'Our Tampines Hub Rooftop Swimming Complex, Teaching Pool',
    coachMembershipId: (await createCoach(school)).membership.id,
  });
  const perthSchool = await createSchool(server, {
    name: 'Cottesloe Swim Club',
    timezone: 'Australia/Perth',
  });
  const sibling = await addChild(perthSchool, parent, {name: 'Lucas Lim'});
  const pastSession = await createSession(perthSchool, [sibling], {
    startsAt: '2027-02-27T10:00:00+08:00',
  });
  await markSession(perthSchool.owner, pastSession, 'ATTENDED');

  await app.launch(parent);
  await app.expectText('Lucas Lim');
  await capture('parent-home-two-schools', {height: 1400});
  await app.openTab('Schedule');
  await capture('parent-schedule-two-schools');
  await app.tapControl('radio', 'Lucas Lim');
  await capture('parent-schedule-empty');
});

test('a parent without a child', async ({app, server, school, capture, page}) => {
  const parent = await createUser(server, {email: 'grace.lim@example.com'});
  await app.launch(parent);
  await app.tapControl('radio', /I'm a parent/);
  await app.tapButton('Continue');
  await capture('parent-home-empty');
  await createStudent(school, {parentEmail: parent.user.email});
  await page.goto(`${server.previewUrl}/?link=otterlane://invitation?email=${parent.user.email}`);
  await app.expectText('Test Swim invited you');
  await capture('parent-home-invitation');
});

test("a student's parents", async ({app, school, capture}) => {
  const {student} = await createFamily(school);
  await addParentLink(school, student, 'david.lin@example.com');
  await app.launch(school.owner);
  await app.openTab('Students');
  await app.tapButton(/^Ava Lim/);
  await capture('student-parents', {height: 1400});
  await app.tapButton('Add parent');
  await app.fillField("Parent's email", 'david.lin@example.com');
  await app.tapButton('Send invitation');
  await capture('student-parent-add');
  await app.tapButton('Close');
  await app.tapButton(/^david/);
  await capture('student-parent-actions');
  await app.tapButton('Correct email');
  await app.fillField("Parent's email", 'david.lim@example.com');
  await capture('student-parent-correct');
  await app.tapButton('Close');
  await app.tapButton(/^Grace Lim/);
  await app.tapButton('Remove parent');
  await app.expectText('Remove this parent?');
  await capture('student-parent-remove');
});
