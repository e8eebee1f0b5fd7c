const assert = require('node:assert/strict');
const { isDeepStrictEqual } = require('node:util');
const { BrowserApp } = require('./browserApp');
const { rowsOf, seededDiary, seededRandom } = require('./diaries');

const EMOTIONS = [1, 2, 3, 4, 5, 6].map((number) => `emotion ${number}`);
/** With this many, kills that all came early, or all late, were badly timed and prove little. */
const ROUNDS_FOR_BOTH_SIDES = 100;
const LAUNCH = { now: null, zone: 'UTC' };

const today = () => new Date().toISOString().slice(0, 10);
const newApp = async (context, url) => new BrowserApp(await context.newPage(), url);

/** Crashes the page's process, so that no handler runs and nothing is flushed. */
async function killAfter({ page, devtools }, delay) {
  await new Promise((resume) => setTimeout(resume, delay));
  await Promise.race([page.waitForEvent('crash'), devtools.send('Page.crash')]);
  await page.close();
}

/** Presses a button without waiting for it. `seen.done` turns true at the first new success. */
async function press({ page }, button) {
  const seen = { done: false };
  page.on('console', (message) => (seen.done ||= message.text() === 'done'));
  await page.getByRole('button', { name: button, exact: true }).evaluate((control) => {
    const successes = () => [...document.querySelectorAll('[role=status]')];
    const old = successes().map((status) => status.textContent);
    const isNew = ({ textContent }) => textContent && !old.includes(textContent);
    const watch = new MutationObserver(() => {
      if (!successes().some(isNew)) return;
      watch.disconnect();
      console.log('done');
    });
    watch.observe(document.body, { subtree: true, childList: true, characterData: true });
    setTimeout(() => control.click());
  });
  return seen;
}

/** How long a press takes to show its success. Kills are spread over that, and a little past it. */
async function timeOf(app, button) {
  const done = app.page.waitForEvent('console', (message) => message.text() === 'done');
  await press(app, button);
  const started = Date.now();
  await done;
  return 1.2 * (Date.now() - started) + 5;
}

async function fillToday(app, note, value) {
  await app.tab('Today');
  await app.find('button', /^(Edit|Complete)$/);
  if (await app.control('button', 'Edit').isVisible()) await app.edit();
  for (const label of EMOTIONS) await app.answer(label, value);
  await app.type('Notes', note);
}

/**
 * Kills the page during saves and restores by turns, and checks after each that the diary is wholly
 * the old one or wholly the new one. Resolves to how often it was which.
 */
async function killRounds(context, url, { rounds, seed, days }) {
  const random = seededRandom(seed);
  const end = today();
  const kinds = { emotion: 6, urge: 4, target: 2, skill: 27, amount: 1, medication: 1 };
  const diaries = [1, 2].map((offset) => seededDiary({ seed: seed + offset, days, end, kinds }));
  const tally = { save: { old: 0, new: 0, shown: 0 }, restore: { old: 0, new: 0, shown: 0 } };

  let app = await newApp(context, url);
  await app.startWith(diaries[0], LAUNCH);
  await fillToday(app, 'Timed', 0);
  const saveTime = await timeOf(app, 'Complete');
  await app.pickFile(diaries[1]);
  const restoreTime = await timeOf(app, 'Replace my data');
  let before = rowsOf(await app.exportBackup());

  for (let round = 0; round < rounds; round++) {
    const kind = round % 2 ? 'restore' : 'save';
    let seen, expected;
    if (kind === 'save') {
      const [note, value] = [`Round ${round}`, random(6)];
      await fillToday(app, note, value);
      seen = await press(app, 'Complete');
      await killAfter(app, random(saveTime));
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
      const other = diaries.find(({ items }) => !items.some(({ id }) => id === before.items[0].id));
      await app.pickFile(other);
      seen = await press(app, 'Replace my data');
      await killAfter(app, random(restoreTime));
      expected = () => rowsOf(other);
    }

    app = await newApp(context, url);
    await app.launch(LAUNCH);
    const after = rowsOf(await app.exportBackup());
    const isNew = isDeepStrictEqual(after, expected(after));
    const isWhole = isNew || isDeepStrictEqual(after, before);
    assert.ok(isWhole, `Round ${round}: a ${kind} was left half done`);
    assert.ok(isNew || !seen.done, `Round ${round}: a ${kind} that showed as done was lost`);
    tally[kind][isNew ? 'new' : 'old'] += 1;
    tally[kind].shown += seen.done ? 1 : 0;
    before = after;
  }
  await app.page.close();
  if (rounds >= ROUNDS_FOR_BOTH_SIDES) {
    for (const [kind, counts] of Object.entries(tally))
      assert.ok(counts.old > 0 && counts.new > 0, `The kills did not span a whole ${kind}`);
  }
  return tally;
}

module.exports = { killRounds, killAfter, newApp, today, LAUNCH };
