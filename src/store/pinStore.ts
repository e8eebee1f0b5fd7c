import { waitAfter, waitLeft, withFailure, withoutFailures } from '../domain/lock/lockRules';
import { currentMoment } from '../services/device/clockService';
import { passesBiometrics } from '../services/lock/biometricService';
import { matchesPin, readPinRecord, writePinRecord } from '../services/lock/pinService';
import type { PinRecord } from '../types/preferences';
import { attempt, attemptOrNotify } from './attempt';
import { createDiaryStore } from './diaryLifetime';
import { useLockStore, watchForLock } from './lockStore';
import { usePreferencesStore } from './preferencesStore';

/** Checks the PIN wherever it is asked for, so that every wrong one counts towards the wait. */
interface PinState {
  record: PinRecord | null;
  readFailure: string | null;
  /** On the steady clock, so that changing the time does not shorten it. Null until first read. */
  waitEndsAt: number | null;
  isChecking: boolean;
  problem: string | null;
  readRecord: () => Promise<void>;
  /** False for the right PIN too, if whoever entered it has left since. */
  check: (pin: string) => Promise<boolean>;
  unlockWithPin: (pin: string) => Promise<void>;
  unlockWithBiometrics: () => Promise<void>;
}

export function waitSecondsLeft(waitEndsAt: number | null): number {
  return Math.max(0, Math.ceil(((waitEndsAt ?? 0) - currentMoment().steady) / 1000));
}

export const usePinStore = createDiaryStore<PinState>((set, get) => {
  async function forgetFailures() {
    const { record } = get();
    if (!record?.failedAttempts) return;
    const cleared = withoutFailures(record);
    set({ record: cleared, waitEndsAt: 0 });
    await attemptOrNotify('lockWrite', () => writePinRecord(cleared));
  }

  return {
    record: null,
    readFailure: null,
    waitEndsAt: null,
    isChecking: false,
    problem: null,

    async readRecord() {
      const readFailure = await attempt('lockRead', async () => {
        const record = await readPinRecord();
        const { wall, steady } = currentMoment();
        set({ record, waitEndsAt: get().waitEndsAt ?? steady + waitLeft(record, wall) });
      });
      set(readFailure ? { readFailure, record: null } : { readFailure, problem: null });
    },

    async check(pin) {
      const { record, isChecking, waitEndsAt } = get();
      if (!record || isChecking || waitSecondsLeft(waitEndsAt) > 0) return false;
      const hasLocked = watchForLock();
      set({ isChecking: true, problem: null });

      let isRight = false;
      const failure = await attempt('lockCount', async () => {
        // Counted before it is checked, or killing the app at the right moment would be a free guess.
        const counted = withFailure(record, currentMoment().wall);
        await writePinRecord(counted);
        isRight = await matchesPin(pin, record);
        const wait = isRight ? 0 : waitAfter(counted.failedAttempts);
        set({ record: counted, waitEndsAt: currentMoment().steady + wait });
      });
      if (isRight) await forgetFailures();
      set({ isChecking: false, problem: isRight ? null : (failure ?? 'That is not the PIN.') });
      return isRight && !hasLocked();
    },

    async unlockWithPin(pin) {
      if (await get().check(pin)) useLockStore.getState().unlock();
    },

    async unlockWithBiometrics() {
      if (usePreferencesStore.getState().lockMode !== 'pinBiometric' || !get().record) return;
      const hasLocked = watchForLock();
      set({ problem: null });
      const problem = await attempt('biometrics', async () => {
        if (!(await passesBiometrics()) || hasLocked()) return;
        useLockStore.getState().unlock();
        await forgetFailures();
      });
      if (problem) set({ problem });
    },
  };
});
