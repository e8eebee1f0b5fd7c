const { mkdtempSync, readFileSync, truncateSync, writeFileSync } = require('node:fs');
const { tmpdir } = require('node:os');
const { join } = require('node:path');
const { expect } = require('@playwright/test');
const { AppSteps, NOON, ZONE } = require('./appSteps');
const { bytesOf } = require('./diaries');
const { pdfOf, pdfPages } = require('./pdf');

const PHONE = { viewport: { width: 390, height: 844 }, hasTouch: true, locale: 'en-US' };

/** Drives the exported web app. */
class BrowserApp extends AppSteps {
  constructor(page, url) {
    super();
    Object.assign(this, { page, url });
  }

  /** `now: null` leaves the clock alone. */
  async launch({ now = NOON, zone = ZONE } = {}) {
    await this.setZone(zone);
    if (now) await this.page.clock.install({ time: new Date(now) });
    await this.page.goto(this.url);
  }

  async setZone(timezoneId) {
    this.devtools ??= await this.page.context().newCDPSession(this.page);
    await this.devtools.send('Emulation.setTimezoneOverride', { timezoneId });
  }

  /** Allows the moment that the last keystroke takes to reach the disk. */
  async relaunch() {
    await this.page.waitForTimeout(400);
    await this.page.reload();
  }

  control(role, name, state = {}) {
    return this.page.getByRole(role, { name, exact: true, ...state });
  }

  text(text) {
    return this.page.getByText(text, { exact: true }).filter({ visible: true });
  }

  tap(name, role = 'button') {
    return this.control(role, name).click();
  }

  async tab(name) {
    const tab = this.control('tab', name);
    if ((await tab.getAttribute('aria-selected')) !== 'true') await tab.click();
  }

  field(label) {
    return this.page
      .getByLabel(label, { exact: true })
      .and(this.page.locator('input, textarea'))
      .filter({ visible: true });
  }

  type(label, text) {
    return this.field(label).fill(text);
  }

  expectValue(label, text) {
    return expect(this.field(label)).toHaveValue(text);
  }

  find(role, name, state) {
    return expect(this.control(role, name, state).first()).toBeVisible();
  }

  expectCount(role, name, count, state) {
    return expect(this.control(role, name, state)).toHaveCount(count);
  }

  see(text) {
    return expect(this.text(text).first()).toBeVisible();
  }

  dontSee(text) {
    return expect(this.text(text)).toHaveCount(0);
  }

  /** Everything in the page, shown or not. */
  wholeScreen() {
    return this.page.content();
  }

  async scrollToEnd(rowName) {
    await expect(async () => {
      await this.page.mouse.move(195, 500);
      await this.page.mouse.wheel(0, 600);
      await expect(this.control('button', rowName).first()).toBeVisible({ timeout: 200 });
    }).toPass({ intervals: [0], timeout: 15_000 });
  }

  passTime(milliseconds) {
    return this.page.clock.fastForward(milliseconds);
  }

  async leaveFor(milliseconds) {
    const show = (state) =>
      this.page.evaluate((value) => {
        Object.defineProperty(document, 'visibilityState', { value, configurable: true });
        document.dispatchEvent(new Event('visibilitychange'));
      }, state);
    await show('hidden');
    await this.passTime(milliseconds);
    await show('visible');
  }

  sleepUntilTomorrow() {
    return this.leaveFor(24 * 3600_000);
  }

  /** The page fetches the rest of its code straight after launch. */
  async goOffline() {
    await this.page.waitForLoadState('networkidle');
    await this.page.context().setOffline(true);
  }

  hugeFile(size) {
    const path = join(mkdtempSync(join(tmpdir(), 'diary-')), 'huge');
    writeFileSync(path, '');
    truncateSync(path, size);
    return { path };
  }

  async pickFile(file, mimeType = 'application/json') {
    const chooser = this.page.waitForEvent('filechooser');
    await this.tap('Restore backup');
    await (
      await chooser
    ).setFiles(file.path ?? { name: 'picked', mimeType, buffer: bytesOf(file) });
  }

  async exportedText(action) {
    const [download] = await Promise.all([this.page.waitForEvent('download'), action()]);
    return readFileSync(await download.path(), 'utf8');
  }

  /** The HTML of the frame that `action` hands to the browser's print dialog. */
  async printedHtml(action) {
    await this.page.evaluate(() => {
      window.printed = null;
      const standInForDialog = ({ target: { contentWindow: view, srcdoc } }) => {
        if (!view) return;
        view.print = () => {
          window.printed = srcdoc;
          view.dispatchEvent(new Event('afterprint'));
        };
      };
      document.addEventListener('load', standInForDialog, true);
    });
    await action();
    return (await this.page.waitForFunction(() => window.printed)).jsonValue();
  }

  /** Read back from a real PDF. */
  async documentText(action) {
    const pdf = await pdfOf(this.page.context(), await this.printedHtml(action));
    return (await pdfPages(pdf)).map((page) => page.text).join('\n');
  }
}

module.exports = { BrowserApp, PHONE };
