import { useCallback } from 'react';
import { useChainListStore, type ChainScope } from '../store/chainListStore';
import { useRefreshOnFocus } from './useRefreshOnFocus';

/** Saved and unsaved chains, read again whenever the screen comes into view. Null until then. */
export function useChains(scope: ChainScope) {
  const rows = useChainListStore((state) => state.lists[scope] ?? null);
  const failure = useChainListStore((state) => state.failures[scope] ?? null);
  const retry = useCallback(() => useChainListStore.getState().refresh(scope), [scope]);
  useRefreshOnFocus(retry);
  return { rows, failure, retry };
}
