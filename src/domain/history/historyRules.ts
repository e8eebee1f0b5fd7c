import { rangeWithYear, shortRange, shortWeekday } from '../../lib/dayLabels';
import { rangeLength, shiftDay } from '../../lib/days';
import { counted } from '../../lib/text';
import type { Day, DayRange, DayStatus, SaveStatus } from '../../types/diary';

/** A logged day. Behind Pro it carries its date alone. */
export type ListedDay =
  | { date: Day; status: SaveStatus; actedOn: string[]; noteExcerpt: string }
  | { date: Day; status: 'behindPro' };
type HistoryRow = ListedDay | { date: Day; status: 'gap'; range: DayRange };
export type DayMark = DayStatus | 'behindPro';

/** The cards of one month and of the time before it. */
export interface Listing {
  month: DayRange;
  /** Newest first. */
  days: ListedDay[];
  /** The first card that is too new to be listed. */
  nextCardDay: Day | null;
  loggedSpan: DayRange | null;
}

/** Newest first, with one row for each run of missing days. Today is not over, so it is in none. */
export function historyRows({ month, days, nextCardDay }: Listing, today: Day): HistoryRow[] {
  return days.flatMap((day, index): HistoryRow[] => {
    const next = days[index - 1]?.date ?? nextCardDay ?? today;
    const range = { start: shiftDay(day.date, 1), end: shiftDay(next < today ? next : today, -1) };
    if (range.start > range.end || range.start > month.end) return [day];
    return [{ date: range.end, status: 'gap', range }, day];
  });
}

export function gapWords(range: DayRange, today: Day): string {
  const isThisYear = range.start.slice(0, 4) === today.slice(0, 4);
  const dates = isThisYear ? shortRange(range) : rangeWithYear(range);
  if (range.start === range.end) return `No card: ${shortWeekday(range.start)}, ${dates}`;
  return `No cards for ${counted(rangeLength(range), 'day')}: ${dates}`;
}

/** Days before the first card and days to come are not missing, so they have no mark. */
export function markOf(date: Day, { days, loggedSpan }: Listing, today: Day): DayMark | null {
  const card = days.find((day) => day.date === date);
  if (card) return card.status;
  return loggedSpan !== null && date >= loggedSpan.start && date <= today ? 'missing' : null;
}
