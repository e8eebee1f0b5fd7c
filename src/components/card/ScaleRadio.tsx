import { memo, useState } from 'react';
import { Platform, StyleSheet, Text } from 'react-native';
import {
  colors,
  kindColors,
  PRESSED_OPACITY,
  radius,
  TOUCH_SIZE,
  typeScale,
} from '../../lib/theme';
import type { ItemKind } from '../../types/diary';
import { choiceKeyProps } from '../ui/keyboardAccess';
import type { Cell } from './scaleCells';

interface Props {
  name: string;
  kind: ItemKind;
  cell: Cell;
  isChosen: boolean;
  isTabStop: boolean;
  isFirst: boolean;
  isLast: boolean;
  onChoose: (cell: Cell) => void;
}

/** A card can hold hundreds, so each is one bare Text, and a tap redraws only those it changes. */
export const ScaleRadio = memo(function ScaleRadio(props: Props) {
  const { name, kind, cell, isChosen, isTabStop, isFirst, isLast, onChoose } = props;
  const [isPressed, setIsPressed] = useState(false);
  return (
    <Text
      role="radio"
      aria-label={`${name}, ${cell.spoken}`}
      aria-checked={isChosen}
      // iOS speaks a Text's traits but not its checked state.
      accessibilityState={{ selected: Platform.OS === 'ios' && isChosen }}
      suppressHighlighting
      onPress={() => onChoose(cell)}
      onPressIn={() => setIsPressed(true)}
      onPressOut={() => setIsPressed(false)}
      style={[
        styles.cell,
        isFirst && styles.first,
        isLast && styles.last,
        isChosen && [fills[kind], cell.isQuiet && styles.quiet],
        isPressed && styles.pressed,
      ]}
      {...choiceKeyProps(isTabStop)}
    >
      {cell.title}
    </Text>
  );
});

const LINE_HEIGHT = 20;
const MARK_HEIGHT = 3;
const PADDING = (TOUCH_SIZE - LINE_HEIGHT) / 2;

const fills = StyleSheet.create(
  Object.fromEntries(
    Object.entries(kindColors).map(([kind, name]) => [
      kind,
      { color: colors.onAccent, backgroundColor: colors[name], borderBottomColor: colors[name] },
    ]),
  ),
);

const styles = StyleSheet.create({
  cell: {
    ...typeScale.row,
    // A browser gives every positioned box a paint layer of its own.
    position: 'static',
    flexGrow: 1,
    lineHeight: LINE_HEIGHT,
    paddingTop: PADDING,
    paddingBottom: PADDING - MARK_HEIGHT,
    textAlign: 'center',
    fontVariant: ['tabular-nums'],
    userSelect: 'none',
    color: colors.secondary,
    backgroundColor: colors.input,
    borderBottomWidth: MARK_HEIGHT,
    borderBottomColor: colors.input,
    marginRight: 1,
    ...Platform.select<object>({ web: { WebkitTapHighlightColor: colors.backdrop } }),
  },
  first: { borderTopLeftRadius: radius.input, borderBottomLeftRadius: radius.input },
  last: {
    borderTopRightRadius: radius.input,
    borderBottomRightRadius: radius.input,
    marginRight: 0,
  },
  quiet: { color: colors.text, backgroundColor: colors.chosen },
  pressed: { opacity: PRESSED_OPACITY },
});
