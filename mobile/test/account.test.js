import {screen} from '@testing-library/react-native';

import {createSchool} from '../../backend/test/support/fixtures';
import {createFakeServices} from './support/createFakeServices';
import {openTab, pressButton, renderApp} from './support/renderApp';
import {server} from './support/server';

test('signing out removes the token from the phone', async () => {
  const services = await renderApp((await createSchool(server)).owner);
  await openTab('More');
  await pressButton(/My settings/);
  await pressButton('Sign out');
  await screen.findByText('Sign out?');

  await pressButton('Sign out');

  await screen.findByText('Email me a code');
  expect(await services.tokenStore.readToken()).toBeNull();
});

test('a revoked token leads back to sign-in', async () => {
  await renderApp({token: 'revoked'});

  expect(await screen.findByText('Email me a code')).toBeOnTheScreen();
});

test('an invitation link fills in the invited email', async () => {
  const services = createFakeServices();
  services.links.emitValue('otterlane://invitation?email=grace%2Bswim%40example.com');

  await renderApp(null, services);

  expect(await screen.findByDisplayValue('grace+swim@example.com')).toBeOnTheScreen();
});
