import { useShallow } from 'zustand/react/shallow';
import { SaveBar } from '../components/ui/SaveBar';
import type { EditorStore } from '../store/createEditorStore';

interface Props<Form, Stored> {
  store: EditorStore<Form, Stored>;
  formKey: string;
  restingWords?: string;
  onCancel?: () => void;
}

export function EditorSaveBar<Form, Stored>({
  store: useEditor,
  formKey,
  ...atRest
}: Props<Form, Stored>) {
  const { save, discard, ...state } = useEditor(
    useShallow(({ open: { [formKey]: editing }, save, discard }) => ({
      isDirty: editing?.isDirty ?? false,
      isSaved:
        editing !== undefined &&
        editing.wasSaved &&
        !editing.isDirty &&
        editing.savesPending === 0 &&
        !editing.failure,
      failure: editing?.failure ?? null,
      save,
      discard,
    })),
  );
  return (
    <SaveBar
      {...state}
      {...atRest}
      onSave={(status) => save(formKey, status)}
      onDiscard={() => discard(formKey)}
    />
  );
}
