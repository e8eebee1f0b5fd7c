import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { colors, space } from '../../lib/theme';
import { Button } from './Button';
import { Message } from './Message';
import { Panel } from './Panel';

interface Props {
  failure: string | null;
  onRetry: () => void;
}

/** Stands in for data that has not been read. A failed read is never shown as an empty one. */
export function Pending({ failure, onRetry }: Props) {
  if (failure === null) {
    return (
      <View style={styles.waiting}>
        <ActivityIndicator aria-label="Loading" color={colors.accent} />
      </View>
    );
  }
  return (
    <Panel>
      <Message text={failure} />
      <Button title="Retry" onPress={onRetry} />
    </Panel>
  );
}

const styles = StyleSheet.create({
  waiting: { padding: space.xl },
});
