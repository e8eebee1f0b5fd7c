import { isWithin } from '../../lib/days';
import type { Day, DayRange } from '../../types/diary';
import type { CardChange } from '../../types/report';
import { isolated, withKind, type Tracked } from './itemNames';

interface Context {
  range: DayRange;
  /** The dates of the cards in both periods, in order. */
  loggedDays: Day[];
  nameDay: (day: Day) => string;
}

function nameAt(one: Tracked, end: 0 | -1): string {
  return withKind(isolated(one.entries.at(end)?.labelSnapshot ?? one.item.label), one);
}

function renamed(one: Tracked, { range, nameDay }: Context): CardChange | null {
  const changes = one.namings;
  // The name that the period opens with may have been recorded in the period before.
  const first = changes.findIndex(({ date }, index) => index > 0 && date >= range.start);
  if (first < 0) return null;
  const oldName = withKind(isolated(changes[first - 1]!.labelSnapshot), one);
  const newNames = changes
    .slice(first)
    .map(({ labelSnapshot, date }) => `${isolated(labelSnapshot)} from ${nameDay(date)}`);
  return { date: changes[first]!.date, text: `${oldName} is ${newNames.join(', ')}.` };
}

function left(one: Tracked, successor: Tracked | undefined, context: Context): CardChange | null {
  const { archived, archivedOn, kind } = one.item;
  const { range, loggedDays, nameDay } = context;
  if (archivedOn !== null) {
    const wasShown = one.entries.length > 0 || Boolean(successor?.entries.length);
    if (!wasShown || !isWithin(range, archivedOn)) return null;
    const what = successor
      ? `${nameAt(successor, 0)} replaced ${nameAt(one, -1)}`
      : `${nameAt(one, -1)} was archived`;
    return { date: archivedOn, text: `${what} on ${nameDay(archivedOn)}.` };
  }
  // With no date on record, the cards themselves show when it went.
  const date = one.entries.at(-1)?.date;
  if (!archived || kind === 'skill' || !date || date < range.start || date === loggedDays.at(-1))
    return null;
  return { date, text: `${nameAt(one, -1)} is on the card until ${nameDay(date)}.` };
}

function joined(one: Tracked, { range, loggedDays, nameDay }: Context): CardChange | null {
  const date = one.entries[0]?.date;
  // A skill is stored only when checked, so its first entry says nothing about the card.
  if (one.item.kind === 'skill' || !date || date < range.start || date === loggedDays[0])
    return null;
  return { date, text: `${nameAt(one, 0)} is on the card from ${nameDay(date)}.` };
}

export function cardChanges(items: Tracked[], context: Context): CardChange[] {
  const successors = new Map(items.map((one) => [one.item.replacesItemId, one]));
  const replacements = new Set(
    items
      .filter(({ item }) => isWithin(context.range, item.archivedOn))
      .map(({ item }) => successors.get(item.id)),
  );
  return items
    .flatMap((one) => [
      replacements.has(one) ? null : joined(one, context),
      renamed(one, context),
      left(one, successors.get(one.item.id), context),
    ])
    .filter((change) => change !== null)
    .sort((a, b) => a.date.localeCompare(b.date));
}
