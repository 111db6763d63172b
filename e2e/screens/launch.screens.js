import {test} from '../support/screenshotTest.js';

const ACCOUNT_URL = '**/api/me';

test('launch, while the account loads', async ({app, page, school, capture}) => {
  await page.route(ACCOUNT_URL, () => {});
  await app.launch(school.owner);
  await capture('launch');
});

test('launch, when the account cannot load', async ({app, page, school, capture}) => {
  await page.route(ACCOUNT_URL, route => route.abort());
  await app.launch(school.owner);
  await app.expectText("Couldn't load this");
  await capture('launch-error');
});

test('the error boundary', async ({app, page, school, capture}) => {
  const account = await school.owner.get('/me');
  // A name that is not a string makes the More screen throw while it renders.
  account.user.name = {};
  await page.route(ACCOUNT_URL, route => route.fulfill({json: account}));
  await app.launch(school.owner);
  await app.openTab('More');
  await app.expectText('Something went wrong');
  await capture('crash');
});
