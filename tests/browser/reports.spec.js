const { expect } = require('@playwright/test');
const personal = require('../fixtures/personal-card.json');
const { axeFinds } = require('../support/accessChecks');
const { test } = require('../support/browserTest');
const { angerDiary } = require('../support/diaries');

const THURSDAY = '2027-01-07T17:00:00Z';
const TOPIC = 'Saturday night, and whether to stay in the statistics class.';

/** The height and the number of elements of what scrolls on the tab. */
function measureTab(app) {
  return app.control('heading', 'Reports').evaluate((part) => {
    while (getComputedStyle(part).overflowY !== 'auto') part = part.parentElement;
    return { height: part.scrollHeight, elements: part.querySelectorAll('*').length };
  });
}

test('a week fits 2,200 px, and next time sharing it takes three taps', async ({ app, page }) => {
  await app.startWith(personal, { pro: true, now: THURSDAY });
  await app.tab('Reports');
  await app.type('To talk about', TOPIC);
  await app.nameReport('J.R.');
  async function expectShort(dates) {
    await app.see(dates);
    expect((await measureTab(app)).height, dates).toBeLessThanOrEqual(2200);
  }
  await expectShort('Jan 4 – Jan 7');
  await app.choosePeriod('7 days');
  await expectShort('Jan 1 – Jan 7');
  await app.choosePeriod('Since last session');
  await app.tap('Thursday', 'radio');
  await expectShort('Dec 31 – Jan 6');

  await app.relaunch();
  await app.tab('Reports');
  await app.tap('Preview');
  const shared = await app.printedHtml(() => app.tap('Share PDF'));
  for (const words of ['J.R.', TOPIC, 'Dec 31, 2026 – Jan 6, 2027'])
    expect(shared).toContain(words);

  await app.tap('Back');
  const week = await measureTab(app);
  await app.customRange('2026-10-10', '2027-01-07');
  await app.see('Oct 10 – Jan 7');
  expect((await measureTab(app)).elements).toBeLessThan(week.elements * 1.25);
  await app.openRow('Suicide');
  expect(await axeFinds(page)).toEqual([]);
});

test('a chart of 3, 4, 3 has an axis of 0 to 5, and a gap is not a 0', async ({ app, page }) => {
  await app.startWith(angerDiary({ '-6': 3, '-5': 4, '-4': 3, '-1': null, 0: 0 }), { pro: true });
  await app.customRange('2026-12-31', '2027-01-02');
  await app.see('Dec 31 – Jan 2');
  await app.openRow('Anger');
  const chart = page.getByRole('img', { name: /^Anger by day/ });
  await expect(chart).toHaveText(/^[^\d]+543210Thu/);

  await app.choosePeriod('7 days');
  await expect(chart).toContainText('Wed');
  const middleOf = ({ x, width }) => x + width / 2;
  const bars = await chart.locator('div').evaluateAll((parts) =>
    parts
      .filter((part) => getComputedStyle(part).backgroundColor.startsWith('rgb('))
      .map((part) => part.getBoundingClientRect().toJSON())
      .filter(({ width, height }) => width > 0 && width < 30 && height > 0),
  );
  expect(bars.map(({ height }) => Math.round(height / 24))).toEqual([3, 4, 3, 0]);
  const underLast = await chart.getByText(/^Wed/).boundingBox();
  expect(Math.abs(middleOf(bars[3]) - middleOf(underLast))).toBeLessThan(1);
});
