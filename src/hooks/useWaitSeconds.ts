import { useSyncExternalStore } from 'react';
import { usePinStore, waitSecondsLeft } from '../store/pinStore';

function everyQuarterSecond(onTick: () => void): () => void {
  const timer = setInterval(onTick, 250);
  return () => clearInterval(timer);
}

/** How long until a PIN may be tried again. */
export function useWaitSeconds(): number {
  const waitEndsAt = usePinStore((state) => state.waitEndsAt);
  return useSyncExternalStore(everyQuarterSecond, () => waitSecondsLeft(waitEndsAt));
}
