import sample from '../../../tests/fixtures/four-weeks.json';
import { angerDiary, rowsOf, seededDiary, TODAY } from '../../../tests/support/diaries';
import { device } from '../../../tests/support/fakeDevice';
import { limitFreePages, withDamage } from '../../../tests/support/fakeSqlite';
import { seededDevice } from '../../../tests/support/seededDevice';
import { freezeDate, launchStores } from '../../../tests/support/stores';

const FULL = /^Storage is full/;
const DAMAGED = /file on this device is damaged/;
const NOTE = '語'.repeat(3900);
const small = angerDiary({ '-1': 3 });

beforeEach(() => freezeDate(`${TODAY}T12:00:00`));

/** Launches on the sample's database file after `change` has had its way with it. */
async function launchOn(change, options) {
  const { bytes, secrets } = await seededDevice(sample, options);
  device.database = new device.SQL.Database(bytes);
  device.secrets = new Map(Object.entries(secrets));
  const changed = change(bytes);
  if (changed instanceof Buffer) device.database = new device.SQL.Database(changed);
  return launchStores();
}

const rootPageOf = (name) =>
  device.query('SELECT rootpage FROM sqlite_schema WHERE name = ?', [name])[0].rootpage;

describe('a full disk', () => {
  test('is named while typing and on saving, and the retry saves the same form', async () => {
    const app = await launchStores(small);
    limitFreePages(0);
    app.writeNote(TODAY, NOTE);
    await app.idle();
    await app.idle();
    expect(app.card.open[TODAY].failure.message).toMatch(FULL);
    await app.card.save(TODAY, 'complete');
    expect(app.card.open[TODAY].failure.message).toMatch(FULL);
    expect(rowsOf(await app.exported())).toEqual(rowsOf(small));

    limitFreePages(1000);
    await app.card.save(TODAY, 'complete');
    expect((await app.exported()).dayCards.at(-1)).toMatchObject({ date: TODAY, note: NOTE });
  });

  test('leaves the old diary after a restore, which can be tried again from its dialog', async () => {
    const large = seededDiary({ seed: 3, days: 60 });
    const app = await launchStores(small);
    limitFreePages(2);
    const before = device.dump();
    await app.restore(large);
    expect(app.backup.step.result.text).toMatch(FULL);
    expect(device.dump()).toEqual(before);

    limitFreePages(1000);
    await app.backup.confirmRestore();
    expect(rowsOf(await app.exported())).toEqual(rowsOf(large));
  });

  test('holds up the migration, which Retry then finishes', async () => {
    const app = await launchOn(() => limitFreePages(0), { format: 1 });
    expect([app.startup.failure, app.recovery.fault()]).toEqual([
      expect.stringMatching(FULL),
      null,
    ]);
    limitFreePages(1000);
    await app.startup.start();
    expect(rowsOf(await app.exported())).toEqual(rowsOf(sample));
  });

  test('while tidying up after a restore is told together with its result', async () => {
    const app = await launchStores(small);
    device.failSql(/VACUUM/, 'database or disk is full');
    await app.restore(sample);
    expect(app.told()).toMatch(/^Restored 22 cards.*Storage is full/);
  });
});

describe('a diary that does not open', () => {
  const TROUBLES = [
    ['a broken header', 'damaged', (bytes) => withDamage(bytes)],
    ['a broken schema', 'damaged', (bytes) => withDamage(bytes, { offset: 100 })],
    ['a broken table', 'damaged', (bytes) => withDamage(bytes, { page: rootPageOf('items') })],
    ['half a file', 'damaged', (bytes) => bytes.subarray(0, 8192)],
    ['no settings row', 'damaged', () => device.query('DELETE FROM settings')],
    ['a newer format', 'newer', () => device.query('PRAGMA user_version = 99')],
    ['a passing error', null, () => device.failSql(/PRAGMA/, 'disk I/O error')],
  ];

  test.each(TROUBLES)(
    '%s: nothing goes before a sound backup is confirmed',
    async (_, kind, harm) => {
      const app = await launchOn(harm, { locked: true, pro: true });
      expect([app.startup.phase, app.recovery.fault()]).toEqual(['failed', kind]);
      const file = device.database;

      await app.pick('{"schemaVersion": 2, "dayCa');
      await app.backup.confirmRestore();
      await app.recovery.startAgain();
      await app.pick(small);
      expect(app.backup.step.offer.losses).toBeNull();
      expect(device.database).toBe(file);
      expect(device.statements.join()).not.toMatch(/DELETE FROM|INSERT/);

      await app.backup.confirmRestore();
      expect([app.startup.phase, app.told()]).toEqual([
        'ready',
        expect.stringMatching(/^Restored/),
      ]);
      expect(app.preferences).toMatchObject({
        lockMode: 'pin',
        analyticsOptOut: true,
        includeNotes: false,
      });
      expect(app.lock.isUnlocked).toBe(false);
      expect(device.secrets.has('diary-pin')).toBe(true);
      expect(rowsOf(await app.exported())).toEqual(rowsOf(small));
    },
  );

  test.each(TROUBLES)('%s: starting again gives a first run', async (_, __, harm) => {
    const app = await launchOn(harm, { locked: true });
    app.recovery.ask();
    await app.recovery.startAgain();
    expect([app.startup.phase, app.item.items.length]).toEqual(['ready', 39]);
    expect(app.preferences).toMatchObject({ lockMode: 'none', disclaimerAcceptedAt: null });
    expect([device.query('SELECT * FROM day_cards'), device.secrets.size]).toEqual([[], 0]);
  });

  test('is kept when secure storage cannot say whether it had a PIN', async () => {
    const app = await launchOn(withDamage, { locked: true });
    device.broken.add('secret.read');
    await app.restore(small);
    expect(app.told()).toMatch(/could not be restored/);
    expect(device.callsTo('sqlite.delete')).toEqual([]);
  });

  test('says so when it has gone and its replacement cannot be written, and tries again', async () => {
    const app = await launchOn(withDamage);
    device.failSql(/INTO entries/);
    await app.restore(small);
    expect(app.told()).toMatch(/was removed, but its replacement could not be written/);
    await app.backup.confirmRestore();
    expect(app.preferences.lockMode).toBe('none');
    expect(rowsOf(await app.exported())).toEqual(rowsOf(small));
  });
});

describe('damage that start-up does not meet', () => {
  const launch = (table) =>
    launchOn((bytes) => withDamage(bytes, { page: rootPageOf(table) }), { pro: true });

  test.each(['chains', 'chain_links'])('in %s is named, and a restore mends it', async (table) => {
    const app = await launch(table);
    await app.backup.exportBackup(null);
    expect(app.told()).toMatch(DAMAGED);
    await app.restore(sample);
    expect(rowsOf(await app.exported())).toEqual(rowsOf(sample));
    expect(app.preferences.proUnlocked).toBe(true);
  });

  test('does not stop an erase', async () => {
    const app = await launch('chain_links');
    expect(await app.erase.eraseEverything()).toBeNull();
    expect((await app.exported()).chainLinks).toEqual([]);
  });
});
