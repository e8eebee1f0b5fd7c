import { useState } from 'react';
import { passphraseProblem, repeatProblem } from '../../domain/backup/backupRules';
import { Button } from '../ui/Button';
import { Field } from '../ui/Field';
import { SwitchRow } from '../ui/SwitchRow';
import { SECRET_INPUT } from './PassphraseDialog';

interface Props {
  onExport: (passphrase: string | null) => void;
}

export function ExportForm({ onExport }: Props) {
  const [isEncrypted, setIsEncrypted] = useState(false);
  const [passphrase, setPassphrase] = useState('');
  const [repeated, setRepeated] = useState('');
  const [showsProblems, setShowsProblems] = useState(false);
  const [tooShort, mismatch] = [passphraseProblem(passphrase), repeatProblem(passphrase, repeated)];

  function submit() {
    const isRefused = isEncrypted && Boolean(tooShort ?? mismatch);
    setShowsProblems(isRefused);
    if (!isRefused) onExport(isEncrypted ? passphrase : null);
  }

  return (
    <>
      <SwitchRow
        title="Encrypt with a passphrase"
        hint={
          isEncrypted
            ? 'Without the passphrase nobody can open the backup, not even you.'
            : 'While this is off, anyone who has the file can read it.'
        }
        isOn={isEncrypted}
        onChange={setIsEncrypted}
      />
      {isEncrypted && (
        <>
          <Field
            label="Passphrase"
            {...SECRET_INPUT}
            value={passphrase}
            problem={showsProblems ? tooShort : null}
            onChangeText={setPassphrase}
          />
          <Field
            label="Repeat passphrase"
            {...SECRET_INPUT}
            value={repeated}
            problem={showsProblems ? mismatch : null}
            onChangeText={setRepeated}
          />
        </>
      )}
      <Button icon="share" title="Export backup" onPress={submit} />
    </>
  );
}
