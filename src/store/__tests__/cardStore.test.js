import * as fc from 'fast-check';
import { angerDiary, dayAt, TODAY } from '../../../tests/support/diaries';
import { device } from '../../../tests/support/fakeDevice';
import { freezeDate, launchStores } from '../../../tests/support/stores';

const BLANK = { value: null, acted: null, count: null, medStatus: null, amount: null };
const rated = (value) => ({ ...BLANK, value });

beforeEach(() => freezeDate(`${TODAY}T12:00:00`));

function storedEntries() {
  const rows = device.query(
    'SELECT date, item_id, label_snapshot, value, acted, count, med_status, amount FROM entries',
  );
  return Object.fromEntries(
    rows.map((row) => [
      `${row.date} ${row.item_id}`,
      {
        label: row.label_snapshot,
        value: row.value,
        acted: row.acted === null ? null : row.acted === 1,
        count: row.count,
        medStatus: row.med_status,
        amount: row.amount,
      },
    ]),
  );
}

const ANSWERS = {
  emotion: (n) => rated(n % 6),
  urge: (n) => rated(n % 6),
  target: (n) => ({ ...BLANK, acted: n % 3 > 0, count: n < 3 ? null : n % 3 }),
  skill: (n) => ({ ...BLANK, acted: true, value: n === 1 ? null : n }),
  amount: (n) => ({ ...BLANK, amount: n / 4 }),
  medication: (n) => ({ ...BLANK, medStatus: ['taken', 'missed', 'partial'][n % 3] }),
};

/** The rules for labels and answers, as plainly as they can be put. */
class Model {
  items = [];
  entries = {};
  statuses = {};
  unsaved = {};

  save(date, status) {
    for (const item of this.items) {
      const key = `${date} ${item.id}`;
      const entered = this.unsaved[key];
      // Every item here was archived today, so an earlier day still asks it.
      const isAsked = item.kind !== 'skill' && (!item.archived || date < TODAY);
      const isFirstSave = !this.statuses[date] && isAsked;
      if (this.entries[key]) Object.assign(this.entries[key], entered);
      else if (isFirstSave || (entered && entered !== BLANK))
        this.entries[key] = { label: item.label, ...BLANK, ...entered };
      delete this.unsaved[key];
    }
    this.statuses[date] = status;
  }

  remove(date) {
    delete this.statuses[date];
    for (const { id } of this.items)
      [this.entries, this.unsaved].forEach((table) => delete table[`${date} ${id}`]);
  }
}

test('under any sequence of actions, no label changes, no null becomes 0 and no answer is lost', async () => {
  const app = await launchStores();
  const reload = app.startup.start;

  const actions = [
    'answer',
    'answer',
    'answer',
    'clear',
    'draft',
    'complete',
    'rename',
    'archive',
    'add',
    'move',
    'delete',
    'reload',
  ];
  const step = fc.record({
    action: fc.constantFrom(...actions),
    day: fc.integer({ min: -2, max: 0 }),
    pick: fc.nat(20),
    n: fc.nat(7),
  });

  await fc.assert(
    fc.asyncProperty(fc.array(step, { minLength: 20, maxLength: 60 }), async (steps) => {
      await app.erase.eraseEverything();
      await app.unlockPro();
      const model = new Model();
      model.items = app.item.items.map((item) => ({ ...item }));
      const inPlay = model.items.filter((item) => item.sortOrder === 0);

      for (const [index, { action, day, pick, n }] of steps.entries()) {
        const date = dayAt(day);
        const item = inPlay[pick % inPlay.length];
        const real = app.item.items.find(({ id }) => id === item.id);
        await app.card.load(date);

        if (action === 'answer' || action === 'clear') {
          const answer = action === 'clear' ? BLANK : ANSWERS[item.kind](n);
          app.answerItem(date, item.id, answer);
          model.unsaved[`${date} ${item.id}`] = answer;
        } else if (action === 'draft' || action === 'complete') {
          await app.card.save(date, action);
          model.save(date, action);
        } else if (action === 'rename' || action === 'add') {
          if (action === 'add') app.item.startAdding(Object.keys(ANSWERS)[n % 6]);
          else app.item.startRenaming(real);
          const named = action === 'add' ? { ...app.item.naming.item } : item;
          if (action === 'add') [model.items, inPlay].forEach((list) => list.push(named));
          named.label = `Name ${index}`;
          app.item.editNaming({ label: named.label });
          await app.item.submitNaming();
        } else if (action === 'archive') {
          await (item.archived ? app.item.unarchive(real) : app.item.archive(real));
          item.archived = !item.archived;
        } else if (action === 'move') await app.item.move(real, n % 2 ? 'up' : 'down');
        else if (action === 'reload') await reload();
        else {
          await app.card.remove(date);
          model.remove(date);
        }
        await app.idle();
        expect(storedEntries()).toEqual(model.entries);
      }
      const cards = device.query('SELECT date, status FROM day_cards');
      expect(Object.fromEntries(cards.map((card) => [card.date, card.status]))).toEqual(
        model.statuses,
      );
    }),
    { seed: 20270106, numRuns: 15 },
  );
});

describe('with a card of Anger 4 yesterday', () => {
  const diary = angerDiary({ '-1': 4, '-14': 1 });
  const [yesterday, anger] = [dayAt(-1), diary.items[0].id];
  const values = () => device.query('SELECT date, value FROM entries WHERE date >= ?', [yesterday]);
  let app;
  beforeEach(async () => {
    app = await launchStores(diary);
  });

  test('saving or answering during a 500 ms read blanks nothing and moves nothing', async () => {
    await app.card.load(TODAY);
    device.beforeSql = () => {
      device.beforeSql = null;
      return new Promise((resume) => setTimeout(resume, 500));
    };
    const loading = app.card.load(yesterday);
    app.answerItem(yesterday, anger, rated(0));
    await app.card.save(yesterday, 'draft');
    app.answerItem(TODAY, anger, rated(2));
    await Promise.all([loading, app.card.save(TODAY, 'complete')]);
    expect(values()).toEqual([
      { date: yesterday, value: 4 },
      { date: TODAY, value: 2 },
    ]);
    expect(app.card.open[yesterday].form.answers[anger].value).toBe(4);
  });

  test('saves tapped at once give one whole card with the last status', async () => {
    await app.card.load(TODAY);
    app.answerItem(TODAY, anger, rated(2));
    await Promise.all(
      ['complete', 'draft', 'complete'].map((status) => app.card.save(TODAY, status)),
    );
    expect(device.query('SELECT status FROM day_cards WHERE date = ?', [TODAY])).toEqual([
      { status: 'complete' },
    ]);
    expect(values()).toHaveLength(2);
    expect(app.card.open[TODAY]).toMatchObject({ wasSaved: true, isDirty: false, failure: null });
  });

  test('an answer given while a save runs stays as unsaved work', async () => {
    await app.card.load(yesterday);
    app.answerItem(yesterday, anger, rated(1));
    const saving = app.card.save(yesterday, 'complete');
    app.answerItem(yesterday, anger, rated(4));
    await saving;
    await app.idle();
    device.killApp();
    app = await launchStores();
    await app.card.load(yesterday);
    expect(values()[0].value).toBe(1);
    expect(app.card.open[yesterday]).toMatchObject({
      isDirty: true,
      form: { answers: { [anger]: rated(4) } },
    });
  });

  test('the stores hold the free limits, but never hold unsaved work back', async () => {
    await app.card.load(dayAt(-14));
    expect(app.card.open[dayAt(-14)]).toBeUndefined();

    const oldest = dayAt(-13);
    await app.card.load(oldest);
    app.writeNote(oldest, 'Begun in time');
    await app.idle();
    device.killApp();
    freezeDate(`${dayAt(30)}T12:00:00`);
    app = await launchStores();
    await app.card.load(oldest);
    await app.card.save(oldest, 'draft');
    expect(device.query('SELECT note FROM day_cards WHERE date = ?', [oldest])).toEqual([
      { note: 'Begun in time' },
    ]);
    expect(app.mayOpenCard(oldest)).toBe(false);
  });

  test('a day that has not come takes no card', async () => {
    await app.card.load(dayAt(1));
    app.writeNote(dayAt(1), 'Too soon');
    await app.card.save(dayAt(1), 'draft');
    expect((await app.exported()).dayCards.map((card) => card.date)).toEqual([
      dayAt(-14),
      yesterday,
    ]);
    expect(app.card.unsavedKeys).toEqual([]);
  });

  test('a NUL in a note does not cut off what follows', async () => {
    await app.card.load(TODAY);
    app.writeNote(TODAY, 'before\0after');
    await app.card.save(TODAY, 'draft');
    expect((await app.exported()).dayCards.at(-1).note).toBe('before\uFFFDafter');
  });
});
