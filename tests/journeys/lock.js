const sample = require('../fixtures/four-weeks.json');
const { angerDiary } = require('../support/diaries');

module.exports = (test) => {
  test('a note and a chain wait behind the lock, and behind a kill', async (app, expect) => {
    await app.firstRun();
    await app.setPin('135790');
    await app.tab('Today');
    await app.type('Notes', 'A private note');
    await app.tab('Chains');
    await app.tap('New chain');
    await app.type('Vulnerabilities', 'A private chain');

    await app.leaveFor(55_000);
    await app.expectValue('Vulnerabilities', 'A private chain');
    await app.leaveFor(61_000);
    await app.enterPin('0000');
    await app.see('That is not the PIN.');
    expect(await app.wholeScreen()).not.toMatch(/A private|Anger/);
    await app.enterPin('135790');
    await app.expectValue('Vulnerabilities', 'A private chain');

    await app.relaunch();
    await app.enterPin('135790');
    await app.expectValue('Notes', 'A private note');
    await app.tab('Chains');
    await app.tap(/^Untitled chain.*Unsaved changes/);
    await app.expectValue('Vulnerabilities', 'A private chain');
  });

  test('the lock hides an open dialog, preview or sheet, and each flow resumes', async (app, expect) => {
    async function lockAndUnlock(visible) {
      expect(await app.wholeScreen()).toMatch(visible);
      await app.leaveFor(61_000);
      await app.see('Locked');
      expect(await app.wholeScreen()).not.toMatch(/Sertraline|Sadness|Half typed|22 cards/);
      await app.enterPin('2580');
    }
    await app.startWith(sample);
    await app.setPin('2580');
    await app.openItems();
    await app.editItem('Sadness');
    await app.type('Name', 'Half typed');
    await lockAndUnlock(/Half typed/);
    await app.expectValue('Name', 'Half typed');
    await app.tap('Cancel');
    await app.tap('Archive Sadness');
    await lockAndUnlock(/Sadness.*archived/);

    await app.tab('Reports');
    await app.tap('Preview');
    await app.find('button', 'Print');
    await lockAndUnlock(/<title>report-/);
    await app.find('button', 'Share PDF');

    await app.tab('Settings');
    await app.pickFile(sample);
    await app.see(/22 cards \(Dec 10, 2026 – Jan 6, 2027\), 26 items and 4 chains/);
    await lockAndUnlock(/22 cards/);
    await app.tap('Replace my data');
    await app.see(/^Restored/);

    await app.tab('Today');
    await app.tap('Crisis help');
    await app.leaveFor(61_000);
    await app.find('button', 'Call 988');
    expect(await app.wholeScreen()).not.toMatch(/Sertraline|Sadness/);
  });

  test('a restore keeps the lock and Pro; a forgotten PIN erases, and Pro comes back', async (app, expect) => {
    await app.firstRun();
    await app.setPin('2580');
    await app.tap('Opt out of analytics', 'switch');
    const tampered = { analyticsOptOut: false, proUnlocked: true, lockMode: 'none' };
    await app.restore({ ...sample, settings: tampered });
    await app.find('button', 'Remove lock');
    await app.buyPro();
    await app.restore(sample);
    await app.see('Pro is unlocked.');
    expect((await app.exportBackup()).settings).toMatchObject({ analyticsOptOut: true });

    await app.relaunch();
    await app.tap('Forgot PIN?');
    await app.tap('Erase everything');
    await app.tap('I understand');
    await app.find('radio', 'Anger, 3');
    expect((await app.exportBackup()).dayCards).toEqual([]);
    await app.find('button', 'Set a PIN');
    await app.find('button', 'Unlock Pro');
    await app.tap('Restore purchase');
    await app.see('Pro is unlocked.');
  });

  test('a restore closes a chain that was open, before the lock or behind it', async (app) => {
    await app.startWith(sample, { locked: true });
    await app.enterPin('2580');
    await app.tab('Chains');
    await app.tap(/^Drank after/);
    await app.see('Behavior chain');
    await app.restore(angerDiary({}));
    await app.find('button', 'Export backup');
    await app.leaveFor(61_000);
    await app.dontSee(/^Restored/);
    await app.enterPin('2580');
    await app.tab('Chains');
    await app.see('Start a chain.');
    await app.dontSee('Behavior chain');
  });

  test('changing or removing the lock asks for the PIN', async (app) => {
    await app.firstRun();
    await app.setPin('2580');
    await app.see('Your PIN is set.');
    await app.tap('Change PIN');
    await app.enterPin('1111');
    await app.see('That is not the PIN.');
    await app.enterPin('2580');
    await app.see(/^Choose 4 to 6 digits/);
    await app.enterPin('4444');
    await app.enterPin('4445');
    await app.see(/were not the same/);
    await app.enterPin('4444');
    await app.enterPin('4444');
    await app.see('Your PIN was changed.');
    await app.tap('Remove lock');
    await app.enterPin('4444');
    await app.see('The lock is off.');
    await app.find('button', 'Set a PIN');
    await app.relaunch();
    await app.find('button', 'Complete');
  });
};
