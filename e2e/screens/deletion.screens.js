import {test} from '../support/screenshotTest.js';

test('transfer, closing and deletion', async ({app, page, demo, server, capture}) => {
  await app.launch(demo.owner);
  await app.openTab('More');
  await app.tapButton(/^Mei Tan/);
  await app.tapButton('Delete account');
  await capture('delete-account-owner');
  await app.tapButton(/^Close business/);
  await capture('business-close');
  await app.tapButton('Back');
  await app.tapButton(/^Transfer business/);
  await app.tapButton('Daniel Ong');
  await app.tapButton('Send offer');
  await app.tapButton('Dismiss');
  await capture('business-transfer');

  await app.launch(demo.coach);
  await capture('business-transfer-offer');

  await app.launch(demo.parent);
  await app.openTab('Settings');
  await app.tapButton('Delete account');
  await capture('delete-account');

  await page.goto(`${server.url}/delete-account`);
  await capture('delete-account-web');
});
