import { AMOUNT_MAX, COUNT_MAX } from '../../lib/limits';
import type { Answer, ItemKind } from '../../types/diary';
import { amountAnswer, countAnswer } from './answerRules';

/** A number that is typed: a behavior's count, or an amount. */
export interface NumberRule {
  max: number;
  isWhole: boolean;
  answerFor: (number: number | null) => Answer;
  fieldName: (label: string) => string;
  expected: string;
}

export const COUNT_RULE: NumberRule = {
  max: COUNT_MAX,
  isWhole: true,
  answerFor: countAnswer,
  fieldName: (label) => `${label} count`,
  expected: `a whole number from 0 to ${COUNT_MAX}`,
};

export const AMOUNT_RULE: NumberRule = {
  max: AMOUNT_MAX,
  isWhole: false,
  answerFor: amountAnswer,
  fieldName: (label) => label,
  // With no comma in it: a typed comma is a decimal mark.
  expected: `a number from 0 to ${AMOUNT_MAX}, with up to two decimals`,
};

export const NUMBER_RULES: Record<ItemKind, NumberRule | null> = {
  emotion: null,
  urge: null,
  target: COUNT_RULE,
  skill: null,
  amount: AMOUNT_RULE,
  medication: null,
};

const DIGIT = /\p{Nd}/u;
const DECIMAL_MARK = /[,\u066B\u060C\uFF0C\uFF0E]/;
/** Three decimals are refused, so "1,000" is never read as 1. */
const PLAIN_NUMBER = /^(\d+\.?\d{0,2}|\.\d{1,2})$/;

/** Unicode keeps every script's digits in runs of ten, from 0 to 9. */
function westernDigit(character: string): string {
  if (!DIGIT.test(character)) return character;
  const code = character.codePointAt(0)!;
  let runStart = code;
  while (DIGIT.test(String.fromCodePoint(runStart - 1))) runStart -= 1;
  return String((code - runStart) % 10);
}

/** Null for an empty field. Takes any script's digits, and a comma or a point. */
export function readNumber(rule: NumberRule, text: string): number | null | 'invalid' {
  const plain = Array.from(text.trim(), westernDigit).join('').replace(DECIMAL_MARK, '.');
  if (plain === '') return null;
  const number = Number(plain);
  const fits = number <= rule.max && (!rule.isWhole || Number.isInteger(number));
  return PLAIN_NUMBER.test(plain) && fits ? number : 'invalid';
}

export function numberProblem(rule: NumberRule, label: string): string {
  return `${rule.fieldName(label)} needs ${rule.expected}.`;
}
