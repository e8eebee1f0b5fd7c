const sample = require('../fixtures/four-weeks.json');
const { dayAt, everyDay, TODAY } = require('../support/diaries');

module.exports = (test) => {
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
  });
};
