import { ExportForm } from '../../components/settings/ExportForm';
import { Button } from '../../components/ui/Button';
import { Message } from '../../components/ui/Message';
import { Panel } from '../../components/ui/Panel';
import { Section } from '../../components/ui/Section';
import { shortDate } from '../../lib/dayLabels';
import { counted } from '../../lib/text';
import { useBackupStore } from '../../store/backupStore';
import { useCardStore } from '../../store/cardStore';
import { useChainStore } from '../../store/chainStore';
import { BackupDialogs } from './BackupDialogs';

export function BackupSection() {
  const failure = useBackupStore((state) => state.failure);
  const result = useBackupStore((state) => state.result);
  const { exportBackup, pickBackup } = useBackupStore.getState();
  const unsavedDays = useCardStore((state) => state.unsavedKeys);
  const unsavedChains = useChainStore((state) => state.unsavedKeys.length);
  const unsaved = [
    ...unsavedDays.map(shortDate),
    ...(unsavedChains > 0 ? [counted(unsavedChains, 'chain')] : []),
  ];

  return (
    <Section
      title="Backup"
      hint="A lost phone means a lost diary, unless you make a backup and keep it somewhere else."
    >
      <Panel>
        {unsaved.length > 0 && (
          <Message
            tone="note"
            text={`Unsaved changes are not in a backup: ${unsaved.join('; ')}.`}
          />
        )}
        <ExportForm onExport={exportBackup} />
        <Button icon="download" title="Restore backup" onPress={pickBackup} />
        <Message text={failure} />
        <Message tone="done" text={result} />
      </Panel>
      <BackupDialogs />
    </Section>
  );
}
