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
import { newId } from '../services/crypto/ids';
import { currentInstant } from '../services/device/clockService';
import type { StoredChain } from '../types/chain';
import { useClockStore } from './clockStore';
import { createEditorStore } from './createEditorStore';

export const useChainStore = createEditorStore({
  subject: 'chain',
  mayOpen: () => true,
  formOf: (stored: StoredChain | null, id) =>
    stored ? chainFormOf(stored) : blankChain(id, useClockStore.getState().today),
  sameForm: sameChainForm,
  problemIn: chainProblem,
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

/** Opening this id starts a chain. Nothing is stored until something is entered. */
export function newChainId(): string {
  return newId();
}

export function addChainLink(chainId: string): void {
  const link = { id: newId(), text: '' };
  useChainStore.getState().edit(chainId, (form) => withLinks(form, [...form.links, link]));
}
