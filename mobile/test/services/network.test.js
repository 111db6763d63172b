import {nativeModules} from '../support/nativeModules';

import {setImmediate as flushPromises} from 'node:timers/promises';

import {AppState, DeviceEventEmitter} from 'react-native';

import {network} from '../../src/services/network';

const {RNCNetInfo} = nativeModules;
const listener = jest.fn();
let unsubscribe;

function emitConnectivity(isConnected) {
  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', {isConnected});
}

beforeEach(async () => {
  jest.spyOn(globalThis, 'fetch').mockResolvedValue({status: 204});
  RNCNetInfo.getCurrentState.mockResolvedValue({isConnected: true});
  unsubscribe = network.subscribe(listener);
  await flushPromises();
});

afterEach(() => {
  unsubscribe();
  emitConnectivity(true);
});

test('reports the current state on subscribing', () => {
  expect(listener).toHaveBeenLastCalledWith(true);
});

test('reports a lost connection', () => {
  emitConnectivity(false);

  expect(listener).toHaveBeenLastCalledWith(false);
});

test('reports an unknown state as online', () => {
  emitConnectivity(false);
  emitConnectivity(null);

  expect(listener).toHaveBeenLastCalledWith(true);
});

test('reads the state again when the app becomes active', async () => {
  const [, emitAppState] = AppState.addEventListener.mock.lastCall;
  RNCNetInfo.getCurrentState.mockResolvedValue({isConnected: false});

  emitAppState('active');
  await flushPromises();

  expect(listener).toHaveBeenLastCalledWith(false);
});

test('reports nothing after unsubscribing', () => {
  unsubscribe();
  emitConnectivity(false);

  expect(listener).not.toHaveBeenCalledWith(false);
});

test('sends no reachability request', () => {
  emitConnectivity(true);

  expect(fetch).not.toHaveBeenCalled();
});
