import {fireEvent, renderAsync, screen, userEvent} from '@testing-library/react-native';

import {App} from '../../App';
import {closeApp} from './closeApp';
import {createFakeServices} from './createFakeServices';

/** Renders the whole app, signed in as `client` if one is given. Returns its services. */
export async function renderApp(client, services = createFakeServices(client?.token)) {
  await renderAsync(<App services={services} />);
  return services;
}

/** Starts the app again, with only what `services` have stored. */
export async function restartApp(services) {
  await closeApp();
  return renderApp(null, services);
}

export async function pressControl(role, name) {
  const [control] = await screen.findAllByRole(role, {name, disabled: false});
  await userEvent.press(control);
}

export function pressButton(name) {
  return pressControl('button', name);
}

// iOS has no tab role, and labels a tab "Home, tab, 1 of 5".
export function openTab(name) {
  return pressControl(/^(tab|button)$/, new RegExp(`^${name}(, tab|$)`));
}

export async function fillField(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}
