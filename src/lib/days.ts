import type { Day, DayRange } from '../types/diary';

// A day is only ever turned into a UTC date, where no date is skipped, repeated or shortened.
const UTC_DAY_MS = 86_400_000;

export function toUtcDate(day: Day): Date {
  return new Date(`${day}T00:00:00Z`);
}

function changed(day: Day, change: (date: Date) => void): Day {
  const date = toUtcDate(day);
  change(date);
  return date.toISOString().slice(0, 10);
}

export function shiftDay(day: Day, by: number): Day {
  return changed(day, (date) => date.setUTCDate(date.getUTCDate() + by));
}

export function isRealDay(text: string): boolean {
  const isWellFormed = /^[1-9]\d{3}-\d\d-\d\d$/.test(text) && !isNaN(toUtcDate(text).getTime());
  return isWellFormed && shiftDay(text, 0) === text;
}

export function rangeLength({ start, end }: DayRange): number {
  return (toUtcDate(end).getTime() - toUtcDate(start).getTime()) / UTC_DAY_MS + 1;
}

export function isWithin({ start, end }: DayRange, day: Day | null): boolean {
  return day !== null && day >= start && day <= end;
}

export function daysIn(range: DayRange): Day[] {
  return Array.from({ length: rangeLength(range) }, (_, offset) => shiftDay(range.start, offset));
}

export function rangeEndingOn(end: Day, length: number): DayRange {
  return { start: shiftDay(end, 1 - length), end };
}

export function sameRange(a: DayRange, b: DayRange): boolean {
  return a.start === b.start && a.end === b.end;
}

/** From 1 (Monday) to 7. */
export function weekdayOf(day: Day): number {
  return toUtcDate(day).getUTCDay() || 7;
}

export function mondayOf(day: Day): Day {
  return shiftDay(day, 1 - weekdayOf(day));
}

/** The month that holds `day`, or one that is `offset` months from it. */
export function monthOf(day: Day, offset = 0): DayRange {
  return {
    start: changed(day, (date) => date.setUTCMonth(date.getUTCMonth() + offset, 1)),
    end: changed(day, (date) => date.setUTCMonth(date.getUTCMonth() + offset + 1, 0)),
  };
}
