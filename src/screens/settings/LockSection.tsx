import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { ListRow } from '../../components/ui/ListRow';
import { Section } from '../../components/ui/Section';
import { useLockSetupStore } from '../../store/lockSetupStore';
import { usePreferencesStore } from '../../store/preferencesStore';
import { LOCK_TITLES, type LockIntent } from './LockSetupScreen';

export function LockSection() {
  const navigation = useNavigation();
  const lockMode = usePreferencesStore((state) => state.lockMode);
  const canUseBiometrics = useLockSetupStore((state) => state.canUseBiometrics);
  useEffect(() => void useLockSetupStore.getState().checkBiometrics(), []);

  const row = (intent: LockIntent) => (
    <ListRow
      title={LOCK_TITLES[intent]}
      onPress={() => navigation.navigate('LockSetup', { intent })}
    />
  );
  if (lockMode === 'none') {
    return (
      <Section title="Lock" hint="Off. Anyone who opens the app can read the diary.">
        {row('set')}
      </Section>
    );
  }
  return (
    <Section title="Lock" hint="On. It locks at launch and after a minute away.">
      {row('change')}
      {lockMode === 'pinBiometric' ? row('biometricsOff') : canUseBiometrics && row('biometricsOn')}
      {row('remove')}
    </Section>
  );
}
