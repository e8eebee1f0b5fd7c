import { create, type StoreApi, type UseBoundStore } from 'zustand';
import { telemetry } from '../services/telemetry/telemetryService';
import type { OpenedDiary } from '../types/openedDiary';
import { FIRST_RUN_PREFERENCES } from '../types/preferences';

interface DiaryLifetime {
  /** Goes up each time a diary is opened, restored or erased. Screens are keyed by it. */
  generation: number;
  opened: OpenedDiary;
}

type SetState<State> = (changes: Partial<State> | ((state: State) => Partial<State>)) => void;

export const useDiaryLifetime = create<DiaryLifetime>()(() => ({
  generation: 0,
  opened: { preferences: FIRST_RUN_PREFERENCES, items: [], unsavedKeys: { card: [], chain: [] } },
}));

export function beginDiary(opened: OpenedDiary): void {
  telemetry.setEnabled(!opened.preferences.analyticsOptOut);
  useDiaryLifetime.setState(({ generation }) => ({ generation: generation + 1, opened }));
}

/**
 * A store that lives as long as one diary. `define` runs afresh for each, and the `set` of an
 * earlier one does nothing, so work that was still in flight drops its result.
 */
export function createDiaryStore<State>(
  define: (set: SetState<State>, get: () => State, diary: OpenedDiary) => State,
): UseBoundStore<StoreApi<State>> {
  function stateOf(lifetime: DiaryLifetime): State {
    const set: SetState<State> = (changes) => {
      if (lifetime === useDiaryLifetime.getState()) store.setState(changes);
    };
    return define(set, () => store.getState(), lifetime.opened);
  }
  const store = create<State>()(() => stateOf(useDiaryLifetime.getState()));
  useDiaryLifetime.subscribe((lifetime) => store.setState(stateOf(lifetime), true));
  return store;
}
