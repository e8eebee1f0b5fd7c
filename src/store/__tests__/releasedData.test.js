// What a released version stored must open whole for ever. Never regenerate these fixtures.
import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import sample from '../../../tests/fixtures/four-weeks.json';
import { rowsOf, TODAY } from '../../../tests/support/diaries';
import { device } from '../../../tests/support/fakeDevice';
import { seededDevice } from '../../../tests/support/seededDevice';
import { freezeDate, launchStores } from '../../../tests/support/stores';

const fixture = (name, release = 1) => readFileSync(`tests/fixtures/release-${release}/${name}`);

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

  await app.chainList.refresh('all');
  expect(app.chainList.lists.all[0]).toMatchObject({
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

describe('release 2', () => {
  const plain = JSON.parse(fixture('plain.json', 2));
  const named = (label) => plain.items.find((item) => item.label === label);

  test('its database opens whole, with its session prep and unsaved work', async () => {
    device.database = new device.SQL.Database(fixture('diary.db', 2));
    const app = await launchStores();
    const exported = await app.exported();
    expect([rowsOf(exported), exported.settings]).toEqual([rowsOf(plain), plain.settings]);
    expect(app.item.items.find((item) => item.label === 'Sertraline 150 mg')).toMatchObject({
      replacesItemId: plain.items.find((item) => item.archivedOn === TODAY).id,
    });

    await app.card.load('2027-01-05');
    const sleep = named('Sleep (hours)').id;
    expect(app.card.open['2027-01-05'].form).toMatchObject({
      note: 'Typed but not saved',
      mistyped: { [sleep]: '7..5' },
    });
    expect(app.card.open[TODAY].form.answers[sleep].amount).toBe(7.25);
    await app.chainList.refresh('all');
    expect(app.chainList.lists.all[0]).toMatchObject({ title: 'Begun but not saved' });
  });

  test.each(['plain', 'encrypted'])('its %s backup restores whole', async (kind) => {
    const app = await launchStores();
    await app.pick(fixture(`${kind}.json`, 2));
    if (kind === 'encrypted') await app.backup.submitPassphrase('release two café');
    await app.backup.confirmRestore();
    expect(rowsOf(await app.exported())).toEqual(rowsOf(plain));
    expect(app.preferences).toMatchObject({
      reportName: 'J. D.',
      toTalkAbout: 'The call with my sister',
      sessionWeekday: 4,
      includeNotes: false,
      reportPreset: 'session',
    });
  });
});

/** All that release 1 let through and later rules would not. */
function diaryAtTheEdges() {
  const [emotion, target] = ['emotion', 'target'].map((kind) =>
    sample.items.find((item) => item.kind === kind),
  );
  const labels = ['\u200B', 'Two words', 'Two  words', 'Two words\u200D', 'Ｔwo words'];
  for (let number = 0; number < 1100; number++) labels.push(`Feeling ${number}`);
  const items = labels.map((label, index) => {
    return { ...emotion, id: randomUUID(), label, isCustom: true, sortOrder: 100 + index };
  });
  const long = 'Long. '.repeat(20_000);
  const chain = { ...sample.chains[0], id: randomUUID(), changePointLinkId: null };
  const links = Array.from({ length: 500 }, (_, position) => {
    return { id: randomUUID(), chainId: chain.id, position, text: '' };
  });
  const noWithZero = { value: null, acted: false, count: 0, medStatus: null };
  return {
    ...sample,
    items: [...sample.items, ...items],
    entries: sample.entries.map((entry) =>
      entry.itemId === target.id ? { ...entry, ...noWithZero, labelSnapshot: '\u200B' } : entry,
    ),
    chains: [...sample.chains, { ...chain, title: long, consequences: long }],
    chainLinks: [...sample.chainLinks, ...links],
  };
}

test('a release 1 diary past every later limit opens, exports and restores', async () => {
  const diary = diaryAtTheEdges();
  const answer = { value: 0, acted: null, count: null, medStatus: null };
  const note = `"\\ 🙂\n${'x'.repeat(1_000_000)}`;
  const { id } = diary.items.find((item) => item.kind === 'emotion');
  device.database = new device.SQL.Database((await seededDevice(diary, { format: 1 })).bytes);
  for (const [day, answers] of [
    [TODAY, { [id]: answer }],
    ['2027-01-05', {}],
  ]) {
    const form = JSON.stringify({ answers, note });
    device.query("INSERT INTO unsaved_work VALUES ('card', ?, ?)", [day, form]);
  }

  const app = await launchStores();
  await app.card.load('2027-01-05');
  expect(app.card.open[TODAY].form.answers[id]).toEqual({ ...answer, amount: null });
  for (const day of [TODAY, '2027-01-05']) expect(app.card.open[day].form.note === note).toBe(true);

  const exported = await app.exported();
  expect(rowsOf(exported)).toEqual(rowsOf(diary));
  for (const file of [diary, exported]) {
    await app.restore(file);
    expect(app.told()).toMatch(/^Restored /);
    expect(rowsOf(await app.exported())).toEqual(rowsOf(diary));
  }
});
