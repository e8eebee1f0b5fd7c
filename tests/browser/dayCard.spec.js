const { expect } = require('@playwright/test');
const initSqlJs = require('sql.js');
const personal = require('../fixtures/personal-card.json');
const { BrowserApp } = require('../support/browserApp');
const { test } = require('../support/browserTest');
const { angerDiary, makeBackup, TODAY } = require('../support/diaries');
const { seededDevice } = require('../support/seededDevice');

const THURSDAY = '2027-01-07T17:00:00Z';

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

  const rows = await page
    .getByRole('listitem')
    .evaluateAll((all) => all.map((row) => row.ariaLabel));
  expect(rows.join(', ')).toBe(
    'Anger: 0, Sadness: 2, Fear: 0, Shame: 0, Guilt: 0, Joy: 3, Suicide: 0, Self-harm: 0, Substance use: 0, Quit therapy: 0, Self-harm: No, Substance use: No, Wise Mind: Used, TIPP: Used, Sertraline: Yes',
  );
});

test('an answer is painted before the app takes it, and nothing overtakes it', async ({
  app,
  page,
}) => {
  // A faked clock would run a frame and the timer after it as one.
  await app.startWith(angerDiary({}), { now: null });
  const statusAtPaint = await app.control('radio', 'Anger, 1').evaluate(async (radio) => {
    radio.click();
    await new Promise(requestAnimationFrame);
    return [radio.ariaChecked, document.body.innerText.includes('Unsaved changes')];
  });
  expect(statusAtPaint).toEqual(['true', false]);
  await app.tap('Clear Anger');
  await app.find('radio', 'Anger, 1', { checked: false });

  await app.stopPainting();
  await app.control('radio', 'Anger, 2').dispatchEvent('click');
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  await app.relaunch();
  await app.expectAnswer('Anger', 2);

  await app.stopPainting();
  await app.control('radio', 'Anger, 3').dispatchEvent('click');
  await app.control('radio', 'Anger, 4').dispatchEvent('click');
  await app.control('button', 'Complete').dispatchEvent('click');
  await app.expectStored('Anger', '4');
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

  // No key is lost to a selection that the focus makes late.
  await app.answer('Self-harm', 'Yes');
  await app.field('Self-harm count').evaluate((field) => {
    field.focus();
    document.execCommand('insertText', false, '1');
  });
  await page.waitForTimeout(50);
  await press('2');
  await app.expectValue('Self-harm count', '12');

  await app.control('button', 'Crisis help').focus();
  await press('Enter');
  await expect(page.getByRole('dialog')).toBeFocused();
  await press('Tab');
  await expect(page.getByRole('dialog').locator(':focus')).toHaveCount(1);
  await press('Escape');
  await expect(app.control('button', 'Crisis help')).toBeFocused();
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
  await second.expectStored('Anger', '3');
});

test('a double tap on the card is one action, and a stepper still repeats', async ({
  app,
  page,
}) => {
  await app.startWith(personal, { now: THURSDAY });
  await app.answer('Sadness', 0);
  await app.doubleTap('Rest are 0, Emotions');
  await app.expectCount('radio', /./, 7, { checked: true });
  await app.tap('Undo, Emotions');
  await app.expectCount('radio', /./, 1, { checked: true });

  await app.doubleTap('Drinking, Yes', 'radio');
  await app.doubleTap('Drinking, one more', 'button', { times: 3 });
  await app.expectValue('Drinking count', '3');
  await app.doubleTap('TIPP', 'checkbox');
  await app.find('checkbox', 'TIPP', { checked: true });
  await app.doubleTap('Complete');
  await app.expectStored('Drinking', 'Yes, 3 times');

  // The picker's day lies over a scale of the card that it opens.
  await app.tap('Choose a date');
  await app.doubleTap('Sunday, January 3, 2027');
  await app.see('No card yet');
  await app.expectCount('radio', /./, 0, { checked: true });

  await app.openDay('2027-01-06');
  await app.type('Notes', 'Not saved');
  await app.openInHistory('January 6');
  await app.doubleTap('Edit');
  await app.see('Unsaved changes');
  await expect(page.getByText('This card is complete')).toHaveCount(0);
});

test('each paragraph of a note runs its own way on the read-only card', async ({ app }) => {
  await app.startWith(angerDiary({}));
  await app.type('Notes', 'A hard day\nהיום היה קשה!');
  await app.save();
  await expect(app.text('A hard day')).toHaveCSS('direction', 'ltr');
  await expect(app.text('היום היה קשה!')).toHaveCSS('direction', 'rtl');
});

test('a million characters that release 1 left unsaved are not laid out, nor dropped unasked', async ({
  app,
  page,
}) => {
  const diary = makeBackup({ settings: { analyticsOptOut: false } });
  const { bytes } = await seededDevice(diary, { format: 1 });
  const database = new (await initSqlJs()).Database(bytes);
  const form = { answers: {}, note: `My words. ${'x'.repeat(1_000_000)} And more.` };
  database.run("INSERT INTO unsaved_work VALUES ('card', ?, ?)", [TODAY, JSON.stringify(form)]);
  await app.putOnDevice({ bytes: Buffer.from(database.export()), secrets: {} });
  await app.launch();

  await app.see(/^This note has 1,000,020 characters/);
  expect((await page.locator('#root').innerHTML()).length).toBeLessThan(100_000);
  await app.tap('Keep the start and the end');
  await app.tap('Remove the middle');
  await app.expectValue('Notes', /^My words\. x+\n…\nx+ And more\.$/);
  await app.save();
});
