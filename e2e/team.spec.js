import {
  createCoach,
  createFamily,
  createUniqueEmail,
  listNotifications,
} from '../backend/test/support/fixtures.js';
import {
  assignCoach,
  createCoachSession,
  createLargeTeam,
  createTeam,
  createTeamWithSeries,
  createTimeOff,
  deactivateCoach,
  listSessionCoachNames,
  updatePermissions,
} from '../backend/test/support/teamFixtures.js';
import {enterEmailedCode} from './support/signIn.js';
import {expect, test} from './support/test.js';

const FIRST_TWO_WEEKS = {to: '2027-03-14'};

test('assigning a substitute to one lesson takes four taps', async ({app, server}) => {
  const {school} = await createTeamWithSeries(server);
  await app.launch(school.owner);
  await app.openTab('Calendar');

  await app.tapButton(/Ava Lim/);
  await app.tapButton(/^Coach Daniel Ong/);
  await app.tapControl('radio', /^Nurul Huda Free/);
  await app.tapButton('Assign substitute');

  await app.expectText('Substitute for Daniel Ong');
  expect(await listSessionCoachNames(school, FIRST_TWO_WEEKS)).toEqual([
    'Nurul Huda',
    'Daniel Ong',
  ]);
  expect(app.tapCount).toBe(4);
});

test("covering a coach's eight lessons and telling the parent takes three taps", async ({
  app,
  server,
}) => {
  const {school, daniel, student, parent} = await createTeam(server);
  for (const hour of [10, 11, 12, 13, 14, 15, 16, 17]) {
    await createCoachSession(school, daniel, [student], `${hour}:00`);
  }
  await app.launch(school.owner);

  await app.tapButton('Cover a coach');
  await app.tapButton(/^Daniel Ong 8 lessons/);
  await app.tapButton('Save and cover 8 lessons');

  await app.expectText('8 lessons covered');
  expect(await listSessionCoachNames(school)).not.toContain('Daniel Ong');
  expect(await listNotifications(parent, 'COACH_CHANGED')).toHaveLength(1);
  expect(app.tapCount).toBe(3);
});

test("giving a coach's whole day to one chosen coach takes five taps", async ({app, server}) => {
  const {school, daniel, student} = await createTeam(server);
  await createCoachSession(school, daniel, [student], '10:00');
  await createCoachSession(school, daniel, [student], '11:00');
  await app.launch(school.owner);

  await app.tapButton('Cover a coach');
  await app.tapButton(/^Daniel Ong 2 lessons/);
  await app.tapButton('One coach for all');
  await app.tapControl('radio', /^Nurul Huda/);
  await app.tapButton('Save and cover 2 lessons');

  await app.expectText('2 lessons covered');
  expect(await listSessionCoachNames(school)).toEqual(['Nurul Huda', 'Nurul Huda']);
  expect(app.tapCount).toBe(5);
});

test('an uncovered lesson can be covered from its flag on Home', async ({app, server}) => {
  const {school, daniel} = await createTeamWithSeries(server);
  await createTimeOff(school, daniel, {startDate: '2027-03-08', endDate: '2027-03-08'});
  await app.launch(school.owner);
  await app.tapButton(/^1 lesson needs cover/);
  await app.tapButton(/^Suggest cover for Daniel Ong/);

  await app.tapButton('Save and cover 1 lesson');

  await app.expectText('All covered');
});

test("the previous coach's notice opens the calendar at the lesson's date", async ({
  app,
  server,
}) => {
  const {school, daniel, nurul, sessions} = await createTeamWithSeries(server);
  await assignCoach(school, sessions[1], nurul);
  await app.launch(daniel);
  await app.tapButton(/unread/);

  await app.tapButton(/Change of coach/);

  await app.expectText('8 – 14 Mar 2027');
});

test('deactivating a coach hands their lessons to the chosen coach', async ({app, server}) => {
  const {school} = await createTeamWithSeries(server);
  await app.launch(school.owner);
  await app.openTab('More');
  await app.tapButton(/^Coaches/);
  await app.tapButton(/^Daniel Ong/);
  await app.tapButton(/^Deactivate coach/);
  await app.tapControl('radio', /^Nurul Huda/);

  await app.tapButton('Deactivate and hand over');

  await app.expectText('Deactivated');
  expect(await listSessionCoachNames(school, FIRST_TWO_WEEKS)).toEqual([
    'Nurul Huda',
    'Nurul Huda',
  ]);
});

test("a deactivated coach's next request gives 403 and No access", async ({app, page, school}) => {
  const coach = await createCoach(school, {permissions: {viewStudents: true}});
  await app.launch(coach);
  await app.expectText('No lessons today');
  const refusal = page.waitForResponse(response => response.status() === 403);
  await page.waitForLoadState('networkidle');
  await deactivateCoach(school, coach);

  await app.openTab('Calendar');

  expect((await (await refusal).json()).code).toBe('MEMBERSHIP_DEACTIVATED');
  await app.expectText('No access');
});

test('a revoked permission removes its tab at the next request', async ({app, school}) => {
  const coach = await createCoach(school, {permissions: {viewStudents: true}});
  await createFamily(school);
  await app.launch(coach);
  await app.openTab('Students');
  await app.expectText('Ava Lim');
  await updatePermissions(school, coach, {viewStudents: false});

  await app.tapButton(/^Ava Lim/);

  await expect(app.getControl('tab', 'Students')).toBeHidden();
});

test('an invitation link signs a coach in without the role choice', async ({app, school}) => {
  const email = createUniqueEmail('coach');
  await school.owner.post(`${school.path}/memberships`, {email});
  await app.launch(undefined, {link: `otterlane://invitation?email=${encodeURIComponent(email)}`});
  await app.tapButton('Email me a code');
  await app.expectText('Check your email');
  await enterEmailedCode(app, email);
  await app.fillField('Your name', 'Daniel Ong');

  await app.tapButton('Continue');

  await app.expectText('Hello, Daniel Ong');
});

test("the calendar of sixty coaches finds one coach's lessons by search", async ({app, school}) => {
  await createLargeTeam(school, 60);
  await app.launch(school.owner);
  await app.openTab('Calendar');
  await app.expectText('By coach');
  await app.tapButton('All coaches');
  await app.fillField('Search coaches', '57');

  await app.tapControl('radio', /^Coach 57/);

  await app.expectText('Student 57');
});
