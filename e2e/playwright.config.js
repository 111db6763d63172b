import {defineConfig} from '@playwright/test';

import {findChromium} from './support/findChromium.js';

// The screenshot projects differ in width. Each capture takes both color schemes.
function defineScreenshotProject(viewport) {
  return {
    name: `screens-${viewport.width}`,
    testDir: 'screens',
    testMatch: '*.screens.js',
    use: {viewport},
  };
}

export default defineConfig({
  globalSetup: './support/buildPreview.js',
  outputDir: '../test-results',
  reporter: 'list',
  workers: 2,
  timeout: 120000,
  expect: {timeout: 15000},
  use: {
    viewport: {width: 390, height: 844},
    // Not the business's timezone, so that any use of the phone's timezone fails a test.
    timezoneId: 'Europe/London',
    permissions: ['clipboard-read', 'clipboard-write'],
    actionTimeout: 20000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      args: ['--disable-gpu', '--disable-quic', '--font-render-hinting=none'],
    },
  },
  projects: [
    {name: 'tests', testMatch: '*.spec.js'},
    defineScreenshotProject({width: 390, height: 844}),
    defineScreenshotProject({width: 320, height: 640}),
  ],
});
