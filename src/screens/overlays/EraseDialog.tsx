import { useState } from 'react';
import { ConfirmDialog } from '../../components/ui/ConfirmDialog';
import { useEraseStore } from '../../store/eraseStore';

const WARNING =
  'Every card, item and chain, what you wrote to talk about, any unsaved changes and the lock will be removed from this device. Only a backup can bring the diary back. Pro can be restored afterwards.';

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

  return (
    <ConfirmDialog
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
