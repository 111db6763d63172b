import {CameraRoll} from '@react-native-camera-roll/camera-roll';
import {PermissionsAndroid, Platform} from 'react-native';
import {writeFile} from 'react-native-fs';

import {prepareExportFile} from './exportFiles';
import {ServiceError} from './ServiceError';

// From Android 10, an app adds an image without any permission.
const SCOPED_STORAGE_API_LEVEL = 29;
const IOS_PERMISSION_CODES = ['E_PHOTO_LIBRARY_AUTH_DENIED', 'E_PHOTO_LIBRARY_AUTH_RESTRICTED'];

async function requestStoragePermission() {
  const permission = PermissionsAndroid.PERMISSIONS.WRITE_EXTERNAL_STORAGE;
  const status = await PermissionsAndroid.request(permission);
  if (status !== PermissionsAndroid.RESULTS.GRANTED) {
    throw new ServiceError('PERMISSION_DENIED', `${permission} has status ${status}`);
  }
}

// On iOS, CameraRoll reads the image back after saving it, and rejects if it has only add access.
// A save that really failed has the domain of the Photos framework instead.
function isReadBackError(error) {
  return error.code === 'E_UNABLE_TO_SAVE' && error.domain === 'RCTErrorDomain';
}

export const photoLibrary = {
  async savePng({fileName, base64}) {
    if (Platform.OS === 'android' && Platform.Version < SCOPED_STORAGE_API_LEVEL) {
      await requestStoragePermission();
    }
    const {path, url} = await prepareExportFile(fileName);
    await writeFile(path, base64, 'base64');
    try {
      await CameraRoll.saveAsset(url, {type: 'photo'});
    } catch (error) {
      if (IOS_PERMISSION_CODES.includes(error.code)) {
        throw new ServiceError('PERMISSION_DENIED', error.message);
      }
      if (!isReadBackError(error)) {
        throw error;
      }
    }
  },
};
