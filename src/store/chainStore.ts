import { deleteChain, insertChains, readChain } from '../data/repositories/chainRepository';
import { readItems } from '../data/repositories/itemRepository';
import {
  blankChain,
  chainFormOf,
  chainProblem,
  sameChainForm,
  savedChain,
  withLinks,
} from '../domain/chains/chainRules';
import { shortTitle } from '../domain/chains/chainWording';
import { CHAIN_LINKS_MAX } from '../lib/limits';
import { moveOneStep, type Direction } from '../lib/lists';
import { newId } from '../services/crypto/ids';
import { currentInstant } from '../services/device/clockService';
import type { ChainForm, ChainStart, StoredChain } from '../types/chain';
import { useClockStore } from './clockStore';
import { createEditorStore, type EditorStore } from './createEditorStore';
import { createDiaryStore } from './diaryLifetime';

interface ChainEvents {
  starts: Record<string, ChainStart>;
  /** A chain may be open in two tabs, and both editors close when it is deleted. */
  deletedIds: string[];
}

/** What has happened to chains since launch that no row records. */
export const useChainEvents = createDiaryStore<ChainEvents>(() => ({ starts: {}, deletedIds: [] }));

function plainStart(): ChainStart {
  return { date: useClockStore.getState().today, targetItemId: null };
}

export const useChainStore: EditorStore<ChainForm, StoredChain | null> = createEditorStore({
  subject: 'chain',
  mayOpen: (id) => !useChainEvents.getState().deletedIds.includes(id),
  formOf: (stored: StoredChain | null, id) =>
    stored
      ? chainFormOf(stored)
      : blankChain(id, useChainEvents.getState().starts[id] ?? plainStart()),
  sameForm: sameChainForm,
  problemIn: (form) => chainProblem(form, useChainStore.getState().open[form.id]?.stored ?? null),
  nameOf: (_, form) => `“${shortTitle(form)}”`,
  read: readChain,
  erase: deleteChain,

  async write(sql, id, form, status) {
    const [stored, items] = [await readChain(sql, id), await readItems(sql)];
    const chain = savedChain({ form, status, stored, items, now: currentInstant() });
    await deleteChain(sql, id);
    await insertChains(sql, { chains: [chain], chainLinks: chain.links });
    return chain;
  },
});

/** Gives the id to open in the editor. Nothing is stored or unsaved until something is entered. */
export function startChain(start = plainStart()): string {
  const id = newId();
  useChainEvents.setState(({ starts }) => ({ starts: { ...starts, [id]: start } }));
  return id;
}

export function closeDeletedChain(id: string): void {
  useChainEvents.setState(({ deletedIds }) => ({ deletedIds: [...deletedIds, id] }));
}

export function changeChain(id: string, changes: Partial<ChainForm>): void {
  useChainStore.getState().edit(id, (form) => ({ ...form, ...changes }));
}

type Links = ChainForm['links'];

function changeLinks(chainId: string, change: (links: Links) => Links): void {
  useChainStore.getState().edit(chainId, (form) => withLinks(form, change(form.links)));
}

export function addLink(chainId: string): void {
  changeLinks(chainId, (links) =>
    links.length < CHAIN_LINKS_MAX ? [...links, { id: newId(), text: '' }] : links,
  );
}

export function writeLink(chainId: string, id: string, text: string): void {
  changeLinks(chainId, (links) => links.map((link) => (link.id === id ? { id, text } : link)));
}

export function moveLink(chainId: string, id: string, direction: Direction): void {
  changeLinks(chainId, (links) => {
    const index = links.findIndex((link) => link.id === id);
    return moveOneStep(links, index, direction);
  });
}

export function removeLink(chainId: string, id: string): void {
  changeLinks(chainId, (links) => links.filter((link) => link.id !== id));
}
