import {setImmediate as flushPromises} from 'node:timers/promises';

import {Linking} from 'react-native';

import {links} from '../../src/services/links';

const [, emitUrlEvent] = Linking.addEventListener.mock.lastCall;

/** Subscribes, runs `performAction`, unsubscribes, and returns the URLs that were reported. */
async function collectUrls(performAction) {
  const urls = [];
  const unsubscribe = links.subscribe(url => urls.push(url));
  await flushPromises();
  performAction?.();
  unsubscribe();
  return urls;
}

test('reports nothing when no link opened the app', async () => {
  Linking.getInitialURL.mockResolvedValueOnce(null);

  expect(await collectUrls()).toEqual([]);
});

test('reports the link that opened the app', async () => {
  Linking.getInitialURL.mockResolvedValueOnce('otterlane://inbox');

  expect(await collectUrls()).toEqual(['otterlane://inbox']);
});

test('reports a link that arrives while the app runs', async () => {
  const urls = await collectUrls(() => emitUrlEvent({url: 'otterlane://inbox'}));

  expect(urls).toEqual(['otterlane://inbox']);
});

test('holds a link for the first subscriber only', async () => {
  emitUrlEvent({url: 'otterlane://inbox'});

  expect(await collectUrls()).toEqual(['otterlane://inbox']);
  expect(await collectUrls()).toEqual([]);
});

test('reports nothing after unsubscribing', async () => {
  Linking.getInitialURL.mockResolvedValueOnce('otterlane://inbox');
  const listener = jest.fn();

  const unsubscribe = links.subscribe(listener);
  unsubscribe();
  await flushPromises();

  expect(listener).not.toHaveBeenCalled();
});
