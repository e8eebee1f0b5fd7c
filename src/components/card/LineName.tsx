import { Platform, StyleSheet, View } from 'react-native';
import { lineHint } from '../../domain/card/cardWording';
import { TOUCH_SIZE, typeScale } from '../../lib/theme';
import type { CardLine } from '../../types/card';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Tap } from '../ui/Tap';
import { longestWordWidth } from './wordWidth';

const CLEAR_WIDTH = 32;
/** A longer name would take three lines beside its scale. */
const LONGEST_BESIDE = 22;
/** Even a short name asks this much, so that large text puts every name above its scale. */
const LEAST_EMS = 4;
const SIZES = { fontSize: typeScale.item.fontSize, leastEms: LEAST_EMS, extra: CLEAR_WIDTH };

interface Props {
  line: CardLine;
  /** Given while there is something to clear. Its room is always kept, so nothing moves. */
  onClear: (() => void) | null;
}

/** Asks its row for the width of its longest word. Where the scale leaves less, the row wraps. */
export function LineName({ line, onClear }: Props) {
  const hint = lineHint(line);
  const isLong = Math.max(line.label.length, hint?.length ?? 0) > LONGEST_BESIDE;
  const flexBasis = isLong
    ? '50%'
    : longestWordWidth(`${line.label} ${line.renamedTo ?? ''}`, SIZES);
  return (
    <View style={[styles.name, { flexBasis }]}>
      <AppText variant="item" style={styles.label}>
        {line.label}
      </AppText>
      {hint && (
        <AppText variant="caption" color="secondary">
          {hint}
        </AppText>
      )}
      {onClear && (
        <Tap aria-label={`Clear ${line.label}`} onPress={onClear} style={styles.clear}>
          <Icon name="x" color="faint" size={14} />
        </Tap>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  name: {
    // Beside a scale the name takes all the spare width, which keeps the scales in one column.
    flexGrow: 1000,
    flexShrink: 1,
    minWidth: 100,
    minHeight: TOUCH_SIZE,
    justifyContent: 'center',
    paddingRight: CLEAR_WIDTH,
  },
  label: { ...Platform.select<object>({ web: { minWidth: `${LEAST_EMS}em` } }) },
  clear: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    width: CLEAR_WIDTH,
    alignItems: 'center',
  },
});
