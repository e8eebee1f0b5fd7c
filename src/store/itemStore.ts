import { inTransaction } from '../data/db/connection';
import { readItems, writeItems } from '../data/repositories/itemRepository';
import { FREE_LIMIT_WORDS, mayActivate } from '../domain/access/accessRules';
import {
  added,
  addsCustomItem,
  archived,
  NO_ROOM,
  renamed,
  reordered,
  replaced,
  unarchived,
} from '../domain/items/itemChanges';
import { labelKey, newItem } from '../domain/items/itemRules';
import { ITEMS_MAX } from '../lib/limits';
import type { Direction } from '../lib/lists';
import { Refusal } from '../lib/refusal';
import { newId } from '../services/crypto/ids';
import { currentInstant } from '../services/device/clockService';
import type { Item, ItemKind } from '../types/diary';
import { attempt } from './attempt';
import { createDiaryStore } from './diaryLifetime';
import { useNoticeStore } from './noticeStore';
import { currentAccess, useProStore } from './proStore';

interface Naming {
  /** With the name as typed so far. */
  item: Item;
  /** Null for an item that is being added. */
  oldLabel: string | null;
  problem: string | null;
}

interface ItemState {
  items: Item[];
  /** The name dialog. It lives here so that it outlasts a lock. */
  naming: Naming | null;
  startAdding: (kind: ItemKind) => void;
  startRenaming: (item: Item) => void;
  editNaming: (changes: Partial<Pick<Item, 'label' | 'skillModule'>>) => void;
  /** Adds a new item. One that exists is renamed, or replaced. */
  submitNaming: (how?: 'rename' | 'replace') => Promise<void>;
  cancelNaming: () => void;
  archive: (item: Item) => Promise<void>;
  unarchive: (item: Item) => Promise<void>;
  move: (item: Item, direction: Direction) => Promise<void>;
}

type RowsToWrite = (stored: Item, items: Item[]) => Item[];

function hasRoomFor(item: Item, items: Item[]): boolean {
  const isCustom = addsCustomItem(item, items);
  return mayActivate(currentAccess(), { kind: item.kind, isCustom }, items);
}

/** For whatever puts one more item on the card. */
function withinFreeLimit(rowsToWrite: RowsToWrite): RowsToWrite {
  return (item, items) => {
    if (!hasRoomFor(item, items)) throw new Refusal(FREE_LIMIT_WORDS.items);
    return rowsToWrite(item, items);
  };
}

function changeFor({ item, oldLabel }: Naming, how: 'rename' | 'replace'): [RowsToWrite, string] {
  const label = item.label.trim();
  if (oldLabel === null)
    return [withinFreeLimit((_, items) => added({ ...item, label }, items)), `Added “${label}”.`];
  if (how === 'rename')
    return [(stored, items) => renamed(stored, items, label), `Renamed to “${label}”.`];
  const fields = { id: newId(), label, createdAt: currentInstant() };
  return [
    (stored, items) => replaced(stored, items, fields, currentAccess().today),
    `“${label}” starts today.`,
  ];
}

export const useItemStore = createDiaryStore<ItemState>((set, get, diary) => {
  /**
   * Decides from the stored rows, not the screen's, so that quick taps build on each other.
   * Resolves to null, or to why nothing changed.
   */
  function change(item: Item, rowsToWrite: RowsToWrite): Promise<string | null> {
    return attempt('changeItem', async () => {
      const items = await inTransaction(async (sql) => {
        const before = await readItems(sql);
        const stored = before.find(({ id }) => id === item.id) ?? item;
        await writeItems(sql, rowsToWrite(stored, before));
        return readItems(sql);
      });
      set({ items });
    });
  }

  /** A change made from an item's row. Its result is a notice that names the item. */
  async function changeRow(item: Item, verb: string, rows: RowsToWrite, undo?: () => void) {
    const { show } = useNoticeStore.getState();
    const problem = await change(item, rows);
    const subject = `“${item.label}” was`;
    if (problem)
      show({ tone: 'problem', code: 'changeItem', text: `${subject} not ${verb}. ${problem}` });
    else if (verb !== 'moved') show({ tone: 'done', text: `${subject} ${verb}.`, undo });
  }

  /** It leaves the card as it was a moment ago, so neither Pro nor a lookalike name stops it. */
  function undoArchive(item: Item) {
    return changeRow(item, 'put back', (stored, items) => unarchived(stored, items, labelKey));
  }

  return {
    items: diary.items,
    naming: null,

    startAdding(kind) {
      const { items, startAdding } = get();
      const fields = { id: newId(), kind, label: '', skillModule: null, isCustom: true };
      const item = newItem({ ...fields, createdAt: currentInstant() }, items);
      if (items.length >= ITEMS_MAX)
        useNoticeStore.getState().show({ tone: 'problem', code: 'changeItem', text: NO_ROOM });
      else if (hasRoomFor(item, items)) set({ naming: { item, oldLabel: null, problem: null } });
      else void useProStore.getState().offer('items', () => startAdding(kind));
    },
    startRenaming: (item) => set({ naming: { item, oldLabel: item.label, problem: null } }),
    cancelNaming: () => set({ naming: null }),

    editNaming(changes) {
      const { naming } = get();
      if (naming)
        set({ naming: { ...naming, item: { ...naming.item, ...changes }, problem: null } });
    },

    async submitNaming(how = 'rename') {
      const { naming } = get();
      if (!naming) return;
      if (how === 'rename' && naming.item.label === naming.oldLabel) return set({ naming: null });
      const { show } = useNoticeStore.getState();
      const [rowsToWrite, text] = changeFor(naming, how);
      const problem = await change(naming.item, rowsToWrite);
      set((state) => ({ naming: problem && state.naming ? { ...state.naming, problem } : null }));
      if (!problem) show({ tone: 'done', text });
    },

    archive: (item) =>
      changeRow(
        item,
        'archived',
        (stored) => archived(stored, currentAccess().today),
        () => undoArchive(item),
      ),

    unarchive: (item) =>
      hasRoomFor(item, get().items)
        ? changeRow(item, 'unarchived', withinFreeLimit(unarchived))
        : useProStore.getState().offer('items', () => get().unarchive(item)),

    move: (item, direction) =>
      changeRow(item, 'moved', (stored, items) => reordered(stored, items, direction)),
  };
});
