import type { Day } from '../../types/diary';

const HOUR_MS = 3_600_000;

/** A fresh formatter each time, because Hermes' Date keeps the time zone it started in. */
function readerOf(field: 'year' | 'month' | 'day'): (time: number) => string {
  const formatter = new Intl.DateTimeFormat('en-US', { [field]: 'numeric' });
  return (time) => formatter.format(time).padStart(2, '0');
}

/**
 * On iOS, Hermes guesses a date's parts from its text, and the phone's 12-hour switch overrides the
 * format. So each field is read alone, and the hour is counted back from the end of the day.
 */
export function localTime(): { today: Day; hour: number } {
  const now = Date.now();
  const dayAt = readerOf('day');
  const day = dayAt(now);
  let hour = 23;
  while (hour > 0 && dayAt(now + (24 - hour) * HOUR_MS) === day) hour -= 1;
  return { today: `${readerOf('year')(now)}-${readerOf('month')(now)}-${day}`, hour };
}
