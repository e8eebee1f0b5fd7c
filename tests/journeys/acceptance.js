const sample = require('../fixtures/four-weeks.json');
const { angerDiary, dayAt, lastDays, rowsOf, TODAY } = require('../support/diaries');

const everyDay = (count) => angerDiary(Object.fromEntries(lastDays(count).map((day) => [day, 2])));

module.exports = (test) => {
  test('check 1: a draft keeps 0 apart from unanswered', async (app, expect) => {
    await app.firstRun();
    await app.answer('Anger', 0);
    await app.save('Save draft');
    await app.relaunch();

    await app.tab('History');
    await app.tap('Card of Wednesday, January 6, 2027, Draft');
    await app.expectStored('Anger', '0');
    await app.expectStored('Sadness', 'Unanswered');

    await app.tab('Reports');
    const text = await app.printedText();
    expect(text).toContain('Mon Jan 4 Missing Tue Jan 5 Missing Wed Jan 6 Draft');
    expect(text).toContain('Anger 0 Sadness – Fear –');
  });

  test('check 2: a rename leaves the old day as it was', async (app) => {
    await app.firstRun();
    await app.tap('Previous day');
    await app.answer('Anger', 3);
    await app.save();
    await app.openItems();
    await app.renameItem('Anger', 'Irritation');

    await app.openInHistory('January 5');
    await app.expectStored('Anger', '3');
    await app.dontSee(/Irritation/);

    await app.tab('Today');
    await app.see('now Irritation');
    await app.tap('Next day');
    await app.find('radio', 'Irritation, 3', { checked: false });
    await app.dontSee('Anger');
  });

  test('check 3: free History opens 14 of 20 days', async (app) => {
    await app.startWith(everyDay(20));
    await app.tab('History');
    await app.find('button', 'Card of Wednesday, January 6, 2027, Complete');
    await app.scrollToEnd('Card of Friday, December 18, 2026, Unlock with Pro');
    await app.expectCount('button', /^Card of .*Complete$/, 14);
    await app.expectCount('button', /^Card of .*Unlock with Pro$/, 6);

    await app.tap('Card of Wednesday, December 23, 2026, Unlock with Pro');
    await app.tap('Buy');
    await app.tap('Card of Wednesday, December 23, 2026, Complete');
    await app.expectStored('Anger', '2');
  });

  test('check 4: 30 days needs Pro, and this week still previews', async (app, expect) => {
    await app.startWith(sample);
    await app.tab('Reports');
    await app.tap('30 days', 'radio');
    await app.find('button', 'Buy');
    await app.tap('Not now');

    await app.find('radio', 'This week', { checked: true });
    const text = await app.printedText();
    expect(text).toContain('This period: Jan 4 – Jan 6, 2027 (3 days): 3 logged');
    expect(text).toContain('Previous period: Jan 1 – Jan 3, 2027 (3 days): 2 logged');
  });

  test('check 5: 14 days shows 10 logged, 4 missing and the deltas', async (app) => {
    await app.startWith(sample, { pro: true });
    await app.tab('Reports');
    await app.tap('Joy trend, emotion', 'checkbox');
    await app.tap('14 days', 'radio');
    await app.find('img', /^Joy by day\. Dec 24: 0, Dec 25: 5/);
    await app.see('10 logged');
    await app.see('4 missing');
    await app.see('2 drafts');
    await app.see(/^Previous period, Dec 10 – Dec 23, 2026: 12 logged/);
    await app.find(
      'listitem',
      /^Sadness\. This period: 2\.2 9 answered.*Previous: 1\.8 10 answered.*Change: \+0\.4$/,
    );
  });

  test('check 6: 20 days print as tables of 7, 7 and 6', async (app, expect) => {
    await app.startWith(everyDay(25), { pro: true });
    await app.customRange(dayAt(-19), TODAY);
    const tables = (await app.printedText()).split('Day by day').slice(1);
    const headers = tables.map((table) =>
      table.match(/(Mon|Tue|Wed|Thu|Fri|Sat|Sun) (Dec|Jan) \d+/g).map((day) => day.slice(4)),
    );
    expect(headers).toEqual([
      ['Dec 18', 'Dec 19', 'Dec 20', 'Dec 21', 'Dec 22', 'Dec 23', 'Dec 24'],
      ['Dec 25', 'Dec 26', 'Dec 27', 'Dec 28', 'Dec 29', 'Dec 30', 'Dec 31'],
      ['Jan 1', 'Jan 2', 'Jan 3', 'Jan 4', 'Jan 5', 'Jan 6'],
    ]);
  });

  test('check 7: 91 days disable Preview and name the limit', async (app) => {
    await app.firstRun();
    await app.buyPro();
    await app.customRange(dayAt(-90), TODAY);
    await app.see(/91 days, over the 90-day limit/);
    await app.find('button', 'Preview', { disabled: true });

    await app.type('Start date', dayAt(-89));
    await app.find('button', 'Preview', { disabled: false });
    await app.see('0 logged');

    await app.type('End date', dayAt(1));
    await app.see(/in the future/);
    await app.type('End date', dayAt(-90));
    await app.see('The start date is after the end date.');
    await app.find('button', 'Preview', { disabled: true });
  });

  test('check 8: a chain is printed only when included, links in order', async (app, expect) => {
    await app.startWith(sample);
    await app.tab('Reports');
    expect(await app.printedText()).not.toMatch(/Drank after|Tight chest|Behavior chains/);

    await app.tap('Include chains', 'switch');
    const text = await app.printedText();
    expect(text).toContain('Drank after the phone call');
    expect(text).toMatch(
      /I always ruin things .*Change point: Tight chest, hot face .*Walked to the shop/,
    );
    expect(text).not.toMatch(/Skipped group|Shouted at work|before the interview/);

    await app.tab('Today');
    await app.tab('Reports');
    await app.find('switch', 'Include chains', { checked: false });
  });

  test('check 9: a 4th custom urge needs Pro', async (app) => {
    await app.firstRun();
    await app.openItems('Urges');
    for (const label of ['Binge', 'Isolate', 'Spend']) await app.addItem('urge', label);
    await app.tap('Add urge');
    await app.see(/^The free app holds 3 active/);
    await app.expectCount('button', 'Add', 0);

    await app.tap('Buy');
    await app.addItem('urge', 'Lash out');
    await app.tab('Today');
    await app.find('radio', 'Lash out, 3');
  });

  test('check 10: five wrong PINs mean a 30 s wait', async (app) => {
    await app.firstRun();
    await app.setPin('2580');
    await app.relaunch();
    for (let tries = 0; tries < 5; tries++) await app.enterPin('1111');
    await app.see(/^Too many tries\. Try again in (30|29) seconds/);

    await app.passTime(15_000);
    await app.relaunch();
    await app.find('button', '2', { disabled: true });
    await app.tap('Crisis help');
    await app.find('button', 'Call 988');
    await app.tap('Close');

    await app.passTime(15_000);
    await app.enterPin('1111');
    await app.see(/^Too many tries\. Try again in (60|59) seconds/);
    await app.passTime(60_000);
    await app.enterPin('2580');
    await app.find('button', 'Complete');
  });

  for (const passphrase of [undefined, 'correct horse café']) {
    test(`check 11: export, erase and restore, ${passphrase ? 'encrypted' : 'plain'}`, async (app, expect) => {
      await app.startWith(sample);
      const file = await app.exportBackup(passphrase);
      expect(JSON.stringify(file).includes('Sertraline')).toBe(!passphrase);

      await app.eraseAll();
      await app.tab('History');
      await app.see("Fill in today's card.");
      await app.restore(file, passphrase);

      await app.pickFile(JSON.stringify(file).slice(0, 20_000));
      await app.see(/^This backup is damaged: it is cut short/);
      expect(rowsOf(await app.exportBackup())).toEqual(rowsOf(sample));
    });
  }

  test('check 12: offline, a card completes and the Crisis sheet opens', async (app) => {
    await app.firstRun();
    await app.goOffline();
    await app.answer('Fear', 4);
    await app.save();
    await app.see('Jan 6: Complete');
    await app.tap('Crisis help');
    await app.see(/call 911 or your local emergency services/);
    await app.find('button', 'Call 988');
    await app.find('button', 'Text HOME to 741741');
    await app.see('Nobody monitors this diary. Calls and texts need phone service.');

    await app.tap('Close');
    await app.tab('Reports');
    await app.find('img', /^Fear by day\. Jan 6: 4\./);
    await app.exportBackup();
  });
};
