// What a released version stored must open whole for ever. Never regenerate these fixtures.
import { readFileSync } from 'node:fs';
import sample from '../../../tests/fixtures/four-weeks.json';
import { rowsOf, TODAY } from '../../../tests/support/diaries';
import { device } from '../../../tests/support/fakeDevice';
import { freezeDate, launchStores } from '../../../tests/support/stores';

const fixture = (name) => readFileSync(`tests/fixtures/release-1/${name}`);

beforeEach(() => freezeDate(`${TODAY}T12:00:00`));

test('the release 1 database opens whole, with its unsaved work', async () => {
  device.database = new device.SQL.Database(fixture('diary.db'));
  const app = await launchStores();
  expect(rowsOf(await app.exported())).toEqual(rowsOf(sample));
  expect(app.preferences).toMatchObject({
    proUnlocked: true,
    disclaimerAcceptedAt: expect.any(String),
  });
  expect(app.card.open[TODAY].form.note).toBe('Typed but not saved');

  const { useChainListStore } = require('../chainListStore');
  await useChainListStore.getState().refresh();
  expect(useChainListStore.getState().rows[0]).toMatchObject({
    title: 'Begun but not saved',
    status: null,
  });
});

test('the release 1 PIN record still opens the lock', async () => {
  const { matchesPin } = require('../../services/lock/pinService');
  const record = JSON.parse(fixture('pin-record.json'));
  expect([await matchesPin('2580', record), await matchesPin('2581', record)]).toEqual([
    true,
    false,
  ]);
});

test.each(['plain', 'encrypted'])('the release 1 %s backup restores whole', async (kind) => {
  const app = await launchStores();
  await app.pick(fixture(`${kind}.json`));
  if (kind === 'encrypted') await app.backup.submitPassphrase('release one café');
  await app.backup.confirmRestore();
  expect(rowsOf(await app.exported())).toEqual(rowsOf(sample));
});
