import { StyleSheet, View } from 'react-native';
import { space, TOUCH_SIZE } from '../../lib/theme';
import type { CardLine } from '../../types/card';
import { AppText } from '../ui/AppText';
import { Tap } from '../ui/Tap';

const HEIGHT = 32;

interface Props {
  line: CardLine;
  /** Given while there is an answer to clear. */
  onClear: (() => void) | null;
}

export function LineHeader({ line, onClear }: Props) {
  const hint =
    line.renamedTo !== null ? `now ${line.renamedTo}` : line.isAddedSince && 'not on this card yet';
  return (
    <View style={styles.header}>
      <View style={styles.words}>
        <AppText variant="row">{line.label}</AppText>
        {hint && (
          <AppText variant="small" color="faint">
            {hint}
          </AppText>
        )}
      </View>
      {onClear && (
        <Tap aria-label={`Clear ${line.label}`} onPress={onClear} style={styles.clear}>
          <AppText variant="small" color="secondary">
            Clear
          </AppText>
        </Tap>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', minHeight: HEIGHT, gap: space.sm },
  words: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: space.sm,
  },
  // Its target reaches up into the gap between rows, so the row does not grow when it appears.
  clear: {
    minWidth: 56,
    alignItems: 'flex-end',
    marginTop: HEIGHT - TOUCH_SIZE,
    paddingTop: TOUCH_SIZE - HEIGHT,
  },
});
