import { currentMoment } from '../services/device/clockService';
import type { Day } from '../types/diary';
import { hasWorkOn, useCardStore } from './cardStore';
import { useClockStore } from './clockStore';
import { createDiaryStore } from './diaryLifetime';
import { useLockStore } from './lockStore';

/** Someone who saved this recently is taken to be still at work on the card. */
const STILL_AT_WORK_MS = 15 * 60_000;
const LONG_ABSENCE_MS = 60 * 60_000;

/** Which day's card the Today tab shows. */
interface TodayTabState {
  /** Null while the tab follows the calendar. */
  heldDate: Day | null;
  lastSavedAt: number;
  show: (date: Day) => void;
  showToday: () => void;
}

export const useTodayTabStore = createDiaryStore<TodayTabState>((set) => ({
  heldDate: null,
  lastSavedAt: 0,
  show: (date) => set({ heldDate: date === useClockStore.getState().today ? null : date }),
  showToday() {
    // First, or a midnight that has not been noticed yet would hold yesterday's card again.
    useClockStore.getState().tick();
    set({ heldDate: null });
  },
}));

useCardStore.subscribe(({ commits }, before) => {
  if (commits > before.commits) useTodayTabStore.setState({ lastSavedAt: currentMoment().wall });
});

useLockStore.subscribe(({ returns, lastAwayMs }, before) => {
  if (returns !== before.returns && lastAwayMs > LONG_ABSENCE_MS)
    useTodayTabStore.getState().showToday();
});

// The date never changes under someone at work. An untouched Today moves on.
useClockStore.subscribe(({ today }, before) => {
  if (today === before.today) return;
  const { heldDate, lastSavedAt, show } = useTodayTabStore.getState();
  const cards = useCardStore.getState();
  const wasJustSaved =
    cards.open[before.today]?.wasSaved && currentMoment().wall - lastSavedAt < STILL_AT_WORK_MS;
  show(heldDate ?? (hasWorkOn(cards, before.today) || wasJustSaved ? before.today : today));
});
