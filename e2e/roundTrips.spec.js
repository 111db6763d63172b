import {createFamily, createSession} from '../backend/test/support/fixtures.js';
import {createSentInvoice} from '../backend/test/support/invoiceFixtures.js';
import {waitForStoredPrefetch} from './support/createPhoneNetwork.js';
import {expect, test} from './support/test.js';

// Role, tab, and text that only the tab's loaded content has.
const TABS = [
  ['owner', 'Home', '4:00 – 4:45 pm'],
  ['owner', 'Calendar', '45 min'],
  ['owner', 'Students', 'Ava Lim'],
  ['owner', 'Invoices', 'INV-2027-0001'],
  ['parent', 'Home', '4:00 – 4:45 pm'],
  ['parent', 'Schedule', '45 min'],
  ['parent', 'Invoices', 'INV-2027-0001'],
];

async function createClients(school) {
  const {student, parent} = await createFamily(school);
  await createSession(school, [student]);
  await createSentInvoice(school, student);
  return {owner: school.owner, parent};
}

/** Leaves every request pending, except for the account, which decides what the tabs are. */
async function interceptRequests(page) {
  const pendingRoutes = [];
  await page.route(/\/api\/(?!me$)/, route => pendingRoutes.push(route));
  return pendingRoutes;
}

for (const [role, tabName, expectedText] of TABS) {
  test(`the ${role}'s ${tabName} tab shows content after one round trip`, async ({
    app,
    page,
    school,
  }) => {
    const clients = await createClients(school);
    const pendingRoutes = await interceptRequests(page);
    await app.launch(clients[role]);
    await app.openTab(tabName);
    await expect(page.getByRole('progressbar', {name: 'Loading'}).first()).toBeVisible();
    // Requests are intercepted in order, so the tab's requests are pending once this one returns.
    await page.evaluate(() => fetch('/mailbox').then(response => response.status));

    await Promise.all(pendingRoutes.map(route => route.continue()));

    await app.expectText(expectedText);
  });

  test(`the ${role}'s ${tabName} tab shows cached content without a response`, async ({
    app,
    page,
    school,
  }) => {
    await app.launch((await createClients(school))[role]);
    await waitForStoredPrefetch(page);
    await page.route('**/api/**', () => {});

    await page.reload();
    await app.openTab(tabName);

    await app.expectText(expectedText);
  });
}
