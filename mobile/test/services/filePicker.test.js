import {createNativeError, nativeModules} from '../support/nativeModules';

import {filePicker} from '../../src/services/filePicker';

const {RNDocumentPicker, RNFSManager} = nativeModules;

/** Picks a file with the 3 bytes FF FE 41, which are not valid UTF-8. */
function pickFile(document, maxBytes = 3) {
  RNDocumentPicker.pick.mockResolvedValueOnce([
    {
      uri: 'file:///inbox/students.csv',
      name: 'students.csv',
      type: 'text/csv',
      size: 3,
      ...document,
    },
  ]);
  RNFSManager.readFile.mockResolvedValue('//5B');
  return filePicker.pickFile({maxBytes});
}

test('returns the name and the undecoded bytes', async () => {
  expect(await pickFile()).toEqual({name: 'students.csv', bytes: Uint8Array.of(0xff, 0xfe, 0x41)});
});

test('decodes a file URL to a path', async () => {
  await pickFile({uri: 'file:///inbox/Term%201%20%E5%AD%A6%E7%94%9F.csv'});

  expect(RNFSManager.readFile).toHaveBeenCalledWith('/inbox/Term 1 学生.csv');
});

test('leaves a content URI encoded', async () => {
  await pickFile({uri: 'content://documents/primary%3ADownload%2Fstudents.csv'});

  expect(RNFSManager.readFile).toHaveBeenCalledWith(
    'content://documents/primary%3ADownload%2Fstudents.csv',
  );
});

test('resolves to null when the user cancels', async () => {
  RNDocumentPicker.pick.mockRejectedValueOnce(createNativeError('OPERATION_CANCELED'));

  expect(await filePicker.pickFile({maxBytes: 3})).toBeNull();
});

test('rejects with any other picker error', async () => {
  const error = createNativeError('UNABLE_TO_OPEN_FILE_TYPE');
  RNDocumentPicker.pick.mockRejectedValueOnce(error);

  await expect(filePicker.pickFile({maxBytes: 3})).rejects.toBe(error);
});

test('refuses a file over maxBytes without reading it', async () => {
  await expect(pickFile({size: 3}, 2)).rejects.toMatchObject({code: 'FILE_TOO_LARGE'});

  expect(RNFSManager.readFile).not.toHaveBeenCalled();
});

test('refuses a file over maxBytes whose size was not reported', async () => {
  await expect(pickFile({size: null}, 2)).rejects.toMatchObject({code: 'FILE_TOO_LARGE'});
});
