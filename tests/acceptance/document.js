const sample = require('../fixtures/four-weeks.json');
const { dayAt, everyDay, TODAY } = require('../support/diaries');

module.exports = (test) => {
  test('check 6: 20 days print as tables of 7, 7 and 6', async (app, expect) => {
    await app.startWith(everyDay(25), { pro: true });
    await app.customRange(dayAt(-19), TODAY);
    const tables = (await app.printedText()).split('Day by day').slice(1);
    const titles = tables.map((table) => table.match(/^\s*(.*?, 202\d(?: – .*?, 202\d)?)/)[1]);
    expect(titles).toEqual([
      'Dec 18 – Dec 24, 2026',
      'Dec 25 – Dec 31, 2026',
      'Jan 1 – Jan 6, 2027',
    ]);
    expect(tables.map((table) => table.match(/(Mon|Tue|Wed|Thu|Fri|Sat|Sun) \d+/g))).toEqual([
      ['Fri 18', 'Sat 19', 'Sun 20', 'Mon 21', 'Tue 22', 'Wed 23', 'Thu 24'],
      ['Fri 25', 'Sat 26', 'Sun 27', 'Mon 28', 'Tue 29', 'Wed 30', 'Thu 31'],
      ['Fri 1', 'Sat 2', 'Sun 3', 'Mon 4', 'Tue 5', 'Wed 6'],
    ]);
  });

  test('check 8: a chain is printed only when included, links in order', async (app, expect) => {
    await app.startWith(sample);
    await app.tab('Reports');
    expect(await app.printedText()).not.toMatch(/Drank after|Tight chest|Behavior chains/);

    await app.includeChains();
    const text = await app.printedText();
    expect(text).toContain('Drank after the phone call');
    expect(text).toMatch(
      /I always ruin things .*Tight chest, hot face Change point .*Walked to the shop/,
    );
    expect(text).not.toMatch(/Skipped group|Shouted at work|before the interview/);
  });
};
