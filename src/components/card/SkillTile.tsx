import { useContext } from 'react';
import { StyleSheet, View } from 'react-native';
import { isAnswered, skillAnswer, UNANSWERED } from '../../domain/card/answerRules';
import { wordAnswer } from '../../domain/card/answerWording';
import { lineHint } from '../../domain/card/cardWording';
import { describeSkill } from '../../domain/card/skillDescriptions';
import { colors, radius, space, TOUCH_SIZE } from '../../lib/theme';
import type { CardLine } from '../../types/card';
import type { Answer } from '../../types/diary';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { choiceKeyProps } from '../ui/keyboardAccess';
import { IsSmallPhone } from '../ui/Page';
import { SelectionFill } from '../ui/SelectionFill';
import { Tap } from '../ui/Tap';

interface Props {
  line: CardLine;
  answer: Answer;
  isDescribed: boolean;
  isBeingRated: boolean;
  onAnswer: (answer: Answer) => void;
  onToggleRating: () => void;
}

/** A checkbox. Checked, its plus gives way to the rating, so the tile keeps its size and place. */
export function SkillTile({
  line,
  answer,
  isDescribed,
  isBeingRated,
  onAnswer,
  onToggleRating,
}: Props) {
  const isChecked = isAnswered(answer);
  const isSmallPhone = useContext(IsSmallPhone);
  const details = [lineHint(line), isDescribed && describeSkill(line)].filter(Boolean).join(' · ');
  return (
    <View style={styles.tile}>
      {isChecked && <SelectionFill style={styles.fill} />}
      <Tap
        role="checkbox"
        aria-label={line.label}
        aria-checked={isChecked}
        accessibilityHint={details}
        onPress={() => onAnswer(isChecked ? UNANSWERED : skillAnswer(null))}
        style={styles.check}
        {...choiceKeyProps(true)}
      >
        <View style={[styles.words, isSmallPhone && styles.tightWords]}>
          <AppText variant="item" color={isChecked ? 'onAccent' : 'text'}>
            {line.label}
          </AppText>
          {details !== '' && (
            <AppText variant="caption" color={isChecked ? 'onAccent' : 'secondary'}>
              {details}
            </AppText>
          )}
        </View>
        {!isChecked && (
          <View style={styles.end}>
            <Icon name="plus" size={16} />
          </View>
        )}
      </Tap>
      {isChecked && (
        <Tap
          aria-label={`Rate ${line.label}: ${wordAnswer('skill', answer)}`}
          aria-expanded={isBeingRated}
          onPress={onToggleRating}
          style={[styles.end, styles.rating]}
        >
          <AppText variant={answer.value === null ? 'caption' : 'row'} color="onAccent">
            {answer.value ?? 'Rate'}
          </AppText>
        </Tap>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexDirection: 'row',
    flexGrow: 1,
    maxWidth: '100%',
    borderRadius: radius.input,
    backgroundColor: colors.input,
  },
  fill: {
    position: 'absolute',
    inset: 0,
    borderRadius: radius.input,
    backgroundColor: colors.accent,
  },
  check: {
    minWidth: TOUCH_SIZE,
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
  },
  words: { flexGrow: 1, flexShrink: 1, paddingLeft: space.md, paddingRight: 6, paddingVertical: 6 },
  // Room for "Nonjudgmentally" at twice the size.
  tightWords: { paddingLeft: 6, paddingRight: 2 },
  end: { minWidth: TOUCH_SIZE, alignItems: 'center' },
  rating: { paddingHorizontal: 2, borderLeftWidth: 1, borderColor: colors.card },
});
