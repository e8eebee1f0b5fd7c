import { groupBy, slicesOf } from '../../lib/lists';
import { ITEM_KINDS, type Day, type DayCard, type Entry, type Item } from '../../types/diary';
import type { Week, WeekCell, WeekDay, WeekRow } from '../../types/report';
import { UNANSWERED } from '../card/answerRules';

const DAYS_PER_TABLE = 7;

function weekRows(days: WeekDay[], items: Item[], entries: Entry[]): WeekRow[] {
  const entriesByItem = groupBy(entries, (entry) => entry.itemId);
  return items.flatMap(({ id, kind }) => {
    const itemEntries = entriesByItem.get(id) ?? [];
    const byDate = new Map(itemEntries.map((entry) => [entry.date, entry]));
    const labels = new Set(itemEntries.map((entry) => entry.labelSnapshot));

    return [...labels].map((label) => {
      const cells = days.map(({ date, status }): WeekCell => {
        if (status === 'missing') return 'missingDay';
        const entry = byDate.get(date);
        if (entry) return entry.labelSnapshot === label ? entry : 'notOnCard';
        // Unchecked skills are not stored, so no entry means unchecked.
        return kind === 'skill' ? UNANSWERED : 'notOnCard';
      });
      return { kind, label, cells };
    });
  });
}

/** Consecutive 7-day tables from the first date. A renamed item has a row for each label. */
export function weeklyTables(
  dates: Day[],
  items: Item[],
  cards: Map<Day, DayCard>,
  shownEntries: Entry[],
): Week[] {
  const inCardOrder = ITEM_KINDS.flatMap((kind) => items.filter((item) => item.kind === kind));
  const entriesByDate = groupBy(shownEntries, (entry) => entry.date);

  return slicesOf(dates, DAYS_PER_TABLE).map((weekDates) => {
    const days = weekDates.map((date): WeekDay => {
      const card = cards.get(date);
      return { date, status: card?.status ?? 'missing', note: card?.note ?? '' };
    });
    const entries = weekDates.flatMap((date) => entriesByDate.get(date) ?? []);
    return {
      start: weekDates[0]!,
      end: weekDates[weekDates.length - 1]!,
      days,
      rows: weekRows(days, inCardOrder, entries),
    };
  });
}
