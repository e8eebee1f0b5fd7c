import { useEffect } from 'react';
import { mayOpenDay } from '../domain/access/accessRules';
import { hasWorkOn, useCardStore } from '../store/cardStore';
import type { Day } from '../types/diary';
import { useAccess } from './useAccess';

/** Loads a day's card. It does not follow the form, so an answer does not re-render the caller. */
export function useOpenCard(date: Day) {
  const access = useAccess();
  const mayOpen = useCardStore((state) => mayOpenDay(access, date, hasWorkOn(state, date)));
  const stored = useCardStore((state) => state.open[date]?.stored);
  const failure = useCardStore((state) => state.loadFailures[date] ?? null);
  const load = useCardStore((state) => state.load);

  useEffect(() => {
    if (mayOpen && !stored) void load(date);
  }, [date, load, mayOpen, stored]);

  return { mayOpen, record: mayOpen ? stored : undefined, failure, retry: () => load(date) };
}
