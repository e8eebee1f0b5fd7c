import { Button } from '../../components/ui/Button';
import { ConfirmDialog } from '../../components/ui/ConfirmDialog';
import { Panel } from '../../components/ui/Panel';
import { Section } from '../../components/ui/Section';
import { useBackupStore } from '../../store/backupStore';
import { useRecoveryStore } from '../../store/recoveryStore';
import { BackupDialogs } from '../settings/BackupDialogs';

const WARNINGS = {
  damaged:
    'The damaged diary on this device will be deleted for good, with anything that is not in a backup.',
  newer:
    'The diary on this device is not damaged: updating the app will open it. Going on deletes it for good, with anything that is not in a backup.',
  unknown:
    'The diary on this device may be unharmed, and may open after a restart or once there is free space. Going on deletes it for good, with anything that is not in a backup.',
};

const AFTER_RESTORE =
  'Your PIN, if you set one, stays. Notes in reports and analytics start switched off, and Restore purchase brings Pro back.';
const AFTER_ERASE = 'The app starts as new, with no lock. Restore purchase brings Pro back.';

/** Neither shows anything of the diary that did not open, so neither needs its PIN. */
export function WaysOut() {
  const { step, failure, fault, ask, cancel, startAgain } = useRecoveryStore();
  const pickBackup = useBackupStore((state) => state.pickBackup);
  const warning = WARNINGS[fault() ?? 'unknown'];

  return (
    <Section title="If it will not open" hint="Both delete the diary on this device, after asking.">
      <Panel>
        <Button icon="download" title="Restore backup" onPress={pickBackup} />
        <Button look="danger" icon="trash-2" title="Start again" onPress={ask} />
      </Panel>
      <BackupDialogs unsaved={null} warning={warning} afterwards={AFTER_RESTORE} />
      {step !== 'idle' && (
        <ConfirmDialog
          title="Start again with an empty diary?"
          body={`${warning}\n\n${AFTER_ERASE}`}
          action="Erase everything"
          failure={failure}
          isBusy={step === 'erasing'}
          onConfirm={startAgain}
          onCancel={cancel}
        />
      )}
    </Section>
  );
}
