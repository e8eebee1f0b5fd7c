import { inTransaction } from '../data/db/connection';
import { readItems, writeItems } from '../data/repositories/itemRepository';
import { FREE_LIMIT_WORDS, mayActivate } from '../domain/access/accessRules';
import { labelProblem, newItem, reordered, tidyLabel } from '../domain/items/itemRules';
import type { Direction } from '../lib/lists';
import { Refusal } from '../lib/refusal';
import { newId } from '../services/crypto/ids';
import { currentInstant } from '../services/device/clockService';
import type { Item, ItemKind } from '../types/diary';
import { attempt, attemptOrNotify } from './attempt';
import { createDiaryStore } from './diaryLifetime';
import { currentAccess, useProStore } from './proStore';

interface ItemState {
  items: Item[];
  /** The item in the name dialog, as typed so far. It lives here so that it outlasts a lock. */
  naming: { item: Item; isNew: boolean; problem: string | null } | null;
  startAdding: (kind: ItemKind) => void;
  startRenaming: (item: Item) => void;
  editNaming: (changes: Partial<Pick<Item, 'label' | 'skillModule'>>) => void;
  submitNaming: () => Promise<void>;
  cancelNaming: () => void;
  archive: (item: Item) => Promise<void>;
  unarchive: (item: Item) => Promise<void>;
  move: (item: Item, direction: Direction) => Promise<void>;
}

/** `item`, if it may stand among the active items. */
function admitted(item: Item, items: Item[]): Item {
  const problem = labelProblem(item, items);
  if (problem) throw new Refusal(problem);
  const wasActive = items.some((other) => other.id === item.id && !other.archived);
  if (!wasActive && !mayActivate(currentAccess(), item, items))
    throw new Refusal(FREE_LIMIT_WORDS.items);
  return item;
}

export const useItemStore = createDiaryStore<ItemState>((set, get, diary) => {
  /** Decides from the stored rows, not the screen's, so that quick taps build on each other. */
  async function change(item: Item, rowsToWrite: (stored: Item, items: Item[]) => Item[]) {
    const items = await inTransaction(async (sql) => {
      const before = await readItems(sql);
      await writeItems(sql, rowsToWrite(before.find(({ id }) => id === item.id) ?? item, before));
      return readItems(sql);
    });
    set({ items });
  }

  function hasRoomOrOffersPro(item: Item): boolean {
    const hasRoom = mayActivate(currentAccess(), item, get().items);
    if (!hasRoom) void useProStore.getState().offer('items');
    return hasRoom;
  }

  return {
    items: diary.items,
    naming: null,

    startAdding(kind) {
      const fields = { id: newId(), kind, label: '', skillModule: null, isCustom: true };
      const item = newItem({ ...fields, createdAt: currentInstant() }, get().items);
      if (hasRoomOrOffersPro(item)) set({ naming: { item, isNew: true, problem: null } });
    },
    startRenaming: (item) => set({ naming: { item, isNew: false, problem: null } }),
    cancelNaming: () => set({ naming: null }),

    editNaming(changes) {
      const { naming } = get();
      if (naming)
        set({ naming: { ...naming, item: { ...naming.item, ...changes }, problem: null } });
    },

    async submitNaming() {
      const { naming } = get();
      if (!naming) return;
      const label = tidyLabel(naming.item.label);
      const problem = await attempt('save', () =>
        change(naming.item, (stored, items) => [admitted({ ...stored, label }, items)]),
      );
      set((state) => ({ naming: problem && state.naming ? { ...state.naming, problem } : null }));
    },

    archive: (item) =>
      attemptOrNotify('save', () => change(item, (stored) => [{ ...stored, archived: true }])),

    async unarchive(item) {
      if (!hasRoomOrOffersPro(item)) return;
      await attemptOrNotify('save', () =>
        change(item, (stored, items) => [admitted({ ...stored, archived: false }, items)]),
      );
    },

    move: (item, direction) =>
      attemptOrNotify('save', () =>
        change(item, (stored, items) => reordered(stored, items, direction)),
      ),
  };
});
