import { useCallback, useState } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { sameAnswer } from '../../domain/card/answerRules';
import type { Answer, ItemKind } from '../../types/diary';
import { afterPaint } from '../ui/afterPaint';
import { ScaleRadio } from './ScaleRadio';
import type { Cell } from './scaleCells';

interface Props {
  name: string;
  cells: Cell[];
  answer: Answer;
  kind: ItemKind;
  style?: StyleProp<ViewStyle>;
  onChoose: (answer: Answer) => void;
}

/** A row of radios. A tapped one shows as chosen before the rest of the card hears of it. */
export function Scale({ name, cells, answer, kind, style, onChoose }: Props) {
  const [unreported, setUnreported] = useState<Cell | null>(null);
  const answered = cells.find((cell) => sameAnswer(cell.answer, answer));
  const choose = useCallback(
    (cell: Cell) => {
      setUnreported(cell);
      afterPaint(() => {
        setUnreported(null);
        onChoose(cell.answer);
      });
    },
    [onChoose],
  );
  return (
    <View role="radiogroup" aria-label={name} collapsable={false} style={[styles.scale, style]}>
      {cells.map((cell, index) => (
        <ScaleRadio
          key={cell.title}
          name={name}
          kind={kind}
          cell={cell}
          isChosen={cell === (unreported ?? answered)}
          isTabStop={cell === (answered ?? cells[0])}
          isFirst={index === 0}
          isLast={index === cells.length - 1}
          onChoose={choose}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  scale: { flexDirection: 'row' },
});
