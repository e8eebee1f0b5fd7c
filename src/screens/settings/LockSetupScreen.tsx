import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useState } from 'react';
import { PinPad } from '../../components/lock/PinPad';
import { BackButton } from '../../components/ui/BackButton';
import { Message } from '../../components/ui/Message';
import { Page } from '../../components/ui/Page';
import { PageTitle } from '../../components/ui/PageTitle';
import { PIN_MAX, PIN_MIN } from '../../lib/limits';
import { useLockSetupStore } from '../../store/lockSetupStore';
import { usePinStore } from '../../store/pinStore';
import { usePreferencesStore } from '../../store/preferencesStore';
import { PinCheck } from '../gate/PinCheck';

export const LOCK_TITLES = {
  set: 'Set a PIN',
  change: 'Change PIN',
  remove: 'Remove lock',
  biometricsOn: 'Use face or fingerprint',
  biometricsOff: 'Stop using face or fingerprint',
};
export type LockIntent = keyof typeof LOCK_TITLES;

const MODES = { remove: 'none', biometricsOn: 'pinBiometric', biometricsOff: 'pin' } as const;

const PROMPTS = {
  check: 'Enter your current PIN.',
  choose: `Choose ${PIN_MIN} to ${PIN_MAX} digits. If you forget them, the only way back in is to erase the diary.`,
  repeat: 'Enter the new PIN again.',
};

type Props = StaticScreenProps<{ intent: LockIntent }>;

export function LockSetupScreen({
  route: {
    params: { intent },
  },
}: Props) {
  const navigation = useNavigation();
  const [isConfirmed, setIsConfirmed] = useState(
    usePreferencesStore.getState().lockMode === 'none',
  );
  const [chosen, setChosen] = useState<string | null>(null);
  const [problem, setProblem] = useState<string | null>(null);
  const [isBusy, setIsBusy] = useState(false);
  const { setPin, setLockMode } = useLockSetupStore.getState();

  async function finish(change: () => Promise<string | null>) {
    setIsBusy(true);
    const failure = await change();
    setIsBusy(false);
    setProblem(failure);
    if (!failure && navigation.isFocused()) navigation.goBack();
  }

  async function confirm(pin: string) {
    if (!(await usePinStore.getState().check(pin))) return;
    if (intent === 'set' || intent === 'change') setIsConfirmed(true);
    else await finish(() => setLockMode(MODES[intent]));
  }

  async function enterNew(pin: string) {
    setChosen(chosen === null ? pin : null);
    if (chosen === pin) await finish(() => setPin(pin));
    else setProblem(chosen === null ? null : 'The two PINs were not the same. Start again.');
  }

  const newPinStep = chosen === null && !isBusy ? 'choose' : 'repeat';
  return (
    <Page top={<BackButton onPress={navigation.goBack} />}>
      <PageTitle
        title={LOCK_TITLES[intent]}
        subtitle={PROMPTS[isConfirmed ? newPinStep : 'check']}
      />
      {isConfirmed ? (
        <PinPad problem={problem} isBusy={isBusy} onSubmit={enterNew} />
      ) : (
        <>
          <Message text={problem} />
          <PinCheck onSubmit={confirm} />
        </>
      )}
    </Page>
  );
}
