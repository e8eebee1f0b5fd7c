const { bytesOf } = require('./diaries');
const { device } = require('./fakeDevice');

const STORES = {
  backup: 'useBackupStore',
  card: 'useCardStore',
  erase: 'useEraseStore',
  history: 'useHistoryStore',
  item: 'useItemStore',
  preferences: 'usePreferencesStore',
  report: 'useReportStore',
  startup: 'useStartupStore',
};

/** Launches the stores with no screens. `app.card` and the like are always the present state. */
async function launchStores() {
  jest.resetModules();
  const app = {
    ...require('../../src/store/cardStore'),
    /** Resolves once the database's queue is empty. */
    idle: () => require('../../src/data/db/connection').withDatabase(async () => {}),
    async pick(file) {
      device.picked = { bytes: bytesOf(file) };
      await app.backup.pickBackup();
    },
    async restore(file) {
      await app.pick(file);
      await app.backup.confirmRestore();
    },
    async exported() {
      await app.backup.exportBackup(null);
      return JSON.parse(device.shared.at(-1).text);
    },
    unlockPro: () =>
      require('../../src/store/preferencesStore').changePreferences({ proUnlocked: true }),
  };
  for (const [name, hook] of Object.entries(STORES)) {
    const store = require(`../../src/store/${name}Store`)[hook];
    Object.defineProperty(app, name, { get: store.getState });
  }
  await app.startup.start();
  return app;
}

/** Stops the date without touching timers. */
function freezeDate(now) {
  const timers = ['setTimeout', 'clearTimeout', 'setImmediate', 'nextTick', 'queueMicrotask'];
  jest.useFakeTimers({ now: new Date(now), doNotFake: timers });
}

module.exports = { launchStores, freezeDate };
