import {act, waitFor} from '@testing-library/react-native';

import {renderApp, restartApp} from './renderApp';

export function readStoredText(services) {
  return [...services.storage.items.values()].join('\n');
}

export function waitForPrefetch(services) {
  return waitFor(() => expect(readStoredText(services)).toContain('["prefetch"]'));
}

export function setOnline(services, isOnline) {
  return act(async () => services.network.emitValue(isOnline));
}

/** Opens the app online once, then starts it again with no network. Returns its services. */
export async function restartAppOffline(client) {
  const services = await renderApp(client);
  await waitForPrefetch(services);
  await setOnline(services, false);
  return restartApp(services);
}
