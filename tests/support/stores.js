const { readdirSync } = require('node:fs');
const { join } = require('node:path');
const { bytesOf } = require('./diaries');
const { device } = require('./fakeDevice');
const { seededDevice } = require('./seededDevice');

const FOLDER = join(__dirname, '../../src/store');
const STORE_NAMES = readdirSync(FOLDER).flatMap((file) => file.match(/^\w+(?=Store\.ts$)/) ?? []);

/**
 * Launches the stores with no screens, on a device that holds `backup` if one is given. `app.card`,
 * `app.notice` and the like are always the present state of the store of that name.
 */
async function launchStores(backup, options) {
  if (backup) {
    const { bytes, secrets } = await seededDevice(backup, options);
    device.database = new device.SQL.Database(bytes);
    device.secrets = new Map(Object.entries(secrets));
  }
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
    /** What the user was last told: in the restore's dialog while that is up, else in a notice. */
    told: () => (app.backup.step.result ?? app.notice.notice)?.text ?? null,
    unlockPro: () =>
      require('../../src/store/preferencesStore').changePreferences({ proUnlocked: true }),
  };
  for (const name of STORE_NAMES) {
    const hook = `use${name[0].toUpperCase()}${name.slice(1)}Store`;
    const get = () => require(join(FOLDER, `${name}Store`))[hook].getState();
    Object.defineProperty(app, name, { get });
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
