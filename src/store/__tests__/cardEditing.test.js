import {
  dayAt,
  makeBackup,
  makeCard,
  makeEntry,
  makeItem,
  TODAY,
} from '../../../tests/support/diaries';
import { device } from '../../../tests/support/fakeDevice';
import { freezeDate, launchStores } from '../../../tests/support/stores';
import { withoutMiddle, withTyped } from '../../domain/card/cardForm';
import { AMOUNT_RULE, COUNT_RULE } from '../../domain/card/typedNumbers';

const drinking = makeItem({ kind: 'target', label: 'Drinking' });
const sleep = makeItem({ kind: 'amount', label: 'Sleep (hours)' });
const diary = makeBackup({
  items: [drinking, sleep],
  dayCards: [makeCard(TODAY, { note: 'Stored' })],
  entries: [makeEntry(TODAY, drinking, { acted: true, count: 12 }), makeEntry(TODAY, sleep)],
});

let app;
beforeEach(async () => {
  freezeDate(`${TODAY}T12:00:00`);
  app = await launchStores(diary);
});

const editing = () => app.card.open[TODAY];
const stored = (item) =>
  device.query('SELECT acted, count, amount FROM entries WHERE item_id = ?', [item.id])[0];

async function typeAndSave(item, ...keys) {
  const rule = item === sleep ? AMOUNT_RULE : COUNT_RULE;
  for (const text of keys) app.editCard(TODAY, (form) => withTyped(form, item.id, rule, text));
  await app.card.save(TODAY, 'complete');
}

async function restart() {
  await app.idle();
  device.killApp();
  app = await launchStores();
}

test.each([
  [['0', ''], { acted: 1, count: null }],
  [['0', '05'], { acted: 1, count: 5 }],
  [['۳'], { acted: 1, count: 3 }],
  [['0'], { acted: 0, count: 0 }],
])('a count typed as %j is stored as %j', async (keys, row) => {
  await typeAndSave(drinking, ...keys);
  expect(stored(drinking)).toMatchObject(row);
  expect(editing()).toMatchObject({ wasSaved: true, isDirty: false });
});

test.each([[['120']], [['6', '6.', '6.5']], [['0', '0,', '0,5']]])(
  'a count typed as %j is still Yes, blocks the save and keeps 12, also after a restart',
  async (keys) => {
    await typeAndSave(drinking, ...keys);
    await restart();
    await app.card.save(TODAY, 'complete');
    expect(editing()).toMatchObject({
      wasSaved: false,
      isDirty: true,
      failure: { message: 'Drinking count needs a whole number from 0 to 99.' },
      form: { answers: { [drinking.id]: { acted: true } } },
    });
    expect(stored(drinking)).toMatchObject({ acted: 1, count: 12 });
  },
);

test('an amount keeps 0 apart from unanswered, and a bad one is named', async () => {
  await typeAndSave(sleep, '7,25');
  await typeAndSave(sleep, '7,255');
  expect(editing().failure.message).toMatch(/^Sleep \(hours\) needs a number from 0 to 9999,/);
  expect(stored(sleep).amount).toBe(7.25);
  await typeAndSave(sleep, '0');
  expect(stored(sleep).amount).toBe(0);
  await typeAndSave(sleep, '');
  expect(stored(sleep).amount).toBeNull();
});

test('a Discard that cannot be written says so and keeps the changes, and a second one works', async () => {
  app.writeNote(TODAY, 'Unsaved');
  await app.idle();
  device.failSql(/DELETE FROM unsaved_work/);
  await app.card.discard(TODAY);
  expect(editing()).toMatchObject({ isDirty: true, form: { note: 'Unsaved' } });
  expect(editing().failure.message).toMatch(/could not be discarded/);

  await app.card.discard(TODAY);
  expect(editing().failure).toBeNull();
  await restart();
  expect(editing()).toMatchObject({ isDirty: false, form: { note: 'Stored' } });
});

test('unsaved work that changes nothing is not named again', async () => {
  const form = JSON.stringify(editing().form);
  device.query("INSERT INTO unsaved_work VALUES ('card', ?, ?)", [TODAY, form]);
  await restart();
  await app.idle();
  expect(editing().isTouched).toBe(false);
  expect(device.query('SELECT key FROM unsaved_work')).toEqual([]);
});

test('a failed delete names its card, and never stands beside "Saved"', async () => {
  await app.card.save(TODAY, 'complete');
  device.failSql(/DELETE FROM day_cards/);
  expect(await app.card.remove(TODAY)).toBe(false);
  expect(app.notice.notice.text).toMatch(/^The card of Wed, Jan 6: Could not delete/);
  expect(editing().wasSaved).toBe(false);

  await app.card.save(TODAY, 'complete');
  expect(app.notice.notice).toBeNull();
});

test('deleting a card takes its unsaved changes along, and leaves its chains', async () => {
  const id = require('../chainStore').startChain({ date: TODAY, targetItemId: drinking.id });
  await app.chain.load(id);
  await app.chain.save(id, 'draft');
  app.writeNote(TODAY, 'Unsaved');
  await app.card.remove(TODAY);
  await restart();
  expect(editing()).toMatchObject({ stored: null, isDirty: false, form: { note: '' } });
  expect(device.query('SELECT date FROM chains')).toEqual([{ date: TODAY }]);
});

test('unsaved answers outlast a Rename and a Replace, and take the names of their first save', async () => {
  const date = dayAt(-1);
  await app.card.load(date);
  app.editCard(date, (form) => withTyped(form, drinking.id, COUNT_RULE, '2'));
  app.editCard(date, (form) => withTyped(form, sleep.id, AMOUNT_RULE, '6'));
  for (const [item, label, how] of [
    [drinking, 'Alcohol', 'rename'],
    [sleep, 'Sleep (minutes)', 'replace'],
  ]) {
    app.item.startRenaming(item);
    app.item.editNaming({ label });
    await app.item.submitNaming(how);
  }
  await app.card.save(date, 'complete');
  expect(app.card.open[date].stored.entries).toMatchObject([
    { labelSnapshot: 'Sleep (hours)', amount: 6 },
    { labelSnapshot: 'Alcohol', count: 2 },
  ]);
});

test('a huge note in unsaved work stays whole until its middle is given up', async () => {
  const note = `My words. ${'😀'.repeat(500_000)} And more.`;
  app.writeNote(TODAY, note);
  await restart();
  await app.card.save(TODAY, 'draft');
  expect(editing().failure.message).toMatch(/over the limit of 4,000/);
  expect(editing().form.note === note).toBe(true);

  app.writeNote(TODAY, withoutMiddle(note));
  await app.card.save(TODAY, 'draft');
  expect(editing().stored.note).toMatch(/^My words\. 😀+\n…\n😀+ And more\.$/u);
});

describe('the Today tab', () => {
  const shown = () => app.todayTab.heldDate ?? app.clock.today;
  // Reading the store loads it, as the tab does at launch.
  beforeEach(() => expect(shown()).toBe(TODAY));

  function moveClock(time) {
    jest.setSystemTime(new Date(time));
    app.clock.tick();
  }

  test.each([
    ['23:58', TODAY],
    ['21:00', dayAt(1)],
  ])('with a draft saved at %s shows %s after midnight', async (time, date) => {
    moveClock(`${TODAY}T${time}:00`);
    await app.card.save(TODAY, 'draft');
    moveClock(`${dayAt(1)}T00:00:05`);
    expect(shown()).toBe(date);
  });

  test.each([
    ['00:29', TODAY],
    ['00:31', dayAt(1)],
  ])('left with unsaved work at 23:30, shows at %s the card of %s', (time, date) => {
    moveClock(`${TODAY}T23:30:00`);
    app.writeNote(TODAY, 'Unsaved');
    app.lock.noteAppState('background');
    jest.setSystemTime(new Date(`${dayAt(1)}T${time}:00`));
    app.lock.noteAppState('active');
    app.clock.tick();
    expect(shown()).toBe(date);
    expect(app.card.unsavedKeys).toEqual([TODAY]);
  });
});
