const { buildReport } = require('../../src/domain/report/buildReport');
const { TODAY } = require('./diaries');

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

module.exports = { reportOf };
