import { View } from 'react-native';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { ButtonRow } from '../ui/ButtonRow';

import { layout } from '../ui/layout';
import { Message } from '../ui/Message';

interface Props {
  failure: string | null;
  onCall: (number: string) => void;
  onText: (number: string, message?: string) => void;
  onClose: () => void;
}

export function CrisisResources({ failure, onCall, onText, onClose }: Props) {
  return (
    <>
      <Message text={failure} />
      <View style={layout.stack}>
        <AppText variant="row">
          If you are in immediate danger, call 911 or your local emergency services.
        </AppText>
        <Button icon="phone" title="Call 911" onPress={() => onCall('911')} />
      </View>
      <View style={layout.stack}>
        <View>
          <AppText variant="row">988 Suicide & Crisis Lifeline (US)</AppText>
          <AppText selectable color="secondary">
            Call or text 988, at any hour.
          </AppText>
        </View>
        <ButtonRow>
          <Button look="primary" icon="phone" title="Call 988" onPress={() => onCall('988')} />
          <Button icon="message-square" title="Text 988" onPress={() => onText('988')} />
        </ButtonRow>
      </View>
      <View style={layout.stack}>
        <View>
          <AppText variant="row">Crisis Text Line (US)</AppText>
          <AppText selectable color="secondary">
            Send the word HOME to 741741.
          </AppText>
        </View>
        <Button
          icon="message-square"
          title="Text HOME to 741741"
          onPress={() => onText('741741', 'HOME')}
        />
      </View>
      <AppText variant="small" color="secondary">
        Nobody monitors this diary. Calls and texts need phone service.
      </AppText>
      <Button look="link" title="Close" onPress={onClose} />
    </>
  );
}
