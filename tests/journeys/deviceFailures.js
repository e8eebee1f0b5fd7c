const sample = require('../fixtures/four-weeks.json');
const { angerDiary } = require('../support/diaries');
const { device } = require('../support/fakeDevice');

module.exports = (appTest) => {
  appTest('a failed read is an error, never an empty diary', async (app) => {
    await app.startWith(angerDiary({ '-1': 4 }));
    const before = device.dump();
    device.failSql(/FROM settings/);
    await app.relaunch();
    await app.see('The diary did not open');
    await app.tap('Retry');

    await app.find('button', 'Complete');
    device.failSql(/FROM day_cards/);
    await app.tap('Tuesday, January 5, 2027');
    await app.see(/could not be read/);
    await app.expectCount('button', 'Complete', 0);
    await app.tap('Retry');
    await app.expectStored('Anger', 4);

    device.failSql(/FROM day_cards/);
    await app.tab('History');
    await app.see(/could not be read/);
    await app.dontSee("Fill in today's card.");
    await app.tap('Retry');
    await app.find('button', /^Card of Tuesday/);
    expect(device.dump()).toEqual(before);
  });

  appTest('a failed save names a full disk, keeps the form and offers a retry', async (app) => {
    await app.firstRun();
    device.failSql(/unsaved_work/);
    await app.answer('Anger', 3);
    await app.see(/unsaved changes could not be stored/);
    device.failSql(/COMMIT/, 'database or disk is full');
    await app.tap('Complete');
    await app.see(/^Storage is full/);
    await app.dontSee('Saved');
    await app.expectAnswer('Anger', 3);
    await app.tap('Retry');
    await app.see('Today’s card is complete');
  });

  appTest('each device failure during a backup shows an error and changes nothing', async (app) => {
    await app.startWith(sample);
    const before = device.dump();
    for (const [exportCall, restoreCall] of [
      ['random', 'pick'],
      ['file.write', 'file.read'],
      ['share', 'pick'],
    ]) {
      device.broken = new Set([exportCall, restoreCall]);
      await app.tap(await app.prepareExport(exportCall === 'random' ? 'long enough' : undefined));
      await app.see('The backup could not be made or shared.');
      await app.pickFile(sample);
      await app.see(/^The backup could not be restored/);
    }
    expect(device.shared).toEqual([]);
    expect(device.dump()).toEqual(before);
  });
};
