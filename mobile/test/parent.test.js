import {screen} from '@testing-library/react-native';

import {addChild, moveSession} from '../../backend/test/support/familyFixtures';
import {
  createCoach,
  createFamily,
  createPackage,
  createSchool,
  createSeries,
  createSession,
  createStudent,
  markSession,
} from '../../backend/test/support/fixtures';
import {openTab, pressButton, pressControl, renderApp} from './support/renderApp';
import {server} from './support/server';

let school, student, parent;

beforeEach(async () => {
  school = await createSchool(server);
  ({student, parent} = await createFamily(school));
});

test('Home says how many of the lessons left expire first', async () => {
  await createPackage(school, student, {lessonsBought: 4, expiresOn: '2027-03-10'});
  await createPackage(school, student);

  await renderApp(parent);

  expect(await screen.findByText('4 expire 10 Mar 2027')).toBeOnTheScreen();
});

test('Home shows an owed lesson', async () => {
  await markSession(school.owner, await createSession(school, [student]), 'ATTENDED');

  await renderApp(parent);

  expect(await screen.findByText('1 lesson owed')).toBeOnTheScreen();
});

test('Home skips a fetched lesson that has since ended', async () => {
  await createSeries(school, [student]);
  jest.setSystemTime(new Date('2027-03-02T09:00:00+08:00'));

  await renderApp(parent);

  expect(await screen.findByText('Next lesson · Tomorrow')).toBeOnTheScreen();
});

test('a lesson with a substitute names the regular coach', async () => {
  const session = await createSession(school, [student]);
  const coachMembershipId = (await createCoach(school)).membership.id;
  await moveSession(school, session, session.startsAt, {coachMembershipId});

  await renderApp(parent);

  expect(await screen.findByText('Covering for Mei Tan')).toBeOnTheScreen();
});

test("choosing a child on Schedule hides their sibling's lessons", async () => {
  const sibling = await addChild(school, parent, {name: 'Lucas Lim'});
  await createSession(school, [student]);
  await createSession(school, [sibling], {startsAt: '2027-03-02T10:00:00+08:00'});
  await renderApp(parent);
  await openTab('Schedule');
  await screen.findByText('Mon 1 Mar, 4:00 pm');

  await pressControl('radio', 'Lucas Lim');

  await screen.findByText('Tue 2 Mar, 10:00 am');
  expect(screen.queryByText('Mon 1 Mar, 4:00 pm')).toBeNull();
});

test('Schedule groups lessons by week, then by month', async () => {
  for (const date of ['2027-03-07', '2027-03-08', '2027-03-15', '2027-04-01']) {
    await createSession(school, [student], {startsAt: `${date}T07:00:00+08:00`});
  }
  await renderApp(parent);

  await openTab('Schedule');

  const headings = await screen.findAllByText(/ week$|^Later in|^April/);
  expect(headings.map(heading => heading.props.children)).toEqual([
    'This week',
    'Next week',
    'Later in March',
    'April 2027',
  ]);
});

test('an invitation link opened on another tab shows the invitation', async () => {
  const services = await renderApp(parent);
  await openTab('Settings');
  await createStudent(school, {name: 'Lucas Lim', parentEmail: parent.user.email});

  services.links.emitValue(`otterlane://invitation?email=${parent.user.email}`);

  expect(await screen.findByText("Follow Lucas Lim's lessons and invoices.")).toBeOnTheScreen();
});

test('an invitation link for another email says how to open it', async () => {
  const services = await renderApp(parent);

  services.links.emitValue('otterlane://invitation?email=david%40example.com');

  expect(await screen.findByText(/^That invitation is for david@example.com/)).toBeOnTheScreen();
});

test('staff send the invitation of an imported parent', async () => {
  const csv = 'Name,Parent email\nBen Koh,kelvin@example.com';
  await school.owner.post(`${school.path}/student-imports`, csv, {'content-type': 'text/csv'});
  await renderApp(school.owner);
  await openTab('Students');
  await pressButton(/Ben Koh/);
  await pressButton(/Not invited yet/);

  await pressButton(/Send invitation/);

  expect(await screen.findByText('Invited')).toBeOnTheScreen();
});

test('a coach who can only view students cannot change their parents', async () => {
  await renderApp(await createCoach(school, {permissions: {viewStudents: true}}));
  await openTab('Students');

  await pressButton(/Ava Lim/);

  await screen.findByText('Linked');
  expect(screen.queryByRole('button', {name: /Add parent|Grace Lim/})).toBeNull();
});
