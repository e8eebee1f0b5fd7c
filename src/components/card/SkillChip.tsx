import { isAnswered, skillAnswer, UNANSWERED } from '../../domain/card/answerRules';
import { Choice } from '../ui/Choice';
import type { AnswerProps } from './AnswerRow';

export function SkillChip({ line, answer, onAnswer }: AnswerProps) {
  const isChecked = isAnswered(answer);
  return (
    <Choice
      role="checkbox"
      shape="chip"
      title={line.label}
      isChecked={isChecked}
      onPress={() => onAnswer(isChecked ? UNANSWERED : skillAnswer(null))}
    />
  );
}
