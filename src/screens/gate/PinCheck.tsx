import { useEffect } from 'react';
import { PinPad } from '../../components/lock/PinPad';
import { Pending } from '../../components/ui/Pending';
import { useWaitSeconds } from '../../hooks/useWaitSeconds';
import { counted } from '../../lib/text';
import { usePinStore } from '../../store/pinStore';

interface Props {
  onSubmit: (pin: string) => void;
}

function wordWait(seconds: number): string {
  const wait =
    seconds > 120 ? counted(Math.ceil(seconds / 60), 'minute') : counted(seconds, 'second');
  return `Too many tries. Try again in ${wait}.`;
}

/** Asks for the present PIN, on the lock screen and before the lock is changed. */
export function PinCheck({ onSubmit }: Props) {
  const isReadable = usePinStore((state) => state.record !== null);
  const readFailure = usePinStore((state) => state.readFailure);
  const isChecking = usePinStore((state) => state.isChecking);
  const problem = usePinStore((state) => state.problem);
  const readRecord = usePinStore((state) => state.readRecord);
  const waitSeconds = useWaitSeconds();
  useEffect(() => void readRecord(), [readRecord]);

  if (!isReadable) return <Pending failure={readFailure} onRetry={readRecord} />;
  return (
    <PinPad
      problem={problem}
      countdown={waitSeconds > 0 ? wordWait(waitSeconds) : null}
      isBusy={isChecking}
      disabled={waitSeconds > 0}
      onSubmit={onSubmit}
    />
  );
}
