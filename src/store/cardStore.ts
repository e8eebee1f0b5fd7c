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
import { Refusal } from '../lib/refusal';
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

export function mayOpenCard(date: Day): boolean {
  return mayOpenDay(currentAccess(), date, hasWorkOn(useCardStore.getState(), date));
}

export const useCardStore: EditorStore<CardForm, DayRecord> = createEditorStore({
  subject: 'card',
  mayOpen: mayOpenCard,
  formOf: ({ card }: DayRecord) => formOf(card),
  sameForm,
  problemIn: ({ note }) => noteProblem(note),
  erase: deleteCard,

  read: async (sql, date) => ({
    card: await readCard(sql, date),
    recentSkillIds: await readRecentSkillIds(sql, date),
  }),

  async write(sql, date, form, status) {
    const stored = await readCard(sql, date);
    // After travel west, a card that was begun on "tomorrow" must still be savable.
    if (date > currentAccess().today && !stored && !hasWorkOn(useCardStore.getState(), date)) {
      throw new Refusal('This day has not come yet.');
    }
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
