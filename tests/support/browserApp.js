require('./requireTypeScript');
const { mkdtempSync, readFileSync, truncateSync, writeFileSync } = require('node:fs');
const { tmpdir } = require('node:os');
const { join } = require('node:path');
const { expect } = require('@playwright/test');
const { AppSteps, NOON, ZONE } = require('./appSteps');
const { putInBrowser } = require('./browserStorage');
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

  putOnDevice(contents) {
    return putInBrowser(this.page, this.url, contents);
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

  /** Until the next launch, no frame comes for work that waits on one. */
  stopPainting() {
    return this.page.evaluate(() => void (window.requestAnimationFrame = () => {}));
  }

  control(role, name, state = {}) {
    return this.page.getByRole(role, { name, exact: true, ...state });
  }

  text(text) {
    return this.page.getByText(text, { exact: true }).filter({ visible: true });
  }

  /** The pointer comes from elsewhere, so that no tap is taken for the second half of a double one. */
  async tap(name, role = 'button', position = undefined) {
    await this.page.mouse.move(0, 0);
    await this.control(role, name).click({ position });
  }

  /** Two touches on one spot. */
  async doubleTap(name, role = 'button', { times = 2, gap = 150 } = {}) {
    await this.tapSpot(await this.aimAt(name, role), { times, gap });
  }

  /** Brings a control into view, and resolves to its name and the spot to tap. */
  async aimAt(name, role, position) {
    const control = this.control(role, name, { disabled: false });
    await this.page.mouse.move(0, 0);
    await control.hover({ position });
    return control.evaluate((element, at) => {
      const { left, top, width, height } = element.getBoundingClientRect();
      const { x, y } = at ?? { x: width / 2, y: height / 2 };
      return { x: left + x, y: top + y, label: element.ariaLabel };
    }, position);
  }

  async tapSpot({ x, y }, { times, gap }) {
    for (let tap = 0; tap < times; tap++) {
      if (tap > 0) await this.page.waitForTimeout(gap);
      await this.page.touchscreen.tap(x, y);
    }
  }

  async tab(name) {
    const tab = this.control('tab', name);
    if ((await tab.getAttribute('aria-selected')) !== 'true') await this.tap(name, 'tab');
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

  /** Answers the picker that `open` brings up. */
  async offerFile(file, open, mimeType = 'application/json') {
    const chooser = this.page.waitForEvent('filechooser');
    await open();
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
