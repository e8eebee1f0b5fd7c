const { expect } = require('@playwright/test');
const personal = require('../fixtures/personal-card.json');
const { axeFinds } = require('../support/accessChecks');
const { test } = require('../support/browserTest');
const { makeItem } = require('../support/diaries');
const { faultsAtDoubleSize } = require('../support/largeText');

const THURSDAY = '2027-01-07T17:00:00Z';

/** The card's whole length, and how much of the screen the fixed bars leave to it. */
function measureScroller(inside) {
  let scroller = inside;
  while (getComputedStyle(scroller).overflowY !== 'auto') scroller = scroller.parentElement;
  return { length: scroller.scrollHeight, room: scroller.clientHeight };
}

const measure = (app) => app.control('heading', 'Notes').evaluate(measureScroller);

test.use({ contextOptions: { reducedMotion: 'reduce' } });

test('the starter card is at most 1,300 px, and its first answer moves nothing', async ({
  app,
}) => {
  await app.firstRun();
  await app.find('button', 'Fit it to my card');
  const untouched = await measure(app);
  expect(untouched.length).toBeLessThanOrEqual(1300);
  await app.answer('Anger', 3);
  await app.see('Unsaved changes');
  expect(await measure(app)).toEqual(untouched);
  await app.tap('Fit it to my card');
  await app.find('button', 'Add emotion');
});

test('the personal card’s hard day is at most 1,850 px, with cells a thumb can hit', async ({
  app,
  page,
}) => {
  await app.startWith(personal, { now: THURSDAY });
  await app.openDay('2027-01-02');
  await app.expectStored('Drinking', 'Yes, 7 times');
  expect(await axeFinds(page)).toEqual([]);
  await app.edit();
  expect((await measure(app)).length).toBeLessThanOrEqual(1850);

  await app.tap(/^Rate STOP/);
  await app.find('radiogroup', 'STOP');
  const small = await page
    .getByRole('radio')
    .evaluateAll((cells) =>
      cells
        .filter((cell) => cell.offsetWidth < 40 || cell.offsetHeight < 44)
        .map((cell) => cell.ariaLabel),
    );
  expect(small).toEqual([]);
  expect(await axeFinds(page)).toEqual([]);

  // Another day's card starts at its top, not among the skills.
  await app.tabAgain('Today');
  await app.see('Today, Jan 7');
  await app.find('heading', 'Notes');
  await expect(app.control('heading', 'Emotions')).toBeInViewport();
});

test('at 320 px with 200% text nothing overlaps or breaks, and the bars leave over half the screen', async ({
  app,
  page,
}) => {
  const added = [
    makeItem({ label: 'Overwhelmed, unable to start anything', sortOrder: 9 }),
    makeItem({ kind: 'amount', label: 'Sleep (hours)' }),
  ];
  async function check() {
    expect(await page.evaluate(faultsAtDoubleSize)).toEqual([]);
    expect((await measure(app)).room).toBeGreaterThan(568 / 2);
    await page.evaluate(() => window.restoreTextSize());
  }
  await page.setViewportSize({ width: 320, height: 568 });
  await app.startWith({ ...personal, items: [...personal.items, ...added] }, { now: THURSDAY });
  // At the usual text size, a rating still takes one row.
  const topOf = async (name) => (await app.control('radiogroup', name).boundingBox()).y;
  expect((await topOf('Fear')) - (await topOf('Sadness'))).toBe(48);
  await app.answer('Drinking', 'Yes');
  await app.tap('TIPP', 'checkbox');
  await check();
  await app.tap('All skills');
  await app.tap('Nonjudgmentally', 'checkbox');
  await check();
  await app.type('Notes', 'A note');
  await app.save();
  await check();
  // With Back in it, the top bar is at its fullest.
  await app.openInHistory('January 7');
  await app.find('button', 'Delete');
  await check();
  await app.edit();
  await check();
});
