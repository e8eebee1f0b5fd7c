import sample from '../../../tests/fixtures/four-weeks.json';
import { angerDiary, rowsOf, TODAY } from '../../../tests/support/diaries';
import { device } from '../../../tests/support/fakeDevice';
import { seededDevice } from '../../../tests/support/seededDevice';
import { freezeDate, launchStores } from '../../../tests/support/stores';

beforeEach(() => freezeDate(`${TODAY}T12:00:00`));

/**
 * Runs `action` with its first statement failing, then its second, and so on up to the COMMIT.
 * Each run must report a failure and change nothing. Resolves to the statements that were failed.
 */
async function failEachStatement(action, failureOf) {
  const before = device.dump();
  const failed = [];
  while (failed.at(-1) !== 'COMMIT') {
    let toSkip = failed.length;
    device.beforeSql = (source) => {
      if (toSkip-- !== 0) return;
      failed.push(source);
      throw new Error('Injected failure');
    };
    await action();
    expect(failureOf()).toEqual(expect.any(String));
    expect(device.dump()).toEqual(before);
  }
  device.beforeSql = null;
  return failed;
}

test('a save that fails at any statement keeps the old card and the form', async () => {
  const app = await launchStores();
  await app.restore(sample);
  await app.card.load(TODAY);
  app.writeNote(TODAY, 'Not to be lost');
  await app.idle();

  const failed = await failEachStatement(
    () => app.card.save(TODAY, 'draft'),
    () => app.card.open[TODAY].failure?.message,
  );
  expect(failed.filter((source) => source.startsWith('INSERT'))).toHaveLength(2);
  expect(app.card.open[TODAY]).toMatchObject({ wasSaved: false, form: { note: 'Not to be lost' } });

  await app.card.save(TODAY, 'draft');
  expect((await app.exported()).dayCards.at(-1)).toMatchObject({
    status: 'draft',
    note: 'Not to be lost',
  });
});

test('a restore or an erase that fails at any statement changes nothing', async () => {
  const app = await launchStores();
  await app.restore(angerDiary({ 0: 3 }));
  await app.card.load(TODAY);
  app.writeNote(TODAY, 'Unsaved');
  await app.idle();

  await app.pick(sample);
  const failed = await failEachStatement(
    () => app.backup.confirmRestore(),
    () => app.backup.step.result.text,
  );
  expect(failed.filter((source) => source.startsWith('INSERT'))).toHaveLength(6);
  let failure;
  await failEachStatement(
    async () => (failure = await app.erase.eraseEverything()),
    () => failure,
  );

  await app.restore(sample);
  expect(device.query('SELECT * FROM unsaved_work')).toEqual([]);
});

test('when the rollback fails too, the half-written card is never read', async () => {
  const app = await launchStores();
  await app.card.load(TODAY);
  device.beforeSql = (source) => {
    if (/INTO entries|ROLLBACK/.test(source)) throw new Error('Injected failure');
  };
  await app.card.save(TODAY, 'complete');
  device.beforeSql = null;
  expect((await app.exported()).dayCards).toEqual([]);
});

test('a first migration that fails at any statement can be tried again', async () => {
  let app;
  await failEachStatement(
    async () => (app = await launchStores()),
    () => app.startup.failure,
  );
  await app.startup.start();
  await app.startup.start();
  expect(app.item.items).toHaveLength(39);
});

test('the migration from format 1, failing at any statement, leaves format 1 whole', async () => {
  device.database = new device.SQL.Database((await seededDevice(sample, { format: 1 })).bytes);
  let app;
  await failEachStatement(
    async () => (app = await launchStores()),
    () => app.startup.failure,
  );
  await app.startup.start();
  expect(rowsOf(await app.exported())).toEqual(rowsOf(sample));
});

test('a later migration that fails halfway leaves the old database in place', async () => {
  const app = await launchStores();
  await app.restore(sample);
  const before = device.dump();
  const { MIGRATIONS } = require('../../data/db/migrations');

  MIGRATIONS.push('DELETE FROM entries; ALTER TABLE items ADD COLUMN color TEXT', 'NOT SQL');
  await app.startup.start();
  expect(app.startup.phase).toBe('failed');
  expect(device.dump()).toEqual(before);

  MIGRATIONS.length = 0;
  await app.startup.start();
  expect(app.startup.failure).toMatch(/saved by a newer version/);
  expect(device.dump()).toEqual(before);
});
