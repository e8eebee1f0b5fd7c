const { buildReport } = require('../../src/domain/report/buildReport');
const { TODAY } = require('./diaries');

/** The report of a backup, without a database. */
function reportOf(backup, range, today = TODAY) {
  const byDate = (rows) => [...rows].sort((a, b) => a.date.localeCompare(b.date));
  return buildReport({
    range,
    today,
    firstDay: byDate(backup.dayCards)[0]?.date ?? null,
    items: backup.items,
    dayCards: backup.dayCards,
    entries: byDate(backup.entries).map((entry) => ({ amount: null, ...entry })),
    chains: backup.chains.map((chain) => ({
      ...chain,
      links: backup.chainLinks.filter((link) => link.chainId === chain.id),
    })),
  });
}

module.exports = { reportOf };
