import { useEffect, useState } from 'react';
import { ConfirmDialog } from '../../components/ui/ConfirmDialog';
import { useEraseStore } from '../../store/eraseStore';

const WARNING =
  'Every card, item and chain, any unsaved changes and the lock will be removed from this device. Only a backup can bring the diary back. Pro can be restored afterwards.';

/** A double tap on the button that opens this must not land on the one that erases. */
const ARM_AFTER_MS = 600;

interface Props {
  title: string;
  preface?: string;
  onCancel: () => void;
}

/** A successful erase replaces the screen that shows this. */
export function EraseDialog({ title, preface, onCancel }: Props) {
  const isErasing = useEraseStore((state) => state.isErasing);
  const eraseEverything = useEraseStore((state) => state.eraseEverything);
  const [failure, setFailure] = useState<string | null>(null);
  const [isArmed, setIsArmed] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsArmed(true), ARM_AFTER_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <ConfirmDialog
      isArmed={isArmed}
      title={title}
      body={preface ? `${preface}\n\n${WARNING}` : WARNING}
      action="Erase everything"
      failure={failure}
      isBusy={isErasing}
      onConfirm={async () => setFailure(await eraseEverything())}
      onCancel={onCancel}
    />
  );
}
