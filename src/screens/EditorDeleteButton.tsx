import { useState } from 'react';
import { Button } from '../components/ui/Button';
import { ConfirmDialog } from '../components/ui/ConfirmDialog';
import type { EditorStore } from '../store/createEditorStore';

interface Props<Form, Stored> {
  store: EditorStore<Form, Stored>;
  formKey: string;
  noun: string;
  warning: string;
  onDeleted: () => void;
}

export function EditorDeleteButton<Form, Stored>({
  store,
  formKey,
  noun,
  warning,
  onDeleted,
}: Props<Form, Stored>) {
  const [isAsking, setIsAsking] = useState(false);

  async function remove() {
    setIsAsking(false);
    if (await store.getState().remove(formKey)) onDeleted();
  }

  return (
    <>
      <Button look="danger" icon="trash-2" title="Delete" onPress={() => setIsAsking(true)} />
      {isAsking && (
        <ConfirmDialog
          title={`Delete this ${noun}?`}
          body={`${warning} This cannot be undone.`}
          action={`Delete ${noun}`}
          onConfirm={remove}
          onCancel={() => setIsAsking(false)}
        />
      )}
    </>
  );
}
