import type { Sql } from '../data/db/connection';
import {
  deleteCard,
  readCard,
  readUsedSkillIds,
  writeDayCards,
  writeEntries,
} from '../data/repositories/cardRepository';
import { readItems } from '../data/repositories/itemRepository';
import { mayOpenDay } from '../domain/access/accessRules';
import { formOf, noteProblem, sameForm, savedCard } from '../domain/card/cardRules';
import { RECENT_SKILL_DAYS } from '../domain/card/skillGroups';
import { rangeEndingOn, shiftDay } from '../lib/days';

import { storableText } from '../lib/text';
import { newId } from '../services/crypto/ids';
import { currentInstant } from '../services/device/clockService';
import type { CardForm, StoredCard } from '../types/card';
import type { Answer, Day } from '../types/diary';
import { createEditorStore, type EditorState, type EditorStore } from './createEditorStore';
import { currentAccess } from './proStore';

export interface DayRecord {
  card: StoredCard | null;
  /** From the days before this one, so that chips stay put while the card is answered. */
  recentSkillIds: string[];
}

function readRecentSkillIds(sql: Sql, date: Day): Promise<string[]> {
  return readUsedSkillIds(sql, rangeEndingOn(shiftDay(date, -1), RECENT_SKILL_DAYS));
}

export function hasWorkOn(state: EditorState<CardForm, DayRecord>, date: Day): boolean {
  return state.unsavedKeys.includes(date) || state.open[date]?.isInUse === true;
}

/** After travel west a card, or unsaved work, may be dated tomorrow. Only an empty day is closed. */
export function isStillToCome(
  state: EditorState<CardForm, DayRecord>,
  date: Day,
  today: Day,
): boolean {
  return date > today && state.open[date]?.stored.card === null && !hasWorkOn(state, date);
}

export function mayOpenCard(date: Day): boolean {
  return mayOpenDay(currentAccess(), date, hasWorkOn(useCardStore.getState(), date));
}

export const useCardStore: EditorStore<CardForm, DayRecord> = createEditorStore({
  subject: 'card',
  mayOpen: (date) =>
    mayOpenCard(date) && !isStillToCome(useCardStore.getState(), date, currentAccess().today),
  formOf: ({ card }: DayRecord) => formOf(card),
  sameForm,
  problemIn: ({ note }) => noteProblem(note),
  erase: deleteCard,

  async read(sql, date) {
    const [card, recentSkillIds] = await Promise.all([
      readCard(sql, date),
      readRecentSkillIds(sql, date),
    ]);
    return { card, recentSkillIds };
  },

  async write(sql, date, form, status) {
    const stored = await readCard(sql, date);
    const items = await readItems(sql);
    const card = savedCard({ date, status, form, stored, items, now: currentInstant(), newId });
    await writeDayCards(sql, [card]);
    await writeEntries(sql, card.entries);
    return {
      card,
      recentSkillIds: useCardStore.getState().open[date]?.stored.recentSkillIds ?? [],
    };
  },
});

export function answerItems(date: Day, itemIds: string[], answer: Answer): void {
  useCardStore.getState().edit(date, (form) => {
    const changed = itemIds.map((id) => [id, answer] as const);
    return { ...form, answers: { ...form.answers, ...Object.fromEntries(changed) } };
  });
}

export function writeNote(date: Day, note: string): void {
  useCardStore.getState().edit(date, (form) => ({ ...form, note: storableText(note) }));
}
