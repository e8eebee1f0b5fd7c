const sample = require('../fixtures/four-weeks.json');
const { angerDiary, dayAt, TODAY } = require('../support/diaries');

module.exports = (test) => {
  test('check 4: 30 days needs Pro, and this week still previews', async (app, expect) => {
    await app.startWith(sample);
    await app.choosePeriod('30 days');
    await app.find('button', 'Buy');
    await app.tap('Not now');

    await app.find('radio', 'This week', { checked: true });
    const text = await app.printedText();
    expect(text).toContain('Jan 4 – Jan 6, 2027');
    expect(text).toContain('3 logged');
  });

  test('check 5: 14 days shows 10 logged, 4 missing and the deltas', async (app) => {
    await app.startWith(sample, { pro: true });
    await app.choosePeriod('14 days');
    await app.see('10 logged (2 drafts), 4 missing');
    await app.see(/^Previous period, Dec 10 – Dec 23, 2026: 12 logged.*logged −2, missing \+2/);
    await app.expectFigure('Sadness', 'average 2.2 over 9 answered days. Change: up 0.4');
    await app.see('+0.4');
  });

  test('check 7: 91 days disable Preview and name the limit', async (app) => {
    await app.startWith(angerDiary({}), { pro: true });
    await app.customRange(dayAt(-90), TODAY);
    await app.see(/91 days, over the 90-day limit/);
    await app.find('button', 'Preview', { disabled: true });

    await app.type('Start date', dayAt(-89));
    await app.find('button', 'Preview', { disabled: false });
    await app.see(/^0 logged, 90 missing/);
  });
};
