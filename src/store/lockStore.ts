import { create } from 'zustand';
import { timeAway, wasAwayTooLong, type Moment } from '../domain/lock/lockRules';
import { currentMoment } from '../services/device/clockService';
import { closeSystemSheets, setScreenProtected } from '../services/device/screenProtection';
import { attemptOrNotify } from './attempt';
import { useDiaryLifetime } from './diaryLifetime';
import { usePreferencesStore } from './preferencesStore';

/** Whether the owner is still here. It belongs to the device, so it outlives a restore. */
interface LockState {
  /** A long absence ends it even with no lock set, so a lock that is being set just then is shut. */
  isUnlocked: boolean;
  isInFront: boolean;
  leftAt: Moment | null;
  /** How often the app has come back from the background, and after how long the last time. */
  returns: number;
  lastAwayMs: number;
  longAbsences: number;
  noteAppState: (appState: string) => void;
  unlock: () => void;
  protectScreen: (isProtected: boolean) => Promise<void>;
}

function hasLock(): boolean {
  return usePreferencesStore.getState().lockMode !== 'none';
}

export const useLockStore = create<LockState>()((set, get) => ({
  isUnlocked: false,
  isInFront: true,
  leftAt: null,
  returns: 0,
  lastAwayMs: 0,
  longAbsences: 0,

  noteAppState(appState) {
    const { leftAt, returns, longAbsences } = get();
    const now = currentMoment();
    if (appState !== 'active') {
      return set({ isInFront: false, leftAt: leftAt ?? (appState === 'background' ? now : null) });
    }
    if (leftAt === null) return set({ isInFront: true });

    const mustLock = wasAwayTooLong(leftAt, now);
    // One update, so that the cover never lifts before the lock is on.
    set({
      isInFront: true,
      leftAt: null,
      returns: returns + 1,
      lastAwayMs: timeAway(leftAt, now),
      ...(mustLock && { isUnlocked: false, longAbsences: longAbsences + 1 }),
    });
    if (mustLock && hasLock()) void attemptOrNotify('protection', closeSystemSheets);
  },

  unlock: () => set({ isUnlocked: true }),

  protectScreen: (isProtected) =>
    attemptOrNotify('protection', () => setScreenProtected(isProtected)),
}));

/** Call before a slow step. The result says whether the diary has locked, or been replaced, since. */
export function watchForLock(): () => boolean {
  const { longAbsences } = useLockStore.getState();
  const { generation } = useDiaryLifetime.getState();
  // An erase takes the lock away, and must not make it seem that the diary never locked.
  return () =>
    useDiaryLifetime.getState().generation !== generation ||
    (hasLock() && useLockStore.getState().longAbsences !== longAbsences);
}
