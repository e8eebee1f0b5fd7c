const assert = require('node:assert/strict');
const initSqlJs = require('sql.js');
const { expect } = require('@playwright/test');
const { rowsOf, seededDiary, seededRandom } = require('./diaries');
const { killAfter, LAUNCH, newApp, today } = require('./killRounds');
const { seededDevice } = require('./seededDevice');

const UNSAVED_NOTE = 'Typed before the update';

async function format1File(diary) {
  const without = (rows, ...fields) =>
    rows.map((row) => Object.fromEntries(Object.entries(row).filter(([f]) => !fields.includes(f))));
  const tables = {
    ...diary,
    items: without(diary.items, 'archivedOn', 'replacesItemId'),
    entries: without(diary.entries, 'amount'),
    settings: { analyticsOptOut: false },
  };
  const { bytes } = await seededDevice(tables, { format: 1 });
  const database = new (await initSqlJs()).Database(bytes);
  const form = JSON.stringify({ answers: {}, note: UNSAVED_NOTE });
  database.run("INSERT INTO unsaved_work VALUES ('card', ?, ?)", [today(), form]);
  return Buffer.from(database.export());
}

/** Runs in the page: logs when the first transaction goes to SQLite's worker, and when it is over. */
function logMigration() {
  const { postMessage } = Worker.prototype;
  let last = '';
  Worker.prototype.postMessage = function (message) {
    if (last === 'COMMIT') console.log('migrated');
    last = message.data?.source ?? '';
    if (last.startsWith('BEGIN')) console.log('migrating');
    postMessage.call(this, message);
  };
}

const logged = ({ page }, text) => page.waitForEvent('console', (line) => line.text() === text);

/** What the kill left in the browser's files. Each starts with a 4,096-byte header that has its name. */
async function stateOnDisk({ page, url }) {
  await page.goto(`${url}metadata.json`);
  return page.evaluate(async () => {
    const root = await navigator.storage.getDirectory();
    const files = {};
    for await (const handle of (await root.getDirectoryHandle('expo-sqlite')).values()) {
      const file = await handle.getFile();
      files[(await file.slice(0, 512).text()).split('\0')[0]] = file.slice(4096);
    }
    const format = new DataView(await files['/diary.db'].slice(60, 64).arrayBuffer()).getUint32(0);
    if (!files['/diary.db-journal']) return format === 1 ? 'untouched' : 'migrated';
    return format === 1 ? 'journalBegun' : 'halfWritten';
  });
}

/**
 * Kills the page while it brings a format 1 diary up to date, and checks that the next launch has
 * every row and the unsaved note. Resolves to how often the kill left the file in which state.
 */
async function migrationKills(context, url, { rounds, seed, days }) {
  const random = seededRandom(seed);
  const diary = seededDiary({ seed, days, end: today() });
  const bytes = await format1File(diary);
  const tally = { untouched: 0, journalBegun: 0, halfWritten: 0, migrated: 0 };

  async function startMigration() {
    const app = await newApp(context, url);
    // The last page's worker may hold the files a moment longer.
    await expect(() => app.putOnDevice({ bytes })).toPass({ intervals: [50] });
    await app.page.addInitScript(logMigration);
    const started = logged(app, 'migrating');
    const launched = app.launch(LAUNCH);
    await started;
    return { app, launched };
  }

  const timed = await startMigration();
  const started = Date.now();
  await Promise.all([logged(timed.app, 'migrated'), timed.launched]);
  const migrationTime = 1.2 * (Date.now() - started);
  await timed.app.page.close();

  for (let round = 0; round < rounds; round++) {
    const killed = await startMigration();
    await Promise.all([
      killAfter(killed.app, random(migrationTime)),
      Promise.allSettled([killed.launched]),
    ]);

    const app = await newApp(context, url);
    tally[await stateOnDisk(app)] += 1;
    await app.launch(LAUNCH);
    await app.expectValue('Notes', UNSAVED_NOTE);
    assert.deepEqual(rowsOf(await app.exportBackup()), rowsOf(diary), `Round ${round} lost rows`);
    await app.page.close();
  }
  return tally;
}

module.exports = { migrationKills };
