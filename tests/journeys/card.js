const personal = require('../fixtures/personal-card.json');
const {
  angerDiary,
  dayAt,
  makeBackup,
  makeCard,
  makeEntry,
  makeItem,
  TODAY,
} = require('../support/diaries');
const { device } = require('../support/fakeDevice');

const HOUR = 3600_000;

module.exports = (test) => {
  test('today means today: after a night away, and when the tab is tapped again', async (app) => {
    await app.startWith(makeBackup({ items: [makeItem({ kind: 'urge', label: 'Suicide' })] }), {
      now: '2027-01-06T05:30:00Z',
    });
    await app.tap('Open yesterday’s card');
    await app.see('Yesterday’s card');
    await app.answer('Suicide', 4);
    await app.save();
    await app.leaveFor(HOUR + 1000);
    await app.see('Today, Jan 6');
    await app.dontSee('Still up?');
    await app.answer('Suicide', 1);
    await app.save();

    await app.openDay('2027-01-05');
    await app.expectStored('Suicide', '4');
    await app.openDay('2027-01-04');
    await app.answer('Suicide', 2);
    await app.tabAgain('Today');
    await app.expectStored('Suicide', '1');
    await app.tap('Not yet saved: Mon, Jan 4');
    await app.expectAnswer('Suicide', 2);
  });

  test('a changed rating draws its two radios and no other', async (app, expect) => {
    await app.startWith(angerDiary({}));
    await app.answer('Anger', 2);
    // A radio that is drawn again gets new props.
    const drawn = () => app.controls('radio', /^Anger/).map((radio) => radio.props);
    const before = drawn();
    await app.answer('Anger', 4);
    const redrawn = drawn().filter((props) => !before.includes(props));
    expect(redrawn.map((props) => props.children)).toEqual(['2', '4']);
  });

  test('a draft saved at 23:58 stays under the cursor past midnight', async (app) => {
    await app.startWith(angerDiary({}), { now: '2027-01-07T04:58:00Z' });
    await app.type('Notes', 'Half a');
    await app.save('Save draft');
    await app.passTime(180_000);
    await app.see('Wed, Jan 6');
    await app.expectValue('Notes', 'Half a');
    await app.tap('Go to today');
    await app.see('Today, Jan 7');
    await app.expectValue('Notes', '');
  });

  test('a dialog keeps its day through midnight and through an hour away', async (app) => {
    await app.startWith(angerDiary({ 0: 2 }), { now: '2027-01-07T04:59:00Z' });
    await app.tap('Add something to talk about');
    await app.type('To talk about', 'The call with');
    await app.passTime(120_000);
    await app.expectValue('To talk about', 'The call with');
    await app.tap('Done');
    await app.see('Today, Jan 7');

    await app.type('Notes', 'Keep this');
    await app.openDay('2027-01-04');
    await app.type('Notes', 'Not this');
    await app.tap('Discard');
    await app.leaveFor(HOUR + 1000);
    await app.tap('Discard changes');
    await app.see('Today, Jan 7');
    await app.expectValue('Notes', 'Keep this');
    await app.dontSee('Unsaved changes on');
  });

  test('a card saved in Auckland keeps its date in Los Angeles', async (app) => {
    await app.startWith(angerDiary({ 1: 5 }), { zone: 'America/Los_Angeles' });
    await app.see('Today, Jan 6');
    await app.expectCount('button', 'Thursday, January 7, 2027', 0);
    await app.openInHistory('January 7');
    await app.edit();
    await app.answer('Anger', 4);
    await app.save();
    await app.expectStored('Anger', '4');
  });

  test('unsaved work outlives a kill, is no card, and can be discarded', async (app) => {
    await app.startWith(angerDiary({}));
    await app.answer('Anger', 0);
    await app.type('Notes', 'Mine');
    await app.type('Notes', 'x'.repeat(1_000_000));
    await app.see(/^That was not added/);
    await app.relaunch();

    await app.see('Unsaved changes');
    await app.expectAnswer('Anger', 0);
    await app.expectValue('Notes', 'Mine');
    await app.find('button', 'Fit it to my card');
    await app.tap('Discard');
    await app.tap('Discard changes');
    await app.see('No card yet');
    await app.expectValue('Notes', '');
    await app.save('Save draft');
    await app.expectCount('button', 'Fit it to my card', 0);
  });

  test('an old card keeps its labels, and its deletion is told truly', async (app) => {
    const date = dayAt(-1);
    const renamed = makeItem({ label: 'Irritation' });
    const archived = makeItem({ label: 'Fear', archived: true, archivedOn: date, sortOrder: 1 });
    const entries = [
      makeEntry(date, renamed, { labelSnapshot: 'Anger' }),
      makeEntry(date, archived, { value: 0 }),
    ];
    const items = [renamed, archived, makeItem({ label: 'Envy', sortOrder: 2 })];
    await app.startWith(makeBackup({ items, dayCards: [makeCard(date)], entries }));

    await app.openInHistory('January 5');
    await app.see('Left blank: Anger');
    await app.edit();
    await app.see('now Irritation');
    await app.see('added since');
    await app.tap('Cancel');
    await app.edit();
    await app.tap('Rest are 0, Emotions');
    await app.type('Notes', 'Added later');
    await app.save();
    await app.expectStored('Anger', '0');
    await app.expectStored('Fear', '0');
    await app.dontSee(/Envy|Irritation/);

    await app.tap('Delete');
    await app.see(/^Tue, Jan 5 will have no card/);
    await app.tap('Delete card');
    await app.see('The card of Tue, Jan 5 was deleted.');
    await app.openDay(date);
    await app.find('radio', 'Irritation, 1');
    await app.dontSee('Fear');
  });

  test('a delete that ends after the user has moved on leaves them where they are', async (app) => {
    await app.startWith(angerDiary({ '-1': 2 }));
    await app.openInHistory('January 5');
    await app.tap('Delete');
    let finish;
    device.beforeSql = () => {
      device.beforeSql = null;
      return new Promise((resume) => (finish = resume));
    };
    await app.tap('Delete card');
    await app.tab('Settings');
    await app.act(finish);
    await app.see('The card of Tue, Jan 5 was deleted.');
    await app.find('button', 'Erase all data');
  });

  test('counts and amounts are typed, refused by name, and lead to a chain', async (app) => {
    const items = [
      makeItem({ kind: 'target', label: 'Drinking' }),
      makeItem({ kind: 'amount', label: 'Sleep' }),
    ];
    await app.startWith(makeBackup({ items }));
    await app.answer('Drinking', 'Yes');
    await app.tap('Drinking, one more');
    await app.tap('Drinking, one fewer');
    await app.expectValue('Drinking count', '');
    await app.type('Drinking count', '0');
    await app.see('0 is saved as No');
    await app.type('Drinking count', '0,5');
    await app.expectAnswer('Drinking', 'Yes');
    await app.tap('Complete');
    await app.see('Drinking count needs a whole number from 0 to 99.');
    await app.type('Drinking count', '۳');
    await app.type('Sleep', '7,');
    await app.expectValue('Sleep', '7,');
    await app.type('Sleep', '7,5');
    await app.save();
    await app.expectStored('Drinking', 'Yes, 3 times');
    await app.expectStored('Sleep', '7.5');

    await app.tap('Start a chain: Drinking');
    await app.find('radio', 'Drinking', { checked: true });
    await app.type('Title', 'After work');
    await app.save('Save draft');
    await app.tap('Back');
    await app.find('button', 'After work, Draft, Drinking');
  });

  test('a missed day asks its own dose, and its skill is recent at once', async (app) => {
    const dose = (label, fields) => makeItem({ kind: 'medication', label, ...fields });
    const before = dose('50 mg', { archived: true, archivedOn: '2027-01-03' });
    const skills = personal.items.filter(({ label }) => ['TIPP', 'PLEASE'].includes(label));
    const items = [...skills, before, dose('100 mg', { replacesItemId: before.id })];
    await app.startWith(makeBackup({ items: items.map(makeItem) }));
    await app.expectCount('checkbox', 'PLEASE', 0);

    await app.openDay('2027-01-02');
    await app.see('from Jan 3');
    await app.answer('50 mg', 'Yes');
    await app.tap('All skills');
    await app.see('Looking after sleep, food and health');
    await app.tap('PLEASE', 'checkbox');
    await app.tap('Rate PLEASE: Used');
    await app.answer('PLEASE', 0);
    await app.tap('Show fewer');
    await app.tap('TIPP', 'checkbox');
    await app.expectCount('radiogroup', /^(TIPP|PLEASE)$/, 1);
    await app.find('button', 'Rate PLEASE: Useful 0 of 7');
    await app.save();
    await app.expectStored('50 mg', 'Yes');
    await app.dontSee('100 mg');

    await app.openDay(TODAY);
    await app.find('checkbox', 'PLEASE', { checked: false });
    await app.dontSee('50 mg');
  });

  test('a tap re-renders one row, and a save none', async (app, expect) => {
    await app.startWith(personal, { now: '2027-01-07T17:00:00Z' });
    const { AnswerRow } = require('../../src/components/card/AnswerRow');
    const rows = () => app.screen.UNSAFE_getAllByType(AnswerRow).map((row) => row.props);
    async function renderedBy(action) {
      const before = rows();
      await action();
      return rows().flatMap((props, index) => (props === before[index] ? [] : props.line.label));
    }
    await app.field('Notes');
    expect(await renderedBy(() => app.answer('Fear', 3))).toEqual(['Fear']);
    expect(await renderedBy(() => app.type('Notes', 'A'))).toEqual([]);
    expect(await renderedBy(() => app.save('Save draft'))).toEqual([]);
  });

  test('a day that has left the free window opens once Pro is bought from it', async (app) => {
    await app.startWith(angerDiary({ '-13': 3 }), { now: '2027-01-07T04:59:30Z' });
    await app.tap('Choose a date');
    await app.tap('Previous month');
    await app.tap('Thursday, December 24, 2026');
    await app.passTime(60_000);
    await app.tap('Unlock Pro');
    await app.tap('Buy');
    await app.expectStored('Anger', '3');
  });
};
