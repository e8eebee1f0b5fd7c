import { slicesOf } from '../../lib/lists';
import type { ReportDay, ReportSection, Week } from '../../types/report';
import { titleOf, type Tracked } from './itemNames';
import { entriesIn, WEEK } from './periods';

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
    const weekSections = sections.map(({ kind, title, caption, rows }) => ({
      kind,
      title,
      caption,
      rows: rows.flatMap(({ itemId, cells }) => {
        const one = itemsById.get(itemId)!;
        const entries = entriesIn(range, one.entries);
        if (entries.length === 0) return [];
        return {
          title: titleOf(one, entries),
          cells: cells.slice(index * WEEK, (index + 1) * WEEK),
        };
      }),
    }));
    return {
      ...range,
      days: weekDays,
      sections: weekSections.filter(({ rows }) => rows.length > 0),
    };
  });
}
