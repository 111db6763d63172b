// Stand-ins for the native half of each library, so that an adapter's test runs the library's own
// JavaScript. Import this module before the adapter: libraries look their modules up on import.
import {NativeModules} from 'react-native';

function createNativeModule(methodNames, constants = {}) {
  const methods = [...methodNames, 'addListener', 'removeListeners'].map(name => [
    name,
    jest.fn().mockResolvedValue(undefined),
  ]);
  return {...Object.fromEntries(methods), ...constants, getConstants: () => constants};
}

export const nativeModules = {
  HtmlToPdf: createNativeModule(['convert']),
  RNAsyncStorage: createNativeModule(['getValues', 'setValues']),
  RNCCameraRoll: createNativeModule(['saveToCameraRoll']),
  RNCCameraRollPermission: createNativeModule([]),
  RNCClipboard: createNativeModule(['setString']),
  RNCNetInfo: createNativeModule(['configure', 'getCurrentState']),
  RNDocumentPicker: createNativeModule(['pick']),
  RNFSManager: createNativeModule(
    ['exists', 'mkdir', 'moveFile', 'readFile', 'unlink', 'writeFile'],
    {RNFSCachesDirectoryPath: '/cache'},
  ),
  RNKeychainManager: createNativeModule([
    'getGenericPasswordForOptions',
    'resetGenericPasswordForOptions',
    'setGenericPasswordForOptions',
  ]),
  RNShare: createNativeModule(['isBase64File', 'open']),
};

Object.assign(NativeModules, nativeModules);

afterEach(() => jest.clearAllMocks());

export function createNativeError(code, properties) {
  return Object.assign(new Error(`native error ${code}`), {code, ...properties});
}
