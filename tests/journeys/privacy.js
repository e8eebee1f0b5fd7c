const sample = require('../fixtures/four-weeks.json');
const { rowsOf } = require('../support/diaries');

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
    await app.tap('Rename Sadness');
    await app.type('Name', 'Half typed');
    await lockAndUnlock(/Half typed/);
    await app.expectValue('Name', 'Half typed');
    await app.tap('Cancel');

    await app.tab('Reports');
    await app.tap('Preview');
    await app.find('button', 'Print');
    await lockAndUnlock(/Diary card report/);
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
    expect((await app.exportBackup()).settings).toEqual({ analyticsOptOut: true });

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

  test('changing or removing the lock asks for the PIN', async (app) => {
    await app.firstRun();
    await app.setPin('2580');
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
    await app.tap('Remove lock');
    await app.enterPin('4444');
    await app.find('button', 'Set a PIN');
    await app.relaunch();
    await app.find('button', 'Complete');
  });

  test('bad files are refused by cause, and files as people save them restore', async (app, expect) => {
    await app.startWith(sample);
    for (const [file, message] of [
      [Buffer.from([0xff, 0xd8, 0xff, 0xe0, 0, 16, 74, 70]), /not a backup from this app/],
      ['', /it is empty/],
      [{ name: 'something else' }, /it has no schemaVersion/],
      [{ ...sample, schemaVersion: 2 }, /newer version/],
      [{ ...sample, items: sample.items.slice(1) }, /damaged: entries, row 1 refers to an item/],
      [app.hugeFile(500 * 1024 * 1024), /larger than the 100 MB limit/],
    ]) {
      await app.pickFile(file);
      await app.see(message);
    }
    await app.pickFile(require('../fixtures/release-1/encrypted.json'));
    await app.type('Backup passphrase', 'not the passphrase');
    await app.tap('Open backup');
    await app.see('The passphrase is wrong, or the file was altered.');
    await app.tap('Cancel');
    expect(rowsOf(await app.exportBackup())).toEqual(rowsOf(sample));

    const backwards = (_, value) =>
      value?.constructor === Object
        ? Object.fromEntries([['extra', 1], ...Object.entries(value).reverse()])
        : value;
    const resaved = `\uFEFF${JSON.stringify(sample, backwards, '\t').replaceAll('\n', '\r\n')}`;
    for (const mimeType of ['application/octet-stream', 'text/plain']) {
      await app.pickFile(resaved, mimeType);
      await app.tap('Replace my data');
      await app.see(/^Restored 22 cards/);
    }
    expect(rowsOf(await app.exportBackup())).toEqual(rowsOf(sample));
  });

  test('a cancelled, failed or unanswered purchase leaves the free tier', async (app) => {
    await app.firstRun();
    await app.tab('Settings');
    await app.tap('Restore purchase');
    await app.see('The store has no purchase to restore.');
    for (const [outcome, message] of [
      ['Cancel the purchase', /^The purchase was cancelled/],
      ['Fail', /^The purchase failed/],
      ['Time out', /^The store could not be reached/],
    ]) {
      await app.tap(outcome, 'radio');
      await app.tap('Unlock Pro');
      await app.tap('Buy');
      await app.passTime(4000);
      await app.see(message);
      await app.tap('Not now');
    }
    await app.find('button', 'Unlock Pro');
  });
};
