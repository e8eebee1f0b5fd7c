import { useEffect, useState } from 'react';
import { Button } from '../../components/ui/Button';
import { usePinStore } from '../../store/pinStore';
import { usePreferencesStore } from '../../store/preferencesStore';
import { EraseDialog } from '../overlays/EraseDialog';
import { GatePage } from './GatePage';
import { PinCheck } from './PinCheck';

export function LockScreen() {
  const usesBiometrics = usePreferencesStore((state) => state.lockMode === 'pinBiometric');
  const isReadable = usePinStore((state) => state.record !== null);
  const { unlockWithPin, unlockWithBiometrics } = usePinStore.getState();
  const [hasForgotten, setHasForgotten] = useState(false);

  // Once per lock. The prompt makes the app inactive, so asking on each return would never end.
  useEffect(() => {
    if (isReadable) void unlockWithBiometrics();
  }, [isReadable, unlockWithBiometrics]);

  return (
    <GatePage title="Locked" subtitle="Enter your PIN to open the diary.">
      <PinCheck onSubmit={unlockWithPin} />
      {usesBiometrics && isReadable && (
        <Button icon="unlock" title="Use face or fingerprint" onPress={unlockWithBiometrics} />
      )}
      <Button
        look="link"
        color="secondary"
        title="Forgot PIN?"
        onPress={() => setHasForgotten(true)}
      />
      {hasForgotten && (
        <EraseDialog
          title="Forgot your PIN?"
          preface="A PIN cannot be recovered. The only way to reset it is to erase the diary."
          onCancel={() => setHasForgotten(false)}
        />
      )}
    </GatePage>
  );
}
