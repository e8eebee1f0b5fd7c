import { isRealDay, rangeEndingOn, rangeLength, shiftDay, weekdayOf } from '../../lib/days';
import { REPORT_DAYS_MAX } from '../../lib/limits';
import { counted } from '../../lib/text';
import type { Day, DayRange } from '../../types/diary';
import type { ReportPreset, SessionPrep } from '../../types/preferences';
import { currentWeek, mayReportOn, type Access } from '../access/accessRules';

export const PRESET_TITLES: Record<ReportPreset, string> = {
  session: 'Since last session',
  week: 'This week',
  7: '7 days',
  14: '14 days',
  30: '30 days',
  custom: 'Custom',
};

/** A preset with all that it needs to become dates. */
export type Period =
  | { preset: 'session'; weekday: number }
  | { preset: 'custom'; range: DayRange }
  | { preset: Exclude<ReportPreset, 'session' | 'custom'> };

/**
 * The stored preset, unless it is behind Pro or a restore took its weekday: then this week.
 * `custom` is as typed, so check the result with periodProblem.
 */
export function periodInForce(
  { reportPreset: preset, sessionWeekday }: Pick<SessionPrep, 'reportPreset' | 'sessionWeekday'>,
  custom: DayRange,
  access: Access,
): Period {
  if (!mayReportOn(access, preset)) return { preset: 'week' };
  if (preset === 'custom')
    return { preset, range: { start: custom.start.trim(), end: custom.end.trim() } };
  if (preset !== 'session') return { preset };
  return sessionWeekday === null ? { preset: 'week' } : { preset, weekday: sessionWeekday };
}

function sinceLastSession(weekday: number, today: Day, todayHasCard: boolean): DayRange {
  const daysBack = (weekdayOf(today) - weekday + 7) % 7 || 7;
  // On the way to a session, today is not yet a missing day.
  const endsYesterday = daysBack === 7 && !todayHasCard;
  return { start: shiftDay(today, -daysBack), end: endsYesterday ? shiftDay(today, -1) : today };
}

export function rangeOf(period: Period, today: Day, todayHasCard: boolean): DayRange {
  switch (period.preset) {
    case 'session':
      return sinceLastSession(period.weekday, today, todayHasCard);
    case 'week':
      return currentWeek(today);
    case 'custom':
      return period.range;
    default:
      return rangeEndingOn(today, Number(period.preset));
  }
}

export function periodProblem(period: Period, today: Day): string | null {
  if (period.preset !== 'custom') return null;
  const { range } = period;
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
