import {screen} from '@testing-library/react-native';

import {createCoach, createFamily, createSchool} from '../../backend/test/support/fixtures';
import {changeInvoice, createSentInvoice} from '../../backend/test/support/invoiceFixtures';
import {openTab, pressButton, renderApp} from './support/renderApp';
import {server} from './support/server';

let school;

beforeEach(async () => {
  school = await createSchool(server);
  const {student, parent} = await createFamily(school);
  await changeInvoice(parent, await createSentInvoice(school, student), 'claim-payment');
});

async function openClaimedInvoice(client) {
  await renderApp(client);
  await openTab('Invoices');
  await pressButton(/Ava Lim/);
}

test("the Owner confirms a parent's claim", async () => {
  await openClaimedInvoice(school.owner);
  await pressButton('Confirm payment');

  await pressButton('Record payment');

  expect(await screen.findByText('Undo payment')).toBeOnTheScreen();
});

test('a coach is told that only the Owner can confirm a claim', async () => {
  await openClaimedInvoice(await createCoach(school, {permissions: {manageInvoices: true}}));

  await screen.findByText(/Only the owner can confirm it/);

  expect(screen.queryByRole('button', {name: 'Confirm payment'})).toBeNull();
});

test('a coach cannot void a claimed invoice', async () => {
  await openClaimedInvoice(await createCoach(school, {permissions: {manageInvoices: true}}));

  await screen.findByText('Copy to new draft');

  expect(screen.queryByText('Void invoice')).toBeNull();
});
