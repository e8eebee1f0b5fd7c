import { View } from 'react-native';
import { ProgressBar } from 'react-native-paper';
import { ExportChoiceDialog } from '../../components/settings/ExportChoiceDialog';
import { NewPassphraseDialog } from '../../components/settings/NewPassphraseDialog';
import { PassphraseDialog } from '../../components/settings/PassphraseDialog';
import { RestoreDialog } from '../../components/settings/RestoreDialog';
import { AppDialog } from '../../components/ui/AppDialog';
import { AppText } from '../../components/ui/AppText';
import { useBackupStore } from '../../store/backupStore';

interface Props {
  unsaved: string | null;
  /** What a restore says when it cannot count what this device would lose. */
  warning: string;
  afterwards: string;
}

export function BackupDialogs(props: Props) {
  const { step, ...actions } = useBackupStore();

  switch (step.name) {
    case 'idle':
      return null;
    case 'exportChoice':
      return (
        <ExportChoiceDialog
          onWithPassphrase={actions.choosePassphrase}
          onWithout={() => actions.exportBackup(null)}
          onCancel={actions.cancelExport}
        />
      );
    case 'newPassphrase':
      return (
        <NewPassphraseDialog onSubmit={actions.exportBackup} onCancel={actions.cancelExport} />
      );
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
        <PassphraseDialog
          problem={step.problem}
          onSubmit={actions.submitPassphrase}
          onCancel={actions.cancelRestore}
        />
      );
    case 'confirm':
      return (
        <RestoreDialog
          offer={step.offer}
          {...props}
          result={step.result}
          onExportFirst={actions.startExport}
          onConfirm={actions.confirmRestore}
          onCancel={actions.cancelRestore}
        />
      );
  }
}
