import { useState } from 'react';
import { withActed, withCount } from '../../domain/card/answerRules';
import { wordActed } from '../../domain/card/answerWording';
import { kindColors } from '../../lib/theme';
import type { Answer } from '../../types/diary';
import { RadioGroup } from '../ui/RadioGroup';
import { CountField } from './CountField';

interface Props {
  label: string;
  answer: Answer;
  onAnswer: (answer: Answer) => void;
}

export function TargetAnswer({ label, answer, onAnswer }: Props) {
  // A typed 0 means No. The field must stay while that 0 is being corrected.
  const [isCounting, setIsCounting] = useState(false);
  const options = [false, true].map((acted) => ({
    value: acted,
    title: wordActed(acted),
    spokenName: `${label}, ${wordActed(acted)}`,
  }));

  function choose(acted: boolean) {
    setIsCounting(false);
    onAnswer(withActed(answer, acted));
  }

  function count(times: number | null) {
    setIsCounting(true);
    onAnswer(withCount(answer, times));
  }

  return (
    <>
      <RadioGroup
        name={label}
        options={options}
        selected={answer.acted}
        shape="cell"
        color={kindColors.target}
        onSelect={choose}
      />
      {(answer.acted || (isCounting && answer.acted !== null)) && (
        <CountField label={label} count={answer.count} onChange={count} />
      )}
    </>
  );
}
