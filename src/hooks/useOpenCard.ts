import { useEffect } from 'react';
import { mayOpenDay } from '../domain/access/accessRules';
import { hasWorkOn, useCardStore } from '../store/cardStore';
import { useStartupStore } from '../store/startupStore';
import type { Day } from '../types/diary';
import { useAccess } from './useAccess';

/** Loads a day's card. It does not follow the form, so an answer does not re-render the caller. */
export function useOpenCard(date: Day) {
  const access = useAccess();
  const mayOpen = useCardStore((state) => mayOpenDay(access, date, hasWorkOn(state, date)));
  const stored = useCardStore((state) => state.open[date]?.stored);
  const failure = useCardStore((state) => state.loadFailures[date] ?? null);
  const isReady = useStartupStore((state) => state.phase === 'ready');
  const load = useCardStore((state) => state.load);

  useEffect(() => {
    if (isReady && mayOpen && !stored) void load(date);
  }, [date, isReady, load, mayOpen, stored]);

  return { mayOpen, record: mayOpen ? stored : undefined, failure, retry: () => load(date) };
}
