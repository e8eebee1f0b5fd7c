import { isValidPin } from '../domain/lock/lockRules';
import { PIN_MAX, PIN_MIN } from '../lib/limits';
import { Refusal } from '../lib/refusal';
import { hasBiometrics } from '../services/lock/biometricService';
import { deletePinRecord, newPinRecord, writePinRecord } from '../services/lock/pinService';
import type { LockMode } from '../types/preferences';
import { attempt, attemptOrNotify } from './attempt';
import { createDiaryStore } from './diaryLifetime';
import { useLockStore } from './lockStore';
import { announce } from './noticeStore';
import { usePinStore } from './pinStore';
import { changePreferences, usePreferencesStore } from './preferencesStore';

interface LockSetupState {
  canUseBiometrics: boolean;
  checkBiometrics: () => Promise<void>;
  /** These two resolve to null, or to why the lock was not changed. */
  setPin: (pin: string) => Promise<string | null>;
  setLockMode: (lockMode: LockMode) => Promise<string | null>;
}

const MODE_RESULTS: Record<LockMode, string> = {
  none: 'The lock is off.',
  pin: 'Only your PIN opens the diary now.',
  pinBiometric: 'Your face or fingerprint opens the diary now.',
};

export const useLockSetupStore = createDiaryStore<LockSetupState>((set) => ({
  canUseBiometrics: false,

  checkBiometrics: () =>
    attemptOrNotify('biometrics', async () => set({ canUseBiometrics: await hasBiometrics() })),

  setPin: (pin) =>
    attempt('lockWrite', async () => {
      if (!isValidPin(pin)) throw new Refusal(`A PIN has ${PIN_MIN} to ${PIN_MAX} digits.`);
      const isFirst = usePreferencesStore.getState().lockMode === 'none';
      // Before the slow part, so that leaving during it locks the diary again.
      if (isFirst) useLockStore.getState().unlock();
      // The secret goes first: a lock without one could never be opened.
      await writePinRecord(await newPinRecord(pin));
      // A lock screen that came up meanwhile holds the old record, and would write it back.
      await usePinStore.getState().readRecord();
      if (isFirst) await changePreferences({ lockMode: 'pin' });
      announce(isFirst ? 'Your PIN is set.' : 'Your PIN was changed.');
    }),

  setLockMode: (lockMode) =>
    attempt('lockWrite', async () => {
      await changePreferences({ lockMode });
      announce(MODE_RESULTS[lockMode]);
      if (lockMode === 'none') await attemptOrNotify('cleanUp', deletePinRecord);
    }),
}));
