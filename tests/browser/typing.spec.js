const { expect } = require('@playwright/test');
const { test } = require('../support/browserTest');
const { angerDiary } = require('../support/diaries');

test('a key is painted before the app takes it, and nothing overtakes it', async ({
  app,
  page,
}) => {
  const note = app.field('Notes');
  async function enter(text) {
    await note.focus();
    await page.keyboard.insertText(text);
  }
  // A faked clock would run a frame and the timer after it as one.
  await app.startWith(angerDiary({}), { now: null });

  const statusAtPaint = await note.evaluate(async (field) => {
    field.focus();
    document.execCommand('insertText', false, 'Hard');
    await new Promise(requestAnimationFrame);
    return [field.value, document.body.innerText.includes('Unsaved changes')];
  });
  expect(statusAtPaint).toEqual(['Hard', false]);
  await app.see('Unsaved changes');

  // The second refusal changes nothing in the field's own state.
  for (const paste of ['x', 'y']) {
    await enter(paste.repeat(20_000));
    await app.see(/^That was not added/);
    await app.expectValue('Notes', 'Hard');
  }

  await app.stopPainting();
  await enter(' day');
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  await app.relaunch();
  await app.expectValue('Notes', 'Hard day');

  await app.stopPainting();
  await enter('!');
  await app.control('button', 'Complete').dispatchEvent('click');
  await app.find('button', 'Edit');
  await app.see('Hard day!');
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

test('typing in the middle of the topic leaves the cursor there, and Escape keeps it', async ({
  app,
  page,
}) => {
  async function insert(words) {
    await app.field('To talk about').evaluate((field) => {
      field.focus();
      field.setSelectionRange(4, 4);
    });
    await page.keyboard.type(words, { delay: 15 });
  }
  await app.startWith(angerDiary({ 0: 2 }));
  await app.tap('Add something to talk about');
  await app.type('To talk about', 'The class');
  await insert('statistics ');
  await page.keyboard.press('Escape');
  await app.see('Added to your next report.');
  await app.tab('Reports');
  await insert('late ');
  await app.expectValue('To talk about', 'The late statistics class');
});
