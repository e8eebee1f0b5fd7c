import { memo, useCallback } from 'react';
import { AnswerRow } from '../../components/card/AnswerRow';
import { withTyped } from '../../domain/card/cardForm';
import { useAnswer } from '../../hooks/useAnswer';
import { answerItem, editCard, useCardStore } from '../../store/cardStore';
import type { CardLine } from '../../types/card';
import type { Answer, Day } from '../../types/diary';

/** Flat, so that memo sees an unchanged line after a save. */
interface Props extends CardLine {
  date: Day;
}

/** Follows one answer, so that a tap re-renders its own row and not the card. */
export const LiveRow = memo(function LiveRow({ date, ...line }: Props) {
  const { itemId } = line;
  const answer = useAnswer(date, itemId);
  const mistyped = useCardStore((state) => state.open[date]?.form.mistyped?.[itemId]);
  const onAnswer = useCallback((next: Answer) => answerItem(date, itemId, next), [date, itemId]);
  return (
    <AnswerRow
      line={line}
      answer={answer}
      mistyped={mistyped}
      onAnswer={onAnswer}
      onType={(rule, text) => editCard(date, (form) => withTyped(form, itemId, rule, text))}
    />
  );
});
