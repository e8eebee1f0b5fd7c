import { rangeLength, shiftDay } from '../../lib/days';
import type { CardSummary } from '../../types/card';
import type { Day, DayRange, DayStatus } from '../../types/diary';

/** A logged day. Behind Pro it carries its date alone. */
export type ListedDay = CardSummary | { date: Day; status: 'behindPro' };
export type HistoryRow = ListedDay | { date: Day; status: 'gap'; range: DayRange };
export type DayMark = DayStatus | 'behindPro';

/** Newest first, with one row for each run of missing days between two cards. */
export function withGaps(days: ListedDay[]): HistoryRow[] {
  return days.flatMap((day, index): HistoryRow[] => {
    const older = days[index + 1];
    if (!older || rangeLength({ start: older.date, end: day.date }) === 2) return [day];
    const range = { start: shiftDay(older.date, 1), end: shiftDay(day.date, -1) };
    return [day, { date: range.end, status: 'gap', range }];
  });
}

/** Days before the first card and days to come are not missing, so they have no mark. */
export function markOf(
  date: Day,
  listed: ListedDay[],
  firstDay: Day | null,
  today: Day,
): DayMark | null {
  const card = listed.find((day) => day.date === date);
  if (card) return card.status;
  return firstDay !== null && date >= firstDay && date <= today ? 'missing' : null;
}
