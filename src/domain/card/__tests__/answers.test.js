import { amountAnswer, fitsKind, skillAnswer, UNANSWERED, withActed } from '../answerRules';
import { wordAnswer } from '../answerWording';
import { AMOUNT_RULE, COUNT_RULE, readNumber } from '../typedNumbers';

const acted = (isYes, count) => ({ ...UNANSWERED, acted: isYes, count });

test('Yes, No and the count always agree', () => {
  expect(withActed(acted(true, 3), false)).toEqual(acted(false, null));
  expect(withActed(acted(false, 0), true)).toEqual(acted(true, null));
  expect(withActed(acted(true, 3), true)).toEqual(acted(true, 3));
});

test.each([
  ['emotion', { value: 0 }, '0'],
  ['urge', {}, 'Unanswered'],
  ['target', acted(false, 0), 'No'],
  ['target', acted(true, 2), 'Yes, 2 times'],
  ['skill', skillAnswer(0), 'Useful 0 of 7'],
  ['skill', skillAnswer(null), 'Used'],
  ['amount', { amount: 0 }, '0'],
  ['amount', { amount: 7.25 }, '7.25'],
  ['amount', {}, 'Unanswered'],
  ['medication', { medStatus: 'missed' }, 'No'],
])('%s %j is worded "%s"', (kind, answer, words) => {
  expect(wordAnswer(kind, { ...UNANSWERED, ...answer })).toBe(words);
});

test('a count is read in any script’s digits', () => {
  const read = (texts) => texts.map((text) => readNumber(COUNT_RULE, text));
  expect(read(['۳', '٤٢', '१२', '９', '๗', '𝟠', ' 07 ', '6,0', ''])).toEqual([
    3,
    42,
    12,
    9,
    7,
    8,
    7,
    6,
    null,
  ]);
});

test('an amount is read with a comma or a point', () => {
  const read = (texts) => texts.map((text) => readNumber(AMOUNT_RULE, text));
  expect(read(['7,5', '7.25', '7,', ',5', '٧٫٥', '0', '9999'])).toEqual([
    7.5, 7.25, 7, 0.5, 7.5, 0, 9999,
  ]);
});

test.each(['120', '6.5', '0,5', '-1', '1e1', '0x1', 'two', '²', '1,000'])(
  'the count "%s" is refused',
  (text) => {
    expect(readNumber(COUNT_RULE, text)).toBe('invalid');
  },
);

test.each(['9999.01', '1,000', '1.234', '1.2.3', '7 5', '-1', '.', '½'])(
  'the amount "%s" is refused',
  (text) => {
    expect(readNumber(AMOUNT_RULE, text)).toBe('invalid');
  },
);

test('only what a card could store fits an amount', () => {
  const fits = (amount) => fitsKind('amount', amountAnswer(amount));
  expect([0, 0.07, 1.1, 9999].every(fits)).toBe(true);
  expect([-1, 0.001, 10_000].some(fits)).toBe(false);
  expect(fitsKind('emotion', { ...amountAnswer(1), value: 1 })).toBe(false);
});
