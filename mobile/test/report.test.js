import {screen} from '@testing-library/react-native';

import {createSchool, createSession, createStudent} from '../../backend/test/support/fixtures';
import {openTab, pressButton, renderApp} from './support/renderApp';
import {server} from './support/server';

test('the Unmarked tile opens the lessons that need marking', async () => {
  const school = await createSchool(server);
  await createSession(school, [await createStudent(school)], {
    startsAt: '2027-03-01T07:00:00+08:00',
  });
  await renderApp(school.owner);
  await openTab('More');
  await pressButton(/Weekly report/);

  await pressButton('Unmarked: 1');

  expect(await screen.findByText('7:00 – 7:45 am')).toBeOnTheScreen();
});
