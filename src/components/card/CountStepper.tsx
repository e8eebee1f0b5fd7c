import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { COUNT_RULE } from '../../domain/card/typedNumbers';
import { AppText } from '../ui/AppText';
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
      <AppText variant="small" color="secondary" style={styles.prompt}>
        {count === 0 ? '0 times is saved as No' : 'How many times?'}
      </AppText>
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
    marginTop: 4,
  },
  prompt: { flexGrow: 1000, paddingRight: 4 },
  stepper: { flexDirection: 'row', alignItems: 'center' },
  field: { flexGrow: 1, width: 0 },
});
