import {createNativeError, nativeModules} from '../support/nativeModules';

import {PermissionsAndroid, Platform} from 'react-native';

import {photoLibrary} from '../../src/services/photoLibrary';
import {describeOnPlatform} from '../support/describeOnPlatform';

const {RNCCameraRoll, RNFSManager} = nativeModules;
const PNG_FILE = {fileName: 'paynow.png', base64: 'iVBORw0KGgo='};

test('saves the PNG through a file, outside any album', async () => {
  await photoLibrary.savePng(PNG_FILE);

  expect(RNFSManager.writeFile).toHaveBeenCalledWith(
    '/cache/exports/paynow.png',
    'iVBORw0KGgo=',
    expect.anything(),
  );
  expect(RNCCameraRoll.saveToCameraRoll).toHaveBeenCalledWith('file:///cache/exports/paynow.png', {
    type: 'photo',
    album: '',
  });
});

describeOnPlatform('ios', () => {
  test.each(['E_PHOTO_LIBRARY_AUTH_DENIED', 'E_PHOTO_LIBRARY_AUTH_RESTRICTED'])(
    'reports %s as PERMISSION_DENIED',
    async code => {
      RNCCameraRoll.saveToCameraRoll.mockRejectedValueOnce(createNativeError(code));

      await expect(photoLibrary.savePng(PNG_FILE)).rejects.toMatchObject({
        code: 'PERMISSION_DENIED',
      });
    },
  );

  test('resolves when the saved image cannot be read back', async () => {
    const error = createNativeError('E_UNABLE_TO_SAVE', {domain: 'RCTErrorDomain'});
    RNCCameraRoll.saveToCameraRoll.mockRejectedValueOnce(error);

    await expect(photoLibrary.savePng(PNG_FILE)).resolves.toBeUndefined();
  });

  test('rejects when Photos fails to save', async () => {
    const error = createNativeError('E_UNABLE_TO_SAVE', {domain: 'PHPhotosErrorDomain'});
    RNCCameraRoll.saveToCameraRoll.mockRejectedValueOnce(error);

    await expect(photoLibrary.savePng(PNG_FILE)).rejects.toBe(error);
  });
});

describeOnPlatform('android', () => {
  function mockDevice({apiLevel, permissionStatus}) {
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
    jest.spyOn(PermissionsAndroid, 'request').mockResolvedValue(permissionStatus);
  }

  test('requests no permission on Android 10', async () => {
    mockDevice({apiLevel: 29});

    await photoLibrary.savePng(PNG_FILE);

    expect(PermissionsAndroid.request).not.toHaveBeenCalled();
  });

  test('saves on Android 9 once storage access is granted', async () => {
    mockDevice({apiLevel: 28, permissionStatus: 'granted'});

    await photoLibrary.savePng(PNG_FILE);

    expect(RNCCameraRoll.saveToCameraRoll).toHaveBeenCalledTimes(1);
  });

  test.each(['denied', 'never_ask_again'])(
    'reports %s on Android 9 as PERMISSION_DENIED',
    async permissionStatus => {
      mockDevice({apiLevel: 28, permissionStatus});

      await expect(photoLibrary.savePng(PNG_FILE)).rejects.toMatchObject({
        code: 'PERMISSION_DENIED',
      });
    },
  );

  test('rejects when the media store fails to save', async () => {
    mockDevice({apiLevel: 29});
    const error = createNativeError('E_UNABLE_TO_SAVE');
    RNCCameraRoll.saveToCameraRoll.mockRejectedValueOnce(error);

    await expect(photoLibrary.savePng(PNG_FILE)).rejects.toBe(error);
  });
});
