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
    if (mayOpen && stored === undefined) void load(date);
  }, [date, load, mayOpen, stored]);

  // Undefined until it is read, and null on a day with no card.
  const card = mayOpen ? stored : undefined;
  return { mayOpen, card, failure, retry: () => load(date) };
}
