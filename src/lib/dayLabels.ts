import type { Day, DayRange } from '../types/diary';
import { toUtcDate } from './days';

// The app is in English only, and Intl is slow to start in a browser and slow to run on a phone.
const WEEKDAYS = 'Sunday Monday Tuesday Wednesday Thursday Friday Saturday'.split(' ');
const MONTHS =
  'January February March April May June July August September October November December'.split(
    ' ',
  );

const year = (day: Day) => day.slice(0, 4);
const month = (day: Day) => MONTHS[Number(day.slice(5, 7)) - 1]!;

export const dayNumber = (day: Day) => Number(day.slice(8));
export const weekdayName = (day: Day) => WEEKDAYS[toUtcDate(day).getUTCDay()]!;
export const shortWeekday = (day: Day) => weekdayName(day).slice(0, 3);
export const weekdayAndDay = (day: Day) => `${shortWeekday(day)} ${dayNumber(day)}`;
export const monthAndDay = (day: Day) => `${month(day).slice(0, 3)} ${dayNumber(day)}`;
export const shortDate = (day: Day) => `${shortWeekday(day)}, ${monthAndDay(day)}`;
export const dateWithYear = (day: Day) => `${monthAndDay(day)}, ${year(day)}`;
export const monthName = (day: Day) => `${month(day)} ${year(day)}`;
export const fullDate = (day: Day) =>
  `${weekdayName(day)}, ${month(day)} ${dayNumber(day)}, ${year(day)}`;

export function shortRange({ start, end }: DayRange): string {
  return start === end ? monthAndDay(start) : `${monthAndDay(start)} – ${monthAndDay(end)}`;
}

export function rangeWithYear({ start, end }: DayRange): string {
  if (start === end) return dateWithYear(end);
  const isOneYear = year(start) === year(end);
  return `${isOneYear ? monthAndDay(start) : dateWithYear(start)} – ${dateWithYear(end)}`;
}

/** "Dec 26, 31, Jan 3": each month is named once. */
export function dayList(days: Day[]): string {
  const isSameMonth = (day: Day, index: number) => days[index - 1]?.slice(0, 7) === day.slice(0, 7);
  return days
    .map((day, index) => (isSameMonth(day, index) ? dayNumber(day) : monthAndDay(day)))
    .join(', ');
}
