import {TextInput} from 'react-native';

import {createFakeLocalNotifications} from './createFakeLocalNotifications';
import {server} from './server';

function createFakeStorage() {
  const items = new Map();
  return {
    items,
    getItem: async key => items.get(key) ?? null,
    setItem: async (key, text) => void items.set(key, text),
    removeItem: async key => void items.delete(key),
  };
}

function createFakeTokenStore(initialToken) {
  let storedToken = initialToken ?? null;
  return {
    readToken: async () => storedToken,
    writeToken: async token => void (storedToken = token),
    clearToken: async () => void (storedToken = null),
  };
}

/** `emitValue` notifies the subscribers. A new subscriber gets the latest value, if there is one. */
function createFakeSubscription(initialValue) {
  const listeners = new Set();
  let latestValue = initialValue;
  return {
    subscribe(listener) {
      listeners.add(listener);
      if (latestValue !== undefined) {
        listener(latestValue);
      }
      return () => listeners.delete(listener);
    },
    emitValue(value) {
      latestValue = value;
      listeners.forEach(listener => listener(value));
    },
  };
}

function FakeDateTimePicker({isVisible, value, onConfirm}) {
  return (
    isVisible && <TextInput aria-label="Picker value" value={value} onChangeText={onConfirm} />
  );
}

export function createFakeServices(token) {
  return {
    apiUrl: server.url,
    tokenStore: createFakeTokenStore(token),
    storage: createFakeStorage(),
    network: createFakeSubscription(true),
    links: createFakeSubscription(),
    localNotifications: createFakeLocalNotifications(),
    backgroundFetch: {scheduleTask: jest.fn()},
    systemAppearance: {applyAppearance: jest.fn()},
    clipboard: {copyText: jest.fn()},
    sharing: {shareText: jest.fn(), shareTextFile: jest.fn(), sharePdf: jest.fn()},
    photoLibrary: {savePng: jest.fn()},
    filePicker: {pickFile: jest.fn()},
    DateTimePicker: FakeDateTimePicker,
  };
}
