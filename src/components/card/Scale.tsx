import { useState } from 'react';
import { Platform, StyleSheet, Text, View, type StyleProp, type ViewStyle } from 'react-native';
import { sameAnswer } from '../../domain/card/answerRules';
import {
  colors,
  PRESSED_OPACITY,
  radius,
  TOUCH_SIZE,
  typeScale,
  type ColorName,
} from '../../lib/theme';
import type { Answer } from '../../types/diary';
import { choiceKeyProps } from '../ui/keyboardAccess';
import type { Cell } from './scaleCells';

interface Props {
  name: string;
  cells: Cell[];
  answer: Answer;
  color: ColorName;
  style?: StyleProp<ViewStyle>;
  onChoose: (answer: Answer) => void;
}

/** A row of radios. A card can hold hundreds of cells, so each is one bare Text with no state. */
export function Scale({ name, cells, answer, color, style, onChoose }: Props) {
  const [pressed, setPressed] = useState<Cell | null>(null);
  const chosen = cells.find((cell) => sameAnswer(cell.answer, answer));
  const chosenLook = chosen?.isQuiet
    ? [styles.quiet, { borderBottomColor: colors[color] }]
    : [styles.filled, { backgroundColor: colors[color], borderBottomColor: colors[color] }];
  return (
    <View role="radiogroup" aria-label={name} collapsable={false} style={[styles.scale, style]}>
      {cells.map((cell, index) => (
        <Text
          key={cell.title}
          role="radio"
          aria-label={`${name}, ${cell.spoken}`}
          aria-checked={cell === chosen}
          // iOS speaks a Text's traits but not its checked state.
          accessibilityState={{ selected: Platform.OS === 'ios' && cell === chosen }}
          suppressHighlighting
          onPress={() => onChoose(cell.answer)}
          onPressIn={() => setPressed(cell)}
          onPressOut={() => setPressed(null)}
          style={[
            styles.cell,
            index === 0 && styles.first,
            index === cells.length - 1 && styles.last,
            cell === chosen && chosenLook,
            cell === pressed && styles.pressed,
          ]}
          {...choiceKeyProps(cell === (chosen ?? cells[0]))}
        >
          {cell.title}
        </Text>
      ))}
    </View>
  );
}

const LINE_HEIGHT = 20;
const MARK_HEIGHT = 3;
const PADDING = (TOUCH_SIZE - LINE_HEIGHT) / 2;

const styles = StyleSheet.create({
  scale: { flexDirection: 'row' },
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
  filled: { color: colors.onAccent },
  pressed: { opacity: PRESSED_OPACITY },
});
