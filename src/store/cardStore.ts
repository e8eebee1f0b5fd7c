import {
  deleteCard,
  readCard,
  writeDayCards,
  writeEntries,
} from '../data/repositories/cardRepository';
import { readItems } from '../data/repositories/itemRepository';
import { mayOpenDay } from '../domain/access/accessRules';
import { formOf, formProblem, sameForm, withAnswer } from '../domain/card/cardForm';
import { cardLines, savedCard } from '../domain/card/cardRules';
import { shortDate } from '../lib/dayLabels';
import { storableText } from '../lib/text';
import { newId } from '../services/crypto/ids';
import { currentInstant } from '../services/device/clockService';
import type { CardForm, StoredCard } from '../types/card';
import type { Answer, Day } from '../types/diary';
import type { EditorState } from '../types/editor';
import { createEditorStore, type EditorStore } from './createEditorStore';
import { useItemStore } from './itemStore';
import { currentAccess } from './proStore';

type CardState = EditorState<CardForm, StoredCard | null>;

export function hasWorkOn(state: CardState, date: Day): boolean {
  return state.unsavedKeys.includes(date) || state.open[date]?.isTouched === true;
}

/** After travel west a card, or unsaved work, may be dated tomorrow. Only an empty day is closed. */
export function isStillToCome(state: CardState, date: Day, today: Day): boolean {
  return date > today && state.open[date]?.stored === null && !hasWorkOn(state, date);
}

export function mayOpenCard(date: Day): boolean {
  return mayOpenDay(currentAccess(), date, hasWorkOn(useCardStore.getState(), date));
}

export const useCardStore: EditorStore<CardForm, StoredCard | null> = createEditorStore({
  subject: 'card',
  mayOpen: (date) =>
    mayOpenCard(date) && !isStillToCome(useCardStore.getState(), date, currentAccess().today),
  nameOf: (date) => `The card of ${shortDate(date)}`,
  formOf,
  sameForm,
  read: readCard,
  erase: deleteCard,

  problemIn(form, date) {
    const { items } = useItemStore.getState();
    const stored = useCardStore.getState().open[date]?.stored ?? null;
    const touchedIds = Object.keys(form.answers);
    const { today } = currentAccess();
    return formProblem(form, cardLines({ date, today, items, stored, touchedIds }));
  },

  async write(sql, date, form, status) {
    const stored = await readCard(sql, date);
    const items = await readItems(sql);
    const card = savedCard({ date, status, form, stored, items, now: currentInstant(), newId });
    await writeDayCards(sql, [card]);
    await writeEntries(sql, card.entries);
    return card;
  },
});

export function editCard(date: Day, change: (form: CardForm) => CardForm): void {
  useCardStore.getState().edit(date, change);
}

/** Puts a finished card back in the editor. */
export function reopenCard(date: Day): void {
  editCard(date, (form) => form);
}

export function answerItem(date: Day, itemId: string, answer: Answer): void {
  editCard(date, (form) => withAnswer(form, itemId, answer));
}

export function writeNote(date: Day, note: string): void {
  editCard(date, (form) => ({ ...form, note: storableText(note) }));
}
