import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useAccess } from './useAccess';

/** Reads again whenever the screen comes into view, the day turns or Pro is unlocked. */
export function useRefreshOnFocus(refresh: () => unknown): void {
  const isFocused = useIsFocused();
  const access = useAccess();
  useEffect(() => {
    if (isFocused) refresh();
  }, [access, isFocused, refresh]);
}
