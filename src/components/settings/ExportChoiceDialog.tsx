import { View } from 'react-native';
import { AppDialog } from '../ui/AppDialog';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { layout } from '../ui/layout';

interface Props {
  onWithPassphrase: () => void;
  onWithout: () => void;
  onCancel: () => void;
}

/** Asked for each export. The two look alike, so that neither is taken for the default. */
export function ExportChoiceDialog({ onWithPassphrase, onWithout, onCancel }: Props) {
  return (
    <AppDialog title="Protect this backup?" onDismiss={onCancel}>
      <View style={layout.tight}>
        <Button icon="lock" title="Export with a passphrase" onPress={onWithPassphrase} />
        <AppText variant="small" color="secondary" style={layout.centredText}>
          It opens only with the passphrase, even for you.
        </AppText>
      </View>
      <View style={layout.tight}>
        <Button icon="unlock" title="Export without a passphrase" onPress={onWithout} />
        <AppText variant="small" color="secondary" style={layout.centredText}>
          Anyone who gets the file can read your whole diary.
        </AppText>
      </View>
      <Button look="link" color="secondary" title="Cancel" onPress={onCancel} />
    </AppDialog>
  );
}
