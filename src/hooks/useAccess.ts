import { useMemo } from 'react';
import type { Access } from '../domain/access/accessRules';
import { useClockStore } from '../store/clockStore';
import { usePreferencesStore } from '../store/preferencesStore';

export function useAccess(): Access {
  const isPro = usePreferencesStore((state) => state.proUnlocked);
  const today = useClockStore((state) => state.today);
  return useMemo(() => ({ isPro, today }), [isPro, today]);
}
