import {screen, waitFor} from '@testing-library/react-native';

import {
  changeSession,
  createCoach,
  createSchool,
  createSession,
  createStudent,
} from '../../backend/test/support/fixtures';
import {selectWorkspace} from '../src/stores/preferencesStore';
import {createFakeServices} from './support/createFakeServices';
import {openTab, pressButton, renderApp} from './support/renderApp';
import {server} from './support/server';

let school;
let coach;

beforeEach(async () => {
  school = await createSchool(server);
  coach = await createCoach(school);
});

async function cancelCoachSession(studentName) {
  const student = await createStudent(school, {name: studentName});
  const session = await createSession(school, [student], {coachMembershipId: coach.membership.id});
  // Only the cancellation is left unread, not the notice of the new session.
  const [additionNotice] = (await coach.get('/notifications')).items;
  await coach.post('/notifications/read', {notificationIds: [additionNotice.id]});
  await changeSession(school.owner, session, 'cancel', {reason: 'Lightning'});
}

test('a row opens its lesson', async () => {
  await cancelCoachSession('Ava Lim');
  await renderApp(coach);
  await pressButton('Inbox, 1 unread');

  await pressButton(/^Lesson cancelled for Ava Lim/);

  expect(await screen.findByRole('heading', {name: 'Lesson'})).toBeOnTheScreen();
});

test('opening a row marks only that notice read', async () => {
  await cancelCoachSession('Ava Lim');
  await cancelCoachSession('Ben Koh');
  await renderApp(coach);
  await pressButton('Inbox, 2 unread');

  await pressButton(/^Lesson cancelled for Ava Lim/);

  expect(await screen.findByRole('button', {name: 'Inbox, 1 unread'})).toBeOnTheScreen();
});

test('Mark all read leaves no notice unread', async () => {
  await cancelCoachSession('Ava Lim');
  await cancelCoachSession('Ben Koh');
  await renderApp(coach);
  await pressButton('Inbox, 2 unread');

  await pressButton('Mark all read');

  expect(await screen.findAllByRole('button', {name: /^Lesson cancelled.*9:00 am$/s})).toHaveLength(
    2,
  );
  await waitFor(() => expect(screen.queryByText('Mark all read')).not.toBeOnTheScreen());
});

test("a row of another business opens in that business's workspace", async () => {
  await cancelCoachSession('Ava Lim');
  const secondBusiness = await coach.post('/businesses', {...school.business, name: 'Second Swim'});
  await renderApp(coach);
  await screen.findByText('Hello, Daniel Ong');
  selectWorkspace(secondBusiness.id);
  await screen.findByText('Mon 1 Mar · Second Swim');
  await pressButton('Inbox, 1 unread');

  await pressButton(/^Lesson cancelled for Ava Lim/);

  await screen.findByRole('heading', {name: 'Lesson'});
  await pressButton('Back');
  expect(await screen.findByText('Mon 1 Mar · Test Swim')).toBeOnTheScreen();
});

test('an invitation opens Home, where it can be accepted', async () => {
  await createStudent(school, {parentEmail: coach.user.email});
  await renderApp(coach);
  await openTab('More');
  await pressButton('Inbox, 1 unread');

  await pressButton(/^Test Swim invited you/);

  expect(await screen.findByRole('button', {name: 'Accept'})).toBeOnTheScreen();
});

test('the link in an email opens the inbox', async () => {
  const services = createFakeServices(coach.token);
  services.links.emitValue('otterlane://inbox');

  await renderApp(coach, services);

  expect(await screen.findByText('Nothing here yet')).toBeOnTheScreen();
});
