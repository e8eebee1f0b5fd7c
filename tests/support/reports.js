const { buildReport } = require('../../src/domain/report/buildReport');
const { reportDocument } = require('../../src/domain/report/html/reportDocument');
const { dayAt, makeBackup, makeCard, makeEntry, makeItem, TODAY } = require('./diaries');

const byDate = (rows) => [...rows].sort((a, b) => a.date.localeCompare(b.date));

function inFormat2({ items, entries }) {
  return {
    items: items.map((item) => ({ archivedOn: null, replacesItemId: null, ...item })),
    entries: entries.map((entry) => ({ amount: null, ...entry })),
  };
}

/** The report of a backup, without a database. */
function reportOf(backup, range, today = TODAY, { isCustom = false } = {}) {
  const { items, entries } = backup.schemaVersion === 1 ? inFormat2(backup) : backup;
  return buildReport({
    range,
    today,
    isCustom,
    firstDay: byDate(backup.dayCards)[0]?.date ?? null,
    items,
    dayCards: backup.dayCards,
    entries: byDate(entries),
    chains: backup.chains.map((chain) => ({
      ...chain,
      links: backup.chainLinks.filter((link) => link.chainId === chain.id),
    })),
  });
}

function daysEnding(count, end = TODAY) {
  return { start: dayAt(1 - count, end), end };
}

function htmlOf(report, options = {}) {
  const usual = { name: '', topic: '', includeNotes: true, includeChains: false };
  return reportDocument(report, { ...usual, ...options }).html;
}

/** From `[item, answers]` pairs. Answers end today; null is no entry, and `{}` one left blank. */
function diaryOf(...pairs) {
  const items = pairs.map(([item]) => makeItem(item));
  const entries = pairs.flatMap(([, answers], index) =>
    answers.flatMap((answer, day) =>
      answer ? makeEntry(dayAt(day + 1 - answers.length), items[index], answer) : [],
    ),
  );
  const dates = new Set(entries.map((entry) => entry.date));
  return makeBackup({ items, entries, dayCards: [...dates].map((date) => makeCard(date)) });
}

const rowsIn = ({ sections }) => sections.flatMap((section) => section.rows);

module.exports = { daysEnding, diaryOf, htmlOf, reportOf, rowsIn };
