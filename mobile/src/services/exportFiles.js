import {CachesDirectoryPath, exists, mkdir, unlink} from 'react-native-fs';

// Android's share provider serves only the cache directory, which no backup includes.
const EXPORT_DIRECTORY = `${CachesDirectoryPath}/exports`;
// ASCII punctuation has meaning in paths and URLs, and breaks Android's MIME type detection.
const UNSAFE_NAME_CHARACTERS = /[^\w .\u00A0-\uFFFF-]+/g;

/**
 * Returns the `path` and `url` for a file that another app will read. That app can still be reading
 * after the share sheet has closed, so each file is deleted only here, before the next export.
 */
export async function prepareExportFile(fileName) {
  if (await exists(EXPORT_DIRECTORY)) {
    await unlink(EXPORT_DIRECTORY);
  }
  await mkdir(EXPORT_DIRECTORY);
  const path = `${EXPORT_DIRECTORY}/${fileName.replace(UNSAFE_NAME_CHARACTERS, '-')}`;
  return {path, url: `file://${encodeURI(path)}`};
}
