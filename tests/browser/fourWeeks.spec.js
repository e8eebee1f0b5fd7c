const { appTest } = require('../support/browserTest');
const { rowsOf } = require('../support/diaries');

const FIRST_EVENING = '2026-12-11T02:00:00Z';
const MISSED = [4, 12, 13, 20];

appTest("a new user's first four weeks", async (app, expect) => {
  let anger = 'Anger';
  async function fillIn(day) {
    await app.answer(anger, day % 6);
    await app.tap('Rest are 0, Urges');
    await app.save(day === 25 ? 'Save draft' : 'Complete');
  }

  await app.firstRun({ now: FIRST_EVENING });
  await app.openItems();
  await app.tap('Archive Guilt');
  await app.tap('Move Joy up');
  await app.addItem('emotion', 'Loneliness');

  for (let day = 0; day < 28; day++) {
    if (day > 0) await app.sleepUntilTomorrow();
    if (day === 23) {
      await app.openItems();
      await app.renameItem('Anger', (anger = 'Irritation'));
      await app.tap('Unarchive Guilt');
    }
    await app.tab('Today');
    if (!MISSED.includes(day)) await fillIn(day);
  }

  // A day missed before the rename is filled in after it, so it takes the new name.
  await app.tab('History');
  await app.tap('Previous month');
  await app.tap('Tuesday, December 29, 2026, Complete');
  await app.tap('Edit');
  await app.tap('Next day');
  await app.see('Dec 30: No card yet');
  await fillIn(20);

  await app.tab('Chains');
  await app.tap('New chain');
  await app.type('Title', 'The late email');
  await app.save();
  await app.buyPro();
  await app.tab('Reports');
  await app.tap('14 days', 'radio');
  await app.tap('Include chains', 'switch');
  const report = await app.printedText();
  expect(report).toContain('14 logged, 0 missing, 1 draft');
  expect(report).toContain('Change: logged +3, missing -3, drafts +1');
  expect(report).toContain(
    'Anger (Dec 10 – Dec 29, Dec 31 – Jan 1); Irritation (Dec 30, Jan 2 – Jan 6)',
  );
  expect(report).toContain('The late email');

  await app.sleepUntilTomorrow();
  await app.see('13 logged');
  await app.find('switch', 'Include chains', { checked: false });

  await app.setPin('2580');
  const backup = await app.exportBackup();
  expect(backup.dayCards).toHaveLength(25);
  await app.eraseAll();
  await app.restore(backup);
  expect(rowsOf(await app.exportBackup())).toEqual(rowsOf(backup));
});
