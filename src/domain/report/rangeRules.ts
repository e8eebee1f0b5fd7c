import { isRealDay, rangeEndingOn, rangeLength, shiftDay } from '../../lib/days';
import { REPORT_DAYS_MAX } from '../../lib/limits';
import { counted } from '../../lib/text';
import type { Day, DayRange } from '../../types/diary';
import { currentWeek } from '../access/accessRules';

export const RANGE_PRESETS = ['week', 7, 14, 30, 'custom'] as const;
export type RangePreset = (typeof RANGE_PRESETS)[number];

export function presetTitle(preset: RangePreset): string {
  if (preset === 'week') return 'This week';
  return preset === 'custom' ? 'Custom' : `${preset} days`;
}

/** A custom range is as typed, so check it with rangeProblem before use. */
export function rangeFor(preset: RangePreset, custom: DayRange, today: Day): DayRange {
  if (preset === 'week') return currentWeek(today);
  if (preset === 'custom') return { start: custom.start.trim(), end: custom.end.trim() };
  return rangeEndingOn(today, preset);
}

export function rangeProblem(range: DayRange, today: Day): string | null {
  for (const side of ['start', 'end'] as const) {
    if (!isRealDay(range[side])) return `Enter the ${side} date as year-month-day, like ${today}.`;
  }
  if (range.end > today)
    return 'The end date is in the future. A report can end today at the latest.';
  if (range.start > range.end) return 'The start date is after the end date.';
  const length = rangeLength(range);
  if (length <= REPORT_DAYS_MAX) return null;
  return `This range is ${counted(length, 'day')}, over the ${REPORT_DAYS_MAX}-day limit. Choose ${REPORT_DAYS_MAX} days or fewer.`;
}

export function previousRange(range: DayRange): DayRange {
  return rangeEndingOn(shiftDay(range.start, -1), rangeLength(range));
}

/** The range and the period that it is compared with, as one span. */
export function bothPeriodsOf(range: DayRange): DayRange {
  return { start: previousRange(range).start, end: range.end };
}
