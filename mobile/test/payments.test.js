import {screen} from '@testing-library/react-native';
import {Linking, NativeModules} from 'react-native';

import {createFamily, createSchool} from '../../backend/test/support/fixtures';
import {changeInvoice, createSentInvoice} from '../../backend/test/support/invoiceFixtures';
import {openTab, pressButton, renderApp} from './support/renderApp';
import {server} from './support/server';

let school, student, parent, invoice;

beforeEach(async () => {
  school = await createSchool(server, {payNowType: 'MOBILE', payNowProxy: '91234567'});
  ({student, parent} = await createFamily(school));
  invoice = await createSentInvoice(school, student);
});

async function openNewestInvoice() {
  const services = await renderApp(parent);
  await openTab('Invoices');
  await pressButton(/INV-2027-/);
  await screen.findByText('Items');
  return services;
}

function queryQr() {
  return screen.queryByLabelText('PayNow QR code');
}

test.each([
  ['Pay to mobile: 91234567', '91234567'],
  ['Amount: S$80.00', '80.00'],
  ['Reference: INV-2027-0001', 'INV-2027-0001'],
])('"%s" is copied as %s', async (label, expectedText) => {
  const {clipboard} = await openNewestInvoice();

  await pressButton(`Copy ${label}`);

  expect(clipboard.copyText).toHaveBeenCalledWith(expectedText);
});

test('a refused photo permission offers the system settings', async () => {
  NativeModules.RNSVGSvgViewModule = {toDataURL: (viewTag, options, callback) => callback('cG5n')};
  const {photoLibrary} = await openNewestInvoice();
  photoLibrary.savePng.mockRejectedValue({code: 'PERMISSION_DENIED'});

  await pressButton('Save QR');
  await pressButton('Open settings');

  expect(Linking.openSettings).toHaveBeenCalled();
});

test('a failed export is reported', async () => {
  const {sharing} = await openNewestInvoice();
  sharing.sharePdf.mockRejectedValue(new Error('no space left on device'));

  await pressButton('Export PDF');

  expect(await screen.findByText("Couldn't create the PDF.")).toBeOnTheScreen();
});

test('an invoice that was only listed opens offline with its QR', async () => {
  const {network} = await renderApp(parent);
  await screen.findByText('S$80.00 for Ava Lim');
  network.emitValue(false);

  await pressButton('S$80.00 for Ava Lim');

  expect(await screen.findByLabelText('PayNow QR code')).toBeOnTheScreen();
});

test('a zero total has no QR', async () => {
  await createSentInvoice(school, student, {discountType: 'FIXED', discountValue: 20000});

  await openNewestInvoice();

  expect(screen.getByText('Nothing to pay')).toBeOnTheScreen();
  expect(queryQr()).toBeNull();
});

test('a rejected claim shows its reason and the QR again', async () => {
  await changeInvoice(parent, invoice, 'claim-payment');
  await changeInvoice(school.owner, invoice, 'reject-claim', {reason: 'Nothing arrived'});

  await openNewestInvoice();

  expect(screen.getByText('Test Swim says: Nothing arrived')).toBeOnTheScreen();
  expect(queryQr()).toBeOnTheScreen();
});

test('a warning replaces the QR after the school changes its PayNow proxy', async () => {
  await school.owner.patch(school.path, {payNowType: 'MOBILE', payNowProxy: '81234567'});

  await openNewestInvoice();

  expect(screen.getByText("Please don't pay this one yet")).toBeOnTheScreen();
  expect(queryQr()).toBeNull();
});

test('an invoice that was voided after it was listed loses its QR when opened', async () => {
  await renderApp(parent);
  await screen.findByText('S$80.00 for Ava Lim');
  await changeInvoice(school.owner, invoice, 'void');

  await pressButton('S$80.00 for Ava Lim');

  expect(await screen.findByText('This invoice was cancelled')).toBeOnTheScreen();
  expect(queryQr()).toBeNull();
});
