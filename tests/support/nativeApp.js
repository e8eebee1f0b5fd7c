const { AppSteps, NOON, ZONE } = require('./appSteps');
const { bytesOf } = require('./diaries');
const { device } = require('./fakeDevice');

const RealDateTimeFormat = Intl.DateTimeFormat;
const WAIT = { timeout: 5000, interval: 100 };
const ENTITIES = { amp: '&', lt: '<', gt: '>', quot: '"', '#39': "'" };

// React takes a stack trace for each of its first 10,000 elements a second: a sixth of a test's time.
Object.defineProperty(
  require('react').__CLIENT_INTERNALS_DO_NOT_USE_OR_WARN_USERS_THEY_CANNOT_UPGRADE,
  'recentlyCreatedOwnerStacks',
  { get: () => Infinity, set() {} },
);

function textOfHtml(html) {
  return html
    .replace(/<head>[^]*<\/head>|<\/?(b|bdi|span)\b[^>]*>/g, '')
    .replace(/<[^>]+>/g, ' ')
    .replace(/&(\w+|#39);/g, (_, name) => ENTITIES[name]);
}

/** Drives the whole app under Jest's iOS or Android preset. */
class NativeApp extends AppSteps {
  async launch({ now = NOON, zone = ZONE } = {}) {
    this.setZone(zone);
    await this.boot(new Date(now));
  }

  putOnDevice({ bytes, secrets = {} }) {
    device.database = new device.SQL.Database(bytes);
    device.secrets = new Map(Object.entries(secrets));
  }

  setZone(timeZone) {
    Intl.DateTimeFormat = function DateTimeFormat(locale, options) {
      return new RealDateTimeFormat(locale, { timeZone, ...options });
    };
  }

  /** Every module loads anew, as after a kill: only the device remembers anything. */
  async boot(now) {
    jest.useRealTimers();
    // Loads the app's modules anew. The libraries stay loaded: see appRuntime.js.
    jest.resetModules();
    this.rntl = require('@testing-library/react-native/pure');
    jest.useFakeTimers({ now, doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] });
    this.native = require('react-native');
    this.appStateListeners = new Set();
    this.native.AppState.addEventListener = (_, listener) => {
      this.appStateListeners.add(listener);
      return { remove: () => this.appStateListeners.delete(listener) };
    };
    this.native.Linking.openURL = async (url) => device.call('openURL', url);
    require('../../src/store/startupStore').launch();
    await this.mount();
  }

  async mount() {
    this.screen = this.rntl.render(require('react').createElement(require('../../App').App));
    await this.settle();
  }

  close() {
    this.screen?.unmount();
    this.screen = null;
    jest.clearAllTimers();
  }

  async relaunch() {
    await this.settle();
    const now = Date.now();
    this.close();
    device.killApp();
    await this.boot(now);
  }

  act(action) {
    return this.rntl.act(async () => {
      action();
      await new Promise(setImmediate);
    });
  }

  settle() {
    return this.act(() => jest.advanceTimersByTime(1));
  }

  eventually(check) {
    const withScreen = (error) => {
      const words = this.wholeScreen().replace(/\s+/g, ' ').slice(0, 1500);
      return new Error(
        `${error.message}\nOn screen: ${words}\n${error.stack.match(/.*tests\/(?!support).*/)}`,
      );
    };
    return this.rntl.waitFor(check, { ...WAIT, onTimeout: withScreen });
  }

  /** By label first: asking every element for its role is many times slower. */
  controls(role, name, state = {}) {
    return this.screen.queryAllByLabelText(name).filter(({ props }) => {
      const actual = { checked: props['aria-checked'], ...props.accessibilityState };
      const hasState = Object.entries(state).every(
        ([key, value]) => Boolean(actual[key]) === value,
      );
      return (props.role ?? props.accessibilityRole) === role && hasState;
    });
  }

  only(role, name, state) {
    return this.eventually(() => {
      const found = this.controls(role, name, state);
      if (found.length !== 1) throw new Error(`Found ${found.length} of ${role} "${name}"`);
      return found[0];
    });
  }

  async tap(name, role = 'button') {
    const control = await this.only(role, name, { disabled: false });
    await this.act(() => this.rntl.fireEvent.press(control));
  }

  async tab(name) {
    const role = this.native.Platform.OS === 'ios' ? 'button' : 'tab';
    const tab = await this.only(role, name);
    if (!tab.props.accessibilityState.selected) await this.tap(name, role);
  }

  field(label) {
    return this.eventually(() => {
      const field = this.screen.queryAllByLabelText(label).find(({ type }) => type === 'TextInput');
      if (!field) throw new Error(`Found no field "${label}"`);
      return field;
    });
  }

  async type(label, text) {
    const field = await this.field(label);
    await this.act(() => this.rntl.fireEvent.changeText(field, text));
  }

  async expectValue(label, text) {
    expect((await this.field(label)).props.value).toBe(text);
  }

  find(role, name, state) {
    return this.eventually(() => {
      if (this.controls(role, name, state).length === 0)
        throw new Error(`Found no ${role} "${name}" ${JSON.stringify(state ?? {})}`);
    });
  }

  expectCount(role, name, count, state) {
    return this.eventually(() => expect(this.controls(role, name, state).length).toBe(count));
  }

  see(text) {
    return this.eventually(() => {
      if (this.screen.queryAllByText(text).length === 0) throw new Error(`Found no text ${text}`);
    });
  }

  dontSee(text) {
    return this.eventually(() => expect(this.screen.queryAllByText(text).length).toBe(0));
  }

  /** Every text, label, value and document that is mounted, shown or not. */
  wholeScreen() {
    const words = (node) =>
      typeof node === 'string'
        ? node
        : [
            node.props.value,
            node.props.accessibilityLabel,
            node.props['aria-label'],
            node.props.source?.html,
            ...(node.children ?? []).map(words),
          ].join(' ');
    return words(this.screen.toJSON());
  }

  /** Jest lays nothing out, so the list is told that it has room for every row. */
  async scrollToEnd(rowName) {
    const list = this.screen.UNSAFE_getByType(this.native.FlatList).findByType('RCTScrollView');
    await this.act(() => {
      list.props.onLayout({ nativeEvent: { layout: { width: 390, height: 5000 } } });
      list.props.onContentSizeChange(390, 5000);
    });
    await this.find('button', rowName);
  }

  passTime(milliseconds) {
    return this.act(() => jest.advanceTimersByTime(milliseconds));
  }

  setAppState(state) {
    return this.act(() => this.appStateListeners.forEach((listener) => listener(state)));
  }

  async leaveFor(milliseconds) {
    await this.setAppState('background');
    await this.passTime(milliseconds);
    await this.setAppState('active');
  }

  /** Jumps the clock, where passTime would run a day's worth of timers. */
  async sleepUntilTomorrow() {
    await this.setAppState('background');
    jest.setSystemTime(Date.now() + 24 * 3600_000);
    await this.setAppState('active');
  }

  goOffline() {
    const refuse = () => {
      throw new Error('The network is off');
    };
    Object.assign(global, { fetch: refuse, XMLHttpRequest: refuse, WebSocket: refuse });
  }

  /** Only its size is real: reading it would fail the test. */
  hugeFile(length) {
    return { sized: { length } };
  }

  /** Answers the picker that `open` brings up. */
  offerFile(file, open, mimeType = 'application/json') {
    device.picked = { bytes: file.sized ?? bytesOf(file), mimeType };
    return open();
  }

  async lastOf(list, action) {
    const before = list.length;
    await action();
    await this.eventually(() => expect(list.length).toBe(before + 1));
    return list.at(-1).text;
  }

  exportedText(action) {
    return this.lastOf(device.shared, action);
  }

  async documentText(action) {
    return textOfHtml(await this.lastOf(device.printed, action));
  }
}

/** `test`, with a fresh app handed to the body. */
function appTest(title, body) {
  test(title, async () => {
    const app = new NativeApp();
    try {
      await body(app, expect);
    } finally {
      app.close();
      jest.useRealTimers();
      Intl.DateTimeFormat = RealDateTimeFormat;
    }
  });
}

module.exports = { appTest };
