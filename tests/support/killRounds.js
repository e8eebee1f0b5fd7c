const assert = require('node:assert/strict');
const { isDeepStrictEqual } = require('node:util');
const { BrowserApp } = require('./browserApp');
const { rowsOf, seededDiary, seededRandom } = require('./diaries');

const ZONE = 'UTC';
const EMOTIONS = [1, 2, 3, 4, 5, 6].map((number) => `emotion ${number}`);

async function open(context, url) {
  const app = new BrowserApp(await context.newPage(), url);
  await app.launch({ now: null, zone: ZONE });
  return app;
}

/** Presses a button, crashes the page `delay` ms later, and says whether `doneText` had shown. */
async function pressAndKill({ page, devtools }, button, doneText, delay) {
  let wasDone = false;
  page.on('console', (message) => (wasDone ||= message.text() === 'done'));
  await page.getByRole('button', { name: button, exact: true }).evaluate((control, text) => {
    const watch = new MutationObserver(
      () => document.body.textContent.includes(text) && console.log('done'),
    );
    watch.observe(document.body, { subtree: true, childList: true, characterData: true });
    setTimeout(() => control.click());
  }, doneText);
  await new Promise((resume) => setTimeout(resume, delay));
  await Promise.race([page.waitForEvent('crash'), devtools.send('Page.crash')]);
  await page.close();
  return wasDone;
}

/**
 * Kills the page during saves and restores by turns, and checks after each that the diary is wholly
 * the old one or wholly the new one. Resolves to how often it was which.
 */
async function killRounds(context, url, { rounds, seed, days }) {
  const random = seededRandom(seed);
  const end = new Date().toISOString().slice(0, 10);

  const diaries = [1, 2].map((offset) => seededDiary({ seed: seed + offset, days, end }));
  const tally = { save: { old: 0, new: 0 }, restore: { old: 0, new: 0 } };

  let app = await open(context, url);
  await app.tap('I understand');
  await app.restore(diaries[0]);
  await app.pickFile(diaries[1]);
  await app.tap('Replace my data');
  const started = Date.now();
  await app.text(/^Restored/).waitFor();
  const restoreTime = Date.now() - started;
  let before = rowsOf(await app.exportBackup());

  for (let round = 0; round < rounds; round++) {
    const kind = round % 2 ? 'restore' : 'save';
    let wasDone, expected;
    if (kind === 'save') {
      const [note, value] = [`Round ${round}`, random(6)];
      await app.tab('Today');
      for (const label of EMOTIONS) await app.answer(label, value);
      await app.type('Notes', note);
      wasDone = await pressAndKill(app, 'Complete', 'Saved', random(30));
      expected = (after) => ({
        ...before,
        dayCards: before.dayCards.map((card, index) =>
          card.date === end
            ? { ...card, note, status: 'complete', updatedAt: after.dayCards[index].updatedAt }
            : card,
        ),
        entries: before.entries.map((entry) =>
          entry.date === end && entry.kindSnapshot === 'emotion' ? { ...entry, value } : entry,
        ),
      });
    } else {
      const other = diaries.find(
        (diary) => !diary.items.some(({ id }) => id === before.items[0].id),
      );
      await app.pickFile(other);
      wasDone = await pressAndKill(app, 'Replace my data', 'Restored ', random(restoreTime));
      expected = () => rowsOf(other);
    }

    app = await open(context, url);
    const after = rowsOf(await app.exportBackup());
    const isNew = isDeepStrictEqual(after, expected(after));
    assert.ok(
      isNew || isDeepStrictEqual(after, before),
      `Round ${round}: a ${kind} was left half done`,
    );
    assert.ok(isNew || !wasDone, `Round ${round}: a ${kind} that showed as done was lost`);
    tally[kind][isNew ? 'new' : 'old'] += 1;
    before = after;
  }
  return tally;
}

module.exports = { killRounds };
