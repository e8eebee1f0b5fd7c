import { View } from 'react-native';
import {
  isAnswered,
  medicationAnswer,
  ratingAnswer,
  skillAnswer,
  UNANSWERED,
} from '../../domain/card/answerRules';
import { MED_WORDS, RATING_SCALE } from '../../domain/card/answerWording';
import { kindColors } from '../../lib/theme';
import type { CardLine } from '../../types/card';
import { MED_STATUSES, type Answer } from '../../types/diary';
import { RadioGroup } from '../ui/RadioGroup';
import { LineHeader } from './LineHeader';
import { ScaleRadios } from './ScaleRadios';
import { TargetAnswer } from './TargetAnswer';
import { Usefulness } from './Usefulness';

export interface AnswerProps {
  line: CardLine;
  answer: Answer;
  onAnswer: (answer: Answer) => void;
}

function controlsFor({ line: { kind, label }, answer, onAnswer }: AnswerProps) {
  const color = kindColors[kind];
  switch (kind) {
    case 'emotion':
    case 'urge':
      return (
        <ScaleRadios
          name={label}
          scale={RATING_SCALE}
          value={answer.value}
          color={color}
          onSelect={(value) => onAnswer(ratingAnswer(value))}
        />
      );
    case 'target':
      return <TargetAnswer label={label} answer={answer} onAnswer={onAnswer} />;
    case 'skill':
      return (
        <Usefulness
          label={label}
          value={answer.value}
          onChange={(value) => onAnswer(skillAnswer(value))}
        />
      );
    case 'medication': {
      const options = MED_STATUSES.map((value) => ({
        value,
        title: MED_WORDS[value],
        spokenName: `${label}, ${MED_WORDS[value]}`,
      }));
      return (
        <RadioGroup
          name={label}
          options={options}
          selected={answer.medStatus}
          shape="cell"
          color={color}
          onSelect={(status) => onAnswer(medicationAnswer(status))}
        />
      );
    }
  }
}

/** A skill has a row only while it is checked. */
export function AnswerRow(props: AnswerProps) {
  const { line, answer, onAnswer } = props;
  const hasAnswer = isAnswered(answer);
  if (line.kind === 'skill' && !hasAnswer) return null;
  return (
    <View>
      <LineHeader line={line} onClear={hasAnswer ? () => onAnswer(UNANSWERED) : null} />
      {controlsFor(props)}
    </View>
  );
}
