import {createNativeError, nativeModules} from '../support/nativeModules';

import {sharing} from '../../src/services/sharing';

const {HtmlToPdf, RNFSManager, RNShare} = nativeModules;
const CSV_FILE = {fileName: 'students.csv', mimeType: 'text/csv', text: '陈'};
const PDF_FILE = {fileName: 'INV-2027-0001.pdf', html: '<p>Invoice</p>'};

// react-native-share converts `url` to `urls` on iOS.
function getSharedUrl() {
  const [{url, urls}] = RNShare.open.mock.lastCall;
  return url ?? urls[0];
}

beforeEach(() => {
  RNShare.open.mockResolvedValue({success: true});
  HtmlToPdf.convert.mockResolvedValue({filePath: '/cache/PDF_123.pdf'});
});

test('shares text as a message', async () => {
  await sharing.shareText('No lesson today');

  expect(RNShare.open).toHaveBeenCalledWith(expect.objectContaining({message: 'No lesson today'}));
});

test('resolves when the user dismisses the share sheet', async () => {
  RNShare.open.mockResolvedValueOnce({success: false, message: 'CANCELED'});

  await expect(sharing.shareText('No lesson today')).resolves.toBeUndefined();
});

test('rejects when the share sheet fails', async () => {
  const error = createNativeError('not_available');
  RNShare.open.mockRejectedValueOnce(error);

  await expect(sharing.shareText('No lesson today')).rejects.toBe(error);
});

test('writes a text file as UTF-8', async () => {
  await sharing.shareTextFile(CSV_FILE);

  expect(RNFSManager.writeFile).toHaveBeenCalledWith(
    '/cache/exports/students.csv',
    '6ZmI',
    expect.anything(),
  );
});

test.each([
  ['students.csv', 'file:///cache/exports/students.csv'],
  ['学生 2027.csv', 'file:///cache/exports/%E5%AD%A6%E7%94%9F%202027.csv'],
  ["Ravi s/o Raj's #1.csv", 'file:///cache/exports/Ravi%20s-o%20Raj-s%20-1.csv'],
  ['../students.csv', 'file:///cache/exports/..-students.csv'],
])('shares the file %s as %s', async (fileName, expectedUrl) => {
  await sharing.shareTextFile({...CSV_FILE, fileName});

  expect(getSharedUrl()).toBe(expectedUrl);
});

test('deletes the previous export', async () => {
  RNFSManager.exists.mockResolvedValueOnce(true);

  await sharing.shareTextFile(CSV_FILE);

  expect(RNFSManager.unlink).toHaveBeenCalledWith('/cache/exports');
});

test('prints the HTML on white A4', async () => {
  await sharing.sharePdf(PDF_FILE);

  expect(HtmlToPdf.convert).toHaveBeenCalledWith(
    expect.objectContaining({html: '<p>Invoice</p>', width: 595, height: 842, bgColor: '#FFFFFF'}),
  );
});

test('shares the PDF under its fileName', async () => {
  await sharing.sharePdf(PDF_FILE);

  expect(RNFSManager.moveFile).toHaveBeenCalledWith(
    '/cache/PDF_123.pdf',
    '/cache/exports/INV-2027-0001.pdf',
    {},
  );
  expect(getSharedUrl()).toBe('file:///cache/exports/INV-2027-0001.pdf');
});

test('rejects when printing fails', async () => {
  const error = createNativeError('PDF_CONVERSION_TIMEOUT');
  HtmlToPdf.convert.mockRejectedValueOnce(error);

  await expect(sharing.sharePdf(PDF_FILE)).rejects.toBe(error);
});
