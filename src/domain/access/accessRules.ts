import { mondayOf, rangeEndingOn } from '../../lib/days';
import { FREE_CUSTOM_ITEMS, FREE_DAYS } from '../../lib/limits';
import type { Day, DayRange, Item, ItemKind } from '../../types/diary';
import type { ReportPreset } from '../../types/preferences';
import { activeItems } from '../items/itemRules';

export interface Access {
  isPro: boolean;
  today: Day;
}

export type ProFeature = 'history' | 'reports' | 'items';

export const FREE_LIMIT_WORDS: Record<ProFeature, string> = {
  history: `The free app opens the last ${FREE_DAYS} days. Older cards are kept safe, and Pro opens them.`,
  reports: 'The free app reports on this week. Pro reports on any period.',
  items: `The free app holds ${FREE_CUSTOM_ITEMS} active emotions, urges and target behaviors of your own, of each kind. Archive one, or unlock Pro.`,
};

export const PRO_BENEFITS = [
  'Your whole history',
  'Reports for any period',
  'Unlimited custom emotions, urges and target behaviors',
];

const LIMITED_KINDS: ItemKind[] = ['emotion', 'urge', 'target'];

/** Null when there is no limit. */
export function earliestOpenDay({ isPro, today }: Access): Day | null {
  return isPro ? null : rangeEndingOn(today, FREE_DAYS).start;
}

/** Unsaved work is never held behind Pro. */
export function mayOpenDay(access: Access, date: Day, hasUnsavedWork: boolean): boolean {
  return hasUnsavedWork || date >= (earliestOpenDay(access) ?? date);
}

export function currentWeek(today: Day): DayRange {
  return { start: mondayOf(today), end: today };
}

export function mayReportOn({ isPro }: Access, preset: ReportPreset): boolean {
  return isPro || preset === 'week';
}

/** Covers adding an item and bringing one back from the archive. */
export function mayActivate(
  { isPro }: Access,
  { kind, isCustom }: Pick<Item, 'kind' | 'isCustom'>,
  items: Item[],
): boolean {
  if (isPro || !isCustom || !LIMITED_KINDS.includes(kind)) return true;
  return activeItems(items, kind).filter((item) => item.isCustom).length < FREE_CUSTOM_ITEMS;
}
