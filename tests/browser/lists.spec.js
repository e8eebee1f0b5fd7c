const { expect } = require('@playwright/test');
const { test } = require('../support/browserTest');
const { chainDiary } = require('../support/chainDiaries');
const { dayAt, lastDays, makeCard, makeItem, seededDiary } = require('../support/diaries');

test('far down History few rows are mounted, and Back returns to them', async ({ app, page }) => {
  await app.startWith(seededDiary({ seed: 5, days: 200, kinds: { emotion: 1 } }));
  await app.tab('History');
  await app.scrollToEnd(/^Card of \w+, September 15, 2026/);
  const rows = page.getByLabel(/^Card of/);
  expect(await rows.count()).toBeLessThan(100);
  const inView = () =>
    rows.evaluateAll((all) =>
      all
        .filter((row) => Math.abs(row.getBoundingClientRect().top - 400) < 300)
        .map((row) => row.ariaLabel),
    );

  await app.tap(/^Card of \w+, September 15, 2026/);
  await app.tap('Buy');
  await app.find('button', 'Edit');
  await app.tap('Back');
  await expect(app.text('September 2026')).toBeInViewport();
  await expect(rows.first()).toHaveAccessibleName(/September.*Complete/);

  await app.scrollToEnd(/^Card of \w+, August 15, 2026/);
  await page.waitForTimeout(300);
  const before = await inView();
  await app.tap(before[1]);
  await app.find('button', 'Edit');
  await page.waitForTimeout(300);
  await app.tap('Back');
  await page.waitForTimeout(300);
  expect(await inView()).toEqual(before);
});

test('quick taps on one spot step through months, and move one item or link', async ({
  app,
  page,
}) => {
  const diary = chainDiary({ links: 4 });
  diary.dayCards = lastDays(10, -1).map((offset) => makeCard(dayAt(offset)));
  const urges = ['Suicide', 'Self-harm', 'Binge', 'Spend'];
  diary.items.push(
    ...urges.map((label, sortOrder) => makeItem({ kind: 'urge', label, sortOrder })),
  );
  await app.startWith(diary);
  const quickly = (name, times) => app.doubleTap(name, 'button', { times, gap: 60 });

  await app.tab('History');
  await app.find('button', /^Card of/);
  await page.mouse.move(195, 500);
  await page.mouse.wheel(0, 80);
  await quickly('Previous month', 5);
  await app.see('August 2026');

  await app.tab('Chains');
  await quickly('New chain', 2);
  await app.see('Behavior chain');
  await app.tap('Jan 6, 2027');
  await quickly('Previous month', 5);
  await expect(page.getByRole('dialog')).toContainText('August 2026');
  await app.tap('Cancel');
  await app.tap('Back');
  await app.tap(/^Long night/);
  await quickly('Move link 4 up', 3);
  await app.expectValue('Link 1', 'Step 4');
  await app.tap('Back');
  await app.find('button', /^Long night.*Unsaved changes$/);
  await app.expectCount('button', /^Untitled chain/, 0);

  await app.openItems('Urges');
  await quickly('Archive Suicide', 2);
  await app.see('“Suicide” was archived.');
  await app.expectCount('button', /^Unarchive/, 1);
  await app.tap('Undo');
  await app.expectCount('button', /^Unarchive/, 0);
  await app.tap('Reorder');
  await quickly('Move Spend up', 3);
  await expect(page.getByRole('group', { name: 'On your card' })).toHaveText(
    /Spend.*Suicide.*Self-harm.*Binge/,
  );
});
