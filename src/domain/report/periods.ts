import { dayList, monthAndDay, weekdayAndDay } from '../../lib/dayLabels';
import { daysIn, shiftDay } from '../../lib/days';
import { counted } from '../../lib/text';
import type { Day, DayRange, Entry } from '../../types/diary';
import type { Coverage, ReportDay, ReportRequest, ReportSource } from '../../types/report';
import { signed } from './fractions';

export const WEEK = 7;

/** Within a week "Sat 2" says more than "Jan 2". */
export function dayName(day: Day, periodLength: number): string {
  return periodLength <= WEEK ? weekdayAndDay(day) : monthAndDay(day);
}

export function dayNames(days: Day[], periodLength: number): string {
  return periodLength <= WEEK ? days.map(weekdayAndDay).join(', ') : dayList(days);
}

/** "Thu 31 – Sun 3" */
export function weekdayRange({ start, end }: DayRange): string {
  return [...new Set([start, end])].map(weekdayAndDay).join(' – ');
}

/** The days of the last week that a report ending today would otherwise leave out. */
export function earlierRange({ range, today, isCustom }: ReportRequest): DayRange | null {
  const start = shiftDay(today, -WEEK);
  if (isCustom || range.end !== today || range.start <= start) return null;
  return { start, end: shiftDay(range.start, -1) };
}

/** The first index whose entry `isPast`, found by halving. */
function firstIndex(entries: Entry[], isPast: (date: Day) => boolean): number {
  let low = 0;
  let high = entries.length;
  while (low < high) {
    const middle = (low + high) >> 1;
    if (isPast(entries[middle]!.date)) high = middle;
    else low = middle + 1;
  }
  return low;
}

/** The entries must be in date order. */
export function entriesIn({ start, end }: DayRange, entries: Entry[]): Entry[] {
  return entries.slice(
    firstIndex(entries, (date) => date >= start),
    firstIndex(entries, (date) => date > end),
  );
}

export function reportDays(range: DayRange, source: ReportSource): ReportDay[] {
  const cards = new Map(source.dayCards.map((card) => [card.date, card]));
  // An empty diary's first card is still to come, today at the earliest.
  const firstDay = source.firstDay ?? source.today;
  return daysIn(range).map((date) => {
    const card = cards.get(date);
    return {
      date,
      status: card?.status ?? 'missing',
      isBeforeFirstCard: date < firstDay,
      note: card?.note ?? '',
    };
  });
}

export function coverageOf({ start, end }: DayRange, days: ReportDay[]): Coverage {
  const datesOf = (status: ReportDay['status']) =>
    days.filter((day) => day.status === status).map((day) => day.date);
  const missingDays = datesOf('missing');
  const draftDays = datesOf('draft');
  const logged = days.length - missingDays.length;
  const beforeFirstCard = days.filter((day) => day.isBeforeFirstCard).length;

  const drafts = draftDays.length > 0 ? ` (${counted(draftDays.length, 'draft')})` : '';
  const early = beforeFirstCard > 0 ? ` (${beforeFirstCard} before the first card)` : '';
  const text = `${logged} logged${drafts}, ${missingDays.length} missing${early}`;
  return { start, end, length: days.length, logged, draftDays, missingDays, beforeFirstCard, text };
}

export function coverageChange(now: Coverage, before: Coverage): string {
  const change = (days: 'missingDays' | 'draftDays') =>
    signed(now[days].length - before[days].length);
  return `logged ${signed(now.logged - before.logged)}, missing ${change('missingDays')}, drafts ${change('draftDays')}`;
}
