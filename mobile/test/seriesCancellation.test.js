import {screen} from '@testing-library/react-native';

import {
  createSchool,
  createSeries,
  createStudent,
  listSessions,
  markSession,
} from '../../backend/test/support/fixtures';
import {pressButton, pressControl, renderApp} from './support/renderApp';
import {server} from './support/server';

test('cancelling this and following also cancels a later lesson that is marked', async () => {
  const school = await createSchool(server);
  await createSeries(school, [await createStudent(school)], {occurrences: 2});
  const [, laterSession] = await listSessions(school);
  await markSession(school.owner, laterSession, 'EXCUSED');
  await renderApp(school.owner);
  await pressButton('Cancelled');
  await pressControl('radio', 'Lightning');
  await pressControl('radio', 'This and following');

  await pressButton('Cancel and end schedule');

  await screen.findByRole('button', {name: 'Share message'});
  expect(await listSessions(school)).toMatchObject([{status: 'CANCELLED'}, {status: 'CANCELLED'}]);
});
