import { AppDialog } from '../../components/ui/AppDialog';
import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { ButtonRow } from '../../components/ui/ButtonRow';
import { Field } from '../../components/ui/Field';
import { RadioGroup } from '../../components/ui/RadioGroup';
import { addTitle, KIND_WORDS, moduleTitle } from '../../domain/items/itemWording';
import { useItemStore } from '../../store/itemStore';
import { SKILL_SECTIONS } from '../../types/diary';
import { LABEL_MAX } from '../../lib/limits';

const MODULE_OPTIONS = SKILL_SECTIONS.map((value) => ({
  value,
  title: moduleTitle(value),
}));

// It subscribes inside the dialog's portal: a value passed through the portal arrives late and moves the cursor.
function NameField() {
  const naming = useItemStore((state) => state.naming);
  const { editNaming, submitNaming } = useItemStore.getState();
  return (
    <Field
      label="Name"
      autoFocus
      limit={LABEL_MAX}
      returnKeyType="done"
      submitBehavior="submit"
      value={naming?.item.label ?? ''}
      problem={naming?.problem}
      onChangeText={(label) => editNaming({ label })}
      onSubmitEditing={submitNaming}
    />
  );
}

export function ItemNameDialog() {
  const naming = useItemStore((state) => state.naming);
  if (!naming) return null;
  const { editNaming, submitNaming, cancelNaming } = useItemStore.getState();
  const { item, isNew } = naming;

  return (
    <AppDialog
      title={isNew ? addTitle(item.kind) : `Rename ${KIND_WORDS[item.kind].one}`}
      hasInput
      onDismiss={cancelNaming}
    >
      <NameField />
      {isNew && item.kind === 'skill' && (
        <RadioGroup
          name="Module"
          shape="chip"
          options={MODULE_OPTIONS}
          selected={item.skillModule}
          onSelect={(skillModule) => editNaming({ skillModule })}
        />
      )}
      {!isNew && (
        <AppText color="secondary">
          Past days keep the old name. For something different, such as another dose or another
          behavior, archive this one and add a new one.
        </AppText>
      )}
      <ButtonRow>
        <Button title="Cancel" onPress={cancelNaming} />
        <Button look="primary" title={isNew ? 'Add' : 'Rename'} onPress={submitNaming} />
      </ButtonRow>
    </AppDialog>
  );
}
