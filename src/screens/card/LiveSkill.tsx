import { memo } from 'react';
import { SkillTile } from '../../components/card/SkillTile';
import { Usefulness } from '../../components/card/Usefulness';
import { isAnswered } from '../../domain/card/answerRules';
import { useAnswer } from '../../hooks/useAnswer';
import { answerItem } from '../../store/cardStore';
import type { CardLine } from '../../types/card';
import type { Answer, Day } from '../../types/diary';

interface Props extends CardLine {
  date: Day;
  isInList: boolean;
  isBeingRated: boolean;
  onRate: (itemId: string | null) => void;
}

export const LiveSkill = memo(function LiveSkill({
  date,
  isInList,
  isBeingRated,
  onRate,
  ...line
}: Props) {
  const { itemId } = line;

  function check(answer: Answer) {
    answerItem(date, itemId, answer);
    // In the list, a scale that opened by itself would push the next skills from under the finger.
    if (isAnswered(answer) && !isInList) onRate(itemId);
    else if (isBeingRated) onRate(null);
  }

  return (
    <SkillTile
      line={line}
      answer={useAnswer(date, itemId)}
      isDescribed={isInList}
      isBeingRated={isBeingRated}
      onAnswer={check}
      onToggleRating={() => onRate(isBeingRated ? null : itemId)}
    />
  );
});

export function LiveUsefulness({ date, line: { itemId, label } }: { date: Day; line: CardLine }) {
  const answer = useAnswer(date, itemId);
  if (!isAnswered(answer)) return null;
  return (
    <Usefulness label={label} answer={answer} onAnswer={(next) => answerItem(date, itemId, next)} />
  );
}
