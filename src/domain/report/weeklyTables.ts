import { slicesOf } from '../../lib/lists';
import type { ReportDay, ReportSection, Week } from '../../types/report';
import { hasEntry } from './dayCells';
import { titleOf, type Tracked } from './itemNames';
import { WEEK } from './periods';

/** Consecutive 7-day tables from the first date, each with the items and names of its own days. */
export function weeklyTables(
  days: ReportDay[],
  sections: ReportSection[],
  items: Tracked[],
): Week[] {
  if (days.length <= WEEK) return [];
  const itemsById = new Map(items.map((one) => [one.item.id, one]));

  return slicesOf(days, WEEK).map((weekDays, index) => {
    const range = { start: weekDays[0]!.date, end: weekDays.at(-1)!.date };
    const weekSections = sections.map(({ kind, title, caption, rows }) => {
      const weekRows = [];
      for (const row of rows) {
        const cells = row.cells.slice(index * WEEK, (index + 1) * WEEK);
        if (cells.some(hasEntry))
          weekRows.push({ title: titleOf(itemsById.get(row.itemId)!, range), cells });
      }
      return { kind, title, caption, rows: weekRows };
    });
    return {
      ...range,
      days: weekDays,
      sections: weekSections.filter(({ rows }) => rows.length > 0),
    };
  });
}
