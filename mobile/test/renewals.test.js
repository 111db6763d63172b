import {screen} from '@testing-library/react-native';

import {
  createFamily,
  createPackage,
  createSchool,
  createSession,
  createStudent,
  markSession,
} from '../../backend/test/support/fixtures';
import {createSavedDiscount, sellPackage} from '../../backend/test/support/invoiceFixtures';
import {openTab, pressButton, renderApp} from './support/renderApp';
import {server} from './support/server';

let school, student, parent;

// The student has a sale to repeat and 1 credit left, and so is due for renewal.
beforeEach(async () => {
  school = await createSchool(server);
  ({student, parent} = await createFamily(school));
  await sellPackage(school, student, {lessonCount: 1});
  const session = await createSession(school, [student], {startsAt: '2027-03-01T07:00:00+08:00'});
  await markSession(school.owner, session, 'ATTENDED');
  await createPackage(school, student, {lessonsBought: 1});
});

async function openRenewals() {
  await renderApp(school.owner);
  await openTab('Invoices');
  await pressButton('Renewals');
}

test('a student with an upcoming lesson starts selected', async () => {
  await createSession(school, [student]);

  await openRenewals();

  expect(await screen.findByText('1 of 1 selected')).toBeOnTheScreen();
});

test('a student with no upcoming lesson starts unselected', async () => {
  await openRenewals();

  expect(await screen.findByRole('checkbox', {name: /No upcoming lessons/})).not.toBeChecked();
});

describe('a sibling without the sibling discount', () => {
  beforeEach(async () => {
    await createStudent(school, {name: 'Lucas Lim', parentEmail: parent.user.email});
    await createSavedDiscount(school, {isSiblingDiscount: true});
    await openRenewals();
  });

  test('is flagged', async () => {
    expect(await screen.findByText('Sibling, no discount')).toBeOnTheScreen();
  });

  test('gets the discount from the preview', async () => {
    await pressButton('Preview invoice for Ava Lim');

    await pressButton('Apply from now on');

    expect(await screen.findByText('S$144.00 · Monthly package')).toBeOnTheScreen();
  });
});
