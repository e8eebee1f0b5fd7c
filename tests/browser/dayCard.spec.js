const { expect } = require('@playwright/test');
const { BrowserApp } = require('../support/browserApp');
const { test } = require('../support/browserTest');
const { angerDiary, seededDiary } = require('../support/diaries');

test('a quiet day is complete in 9 taps', async ({ app, page }) => {
  await app.firstRun();
  await app.addItem('medication', 'Sertraline');
  await page.evaluate(() => {
    window.taps = 0;
    addEventListener('pointerdown', () => (window.taps += 1), true);
  });

  await app.answer('Sadness', 2);
  await app.answer('Joy', 3);
  await app.tap('Rest are 0, Emotions');
  await app.tap('Rest are 0, Urges');
  await app.tap('Rest are No, Target behaviors');
  await app.tap('Wise Mind', 'checkbox');
  await app.tap('TIPP', 'checkbox');
  await app.answer('Sertraline', 'Yes');
  await app.save();
  expect(await page.evaluate(() => window.taps)).toBe(9);

  await app.openInHistory('January 6');
  const rows = await page
    .getByRole('listitem')
    .evaluateAll((all) => all.map((row) => row.ariaLabel));
  expect(rows.join(', ')).toBe(
    'Anger: 0, Sadness: 2, Fear: 0, Shame: 0, Guilt: 0, Joy: 3, Suicide: 0, Self-harm: 0, Substance use: 0, Quit therapy: 0, Self-harm: No, Substance use: No, Wise Mind: Used, TIPP: Used, Sertraline: Yes',
  );
});

test('Undo takes back the fill and spares a 0 that was tapped', async ({ app }) => {
  await app.firstRun();
  await app.answer('Anger', 0);
  await app.tap('Rest are 0, Emotions');
  await app.answer('Joy', 2);
  await app.tap('Undo, Emotions');
  await app.expectCount('radio', /./, 2, { checked: true });
  await app.expectAnswer('Anger', 0);
  await app.tap('Clear Anger');
  await app.tap('Clear Joy');
  await app.dontSee('Unsaved changes');
});

test('a card can be filled in with the keyboard alone', async ({ app, page }) => {
  const press = async (...keys) => {
    for (const key of keys) await page.keyboard.press(key);
  };
  await app.firstRun();
  await app.control('radio', /^Anger, 0/).focus();
  await press('ArrowRight', 'ArrowRight', 'Tab', 'Tab');
  await expect(app.control('radio', /^Fear, 0/)).toBeFocused();
  await press('Space');
  await app.expectAnswer('Anger', 2);
  await app.expectAnswer('Fear', 0);

  await app.control('button', 'Crisis help').focus();
  await press('Enter');
  await expect(page.getByRole('dialog')).toBeFocused();
  await press('Tab');
  await expect(page.getByRole('dialog').locator(':focus')).toHaveCount(1);
  await press('Escape');
  await expect(app.control('button', 'Crisis help')).toBeFocused();
});

test('the 40th line of a note stays in view when a keyboard takes half the screen', async ({
  app,
  page,
}) => {
  await app.firstRun();
  await page.setViewportSize({ width: 390, height: 460 });
  await app.field('Notes').pressSequentially('a\n'.repeat(39) + 'last');
  const note = await app.field('Notes').boundingBox();
  const bar = await app.control('button', 'Discard').boundingBox();
  // The field's own padding lies under its last line.
  expect(note.y + note.height - 16).toBeLessThanOrEqual(bar.y);
  expect(note.y + note.height).toBeGreaterThan(100);
});

test('a second tab waits, and carries on when the first closes', async ({ app, page, context }) => {
  await context.addInitScript(() => {
    navigator.storage.persist = async () => (window.askedToPersist = true);
  });
  await app.firstRun({ now: null });
  await page.waitForFunction(() => window.askedToPersist);
  await app.answer('Anger', 3);
  await app.save();

  const second = new BrowserApp(await context.newPage(), app.url);
  await second.launch({ now: null });
  await second.see('The diary is open elsewhere');
  await page.close();
  await second.expectAnswer('Anger', 3);
});

test('the chart draws a point for each answer and no line across a gap', async ({ app, page }) => {
  await app.startWith(angerDiary({ '-4': 2, '-3': 4, '-1': 0, 0: null }), { pro: true });
  await app.tab('Reports');
  await app.tap('7 days', 'radio');
  const chart = page.getByRole('img', { name: /^Anger by day\. Jan 2/ });
  await expect(chart.locator('circle')).toHaveCount(3);
  const drawn = await chart.locator('path').evaluateAll((paths) =>
    paths
      .filter((path) => path.getAttribute('stroke') === '#A29BFE')
      .map((path) => path.getBBox().width)
      .filter(Boolean),
  );
  const [first, second] = await chart
    .locator('circle')
    .evaluateAll((points) => points.map((point) => point.cx.baseVal.value));
  expect(drawn).toEqual([expect.closeTo(second - first, 0)]);
});

test('History keeps a bounded number of rows mounted while it scrolls', async ({ app, page }) => {
  await app.startWith(seededDiary({ seed: 5, days: 200, kinds: { emotion: 1 } }), { pro: true });
  await app.tab('History');
  await app.scrollToEnd(/^Card of \w+, August 1\d, 2026/);
  expect(await page.getByLabel(/^Card of/).count()).toBeLessThan(100);
});

test('Crisis help opens even when the code for its sheet never arrives', async ({ app, page }) => {
  await page.route('**/Sheet-*.js', (route) => route.abort());
  await app.launch();
  await app.see(/^Part of the app did not load/);
  await app.tap('Crisis help');
  await app.find('button', 'Call 988');
});
