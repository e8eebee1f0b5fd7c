import { monthAndDay } from '../../lib/dayLabels';
import type { DayRange, Entry, Item } from '../../types/diary';
import { entriesIn } from './periods';

/** An item with its entries on all the days that a report reads, in date order. */
export interface Tracked {
  item: Item;
  entries: Entry[];
  /** The entries at which the recorded name changes, the first one too. */
  namings: Entry[];
  /** What tells it from another of its kind that went by the same name. Often empty. */
  distinction: string;
}

const RIGHT_TO_LEFT = /[\u0590-\u08ff\u200f\u202a-\u202e\u2066-\u2069\ufb1d-\ufdff\ufe70-\ufefc]/;

/** Keeps a right-to-left name from reordering the arrows, dates and figures beside it. */
export function isolated(name: string): string {
  return RIGHT_TO_LEFT.test(name) ? `\u2068${name}\u2069` : name;
}

function nameChanges(entries: Entry[]): Entry[] {
  return entries.filter(
    (entry, index) => entry.labelSnapshot !== entries[index - 1]?.labelSnapshot,
  );
}

function whatBecameOf({ archived, archivedOn, label }: Item, names: string[]): string {
  if (archived) return archivedOn ? `archived ${monthAndDay(archivedOn)}` : 'archived';
  return names.some((name) => name !== label) ? `now ${isolated(label)}` : '';
}

export function tracked(items: Item[], entriesByItem: Map<string, Entry[]>): Tracked[] {
  const usersOfName = new Map<string, Set<Item>>();
  const all = items.map((item) => {
    const entries = entriesByItem.get(item.id) ?? [];
    const namings = nameChanges(entries);
    const names = namings.map((entry) => entry.labelSnapshot);
    const shownNames = names.length > 0 || item.archived ? names : [item.label];
    const namesakes = shownNames.map((name) => {
      const key = `${item.kind} ${name.toLowerCase()}`;
      const users = usersOfName.get(key) ?? new Set();
      usersOfName.set(key, users.add(item));
      return users;
    });
    return { item, entries, namings, names, namesakes };
  });

  const given = new Map<Item, string>();
  return all.map(({ item, entries, namings, names, namesakes }) => {
    if (namesakes.every((users) => users.size === 1))
      return { item, entries, namings, distinction: '' };
    const fate = whatBecameOf(item, names);
    const alike = new Set(
      namesakes.flatMap((users) => [...users]).filter((other) => given.get(other) === fate),
    );
    given.set(item, fate);
    const distinction = alike.size > 0 ? `${fate} #${alike.size + 1}`.trim() : fate;
    return { item, entries, namings, distinction };
  });
}

/** The names recorded in `range`: the first and the last, when they differ. */
export function titleOf({ item, entries, namings, distinction }: Tracked, range: DayRange): string {
  const shown = namings.length > 1 ? nameChanges(entriesIn(range, entries)) : namings;
  const names = shown.map((entry) => entry.labelSnapshot);
  let first = names[0] ?? item.label;
  let last = names.at(-1) ?? item.label;
  // A day filled in late, or a rename undone, leaves the other name in the middle.
  if (first === last && names.length > 1) {
    if (last === item.label) first = names.at(-2)!;
    else last = names.at(-2)!;
  }
  const title = first === last ? isolated(last) : `${isolated(first)} → ${isolated(last)}`;
  const isPlain = distinction === '' || distinction === `now ${isolated(last)}`;
  return isPlain ? title : `${title} (${distinction})`;
}

/** For a sentence, where no section's title says which Self-harm is meant. */
export function withKind(name: string, { item }: Tracked): string {
  return item.kind === 'urge' ? `${name} (urge)` : name;
}
