import { RATING_MAX, USEFULNESS_MAX } from '../../lib/limits';
import { counted } from '../../lib/text';
import type { Answer, DayStatus, ItemKind, MedStatus } from '../../types/diary';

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

/** Null when the kind's own field holds nothing. */
function wordsFor(kind: ItemKind, answer: Answer): string | null {
  const { value, acted, count, medStatus, amount } = answer;
  switch (kind) {
    case 'emotion':
    case 'urge':
      return value === null ? null : String(value);
    case 'target':
      if (acted === null) return null;
      return count ? `${wordActed(acted)}, ${counted(count, 'time')}` : wordActed(acted);
    case 'skill':
      if (!acted) return null;
      return value === null ? 'Used' : `Useful ${value} of ${USEFULNESS_MAX}`;
    case 'amount':
      return amount === null ? null : String(amount);
    case 'medication':
      return medStatus && MED_WORDS[medStatus];
  }
}

export function wordAnswer(kind: ItemKind, answer: Answer): string {
  return wordsFor(kind, answer) ?? 'Unanswered';
}
