import { create } from 'zustand';
import { isValidPin, wasAwayTooLong, type Moment } from '../domain/lock/lockRules';
import { PIN_MAX, PIN_MIN } from '../lib/limits';
import { Refusal } from '../lib/refusal';
import { currentMoment } from '../services/device/clockService';
import { closeSystemSheets, setScreenProtected } from '../services/device/screenProtection';
import { hasBiometrics, passesBiometrics } from '../services/lock/biometricService';
import { deletePinRecord, newPinRecord, writePinRecord } from '../services/lock/pinService';
import { attempt } from './attempt';
import { attemptOrNotify } from './noticeStore';
import { usePinStore } from './pinStore';
import { changePreferences, usePreferencesStore } from './preferencesStore';

interface LockState {
  /** Matters only while a lock is set. */
  isUnlocked: boolean;
  isInFront: boolean;
  leftAt: Moment | null;
  timesLocked: number;
  canUseBiometrics: boolean;
  noteAppState: (appState: string) => void;
  unlockWithPin: (pin: string) => Promise<void>;
  unlockWithBiometrics: () => Promise<void>;
  checkBiometrics: () => Promise<void>;
  protectScreen: (isProtected: boolean) => Promise<void>;
  /** These three resolve to null, or to why the lock was not changed. */
  setPin: (pin: string) => Promise<string | null>;
  removeLock: () => Promise<string | null>;
  toggleBiometrics: () => Promise<string | null>;
}

function lockMode() {
  return usePreferencesStore.getState().lockMode;
}

export const useLockStore = create<LockState>()((set, get) => ({
  isUnlocked: false,
  isInFront: true,
  leftAt: null,
  timesLocked: 0,
  canUseBiometrics: false,

  noteAppState(appState) {
    const { leftAt, timesLocked } = get();
    const now = currentMoment();
    if (appState !== 'active') {
      return set({ isInFront: false, leftAt: leftAt ?? (appState === 'background' ? now : null) });
    }
    const mustLock = lockMode() !== 'none' && leftAt !== null && wasAwayTooLong(leftAt, now);
    const locked = mustLock ? { isUnlocked: false, timesLocked: timesLocked + 1 } : {};
    // One update, so that the cover never lifts before the lock is on.
    set({ isInFront: true, leftAt: null, ...locked });
    if (mustLock) void attemptOrNotify('protection', closeSystemSheets);
  },

  async unlockWithPin(pin) {
    if (await usePinStore.getState().check(pin)) set({ isUnlocked: true });
  },

  async unlockWithBiometrics() {
    if (lockMode() !== 'pinBiometric' || !usePinStore.getState().record) return;
    const problem = await attempt('biometrics', async () => {
      if (!(await passesBiometrics())) return;
      set({ isUnlocked: true });
      await usePinStore.getState().forgetFailures();
    });
    if (problem) usePinStore.setState({ problem });
  },

  checkBiometrics: () =>
    attemptOrNotify('biometrics', async () => set({ canUseBiometrics: await hasBiometrics() })),

  protectScreen: (isProtected) =>
    attemptOrNotify('protection', () => setScreenProtected(isProtected)),

  setPin: (pin) =>
    attempt('lockWrite', async () => {
      if (!isValidPin(pin)) throw new Refusal(`A PIN has ${PIN_MIN} to ${PIN_MAX} digits.`);
      // The secret goes first: a lock without one could never be opened.
      await writePinRecord(await newPinRecord(pin));
      usePinStore.setState(usePinStore.getInitialState());
      set({ isUnlocked: true });
      if (lockMode() === 'none') await changePreferences({ lockMode: 'pin' });
    }),

  removeLock: () =>
    attempt('lockWrite', async () => {
      await changePreferences({ lockMode: 'none' });
      await attemptOrNotify('cleanUp', deletePinRecord);
    }),

  toggleBiometrics: () =>
    attempt('lockWrite', () =>
      changePreferences({ lockMode: lockMode() === 'pinBiometric' ? 'pin' : 'pinBiometric' }),
    ),
}));
