import { useState } from 'react';
import { passphraseProblem, repeatProblem } from '../../domain/backup/backupRules';
import { PASSPHRASE_MIN } from '../../lib/limits';
import { AppDialog } from '../ui/AppDialog';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { ButtonRow } from '../ui/ButtonRow';
import { Field } from '../ui/Field';
import { SwitchRow } from '../ui/SwitchRow';
import { passphraseInput } from './passphraseInput';

interface Props {
  onSubmit: (passphrase: string) => void;
  onCancel: () => void;
}

// Inside the dialog, because state held outside its portal reaches a native field one key late.
function NewPassphraseForm({ onSubmit, onCancel }: Props) {
  const [passphrase, setPassphrase] = useState('');
  const [repeated, setRepeated] = useState('');
  const [isShown, setIsShown] = useState(false);
  const [hasTried, setHasTried] = useState(false);
  const problem = passphraseProblem(passphrase);
  const mismatch = problem ? null : repeatProblem(passphrase, repeated);

  function submit() {
    setHasTried(true);
    if (!problem && !mismatch) onSubmit(passphrase);
  }

  return (
    <>
      <AppText color="secondary">
        At least {PASSPHRASE_MIN} characters. Write it down: nobody can reset it.
      </AppText>
      <Field
        label="Passphrase"
        {...passphraseInput(isShown)}
        autoFocus
        value={passphrase}
        problem={hasTried ? problem : null}
        onChangeText={setPassphrase}
      />
      <Field
        label="Repeat passphrase"
        {...passphraseInput(isShown)}
        value={repeated}
        problem={hasTried ? mismatch : null}
        onChangeText={setRepeated}
        onSubmitEditing={submit}
      />
      <SwitchRow title="Show passphrase" isOn={isShown} onChange={setIsShown} />
      <ButtonRow>
        <Button title="Cancel" onPress={onCancel} />
        <Button look="primary" title="Encrypt and export" onPress={submit} />
      </ButtonRow>
    </>
  );
}

export function NewPassphraseDialog(props: Props) {
  return (
    <AppDialog title="Choose a passphrase" hasInput onDismiss={props.onCancel}>
      <NewPassphraseForm {...props} />
    </AppDialog>
  );
}
