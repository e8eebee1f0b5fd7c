import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { COUNT_RULE } from '../../domain/card/typedNumbers';
import { space } from '../../lib/theme';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { NumberField } from './NumberField';

interface Props {
  label: string;
  count: number | null;
  mistyped: string | undefined;
  style: StyleProp<ViewStyle>;
  onType: (text: string) => void;
}

/** One fewer than 1 is no count at all, so no step turns a Yes into a No. */
export function CountStepper({ label, count, mistyped, style, onType }: Props) {
  return (
    <View style={styles.line}>
      <View style={styles.prompt}>
        <Icon name="corner-down-right" color="faint" size={14} />
        <AppText variant="small" color="secondary">
          {count === 0 ? '0 is saved as No' : 'How many?'}
        </AppText>
      </View>
      <View style={[styles.stepper, style]}>
        <IconButton
          icon="minus"
          spokenName={`${label}, one fewer`}
          quickRepeat="here"
          disabled={count === null}
          onPress={() => onType(count && count > 1 ? String(count - 1) : '')}
        />
        <NumberField
          rule={COUNT_RULE}
          label={label}
          number={count}
          mistyped={mistyped}
          placeholder="optional"
          style={styles.field}
          onType={onType}
        />
        <IconButton
          icon="plus"
          spokenName={`${label}, one more`}
          quickRepeat="here"
          disabled={count === COUNT_RULE.max}
          onPress={() => onType(String((count ?? 0) + 1))}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    width: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    // Nearer its own behavior than the next.
    marginTop: 2,
    marginBottom: space.sm,
  },
  prompt: {
    flexGrow: 1000,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
  },
  stepper: { flexDirection: 'row', alignItems: 'center' },
  field: { flexGrow: 1, width: 0 },
});
