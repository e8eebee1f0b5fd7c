const sample = require('../fixtures/four-weeks.json');
const { dayAt, TODAY } = require('../support/diaries');

module.exports = (test) => {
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
};
