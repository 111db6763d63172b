import {test as baseTest, expect} from '@playwright/test';

import {createSchool, TEST_START_INSTANT} from '../../backend/test/support/fixtures.js';
import {startTestServer} from '../../backend/test/support/startTestServer.js';
import {startPreviewServer} from '../../dev/startPreviewServer.js';
import {AppDriver} from './AppDriver.js';
import {createPhoneNetwork} from './createPhoneNetwork.js';

export {expect};

// eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern here.
export async function provideServer({}, use) {
  const server = await startTestServer();
  const preview = await startPreviewServer(server);
  await use({...server, previewUrl: preview.url});
  preview.stop();
  await server.stop();
}

/** `server` is the real API on a temporary database. Any uncaught error in the app fails the test. */
export const test = baseTest.extend({
  sharedServer: [provideServer, {scope: 'worker'}],
  server: async ({sharedServer}, use) => {
    sharedServer.clock.setInstant(TEST_START_INSTANT);
    await use(sharedServer);
  },
  school: async ({server}, use) => use(await createSchool(server)),
  network: async ({page}, use) => use(await createPhoneNetwork(page)),
  app: async ({page, server}, use) => {
    const pageErrors = [];
    page.on('pageerror', error => pageErrors.push(error.stack));
    await use(new AppDriver(page, server));
    expect(pageErrors).toEqual([]);
  },
});
