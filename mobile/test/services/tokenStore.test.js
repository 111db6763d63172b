import {createNativeError, nativeModules} from '../support/nativeModules';

import {tokenStore} from '../../src/services/tokenStore';

const {RNAsyncStorage, RNKeychainManager} = nativeModules;

function clearStorage() {
  RNAsyncStorage.getValues.mockResolvedValue([]);
}

beforeEach(async () => {
  clearStorage();
  RNAsyncStorage.setValues.mockImplementation(async (_databaseName, entries) => {
    RNAsyncStorage.getValues.mockResolvedValue(entries);
  });
  RNKeychainManager.setGenericPasswordForOptions.mockImplementation(
    async (_options, username, password) => {
      RNKeychainManager.getGenericPasswordForOptions.mockResolvedValue({username, password});
    },
  );
  await tokenStore.writeToken('token-1');
});

test('reads the token that was written', async () => {
  expect(await tokenStore.readToken()).toBe('token-1');
});

test('keeps the token on this device, readable while it is locked', () => {
  const [options] = RNKeychainManager.setGenericPasswordForOptions.mock.lastCall;

  expect(options).toMatchObject({
    accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
    storage: 'KeystoreAESGCM_NoAuth',
  });
});

test('ignores the token of an earlier installation', async () => {
  clearStorage();

  expect(await tokenStore.readToken()).toBeNull();
});

test('reads an empty keychain as null', async () => {
  RNKeychainManager.getGenericPasswordForOptions.mockResolvedValueOnce(false);

  expect(await tokenStore.readToken()).toBeNull();
});

test('reads a token that cannot be decrypted as null', async () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  RNKeychainManager.getGenericPasswordForOptions.mockRejectedValueOnce(
    createNativeError('E_STORAGE_ACCESS_ERROR'),
  );

  expect(await tokenStore.readToken()).toBeNull();
});

test('rejects when the keychain refuses a write', async () => {
  const error = createNativeError('E_STORAGE_ACCESS_ERROR');
  RNKeychainManager.setGenericPasswordForOptions.mockRejectedValueOnce(error);

  await expect(tokenStore.writeToken('token-2')).rejects.toBe(error);
});

test('deletes the keychain entry', async () => {
  await tokenStore.clearToken();

  expect(RNKeychainManager.resetGenericPasswordForOptions).toHaveBeenCalledWith({
    service: 'sg.otterlane.app.token',
  });
});
