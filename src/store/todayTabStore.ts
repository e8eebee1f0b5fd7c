import type { Day } from '../types/diary';
import { hasWorkOn, useCardStore } from './cardStore';
import { useClockStore } from './clockStore';
import { createDiaryStore } from './diaryLifetime';
import { useLockStore } from './lockStore';

/** Which day's card the Today tab shows. */
interface TodayTabState {
  /** Null while the tab follows the calendar. */
  heldDate: Day | null;
  /** Held only because it had changes at midnight, not by the user's choice. */
  isCarriedOver: boolean;
  show: (date: Day) => void;
  /** Once a carried-over card is saved, coming back to the app means today. */
  releaseCarriedOver: () => void;
}

export const useTodayTabStore = createDiaryStore<TodayTabState>((set, get) => ({
  heldDate: null,
  isCarriedOver: false,
  show: (date) =>
    set({ heldDate: date === useClockStore.getState().today ? null : date, isCarriedOver: false }),
  releaseCarriedOver() {
    const { heldDate, isCarriedOver } = get();
    if (heldDate && isCarriedOver && !hasWorkOn(useCardStore.getState(), heldDate)) {
      set({ heldDate: null, isCarriedOver: false });
    }
  },
}));

useLockStore.subscribe(({ returns }, before) => {
  if (returns !== before.returns) useTodayTabStore.getState().releaseCarriedOver();
});

// A card with changes keeps its date across midnight; an untouched one moves on.
useClockStore.subscribe(({ today }, before) => {
  if (today === before.today) return;
  const shown = useTodayTabStore.getState().heldDate ?? before.today;
  const isCarriedOver = hasWorkOn(useCardStore.getState(), shown);
  useTodayTabStore.setState({ heldDate: isCarriedOver ? shown : null, isCarriedOver });
});
