import { useState } from 'react';
import { CrisisResources } from '../../components/crisis/CrisisResources';
import { AppDialog } from '../../components/ui/AppDialog';
import { CrashBoundary } from '../../components/ui/CrashBoundary';
import { Overlay } from '../../components/ui/Overlay';
import { useLoaded } from '../../hooks/useLoaded';
import { useCrisisStore } from '../../store/crisisStore';
import { useLockStore } from '../../store/lockStore';
import { useStartupStore } from '../../store/startupStore';
import { loadSheet } from '../lazyChunks';

const TITLE = 'Help is available now';

/** The sheet's code loads just after launch. Until it has, or if it fails, a dialog stands in. */
export function CrisisSheet() {
  const isOpen = useCrisisStore((state) => state.isOpen);
  const failure = useCrisisStore((state) => state.failure);
  const isUnlocked = useLockStore((state) => state.isUnlocked);
  const { module } = useLoaded(loadSheet);
  const [hasSheetCrashed, setHasSheetCrashed] = useState(false);
  if (!isOpen) return null;

  const { call, text, hide } = useCrisisStore.getState();
  const resources = (
    <CrisisResources failure={failure} onCall={call} onText={text} onClose={hide} />
  );
  function giveUp() {
    hide();
    useStartupStore.getState().noteCrash();
  }

  return module && !hasSheetCrashed ? (
    <CrashBoundary key="sheet" onCrash={() => setHasSheetCrashed(true)}>
      {/* Android's Back goes to the newest listener, and unlocking after a call adds the tabs' own. */}
      <Overlay key={String(isUnlocked)}>
        <module.Sheet title={TITLE} onClose={hide}>
          {resources}
        </module.Sheet>
      </Overlay>
    </CrashBoundary>
  ) : (
    <CrashBoundary key="dialog" onCrash={giveUp}>
      <AppDialog title={TITLE} onDismiss={hide}>
        {resources}
      </AppDialog>
    </CrashBoundary>
  );
}
