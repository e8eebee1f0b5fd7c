import type { NavigationState } from '@react-navigation/native';
import { useRef } from 'react';
import { LockScreen } from '../screens/gate/LockScreen';
import { ItemNameDialog } from '../screens/overlays/ItemNameDialog';
import { ProPrompt } from '../screens/overlays/ProPrompt';
import { useLockStore } from '../store/lockStore';
import { usePreferencesStore } from '../store/preferencesStore';
import { DiaryTabs } from './DiaryTabs';

/** Locking unmounts the diary with its dialogs, so none of it can be seen or read aloud. */
export function LockableDiary() {
  const hasLock = usePreferencesStore((state) => state.lockMode !== 'none');
  const isUnlocked = useLockStore((state) => state.isUnlocked);
  const place = useRef<NavigationState>(undefined);

  if (hasLock && !isUnlocked) return <LockScreen />;
  return (
    <>
      <DiaryTabs readPlace={() => place.current} onMove={(state) => (place.current = state)} />
      <ItemNameDialog />
      <ProPrompt />
    </>
  );
}
