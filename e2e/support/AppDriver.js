import {readFile} from 'node:fs/promises';

import {expect} from '@playwright/test';

/** Operates the previewed app as a user would, and counts their taps. */
export class AppDriver {
  tapCount = 0;

  constructor(page, server) {
    this.page = page;
    this.server = server;
  }

  /** Opens the app at the server's time, signed in as `client` if one is given. */
  async launch(client, {link} = {}) {
    const {previewUrl, clock} = this.server;
    await this.page.clock.setSystemTime(clock.getCurrentInstant());
    await this.page.goto(`${previewUrl}/mailbox`);
    await this.page.evaluate(token => {
      localStorage.clear();
      if (token) {
        localStorage.setItem('token', token);
      }
    }, client?.token);
    await this.page.goto(link ? `${previewUrl}/?${new URLSearchParams({link})}` : previewUrl);
  }

  /** Starts the app again at the server's time, with what it has stored. */
  async restart() {
    await this.page.clock.setSystemTime(this.server.clock.getCurrentInstant());
    await this.page.reload();
  }

  /** A string `name` must match whole. `scope` defaults to the screen or sheet in front. */
  getControl(role, name, scope = this.page) {
    return scope.getByRole(role, {name, exact: true});
  }

  /** Finds text on the screen or sheet in front. */
  getText(text) {
    const coveredElement = '[aria-hidden="true"] *';
    return this.page
      .getByText(text, {exact: true})
      .and(this.page.locator(`:visible:not(${coveredElement})`));
  }

  async tapControl(role, name, scope) {
    await this.getControl(role, name, scope).first().click();
    this.tapCount += 1;
  }

  tapButton(name, scope) {
    return this.tapControl('button', name, scope);
  }

  /** Tap budgets are counted from the tab, so this resets `tapCount`. */
  async openTab(name) {
    await this.tapControl('tab', name);
    this.tapCount = 0;
  }

  fillField(label, text) {
    return this.getControl('textbox', label).fill(text);
  }

  /** Sets a DateField to `YYYY-MM-DD`, or a TimeField to `HH:mm`. */
  async pickValue(label, value) {
    await this.tapButton(new RegExp(`^${label}:`));
    await this.page.getByLabel('Picker value').fill(value);
    await this.tapButton('OK');
  }

  /** Returns what `action` passes to the share sheet or the photo library. */
  async readSharedFile(action) {
    const [download] = await Promise.all([this.page.waitForEvent('download'), action()]);
    return {fileName: download.suggestedFilename(), content: await readFile(await download.path())};
  }

  expectText(text) {
    return expect(this.getText(text).first()).toBeVisible();
  }
}
