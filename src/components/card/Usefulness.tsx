import { StyleSheet, View } from 'react-native';
import { skillAnswer } from '../../domain/card/answerRules';
import { USEFULNESS_SCALE, wordScale } from '../../domain/card/answerWording';
import { space, TOUCH_SIZE } from '../../lib/theme';
import type { Answer } from '../../types/diary';
import { AppText } from '../ui/AppText';
import { IconButton } from '../ui/IconButton';
import { layout } from '../ui/layout';
import { Scale } from './Scale';
import { USEFULNESS_CELLS } from './scaleCells';

interface Props {
  label: string;
  answer: Answer;
  onAnswer: (answer: Answer) => void;
}

export function Usefulness({ label, answer, onAnswer }: Props) {
  return (
    <View style={styles.usefulness}>
      <View style={styles.question}>
        <View style={layout.fill}>
          <AppText variant="item">How useful was {label} to you?</AppText>
          <AppText variant="caption" color="secondary">
            Optional: {wordScale(USEFULNESS_SCALE)}
          </AppText>
        </View>
        <View style={styles.clear}>
          {answer.value !== null && (
            <IconButton
              icon="x"
              spokenName={`Remove rating of ${label}`}
              onPress={() => onAnswer(skillAnswer(null))}
            />
          )}
        </View>
      </View>
      <Scale
        name={label}
        cells={USEFULNESS_CELLS}
        answer={answer}
        kind="skill"
        onChoose={onAnswer}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  usefulness: { gap: space.xs, paddingVertical: space.xs },
  question: { flexDirection: 'row', alignItems: 'center' },
  clear: { width: TOUCH_SIZE, height: TOUCH_SIZE },
});
