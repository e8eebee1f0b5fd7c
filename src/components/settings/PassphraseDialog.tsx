import { useState } from 'react';
import { AppDialog } from '../ui/AppDialog';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { ButtonRow } from '../ui/ButtonRow';
import { Field } from '../ui/Field';
import { SwitchRow } from '../ui/SwitchRow';
import { passphraseInput } from './passphraseInput';

interface Props {
  problem: string | null;
  onSubmit: (passphrase: string) => void;
  onCancel: () => void;
}

// Inside the dialog, because state held outside its portal reaches a native field one key late.
function PassphraseForm({ problem, onSubmit, onCancel }: Props) {
  const [passphrase, setPassphrase] = useState('');
  const [isShown, setIsShown] = useState(false);
  const submit = () => onSubmit(passphrase);
  return (
    <>
      <AppText color="secondary">
        Enter the passphrase it was exported with. Capitals and spaces count.
      </AppText>
      <Field
        label="Backup passphrase"
        {...passphraseInput(isShown)}
        autoFocus
        value={passphrase}
        problem={passphrase === '' ? problem : null}
        onChangeText={setPassphrase}
        onSubmitEditing={submit}
      />
      <SwitchRow title="Show passphrase" isOn={isShown} onChange={setIsShown} />
      <ButtonRow>
        <Button title="Cancel" onPress={onCancel} />
        <Button look="primary" title="Open backup" onPress={submit} />
      </ButtonRow>
    </>
  );
}

export function PassphraseDialog(props: Props) {
  return (
    <AppDialog title="This backup is encrypted" hasInput onDismiss={props.onCancel}>
      <PassphraseForm {...props} />
    </AppDialog>
  );
}
