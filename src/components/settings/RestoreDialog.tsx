import type { ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';
import { describeBackup } from '../../domain/backup/backupRules';
import { dateWithYear } from '../../lib/dayLabels';
import { space } from '../../lib/theme';
import type { RestoreOffer } from '../../types/backup';
import { AppDialog } from '../ui/AppDialog';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { ButtonRow } from '../ui/ButtonRow';
import { layout } from '../ui/layout';
import { Message } from '../ui/Message';

interface Props {
  offer: RestoreOffer;
  /** Names the unsaved work on this device, if there is any. */
  unsaved: string | null;
  /** These two stand in for the list of losses when this device's diary cannot be read. */
  warning: string;
  afterwards: string;
  /** Of an export made first, or of a restore that failed. */
  result: ComponentProps<typeof Message> | null;
  onExportFirst: () => void;
  onConfirm: () => void;
  onCancel: () => void;
}

function Losses({ lines }: { lines: string[] }) {
  if (lines.length === 0) {
    return <AppText>It has every card and chain that is on this device.</AppText>;
  }
  return (
    <View style={layout.tight}>
      <AppText variant="row" color="amber">
        This device will lose
      </AppText>
      {lines.map((line) => (
        <View key={line} style={styles.loss}>
          <AppText aria-hidden style={styles.bullet}>
            •
          </AppText>
          <AppText>{line}</AppText>
        </View>
      ))}
    </View>
  );
}

export function RestoreDialog({
  offer: { backup, madeOn, losses },
  unsaved,
  warning,
  afterwards,
  result,
  onExportFirst,
  onConfirm,
  onCancel,
}: Props) {
  return (
    <AppDialog title="Restore this backup?" onDismiss={onCancel}>
      {result && <Message tone={result.tone} text={result.text} />}
      <View style={layout.tight}>
        <AppText variant="row">The backup to restore</AppText>
        <AppText color="secondary">
          Made on {dateWithYear(madeOn)}. It holds {describeBackup(backup)}.
        </AppText>
      </View>
      {losses ? (
        <>
          <Losses lines={unsaved ? [...losses, `Unsaved changes: ${unsaved}`] : losses} />
          <AppText color="secondary">
            It replaces every card, item and chain here
            {unsaved ? '' : ', and clears any unsaved changes'}. Your lock and Pro stay as they are.
          </AppText>
          <Button icon="share" title="Export this diary first" onPress={onExportFirst} />
        </>
      ) : (
        <>
          <AppText color="amber">{warning}</AppText>
          <AppText color="secondary">{afterwards}</AppText>
        </>
      )}
      <ButtonRow>
        <Button title="Cancel" onPress={onCancel} />
        <Button look="danger" title="Replace my data" onPress={onConfirm} />
      </ButtonRow>
    </AppDialog>
  );
}

const styles = StyleSheet.create({
  loss: { flexDirection: 'row', gap: space.sm },
  bullet: { flexShrink: 0 },
});
