import type { Day, DayRange } from '../types/diary';
import { toUtcDate } from './days';

// A long report prints the same few dates thousands of times, and Intl is slow on phones.
function labeller(options: Intl.DateTimeFormatOptions): (day: Day) => string {
  const labels = new Map<Day, string>();
  let formatter: Intl.DateTimeFormat | undefined;
  return (day) => {
    formatter ??= new Intl.DateTimeFormat('en-US', { ...options, timeZone: 'UTC' });
    const label = labels.get(day) ?? formatter.format(toUtcDate(day));
    labels.set(day, label);
    return label;
  };
}

export const weekdayName = labeller({ weekday: 'long' });
export const shortWeekday = labeller({ weekday: 'short' });
export const monthAndDay = labeller({ month: 'short', day: 'numeric' });
export const shortDate = labeller({ weekday: 'short', month: 'short', day: 'numeric' });
export const dateWithYear = labeller({ month: 'short', day: 'numeric', year: 'numeric' });
export const fullDate = labeller({
  weekday: 'long',
  month: 'long',
  day: 'numeric',
  year: 'numeric',
});
export const monthName = labeller({ month: 'long', year: 'numeric' });

export function shortRange({ start, end }: DayRange): string {
  return start === end ? monthAndDay(start) : `${monthAndDay(start)} – ${monthAndDay(end)}`;
}

export function rangeWithYear({ start, end }: DayRange): string {
  if (start === end) return dateWithYear(end);
  const isOneYear = start.slice(0, 4) === end.slice(0, 4);
  return `${isOneYear ? monthAndDay(start) : dateWithYear(start)} – ${dateWithYear(end)}`;
}

/** "Dec 26, 31, Jan 3": each month is named once. */
export function dayList(days: Day[]): string {
  const isSameMonth = (day: Day, index: number) => days[index - 1]?.slice(0, 7) === day.slice(0, 7);
  return days
    .map((day, index) => (isSameMonth(day, index) ? Number(day.slice(8)) : monthAndDay(day)))
    .join(', ');
}
