import { daysIn, rangeEndingOn } from '../../lib/days';
import type { RecentDays, WeekDay } from '../../types/card';
import type { Day } from '../../types/diary';

/** Today and the six days before it. None has a status until `recent` has been read. */
export function lastSevenDays(today: Day, recent: RecentDays | null): WeekDay[] {
  return daysIn(rangeEndingOn(today, 7)).map((date) => {
    const hasBegun = recent?.firstDay && date >= recent.firstDay;
    return { date, status: recent?.statuses[date] ?? (hasBegun ? 'missing' : null) };
  });
}
