import assert from 'node:assert/strict';
import {beforeEach, test} from 'node:test';

import {createFamily, createSchool, getStudent, listNotifications} from '../support/fixtures.js';
import {changeInvoice, getInvoice, listInvoices, sellPackage} from '../support/invoiceFixtures.js';
import {setUpTestServer} from '../support/setUpTestServer.js';

const server = await setUpTestServer();
let school, student, parent, invoice;

beforeEach(async () => {
  school = await createSchool(server);
  ({student, parent} = await createFamily(school));
  invoice = await sellPackage(school, student);
});

function changeProxy() {
  return school.owner.patch(school.path, {payNowType: 'MOBILE', payNowProxy: '91234567'});
}

function reissueInvoices() {
  return school.owner.post(`${school.path}/invoice-reissues`, {});
}

test('a new PayNow proxy makes the payee of an unpaid invoice outdated', async () => {
  await changeProxy();

  assert.equal((await getInvoice(parent, invoice)).isPayeeOutdated, true);
});

test('a reissue voids the invoice and sends one with the new proxy', async () => {
  await changeProxy();

  await reissueInvoices();

  const invoices = await listInvoices(school);
  assert.deepEqual(
    invoices.map(({number, status, issuer}) => [number, status, issuer.payNowProxy]),
    [
      ['INV-2027-0002', 'SENT', '+6591234567'],
      ['INV-2027-0001', 'VOID', '200000000A'],
    ],
  );
});

test('a reissue keeps the same package', async () => {
  await changeProxy();

  await reissueInvoices();

  const {packages} = await getStudent(school, student);
  assert.deepEqual(
    packages.map(({id}) => id),
    [invoice.creditPackage.id],
  );
});

test('the notice of a reissued invoice names the one that it replaces', async () => {
  await changeProxy();

  await reissueInvoices();

  const [notice] = await listNotifications(parent, 'INVOICE_SENT');
  assert.match(notice.payload.body, /It replaces INV-2027-0001/);
});

test('a repeated reissue finds nothing to replace', async () => {
  await changeProxy();
  await reissueInvoices();

  assert.deepEqual(await reissueInvoices(), {reissuedCount: 0});
});

test('a reissue leaves out an invoice that the parent says is paid', async () => {
  await changeInvoice(parent, invoice, 'claim-payment');
  await changeProxy();

  assert.deepEqual(await reissueInvoices(), {reissuedCount: 0});
});
