import {createNativeError, nativeModules} from '../support/nativeModules';

import {storage} from '../../src/services/storage';

const {RNAsyncStorage} = nativeModules;

test("writes to the app's database", async () => {
  await storage.setItem('preferences', '{}');

  expect(RNAsyncStorage.setValues).toHaveBeenCalledWith('otterlane', [
    {key: 'preferences', value: '{}'},
  ]);
});

test('reads a missing key as null', async () => {
  RNAsyncStorage.getValues.mockResolvedValueOnce([]);

  expect(await storage.getItem('preferences')).toBeNull();
});

test('rejects when a write fails', async () => {
  RNAsyncStorage.setValues.mockRejectedValueOnce(createNativeError('SQLITE_FULL'));

  await expect(storage.setItem('preferences', '{}')).rejects.toThrow('SQLITE_FULL');
});
