import { AMOUNT_DECIMALS, AMOUNT_MAX, RATING_MAX, USEFULNESS_MAX } from '../../lib/limits';
import type { Answer, ItemKind, MedStatus } from '../../types/diary';

export const UNANSWERED: Answer = {
  value: null,
  acted: null,
  count: null,
  medStatus: null,
  amount: null,
};

export function answerOf({ value, acted, count, medStatus, amount }: Answer): Answer {
  return { value, acted, count, medStatus, amount };
}

export function sameAnswer(a: Answer, b: Answer): boolean {
  return (
    a.value === b.value &&
    a.acted === b.acted &&
    a.count === b.count &&
    a.medStatus === b.medStatus &&
    a.amount === b.amount
  );
}

/** 0 and No are answers. */
export function isAnswered(answer: Answer): boolean {
  return !sameAnswer(answer, UNANSWERED);
}

export function ratingAnswer(value: number): Answer {
  return { ...UNANSWERED, value };
}

export function skillAnswer(usefulness: number | null): Answer {
  return { ...UNANSWERED, acted: true, value: usefulness };
}

export function medicationAnswer(medStatus: MedStatus): Answer {
  return { ...UNANSWERED, medStatus };
}

export function amountAnswer(amount: number | null): Answer {
  return { ...UNANSWERED, amount };
}

/** A count that contradicts the new Yes or No is dropped. */
export function withActed({ count }: Answer, acted: boolean): Answer {
  return { ...UNANSWERED, acted, count: count !== null && count > 0 === acted ? count : null };
}

/** Still a Yes at 0, which may be a key on the way to another count. */
export function countAnswer(count: number | null): Answer {
  return { ...UNANSWERED, acted: true, count };
}

/** The answer as it is stored: a count that was left at 0 means No. */
export function settledAnswer(answer: Answer): Answer {
  return answer.count === 0 ? withActed(answer, false) : answer;
}

/** What "Rest are 0" and "Rest are No" fill in. Null for kinds that are answered one by one. */
export const QUIET_ANSWERS: Record<ItemKind, Answer | null> = {
  emotion: ratingAnswer(0),
  urge: ratingAnswer(0),
  target: withActed(UNANSWERED, false),
  skill: null,
  amount: null,
  medication: null,
};

/** 0, No and a medication taken are drawn quietly, so that the rest stands out. */
export function isOrdinary(kind: ItemKind, answer: Answer): boolean {
  switch (kind) {
    case 'emotion':
    case 'urge':
      return answer.value === 0;
    case 'target':
      return answer.acted === false;
    case 'skill':
      return false;
    case 'amount':
      return answer.amount === 0;
    case 'medication':
      return answer.medStatus === 'taken';
  }
}

function isAmount(amount: number): boolean {
  return amount >= 0 && amount <= AMOUNT_MAX && Number(amount.toFixed(AMOUNT_DECIMALS)) === amount;
}

/** Whether saving a card could have stored this answer. */
export function fitsKind(kind: ItemKind, answer: Answer): boolean {
  if (!isAnswered(answer)) return true;
  const { value, acted, medStatus, amount } = answer;
  switch (kind) {
    case 'emotion':
    case 'urge':
      return value !== null && value <= RATING_MAX && sameAnswer(answer, ratingAnswer(value));
    case 'target':
      return acted !== null && sameAnswer(answer, withActed(answer, acted));
    case 'skill':
      return (value ?? 0) <= USEFULNESS_MAX && sameAnswer(answer, skillAnswer(value));
    case 'amount':
      return amount !== null && isAmount(amount) && sameAnswer(answer, amountAnswer(amount));
    case 'medication':
      return medStatus !== null && sameAnswer(answer, medicationAnswer(medStatus));
  }
}
