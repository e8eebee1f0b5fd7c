import { withDatabase } from '../data/db/connection';
import { readChainSummaries } from '../data/repositories/chainRepository';
import { readUnsaved } from '../data/repositories/unsavedRepository';
import { chainListRows } from '../domain/chains/chainRules';
import type { ChainListRow } from '../types/chain';
import { attempt } from './attempt';
import { createDiaryStore } from './diaryLifetime';

interface ChainListState {
  /** Null until the first read succeeds. */
  rows: ChainListRow[] | null;
  failure: string | null;
  refresh: () => Promise<void>;
}

export const useChainListStore = createDiaryStore<ChainListState>((set) => ({
  rows: null,
  failure: null,
  async refresh() {
    const failure = await attempt('read', () =>
      withDatabase(async (sql) => {
        set({
          rows: chainListRows(await readChainSummaries(sql), await readUnsaved(sql, 'chain')),
        });
      }),
    );
    set({ failure });
  },
}));
