import type { ComponentType } from 'react';

import type { AnswerProps } from '../../components/card/AnswerRow';
import { UNANSWERED } from '../../domain/card/answerRules';
import { answerItems, useCardStore } from '../../store/cardStore';
import type { CardLine } from '../../types/card';
import type { Day } from '../../types/diary';

interface Props {
  date: Day;
  line: CardLine;
  as: ComponentType<AnswerProps>;
}

/** Follows one answer, so that a tap re-renders its own row and not the card. */
export function LiveLine({ date, line, as: View }: Props) {
  const answer = useCardStore((state) => state.open[date]?.form.answers[line.itemId] ?? UNANSWERED);
  return (
    <View line={line} answer={answer} onAnswer={(next) => answerItems(date, [line.itemId], next)} />
  );
}
