import {screen, waitFor} from '@testing-library/react-native';

import {createSchool, createSession, createStudent} from '../../backend/test/support/fixtures';
import {
  assignCoach,
  createCoachSession,
  createTeamWithSeries,
} from '../../backend/test/support/teamFixtures';
import {fillField, openTab, pressButton, pressControl, renderApp} from './support/renderApp';
import {server} from './support/server';

let school, daniel, nurul, student, sessions;

beforeEach(async () => {
  ({school, daniel, nurul, student, sessions} = await createTeamWithSeries(server));
});

async function openMenuItem(client, name) {
  await renderApp(client);
  await openTab('More');
  await pressButton(name);
}

async function openFirstLesson(client) {
  await renderApp(client);
  await pressButton(/4:00 – 4:45 pm/);
  await screen.findByText('Repeats');
}

async function openTimeOffForm() {
  await renderApp(school.owner);
  await pressButton('Cover a coach');
  await screen.findByText('Who is away?');
  await pressButton(/Daniel Ong/);
  await screen.findByText('1 lesson to cover');
}

test("inviting a member's email shows the error beside the field", async () => {
  await openMenuItem(school.owner, /Coaches/);
  await pressButton('Invite a coach');
  await fillField("Coach's email", daniel.user.email);

  await pressButton('Send invitation');

  expect(
    await screen.findByText('This email is already in your list of coaches.'),
  ).toBeOnTheScreen();
});

test('a permission toggle saves at once', async () => {
  await openMenuItem(school.owner, /Coaches/);
  await pressButton(/Daniel Ong/);

  await pressControl('switch', /View reports/);

  await waitFor(async () => {
    const {permissions} = await school.owner.get(`/memberships/${daniel.membership.id}`);
    expect(permissions.viewReports).toBe(true);
  });
});

test("the builder's picker names the lesson that a busy coach teaches", async () => {
  await renderApp(school.owner);
  await openTab('Calendar');
  await pressButton('Add a schedule');

  await pressButton(/^Coach:/);

  expect(await screen.findByText('Mon 1 Mar, 4:00 pm: Ava Lim at Bishan Pool.')).toBeOnTheScreen();
});

test('a lesson shows who changed its coach and when', async () => {
  await assignCoach(school, sessions[0], nurul);

  await openFirstLesson(nurul);

  expect(screen.getByText('Changed by Mei Tan on Mon 1 Mar, 9:00 am')).toBeOnTheScreen();
});

test('a substituted lesson can be given back to its regular coach', async () => {
  await assignCoach(school, sessions[0], nurul);
  await openFirstLesson(school.owner);
  await pressButton(/Give back to Daniel Ong/);

  await pressButton('Back to regular coach');

  expect(await screen.findByText('Assigned to Daniel Ong')).toBeOnTheScreen();
});

test('a coach without manageSchedule is not offered a change of coach', async () => {
  await openFirstLesson(daniel);

  expect(screen.queryByText('Change')).toBeNull();
});

test("a solo coach's lesson does not mention a coach", async () => {
  const soloSchool = await createSchool(server);
  await createSession(soloSchool, [await createStudent(soloSchool)]);

  await openFirstLesson(soloSchool.owner);

  expect(screen.queryByText('Coach')).toBeNull();
});

test('choosing a busy substitute warns of the clash', async () => {
  await createCoachSession(school, nurul, [student], '16:30');
  await openTimeOffForm();
  await pressButton(/Mei Tan/);

  await pressControl('radio', /Nurul Huda/);

  expect(await screen.findByText('1 lesson clashes.')).toBeOnTheScreen();
});

test('a lesson saved without a substitute is flagged on Home', async () => {
  await openTimeOffForm();
  await pressButton(/Mei Tan/);
  await pressControl('radio', /Decide later/);

  await pressButton('Save time off');

  expect(await screen.findByText('1 lesson needs cover')).toBeOnTheScreen();
});

test('Reset brings back the proposed substitute', async () => {
  await openTimeOffForm();
  await pressButton(/Mei Tan/);
  await pressControl('radio', /Nurul Huda/);

  await pressButton('Reset');

  expect(await screen.findByText('Mei Tan')).toBeOnTheScreen();
});

test('a coach who leaves their only business is asked for a role', async () => {
  await openMenuItem(daniel, /My settings/);
  await pressButton(/Leave Test Swim/);

  await pressButton('Leave');

  expect(await screen.findByText('Welcome to Otterlane')).toBeOnTheScreen();
});
