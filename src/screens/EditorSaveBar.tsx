import { useShallow } from 'zustand/react/shallow';
import { SaveBar } from '../components/ui/SaveBar';
import type { EditorStore } from '../store/createEditorStore';
import type { SaveStatus } from '../types/diary';

const RESTING_WORDS: Record<SaveStatus, string> = {
  draft: 'Saved as a draft',
  complete: 'No changes',
};

interface Props<Form, Stored> {
  store: EditorStore<Form, Stored>;
  formKey: string;
  noun: string;
  /** As stored. Absent before the first save. */
  status?: SaveStatus;
  onCancel?: () => void;
}

export function EditorSaveBar<Form, Stored>({
  store: useEditor,
  formKey,
  noun,
  status,
  onCancel,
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
      restingWords={status ? RESTING_WORDS[status] : `No ${noun} yet`}
      onCancel={onCancel}
      onSave={(chosen) => save(formKey, chosen)}
      onDiscard={() => discard(formKey)}
    />
  );
}
