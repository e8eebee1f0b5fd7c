import { withDatabase, type Sql } from '../data/db/connection';
import { readChainSummaries, readChainSummariesFor } from '../data/repositories/chainRepository';
import { readUnsaved } from '../data/repositories/unsavedRepository';
import { chainListRows } from '../domain/chains/chainRules';
import type { ChainListRow } from '../types/chain';
import type { Day } from '../types/diary';
import { attempt } from './attempt';
import { createDiaryStore } from './diaryLifetime';
import { useItemStore } from './itemStore';

/** One day's chains, or every chain. */
export type ChainScope = Day | 'all';

interface ChainListState {
  /** A list is absent until its first read succeeds. */
  lists: Partial<Record<ChainScope, ChainListRow[]>>;
  failures: Partial<Record<ChainScope, string | null>>;
  refresh: (scope: ChainScope) => Promise<void>;
}

async function readRows(sql: Sql, scope: ChainScope): Promise<ChainListRow[]> {
  const [saved, unsaved] = await Promise.all([
    scope === 'all' ? readChainSummaries(sql) : readChainSummariesFor(sql, scope),
    readUnsaved(sql, 'chain'),
  ]);
  const rows = chainListRows(saved, unsaved, useItemStore.getState().items);
  return rows.filter((row) => scope === 'all' || row.date === scope);
}

export const useChainListStore = createDiaryStore<ChainListState>((set) => ({
  lists: {},
  failures: {},
  async refresh(scope) {
    const failure = await attempt('read', async () => {
      const rows = await withDatabase((sql) => readRows(sql, scope));
      set(({ lists }) => ({ lists: { ...lists, [scope]: rows } }));
    });
    set(({ failures }) => ({ failures: { ...failures, [scope]: failure } }));
  },
}));
