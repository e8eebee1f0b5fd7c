import { View } from 'react-native';
import { AppDialog } from '../../components/ui/AppDialog';
import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { ButtonRow } from '../../components/ui/ButtonRow';
import { Field } from '../../components/ui/Field';
import { layout } from '../../components/ui/layout';
import { ListRow } from '../../components/ui/ListRow';
import { RadioGroup } from '../../components/ui/RadioGroup';
import { addTitle, KIND_WORDS, moduleTitle, NAME_HINTS } from '../../domain/items/itemWording';
import { LABEL_MAX } from '../../lib/limits';
import { useItemStore } from '../../store/itemStore';
import { SKILL_SECTIONS } from '../../types/diary';

const MODULE_OPTIONS = SKILL_SECTIONS.map((value) => ({ value, title: moduleTitle(value) }));

// It subscribes inside the dialog's portal: a value passed through the portal arrives late and moves the cursor.
function NameField() {
  const naming = useItemStore((state) => state.naming);
  if (!naming) return null;
  const { editNaming, submitNaming } = useItemStore.getState();
  const isNew = naming.oldLabel === null;
  const hint = isNew && NAME_HINTS[naming.item.kind];
  return (
    <View style={layout.tight}>
      <Field
        label="Name"
        autoFocus
        limit={LABEL_MAX}
        returnKeyType="done"
        // The Enter key never chooses between Rename and Replace.
        submitBehavior={isNew ? 'submit' : 'blurAndSubmit'}
        onSubmitEditing={isNew ? () => submitNaming() : undefined}
        value={naming.item.label}
        problem={naming.problem}
        onChangeText={(label) => editNaming({ label })}
      />
      {hint && (
        <AppText variant="small" color="secondary">
          {hint}
        </AppText>
      )}
    </View>
  );
}

export function ItemNameDialog() {
  const naming = useItemStore((state) => state.naming);
  if (!naming) return null;
  const { editNaming, submitNaming, cancelNaming } = useItemStore.getState();
  const { item, oldLabel } = naming;
  const cancel = <Button title="Cancel" onPress={cancelNaming} />;

  if (oldLabel === null) {
    return (
      <AppDialog title={addTitle(item.kind)} hasInput onDismiss={cancelNaming}>
        <NameField />
        {item.kind === 'skill' && (
          <RadioGroup
            name="Module"
            options={MODULE_OPTIONS}
            selected={item.skillModule}
            onSelect={(skillModule) => editNaming({ skillModule })}
          />
        )}
        <ButtonRow>
          {cancel}
          <Button look="primary" title="Add" onPress={() => submitNaming()} />
        </ButtonRow>
      </AppDialog>
    );
  }

  const difference =
    item.kind === 'medication' ? 'A new dose, or another medicine.' : 'Something different.';
  return (
    <AppDialog title={`Edit ${KIND_WORDS[item.kind].one}`} hasInput onDismiss={cancelNaming}>
      <NameField />
      <View style={layout.stack}>
        <ListRow
          isOutlined
          title="Rename"
          detail="The same thing in new words. Reports keep it as one row."
          onPress={() => submitNaming('rename')}
        />
        <ListRow
          isOutlined
          title="Replace"
          detail={`${difference} It starts today, and “${oldLabel}” is archived.`}
          onPress={() => submitNaming('replace')}
        />
        <AppText variant="small" color="faint">
          Either way, saved cards keep the old name.
        </AppText>
      </View>
      {cancel}
    </AppDialog>
  );
}
