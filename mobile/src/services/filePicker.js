import {errorCodes, pick} from '@react-native-documents/picker';
import {readFile} from 'react-native-fs';

import {ServiceError} from './ServiceError';

async function pickDocument() {
  try {
    // No type filter: Android's providers give a CSV file many different MIME types.
    const [document] = await pick();
    return document;
  } catch (error) {
    if (error.code === errorCodes.OPERATION_CANCELED) {
      return null;
    }
    throw error;
  }
}

async function readBytes(uri) {
  // react-native-fs takes Android's content: URI as it is, but does not decode iOS's file: URL.
  const path = uri.startsWith('file:') ? decodeURIComponent(uri) : uri;
  const base64 = await readFile(path, 'base64');
  return Uint8Array.from(atob(base64), character => character.charCodeAt(0));
}

function assertFileSize(size, maxBytes) {
  if (size > maxBytes) {
    throw new ServiceError('FILE_TOO_LARGE', `file size ${size} exceeds maxBytes ${maxBytes}`);
  }
}

export const filePicker = {
  async pickFile({maxBytes}) {
    const document = await pickDocument();
    if (!document) {
      return null;
    }
    assertFileSize(document.size, maxBytes);
    const bytes = await readBytes(document.uri);
    // `document.size` is null when an Android provider does not report it.
    assertFileSize(bytes.length, maxBytes);
    return {name: document.name, bytes};
  },
};
