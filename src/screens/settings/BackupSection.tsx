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

const DAMAGE_WARNING =
  'The diary on this device is damaged, so the app cannot tell what the backup lacks. Anything that is not in the backup will be gone for good.';

export function BackupSection() {
  const startExport = useBackupStore((state) => state.startExport);
  const pickBackup = useBackupStore((state) => state.pickBackup);
  const unsavedDays = useCardStore((state) => state.unsavedKeys);
  const unsavedChains = useChainStore((state) => state.unsavedKeys.length);
  const chains = unsavedChains > 0 ? [counted(unsavedChains, 'chain')] : [];
  const unsaved = [...unsavedDays.map(shortDate), ...chains].join('; ') || null;

  return (
    <Section
      title="Backup"
      hint="A lost phone means a lost diary, unless you make a backup and keep it somewhere else."
    >
      <Panel>
        <Message tone="note" text={unsaved && `Unsaved changes are not in a backup: ${unsaved}.`} />
        <Button icon="share" title="Export backup" onPress={startExport} />
        <Button icon="download" title="Restore backup" onPress={pickBackup} />
      </Panel>
      <BackupDialogs
        unsaved={unsaved}
        warning={DAMAGE_WARNING}
        afterwards="Your lock and Pro stay as they are."
      />
    </Section>
  );
}
