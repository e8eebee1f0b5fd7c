import { NOTE_MAX } from '../../lib/limits';
import { lengthProblem } from '../../lib/text';
import type { CardForm, CardLine, StoredCard } from '../../types/card';
import type { Answer, Day, Entry, Instant, Item, SaveStatus } from '../../types/diary';
import { answerOf, isAnswered, sameAnswer, UNANSWERED } from './answerRules';

function answerIn(form: CardForm, itemId: string): Answer {
  return form.answers[itemId] ?? UNANSWERED;
}

export function formOf(stored: StoredCard | null): CardForm {
  const entries = stored?.entries ?? [];
  return {
    answers: Object.fromEntries(entries.map((entry) => [entry.itemId, answerOf(entry)])),
    note: stored?.note ?? '',
  };
}

export function sameForm(a: CardForm, b: CardForm): boolean {
  const itemIds = [...Object.keys(a.answers), ...Object.keys(b.answers)];
  return a.note === b.note && itemIds.every((id) => sameAnswer(answerIn(a, id), answerIn(b, id)));
}

export function noteProblem(note: string): string | null {
  return lengthProblem('The note', note, NOTE_MAX);
}

function entriesByItem(stored: StoredCard | null): Map<string, Entry> {
  return new Map(stored?.entries.map((entry) => [entry.itemId, entry]));
}

/**
 * The editor's lines: what the card stored, under its stored labels, and every active item.
 * `touchedIds` keeps an item that was answered and then archived before the save.
 */
export function cardLines(
  items: Item[],
  stored: StoredCard | null,
  touchedIds: string[],
  today: Day,
): CardLine[] {
  const entries = entriesByItem(stored);
  const isPastCard = stored !== null && stored.date < today;
  return items
    .filter((item) => !item.archived || entries.has(item.id) || touchedIds.includes(item.id))
    .map((item) => {
      const label = entries.get(item.id)?.labelSnapshot ?? item.label;
      return {
        itemId: item.id,
        kind: item.kind,
        skillModule: item.skillModule,
        label,
        renamedTo: label === item.label ? null : item.label,
        isAddedSince: isPastCard && item.kind !== 'skill' && !entries.has(item.id),
      };
    });
}

/** The lines that "Rest are 0" fills. Items added since a past card are answered one by one. */
export function quietFillIds(lines: CardLine[], form: CardForm): string[] {
  return lines
    .filter((line) => !line.isAddedSince && !isAnswered(answerIn(form, line.itemId)))
    .map((line) => line.itemId);
}

/** An unchecked skill is simply not on the card; any other entry shows, answered or not. */
export function isShownEntry(entry: Entry): boolean {
  return entry.kindSnapshot !== 'skill' || isAnswered(entry);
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
  const entries = items.flatMap((item): Entry[] => {
    const answer = answerIn(form, item.id);
    const existing = storedEntries.get(item.id);
    if (existing) return [{ ...existing, ...answer }];
    const isOnFirstSave = stored === null && !item.archived && item.kind !== 'skill';
    if (!isOnFirstSave && !isAnswered(answer)) return [];
    const snapshot = { labelSnapshot: item.label, kindSnapshot: item.kind };
    return [{ id: newId(), date, itemId: item.id, ...snapshot, ...answer }];
  });
  const createdAt = stored?.createdAt ?? now;
  return { date, status, note: form.note, createdAt, updatedAt: now, entries };
}
