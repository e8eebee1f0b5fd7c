import {
  isOrdinary,
  medicationAnswer,
  ratingAnswer,
  skillAnswer,
  UNANSWERED,
  withActed,
} from '../../domain/card/answerRules';
import {
  RATING_SCALE,
  USEFULNESS_SCALE,
  wordAnswer,
  type Scale,
} from '../../domain/card/answerWording';
import type { Answer, ItemKind } from '../../types/diary';

export interface Cell {
  answer: Answer;
  title: string;
  /** What a screen reader says after the item's name. */
  spoken: string;
  /** Chosen, it is underlined and not filled. */
  isQuiet: boolean;
}

function numberCells(kind: ItemKind, scale: Scale, answerFor: (step: number) => Answer): Cell[] {
  const ends: Record<number, string> = { 0: `, ${scale.low}`, [scale.max]: `, ${scale.high}` };
  return Array.from({ length: scale.max + 1 }, (_, step) => ({
    answer: answerFor(step),
    title: String(step),
    spoken: step + (ends[step] ?? ''),
    isQuiet: isOrdinary(kind, answerFor(step)),
  }));
}

function wordCells(kind: ItemKind, answers: Answer[]): Cell[] {
  return answers.map((answer) => {
    const title = wordAnswer(kind, answer);
    return { answer, title, spoken: title, isQuiet: isOrdinary(kind, answer) };
  });
}

export const RATING_CELLS = numberCells('emotion', RATING_SCALE, ratingAnswer);
export const USEFULNESS_CELLS = numberCells('skill', USEFULNESS_SCALE, skillAnswer);
export const ACTED_CELLS = wordCells(
  'target',
  [false, true].map((acted) => withActed(UNANSWERED, acted)),
);
export const MEDICATION_CELLS = wordCells(
  'medication',
  (['missed', 'taken', 'partial'] as const).map(medicationAnswer),
);
