const { expect } = require('@playwright/test');
const { BrowserApp } = require('./browserApp');
const { seededRandom } = require('./diaries');

/** Meant to be tapped quickly. Other tests try these on their own. */
const REPEATS = /^(\d|Delete digit|(Previous|Next) month|Move .* (up|down)|.*, one (more|fewer))$/;

/** Runs in the page. Playwright's own clock would also fake the times of touches. */
function shiftDate(by) {
  const RealDate = Date;
  window.Date = class extends RealDate {
    static now = () => RealDate.now() + by;
    constructor(...parts) {
      super(...(parts.length > 0 ? parts : [RealDate.now() + by]));
    }
  };
}

/** Runs in the page. `state()` waits until the app is at rest, then tells all that a tap can change. */
function installWatch() {
  // Counted in frames and timers, not milliseconds, so that a busy machine changes nothing.
  const QUIET_FRAMES = 2;
  // A list adds its next rows after 50 ms, and once the page is idle.
  const SHORT_MS = 50;
  const effects = [];
  let [quietFrames, unanswered, touches] = [0, 0, 0];
  const stir = () => (quietFrames = 0);
  new MutationObserver(stir).observe(document, {
    subtree: true,
    childList: true,
    attributes: true,
  });
  addEventListener('pointerup', () => stir(touches++), true);
  // A download and the file picker are each opened by a click of the app's own.
  addEventListener(
    'click',
    ({ isTrusted, target }) => isTrusted || effects.push(target.tagName),
    true,
  );

  window.Worker = class extends Worker {
    constructor(...parts) {
      super(...parts);
      this.addEventListener('message', () => stir(unanswered--));
    }
    postMessage(message) {
      unanswered++;
      const sql = message.data?.source;
      if (sql && !/^\s*SELECT/.test(sql)) effects.push(sql);
      super.postMessage(message);
    }
  };

  const { setTimeout, clearTimeout, requestAnimationFrame, requestIdleCallback } = window;
  // An animation can run unseen, and a list adds no rows until it has ended.
  window.requestAnimationFrame = (work) => requestAnimationFrame((time) => stir(work(time)));
  const shortTimers = new Set();
  window.setTimeout = (work, delay = 0, ...rest) => {
    const fire = () => {
      if (shortTimers.delete(id)) stir();
      work(...rest);
    };
    // A notice that went by itself between two touches would look like the second one's doing.
    const id = setTimeout(fire, delay > 5000 ? 2 ** 30 : delay);
    if (delay <= SHORT_MS) shortTimers.add(id);
    return id;
  };
  window.clearTimeout = (id) => {
    shortTimers.delete(id);
    clearTimeout(id);
  };
  window.requestIdleCallback = (work) => {
    unanswered++;
    return requestIdleCallback(
      (deadline) => {
        stir(unanswered--);
        work(deadline);
      },
      { timeout: 250 },
    );
  };

  const isWorking = () => document.querySelector('[role=progressbar]')?.checkVisibility();
  const isPicking = () => document.querySelector('input[type=file]');
  const isBusy = () => unanswered + shortTimers.size > 0 || (isWorking() && !isPicking());
  window.watch = {
    async state(touchesSoFar) {
      stir();
      while (touches <= touchesSoFar || isBusy() || quietFrames < QUIET_FRAMES) {
        quietFrames++;
        await new Promise((resume) =>
          requestAnimationFrame(() => requestIdleCallback(resume, { timeout: 250 })),
        );
      }
      const shown = (selector) =>
        [...document.querySelectorAll(`#root :is(${selector})`)].filter(
          (element) =>
            element.checkVisibility({ visibilityProperty: true }) && !element.closest('[inert]'),
        );
      const describe = (control) => ({
        role: control.role ?? 'button',
        name: control.ariaLabel,
        isChecked: control.ariaChecked,
        isEnabled: control.ariaDisabled !== 'true',
      });
      const controls = shown('button, [role=button], [role=radio], [role=checkbox], [role=switch]');
      return {
        controls: controls.map(describe),
        focus: document.activeElement.ariaLabel,
        effects,
        text: shown('[dir=auto]').map((text) => text.textContent),
        secrets: { ...localStorage },
      };
    },
    touches: () => touches,
  };
}

/**
 * Every tap of this driver is a double tap. The second touch is stamped 60–400 ms after the first,
 * and sent once the first has had its whole effect, so it lands on whatever that revealed.
 */
class DoubleTapper extends BrowserApp {
  seen = [];
  pressed = [];

  constructor(page, url, seed) {
    super(page, url);
    this.random = seededRandom(seed);
  }

  async launch({ now, ...options }) {
    await this.page.addInitScript(shiftDate, Date.parse(now) - Date.now());
    await this.page.addInitScript(installWatch);
    await super.launch({ now: null, ...options });
  }

  async touch(point, time) {
    const touches = await this.page.evaluate(() => window.watch.touches());
    const send = (type, touchPoints) =>
      this.devtools.send('Input.dispatchTouchEvent', { type, touchPoints, timestamp: time / 1000 });
    await Promise.all([send('touchStart', [point]), send('touchEnd', [])]);
    const state = await this.page.evaluate((count) => window.watch.state(count), touches);
    this.seen.push(...state.controls.filter(({ isEnabled }) => isEnabled));
    return state;
  }

  async tap(name, role = 'button', position = undefined) {
    const { x, y, label } = await this.aimAt(name, role, position);
    this.pressed.push({ role, name: label });
    const time = Date.now();
    const afterOne = await this.touch({ x, y }, time);
    if (REPEATS.test(label)) return;

    const nearby = { x: x + this.random(13) - 6, y: y + this.random(13) - 6 };
    expect(await this.touch(nearby, time + 60 + this.random(341)), label).toEqual(afterOne);
  }
}

module.exports = { DoubleTapper, REPEATS };
