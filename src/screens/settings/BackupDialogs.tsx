import { View } from 'react-native';
import { ProgressBar } from 'react-native-paper';
import { PassphraseDialog } from '../../components/settings/PassphraseDialog';
import { AppDialog } from '../../components/ui/AppDialog';
import { AppText } from '../../components/ui/AppText';
import { ConfirmDialog } from '../../components/ui/ConfirmDialog';
import { describeBackup } from '../../domain/backup/backupRules';
import { useBackupStore } from '../../store/backupStore';

export function BackupDialogs() {
  const step = useBackupStore((state) => state.step);
  const { submitPassphrase, confirmRestore, cancel } = useBackupStore.getState();

  switch (step.name) {
    case 'idle':
      return null;
    case 'working':
      return (
        <AppDialog title={step.task}>
          <View>
            <ProgressBar aria-label={step.task} animatedValue={step.share} progress={step.share} />
          </View>
          <AppText color="secondary">Keep the app open until this is done.</AppText>
        </AppDialog>
      );
    case 'passphrase':
      return (
        <PassphraseDialog problem={step.problem} onSubmit={submitPassphrase} onCancel={cancel} />
      );
    case 'confirm':
      return (
        <ConfirmDialog
          title="Restore this backup?"
          body={`It holds ${describeBackup(step.backup)}.\n\nIt replaces every card, item and chain on this device, and clears any unsaved changes. Your lock and Pro stay as they are.`}
          action="Replace my data"
          onConfirm={confirmRestore}
          onCancel={cancel}
        />
      );
  }
}
