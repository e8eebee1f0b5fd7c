const { rowsOf } = require('../support/diaries');

const FIRST_EVENING = '2026-12-11T02:00:00Z';
const MISSED = [4, 12, 13, 20];

module.exports = (test) => {
  test("a new user's first four weeks", async (app, expect) => {
    let anger = 'Anger';
    async function fillIn(day) {
      await app.answer(anger, day % 6);
      await app.save(day === 25 ? 'Save draft' : 'Complete');
    }

    await app.firstRun({ now: FIRST_EVENING });
    await app.openItems();
    await app.archiveItem('Guilt');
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
    await app.tap(/^No card: Wed, Dec 30/);
    await fillIn(20);

    await app.buyPro();
    await app.choosePeriod('14 days');
    const report = await app.printedText();
    expect(report).toContain('14 logged (1 draft), 0 missing');
    expect(report).toContain('Anger → Irritation 2.5 (14) 2.4 (11) +0.1');
    expect(report).toContain('Irritation from Dec 30, Anger from Dec 31, Irritation from Jan 2');

    await app.sleepUntilTomorrow();
    await app.see(/13 logged/);

    const backup = await app.exportBackup();
    expect(backup.dayCards).toHaveLength(25);
    await app.eraseAll();
    await app.restore(backup);
    expect(rowsOf(await app.exportBackup())).toEqual(rowsOf(backup));
  });
};
