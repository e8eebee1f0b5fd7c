import type { Day } from '../../types/diary';

/** A browser's Date follows the time zone, and starting Intl would add a tenth to the launch. */
export function localTime(): { today: Day; hour: number } {
  const now = new Date();
  const midnight = new Date(Date.UTC(now.getFullYear(), now.getMonth(), now.getDate()));
  return { today: midnight.toISOString().slice(0, 10), hour: now.getHours() };
}
