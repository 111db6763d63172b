import {fileURLToPath} from 'node:url';

import {seedDemoSchool} from '../../dev/demo/seedDemoSchool.js';
import {TEST_LOGINS} from '../../dev/demo/testLogins.js';
import {test as baseTest, expect, provideServer} from './test.js';

const OUTPUT_DIRECTORY = fileURLToPath(new URL('../../build/screenshots', import.meta.url));
const ANIMATION_MS = 450;
const THEME_CHANGE_MS = 150;

async function captureScreen(page, name, {height} = {}) {
  const viewport = page.viewportSize();
  await page.setViewportSize({...viewport, ...(height && {height})});
  await page.waitForTimeout(ANIMATION_MS);
  await expect(page.getByRole('progressbar', {name: 'Loading'})).toHaveCount(0);
  for (const colorScheme of ['dark', 'light']) {
    await page.emulateMedia({colorScheme});
    await page.waitForTimeout(THEME_CHANGE_MS);
    await page.screenshot({
      path: `${OUTPUT_DIRECTORY}/${viewport.width}-${colorScheme}/${name}.png`,
    });
  }
  await page.setViewportSize(viewport);
}

/**
 * Each test has its own database. `demo` seeds the demo school and holds a client for each test
 * login. `capture(name, {height})` saves the screen in both color schemes, taller if it scrolls.
 */
export const test = baseTest.extend({
  server: provideServer,
  demo: async ({server}, use) => {
    await seedDemoSchool(server.config.databaseUrl, server.clock.getCurrentInstant());
    await use({
      owner: await server.signIn(TEST_LOGINS.owner),
      coach: await server.signIn(TEST_LOGINS.coach),
      parent: await server.signIn(TEST_LOGINS.parent),
    });
  },
  capture: ({page}, use) => use((name, options) => captureScreen(page, name, options)),
});
