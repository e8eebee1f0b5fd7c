import { useContext, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { isAnswered, UNANSWERED, withActed } from '../../domain/card/answerRules';
import {
  AMOUNT_RULE,
  COUNT_RULE,
  NUMBER_RULES,
  numberProblem,
  type NumberRule,
} from '../../domain/card/typedNumbers';
import { space } from '../../lib/theme';
import type { CardLine } from '../../types/card';
import type { Answer } from '../../types/diary';
import { Message } from '../ui/Message';
import { IsSmallPhone } from '../ui/Page';
import { CountStepper } from './CountStepper';
import { LineName } from './LineName';
import { NumberField } from './NumberField';
import { Scale } from './Scale';
import { ACTED_CELLS, MEDICATION_CELLS, RATING_CELLS } from './scaleCells';

interface Props {
  line: CardLine;
  answer: Answer;
  mistyped: string | undefined;
  onAnswer: (answer: Answer) => void;
  onType: (rule: NumberRule, text: string) => void;
}

function controlsFor(props: Props, isSmallPhone: boolean): ReactElement | null {
  const {
    line: { kind, label },
    answer,
    mistyped,
    onAnswer,
    onType,
  } = props;
  const scale = { name: label, answer, kind, onChoose: onAnswer };
  switch (kind) {
    case 'emotion':
    case 'urge':
      return (
        <Scale {...scale} cells={RATING_CELLS} style={isSmallPhone ? styles.snug : styles.wide} />
      );
    case 'target':
      return (
        <>
          <Scale
            {...scale}
            cells={ACTED_CELLS}
            answer={{ ...answer, count: null }}
            style={styles.narrow}
            onChoose={({ acted }) => onAnswer(withActed(answer, acted === true))}
          />
          {answer.acted && (
            <CountStepper
              label={label}
              count={answer.count}
              mistyped={mistyped}
              style={styles.narrow}
              onType={(text) => onType(COUNT_RULE, text)}
            />
          )}
        </>
      );
    case 'skill':
      // A skill is a SkillTile, not a row.
      return null;
    case 'amount':
      return (
        <NumberField
          rule={AMOUNT_RULE}
          label={label}
          number={answer.amount}
          mistyped={mistyped}
          style={styles.narrow}
          onType={(text) => onType(AMOUNT_RULE, text)}
        />
      );
    case 'medication':
      return <Scale {...scale} cells={MEDICATION_CELLS} style={styles.narrow} />;
  }
}

/** One item of the editor: its name, Clear, and its scale. */
export function AnswerRow(props: Props) {
  const { line, answer, mistyped, onAnswer } = props;
  const isSmallPhone = useContext(IsSmallPhone);
  const brokenRule = mistyped === undefined ? null : NUMBER_RULES[line.kind];
  const isClearable = isAnswered(answer) || brokenRule !== null;
  return (
    <View style={styles.row}>
      <LineName line={line} onClear={isClearable ? () => onAnswer(UNANSWERED) : null} />
      {controlsFor(props, isSmallPhone)}
      {brokenRule && (
        <View style={styles.problem}>
          <Message text={numberProblem(brokenRule, line.label)} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  wide: { flexGrow: 1, flexBasis: '69%' },
  snug: { flexGrow: 1, flexBasis: '66%' },
  narrow: { flexGrow: 1, flexBasis: '52%', minWidth: 184 },
  problem: { width: '100%', paddingVertical: space.sm },
});
