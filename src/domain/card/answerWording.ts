import { RATING_MAX, USEFULNESS_MAX } from '../../lib/limits';
import type { Answer, DayStatus, ItemKind, MedStatus } from '../../types/diary';
import { isAnswered } from './answerRules';

export interface Scale {
  max: number;
  low: string;
  high: string;
}

export const RATING_SCALE: Scale = { max: RATING_MAX, low: 'not at all', high: 'extremely strong' };
export const USEFULNESS_SCALE: Scale = {
  max: USEFULNESS_MAX,
  low: 'not useful',
  high: 'extremely useful',
};

export const MED_WORDS: Record<MedStatus, string> = {
  taken: 'Yes',
  missed: 'No',
  partial: 'Partial',
};

export const STATUS_WORDS: Record<DayStatus, string> = {
  missing: 'Missing',
  draft: 'Draft',
  complete: 'Complete',
};

export function wordScale({ max, low, high }: Scale): string {
  return `0 ${low}, ${max} ${high}`;
}

export function wordActed(acted: boolean): string {
  return acted ? 'Yes' : 'No';
}

export function wordAnswer(kind: ItemKind, answer: Answer): string {
  if (!isAnswered(answer)) return 'Unanswered';
  if (answer.medStatus !== null) return MED_WORDS[answer.medStatus];
  if (kind === 'skill') return answer.value === null ? 'Used' : `Used, ${answer.value}`;
  if (answer.acted === null) return String(answer.value);
  return wordActed(answer.acted) + (answer.count ? ` ×${answer.count}` : '');
}
