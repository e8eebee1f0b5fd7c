import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useClockStore } from '../store/clockStore';
import { useLockStore } from '../store/lockStore';
import { usePreferencesStore } from '../store/preferencesStore';

const CLOCK_CHECK_MS = 10_000;

/** Keeps the current day and the lock in step with the device. */
export function useAppLifecycle(): void {
  const hasLock = usePreferencesStore((state) => state.lockMode !== 'none');

  useEffect(() => {
    const { tick } = useClockStore.getState();
    const timer = setInterval(tick, CLOCK_CHECK_MS);
    function follow(appState: string) {
      // The day first, so that whatever follows a return already knows it.
      if (appState === 'active') tick();
      useLockStore.getState().noteAppState(appState);
    }
    const subscription = AppState.addEventListener('change', follow);
    // Android can rebuild the screens while the stores live on, and announce the return before now.
    if (AppState.currentState === 'active' && !useLockStore.getState().isInFront) follow('active');
    return () => {
      clearInterval(timer);
      subscription.remove();
    };
  }, []);

  useEffect(() => {
    if (!hasLock) return;
    const { protectScreen } = useLockStore.getState();
    void protectScreen(true);
    return () => void protectScreen(false);
  }, [hasLock]);
}
