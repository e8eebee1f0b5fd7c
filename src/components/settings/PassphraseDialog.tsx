import { useState } from 'react';
import { AppDialog } from '../ui/AppDialog';
import { Button } from '../ui/Button';
import { ButtonRow } from '../ui/ButtonRow';
import { Field } from '../ui/Field';
import { PASSPHRASE_MAX } from '../../lib/limits';

export const SECRET_INPUT = {
  secureTextEntry: true,
  autoCapitalize: 'none',
  autoCorrect: false,
  limit: PASSPHRASE_MAX,
} as const;

interface Props {
  problem: string | null;
  onSubmit: (passphrase: string) => void;
  onCancel: () => void;
}

export function PassphraseDialog({ problem, onSubmit, onCancel }: Props) {
  const [passphrase, setPassphrase] = useState('');
  const submit = () => onSubmit(passphrase);
  return (
    <AppDialog title="This backup is encrypted" hasInput onDismiss={onCancel}>
      <Field
        label="Backup passphrase"
        {...SECRET_INPUT}
        autoFocus
        value={passphrase}
        problem={problem}
        onChangeText={setPassphrase}
        onSubmitEditing={submit}
      />
      <ButtonRow>
        <Button title="Cancel" onPress={onCancel} />
        <Button look="primary" title="Open backup" onPress={submit} />
      </ButtonRow>
    </AppDialog>
  );
}
