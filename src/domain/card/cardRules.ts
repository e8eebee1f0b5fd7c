import type { CardForm, CardLine, StoredCard } from '../../types/card';
import type { Day, Entry, Instant, Item, SaveStatus } from '../../types/diary';
import { isAnswered, settledAnswer } from './answerRules';
import { answerIn } from './cardForm';

function entriesByItem(stored: StoredCard | null): Map<string, Entry> {
  return new Map(stored?.entries.map((entry) => [entry.itemId, entry]));
}

function wasNotYetArchived(item: Item, date: Day): boolean {
  return !item.archived || (item.archivedOn !== null && date < item.archivedOn);
}

/** The day that `item` took another's place, when that came after `date`. */
function laterStart(item: Item, items: Item[], date: Day): Day | null {
  if (item.replacesItemId === null) return null;
  const start = items.find((other) => other.id === item.replacesItemId)?.archivedOn;
  return start && date < start ? start : null;
}

/** A replacement that ended on the day it began, as a mistyped dose does, belongs to no day. */
function isOnNewCard(item: Item, items: Item[], date: Day): boolean {
  if (!item.archived) return true;
  return wasNotYetArchived(item, date) && laterStart(item, items, date) !== item.archivedOn;
}

interface Sheet {
  date: Day;
  today: Day;
  items: Item[];
  stored: StoredCard | null;
  /** Keeps an item that was answered and then archived before the save. */
  touchedIds: string[];
}

/**
 * The editor's lines: what the card stored, under its stored labels, and every active item.
 * A card not yet stored also asks the items that were archived after its day.
 */
export function cardLines({ date, today, items, stored, touchedIds }: Sheet): CardLine[] {
  const entries = entriesByItem(stored);
  const isPastCard = stored !== null && date < today;
  const isOffered = (item: Item) => (stored ? !item.archived : isOnNewCard(item, items, date));
  return items
    .filter((item) => isOffered(item) || entries.has(item.id) || touchedIds.includes(item.id))
    .map((item) => {
      const entry = entries.get(item.id);
      const label = entry?.labelSnapshot ?? item.label;
      const beganOn = laterStart(item, items, date);
      return {
        itemId: item.id,
        kind: item.kind,
        skillModule: item.skillModule,
        isCustom: item.isCustom,
        label,
        renamedTo: label === item.label ? null : item.label,
        beganOn,
        isArchived: !wasNotYetArchived(item, date),
        isAddedSince: !entry && item.kind !== 'skill' && (isPastCard || beganOn !== null),
      };
    });
}

/** An unchecked skill is simply not on the card; any other entry shows, answered or not. */
export function isShownEntry(entry: Entry): boolean {
  return entry.kindSnapshot !== 'skill' || isAnswered(entry);
}

/** The read-only card's rows, in the order of the items. */
export function shownEntries(card: StoredCard, items: Item[]): Entry[] {
  const entries = entriesByItem(card);
  return items.flatMap((item) => entries.get(item.id) ?? []).filter(isShownEntry);
}

interface Save {
  date: Day;
  status: SaveStatus;
  form: CardForm;
  stored: StoredCard | null;
  items: Item[];
  now: Instant;
  newId: () => string;
}

/** The card as a save leaves it. An entry takes its label once, when it is first stored. */
export function savedCard({ date, status, form, stored, items, now, newId }: Save): StoredCard {
  const storedEntries = entriesByItem(stored);
  const isAsked = (item: Item) =>
    item.kind !== 'skill' && wasNotYetArchived(item, date) && !laterStart(item, items, date);
  const entries = items.flatMap((item): Entry[] => {
    const answer = settledAnswer(answerIn(form, item.id));
    const existing = storedEntries.get(item.id);
    if (existing) return [{ ...existing, ...answer }];
    if (!isAnswered(answer) && !(stored === null && isAsked(item))) return [];
    const snapshot = { labelSnapshot: item.label, kindSnapshot: item.kind };
    return [{ id: newId(), date, itemId: item.id, ...snapshot, ...answer }];
  });
  const createdAt = stored?.createdAt ?? now;
  return { date, status, note: form.note, createdAt, updatedAt: now, entries };
}
