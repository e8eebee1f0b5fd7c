const { everyDay } = require('../support/diaries');

module.exports = (test) => {
  test('check 3: free History opens 14 of 20 days', async (app) => {
    await app.startWith(everyDay(20));
    await app.tab('History');
    await app.find('button', 'Card of Wednesday, January 6, 2027, Complete');
    await app.scrollToEnd('Card of Friday, December 18, 2026, Unlock with Pro');
    await app.expectCount('button', /^Card of .*Complete$/, 14);
    await app.expectCount('button', /^Card of .*Unlock with Pro$/, 6);

    await app.tap('Card of Wednesday, December 23, 2026, Unlock with Pro');
    await app.tap('Buy');
    await app.expectStored('Anger', '2');
  });

  test('check 9: a 4th custom urge needs Pro', async (app) => {
    await app.firstRun();
    await app.openItems('Urges');
    for (const label of ['Binge', 'Isolate', 'Spend']) await app.addItem('urge', label);
    await app.tap('Add urge');
    await app.see(/^The free app holds 3 active/);
    await app.expectCount('button', 'Add', 0);

    await app.tap('Buy');
    await app.nameItem('Lash out', 'Add');
    await app.tab('Today');
    await app.find('radio', 'Lash out, 3');
  });
};
